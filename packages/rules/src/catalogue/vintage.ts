export interface VintageFacts {
  vintage: number | null;
  nonVintage: boolean;
}

/** Tells a family's wines apart: the year, 0 for not stated, -1 for non-vintage. */
export function vintageKeyOf({ vintage, nonVintage }: VintageFacts): number {
  return vintage ?? (nonVintage ? -1 : 0);
}

export function describeVintage({ vintage, nonVintage }: VintageFacts): string {
  return vintage?.toString() ?? (nonVintage ? "Non-vintage" : "Year not stated");
}

export function vintageFactsOf(vintageKey: number): VintageFacts {
  return { vintage: vintageKey > 0 ? vintageKey : null, nonVintage: vintageKey < 0 };
}

/** Of a family's other wines, the one nearest in year; the newer on a tie or when a year is missing. */
export function nearestVintage<T extends { vintageKey: number }>(
  vintageKey: number,
  others: readonly T[],
): T | undefined {
  const gap = (other: T): number => (vintageKey > 0 ? Math.abs(other.vintageKey - vintageKey) : 0);
  return [...others].sort((a, b) => gap(a) - gap(b) || b.vintageKey - a.vintageKey)[0];
}
