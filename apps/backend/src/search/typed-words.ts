import { FILLER } from "@wrs/rules/catalogue/read-wine";
import { piecesOf, type Term } from "@wrs/rules/catalogue/terms";
import { SMALL_WORDS, stemOf, wordsOf } from "@wrs/rules/catalogue/words";
import { termKey } from "./family-words";
import type { WordIndex } from "./word-index";
import { runIn, saidIn } from "./holder";
import type { WineTable } from "./wine-table";

/** One way to read a typed word: the families that have it, and how good a fit that is, up to 1. */
export interface Spelling {
  holders: Int32Array;
  fit: number;
}

export interface TypedWord {
  /** The rarer the word, the more. */
  weight: number;
  /** It is part of a grape, a place or a kind of wine, and so names no maker. */
  isTerm: boolean;
  /** Best first. */
  spellings: Spelling[];
}

const FIT = { slip: 0.85, start: 0.8, besideTheWord: 0.65 };
/** Years, sizes and words such as "DOCG", which lists add and drop at will. */
const FAINT_WEIGHT = 0.3;
const BOTTLE_WORD = /^(nv|\d*(ml|cl)|\d+l|750|375|magnum|glas|\d{1,3}oz)$/;
const YEAR = /^(19|20)\d\d$/;
const MOST_WORDS = 16;

function heldByBoth(these: Int32Array, those: Int32Array): Int32Array {
  const both: number[] = [];
  for (let here = 0, there = 0; here < these.length && there < those.length;) {
    const [one, other] = [these[here]!, those[there]!];
    if (runIn(one) === runIn(other)) both.push(one + saidIn(other));
    if (runIn(one) <= runIn(other)) here++;
    else there++;
  }
  return Int32Array.from(both);
}

/** "yellowtail" for Yellow Tail, and "lamarca" for La Marca. */
function spacedOut(stems: WordIndex, word: string): Int32Array[] {
  const found: Int32Array[] = [];
  for (let cut = 1; cut < word.length - 1; cut++) {
    const [head, tail] = [word.slice(0, cut), stems.listOf(stemOf(word.slice(cut)))];
    if (tail.length === 0) continue;
    found.push(SMALL_WORDS.has(head) ? tail : heldByBoth(stems.listOf(stemOf(head)), tail));
  }
  return found;
}

function readWord(
  { stems, runCount }: WineTable,
  words: string[],
  at: number,
  term: Term | undefined,
): TypedWord {
  const word = words[at]!;
  const stem = stemOf(word);
  const isNumber = /^\d+$/.test(stem);
  const exact = stems.listOf(stem);
  const isFaint = term
    ? term.type === "noise"
    : FILLER.has(stem) || BOTTLE_WORD.test(stem) || YEAR.test(stem);
  const isTerm = term !== undefined;
  if (isFaint && words.length > 1)
    return { weight: FAINT_WEIGHT, isTerm, spellings: [{ holders: exact, fit: 1 }] };

  const runTogether = [words[at - 1], words[at + 1]].flatMap((other, side) =>
    other ? stems.listOf(stemOf(side ? word + other : other + word)) : [],
  );
  const same = [exact, ...runTogether, ...(term || isNumber ? [] : spacedOut(stems, word))];
  const synonyms = term ? [stems.listOf(termKey(term))] : [];
  const count = (lists: Int32Array[]): number => lists.reduce((sum, { length }) => sum + length, 0);
  const known = Math.max(count(same), count(synonyms));

  const mayBeCut = at === words.length - 1 || (!term && !isNumber && word.length > 2);
  const longer = mayBeCut ? stems.startingWith(stem).filter((other) => other !== stem) : [];
  const maySlip = !isNumber && !(term && known) && word.length >= (known ? 4 : 3);
  const [starts, slips] = [longer, maySlip ? stems.oneLetterFrom(stem) : []].map((others) =>
    others.map((other) => stems.listOf(other)),
  ) as [Int32Array[], Int32Array[]];

  const fitting = (lists: Int32Array[], fit: number): Spelling[] =>
    lists.filter(({ length }) => length > 0).map((holders) => ({ holders, fit }));
  const likelyCount = known + (known ? 0.1 : 1) * (count(starts) + count(slips));
  return {
    // A word that no wine has is as likely an extra one as a maker whom we lack.
    weight: likelyCount ? Math.log(1 + runCount / likelyCount) : Math.log(1 + runCount) / 2,
    isTerm,
    spellings: [
      ...fitting([...same, ...synonyms], 1),
      ...fitting(slips, known ? FIT.besideTheWord : FIT.slip),
      ...fitting(starts, known ? FIT.besideTheWord : FIT.start),
    ],
  };
}

/** The words of a text, weightiest first, and the year that it names. */
export function readTyped(table: WineTable, text: string): { words: TypedWord[]; year?: number } {
  const words = wordsOf(text).slice(0, MOST_WORDS);
  const terms = new Map(
    piecesOf(text).flatMap(({ stems, term }) => stems.map((stem) => [stem, term] as const)),
  );
  const telling = [...words.keys()].filter(
    (at) => !SMALL_WORDS.has(words[at]!) && words.indexOf(words[at]!) === at,
  );
  const year = words.findLast((word) => YEAR.test(word));
  return {
    words: telling
      .map((at) => readWord(table, words, at, terms.get(stemOf(words[at]!))))
      .sort((a, b) => b.weight - a.weight),
    year: year === undefined ? undefined : Number(year),
  };
}
