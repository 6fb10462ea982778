/** A listed code that is numbered near an unknown one. */
export interface Neighbour {
  gtin: string;
  familyId: number;
  country: string;
  /** The wine's lowest price anywhere. */
  cents: number | null;
}

/** Of 14 digits, those that name a maker at the least. */
const MAKER_DIGITS = 7;
const USUAL_CENTS = 3000;
/** A cheaper wine sells more bottles, under more codes. */
const PRICE_WEIGHT = 1.5;
/** Nearby codes from this many countries were handed out by a board or an agent, in no order. */
const POOL = { nearest: 10, countries: 3 };

/** The first and last code that a code's maker could have. */
export function makersRange(gtin: string): [first: string, last: string] {
  const maker = gtin.slice(0, MAKER_DIGITS);
  return [maker.padEnd(14, "0"), maker.padEnd(14, "9")];
}

/** Makers number their wines close together. One neighbour for each family, likeliest first. */
export function likeliestNeighbours<T extends Neighbour>(
  gtin: string,
  neighbours: readonly T[],
): T[] {
  const gapTo = (other: Neighbour): number =>
    Math.abs(Number(gtin.slice(0, -1)) - Number(other.gtin.slice(0, -1)));
  const doubtOf = (other: Neighbour): number =>
    Math.log(1 + gapTo(other)) + PRICE_WEIGHT * Math.log(other.cents ?? USUAL_CENTS);

  const nearest = [...neighbours].sort((a, b) => gapTo(a) - gapTo(b));
  const countries = new Set(nearest.slice(0, POOL.nearest).flatMap(({ country }) => country || []));
  return nearest
    .filter((other) => countries.size < POOL.countries || gapTo(other) <= 1)
    .sort((a, b) => doubtOf(a) - doubtOf(b))
    .filter(
      (one, place, all) => all.findIndex(({ familyId }) => familyId === one.familyId) === place,
    );
}
