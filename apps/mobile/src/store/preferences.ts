import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Province } from "@wrs/schemas/province";

interface Preferences {
  province: Province;
  /** Set once the user has chosen a province and confirmed their legal age. */
  onboarded: boolean;
}

const initialState: Preferences = { province: "ON", onboarded: false };

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    onboardingFinished: (_, { payload }: PayloadAction<Province>) => ({
      province: payload,
      onboarded: true,
    }),
    provinceChosen: (state, { payload }: PayloadAction<Province>) => ({
      ...state,
      province: payload,
    }),
  },
});

export const { onboardingFinished, provinceChosen } = preferencesSlice.actions;
