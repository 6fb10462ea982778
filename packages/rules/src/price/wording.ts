import type { Price, YearPrice } from "@wrs/schemas/price";
import type { VintageFacts } from "../catalogue/vintage";
import { formatDay } from "../days";
import { countOf } from "../text";
import { formatCents } from "./money";
import { centsPerStandardBottle, describeSize, isStandardBottle, type Packaging } from "./size";

export function describePoints(points: number, programme: string | null): string {
  return countOf(points, `${programme ?? "bonus"} point`);
}

export const SIZE_NOT_GIVEN = "size not given";

/** "LCBO · 750 mL · seen Jan 4, 2027" */
export function describeSource(price: Price): string {
  return `${price.retailer} · ${describeSize(price) ?? SIZE_NOT_GIVEN} · seen ${formatDay(price.asOf)}`;
}

/** Another year's price, worded so that it can't be taken for this year's. */
export function describeOtherYearPrice(
  { vintage, nonVintage }: VintageFacts,
  cents: number,
): string {
  if (vintage === null && !nonVintage) return `Listed without a year at ${formatCents(cents)}`;
  return `The ${vintage ?? "non-vintage"} is ${formatCents(cents)}`;
}

/** "Sale: 1.5 L for $24.95", with the year and the retailer where they aren't those of the price shown. */
export function describeOtherSale(sale: YearPrice, shown: Price, wineId: string): string {
  const year = sale.wineId !== wineId && sale.vintage ? `${sale.vintage}, ` : "";
  const retailer = sale.retailer === shown.retailer ? "" : ` at ${sale.retailer}`;
  const size = describeSize(sale);
  const amount = formatCents(sale.shownCents) + retailer;
  return `Sale: ${year}${size ? `${size} for ${amount}` : `${amount}, ${SIZE_NOT_GIVEN}`}`;
}

/** "$14.50 per 750 mL"; null for a 750 mL bottle, or when the size is not known. */
export function describePerBottle(cents: number, bottle: Packaging): string | null {
  const perBottle = isStandardBottle(bottle) ? null : centsPerStandardBottle(cents, bottle);
  return perBottle === null ? null : `${formatCents(perBottle)} per 750 mL`;
}
