import { isYear, type Token } from "../tokens";
import type { Cue } from "../vocabulary/cues";
import { Word, WORDS } from "../vocabulary/words";

/** Why a stretch of a sentence is not a claim about the wine. */
export type Aside =
  | "denied"
  | "doubted"
  | "lacking"
  | "unsure"
  | "other wine"
  | "food"
  | "making"
  | "looks"
  | "notice";

/** A word or a known phrase in its sentence. */
export interface Unit {
  word: Word;
  cue: Cue | undefined;
  /** Its first token. */
  token: Token;
  lastWord: string;
  /** Where it ends in the text. */
  end: number;
  /** Part of a proper name, or a year. */
  name: boolean;
  aside: Aside | undefined;
}

const UNSAID = new Set<Aside>(["denied", "doubted", "lacking", "other wine", "notice"]);
export const UNKNOWN = new Word();
const ROSE_WINE: Word = Object.assign(new Word(), { topic: "wine" });

/** At a sentence's start, "Cherry Hill" is a name while "Cherry aromas" and "Crisp Riesling" are not. */
function isName(sentence: Token[], at: number, length: number, word: Word): boolean {
  const last = sentence[at + length - 1]!;
  if (!last.capital || (word.flavour && followsAFlavour(sentence, at))) return false;
  const opens = at === 0 || ";-".includes(sentence[at - 1]!.word) || followsQuote(sentence, at);
  if (!opens || length > 1) return !word.cue || word.cue === "dish" || (!opens && !isGrammar(word));
  const next = sentence[at + 1];
  if (next?.word === "'s") return !word.cue;
  return Boolean(next?.capital) && !word.cue && !word.traits;
}

/** Some write their lists in capitals: "Raspberry, Cherry, and Plum". */
function followsAFlavour(sentence: Token[], at: number): boolean {
  let before = at - 1;
  if (sentence[before]?.word === "and") before--;
  if (sentence[before]?.word === ",") before--;
  return (
    before < at - 1 &&
    Boolean(sentence[before]?.capital && WORDS.longestAt(sentence, before)?.value.flavour)
  );
}

/** A gap wider than one space before a capital is an opening quote. */
function followsQuote(sentence: Token[], at: number): boolean {
  return sentence[at]!.start - sentence[at - 1]!.end > 1;
}

function isGrammar({ cue }: Word): boolean {
  return (
    cue === "self" || cue === "article" || cue === "notice" || cue === "not" || cue === "serve"
  );
}

export function unitsOf(sentence: Token[], text: string, trustCapitals: boolean): Unit[] {
  const units: Unit[] = [];
  const aside = text[sentence.at(-1)!.end] === "?" ? "doubted" : undefined;
  for (let at = 0; at < sentence.length;) {
    const token = sentence[at]!;
    const match = WORDS.longestAt(sentence, at);
    const length = match?.length ?? 1;
    const known = match?.value ?? UNKNOWN;
    const name = isYear(token) || (trustCapitals && isName(sentence, at, length, known));
    const pink = token.word === "rose" && "éÉ".includes(text[token.end - 1]!);
    const word = pink ? ROSE_WINE : name ? UNKNOWN : known;
    const { word: lastWord, end } = sentence[at + length - 1]!;
    units.push({ word, cue: word.cue, token, lastWord, end, name, aside });
    at += length;
  }
  return units;
}

/** Denied, or not about this wine at all. Other asides may still tell of its making or its future. */
export function isUnsaid({ aside }: Unit): boolean {
  return aside !== undefined && UNSAID.has(aside);
}

export function isSensation(unit: Unit | undefined): boolean {
  const topic = unit?.word.topic;
  return topic === "taste" || topic === "smell";
}
