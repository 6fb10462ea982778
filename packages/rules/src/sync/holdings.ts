import { MAX_ENTRY_PHOTOS, NEW_ENTRY, type CellarEntry, type EntryEdit } from "@wrs/schemas/cellar";
import type { Changes } from "@wrs/schemas/changes";
import {
  listItemId,
  type ItemEdit,
  type ListEdit,
  type ListItem,
  type ShoppingList,
} from "@wrs/schemas/shopping-list";
import type { KeptWine } from "@wrs/schemas/synced";
import { reviseLostNotes } from "./settle";

/** A phone's copy of one user's cellar and lists, as of a revision. */
export interface Holdings {
  revision: number;
  entries: Record<string, CellarEntry>;
  lists: Record<string, ShoppingList>;
  items: Record<string, ListItem>;
  /** When each record that is gone was deleted, in case a restore brings it back. */
  deletedAt?: Record<string, number>;
}

export const NO_HOLDINGS: Holdings = { revision: 0, entries: {}, lists: {}, items: {} };

export type Change =
  | { kind: "entry"; entryId: string; body: EntryEdit }
  | { kind: "photo"; entryId: string }
  | { kind: "list"; listId: string; body: ListEdit }
  | { kind: "item"; listId: string; body: ItemEdit & { wine: KeptWine } };

export type QueuedEdit = Change & {
  /** Also names a photo's file until it is sent. */
  id: string;
  baseRevision: number;
  /** By the phone's clock, which may be wrong. */
  madeAt: number;
  /** It repeats what a restore lost, which any of the user's phones may have done. */
  repeated?: boolean;
  /** A sent edit stays queued until the copy that holds it has been read back. */
  sent?: boolean;
  /** Why the backend won't take it. */
  refusal?: string;
};

export type Synced = CellarEntry | ShoppingList | ListItem;

function withRecords<T extends Synced>(held: Record<string, T>, changed: T[]): Record<string, T> {
  if (changed.length === 0) return held;
  const next = { ...held };
  for (const record of changed) {
    const holdsNotes = "lostNotes" in record && record.lostNotes.length > 0;
    if (record.deleted && !holdsNotes) delete next[record.id];
    else next[record.id] = record;
  }
  return next;
}

/** The same object when nothing changed, so that nothing is drawn or stored again. */
export function withChanges(holdings: Holdings, changes: Changes): Holdings {
  const held = changes.fromStart ? NO_HOLDINGS : holdings;
  if (changes.revision === held.revision) return held;
  const deletedAt = { ...held.deletedAt };
  for (const { id, deleted, updatedAt } of [
    ...changes.entries,
    ...changes.lists,
    ...changes.items,
  ]) {
    if (deleted) deletedAt[id] = Date.parse(updatedAt);
    else delete deletedAt[id];
  }
  return {
    revision: changes.revision,
    deletedAt,
    entries: withRecords(held.entries, changes.entries),
    lists: withRecords(held.lists, changes.lists),
    items: withRecords(held.items, changes.items),
  };
}

function syncedAfter(
  id: string,
  held: Synced | undefined,
  edit: QueuedEdit & { body: { deleted?: boolean } },
): Omit<ShoppingList, "name"> {
  const updatedAt = new Date(edit.madeAt).toISOString();
  return {
    id,
    // The edit hides whatever arrived after it was made, so its author hasn't seen that.
    revision: Math.min(held?.revision ?? Infinity, edit.baseRevision),
    createdAt: held?.createdAt ?? updatedAt,
    updatedAt,
    deleted: edit.body.deleted ?? false,
  };
}

function applyToView({ entries, lists, items }: Holdings, edit: QueuedEdit): void {
  if (edit.kind === "list") {
    const held = lists[edit.listId];
    const name = edit.body.name ?? held?.name;
    if (name) lists[edit.listId] = { ...syncedAfter(edit.listId, held, edit), name };
  } else if (edit.kind === "item") {
    const { listId, body } = edit;
    const id = listItemId(listId, body.wine.id);
    const quantity = body.quantity ?? items[id]?.quantity ?? 1;
    items[id] = { ...syncedAfter(id, items[id], edit), listId, wine: body.wine, quantity };
  } else if (edit.kind === "photo") {
    const held = entries[edit.entryId];
    if (!held || edit.refusal) return;
    const photoKeys = [...held.photoKeys, edit.id].slice(0, MAX_ENTRY_PHOTOS);
    entries[edit.entryId] = { ...held, photoKeys, deleted: false };
  } else {
    const held = entries[edit.entryId];
    const {
      wineId,
      wine = held?.wine,
      steppedFrom,
      removePhoto,
      forgetNote,
      keepNote,
      ...fields
    } = edit.body;
    if (!wine) return;
    entries[edit.entryId] = {
      ...NEW_ENTRY,
      ...held,
      ...fields,
      ...syncedAfter(edit.entryId, held, edit),
      wine,
      photoKeys: held?.photoKeys.filter((key) => key !== removePhoto) ?? [],
      lostNotes: reviseLostNotes(held?.lostNotes ?? [], [keepNote], forgetNote),
    };
  }
}

/** What the user sees: the backend's copy under their queued edits. */
export function withEdits(holdings: Holdings, edits: readonly QueuedEdit[]): Holdings {
  if (edits.length === 0) return holdings;
  const { revision, entries, lists, items } = holdings;
  const view = { revision, entries: { ...entries }, lists: { ...lists }, items: { ...items } };
  for (const edit of edits) applyToView(view, edit);
  return view;
}
