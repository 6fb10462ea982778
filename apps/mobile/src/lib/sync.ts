import type { CallApi } from "@wrs/api-client/connect";
import type { Failure } from "@wrs/api-client/outcome";
import { syncPhone } from "@wrs/api-client/sync";
import { changeMeEndpoint, meEndpoint } from "@wrs/schemas/account";
import { reportFault } from "@/platform/crash-reports";
import { keptPhotoUri } from "@/platform/photo-files";
import { photoForm } from "@/platform/photo-form";
import { accountSynced } from "@/store/account";
import { changesRead } from "@/store/holdings";
import { selectHeld, selectOwnEdits } from "@/store/holdings-selectors";
import { editMarked } from "@/store/outbox";
import { provinceChosen } from "@/store/preferences";
import { store } from "@/store/store";
import { callApiWith } from "./api";
import { queryClient } from "./query-client";
import { sessionToken } from "./session-token";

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
    if (province !== store.getState().preferences.province)
      store.dispatch(provinceChosen(province));
  }
  return null;
}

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
    revision: () => selectHeld(store.getState()).revision,
    async photoForm(editId) {
      const uri = await keptPhotoUri(editId);
      return uri ? photoForm(uri, { editId }) : null;
    },
    mark: (id, state) => store.dispatch(editMarked({ id, ...state })),
    take: (changes, settled) =>
      isCurrent() && store.dispatch(changesRead({ userId: user.id, changes, settled })),
  });
  return failure ?? syncAccount(call, isCurrent);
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
