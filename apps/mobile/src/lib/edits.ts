import { isRetryable } from "@wrs/api-client/outcome";
import type { Change } from "@wrs/rules/sync/holdings";
import type { CellarEntry, EntryEdit } from "@wrs/schemas/cellar";
import { selectHeld } from "@/store/holdings-selectors";
import { editQueued } from "@/store/outbox";
import { store } from "@/store/store";
import { newId } from "./ids";
import { keepPhoto } from "./kept-photos";
import { syncNow } from "./sync";
import { showProblem } from "./toasts";

/** False after showing the retry toast. Being offline is no failure: the queue waits. */
export async function sendEdits(): Promise<boolean> {
  const failure = await syncNow();
  if (!failure || failure.code === "offline" || !isRetryable(failure)) return true;
  showProblem(`${failure.message} Your changes are kept on this device.`, () => void sendEdits());
  return false;
}

/** Stores a change on the phone at once, then sends it. `seen` is the record as the user saw it. */
export function saveChange(
  change: Change,
  seen: { revision: number } = selectHeld(store.getState()),
  id = newId(),
): Promise<boolean> {
  const { user } = store.getState().account;
  if (!user) return Promise.resolve(false);
  const made = { id, baseRevision: seen.revision, madeAt: Date.now() };
  store.dispatch(editQueued({ ...change, ...made, userId: user.id, email: user.email }));
  return sendEdits();
}

export function saveEntry(entry: CellarEntry, body: EntryEdit): Promise<boolean> {
  return saveChange({ kind: "entry", entryId: entry.id, body }, entry);
}

export async function saveEntryPhoto(entry: CellarEntry, uri: string): Promise<void> {
  const id = await keepPhoto(uri);
  if (id) await saveChange({ kind: "photo", entryId: entry.id }, entry, id);
}

/** Returns the new list's id. */
export function startList(name: string): string {
  const listId = newId();
  void saveChange({ kind: "list", listId, body: { name } });
  return listId;
}
