import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Province } from "@wrs/schemas/province";

/** What Settings tells of the shelf. Its bottles are in files, which only a scan reads. */
interface KeptShelf {
  province: Province;
  codes: number;
  bytes: number;
  /** When the server last said that it is current. */
  checkedAt: number;
}

const initialState: { wanted: boolean; kept: KeptShelf | null } = { wanted: true, kept: null };

export const shelfSlice = createSlice({
  name: "shelf",
  initialState,
  reducers: {
    shelfSwitched: (_, { payload: wanted }: PayloadAction<boolean>) => ({ wanted, kept: null }),
    shelfKept: (state, { payload: kept }: PayloadAction<KeptShelf>) => ({
      ...state,
      kept: state.wanted ? kept : null,
    }),
  },
});

export const { shelfSwitched, shelfKept } = shelfSlice.actions;
