import { addDays } from "@wrs/rules/days";
import { offerOn, realEnd, type ListingTerms, type Offer } from "@wrs/rules/price/offer";
import type { SizedPrice } from "@wrs/rules/price/likely-size";
import { pricesOfYear, type YearCandidate } from "@wrs/rules/price/years";
import { midnightAfter } from "@/catalogue/listings";
import type { Seller } from "@/catalogue/retailers";
import type { PriceStep } from "./entry";

type Listed = ListingTerms &
  Pick<YearCandidate, "sizeMl" | "pack" | "seenOn" | "retailerId" | "wineId">;

/** A day on which a listing's offer may change, and the instant at which that day begins. */
interface Turn {
  day: string;
  atMs: number;
  listing: Listed;
}

const FIRST_DAY = "0000-01-01";

function addTurn(
  turns: Turn[],
  listing: Listed,
  seller: Seller,
  date: string | null,
  days: number,
): void {
  if (date === null || realEnd(date) === null) return;
  const atMs = Date.parse(midnightAfter(date, days, seller.timeZoneOn(date)));
  turns.push({ day: days ? addDays(date, days) : date, atMs, listing });
}

function candidateOn(
  day: string,
  listing: Listed,
  { board }: Seller,
): (YearCandidate & Offer) | null {
  const offer = offerOn(listing, day);
  if (!offer) return null;
  const { wineId, retailerId, sizeMl, pack, seenOn, priceCents } = listing;
  const { shownCents, onSale, bonusPoints } = offer;
  const facts = { gtin: null, otherGtins: null, wineId, retailerId, sizeMl, pack, seenOn, board };
  return Object.assign(facts, { priceCents, shownCents, onSale, bonusPoints });
}

/** The price rule's answer over all time, for one wine's listings in one province, oldest listing first. */
export function priceSteps(
  province: number,
  listings: Listed[],
  sellers: Map<number, Seller>,
  sizedPrices: readonly SizedPrice[],
): PriceStep[] {
  const turns: Turn[] = [];
  const candidates = listings.map((listing) => {
    const seller = sellers.get(listing.retailerId)!;
    addTurn(turns, listing, seller, listing.validFrom, 0);
    addTurn(turns, listing, seller, listing.validTo, 1);
    addTurn(turns, listing, seller, listing.priceEndsOn, 1);
    return candidateOn(FIRST_DAY, listing, seller);
  });
  const stepFrom = (atMs: number): PriceStep => {
    const priced = candidates.filter((each) => each !== null);
    const { own, otherSale } = pricesOfYear(priced, listings[0]!.wineId, { sizedPrices });
    if (!own) return [province, atMs, 0, 0, 0];
    const { priceCents, shownCents } = otherSale ?? own;
    const saving = Math.ceil((100 * (priceCents - shownCents)) / priceCents);
    return [province, atMs, own.shownCents, saving, own.bonusPoints ?? 0];
  };

  const steps = [stepFrom(0)];
  for (const { day, atMs, listing } of turns.sort((a, b) => a.atMs - b.atMs)) {
    candidates[listings.indexOf(listing)] = candidateOn(
      day,
      listing,
      sellers.get(listing.retailerId)!,
    );
    steps.push(stepFrom(atMs));
  }
  return steps;
}
