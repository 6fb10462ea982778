import { NO_HOLDINGS, withChanges, type Holdings, type QueuedEdit } from "@wrs/rules/sync/holdings";
import { lostChanges, type LostChange } from "@wrs/rules/sync/lost-changes";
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
  held: () => Holdings;
  /** No sync has finished in this session. A restore ends every session, so one may have happened. */
  newSession: boolean;
  /** Puts these at the front of the queue. */
  offerAgain: (edits: (LostChange & Pick<QueuedEdit, "repeated">)[]) => void;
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
  const { call } = phone;
  const device = edit.repeated ? edit.id : phone.device;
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
      for (const name of ["device", "baseRevision", "ageMs"] as const)
        form.append(name, String(origin[name]));
      return call(addEntryPhotoEndpoint, { params: { id: edit.entryId }, form });
    }
  }
}

async function sendQueue(phone: SyncingPhone): Promise<Failure | null> {
  const nextEdit = (): QueuedEdit | undefined =>
    phone.queue().find(({ sent, refusal }) => !sent && !refusal);
  for (let edit = nextEdit(); edit; edit = nextEdit()) {
    const outcome = await send(phone, edit);
    if (outcome.ok) phone.mark(edit.id, { sent: true });
    else if (isRetryable(outcome.error) || outcome.error.code === "unauthenticated")
      return outcome.error;
    else phone.mark(edit.id, { refusal: outcome.error.message });
  }
  return null;
}

function readPage(phone: SyncingPhone, since: number): Promise<Outcome<Changes>> {
  return phone.call(changesEndpoint, { query: { since } });
}

function hasLostChanges(since: number, { fromStart }: Changes): boolean {
  return fromStart && since > 0;
}

/** Reads the server's whole copy, and queues what it lacks before giving up the phone's own. */
async function recover(phone: SyncingPhone, first: Changes): Promise<Failure | null> {
  const pages = [first];
  for (let page = first; page.more; pages.push(page)) {
    const outcome = await readPage(phone, page.revision);
    if (!outcome.ok) return outcome.error;
    page = outcome.data;
  }
  const clockError = phone.now() - Date.parse(pages.at(-1)!.readAt);
  const lost = lostChanges(phone.held(), pages.reduce(withChanges, NO_HOLDINGS));
  phone.offerAgain(
    lost.map((edit) => ({ ...edit, madeAt: edit.madeAt + clockError, repeated: true })),
  );
  for (const page of pages) phone.take(page, []);
  return null;
}

/** Before any edit is sent, as it may rest on something that the server has lost. */
async function lookForRestore(phone: SyncingPhone): Promise<Failure | null> {
  // What was sent but not read back may be lost too, and sending it again does no harm.
  for (const { id, sent } of phone.queue()) if (sent) phone.mark(id, { sent: false });
  const since = phone.held().revision;
  const outcome = await readPage(phone, since);
  if (!outcome.ok) return outcome.error;
  return hasLostChanges(since, outcome.data) ? recover(phone, outcome.data) : null;
}

/** Sends the queue in order, then reads what changed. Returns the failure that stopped it, if any. */
export async function syncPhone(phone: SyncingPhone): Promise<Failure | null> {
  const looksFirst = phone.newSession && phone.queue().length > 0;
  const failure = (looksFirst ? await lookForRestore(phone) : null) ?? (await sendQueue(phone));
  if (failure) return failure;
  const sentIds = phone.queue().flatMap(({ id, sent }) => (sent ? [id] : []));
  for (let since = phone.held().revision, more = true; more;) {
    const outcome = await readPage(phone, since);
    if (!outcome.ok) return outcome.error;
    if (hasLostChanges(since, outcome.data))
      return (await recover(phone, outcome.data)) ?? syncPhone({ ...phone, newSession: false });
    ({ revision: since, more } = outcome.data);
    phone.take(outcome.data, more ? [] : sentIds);
  }
  return null;
}
