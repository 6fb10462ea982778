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
