import type { QueuedEdit } from "@wrs/rules/sync/holdings";
import { addEntryPhotoEndpoint, editEntryEndpoint } from "@wrs/schemas/cellar";
import { changesEndpoint, type Changes } from "@wrs/schemas/changes";
import { editListEndpoint, editListItemEndpoint } from "@wrs/schemas/shopping-list";
import { MAX_EDIT_AGE_MS } from "@wrs/schemas/synced";
import type { CallApi } from "./connect";
import { isRetryable, type Failure, type Outcome } from "./outcome";

/** One user's side of a sync. Whatever it is told must be stored before it returns. */
interface SyncingPhone {
  call: CallApi;
  device: string;
  now: () => number;
  queue: () => readonly QueuedEdit[];
  revision: () => number;
  /** Null when the photo's file is gone. */
  photoForm: (editId: string) => Promise<FormData | null>;
  mark: (editId: string, state: Pick<QueuedEdit, "sent" | "refusal">) => void;
  /** `settled` names the edits that the copy now includes. */
  take: (changes: Changes, settled: string[]) => void;
}

const PHOTO_GONE: Failure = {
  code: "not_found",
  message: "That photo is no longer on this device.",
};

async function send(phone: SyncingPhone, edit: QueuedEdit): Promise<Outcome<unknown>> {
  const { call, device } = phone;
  // An age, unlike a time, is right on a clock that is set wrong.
  const ageMs = Math.min(Math.max(phone.now() - edit.madeAt, 0), MAX_EDIT_AGE_MS);
  const origin = { id: edit.id, device, baseRevision: edit.baseRevision, ageMs };
  switch (edit.kind) {
    case "entry":
      return call(editEntryEndpoint, {
        params: { id: edit.entryId },
        body: { ...edit.body, origin },
      });
    case "list":
      return call(editListEndpoint, {
        params: { id: edit.listId },
        body: { ...edit.body, origin },
      });
    case "item":
      return call(editListItemEndpoint, {
        params: { id: edit.listId, wineId: edit.body.wine.id },
        body: { ...edit.body, origin },
      });
    case "photo": {
      const form = await phone.photoForm(edit.id);
      if (!form) return { ok: false, error: PHOTO_GONE };
      return call(addEntryPhotoEndpoint, { params: { id: edit.entryId }, form });
    }
  }
}

/** Sends the queue in order, then reads what changed. Returns the failure that stopped it, if any. */
export async function syncPhone(phone: SyncingPhone): Promise<Failure | null> {
  const nextEdit = (): QueuedEdit | undefined =>
    phone.queue().find(({ sent, refusal }) => !sent && !refusal);
  for (let edit = nextEdit(); edit; edit = nextEdit()) {
    const outcome = await send(phone, edit);
    if (outcome.ok) phone.mark(edit.id, { sent: true });
    else if (isRetryable(outcome.error) || outcome.error.code === "unauthenticated")
      return outcome.error;
    else phone.mark(edit.id, { refusal: outcome.error.message });
  }
  const sentIds = phone.queue().flatMap(({ id, sent }) => (sent ? [id] : []));
  for (let since = phone.revision(), more = true; more;) {
    const outcome = await phone.call(changesEndpoint, { query: { since } });
    if (!outcome.ok) return outcome.error;
    ({ revision: since, more } = outcome.data);
    phone.take(outcome.data, more ? [] : sentIds);
  }
  return null;
}
