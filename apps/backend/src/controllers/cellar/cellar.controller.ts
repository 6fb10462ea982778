import { hasSeen, notesThatLose, reviseLostNotes } from "@wrs/rules/sync/settle";
import { NEW_ENTRY, type EntryEdit } from "@wrs/schemas/cellar";
import type { Selectable } from "kysely";
import { wineToKeep } from "@/catalogue/kept-wines";
import type { Db } from "@/database/open";
import { discardPhotos } from "@/outside/photos";
import { toFlag } from "@/schema/columns";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { foundOr404 } from "@/utils/problem";
import { applyOnce, ownRow, settleRow, stampsOf } from "./synced-edits";

export type EntryRow = Selectable<Tables["cellarEntries"]>;

const DELETED_KEPT_MS = 30 * 86_400_000;

export function entryRow(db: Db, id: string): Promise<EntryRow | undefined> {
  return db.selectFrom("cellarEntries").selectAll().where("id", "=", id).executeTakeFirst();
}

export function storedList(json = "[]"): string[] {
  return JSON.parse(json) as string[];
}

export async function editEntry(
  services: Services,
  userId: string,
  id: string,
  { origin, deleted, wineId, wine, removePhoto, forgetNote, keepNote, ...fields }: EntryEdit,
): Promise<void> {
  let removedPhotos: string[] = [];
  await applyOnce(services, userId, origin, async (trx, edit) => {
    const found = await entryRow(trx, id);
    const row = found && ownRow(found, userId, "cellar entry");
    const { won, synced } = settleRow(row, fields, deleted, edit);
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
    removedPhotos = photoKeys.filter((key) => key === removePhoto);
    const columns = {
      ...won,
      ...synced,
      shareable: toFlag(won.shareable ?? row?.shareable === 1),
      photoKeys: JSON.stringify(photoKeys.filter((key) => key !== removePhoto)),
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
    .select(["id", "revision", "photoKeys"])
    .where("deletedAt", "<", new Date(now().getTime() - DELETED_KEPT_MS).toISOString())
    .where("lostNotes", "=", "[]")
    .where((eb) => eb("notes", "!=", "").or("photoKeys", "!=", "[]"))
    .execute();
  for (const { id, revision, photoKeys } of due) {
    const { numUpdatedRows } = await db
      .updateTable("cellarEntries")
      .set({ notes: "", photoKeys: "[]" })
      .where("id", "=", id)
      .where("revision", "=", revision)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows) await discardPhotos(services, storedList(photoKeys));
  }
}
