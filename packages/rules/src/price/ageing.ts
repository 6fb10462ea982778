import type { Price } from "@wrs/schemas/price";
import { tillTotal } from "./till";

/** A price seen more days ago than this may have changed. */
export const FRESH_DAYS = 45;

/** A stored price as it stands at an instant, so that a sale ends on time with no network. */
export function priceAt(price: Price, nowMs: number): Price {
  if (price.offerEndsAt === null || nowMs < Date.parse(price.offerEndsAt)) return price;
  return {
    ...price,
    shownCents: price.regularCents,
    onSale: false,
    bonusPoints: null,
    offerEndsOn: null,
    offerEndsAt: null,
    tillCents: tillTotal(price.regularCents, price.tillCharges),
  };
}

export function mayHaveChanged(price: Price, nowMs: number): boolean {
  return nowMs >= Date.parse(price.staleAt);
}
