import type { Price } from "@wrs/schemas/price";
import type { VintageFacts } from "../catalogue/vintage";
import { formatDay } from "../days";
import { countOf } from "../text";
import { formatCents } from "./money";
import { describeSize } from "./size";

export function describePoints(points: number, programme: string | null): string {
  return countOf(points, `${programme ?? "bonus"} point`);
}

/** "LCBO · 750 mL · seen Jan 4, 2027" */
export function describeSource(price: Price): string {
  return [price.retailer, describeSize(price), `seen ${formatDay(price.asOf)}`]
    .filter(Boolean)
    .join(" · ");
}

/** Another year's price, worded so that it can't be taken for this year's. */
export function describeOtherYearPrice(
  { vintage, nonVintage }: VintageFacts,
  cents: number,
): string {
  if (vintage === null && !nonVintage) return `Listed without a year at ${formatCents(cents)}`;
  return `The ${vintage ?? "non-vintage"} is ${formatCents(cents)}`;
}
