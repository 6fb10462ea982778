import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { NO_HOLDINGS, withChanges, type Holdings } from "@wrs/rules/sync/holdings";
import type { Changes } from "@wrs/schemas/changes";
import { MAX_REVISION } from "@wrs/schemas/synced";
import { userRemade } from "./account";

interface HoldingsState {
  userId: string | null;
  held: Holdings;
}

interface ChangesRead {
  userId: string;
  changes: Changes;
  /** The queued edits that these changes include. */
  settled: string[];
}

const initialState: HoldingsState = { userId: null, held: NO_HOLDINGS };

/** The backend's copy alone. Edits go to the outbox, so that saving never rewrites a large cellar. */
export const holdingsSlice = createSlice({
  name: "holdings",
  initialState,
  reducers: {
    changesRead(state, { payload: { userId, changes } }: PayloadAction<ChangesRead>) {
      const { held } = state.userId === userId ? (original(state) ?? state) : initialState;
      Object.assign(state, { userId, held: withChanges(held, changes) });
    },
  },
  extraReducers: (builder) =>
    // Being ahead of the server is what makes a sync offer everything again.
    builder.addCase(userRemade, (state, { payload: { from, to } }) =>
      state.userId === from
        ? { userId: to, held: { ...state.held, revision: MAX_REVISION } }
        : state,
    ),
});

export const { changesRead } = holdingsSlice.actions;
