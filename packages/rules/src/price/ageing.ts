import type { Price } from "@wrs/schemas/price";
import { tillTotal } from "./till";

/** A price seen more days ago than this may have changed. */
export const FRESH_DAYS = 45;

/** A stored price as it stands at an instant, so that a sale starts and ends on time with no network. */
export function priceAt<T extends Price>(price: T, nowMs: number): T {
  if (nextTurnMs(price) > nowMs) return price;
  const { nextOffer, regularCents } = price;
  const shownCents = nextOffer?.shownCents ?? regularCents;
  const turned: T = {
    ...price,
    shownCents,
    onSale: shownCents < regularCents,
    bonusPoints: nextOffer?.bonusPoints ?? null,
    offerEndsOn: nextOffer?.endsOn ?? null,
    offerEndsAt: nextOffer?.endsAt ?? null,
    nextOffer: null,
    tillCents: tillTotal(shownCents, price.tillCharges),
  };
  return priceAt(turned, nowMs);
}

/** When a price's offer starts or ends. A listing has one offer, so never both are pending. */
export function nextTurnMs({ nextOffer, offerEndsAt }: Price): number {
  const instant = nextOffer?.startsAt ?? offerEndsAt;
  return instant ? Date.parse(instant) : Infinity;
}

export function mayHaveChanged(price: Price, nowMs: number): boolean {
  return nowMs >= Date.parse(price.staleAt);
}
