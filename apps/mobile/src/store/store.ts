import { combineReducers, configureStore, type UnknownAction } from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";
import { showProblem } from "@/lib/toasts";
import { accountSlice, signedIn, signedOut } from "./account";
import { holdingsSlice } from "./holdings";
import { listPricesSlice } from "./list-prices";
import { outboxSlice } from "./outbox";
import { ownChoicesSlice } from "./own-choices";
import { keepStored, readStoredState, slicesAdopted } from "./persistence";
import { preferencesSlice } from "./preferences";
import { readAlertsSlice } from "./read-alerts";
import { recentScansSlice } from "./recent-scans";
import { shelfSlice } from "./shelf";
import { submissionDraftsSlice } from "./submission-drafts";

// Slices are stored in this order, so an edit leaves the outbox only once the holdings have it.
const slices = {
  preferences: preferencesSlice.reducer,
  holdings: holdingsSlice.reducer,
  outbox: outboxSlice.reducer,
  account: accountSlice.reducer,
  listPrices: listPricesSlice.reducer,
  readAlerts: readAlertsSlice.reducer,
  recentScans: recentScansSlice.reducer,
  submissionDrafts: submissionDraftsSlice.reducer,
  ownChoices: ownChoicesSlice.reducer,
  shelf: shelfSlice.reducer,
};
const reduceSlices = combineReducers(slices);

export type PhoneState = ReturnType<typeof reduceSlices>;

type SomeState = Partial<PhoneState> | undefined;

/** When a user leaves, every slice starts afresh but these. Queued edits go only to their own user. */
function stateBefore(action: UnknownAction, state: SomeState): SomeState {
  if (slicesAdopted.match(action)) return { ...state, ...action.payload };
  const user = state?.account?.user;
  const leaves =
    signedOut.match(action) || (signedIn.match(action) && user && user.id !== action.payload.id);
  return leaves
    ? { preferences: state?.preferences, outbox: state?.outbox, shelf: state?.shelf }
    : state;
}

/** Every slice is kept on the phone, so none may hold the session token. */
export const store = configureStore({
  reducer: (state: SomeState, action: UnknownAction): PhoneState =>
    reduceSlices(stateBefore(action, state), action),
  preloadedState: readStoredState<PhoneState>(Object.keys(slices)),
});
keepStored(store, () =>
  showProblem("This device is out of space, so your latest changes aren't saved on it."),
);

export const usePhoneState = useSelector.withTypes<PhoneState>();
export const usePhoneDispatch = useDispatch.withTypes<typeof store.dispatch>();

/** Calls back with a selected value and the one before it, whenever it changes. */
export function watchState<T>(
  select: (state: PhoneState) => T,
  onChange: (now: T, before: T) => void,
): () => void {
  let known = select(store.getState());
  return store.subscribe(() => {
    const before = known;
    known = select(store.getState());
    if (known !== before) onChange(known, before);
  });
}

/** Calls back when a user signs out, is deleted or gives way to another, in whichever browser tab. */
export function onUserLeft(listener: () => void): () => void {
  return watchState(
    ({ account }) => account.user?.id,
    (_, left) => left && listener(),
  );
}
