import type { WineStyle } from "@wrs/schemas/style";
import { foldText } from "../text";
import { GRAPES_IN_A_CELL, RED_GRAPES, WHITE_GRAPES } from "./terms/grapes";
import { COLOURS, KINDS, LOOSE_KINDS, NOISE } from "./terms/kinds";
import { PLACES } from "./terms/places";
import { SMALL_WORDS, stemOf, stemsOf, wordsOf } from "./words";

/** A place, grape or kind of wine, under any of its names. */
export interface Term {
  type: "place" | "grape" | "kind" | "loose kind" | "colour" | "noise";
  name: string;
  /** Those fit to show, starting with `name`. */
  names: string[];
  parent?: Term;
  /** What its wine usually is. */
  style?: WineStyle;
  /** What a place's wine is usually made of. */
  grapes: Term[];
  /** The rank that all of a place's wine has. */
  rank?: Term;
}

export interface Mention {
  term: Term;
  /** Properly spelled, as the label has it: "Shiraz" where the term is Syrah. */
  spelling: string;
}

/** A term in a text with the stems that spell it, or one other word. */
export type Piece = { stems: string[]; afterWord: string } & Partial<Mention>;

interface Branch {
  mention?: Mention;
  next: Map<string, Branch>;
}

const ROOT: Branch = { next: new Map() };
const AFTER_A_PLACE = stemsOf("valley county province region");
const WHOLE_CELLS = new Map<string, Term>();

export const TERMS: Term[] = [];

function teach(words: string[], mention: Mention): void {
  let branch = ROOT;
  for (const stem of words.filter((word) => !SMALL_WORDS.has(word)).map(stemOf)) {
    if (!branch.next.has(stem)) branch.next.set(stem, { next: new Map() });
    branch = branch.next.get(stem)!;
  }
  branch.mention ??= mention;
}

function readEntry(
  entry: string,
  type: Term["type"],
  parent?: Term,
  usual?: WineStyle,
): [Term, string[]] {
  const [spellings = [], implied = []] = entry
    .split("=")
    .map((list) => list.split(",").map((item) => item.trim()));
  const style = implied.find((item) => item === item.toLowerCase()) as WineStyle | undefined;
  const grapes = TERMS.filter((term) => term.type === "grape" && implied.includes(term.name));
  const rank = TERMS.find((term) => term.type === "kind" && implied.includes(term.name));
  const names = spellings.filter((name) => !name.startsWith("~"));
  const term = {
    type,
    name: names[0]!,
    names,
    parent,
    rank,
    style: style ?? parent?.style ?? usual,
    grapes: grapes[0] ? grapes : (parent?.grapes ?? []),
  };
  return [term, spellings];
}

function learn(table: string, type: Term["type"], usual?: WineStyle): void {
  const above: Term[] = [];
  for (const line of table.split("\n").filter(Boolean)) {
    const depth = line.search(/\S/);
    for (const entry of line.split(";")) {
      const [term, spellings] = readEntry(entry, type, above[depth - 1], usual);
      TERMS.push((above[depth] = term));
      for (const name of spellings) {
        const mention = { term, spelling: name.startsWith("~") ? term.name : name };
        teach(wordsOf(name), mention);
        // Lists also drop the apostrophe: "Nero Davola".
        teach(foldText(name).split(" "), mention);
      }
    }
  }
}

learn(RED_GRAPES, "grape", "red");
learn(WHITE_GRAPES, "grape", "white");
learn(KINDS, "kind");
learn(PLACES, "place");
learn(LOOSE_KINDS, "loose kind");
learn(COLOURS, "colour");
learn(NOISE, "noise");
for (const entry of GRAPES_IN_A_CELL.split(";")) {
  const [term] = readEntry(entry, "grape");
  WHOLE_CELLS.set(foldText(term.name), term);
}

/** Cuts a text into terms, longest first, and the words between them. Small words such as "de" are left out. */
export function piecesOf(text: string): Piece[] {
  const stems: string[] = [];
  const wordsBefore: string[] = [];
  let before = "";
  for (const word of wordsOf(text)) {
    if (!SMALL_WORDS.has(word)) wordsBefore[stems.push(stemOf(word)) - 1] = before;
    before = word;
  }
  const pieces: Piece[] = [];
  for (let start = 0, end = 1; start < stems.length; start = end++) {
    let mention: Mention | undefined;
    let branch = ROOT.next.get(stems[start]!);
    for (let at = start + 1; branch; branch = branch.next.get(stems[at++]!))
      if (branch.mention) [mention, end] = [branch.mention, at];
    if (mention?.term.type === "place" && AFTER_A_PLACE.has(stems[end]!)) end++;
    pieces.push({
      stems: stems.slice(start, end),
      afterWord: wordsBefore[start]!,
      term: mention?.term,
      spelling: mention?.spelling,
    });
  }
  return pieces;
}

/** The terms in a text, in order, each once. */
export function mentionsIn(text: string, type?: Term["type"]): Mention[] {
  const alone = text.length < 16 && WHOLE_CELLS.get(foldText(text));
  const pieces = alone ? [{ term: alone, spelling: alone.name }] : piecesOf(text);
  const found = new Map<Term, Mention>();
  for (const { term, spelling = "" } of pieces)
    if (term && (type ?? term.type) === term.type && !found.has(term))
      found.set(term, { term, spelling });
  return [...found.values()];
}

export function termsIn(text: string, type?: Term["type"]): Term[] {
  return mentionsIn(text, type).map(({ term }) => term);
}

/** The term that the whole text names. */
export function termNamed(text: string): Term | undefined {
  const pieces = piecesOf(text);
  return pieces.length === 1 ? pieces[0]!.term : undefined;
}

/** A term and those that it lies within, nearest first: Pauillac, Haut-Médoc, Médoc, Bordeaux, France. */
export function lineageOf(term: Term): Term[] {
  return term.parent ? [term, ...lineageOf(term.parent)] : [term];
}

export function liesWithin(term: Term | undefined, wider: Term): boolean {
  while (term && term !== wider) term = term.parent;
  return term === wider;
}

export function countryOf(place: Term): Term {
  return place.parent ? countryOf(place.parent) : place;
}

/** Those of the terms that hold none of the others. */
export function narrowest(terms: Term[]): Term[] {
  if (terms.length < 2) return terms;
  return [...new Set(terms)].filter(
    (term) => !terms.some((other) => other !== term && liesWithin(other, term)),
  );
}
