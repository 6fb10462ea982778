import type { WineStyle } from "@wrs/schemas/style";
import { RED_GRAPES, WHITE_GRAPES } from "../plain-words/guides/grapes";
import { APPELLATIONS, REGIONS } from "../plain-words/guides/places";
import { findAppellation, subjectsIn } from "../plain-words/wine-names";
import { capitalise, foldText } from "../text";

const SMALL_WORDS = new Set(
  "and of the by de du des di del della delle dei da do dos y e et en von".split(" "),
);
const INITIALS =
  /^(doc|docg|aoc|igt|igp|vqa|lbv|gsm|kwv|bc|usa|nz|gc|gg|xo|ii|iii|iv|vi|vii|[a-z]&[a-z]|\d+[a-z])$/;

const ALSO_ACCENTED = `Château Rosé Cuvée Crémant Père Frères Spätlese Moët Pérignon Beauséjour`;

/** The lists drop accents; these words, and those of the guides' grapes and places, always have them. */
const ACCENTED = new Map(
  [ALSO_ACCENTED, RED_GRAPES, WHITE_GRAPES, APPELLATIONS, REGIONS]
    .flatMap((text) => text.match(/\p{Lu}\p{Ll}+/gu) ?? [])
    .filter((word) => foldText(word) !== word.toLowerCase())
    .map((word) => [foldText(word), word]),
);

const NEW_WORLD_REGION =
  / (MARLBOROUGH|CENTRAL OTAGO|(NAPA|SONOMA|BAROSSA|WILLAMETTE|OKANAGAN|COLUMBIA|UCO|MAIPO)( VALLEY| COUNTY| COAST)?|MENDOZA|LODI|PASO ROBLES|CALIFORNIA|MCLAREN VALE|COONAWARRA|STELLENBOSCH)$/;
const STYLE_WORD = /\b(RED|WHITE|ROSE|SPARKLING|PORT|PROSECCO|CAVA|CREMANT|BLEND)\b/;
const ESTATE = /^(CHATEAU|DOMAINE|DOM) /;
const SWEET_APPELLATION = /^(SAUTERNES|BARSAC) - /;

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
  style: WineStyle | null;
}

/** Where producers come first, only a bare grape or kind of wine is taken for a description. */
function isDescription(head: string, wine: string, producerFirst: boolean): boolean {
  const subjects = subjectsIn(head).filter(({ tier }) => tier !== "hint");
  if (!producerFirst) return subjects.length > 0 || STYLE_WORD.test(head) || ESTATE.test(wine);
  return (
    /^(VINTAGE )?PORT$|^SPARKLING/.test(head) ||
    subjects.some(({ name }) => foldText(head).startsWith(foldText(name)))
  );
}

/**
 * Reads a name in the form of BC's list. Canadian, sparkling and fortified wines are written
 * "PRODUCER - WINE". The rest are "GRAPE OR PLACE - BRAND", and the producer can't be cut from the brand.
 */
export function readableName(
  shouted: string,
  country: string,
  listedStyle: WineStyle | null,
): ReadableName {
  const style =
    listedStyle === "white" && SWEET_APPELLATION.test(shouted) ? "dessert" : listedStyle;
  const [, head, tail] = /^(.+?)(?: - ?|- )(.+)$/.exec(shouted.replace(/[–—]/g, "-")) ?? [];
  if (!head || !tail) return { name: titleCase(shouted), producer: "", region: "", style };

  const wine = tail.replaceAll(" - ", " ");
  const producerFirst = /^canada$/i.test(country) || style === "sparkling" || style === "fortified";
  if (!isDescription(head, wine, producerFirst)) {
    const name = `${titleCase(head)} ${titleCase(wine)}`;
    return { name, producer: producerFirst ? titleCase(head) : "", region: "", style };
  }
  const place = NEW_WORLD_REGION.exec(wine);
  const region = titleCase(place?.[1] ?? "");
  const name = `${titleCase(wine.slice(0, place?.index))} ${titleCase(head)}${region && `, ${region}`}`;
  return { name, producer: "", region: region || (findAppellation(head) ?? ""), style };
}
