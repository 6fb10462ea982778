import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Price } from "@wrs/schemas/price";

type PricesByWine = Record<string, Price | null>;

/** The last prices seen for the wines on lists, so that sorting by price works offline. */
export const listPricesSlice = createSlice({
  name: "listPrices",
  initialState: {} as PricesByWine,
  reducers: {
    pricesSeen: (prices, { payload }: PayloadAction<PricesByWine>) => ({ ...prices, ...payload }),
  },
});

export const { pricesSeen } = listPricesSlice.actions;
