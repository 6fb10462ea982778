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
  vintageKey: number,
  score: number,
  stockedIn: number[],
  storeIds: number[],
  prices: PriceStep[],
];

/** A family's own description, or one of its sources'. */
export type Description = [
  name: string,
  region: string,
  country?: string,
  producer?: string,
  grape?: string,
];

/** All that search knows of one family, in tuples because there are so many to store and read. */
export type SearchEntry = [descriptions: Description[], style: number, wines: WineEntry[]];

export const REMOVED_FAMILY: SearchEntry = [[], 0, []];
