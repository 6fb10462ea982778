import { createHash } from "node:crypto";
import { v7 } from "uuid";
import type { Db } from "@/database/open";
import { foundOr404 } from "@/problem";
import type { Services } from "@/services";
import { discardPhotos, keepPhoto } from "./photos.controller";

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

/** Keeps the catalogue's own copy of a picture and makes it match the wine. Call it outside any transaction. */
export async function addLabel(
  services: Services,
  wineId: number,
  picture: Uint8Array,
): Promise<AddedLabel> {
  const known = await findLabel(services.db, wineId, picture);
  if (known) return { labelId: known, added: false };
  const photoKey = await keepPhoto(services, picture, null);
  const uuid = v7();
  await services.db.transaction().execute(async (trx) => {
    await trx
      .insertInto("labels")
      .values({ uuid, wineId, photoKey, digest: digestOf(picture) })
      .execute();
    await showFirstLabel(trx, wineId);
  });
  return { labelId: uuid, added: true };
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
