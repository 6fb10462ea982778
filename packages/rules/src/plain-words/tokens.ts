import { newSpelling, spellingAt, type Spelling } from "./spellings";

export interface Token {
  /** Lower case and unaccented. A sentence's end is ".", a dash "-" and a bracket or a pause ",". */
  word: string;
  start: number;
  end: number;
  capital: boolean;
  /** Joined to the word before by a hyphen. */
  joined: boolean;
  spelling: Spelling;
}

/** What is neither a word nor a single mark: a number, a contraction, dots or markup. */
const LONGER_PIECE =
  /\d+(?:[.,]\d+)?|['’](?:s|t|d|ll|re|ve)\b|\.{2,}|<\/?[a-z][^<>]{0,200}>|&#?\w{1,8};/iy;
const OTHER_LETTER = /[À-ÖØ-öø-\u1fff\u3040-\ud7ff\ufb00-\ufb06]/;
const [SPACE, LOWER_A, LOWER_Z, LAST_ASCII, LOWER_CASE_BIT] = [32, 97, 122, 127, 32];
const MARKS = new Map(
  [".!?", ";:…", ",()/", "-—–"].flatMap((alike) =>
    [...alike].map((mark) => [mark, newSpelling(mark, alike[0]!)] as const),
  ),
);
const STARTS_A_LINE = /[ \t]{0,8}["“]?[A-Z\d]/y;
const ABBREVIATIONS = new Set(["st", "ste", "mt", "mr", "mrs", "dr", "vs", "approx"]);

function wordEnd(text: string, start: number): number {
  let at = start;
  for (; at < text.length; at++) {
    const code = text.charCodeAt(at) | LOWER_CASE_BIT;
    if (code < LOWER_A || (code > LOWER_Z && (code <= LAST_ASCII || !OTHER_LETTER.test(text[at]!))))
      break;
  }
  return at;
}

function pieceAt(text: string, start: number): string {
  const first = text[start]!;
  if (first === "," || first === "-") return first;
  LONGER_PIECE.lastIndex = start;
  return LONGER_PIECE.test(text) ? text.slice(start, LONGER_PIECE.lastIndex) : first;
}

function readPiece(piece: string, text: string, end: number, before?: Token): Spelling | undefined {
  switch (piece[0]) {
    case "\n":
      STARTS_A_LINE.lastIndex = end;
      return STARTS_A_LINE.test(text) ? MARKS.get(".") : undefined;
    case ".":
      if (piece.length > 1) return MARKS.get(";");
      return before?.capital && ABBREVIATIONS.has(before.word) ? undefined : MARKS.get(".");
    case "<":
      return /^<\/?(p|br|li|div)\b/i.test(piece) ? MARKS.get(".") : undefined;
    default:
      return (
        MARKS.get(piece) ??
        (/^(\d|['’].)/.test(piece) ? spellingAt(text, end - piece.length, end) : undefined)
      );
  }
}

/** Words, numbers and punctuation with their places in the text. Markup and quotes are passed over. */
export function tokenise(text: string): Token[] {
  const tokens: Token[] = [];
  let before: Token | undefined;
  let hyphenEnd = -1;
  for (let start = 0, end: number; start < text.length; start = end) {
    end = start + 1;
    if (text.charCodeAt(start) === SPACE) continue;
    let spelling: Spelling | undefined;
    end = wordEnd(text, start);
    if (end > start) spelling = spellingAt(text, start, end);
    else {
      const piece = pieceAt(text, start);
      end += piece.length;
      if (piece === "-" && before?.end === start && text[end] !== "-") hyphenEnd = end;
      else spelling = readPiece(piece, text, end, before);
    }
    if (!spelling) continue;
    const { word, capital } = spelling;
    before = { word, start, end, capital, joined: hyphenEnd === start, spelling };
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
