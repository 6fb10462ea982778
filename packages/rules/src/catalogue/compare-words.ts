import type { WineReading } from "./read-wine";
import { differByOneLetter, stemsOf } from "./words";

/** From about 0.3 for a word that many makers use, to 1 for one that few do. */
export type Rarity = (stem: string) => number;

/** Titles and sales talk: seldom all that tells two wines apart. */
const WEAK =
  stemsOf(`winemaker proprietor selection selected collection series classic original tradition vintner vintage brand
  marchesi marchese conti conte barone baron comte castello casa finca quinta herdade podere poderi brothers son extra superior fine`);
const WEAK_WEIGHT = 0.2;
const SHORTEST_WITH_A_SLIP = 6;

const isNumber = (stem: string): boolean => stem.charCodeAt(0) <= 57;

/** How well the other's words account for a word: 0 when it is there, a little for a slip, undefined when it is not. */
function slipFor(one: WineReading, at: number, other: WineReading): number | undefined {
  const word = one.words[at]!;
  if (other.words.includes(word) || other.spare.includes(word)) return 0;
  if (isNumber(word)) return undefined;
  const [before, after] = [one.words[at - 1], one.words[at + 1]];
  let slip: number | undefined;
  for (const [place, theirs] of other.words.entries()) {
    if (one.words.includes(theirs)) continue;
    if (
      theirs === before + word ||
      theirs === word + after ||
      word === theirs + other.words[place + 1]
    )
      return 0;
    const [short, long] = word.length < theirs.length ? [word, theirs] : [theirs, word];
    if (long.length === short.length + 1 && /^[dl]/.test(long) && long.endsWith(short)) return 0;
    if (long.startsWith(short) && (short === one.cutWord || short === other.cutWord)) return 0;
    if (short.length >= SHORTEST_WITH_A_SLIP && differByOneLetter(short, long)) slip = 0.3;
  }
  return slip;
}

interface Side {
  /** The weight of the words that the other has too. */
  shared: number;
  /** Of those that it lacks: before the first shared word, where a maker's name goes, and after it. */
  leading: number;
  trailing: number;
  extra: string[];
  slips: number;
  /** As in "Pagodes de Cos", a second wine. */
  leadsToEstate: boolean;
}

function sideOf(one: WineReading, other: WineReading, rarity: Rarity): Side {
  const side: Side = {
    shared: 0,
    leading: 0,
    trailing: 0,
    extra: [],
    slips: 0,
    leadsToEstate: false,
  };
  one.words.forEach((word, at) => {
    const slip = slipFor(one, at, other);
    const faint =
      WEAK.has(word) ||
      word === one.cutWord ||
      (word.length === 1 && !isNumber(word) && side.shared === 0);
    const weight = faint ? WEAK_WEIGHT : rarity(word);
    if (slip !== undefined) {
      side.leadsToEstate ||=
        side.shared === 0 && side.leading > WEAK_WEIGHT && one.afterOf.includes(word);
      side.shared += weight;
      side.slips += slip;
      return;
    }
    side.extra.push(word);
    // A word of its own maker's, when the other has the rest of that name or the bottling's.
    if (one.maker.includes(word) || side.shared === 0) side.leading += weight;
    else side.trailing += faint ? weight : Math.max(weight, 0.7);
  });
  return side;
}

function makersDisagree(a: WineReading, b: WineReading): boolean {
  const knows = (one: WineReading, other: WineReading): boolean =>
    one.maker.some((word) => other.maker.includes(word) || other.words.includes(word));
  return a.maker.length > 0 && b.maker.length > 0 && !knows(a, b) && !knows(b, a);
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
  const telling = sides.map(({ leading, trailing }) => leading + trailing > 2 * WEAK_WEIGHT);
  if (sides.every(({ extra }) => extra.some(isNumber))) note(Infinity, "Another number");
  if (telling[0] && telling[1]) note(1.5, "Each has words that the other lacks");
  if (makersDisagree(a, b)) note(a.isChateau && b.isChateau ? 0.3 : 1.2, "Another producer");
  sides.forEach(({ shared, leading, trailing, extra, slips, leadsToEstate }, place) => {
    note(slips, "A word is spelled another way");
    if (extra.length === 0) return;
    const [one, other] = place === 0 ? [a, b] : [b, a];
    const reason = `Only one says "${extra.join(" ")}"`;
    const beforeTheName = Math.min(leading, 0.5 + leading / 4) * (shared >= 1 ? 1 : 1.6);
    note(beforeTheName + 1.4 * Math.min(trailing, 0.8 + trailing / 4), reason);
    if (telling[place] && (leadsToEstate || one.isChateau || (other.isChateau && leading > 0)))
      note(1, reason);
  });
  return telling[0]! || telling[1]!;
}
