/** Files say "no end" with a day such as 9999-12-31. */
export function realEnd(day: string | null): string | null {
  return day !== null && day < "9000" ? day : null;
}

/** A listing's amounts and dates. Days are the retailer's, and both ends count. */
export interface ListingTerms {
  priceCents: number;
  saleCents: number | null;
  bonusPoints: number | null;
  validFrom: string | null;
  validTo: string | null;
  priceEndsOn: string | null;
}

export interface Offer {
  shownCents: number;
  onSale: boolean;
  bonusPoints: number | null;
}

/** What a listing costs on a day, or null once its price has ended. */
export function offerOn(terms: ListingTerms, day: string): Offer | null {
  const { priceCents, saleCents, bonusPoints, validFrom, validTo, priceEndsOn } = terms;
  if (priceEndsOn !== null && day > priceEndsOn) return null;
  const running = (validFrom ?? day) <= day && day <= (validTo ?? day);
  const onSale = running && saleCents !== null && saleCents < priceCents;
  return {
    shownCents: onSale ? saleCents : priceCents,
    onSale,
    bonusPoints: running && bonusPoints ? bonusPoints : null,
  };
}
