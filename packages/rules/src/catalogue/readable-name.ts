import type { WineStyle } from "@wrs/schemas/style";
import { capitalise, foldText } from "../text";
import { countryOf, narrowest, piecesOf, termNamed, TERMS, termsIn, type Term } from "./terms";

const SMALL_WORDS = new Set(
  "and of the by de du des di del della delle dei da do dos y e et en von".split(" "),
);
const INITIALS =
  /^(doc|docg|aoc|igt|igp|vqa|lbv|gsm|kwv|bc|usa|nz|gc|gg|xo|ii|iii|iv|vi|vii|[a-z]&[a-z]|\d+[a-z])$/;

const ALSO_ACCENTED = `Château Rosé Cuvée Crémant Père Frères Spätlese Moët Pérignon Beauséjour`;
const ALSO_ENGLISH = ["Sélection", "Réserve"];

/** The lists drop accents; these words, and those of the table's terms, always have them. */
const ACCENTED = new Map(
  [ALSO_ACCENTED, ...TERMS.flatMap(({ type, names }) => (type === "place" ? names[0]! : names))]
    .flatMap((text) => text.match(/\p{Lu}\p{Ll}+/gu) ?? [])
    .filter((word) => foldText(word) !== word.toLowerCase() && !ALSO_ENGLISH.includes(word))
    .map((word) => [foldText(word), word]),
);

const ESTATE = /^(CHATEAU|DOMAINE|DOM) /;
const MOST_WORDS_IN_A_PLACE = 3;

export function isShouted(text: string): boolean {
  return !/\p{Ll}/u.test(text) && /\p{Lu}{3}/u.test(text);
}

export function titleCase(shouted: string): string {
  return shouted.toLowerCase().replace(/[\p{L}\d&'’]+/gu, (word, at: number, text: string) => {
    if (at > 0 && SMALL_WORDS.has(word)) return word;
    if (word === "la" && text.endsWith(" de ", at)) return word;
    if (INITIALS.test(word)) return word.toUpperCase();
    const [, prefix, rest = ""] = /^([dlo]['’]|mc)(.+)/.exec(word) ?? [];
    if (!prefix) return ACCENTED.get(word) ?? capitalise(word);
    return (at > 0 && prefix.startsWith("d") ? prefix : capitalise(prefix)) + capitalise(rest);
  });
}

export interface ReadableName {
  name: string;
  /** Empty unless the name's form tells it. */
  producer: string;
  region: string;
}

/** Where producers come first, only a bare grape or kind of wine is taken for a description. */
function isDescription(head: string, wine: string, producerFirst: boolean): boolean {
  const terms = piecesOf(head).map(({ term }) => term);
  if (!producerFirst) return terms.some(Boolean) || /\bBLEND\b/.test(head) || ESTATE.test(wine);
  return (
    head === "VINTAGE PORT" ||
    (terms[0] !== undefined && (terms[0].type !== "colour" || terms.every(Boolean)))
  );
}

/** Cuts "TEST BAY MARLBOROUGH" before its place. A name that gives its appellation first ends in none. */
function beforePlace(wine: string, isHere: (text: string) => boolean): [string, string?] {
  const words = wine.split(" ");
  for (let count = Math.min(MOST_WORDS_IN_A_PLACE, words.length - 1); count > 0; count--) {
    const [brand, place] = [words.slice(0, -count), words.slice(-count)];
    if (
      isHere(place.join(" ")) &&
      ![brand.at(-1)!, place[0]!].some((word) => SMALL_WORDS.has(word.toLowerCase())) &&
      !ESTATE.test(wine)
    )
      return [brand.join(" "), titleCase(place.join(" "))];
  }
  return [wine];
}

/**
 * Reads a name in the form of BC's list. Canadian, sparkling and fortified wines are written
 * "PRODUCER - WINE". The rest are "GRAPE OR PLACE - BRAND", and the producer can't be cut from the brand.
 */
export function readableName(
  shouted: string,
  country: string,
  style: WineStyle | null,
): ReadableName {
  const [, head, tail] = /^(.+?)(?: - ?|- )(.+)$/.exec(shouted.replace(/[–—]/g, "-")) ?? [];
  if (!head || !tail) return { name: titleCase(shouted), producer: "", region: "" };

  const wine = tail.replaceAll(" - ", " ");
  const home = termNamed(country);
  const producerFirst = home?.name === "Canada" || style === "sparkling" || style === "fortified";
  if (!isDescription(head, wine, producerFirst)) {
    const name = `${titleCase(head)} ${titleCase(wine)}`;
    return { name, producer: producerFirst ? titleCase(head) : "", region: "" };
  }
  const isRegion = (place?: Term): boolean =>
    place?.type === "place" && place.parent !== undefined && (!home || countryOf(place) === home);
  const [appellation] = narrowest(termsIn(head).filter(isRegion));
  const [brand, place] = appellation
    ? [wine]
    : beforePlace(wine, (text) => isRegion(termNamed(text)));
  const name = `${titleCase(brand)} ${titleCase(head)}${place ? `, ${place}` : ""}`;
  return { name, producer: "", region: (place ? termNamed(place) : appellation)?.name ?? "" };
}
