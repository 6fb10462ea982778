import { FILLER, placesOf } from "@wrs/rules/catalogue/read-wine";
import { remembered } from "@wrs/rules/catalogue/remembered";
import { placesIn } from "@wrs/rules/catalogue/style";
import { piecesOf, TERMS, type Piece, type Term } from "@wrs/rules/catalogue/terms";
import { stemOf, wordsOf } from "@wrs/rules/catalogue/words";
import { foldText } from "@wrs/rules/text";
import type { Description } from "./entry";

/** How much a word says about which wine this is, and so how much it counts when it wasn't typed. */
const SAYS = { nothing: 0, little: 1, grape: 2, tier: 3, name: 4 } as const;

/** No word starts with one of these, so one index can hold words and keys. */
const STEM_MARK = { ofAny: "=", ofRespelled: "~" };
const TERM_KEYS = new Map(TERMS.map((term) => [term, `#${term.type} ${term.name}`]));
export const termKey = (term: Term): string => TERM_KEYS.get(term)!;
export const REGION_MARK = "@";

/** A word may be given more than once. */
export interface FamilyWords {
  /** As they are written, for the sorts that want every word. */
  written: string[];
  /** The words of its regions and countries, the places that it lies within, and regions that we don't know. */
  places: string[];
  /** Stems and terms. */
  stems: string[];
  /** How much each stem says, where that is more than nothing. */
  said: Map<string, number>;
  /** The stems that name its maker or bottling, as no grape or place does. */
  own: string[];
}

/** True of "St." and "Spaetlese", and not of a plural or a doubled letter. */
function isRespelled(word: string): boolean {
  const single = (letters: string): string => letters.replace(/(.)\1+/g, "$1");
  return !single(word).startsWith(single(stemOf(word)));
}

/** The written words and keys that spell a typed word another way. */
export function otherSpellingsOf(word: string): string[] {
  const stem = stemOf(word);
  return isRespelled(word) ? [stem, STEM_MARK.ofAny + stem] : [STEM_MARK.ofRespelled + stem];
}

function writtenWords(text: string): string[] {
  // "d'Oro" is found as "doro" and as "oro".
  const words = /['’`]/.test(text)
    ? wordsOf(foldText(`${text} ${text.replace(/['’]/g, " ")}`))
    : wordsOf(text);
  for (const word of [...words]) {
    const stem = stemOf(word);
    if (stem === word) continue;
    words.push(STEM_MARK.ofAny + stem);
    if (isRespelled(word)) words.push(STEM_MARK.ofRespelled + stem);
  }
  return words;
}

/** "Pinot" is no maker's word, even where the grape isn't named in full. */
const GRAPE_WORDS = new Set(
  TERMS.filter(({ type }) => type === "grape").map(({ name }) => stemOf(wordsOf(name)[0]!)),
);

function saidBy({ term }: Piece, stem: string): number {
  if (FILLER.has(stem) || term?.type === "noise") return SAYS.nothing;
  if (!term) return GRAPE_WORDS.has(stem) ? SAYS.grape : SAYS.name;
  return term.type === "kind" ? SAYS.tier : term.type === "grape" ? SAYS.grape : SAYS.little;
}

interface TextWords extends Omit<FamilyWords, "places" | "said"> {
  pieces: Piece[];
  said: [stem: string, says: number][];
}

function readText(text: string): TextWords {
  const pieces = piecesOf(text);
  const words: TextWords = { pieces, written: writtenWords(text), stems: [], said: [], own: [] };
  for (const piece of pieces) {
    for (const stem of piece.stems) {
      const says = saidBy(piece, stem);
      words.stems.push(stem);
      if (says > SAYS.nothing) words.said.push([stem, says]);
      if (says === SAYS.name) words.own.push(stem);
    }
    for (let { term } = piece; term; term = term.parent) words.stems.push(termKey(term));
  }
  return words;
}

const readCell = remembered(readText);

/** Adds a description's words to its family's, and returns how much they say in it. */
function addDescription(
  family: FamilyWords,
  description: Description,
  style: string,
): FamilyWords["said"] {
  const [name, region, country, producer, grape] = description;
  const [title, maker] = [readText(name), readCell(producer)];
  const where = [readCell(region), readCell(country)];
  for (const { written, stems } of [title, maker, ...where, readCell(grape), readCell(style)]) {
    family.written.push(...written);
    family.stems.push(...stems);
  }
  family.own.push(...title.own, ...maker.own);

  const placeKeys = placesOf({ name, region, country }, title.pieces).map(termKey);
  family.stems.push(...placeKeys);
  family.places.push(...placeKeys, ...where[0]!.written, ...where[1]!.written);
  if (region && !placesIn(region)[0]) family.places.push(REGION_MARK + region);

  const said = new Map<string, number>();
  for (const [stem, says] of title.said) said.set(stem, Math.max(says, said.get(stem) ?? 0));
  // A maker's words are often left unsaid, so in a name they say no more than in their column.
  for (const [stem] of maker.said) said.set(stem, SAYS.little);
  return said;
}

/** A family has the words of all its descriptions. One that some of them lack says nothing. */
export function readFamilyWords(descriptions: Description[], style: string): FamilyWords {
  const family: FamilyWords = { written: [], places: [], stems: [], said: new Map(), own: [] };
  const [first, ...others] = descriptions.map((each) => addDescription(family, each, style));
  first?.forEach((says, stem) => {
    if (others.every((said) => said.has(stem)))
      family.said.set(
        stem,
        others.reduce((most, said) => Math.max(most, said.get(stem)!), says),
      );
  });
  return family;
}
