import { isStandardBottle, type Packaging } from "./size";

export interface Candidate extends Packaging {
  gtin: string | null;
  otherGtins: string | null;
  board: number;
  seenOn: string;
  shownCents: number;
}

export function carriesBarcode(
  listing: Pick<Candidate, "gtin" | "otherGtins">,
  gtin: string | undefined,
): boolean {
  return gtin !== undefined && (listing.gtin === gtin || !!listing.otherGtins?.includes(gtin));
}

/** The one price rule: the scanned barcode, a single 750 mL bottle, the board, the newest, the lowest. */
export function pickListing<T extends Candidate>(
  listings: readonly T[],
  gtin?: string,
): T | undefined {
  const leadOf = (a: T, b: T): number =>
    Number(carriesBarcode(a, gtin)) - Number(carriesBarcode(b, gtin)) ||
    Number(isStandardBottle(a)) - Number(isStandardBottle(b)) ||
    a.board - b.board ||
    Number(a.seenOn > b.seenOn) - Number(a.seenOn < b.seenOn) ||
    b.shownCents - a.shownCents;
  return listings.reduce<T | undefined>(
    (best, listing) => (best && leadOf(best, listing) >= 0 ? best : listing),
    undefined,
  );
}
