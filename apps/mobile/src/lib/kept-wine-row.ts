import type { Price } from "@wrs/schemas/price";
import type { KeptWine } from "@wrs/schemas/synced";
import type { WineSummary } from "@wrs/schemas/wine";

/** A score never moves between years, so a bottle of another year has none. */
export function rowWine(
  wine: KeptWine,
  { bottleYear = null, price = null }: { bottleYear?: number | null; price?: Price | null },
): WineSummary {
  const otherYear = bottleYear !== null && bottleYear !== wine.vintage;
  const year = otherYear && { vintage: bottleYear, nonVintage: false, score: null };
  return { ...wine, ...year, price, labelImageUrl: null };
}
