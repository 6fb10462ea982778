import type { KeptWine } from "@wrs/schemas/synced";
import type { Pricing, WineSummary } from "@wrs/schemas/wine";

/** What the phone keeps of a wine may say nothing of its price. */
export type KeptPricing = Pick<Pricing, "price"> & Partial<Pricing>;
export type RowWine = Omit<WineSummary, keyof Pricing> & KeptPricing;

/** A score never moves between years, so a bottle of another year has none. */
export function rowWine(
  wine: KeptWine,
  { bottleYear = null }: { bottleYear?: number | null } = {},
): RowWine {
  const otherYear = bottleYear !== null && bottleYear !== wine.vintage;
  const year = otherYear && { vintage: bottleYear, nonVintage: false, score: null };
  return { ...wine, ...year, price: null, labelImageUrl: null };
}
