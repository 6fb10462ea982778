import { combineReducers, configureStore } from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";
import { showProblem } from "@/lib/toasts";
import { accountReducers } from "./account-reducers";
import { keepStored, readStoredState } from "./persistence";
import { preferencesSlice } from "./preferences";
import { scanReducers } from "./scan-reducers";

const reducers = { preferences: preferencesSlice.reducer, ...accountReducers, ...scanReducers };
const reducer = combineReducers(reducers);

export type PhoneState = ReturnType<typeof reducer>;

/** Every slice is kept on the phone, so none may hold the session token. */
export const store = configureStore({
  reducer,
  preloadedState: readStoredState<PhoneState>(Object.keys(reducers)),
});
keepStored(store, () =>
  showProblem("This device is out of space, so your latest changes aren't saved on it."),
);

export const usePhoneState = useSelector.withTypes<PhoneState>();
export const usePhoneDispatch = useDispatch.withTypes<typeof store.dispatch>();
