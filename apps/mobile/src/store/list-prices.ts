import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Province } from "@wrs/schemas/province";
import type { KeptPricing } from "@/lib/kept-wine-row";

type PricingByWine = Record<string, KeptPricing>;

/** The last prices seen for the wines on lists, so that sorting by price works offline. */
export const listPricesSlice = createSlice({
  name: "listPrices",
  initialState: {} as Partial<Record<Province, PricingByWine>>,
  reducers: {
    pricesSeen(seen, { payload }: PayloadAction<{ province: Province; pricing: PricingByWine }>) {
      Object.assign((seen[payload.province] ??= {}), payload.pricing);
    },
  },
});

export const { pricesSeen } = listPricesSlice.actions;
