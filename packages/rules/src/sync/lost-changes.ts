import { NEW_ENTRY, type CellarEntry, type EntryEdit, type EntryFields } from "@wrs/schemas/cellar";
import { groupBy } from "../group-by";
import type { Change, Holdings, Synced } from "./holdings";

/** Its `madeAt` is by the server's clock. */
export type LostChange = Change & { madeAt: number; baseRevision: number };

const ENTRY_FIELDS = Object.keys(NEW_ENTRY) as (keyof EntryFields)[];

/** Undefined for a field that nobody has set. A copy with no times dates all by its last change. */
function timeOf({ setAt, updatedAt }: Synced, field: string): number | undefined {
  return setAt ? setAt[field] : Date.parse(updatedAt);
}

/** An entry's history as far as its copy tells it: one edit for each time at which a field was set. */
function entryEdits(ours: CellarEntry, theirs: CellarEntry | undefined): [number, EntryEdit][] {
  const { wine, deleted } = ours;
  const lastAt = Date.parse(ours.updatedAt);
  const fields = ENTRY_FIELDS.filter(
    (field) => timeOf(ours, field) && ours[field] !== theirs?.[field],
  );
  const notes = ours.lostNotes.filter((note) => !theirs?.lostNotes.includes(note));
  if (fields.length + notes.length === 0 && theirs && theirs.updatedAt >= ours.updatedAt) return [];

  const byTime = groupBy(fields, (field) => timeOf(ours, field)!);
  const times = [...new Set([...byTime.keys(), lastAt])].sort((a, b) => a - b);
  return [
    ...times.map((at): [number, EntryEdit] => {
      const values = Object.fromEntries(byTime.get(at)?.map((field) => [field, ours[field]]) ?? []);
      return [at, { ...values, wineId: wine.id, wine, deleted: deleted && at === lastAt }];
    }),
    ...notes.map((keepNote): [number, EntryEdit] => [lastAt, { keepNote, deleted }]),
  ];
}

/**
 * The edits that bring a restored server's copy up to a phone's. Each keeps its own time, so
 * whatever another phone did later still wins.
 */
export function lostChanges(phone: Holdings, restored: Holdings): LostChange[] {
  const lost: LostChange[] = [];
  function offer(change: Change, madeAt: number | undefined, seen: { revision: number }): void {
    // A server that is behind the phone has given out the same revisions twice.
    const baseRevision = phone.revision < restored.revision ? seen.revision : 0;
    if (madeAt) lost.push({ ...change, madeAt, baseRevision });
  }
  const deletionOf = (id: string): number | undefined =>
    phone.entries[id] ? undefined : phone.deletedAt?.[id];

  for (const entry of Object.values(phone.entries))
    for (const [at, body] of entryEdits(entry, restored.entries[entry.id]))
      offer({ kind: "entry", entryId: entry.id, body }, at, entry);
  for (const list of Object.values(phone.lists)) {
    const { id: listId, name } = list;
    if (restored.lists[listId]?.name !== name)
      offer({ kind: "list", listId, body: { name } }, timeOf(list, "name"), list);
  }
  // Before the additions, so that a full list has room for them.
  for (const { id, listId, wine } of Object.values(restored.items))
    offer({ kind: "item", listId, body: { wine, deleted: true } }, deletionOf(id), phone);
  for (const item of Object.values(phone.items)) {
    const { id, listId, wine, quantity, updatedAt } = item;
    if (phone.lists[listId] && restored.items[id]?.quantity !== quantity)
      offer({ kind: "item", listId, body: { wine, quantity } }, Date.parse(updatedAt), item);
  }
  for (const entryId of Object.keys(restored.entries))
    offer({ kind: "entry", entryId, body: { deleted: true } }, deletionOf(entryId), phone);
  for (const listId of Object.keys(restored.lists))
    offer({ kind: "list", listId, body: { deleted: true } }, deletionOf(listId), phone);
  return lost;
}
