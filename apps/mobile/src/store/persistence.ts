import { createAction, type Store } from "@reduxjs/toolkit";
import { onStoredElsewhere } from "@/platform/other-tabs";
import { deviceStorage } from "@/platform/storage";
import { isFromNewerApp, packSlice, unpackSlice } from "./stored-format";

/** Slices that another browser tab stored. They replace ours, or our next write would undo them. */
export const slicesAdopted = createAction<object>("slicesAdopted");

export const SLICE_KEY_PREFIX = "state.";
const keyOf = (slice: string): string => SLICE_KEY_PREFIX + slice;
/** Each slice's stored text, as this copy of the app last read or wrote it. */
const knownText = new Map<string, string>();

/** The slices whose stored text is new to this copy of the app. */
export function readStoredState<State>(slices: string[]): Partial<State> {
  const stored = slices.flatMap((slice) => {
    const text = deviceStorage.read(keyOf(slice));
    if (!text || text === knownText.get(slice)) return [];
    knownText.set(slice, text);
    return isFromNewerApp(text) ? [] : [[slice, unpackSlice(slice, text)]];
  });
  return Object.fromEntries(stored) as Partial<State>;
}

/** Writes each slice as soon as it changes, so that killing the app loses nothing. */
export function keepStored(store: Store<Record<string, unknown>>, onFailure: () => void): void {
  const written = { ...store.getState() };
  store.subscribe(() => {
    for (const [slice, state] of Object.entries(store.getState())) {
      if (state === written[slice] || isFromNewerApp(knownText.get(slice))) continue;
      try {
        const text = packSlice(state);
        deviceStorage.write(keyOf(slice), text);
        knownText.set(slice, text);
        written[slice] = state;
      } catch {
        onFailure();
      }
    }
  });
  onStoredElsewhere(() => {
    const adopted = readStoredState(Object.keys(written));
    Object.assign(written, adopted);
    store.dispatch(slicesAdopted(adopted));
  });
}
