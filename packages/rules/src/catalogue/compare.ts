import type { WineStyle } from "@wrs/schemas/style";
import { unsharedWords, type Rarity } from "./compare-words";
import type { WineReading } from "./read-wine";
import { liesWithin, termNamed, type Term } from "./terms";

export interface Comparison {
  verdict: "sure" | "likely" | "not";
  /** How much is left unexplained: 0 for the same words, and Infinity for a contradiction. */
  doubt: number;
  /** From 0 to 100. */
  confidence: number;
  /** The weightiest difference, in words for an editor. */
  reason: string;
  /** Whether a name has a word of its own that the other lacks. */
  wordsDiffer: boolean;
}

export const SURE_DOUBT = 1;
export const LIKELY_DOUBT = 2.5;

type Note = (doubt: number, reason: string) => void;

const BORDEAUX = termNamed("Bordeaux")!;
const NEW_WORLD = new Set<unknown>(
  ["USA", "Canada", "Argentina", "Chile", "Australia", "New Zealand", "South Africa", "Israel"].map(
    termNamed,
  ),
);
/** Lists disagree on where these belong. */
const NEIGHBOURING_STYLES = new Set([
  "dessert|white",
  "dessert|fortified",
  "sparkling|white",
  "rosé|sparkling",
]);

const related = (a: Term, b: Term): boolean => liesWithin(a, b) || liesWithin(b, a);
const unrelated = (these: Term[], those: Term[]): Term[] =>
  these.filter((one) => !those.some((other) => related(one, other)));
const names = (terms: Term[]): string => terms.map(({ name }) => name).join(" and ");

function stylesFit(a: WineStyle | null, b: WineStyle | null): boolean {
  return !a || !b || a === b || NEIGHBOURING_STYLES.has(a < b ? `${a}|${b}` : `${b}|${a}`);
}

/** What rules a pair out at a glance. */
export function contradiction(a: WineReading, b: WineReading): string | undefined {
  if (!stylesFit(a.style, b.style)) return "Another colour or style";
  if (a.country && b.country && a.country !== b.country) return "Another country";
  const [grapesA, grapesB] = [a.grapes, b.grapes];
  if (grapesA[0] && grapesB[0] && unrelated(grapesA, grapesB).length === grapesA.length)
    return "Another grape";
  if (a.places[0] && b.places[0] && unrelated(a.places, b.places).length === a.places.length)
    return "Another region";
  return undefined;
}

function noteGrapes(one: WineReading, other: WineReading, note: Note): void {
  const usual = other.places.concat(one.namedPlaces).flatMap(({ grapes }) => grapes);
  const extra = unrelated(one.namedGrapes, other.grapes);
  if (!extra[0]) {
    // A blend's column is no reason to name one of its grapes.
    if (one.namedGrapes[0] && !other.namedGrapes[0] && other.grapes.length > one.namedGrapes.length)
      note(0.3, "Only one names a grape");
    return;
  }
  const reason = `Only one names ${names(extra)}`;
  if (other.namedGrapes[0]) note(Infinity, reason);
  else note(unrelated(extra, usual)[0] ? 0.6 : 0.2, reason);
}

function notePlaces(one: WineReading, other: WineReading, note: Note): void {
  for (const place of one.namedPlaces) {
    if (other.places.some((known) => liesWithin(known, place))) continue;
    const reason = `Only one names ${place.name}`;
    // A Bordeaux estate makes its wine in one appellation, however a list files it.
    if (liesWithin(place, BORDEAUX)) note(0.05, reason);
    else if (
      other.namedPlaces.some(
        (wider) => liesWithin(place, wider) && !wider.parent?.parent && NEW_WORLD.has(one.country),
      )
    )
      note(1.1, reason);
    else if (other.namedPlaces[0]) note(1.4, reason);
    else note(NEW_WORLD.has(one.country) ? 0.2 : 0.35, reason);
  }
}

function noteKinds(one: WineReading, other: WineReading, note: Note): void {
  const isFirm = (kind: Term): boolean => kind.type === "kind";
  for (const kind of one.kinds) {
    if (other.kinds.includes(kind)) continue;
    const rivalled = other.kinds.some((rival) => isFirm(rival) && !one.kinds.includes(rival));
    const reason = `Only one says ${kind.name}`;
    if (!isFirm(kind)) note(kind.style && kind.style === other.style ? 0.1 : 0.4, reason);
    else if (
      /Cru$/.test(kind.name) &&
      [...one.places, ...other.places].some((place) => liesWithin(place, BORDEAUX))
    )
      continue;
    else note(rivalled ? Infinity : 1.6, reason);
  }
}

/** Between provinces, years and sizes a wine's price moves this much. */
const CLOSE_PRICES = 1.4;
const FAR_PRICES = 2.2;

/** Says whether two descriptions are one producer's one bottling, in any year and size. Their order makes no difference. */
export function compareWines(a: WineReading, b: WineReading, rarity: Rarity = () => 1): Comparison {
  let [doubt, weightiest, reason, wordsDiffer] = [0, 0, "The same words", false];
  const note: Note = (more, why) => {
    doubt += more;
    if (more > weightiest || (more === weightiest && more > 0 && why < reason))
      [weightiest, reason] = [more, why];
  };
  const ruledOut = contradiction(a, b);
  if (ruledOut) note(Infinity, ruledOut);
  else wordsDiffer = unsharedWords(a, b, rarity, note);
  if (doubt < Infinity) {
    if (a.style && b.style && a.style !== b.style)
      note([a.style, b.style].includes("sparkling") ? 1.1 : 0.5, "The lists disagree on its style");
    for (const [one, other] of [
      [a, b],
      [b, a],
    ] as const) {
      noteGrapes(one, other, note);
      notePlaces(one, other, note);
      noteKinds(one, other, note);
    }
    if (a.centsPerLitre && b.centsPerLitre && doubt >= 0.3) {
      const ratio = Math.max(a.centsPerLitre / b.centsPerLitre, b.centsPerLitre / a.centsPerLitre);
      if (ratio <= CLOSE_PRICES) doubt *= 0.75;
      else if (ratio >= FAR_PRICES)
        note(doubt * 0.6 * Math.log2(ratio), "The prices are far apart");
    }
  }
  doubt = Math.round(doubt * 100) / 100;
  const verdict = doubt <= SURE_DOUBT ? "sure" : doubt <= LIKELY_DOUBT ? "likely" : "not";
  return {
    verdict,
    doubt,
    confidence: Math.max(0, Math.round(100 - 25 * doubt)),
    reason,
    wordsDiffer,
  };
}
