import { addDays } from "@wrs/rules/days";
import { offerOn, type ListingTerms } from "@wrs/rules/price/offer";
import { pickListing, type Candidate } from "@wrs/rules/price/pick";
import { midnightAfter } from "@/catalogue/listings";
import type { Seller } from "@/catalogue/retailers";
import type { PriceStep } from "./entry";

type Listed = ListingTerms & Pick<Candidate, "sizeMl" | "pack" | "seenOn"> & { retailerId: number };

/** A day on which a listing's offer may change, and the instant at which that day begins. */
interface Turn {
  day: string;
  atMs: number;
  listing: Listed;
}

const FIRST_DAY = "0000-01-01";
/** Files say "no end" with a date in 9999. */
const NEVER = "9000";

function addTurn(
  turns: Turn[],
  listing: Listed,
  seller: Seller,
  date: string | null,
  days: number,
): void {
  if (date === null || date >= NEVER) return;
  const atMs = Date.parse(midnightAfter(date, days, seller.timeZoneOn(date)));
  turns.push({ day: days ? addDays(date, days) : date, atMs, listing });
}

function candidateOn(
  day: string,
  listing: Listed,
  { board }: Seller,
): (Candidate & { step: [number, number, number] }) | null {
  const offer = offerOn(listing, day);
  if (!offer) return null;
  const { sizeMl, pack, seenOn, priceCents } = listing;
  const { shownCents, bonusPoints } = offer;
  const saving = Math.ceil((100 * (priceCents - shownCents)) / priceCents);
  const step: [number, number, number] = [shownCents, saving, bonusPoints ?? 0];
  return { gtin: null, otherGtins: null, sizeMl, pack, seenOn, board, shownCents, step };
}

/** The price rule's answer over all time, for one wine's listings in one province, oldest listing first. */
export function priceSteps(
  province: number,
  listings: Listed[],
  sellers: Map<number, Seller>,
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
    const [cents, saving, points] = pickListing(candidates.filter((each) => each !== null))
      ?.step ?? [0, 0, 0];
    return [province, atMs, cents, saving, points];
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
