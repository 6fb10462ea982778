import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The ids of alerts that were opened, until the server has been told. */
export const readAlertsSlice = createSlice({
  name: "readAlerts",
  initialState: [] as string[],
  reducers: {
    alertOpened: (ids, { payload }: PayloadAction<string>) => [...new Set([...ids, payload])],
    alertReadSent: (ids, { payload }: PayloadAction<string>) => ids.filter((id) => id !== payload),
  },
});

export const { alertOpened, alertReadSent } = readAlertsSlice.actions;
