import { LABEL_FOUND_CONFIDENCE, LABEL_OPEN_CONFIDENCE } from "@wrs/schemas/vision";

export interface Comparison {
  sharedFeatures: number;
  /** The share of the label's lettering that the photo repeats. */
  agreement: number;
  /** How plainly the two differ at their worst spot, from 0 to 1. */
  difference: number;
  /** How far the label lies from the middle of the photo, where 0.5 is its side. */
  offCentre: number;
}

/** The most that a match gets while the shopper must still pick. */
export const DOUBTFUL = LABEL_OPEN_CONFIDENCE - 0.01;
const SURE = 0.99;
/** Farther out, it is probably the next bottle on the shelf. */
const AIMED_AT = 0.22;
const SAME_DESIGN = 0.25;
const SAME_PRINT = { sharedFeatures: 25, agreement: 0.85, difference: 0.3 };

function along(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

/**
 * Under 0.6 the design is another's. From there to 0.85 it is this one, but some print differs or
 * can't be seen, as on a sibling or another year. Above, every letter is the same.
 */
export function confidenceOf({
  sharedFeatures,
  agreement,
  difference,
  offCentre,
}: Comparison): number {
  const aim = Math.min(1, AIMED_AT / offCentre);
  if (
    aim === 1 &&
    sharedFeatures >= SAME_PRINT.sharedFeatures &&
    agreement >= SAME_PRINT.agreement &&
    difference < SAME_PRINT.difference
  )
    return along(SURE, LABEL_OPEN_CONFIDENCE, difference / SAME_PRINT.difference);
  const design = Math.sqrt(agreement) * (1 - Math.exp(-sharedFeatures / 30));
  if (design < SAME_DESIGN) return along(0, LABEL_FOUND_CONFIDENCE, design / SAME_DESIGN);
  const beyond = ((design - SAME_DESIGN) / (1 - SAME_DESIGN)) * (1 - difference / 4) * aim ** 2;
  return along(LABEL_FOUND_CONFIDENCE, DOUBTFUL, beyond);
}
