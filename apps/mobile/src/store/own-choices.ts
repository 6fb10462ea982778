import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The wine that the shopper picked for a code that no wine has. */
export interface OwnChoice {
  /** Names the choice to the server, so that changing it counts once. */
  id: string;
  gtin: string;
  /** Null once undone, until the server has been told. */
  wineId: string | null;
  reported?: boolean;
}

export const ownChoicesSlice = createSlice({
  name: "ownChoices",
  initialState: {} as Record<string, OwnChoice>,
  reducers: {
    bottleChosen(choices, { payload: choice }: PayloadAction<OwnChoice>) {
      choices[choice.gtin] = { ...choice, id: choices[choice.gtin]?.id ?? choice.id };
    },
    choiceUndone(choices, { payload: gtin }: PayloadAction<string>) {
      const choice = choices[gtin];
      if (choice) Object.assign(choice, { wineId: null, reported: false });
    },
    choiceReported(choices, { payload: { gtin, wineId } }: PayloadAction<OwnChoice>) {
      const choice = choices[gtin];
      if (choice?.wineId !== wineId) return;
      if (wineId) choice.reported = true;
      else delete choices[gtin];
    },
    /** The catalogue has the code now, or has lost the wine. */
    choiceOutdated: (choices, { payload: gtin }: PayloadAction<string>) =>
      void delete choices[gtin],
  },
});

export const { bottleChosen, choiceUndone, choiceReported, choiceOutdated } =
  ownChoicesSlice.actions;
