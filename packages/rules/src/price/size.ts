export const STANDARD_ML = 750;

export interface Packaging {
  sizeMl: number | null;
  pack: number;
}

export const STANDARD_BOTTLE: Packaging = { sizeMl: STANDARD_ML, pack: 1 };

/** False when either size is not known. */
export function isSameSize(a: Packaging, b: Packaging | null | undefined): boolean {
  return a.sizeMl !== null && a.sizeMl === b?.sizeMl && a.pack === b.pack;
}

export function isStandardBottle({ sizeMl, pack }: Packaging): boolean {
  return sizeMl === STANDARD_ML && pack === 1;
}

/** "750 mL", "1.5 L" or "4 × 200 mL"; null when nothing is known. */
export function describeSize({ sizeMl, pack }: Packaging): string | null {
  if (sizeMl === null) return pack > 1 ? `Pack of ${pack}` : null;
  const size = sizeMl < 1000 ? `${sizeMl} mL` : `${sizeMl / 1000} L`;
  return pack > 1 ? `${pack} × ${size}` : size;
}

export function centsPerStandardBottle(cents: number, { sizeMl, pack }: Packaging): number | null {
  return sizeMl ? Math.round((cents * STANDARD_ML) / (sizeMl * pack)) : null;
}
