import type { CallApi } from "@wrs/api-client/connect";
import type { Failure } from "@wrs/api-client/outcome";
import { syncPhone } from "@wrs/api-client/sync";
import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import { NO_HOLDINGS } from "@wrs/rules/sync/holdings";
import { changeMeEndpoint, meEndpoint } from "@wrs/schemas/account";
import { reportFault } from "@/platform/crash-reports";
import { keptPhotoUri } from "@/platform/photo-files";
import { photoForm } from "@/platform/photo-form";
import { accountSynced } from "@/store/account";
import { changesRead } from "@/store/holdings";
import { selectHeld, selectOwnEdits } from "@/store/holdings-selectors";
import { editMarked, editsOfferedAgain } from "@/store/outbox";
import { provinceChosen } from "@/store/preferences";
import { store } from "@/store/store";
import { callApiWith } from "./api";
import { newId } from "./ids";
import { queryClient } from "./query-client";
import { sessionToken } from "./session-token";
import { showDone } from "./toasts";

export const SYNC_KEY = ["sync"];

async function syncAccount(call: CallApi, isCurrent: () => boolean): Promise<Failure | null> {
  const choices = store.getState().account.unsentChoices;
  const outcome = await (choices
    ? call(changeMeEndpoint, { body: choices })
    : call(meEndpoint, {}));
  if (!outcome.ok) return outcome.error;
  // A choice made meanwhile is newer than this answer.
  if (isCurrent() && store.getState().account.unsentChoices === choices) {
    store.dispatch(accountSynced(outcome.data));
    const { province } = outcome.data;
    if (province !== store.getState().preferences.province) {
      store.dispatch(provinceChosen(province));
      showDone(`Now showing ${PROVINCE_FACTS[province].name}, your account's province.`);
    }
  }
  return null;
}

/** The last session in which a sync finished. */
let syncedWith: string | null = null;

async function syncOnce(): Promise<Failure | null> {
  const { user, expired } = store.getState().account;
  if (!user || expired) return null;
  // A run keeps to the user it began with, even if another signs in while it waits.
  const token = sessionToken();
  const call = callApiWith(() => token);
  const isCurrent = (): boolean => sessionToken() === token;
  const failure = await syncPhone({
    call,
    device: store.getState().outbox.device,
    now: Date.now,
    queue: () => (isCurrent() ? selectOwnEdits(store.getState()) : []),
    held: () => (isCurrent() ? selectHeld(store.getState()) : NO_HOLDINGS),
    newSession: syncedWith !== token,
    offerAgain(edits) {
      const owner = { userId: user.id, email: user.email };
      store.dispatch(editsOfferedAgain(edits.map((edit) => ({ ...edit, ...owner, id: newId() }))));
    },
    async photoForm(editId) {
      const uri = await keptPhotoUri(editId);
      return uri ? photoForm(uri, { editId }) : null;
    },
    mark: (id, state) => store.dispatch(editMarked({ id, ...state })),
    take: (changes, settled) =>
      isCurrent() && store.dispatch(changesRead({ userId: user.id, changes, settled })),
  });
  if (failure) return failure;
  syncedWith = token;
  return syncAccount(call, isCurrent);
}

let running: Promise<unknown> = Promise.resolve();
let next: Promise<Failure | null> | undefined;

/** Runs a sync that starts after this call. Runs never overlap, and callers who wait share one. */
export function syncNow(): Promise<Failure | null> {
  next ??= running.then(async () => {
    next = undefined;
    const failure = await syncOnce();
    queryClient.setQueryData(SYNC_KEY, failure);
    return failure;
  });
  running = next.catch(reportFault);
  return next;
}
