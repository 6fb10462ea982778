import type { WineStyle } from "@wrs/schemas/style";
import { foldText } from "../text";
import { remembered } from "./remembered";
import { countryOf, piecesOf, termsIn, type Piece, type Term } from "./terms";

/** A white port is fortified, and a rosé champagne is sparkling. */
const PRECEDENCE: WineStyle[] = ["fortified", "dessert", "sparkling", "rosé", "red", "white"];

/** Words of retailers' categories that are no kind of wine. */
const CATEGORY_WORDS: [WineStyle, RegExp][] = [
  ["fortified", /\b(fortifi(ed|e)|aperitif)\b/],
  ["dessert", /\b(dessert|fruit wine)\b/],
];

/** False for the styles that are no colour. */
export function isStill(style?: WineStyle | null): boolean {
  return style !== "fortified" && style !== "dessert" && style !== "sparkling";
}

/** The style that prevails among several that are given for one wine. */
export function prevailingStyle(styles: (WineStyle | null | undefined)[]): WineStyle | null {
  return PRECEDENCE.find((style) => styles.includes(style)) ?? null;
}

export const placesIn = remembered((cell) => termsIn(cell, "place"));

/** A still wine's place only hints at its colour. */
const isDecisive = ({ type, style }: Term): boolean =>
  type !== "grape" && (type !== "place" || !isStill(style));

/** The style that a word, a retailer's category or a grape names: "ROSE", "vin-rouge", "Port Wine", "Malbec". */
export function readStyle(cell: string): WineStyle | null {
  const terms = termsIn(cell);
  const words = foldText(cell);
  const named = [
    ...CATEGORY_WORDS.filter(([, pattern]) => pattern.test(words)).map(([style]) => style),
    ...terms.filter(isDecisive).map(({ style }) => style),
  ];
  return prevailingStyle(named) ?? terms.find(({ type }) => type === "grape")?.style ?? null;
}

/** "Port", "Rose" and "Red" may belong to the maker, whose name comes first. */
function tellingTerms(pieces: Piece[], ofGrape?: WineStyle | null): Term[] {
  const hasGrape = Boolean(ofGrape) || pieces.some(({ term }) => term?.type === "grape");
  const terms: Term[] = [];
  pieces.forEach(({ term }, at) => {
    if (!term) return;
    const beforeAWord = pieces[at + 1] && !pieces[at + 1]!.term;
    const amongWords = term.style === "rosé" && hasGrape && !pieces[at - 1]?.term;
    const everyday = term.type === "colour" || term.name === "Port";
    if (!(everyday && beforeAWord && (at === 0 || amongWords))) terms.push(term);
  });
  return terms;
}

export interface StyleClues {
  name: string;
  region?: string;
  /** From the list's own column. */
  style?: WineStyle | null;
  /** That of its grape. */
  ofGrape?: WineStyle | null;
}

/**
 * A list's colour stands unless the wine is a dessert wine by name, as Icewine and Sauternes are.
 * Without one the name tells, and then the grape: "Brut Rosé of Pinot Noir" is no red.
 */
export function styleOf(
  { name, region = "", style, ofGrape }: StyleClues,
  pieces = piecesOf(name),
): WineStyle | null {
  const named = tellingTerms(pieces, ofGrape);
  const decisive = [...named, ...placesIn(region)].filter(isDecisive).map((term) => term.style);
  if (style) return style !== "fortified" && decisive.includes("dessert") ? "dessert" : style;
  const told = prevailingStyle([...decisive, isStill(ofGrape) ? null : ofGrape]);
  if (told && told !== "red" && told !== "white") return told;
  const grape = ofGrape ?? named.find(({ type }) => type === "grape")?.style;
  // "White Pinot Noir" is white, and "Red Brick Chardonnay" too.
  return (named.at(-1)?.type === "colour" && pieces.at(-1)!.term ? told : null) ?? grape ?? told;
}

/** The last resort: what the place that a name gives mostly makes. */
export function usualStyleOf(name: string, country?: Term | string): WineStyle | null {
  return (
    termsIn(name, "place").find(
      (place) => place.style && (!country || countryOf(place) === country),
    )?.style ?? null
  );
}
