import { unsharedWords, type Rarity } from "./compare-words";
import type { WineReading } from "./read-wine";
import { isStill } from "./style";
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

export function confidenceOf(doubt: number): number {
  return Math.max(0, Math.round(100 - 25 * doubt));
}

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
const clash = (these: Term[], those: Term[]): boolean =>
  these.length > 0 &&
  those.length > 0 &&
  !these.some((one) => those.some((other) => related(one, other)));
const names = (terms: Term[]): string => terms.map(({ name }) => name).join(" and ");

function stylesAgree(a: WineReading, b: WineReading): boolean {
  const sameColourWord =
    (a.styleIsGuessed || b.styleIsGuessed) &&
    a.colours.some((colour) => b.colours.includes(colour));
  return (
    !a.style ||
    !b.style ||
    a.style === b.style ||
    (sameColourWord && a.kinds.length === b.kinds.length)
  );
}

/** What rules a pair out at a glance. */
export function contradiction(a: WineReading, b: WineReading): string | undefined {
  if (!stylesAgree(a, b) && !NEIGHBOURING_STYLES.has([a.style, b.style].sort().join("|")))
    return "Another colour or style";
  if (a.country && b.country && a.country !== b.country) return "Another country";
  if (a.isLesser ? b.isChateau : b.isLesser && a.isChateau) return "The estate's lesser wine";
  if (clash(a.grapes, b.grapes)) return "Another grape";
  if (clash(a.places, b.places)) return "Another region";
  return undefined;
}

/** Whether a name is known to be no more than its maker's, so that a grape or place is all that tells the bottling. */
const namesMakerAlone = ({ maker, words }: WineReading): boolean =>
  words.every((word) => maker.includes(word));
const namesBottling = (wine: WineReading): boolean =>
  wine.maker.length > 0 && !namesMakerAlone(wine);

function noteGrapes(one: WineReading, other: WineReading, note: Note): void {
  const extra = unrelated(one.namedGrapes, other.grapes);
  if (!extra[0]) {
    if (one.namedGrapes[0] && !other.namedGrapes[0] && other.grapes.length > one.namedGrapes.length)
      note(0.6, "One is a blend");
    return;
  }
  const reason = `Only one names ${names(extra)}`;
  const usual = other.places.concat(one.namedPlaces).flatMap(({ grapes }) => grapes);
  if (other.namedGrapes[0]) note(Infinity, reason);
  else if (!unrelated(extra, usual)[0]) note(0.2, reason);
  // "Test Red" is what a maker calls the blend beside its Merlot.
  else
    note(
      namesMakerAlone(one) || namesMakerAlone(other) || (other.colours[0] && !one.colours[0])
        ? 1.4
        : 0.6,
      reason,
    );
}

function notePlaces(one: WineReading, other: WineReading, note: Note): void {
  const has = (places: Term[], place: Term): boolean =>
    places.some((known) => liesWithin(known, place));
  for (const place of one.namedPlaces.filter((place) => !has(other.namedPlaces, place))) {
    const reason = `Only one names ${place.name}`;
    // A Bordeaux estate makes its wine in one appellation, however a list files it.
    if (liesWithin(place, BORDEAUX)) note(0.05, reason);
    else if (has(other.places, place)) note(0.15, reason);
    else if (other.namedPlaces[0]) note(1.4, reason);
    else if (place.grapes[0] && unrelated(other.grapes.slice(0, 1), place.grapes)[0])
      note(1.4, reason);
    else if (NEW_WORLD.has(one.country)) note(0.2, reason);
    else note(namesMakerAlone(other) && !other.isChateau ? 1.1 : 0.35, reason);
  }
}

function noteKinds(one: WineReading, other: WineReading, note: Note): void {
  for (const kind of one.kinds.filter((kind) => !other.kinds.includes(kind))) {
    const rivalled = other.kinds.some(
      (rival) => rival.type === kind.type && !one.kinds.includes(rival),
    );
    const reason = `Only one says ${kind.name}`;
    if (kind.type === "loose kind")
      note(
        (!isStill(kind.style) && kind.style === other.style ? 0.1 : 0.4) + (rivalled ? 0.3 : 0),
        reason,
      );
    else if (rivalled) note(Infinity, reason);
    else if (!kind.name.endsWith("Cru")) note(1.6, reason);
    else if (
      ![...one.places, ...other.places].some(
        (place) => place.rank === kind || liesWithin(place, BORDEAUX),
      )
    )
      // A vineyard's rank goes without saying.
      note(namesBottling(one) || namesBottling(other) ? 0.5 : 1.6, reason);
  }
}

/** Sparkling, dessert and fortified wines come in every colour, and only the usual one goes unsaid. */
function noteColours(one: WineReading, other: WineReading, note: Note): void {
  if (isStill(one.style)) return;
  for (const { name, style } of one.colours.filter((colour) => !other.colours.includes(colour))) {
    const isUsual = style === (one.style === "fortified" ? "red" : "white");
    note(isUsual ? 0.1 : style === "rosé" ? Infinity : 1.4, `Only one says ${name}`);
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
    if (!stylesAgree(a, b))
      note([a.style, b.style].includes("sparkling") ? 1.1 : 0.5, "The lists disagree on its style");
    for (const [one, other] of [
      [a, b],
      [b, a],
    ] as const) {
      noteGrapes(one, other, note);
      notePlaces(one, other, note);
      noteKinds(one, other, note);
      noteColours(one, other, note);
    }
    if (a.centsPerLitre && b.centsPerLitre && doubt >= 0.3) {
      const ratio = Math.max(a.centsPerLitre / b.centsPerLitre, b.centsPerLitre / a.centsPerLitre);
      if (ratio <= CLOSE_PRICES) doubt *= 0.75;
      else if (ratio >= FAR_PRICES)
        note(doubt * 0.8 * Math.log2(ratio), "The prices are far apart");
    }
  }
  doubt = Math.round(doubt * 100) / 100;
  const verdict = doubt <= SURE_DOUBT ? "sure" : doubt <= LIKELY_DOUBT ? "likely" : "not";
  return {
    verdict,
    doubt,
    confidence: confidenceOf(doubt),
    reason,
    wordsDiffer,
  };
}
