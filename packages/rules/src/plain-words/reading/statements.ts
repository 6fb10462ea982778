import { perWord } from "../spellings";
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

const STEM_LISTS = Object.values(STEMS).map((stems) => new RegExp(stems.replaceAll(" ", "|")));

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
const READINGS: { patterns: Pattern[]; hidden: (unit: Unit) => boolean }[] = [
  {
    patterns: patternsOf(SAID_OF_THE_WINE),
    hidden: (unit) => unit.name || unit.aside === "food" || isUnsaid(unit),
  },
  { patterns: patternsOf(SAID_IN_PASSING), hidden: isUnsaid },
  { patterns: patternsOf(SAID_BY_DENIAL), hidden: ({ aside }) => aside === "other wine" },
];

const patternsFor = perWord((word) =>
  STEM_LISTS.reduce((all, stems, place) => (stems.test(word) ? all | (1 << place) : all), 0),
);

/** A sentence and the mark after it, with some units blanked out. Every other word keeps its place. */
function without(text: string, units: Unit[], hidden: (unit: Unit) => boolean): string {
  let kept = "";
  let done = units[0]!.token.start;
  for (const unit of units) {
    if (!(unit.aside || unit.name) || !hidden(unit)) continue;
    kept += text.slice(done, unit.token.start) + "#".repeat(unit.end - unit.token.start);
    done = unit.end;
  }
  return kept + text.slice(done, units.at(-1)!.end + 1);
}

/** Adds what the review says of tannin, acidity, oak, keeping and value. */
export function gatherStatements(
  text: string,
  tokens: Token[][],
  sentences: Unit[][],
  claims: Claims,
): void {
  for (const units of sentences) readStructure(units, claims);
  // "İ" alone grows longer in lower case, which would move every later word.
  const lower = text.replaceAll("İ", "i").toLowerCase();
  sentences.forEach((units, place) => {
    let wanted = 0;
    for (const { spelling } of tokens[place]!) wanted |= patternsFor(spelling);
    if (!wanted) return;
    const { start } = units[0]!.token;
    for (const { patterns, hidden } of READINGS) {
      let visible: string | undefined;
      for (const { statement, bit, expression } of patterns) {
        if (!(wanted & bit)) continue;
        visible ??= without(lower, units, hidden);
        for (let match = expression.exec(visible); match; match = expression.exec(visible))
          addClaim(claims, statement, [start + match.index, start + expression.lastIndex]);
      }
    }
  });
}
