import type { Claim } from "./reading/claims";
import type { Bottle, Findings } from "./reading/findings";

const FAULTS: Partial<Record<Claim, string>> = {
  faulty: "faulty",
  unpleasant: "unpleasant",
  disappointing: "disappointing",
  thin: "thin",
  dull: "dull",
  tired: "past its best",
  stale: "stale",
  harsh: "rough",
  sour: "sour",
  boozy: "strong in alcohol",
  unripe: "unripe",
  overripe: "overripe",
  tooSweet: "too sweet",
  tooOaky: "heavy on the oak",
  clumsy: "clumsy",
};

/** Worth a warning, but no reason to leave out the praise. */
const RESERVATIONS: Partial<Record<Claim, string>> = {
  bitter: "bitter",
  heavy: "heavy",
  simple: "simple",
  ordinary: "ordinary",
  passable: "only okay",
};

/** When a review says both, a summary says neither. */
const ANSWERED_BY: Partial<Record<Claim, Claim>> = {
  simple: "complex",
  thin: "rich",
  unripe: "ripe",
};

/** From this score, only what the critic marks as a small fault ("a bit hot") is one. */
const WELL_LIKED = 88;
/** From this score, such words describe a style. */
const ADMIRED = 90;

export interface Complaints {
  words: string[];
  /** Praise beside these would mislead. */
  serious: boolean;
}

export function isLiked({ score, byRetailer }: Bottle): boolean {
  return Boolean(byRetailer) || (score ?? 0) >= WELL_LIKED;
}

/** What the critic held against the wine, as far as their score bears it out. */
export function complaintsOf({ claims, lacks }: Findings, bottle: Bottle): Complaints {
  const complaints: Complaints = { words: [], serious: false };
  if (bottle.byRetailer || (bottle.score ?? 0) >= ADMIRED) return complaints;
  const liked = isLiked(bottle);
  for (const [claim, { softened }] of claims) {
    const word = FAULTS[claim] ?? RESERVATIONS[claim];
    const answer = ANSWERED_BY[claim];
    if (!word || (answer && claims.has(answer))) continue;
    // Sherry is oxidised on purpose, and many good wines end a little bitter.
    if (claim === "stale" && bottle.style === "fortified") continue;
    if (liked && (!softened || claim === "bitter" || claim === "sour")) continue;
    complaints.words.push(softened && claim !== "passable" ? `a bit ${word}` : word);
    complaints.serious ||= !liked && claim in FAULTS;
  }
  if (lacks && !liked) return { words: [...complaints.words, `short on ${lacks}`], serious: true };
  return complaints;
}
