import { itemsOf } from "../table";
import { BESIDE_ACID, BESIDE_TANNIN, type Statement } from "../vocabulary/statements";
import { addClaim, type Claims } from "./claims";
import { isUnsaid, type Unit } from "./units";

function wordsOf(table: Partial<Record<Statement, string>>): Map<string, Statement> {
  return new Map(
    Object.entries(table).flatMap(([statement, words]) =>
      itemsOf(words).map((word) => [word, statement as Statement] as const),
    ),
  );
}

const BESIDE = { tannin: wordsOf(BESIDE_TANNIN), acid: wordsOf(BESIDE_ACID) };
const REACH = 7;
const SOFTENS = /^(soften|resolve|subside|relax|loosen)$/;
const MIDDLING = /^(medium|moderate|enough)$/;
const BALANCED = /^(medium|moderate|enough|balanced)$/;
const PLAIN = new Set<Statement | undefined>(["firmTannin", "softTannin", "highAcid", "lowAcid"]);
const AMOUNT = /^(levels?|amounts?|dose|line|web|veil|layer|bed)$/;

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
    if (
      (links && at === noun - 1) ||
      (MIDDLING.test(token.word) && units[at + 1]!.token.word !== "grained")
    )
      break;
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

/** Failing those, a plain word close by with no other noun near it: "a smooth quality to its tannins". */
function nearestWord(units: Unit[], noun: number, known: Map<string, Statement>): Unit[] {
  if (units.slice(Math.max(0, noun - 3), noun + 4).some(({ token }) => BALANCED.test(token.word)))
    return [];
  for (const step of [-1, 1])
    for (let at = noun + step; units[at] && Math.abs(at - noun) < REACH - 1; at += step) {
      const unit = units[at]!;
      const { cue, word, token } = unit;
      const paired = word.topic === "tannin" || word.topic === "acid";
      if (PLAIN.has(known.get(token.word)) && !word.flavour) {
        const [next, second] = [units[at + 1], units[at + 2]];
        if (step < 0 || ![next, second].some((other) => other && isOtherNoun(other))) return [unit];
      }
      if (
        (isOtherNoun(unit) && !(paired && step > 0)) ||
        cue === "comma" ||
        cue === "pause" ||
        cue === "but" ||
        cue === "with"
      )
        break;
      if (cue === "and" && !(step > 0 && at === noun + 1)) break;
    }
  return [];
}

/** Adds what the words around "tannins" and "acidity" say of them. */
export function readStructure(units: Unit[], claims: Claims): void {
  for (let at = 0; at < units.length; at++) {
    const noun = units[at]!;
    const { topic } = noun.word;
    if ((topic !== "tannin" && topic !== "acid") || noun.token.word === "grip") continue;
    if (isUnsaid(noun) && noun.aside !== "doubted") continue;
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
    if (!later && !softens && !around.some(({ token }) => BESIDE[topic].has(token.word)))
      around.push(...nearestWord(units, at, BESIDE[topic]));
    for (const unit of around) {
      const statement = BESIDE[topic].get(unit.token.word) ?? BESIDE[topic].get(unit.lastWord);
      if (!statement || isUnsaid(unit)) continue;
      const start = Math.min(unit.token.start, noun.token.start);
      addClaim(claims, statement, [start, Math.max(unit.end, noun.end)]);
    }
  }
}
