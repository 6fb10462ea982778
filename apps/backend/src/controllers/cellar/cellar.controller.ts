import { hasSeen, notesThatLose, quantityAfter, reviseLostNotes } from "@wrs/rules/sync/settle";
import { BOUGHT_IN_FUTURE, MAX_BOTTLES, NEW_ENTRY, type EntryEdit } from "@wrs/schemas/cellar";
import type { Selectable } from "kysely";
import { wineToKeep } from "@/catalogue/kept-wines";
import type { Db } from "@/database/open";
import { nextRevision } from "@/database/revisions";
import { discardPhotos } from "@/outside/photos";
import { toFlag } from "@/schema/columns";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { fieldProblem, foundOr404 } from "@/utils/problem";
import { applyOnce, ownRow, settleRow, stampsOf } from "./synced-edits";

export type EntryRow = Selectable<Tables["cellarEntries"]>;

const DELETED_KEPT_MS = 30 * 86_400_000;
/** A traveller's day can be this far ahead of UTC. */
const LATEST_ZONE_MS = 14 * 3_600_000;

export function entryRow(db: Db, id: string): Promise<EntryRow | undefined> {
  return db.selectFrom("cellarEntries").selectAll().where("id", "=", id).executeTakeFirst();
}

export function storedList(json = "[]"): string[] {
  return JSON.parse(json) as string[];
}

/** Returns the key that an upload was given. One that is still on its way will count as already applied. */
async function cancelUpload(trx: Db, userId: string, id: string): Promise<string | null> {
  const { photoKey } = await trx
    .insertInto("appliedEdits")
    .values({ userId, id })
    .onConflict((conflict) => conflict.columns(["userId", "id"]).doUpdateSet({ id }))
    .returning("photoKey")
    .executeTakeFirstOrThrow();
  return photoKey;
}

export async function editEntry(
  services: Services,
  userId: string,
  id: string,
  {
    origin,
    deleted,
    wineId,
    wine,
    steppedFrom,
    removePhoto,
    forgetNote,
    keepNote,
    ...fields
  }: EntryEdit,
): Promise<void> {
  if (Date.parse(fields.purchasedOn ?? "") > services.now().getTime() + LATEST_ZONE_MS)
    throw fieldProblem("invalid", "purchasedOn", BOUGHT_IN_FUTURE);
  let removedPhotos: string[] = [];
  await applyOnce(services, userId, origin, async (trx, edit) => {
    const found = await entryRow(trx, id);
    const row = found && ownRow(found, userId, "cellar entry");
    const { quantity, steppedField } = quantityAfter(row?.quantity, { ...fields, steppedFrom }, [
      0,
      MAX_BOTTLES,
    ]);
    const { won, synced } = settleRow(row, { ...fields, quantity }, deleted, {
      ...edit,
      steppedField,
    });
    const standing = synced.deletedAt ? null : (won.notes ?? row?.notes ?? "");
    const lost = notesThatLose({
      held: row?.notes ?? "",
      // An entry that is already deleted has had its note dealt with.
      heldWasSeen: Boolean(row?.deletedAt) || hasSeen(edit, stampsOf(row).notes),
      offered: fields.notes,
      standing,
    });
    const lostNotes = reviseLostNotes(storedList(row?.lostNotes), [...lost, keepNote], forgetNote);
    const photoKeys = storedList(row?.photoKeys);
    const removed =
      removePhoto &&
      (photoKeys.includes(removePhoto)
        ? removePhoto
        : await cancelUpload(trx, userId, removePhoto));
    removedPhotos = photoKeys.filter((key) => key === removed);
    const columns = {
      ...won,
      ...synced,
      shareable: toFlag(won.shareable ?? row?.shareable === 1),
      photoKeys: JSON.stringify(photoKeys.filter((key) => key !== removed)),
      lostNotes: JSON.stringify(lostNotes.filter((note) => note !== standing)),
    };
    if (row) {
      await trx.updateTable("cellarEntries").set(columns).where("id", "=", id).execute();
      return;
    }
    const kept = await wineToKeep(trx, foundOr404(wineId, "cellar entry"), wine);
    await trx
      .insertInto("cellarEntries")
      .values({ id, ...NEW_ENTRY, ...kept.columns, ...columns })
      .execute();
  });
  await discardPhotos(services, removedPhotos);
}

/** A deleted entry stays whole for a while, since a later edit on another phone brings it back. */
export async function emptyDeletedEntries(services: Services): Promise<void> {
  const { db, now } = services;
  const due = await db
    .selectFrom("cellarEntries")
    .select(["id", "userId", "revision", "photoKeys"])
    .where("deletedAt", "<", new Date(now().getTime() - DELETED_KEPT_MS).toISOString())
    .where((eb) => eb("notes", "!=", "").or("lostNotes", "!=", "[]").or("photoKeys", "!=", "[]"))
    .execute();
  for (const { id, userId, revision: unchanged, photoKeys } of due) {
    const { numUpdatedRows } = await db.transaction().execute(async (trx) => {
      // A new revision, so that phones let its notes go too.
      const { revision } = await nextRevision(trx, userId);
      return trx
        .updateTable("cellarEntries")
        .set({ revision, notes: "", lostNotes: "[]", photoKeys: "[]" })
        .where("id", "=", id)
        .where("revision", "=", unchanged)
        .executeTakeFirstOrThrow();
    });
    if (numUpdatedRows) await discardPhotos(services, storedList(photoKeys));
  }
}
