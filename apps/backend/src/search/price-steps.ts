import { offerOn, type ListingTerms } from "@wrs/rules/price/offer";
import { pickListing, type Candidate } from "@wrs/rules/price/pick";
import { midnightAfter } from "@/controllers/listings.controller";
import { addDays } from "@wrs/rules/days";
import type { PriceStep } from "./entry";

export interface Seller {
  province: number;
  board: number;
  timeZoneOn: (day: string) => string;
}

export type SellerListing = ListingTerms &
  Pick<Candidate, "sizeMl" | "pack" | "seenOn"> & { seller: Seller };

/** A day on which a listing's offer may change, and the instant at which that day begins. */
interface Turn {
  day: string;
  atMs: number;
}

const FIRST_TURN: Turn = { day: "0000-01-01", atMs: 0 };
/** Files say "no end" with a date in 9999. */
const NEVER = "9000";

function turnsOf({ validFrom, validTo, priceEndsOn, seller }: SellerListing): Turn[] {
  const turns = [FIRST_TURN];
  const add = (date: string | null, daysAfter: number): void => {
    if (date === null || date >= NEVER) return;
    const atMs = Date.parse(midnightAfter(date, daysAfter, seller.timeZoneOn(date)));
    turns.push({ day: addDays(date, daysAfter), atMs: Math.max(atMs, 0) });
  };
  add(validFrom, 0);
  add(validTo, 1);
  add(priceEndsOn, 1);
  return turns.sort((a, b) => a.atMs - b.atMs);
}

/** The price rule's answer over all time, for one wine's listings in one province, oldest listing first. */
export function priceSteps(province: number, listings: SellerListing[]): PriceStep[] {
  const turns = listings.map(turnsOf);
  const instants = new Set<number>();
  for (const own of turns) for (const { atMs } of own) instants.add(atMs);

  return [...instants]
    .sort((a, b) => a - b)
    .map((fromMs) => {
      const candidates = [];
      for (const [place, listing] of listings.entries()) {
        const offer = offerOn(listing, turns[place]!.findLast(({ atMs }) => atMs <= fromMs)!.day);
        if (!offer) continue;
        const { sizeMl, pack, seenOn, priceCents } = listing;
        const { shownCents, bonusPoints } = offer;
        const { board } = listing.seller;
        // prettier-ignore
        candidates.push({ gtin: null, otherGtins: null, sizeMl, pack, seenOn, board, priceCents, shownCents, bonusPoints });
      }
      const shown = pickListing(candidates);
      if (!shown) return [province, fromMs, 0, 0, 0];
      const saving = Math.ceil((100 * (shown.priceCents - shown.shownCents)) / shown.priceCents);
      return [province, fromMs, shown.shownCents, saving, shown.bonusPoints ?? 0];
    });
}
