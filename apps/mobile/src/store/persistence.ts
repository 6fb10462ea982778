import type { Store } from "@reduxjs/toolkit";
import { deviceStorage } from "@/platform/storage";

/** Raise this, and migrate in `readStoredState`, when a released slice changes shape. */
export const STORED_FORMAT = 1;

const keyOf = (slice: string): string => `state.${slice}`;

export function readStoredState<State>(slices: string[]): Partial<State> {
  const stored = slices.flatMap((slice) => {
    const saved = deviceStorage.read(keyOf(slice));
    return saved ? [[slice, (JSON.parse(saved) as { state: unknown }).state]] : [];
  });
  return Object.fromEntries(stored) as Partial<State>;
}

/** Writes each slice as soon as it changes, so that killing the app loses nothing. */
export function keepStored(store: Store<Record<string, unknown>>, onFailure: () => void): void {
  const written = { ...store.getState() };
  store.subscribe(() => {
    for (const [slice, state] of Object.entries(store.getState())) {
      if (state === written[slice]) continue;
      try {
        deviceStorage.write(keyOf(slice), JSON.stringify({ format: STORED_FORMAT, state }));
        written[slice] = state;
      } catch {
        onFailure();
      }
    }
  });
}
