import { MAX_ENTRY_PHOTOS, type addEntryPhotoEndpoint } from "@wrs/schemas/cellar";
import type { EndpointParsed } from "@wrs/schemas/endpoint";
import { v7 } from "uuid";
import type { Db } from "@/database/open";
import { discardPhotos, keepPhoto, signedPhotoPath } from "@/outside/photos";
import type { Services } from "@/services";
import { Problem } from "@/utils/problem";
import { entryRow, storedList } from "./cellar.controller";
import { applyOnce, ownRow, settleRow } from "./synced-edits";

async function photoKeysOf(db: Db, userId: string, entryId: string): Promise<string[]> {
  return storedList(ownRow(await entryRow(db, entryId), userId, "cellar entry").photoKeys);
}

/** Returns the photo's key, which is the first upload's when an edit is sent again. */
export async function addEntryPhoto(
  services: Services,
  userId: string,
  entryId: string,
  { photo, editId = v7(), ...origin }: EndpointParsed<typeof addEntryPhotoEndpoint>["form"],
): Promise<string> {
  const { db } = services;
  await photoKeysOf(db, userId, entryId);
  const key = await keepPhoto(services, new Uint8Array(await photo.arrayBuffer()), userId);
  try {
    await applyOnce(services, userId, { ...origin, id: editId }, async (trx, edit) => {
      const row = ownRow(await entryRow(trx, entryId), userId, "cellar entry");
      const keys = storedList(row.photoKeys);
      if (keys.length >= MAX_ENTRY_PHOTOS)
        throw new Problem("invalid", `An entry can hold ${MAX_ENTRY_PHOTOS} photos.`);
      await trx
        .updateTable("cellarEntries")
        .set({
          ...settleRow(row, {}, false, edit).synced,
          photoKeys: JSON.stringify([...keys, key]),
        })
        .where("id", "=", entryId)
        .execute();
      await trx
        .updateTable("appliedEdits")
        .set({ photoKey: key })
        .where((eb) => eb.and({ userId, id: editId }))
        .execute();
    });
  } catch (error) {
    // After any other fault the transaction may have committed, so the file stays.
    if (error instanceof Problem) await discardPhotos(services, [key]);
    throw error;
  }
  const { photoKey } = await db
    .selectFrom("appliedEdits")
    .select("photoKey")
    .where((eb) => eb.and({ userId, id: editId }))
    .executeTakeFirstOrThrow();
  if (photoKey !== key) await discardPhotos(services, [key]);
  // It has none if its removal came first.
  return photoKey ?? key;
}

export async function entryPhotoLinks(
  services: Services,
  userId: string,
  entryId: string,
): Promise<{ key: string; url: string }[]> {
  const keys = await photoKeysOf(services.db, userId, entryId);
  return keys.map((key) => ({ key, url: signedPhotoPath(services, key, "private") }));
}
