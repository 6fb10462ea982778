import { STANDARD_BOTTLE, STANDARD_ML, type Packaging } from "./size";

/** A regular price, so that a sale never makes a bottle look smaller. */
export interface SizedPrice extends Packaging {
  priceCents: number;
}

const volumeOf = ({ sizeMl, pack }: Packaging): number => (sizeMl ?? STANDARD_ML) * pack;

/** How many times the larger of two amounts is the smaller. */
export function priceGap(a: number, b: number): number {
  return Math.max(a, b) / Math.min(a, b);
}

/** What a bottle should cost: the upper middle price of the nearest known size, scaled by volume. */
export function likelyCents(
  prices: readonly SizedPrice[] = [],
  size?: Packaging | null,
): number | null {
  const volume = volumeOf(size ?? STANDARD_BOTTLE);
  const sized = prices.filter(({ sizeMl }) => sizeMl !== null);
  const nearest = Math.min(...sized.map((price) => priceGap(volumeOf(price), volume)));
  const scaled = sized
    .filter((price) => priceGap(volumeOf(price), volume) === nearest)
    .map((price) => (price.priceCents * volume) / volumeOf(price))
    .sort((a, b) => a - b);
  return scaled[scaled.length >> 1] ?? null;
}

/**
 * Sizes double, so a price further off than the root of two is nearer to another size's.
 * `leeway` multiplies that gap, where more than the size may set the prices apart.
 */
export function couldBeSize(
  listing: SizedPrice,
  size: Packaging | null | undefined,
  sizedPrices?: readonly SizedPrice[],
  leeway = 1,
): boolean {
  const { sizeMl, pack } = size ?? STANDARD_BOTTLE;
  if (listing.pack !== pack) return false;
  if (listing.sizeMl !== null) return listing.sizeMl === (sizeMl ?? STANDARD_ML);
  const likely = likelyCents(sizedPrices, size);
  return likely === null || priceGap(listing.priceCents, likely) <= Math.SQRT2 * leeway;
}
