import { foldText } from "../text";

export interface Token {
  /** Lower case and unaccented. A sentence's end is ".", a dash "-" and a bracket or a pause ",". */
  word: string;
  start: number;
  end: number;
  capital: boolean;
  /** Joined to the word before by a hyphen. */
  joined: boolean;
}

const PIECES =
  /[A-Za-zÀ-ÖØ-öø-\u1fff\u3040-\ud7ff\ufb00-\ufb06]+|\d+(?:[.,]\d+)?|['’](?:s|t|d|ll|re|ve)\b|\.{2,}|[.!?;:,()…—–\n/-]|<\/?[a-z][^<>]{0,200}>|&#?\w{1,8};/gi;
const NOT_ASCII = /[^ -~]/;
const NOT_PLAIN = /[^a-z]/;
const [LOWER_A, LOWER_Z] = [97, 122];
const MARKS: Record<string, string> = {
  "!": ".",
  "?": ".",
  ":": ";",
  "(": ",",
  ")": ",",
  "…": ";",
  "—": "-",
  "–": "-",
  "/": ",",
};
const STARTS_A_LINE = /[ \t]{0,8}["“]?[A-Z\d]/y;
const ABBREVIATIONS = new Set(["st", "ste", "mt", "mr", "mrs", "dr", "vs", "approx"]);

function wordOf(piece: string, text: string, start: number, before: Token | undefined): string {
  if (piece === "\n") {
    STARTS_A_LINE.lastIndex = start + 1;
    return STARTS_A_LINE.test(text) ? "." : "";
  }
  if (piece === ".") return before?.capital && ABBREVIATIONS.has(before.word) ? "" : ".";
  if (piece.length === 1 && piece in MARKS) return MARKS[piece]!;
  switch (piece[0]) {
    case "<":
      return /^<\/?(p|br|li|div)\b/i.test(piece) ? "." : "";
    case "&":
      return "";
    case ".":
      return ";";
    case "’":
      return `'${piece.slice(1).toLowerCase()}`;
    default:
      return NOT_ASCII.test(piece) ? foldText(piece) : piece.toLowerCase();
  }
}

/** Words, numbers and punctuation with their places in the text. Markup and quotes are passed over. */
export function tokenise(text: string): Token[] {
  const tokens: Token[] = [];
  let before: Token | undefined;
  let hyphenEnd = -1;
  PIECES.lastIndex = 0;
  for (let match = PIECES.exec(text); match; match = PIECES.exec(text)) {
    const piece = match[0];
    const start = match.index;
    if (piece === "-" && before?.end === start && text[start + 1] !== "-") {
      hyphenEnd = start + 1;
      continue;
    }
    const first = piece.charCodeAt(0);
    // Most pieces are lower-case words, which need no more work.
    const ready = first >= LOWER_A && first <= LOWER_Z && !NOT_PLAIN.test(piece);
    const word = ready ? piece : wordOf(piece, text, start, before);
    if (!word) continue;
    const capital = !ready && piece[0] !== piece[0]!.toLowerCase();
    before = { word, start, end: start + piece.length, capital, joined: hyphenEnd === start };
    tokens.push(before);
  }
  return tokens;
}

export function isMark({ word }: Token): boolean {
  return word.length === 1 && ".,;-".includes(word);
}

export function isYear({ word }: Token): boolean {
  return word.length === 4 && word.charCodeAt(0) < LOWER_A && /^(19|20)\d\d$/.test(word);
}

export function splitSentences(tokens: Token[]): Token[][] {
  const sentences: Token[][] = [[]];
  for (const token of tokens) {
    if (token.word === ".") sentences.push([]);
    else sentences.at(-1)!.push(token);
  }
  return sentences.filter((sentence) => sentence.length > 0);
}

/** Capitals say nothing in a text that is shouted or written like a title. */
export function capitalsMarkNames(tokens: Token[]): boolean {
  return tokens.some(({ word, capital }) => !capital && word.length > 4);
}
