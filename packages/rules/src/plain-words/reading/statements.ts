import type { Token } from "../tokens";
import {
  SAID_BY_DENIAL,
  SAID_IN_PASSING,
  SAID_OF_THE_WINE,
  STEMS,
  type Phrased,
} from "../vocabulary/statements";
import { addClaim, type Claims } from "./claims";
import { readStructure } from "./structure";
import { isUnsaid, type Unit } from "./units";

interface Pattern {
  statement: Phrased;
  /** Its place in a set of patterns held as one number. */
  bit: number;
  expression: RegExp;
}

const STEM_LISTS = Object.values(STEMS).map((stems) => stems.split(" "));

function patternsOf(table: Partial<Record<Phrased, string>>): Pattern[] {
  return Object.entries(table).map(([statement, written]) => {
    const source = written
      .replaceAll("'", "['’]")
      .replaceAll("~", "(?:[\\w%'’]{1,15} ){0,3}?")
      .replaceAll(" ", "[ –-]");
    const bit = 1 << Object.keys(STEMS).indexOf(statement);
    return {
      statement: statement as Phrased,
      bit,
      expression: new RegExp(`\\b(?:${source})\\b`, "g"),
    };
  });
}

/** Each group of patterns, and the words that it must not see. */
const READINGS: [Pattern[], (unit: Unit) => boolean][] = [
  [patternsOf(SAID_OF_THE_WINE), (unit) => unit.name || unit.aside === "food" || isUnsaid(unit)],
  [patternsOf(SAID_IN_PASSING), isUnsaid],
  [patternsOf(SAID_BY_DENIAL), ({ aside }) => aside === "other wine"],
];

const MOST_REMEMBERED = 50_000;
const patternsByWord = new Map<string, number>();

function patternsFor(word: string): number {
  let bits = patternsByWord.get(word);
  if (bits !== undefined) return bits;
  bits = STEM_LISTS.reduce(
    (all, stems, place) => (stems.some((stem) => word.includes(stem)) ? all | (1 << place) : all),
    0,
  );
  if (patternsByWord.size >= MOST_REMEMBERED) patternsByWord.clear();
  patternsByWord.set(word, bits);
  return bits;
}

/** The text with some units blanked out. Every other word keeps its place. */
function without(text: string, sentences: Unit[][], hidden: (unit: Unit) => boolean): string {
  let [kept, done] = ["", 0];
  for (const units of sentences)
    for (const unit of units) {
      if (!hidden(unit)) continue;
      kept += text.slice(done, unit.token.start) + "#".repeat(unit.end - unit.token.start);
      done = unit.end;
    }
  return kept + text.slice(done);
}

/** Adds what the review says of tannin, acidity, oak, keeping and value. */
export function gatherStatements(
  text: string,
  tokens: Token[],
  sentences: Unit[][],
  claims: Claims,
): void {
  for (const units of sentences) readStructure(units, claims);
  let wanted = 0;
  for (const { word } of tokens) wanted |= patternsFor(word);
  // "İ" alone grows longer in lower case, which would move every later word.
  const lower = text.replaceAll("İ", "i").toLowerCase();
  for (const [patterns, hidden] of READINGS) {
    let visible: string | undefined;
    for (const { statement, bit, expression } of patterns) {
      if (!(wanted & bit)) continue;
      visible ??= without(lower, sentences, hidden);
      for (let match = expression.exec(visible); match; match = expression.exec(visible))
        addClaim(claims, statement, [match.index, expression.lastIndex]);
    }
  }
}
