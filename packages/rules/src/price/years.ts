import { couldBeSize } from "./likely-size";
import { carriesBarcode, pickListing, preferring, type Candidate, type Wanted } from "./pick";
import { isSameSize } from "./size";

/** One of a family's listings in a province. */
export interface YearCandidate extends Candidate {
  wineId: number;
  onSale: boolean;
}

export interface YearPrices<T> {
  own: T | undefined;
  /** Only when the year has no listing of its own. */
  otherYear: T | undefined;
  /** A sale that the price shown would hide: another of this year's listings, or another size. */
  otherSale: T | undefined;
}

/** What one year of a family shows, from all of the family's listings in a province. */
export function pricesOfYear<T extends YearCandidate>(
  listings: readonly T[],
  wineId: number,
  wanted: Wanted,
): YearPrices<T> {
  const isOwn = (listing: T): boolean => listing.wineId === wineId;
  const shown = pickListing(preferring(listings, isOwn), wanted);
  const own = shown && isOwn(shown) ? shown : undefined;
  const sales = shown?.onSale
    ? []
    : listings.filter(
        (listing) =>
          listing.onSale &&
          (isOwn(listing) || (listing.sizeMl !== null && !isSameSize(listing, shown))),
      );
  return {
    own,
    otherYear: own ? undefined : shown,
    otherSale: pickListing(preferring(sales, isOwn), wanted),
  };
}

/** The price rule across years. A likely year leads, unless only another has the barcode or the size. */
export function pickAcrossYears<T extends Candidate>(
  listings: readonly T[],
  wanted: Wanted,
  isLikelyYear: (listing: T) => boolean,
): T | undefined {
  const coded = listings.filter((listing) => carriesBarcode(listing, wanted.gtin));
  if (coded.length > 0) return pickListing(coded, wanted);
  const exact = preferring(listings, (listing) => isSameSize(listing, wanted.size));
  const fitting = preferring(exact, (each) => couldBeSize(each, wanted.size, wanted.sizedPrices));
  return pickListing(preferring(fitting, isLikelyYear), wanted);
}

interface CodedYear {
  id: number;
  vintageKey: number;
  hasBarcode: boolean;
}

/**
 * The year that a scan opens: the one that the province lists under the barcode, or else lists at
 * all, since most boards publish no barcodes; or else the newest that has the barcode.
 */
export function yearScanned<Year extends CodedYear>(
  years: readonly Year[],
  listings: readonly YearCandidate[],
  wanted: Wanted,
): Year | undefined {
  const coded = years.filter(({ hasBarcode }) => hasBarcode);
  const listed = pickAcrossYears(listings, wanted, ({ wineId }) =>
    coded.some(({ id }) => id === wineId),
  );
  return listed
    ? years.find(({ id }) => id === listed.wineId)
    : coded.sort((a, b) => b.vintageKey - a.vintageKey)[0];
}

/** The same retailer's other bottles of that year, when neither they nor the one shown give a size. */
export function unsizedBeside<T extends YearCandidate>(
  listings: readonly T[],
  shown: T | undefined,
): T[] {
  if (shown?.sizeMl !== null) return [];
  return listings
    .filter(
      ({ wineId, retailerId, sizeMl, priceCents }) =>
        wineId === shown.wineId &&
        retailerId === shown.retailerId &&
        sizeMl === null &&
        priceCents !== shown.priceCents,
    )
    .sort((a, b) => a.shownCents - b.shownCents);
}
