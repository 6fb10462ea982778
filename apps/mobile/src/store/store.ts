import { combineReducers, configureStore, type UnknownAction } from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";
import { showProblem } from "@/lib/toasts";
import { accountSlice } from "./account";
import { holdingsSlice } from "./holdings";
import { listPricesSlice } from "./list-prices";
import { outboxSlice } from "./outbox";
import { keepStored, readStoredState, slicesAdopted } from "./persistence";
import { preferencesSlice } from "./preferences";
import { recentScansSlice } from "./recent-scans";
import { submissionDraftsSlice } from "./submission-drafts";

// Slices are stored in this order, so an edit leaves the outbox only once the holdings have it.
const slices = {
  preferences: preferencesSlice.reducer,
  holdings: holdingsSlice.reducer,
  outbox: outboxSlice.reducer,
  account: accountSlice.reducer,
  listPrices: listPricesSlice.reducer,
  recentScans: recentScansSlice.reducer,
  submissionDrafts: submissionDraftsSlice.reducer,
};
const reduceSlices = combineReducers(slices);

export type PhoneState = ReturnType<typeof reduceSlices>;

/** Every slice is kept on the phone, so none may hold the session token. */
export const store = configureStore({
  reducer: (state: Partial<PhoneState> | undefined, action: UnknownAction): PhoneState =>
    reduceSlices(slicesAdopted.match(action) ? { ...state, ...action.payload } : state, action),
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
): void {
  let known = select(store.getState());
  store.subscribe(() => {
    const before = known;
    known = select(store.getState());
    if (known !== before) onChange(known, before);
  });
}
