import { capitalsMarkNames, isMark, type Token } from "../tokens";
import { WORDS, type Word } from "../vocabulary/words";
import { TERM_FORMS, type Context, type Term, type TermForm } from "./terms";

export interface TermUse {
  term: Term;
  start: number;
  end: number;
}

/** "Finish the bottle" and "your nose" are everyday English. */
const AFTER_A_VERB = new Set(["the", "a", "your", "it", "off", "up", "them", "dinner"]);
const BEFORE_EVERYDAY_USE = new Set([
  "your",
  "my",
  "our",
  "to",
  "you",
  "we",
  "can",
  "will",
  "at",
  "heart",
  "ski",
]);
const BEFORE_EVERYDAY_QUALITY = new Set([
  "year",
  "all",
  "serve",
  "served",
  "look",
  "looking",
  "family",
  "bacon",
  "low",
]);

function wordAt(tokens: Token[], at: number): Word | undefined {
  return at < 0 ? undefined : WORDS.longestAt(tokens, at)?.value;
}

function isFood(word: Word | undefined): boolean {
  return word?.cue === "dish" || (word?.flavour !== undefined && !word.adjective);
}

function fits(context: Context, tokens: Token[], at: number): boolean {
  const [before, next] = [tokens[at - 1], tokens[at + 1]];
  const ofFood =
    next?.word === "of" &&
    (wordAt(tokens, at + 2)?.cue === "dish" || tokens[at + 2]?.word === "water");
  if (ofFood) return false;
  if (context === "noun")
    return (
      !BEFORE_EVERYDAY_USE.has(before?.word ?? "") &&
      !AFTER_A_VERB.has(next?.word ?? "") &&
      next?.word !== "level"
    );

  const following = wordAt(tokens, at + 1);
  if (isFood(wordAt(tokens, at - 1)) || following?.cue === "dish") return false;
  if (context === "dish")
    return before?.word !== "balsamic" && before?.word !== "your" && next?.word !== "tatin";
  if (BEFORE_EVERYDAY_QUALITY.has(before?.word ?? "") || next?.word === "out") return false;
  if (!next || isMark(next)) return true;
  // "Firm tannins" and "firm and dry" describe the wine; "green apple" and "hot summer" do not.
  if (following?.topic) return following.topic !== "elsewhere" && following.topic !== "colour";
  return (
    Boolean(following?.traits) ||
    (Boolean(following?.cue) &&
      following?.cue !== "making" &&
      following?.cue !== "shade" &&
      following?.cue !== "place")
  );
}

/** "Brett" and "Cuvée Louise" are names when capitalised within a sentence; "Brut" is a term either way. */
function isName(tokens: Token[], at: number, { term, context }: TermForm): boolean {
  const [before, token] = [tokens[at - 1], tokens[at]!];
  const midSentence = before !== undefined && !isMark(before) && token.start - before.end === 1;
  return token.capital && midSentence && Boolean(context ?? term.plainer);
}

/** Every use of a glossary term in its wine sense, in order. */
export function findTerms(tokens: Token[]): TermUse[] {
  const uses: TermUse[] = [];
  const trustCapitals = capitalsMarkNames(tokens);
  for (let at = 0; at < tokens.length; at++) {
    const match = TERM_FORMS.longestAt(tokens, at);
    if (!match || (match.value.context && !fits(match.value.context, tokens, at))) continue;
    if (trustCapitals && isName(tokens, at, match.value)) continue;
    const { start } = tokens[at]!;
    at += match.length - 1;
    uses.push({ term: match.value.term, start, end: tokens[at]!.end });
  }
  return uses;
}
