import { groupBy } from "../group-by";
import { likelyCents, priceGap, type SizedPrice } from "./likely-size";
import { isSameSize, isStandardBottle, type Packaging } from "./size";

export interface Candidate extends SizedPrice {
  retailerId: number;
  gtin: string | null;
  otherGtins: string | null;
  board: number;
  seenOn: string;
  shownCents: number;
}

/** What is known of the bottle to be priced. With nothing known, it is a single 750 mL one. */
export interface Wanted {
  gtin?: string;
  /** What the barcode stands for. */
  size?: Packaging | null;
  /** The family's listings in any year and province, to judge those that give no size. */
  sizedPrices?: readonly SizedPrice[];
}

export function carriesBarcode(
  listing: Pick<Candidate, "gtin" | "otherGtins">,
  gtin: string | undefined,
): boolean {
  return !!gtin && (listing.gtin === gtin || !!listing.otherGtins?.split("|").includes(gtin));
}

/** Those that pass, or all of them when none does. */
export function preferring<T>(items: readonly T[], test: (item: T) => boolean): readonly T[] {
  const passing = items.filter(test);
  return passing.length > 0 ? passing : items;
}

/** Keeps, of each retailer's bottles with no size, those at the likeliest price, or else the upper middle one. */
function withoutUnlikelySizes<T extends Candidate>(listings: readonly T[], wanted: Wanted): T[] {
  const unsized = listings.filter(({ sizeMl, pack }) => sizeMl === null && pack === 1);
  const unlikely = new Set<T>();
  for (const rivals of groupBy(unsized, ({ retailerId }) => retailerId).values()) {
    const prices = rivals.map(({ priceCents }) => priceCents).sort((a, b) => a - b);
    const likely = likelyCents(wanted.sizedPrices, wanted.size) ?? prices[prices.length >> 1]!;
    const least = Math.min(...prices.map((cents) => priceGap(cents, likely)));
    for (const rival of rivals) if (priceGap(rival.priceCents, likely) > least) unlikely.add(rival);
  }
  return listings.filter((listing) => !unlikely.has(listing));
}

/**
 * The one price rule: the scanned barcode, the scanned size, a single 750 mL bottle, the likeliest of
 * those with no size, the board, the newest, the lowest. A tie goes to the first.
 */
export function pickListing<T extends Candidate>(
  listings: readonly T[],
  wanted: Wanted = {},
): T | undefined {
  if (listings.length < 2) return listings[0];
  const coded = preferring(listings, (listing) => carriesBarcode(listing, wanted.gtin));
  const sized = preferring(coded, (listing) => isSameSize(listing, wanted.size));
  const leadOf = (a: T, b: T): number =>
    a.board - b.board ||
    Number(a.seenOn > b.seenOn) - Number(a.seenOn < b.seenOn) ||
    b.shownCents - a.shownCents;
  return withoutUnlikelySizes(preferring(sized, isStandardBottle), wanted).reduce(
    (best, listing) => (leadOf(best, listing) >= 0 ? best : listing),
  );
}
