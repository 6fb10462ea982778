/** From an instant on, what a wine costs in one province. Zero cents means that it has no price. */
export type PriceStep = [
  province: number,
  fromMs: number,
  cents: number,
  savingPercent: number,
  bonusPoints: number,
];

/** Provinces are places in PROVINCES. Zero stands for "none". */
export type WineEntry = [
  wineId: number,
  vintage: number,
  score: number,
  stockedIn: number[],
  storeIds: number[],
  prices: PriceStep[],
];

/** All that search knows of one family, in tuples because every server reads them all as it starts. */
export type SearchEntry = [words: string, places: string, style: number, wines: WineEntry[]];

export const REMOVED_FAMILY: SearchEntry = ["", "", 0, []];
