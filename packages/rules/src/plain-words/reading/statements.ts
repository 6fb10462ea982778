import { itemsOf } from "../table";
import {
  BESIDE_ACID,
  BESIDE_TANNIN,
  SAID_BY_DENIAL,
  SAID_IN_PASSING,
  SAID_OF_THE_WINE,
  type Statement,
} from "../vocabulary/statements";
import { addClaim, type Claims } from "./claims";
import type { Aside, Unit } from "./units";

type Table = Partial<Record<Statement, string>>;
type Patterns = [Statement, RegExp][];

function patternsOf(table: Table): Patterns {
  return Object.entries(table).map(([statement, written]) => {
    const source = written
      .replaceAll("'", "['’]")
      .replaceAll("~", "(?:[\\w%'’]{1,15} ){0,3}?")
      .replaceAll(" ", "[ –-]");
    return [statement as Statement, new RegExp(`\\b(?:${source})\\b`, "g")];
  });
}

function wordsOf(table: Table): Map<string, Statement> {
  return new Map(
    Object.entries(table).flatMap(([statement, words]) =>
      itemsOf(words).map((word) => [word, statement as Statement] as const),
    ),
  );
}

const OF_THE_WINE = patternsOf(SAID_OF_THE_WINE);
const IN_PASSING = patternsOf(SAID_IN_PASSING);
const BY_DENIAL = patternsOf(SAID_BY_DENIAL);
const BESIDE = { tannin: wordsOf(BESIDE_TANNIN), acid: wordsOf(BESIDE_ACID) };
const NOT_SAID = new Set<Aside | undefined>(["denied", "lacking", "other wine", "notice"]);
const NOT_TASTED = new Set<Aside | undefined>([...NOT_SAID, "doubted", "food"]);
const REACH = 7;
const SOFTENS = /^(soften|resolve|melt|subside|relax|loosen)$/;
const MIDDLING = /^(medium|moderate|enough)$/;
const AMOUNT = /^(levels?|amounts?|dose|line|web|veil|layer)$/;

/** The text with some units blanked out. Every other word keeps its place. */
function without(text: string, units: Unit[], hidden: (unit: Unit) => boolean): string {
  let [kept, done] = ["", 0];
  for (const unit of units) {
    if (!hidden(unit)) continue;
    kept += text.slice(done, unit.token.start) + "#".repeat(unit.end - unit.token.start);
    done = unit.end;
  }
  return kept + text.slice(done);
}

function findPatterns(text: string, patterns: Patterns, claims: Claims): void {
  for (const [statement, pattern] of patterns) {
    pattern.lastIndex = 0;
    for (let match = pattern.exec(text); match; match = pattern.exec(text))
      addClaim(claims, statement, [match.index, pattern.lastIndex]);
  }
}

function isOtherNoun({ word, lastWord }: Unit): boolean {
  return Boolean(word.topic ?? (word.flavour && !word.adjective)) || /^bod(y|ied)$/.test(lastWord);
}

/** The words that describe a noun from before it: "a wall of firm, dusty tannins". */
function wordsBefore(units: Unit[], noun: number, known: Map<string, Statement>): Unit[] {
  const found: Unit[] = [];
  for (let at = noun - 1; at >= Math.max(0, noun - REACH); at--) {
    const unit = units[at]!;
    const { cue, token, word } = unit;
    const links = cue === "and" || cue === "comma" || cue === "but";
    const beside =
      at === noun - 1 || units[at + 1]!.token.word === "of" || units[at + 1]!.token.joined;
    // In "ripe and tannins" the adjective belongs to something else, and "medium" overrules what is before it.
    if ((links && at === noun - 1) || MIDDLING.test(token.word)) break;
    if (isOtherNoun(unit) && !(beside && (word.flavour || known.has(token.word)))) break;
    const measured =
      token.word === "of" &&
      at > 0 &&
      (known.has(units[at - 1]!.token.word) || AMOUNT.test(units[at - 1]!.token.word));
    if (known.has(token.word) || !cue) found.push(unit);
    else if (!links && !measured && !/^(degree|slightly|hedge|good)$/.test(cue)) break;
  }
  return found;
}

/** And from after it: "the tannins are firm but fine", "tannins that feel soft". */
function wordsAfter(units: Unit[], noun: number): Unit[] {
  const found: Unit[] = [];
  let linked = false;
  for (let at = noun + 1; at < Math.min(units.length, noun + REACH + 2); at++) {
    const unit = units[at]!;
    const { cue } = unit;
    if (cue === "is" || cue === "was") linked = true;
    else if (!linked && at > noun + 3) break;
    else if (!linked && (cue === "comma" || cue === "and" || cue === "verb")) break;
    else if (
      cue === "with" ||
      cue === "pause" ||
      (linked && (cue === "of" || cue === "verb" || cue === "self"))
    )
      break;
    else if (isOtherNoun(unit) && at > noun + 1)
      return found.slice(
        0,
        Math.max(
          0,
          found.findLastIndex(({ cue }) => cue === "and" || cue === "comma"),
        ),
      );
    else if (linked || at === noun + 1) found.push(unit);
  }
  return found;
}

function readStructure(units: Unit[], claims: Claims): void {
  for (const [at, noun] of units.entries()) {
    const { topic } = noun.word;
    if ((topic !== "tannin" && topic !== "acid") || noun.token.word === "grip") continue;
    if (NOT_SAID.has(noun.aside)) continue;
    // "The tannins will soften" and "once the tannins are smooth" say that they are firm today.
    const later =
      noun.aside === "unsure" &&
      units.slice(Math.max(0, at - 3), at).some(({ cue }) => cue === "maybe");
    const softens =
      topic === "tannin" &&
      units.slice(at + 1, at + REACH).find(({ token }) => SOFTENS.test(token.word));
    if (softens) addClaim(claims, "tannic", [noun.token.start, softens.end]);
    const around = [
      ...wordsBefore(units, at, BESIDE[topic]),
      ...(later || softens ? [] : wordsAfter(units, at)),
    ];
    for (const unit of around) {
      const statement = BESIDE[topic].get(unit.token.word) ?? BESIDE[topic].get(unit.lastWord);
      if (!statement || NOT_SAID.has(unit.aside) || unit.aside === "doubted") continue;
      const start = Math.min(unit.token.start, noun.token.start);
      addClaim(claims, statement, [start, Math.max(unit.end, noun.end)]);
    }
  }
}

/** Adds what the review says of tannin, acidity, oak, keeping and value. */
export function gatherStatements(text: string, sentences: Unit[][], claims: Claims): void {
  for (const units of sentences) readStructure(units, claims);
  const units = sentences.flat();
  // Only these letters are sure to keep their length in lower case.
  const lower = text.replace(/[A-Z]+/g, (capitals) => capitals.toLowerCase());
  const described = without(lower, units, ({ aside, name }) => name || NOT_TASTED.has(aside));
  findPatterns(described, OF_THE_WINE, claims);
  findPatterns(
    without(lower, units, ({ aside }) => NOT_SAID.has(aside) || aside === "doubted"),
    IN_PASSING,
    claims,
  );
  findPatterns(
    without(lower, units, ({ aside }) => aside === "other wine"),
    BY_DENIAL,
    claims,
  );
}
