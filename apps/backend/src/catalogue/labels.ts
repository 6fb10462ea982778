import { createHash } from "node:crypto";
import { v7 } from "uuid";
import type { Db } from "@/database/open";
import { discardPhotos, keepPhoto } from "@/outside/photos";
import type { Services } from "@/services";
import { foundOr404, Problem } from "@/utils/problem";
import { featureCount, LABEL_DETAIL, type Features } from "@/vision/labels/features";
import { greyPhoto } from "@/vision/open-photo";
import { labelThread } from "@/vision/threads";

const FEWEST_FEATURES = 20;

export interface AddedLabel {
  labelId: string;
  /** False when the wine already had this very file. */
  added: boolean;
}

/** Makes a wine show its oldest label, or none. Call it after moving labels between wines. */
export async function showFirstLabel(db: Db, wineId: number): Promise<void> {
  const first = db.selectFrom("labels").where("wineId", "=", wineId).orderBy("id").limit(1);
  await db
    .updateTable("wines")
    .set({ labelImageKey: first.select("photoKey"), labelEmbeddingId: first.select("uuid") })
    .where("id", "=", wineId)
    .execute();
}

function digestOf(picture: Uint8Array): string {
  return createHash("sha256").update(picture).digest("base64url");
}

export async function findLabel(
  db: Db,
  wineId: number,
  picture: Uint8Array,
): Promise<string | undefined> {
  const label = await db
    .selectFrom("labels")
    .select("uuid")
    .where("wineId", "=", wineId)
    .where("digest", "=", digestOf(picture))
    .executeTakeFirst();
  return label?.uuid;
}

async function describeLabel(
  services: Services,
  picture: Uint8Array,
  stopping?: AbortSignal,
): Promise<Features> {
  const label = await greyPhoto(picture, LABEL_DETAIL.edge);
  stopping?.throwIfAborted();
  return labelThread(services)("describeLabel", label);
}

async function indexLabel(trx: Db, labelId: string, features: Features): Promise<void> {
  const { lastPosition } = await trx
    .updateTable("labelCounter")
    .set((eb) => ({ lastPosition: eb("lastPosition", "+", 1) }))
    .returning("lastPosition")
    .executeTakeFirstOrThrow();
  await trx
    .updateTable("labels")
    .set({ position: lastPosition, features: Buffer.from(features.buffer) })
    .where("uuid", "=", labelId)
    .where("position", "is", null)
    .execute();
}

/** Without features, the label waits for `indexWaitingLabels`. */
export async function storeLabel(
  services: Services,
  wineId: number,
  picture: Uint8Array,
  features?: Features,
): Promise<string> {
  const photoKey = await keepPhoto(services, picture, null);
  const uuid = v7();
  await services.db.transaction().execute(async (trx) => {
    await trx
      .insertInto("labels")
      .values({ uuid, wineId, photoKey, digest: digestOf(picture) })
      .execute();
    if (features) await indexLabel(trx, uuid, features);
    await showFirstLabel(trx, wineId);
  });
  return uuid;
}

/** Keeps the catalogue's own copy of a picture and makes it match the wine. Call it outside any transaction. */
export async function addLabel(
  services: Services,
  wineId: number,
  picture: Uint8Array,
): Promise<AddedLabel> {
  const known = await findLabel(services.db, wineId, picture);
  if (known) return { labelId: known, added: false };
  const features = await describeLabel(services, picture);
  if (featureCount(features) < FEWEST_FEATURES)
    throw new Problem("invalid", "That picture shows too little of a label to recognise it by.");
  return { labelId: await storeLabel(services, wineId, picture, features), added: true };
}

/** A label whose picture is gone gets no features, so that nothing waits for it. */
export async function indexStoredLabel(
  services: Services,
  { uuid, photoKey }: { uuid: string; photoKey: string },
  stopping: AbortSignal,
): Promise<void> {
  const picture = await services.photos.get(photoKey);
  const features = picture ? await describeLabel(services, picture, stopping) : new Uint32Array();
  await services.db.transaction().execute((trx) => indexLabel(trx, uuid, features));
}

/** Removes the catalogue's pictures that no label uses, such as those of deleted wines. */
export async function sweepLabelPictures(services: Services): Promise<void> {
  // A newer one may be about to get its label.
  const keptBefore = new Date(services.now().getTime() - 3_600_000);
  const unused = await services.db
    .selectFrom("photos")
    .select("key")
    .where("userId", "is", null)
    .where("createdAt", "<=", keptBefore.toISOString())
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom("labels").select("id").whereRef("photoKey", "=", "photos.key"))),
    )
    .execute();
  await discardPhotos(
    services,
    unused.map(({ key }) => key),
  );
}

export async function removeLabel(services: Services, labelId: string): Promise<void> {
  const photoKey = await services.db.transaction().execute(async (trx) => {
    const removed = await trx
      .deleteFrom("labels")
      .where("uuid", "=", labelId)
      .returning(["wineId", "photoKey"])
      .executeTakeFirst();
    const label = foundOr404(removed, "label");
    await showFirstLabel(trx, label.wineId);
    return label.photoKey;
  });
  await discardPhotos(services, [photoKey]);
}
