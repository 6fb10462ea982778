import type { WineReading } from "./read-wine";
import { differByOneLetter, stemsOf } from "./words";

/** From 0.5 for a word that many makers use, to 1 for one that few do. */
export type Rarity = (stem: string) => number;

/** Seldom all that tells two wines apart: sales talk anywhere, and a title before the maker's name. */
const SALES_TALK = stemsOf(
  "winemaker proprietor selection selected series classic original tradition vintner brand brothers son",
);
const TITLES = stemsOf(
  "marchesi marchese conti conte barone comte castello casa finca quinta herdade podere poderi dom",
);
const FAINT = 0.2;
const SHORTEST_WITH_A_SLIP = 6;

const isNumber = (stem: string): boolean => stem.charCodeAt(0) <= 57;

/** How well the other's words account for a word: 0 when it is there, a little for a slip, undefined when it is not. */
function slipFor(one: WineReading, at: number, other: WineReading): number | undefined {
  const word = one.words[at]!;
  if (other.words.includes(word) || other.spare.includes(word)) return 0;
  // A producer may be named for one château and also make another, or a second wine.
  if (other.maker.includes(word) && !one.isChateau && !other.isChateau) return 0;
  if (isNumber(word)) return undefined;
  const [before, after] = [one.words[at - 1], one.words[at + 1]];
  let slip: number | undefined;
  for (const [place, theirs] of other.words.entries()) {
    if (one.words.includes(theirs)) continue;
    const [short, long] = word.length < theirs.length ? [word, theirs] : [theirs, word];
    if (long.startsWith(short)) {
      if (theirs === word + after || word === theirs + other.words[place + 1]) return 0;
      if (short === one.cutWord || short === other.cutWord) return 0;
    }
    if (
      long.endsWith(short) &&
      (theirs === before + word || long === `d${short}` || long === `l${short}`)
    )
      return 0;
    if (short.length >= SHORTEST_WITH_A_SLIP && differByOneLetter(short, long)) slip = 0.12;
  }
  return slip;
}

interface Side {
  /** The weight of the words that the other has too. */
  shared: number;
  /** Of those that it lacks, and that may be the maker's, which lists often leave out. */
  ofMaker: number;
  /** Of those that it lacks, and that name a bottling. */
  ofBottling: number;
  extra: string[];
  slips: number;
  /** As in "Pagodes de Cos", a second wine. */
  leadsToEstate: boolean;
}

function sideOf(one: WineReading, other: WineReading, rarity: Rarity): Side {
  const side: Side = {
    shared: 0,
    ofMaker: 0,
    ofBottling: 0,
    extra: [],
    slips: 0,
    leadsToEstate: false,
  };
  const namesMaker = one.maker.some((word) => one.words.includes(word));
  // The other list knows the same producer by a shorter name.
  const makerIsShortened =
    !one.isChateau &&
    other.maker.length > 0 &&
    other.maker.every((word) => one.maker.includes(word));
  one.words.forEach((word, at) => {
    const slip = slipFor(one, at, other);
    const leads = side.shared === 0;
    const isInitial = word.length === 1 && !isNumber(word) && at < one.words.length - 1;
    const faint =
      isInitial ||
      SALES_TALK.has(word) ||
      word === one.cutWord ||
      (leads && TITLES.has(word)) ||
      (makerIsShortened && slip === undefined && one.maker.includes(word));
    const weight = faint ? FAINT : rarity(word);
    if (slip !== undefined) {
      side.leadsToEstate ||= leads && side.ofMaker > FAINT && one.afterOf.includes(word);
      side.shared += weight;
      side.slips += slip;
      return;
    }
    side.extra.push(word);
    if (leads && (faint || !namesMaker || one.maker.includes(word))) side.ofMaker += weight;
    else side.ofBottling += faint ? weight : one.maker.includes(word) ? 0.8 : Math.max(weight, 0.9);
  });
  return side;
}

/** Notes the doubt that two names' own words leave. True when either has a telling word that the other lacks. */
export function unsharedWords(
  a: WineReading,
  b: WineReading,
  rarity: Rarity,
  note: (doubt: number, reason: string) => void,
): boolean {
  const sides = [sideOf(a, b, rarity), sideOf(b, a, rarity)] as const;
  if (Math.min(sides[0].shared, sides[1].shared) === 0) {
    note(Infinity, "No word in common");
    return true;
  }
  const telling = sides.map(({ ofMaker, ofBottling }) => ofMaker + ofBottling > 2 * FAINT);
  const wordsDiffer = telling[0]! || telling[1]!;
  if (sides.every(({ extra }) => extra.some(isNumber))) note(Infinity, "Another number");
  if (sides.every(({ extra }) => extra[0]))
    note(telling[0] && telling[1] ? 1.5 : 0.6, "Each has words that the other lacks");
  if (a.maker[0] && b.maker[0] && !a.maker.some((word) => b.maker.includes(word))) {
    // One column may hold the brand and the other its owner, and a château changes hands.
    const isBrand =
      !wordsDiffer &&
      [a, b].some(({ maker, words }) => maker.every((word) => words.includes(word)));
    const named = [a, b].every(({ maker, words }) => maker.some((word) => words.includes(word)));
    note((a.isChateau && b.isChateau) || (isBrand && !named) ? 0.25 : 1.4, "Another producer");
  }
  sides.forEach(({ shared, ofMaker, ofBottling, extra, slips, leadsToEstate }, place) => {
    note(slips, "A word is spelled another way");
    if (extra.length === 0) return;
    const reason = `Only one says "${extra.join(" ")}"`;
    const unnamedMaker = Math.min(ofMaker, 0.5 + ofMaker / 4) * (shared >= 1 ? 1 : 1.6);
    note(unnamedMaker + 1.4 * Math.min(ofBottling, 0.8 + ofBottling / 4), reason);
    const isChateau =
      place === 0
        ? a.isChateau || (b.isChateau && ofMaker > 0)
        : b.isChateau || (a.isChateau && ofMaker > 0);
    if (telling[place] && (leadsToEstate || isChateau)) note(1, reason);
  });
  return wordsDiffer;
}
