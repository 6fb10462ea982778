import type { PlainWords } from "@wrs/schemas/review";
import type { Trait } from "../vocabulary/traits";
import type { Flavour } from "../vocabulary/words";
import type { Findings } from "./findings";

export type Profile = Pick<PlainWords, "sweetness" | "body"> & { flavours: Flavour[] };

/** When a review says both, a summary says neither. */
const OPPOSITES: [Trait, Trait][] = [
  ["long", "short"],
  ["simple", "complex"],
  ["bold", "delicate"],
  ["rich", "thin"],
  ["ripe", "unripe"],
];
/** The first makes the others misleading. */
const OVERRULES: [Trait, Trait[]][] = [
  ["drying", ["smooth", "soft", "easy"]],
  ["refreshing", ["fresh"]],
  ["tangy", ["tart", "lively"]],
  ["tart", ["refreshing"]],
  ["smooth", ["soft"]],
  ["bold", ["intense"]],
];

const BROAD_FRUIT = /^(red|dark) fruit$/;

function sweetnessOf({ traits, mentionsTannin }: Findings): Profile["sweetness"] {
  // Critics call dry reds "sweet" for their ripe fruit, and those notes nearly always mention tannins.
  const sweet = traits.has("verySweet") || (traits.has("sweet") && !mentionsTannin);
  if (traits.has("dry"))
    return sweet || traits.has("offDry") || traits.has("tooSweet") ? null : "dry";
  if (traits.has("offDry")) return traits.has("verySweet") ? null : "a little sweet";
  return sweet ? "sweet" : null;
}

function bodyOf({ traits }: Findings): Profile["body"] {
  const light = traits.has("light") || traits.has("fairlyLight");
  const full = traits.has("full") || traits.has("fairlyFull");
  if (light && (full || traits.has("heavy"))) return null;
  return traits.has("medium") ? "medium" : light ? "light" : full ? "full" : null;
}

function distinctFlavours({ flavours }: Findings): Flavour[] {
  const all = [...flavours.keys()];
  // "Citrus" adds nothing to "lemon", nor "cherry" to "black cherry".
  const covers = (general: Flavour, other: Flavour): boolean =>
    other !== general &&
    (other.within === general ||
      other.name.endsWith(` ${general.name}`) ||
      (BROAD_FRUIT.test(general.name) &&
        other.within === general.within &&
        !BROAD_FRUIT.test(other.name)));
  return all.filter((flavour) => !all.some((other) => covers(flavour, other)));
}

/** Settles what the findings add up to, and drops from them the traits that clash. */
export function settleProfile(found: Findings): Profile {
  const profile = {
    sweetness: sweetnessOf(found),
    body: bodyOf(found),
    flavours: distinctFlavours(found),
  };
  const { traits } = found;
  for (const pair of OPPOSITES)
    if (pair.every((trait) => traits.has(trait))) for (const trait of pair) traits.delete(trait);
  for (const [trait, weaker] of OVERRULES)
    if (traits.has(trait)) for (const other of weaker) traits.delete(other);
  return profile;
}
