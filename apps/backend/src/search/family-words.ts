import { FILLER, placesOf } from "@wrs/rules/catalogue/read-wine";
import { remembered } from "@wrs/rules/catalogue/remembered";
import { lineageOf, piecesOf, termsIn, type Piece, type Term } from "@wrs/rules/catalogue/terms";
import { stemOf } from "@wrs/rules/catalogue/words";
import { foldText } from "@wrs/rules/text";
import type { Description } from "./entry";

/** How much a word says about which wine this is, and so how much it counts when it wasn't typed. */
const SAYS = { nothing: 0, little: 1, grape: 2, tier: 3, name: 4 } as const;

/** No word starts with one of these, so one index can hold words and keys. */
const STEM_MARK = { ofAny: "=", ofRespelled: "~" };
export const termKey = ({ type, name }: Term): string => `#${type} ${name}`;
export const REGION_MARK = "@";

export interface FamilyWords {
  /** As they are written, for the sorts that want every word. */
  written: Set<string>;
  /** The words of its regions and countries, the places that it lies within, and regions that we don't know. */
  places: Set<string>;
  /** Stems and terms, each with how much it says. */
  stems: Map<string, number>;
  /** The stems that name its maker or bottling, as no grape or place does. */
  own: Set<string>;
}

/** True of "St." and "Spaetlese", and not of a plural or a doubled letter. */
function isRespelled(word: string): boolean {
  const single = (letters: string): string => letters.replace(/(.)\1+/g, "$1");
  return !single(word).startsWith(single(stemOf(word)));
}

function stemKeysOf(word: string): string[] {
  const stem = stemOf(word);
  if (stem === word) return [];
  return [STEM_MARK.ofAny + stem, ...(isRespelled(word) ? [STEM_MARK.ofRespelled + stem] : [])];
}

/** The written words and keys that spell a typed word another way. */
export function otherSpellingsOf(word: string): string[] {
  const stem = stemOf(word);
  return isRespelled(word) ? [stem, STEM_MARK.ofAny + stem] : [STEM_MARK.ofRespelled + stem];
}

function writtenWords(text: string): string[] {
  // "d'Oro" is found as "doro" and as "oro".
  const folded = foldText(/['’]/.test(text) ? `${text} ${text.replace(/['’]/g, " ")}` : text);
  return folded ? folded.split(" ") : [];
}

function saidBy({ term }: Piece, stem: string): number {
  if (FILLER.has(stem) || term?.type === "noise") return SAYS.nothing;
  if (!term) return SAYS.name;
  return term.type === "kind" ? SAYS.tier : term.type === "grape" ? SAYS.grape : SAYS.little;
}

const readCell = remembered((cell) => ({
  written: writtenWords(cell),
  pieces: piecesOf(cell),
  isPlace: termsIn(cell, "place").length > 0,
}));

function readDescription(description: Description, style: string): FamilyWords {
  const [name, region, country, producer, grape] = description;
  const [where, others] = [[region, country].map(readCell), [producer, grape, style].map(readCell)];
  const placeKeys = placesOf({ name, region, country, producer }).map(termKey);
  const stems = new Map<string, number>(placeKeys.map((key) => [key, SAYS.nothing]));
  const own = new Set<string>();
  const take = (pieces: Piece[], most: number): void => {
    for (const piece of pieces) {
      for (const stem of piece.stems) {
        const says = saidBy(piece, stem);
        stems.set(stem, Math.max(stems.get(stem) ?? 0, Math.min(most, says)));
        if (most > SAYS.nothing && says === SAYS.name) own.add(stem);
      }
      if (piece.term) for (const term of lineageOf(piece.term)) stems.set(termKey(term), 0);
    }
  };
  take(piecesOf(name), SAYS.name);
  // A maker's words are often left unsaid, so in a name they say no more than in their column.
  for (const { stems: its } of others[0]!.pieces) for (const stem of its) stems.delete(stem);
  take(others[0]!.pieces, SAYS.little);
  for (const { pieces } of [...where, ...others.slice(1)]) take(pieces, SAYS.nothing);

  const written = [writtenWords(name), ...[...where, ...others].map((cell) => cell.written)].flat();
  const unknownRegion = region && !where[0]!.isPlace ? [REGION_MARK + region] : [];
  return {
    written: new Set([...written, ...written.flatMap(stemKeysOf)]),
    places: new Set([...where.flatMap((cell) => cell.written), ...placeKeys, ...unknownRegion]),
    stems,
    own,
  };
}

/** A family has the words of all its descriptions. One that some of them lack says nothing. */
export function readFamilyWords(descriptions: Description[], style: string): FamilyWords {
  const [family, ...others] = descriptions.map((each) => readDescription(each, style));
  if (!family) return { written: new Set(), places: new Set(), stems: new Map(), own: new Set() };
  for (const { written, places, stems, own } of others) {
    for (const stem of own) family.own.add(stem);
    for (const word of written) family.written.add(word);
    for (const place of places) family.places.add(place);
    for (const stem of new Set([...family.stems.keys(), ...stems.keys()])) {
      const [ours, theirs] = [family.stems.get(stem) ?? 0, stems.get(stem) ?? 0];
      family.stems.set(stem, ours && theirs ? Math.max(ours, theirs) : SAYS.nothing);
    }
  }
  return family;
}
