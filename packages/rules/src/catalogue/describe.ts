import type { WineStyle } from "@wrs/schemas/style";
import { splitListedName, type ListedName } from "./listed-name";
import { isShouted, readableName, titleCase } from "./readable-name";
import { remembered } from "./remembered";
import { isStill, readStyle, styleOf } from "./style";
import { piecesOf, termNamed, termsIn, type Term } from "./terms";

/** The cells of a file's row that say which wine it is. */
export type WineCells = Record<
  "name" | "producer" | "style" | "country" | "region" | "grape",
  string
>;

export interface Described extends ListedName {
  producer: string;
  /** Null unless a cell gives it, or the wine's kind overrules any. */
  style: WineStyle | null;
  country: string;
  region: string;
  grape: string | null;
}

const NO_VALUE = /^(n\/?a|none|null|unknown|other( .*)?|-+)$/i;

const styleIn = remembered(readStyle);
const tidied = remembered((cell) =>
  NO_VALUE.test(cell) ? "" : cell.length > 3 && isShouted(cell) ? titleCase(cell) : cell,
);
/** Every list's "Italie" and "Toscana" are shown as one. */
export const placeName = remembered((cell) => {
  const term = termNamed(cell);
  return term?.type === "place" ? term.name : tidied(cell);
});

/** Some lists slip the colour into this column. */
const producerIn = remembered((cell) => (termNamed(cell)?.type === "colour" ? "" : tidied(cell)));

/** A category such as "champagne-rose" or "porto-blanc" gives a colour that no style holds. */
const unusualColourIn = remembered((cell) => {
  const style = readStyle(cell);
  const isUnusual = (colour: Term): boolean =>
    colour.style === "rosé" || (colour.style === "white" && style === "fortified");
  return isStill(style) ? undefined : termsIn(cell, "colour").find(isUnusual);
});

function withColour(name: string, category: string): string {
  const colour = unusualColourIn(category);
  return colour && !termsIn(name).includes(colour) ? `${name} ${colour.name}` : name;
}

/** Makes a row's naming cells fit to show and to match. `vintageKey` is from the row's own column. */
export function describeWine(cells: WineCells, vintageKey: number, thisYear: number): Described {
  const given = styleIn(cells.style);
  const country = placeName(cells.country);
  const listed = splitListedName(cells.name, { vintageKey, style: given, thisYear });
  const readable = isShouted(listed.name) ? readableName(listed.name, country, given) : undefined;
  const name = withColour(readable?.name ?? listed.name, cells.style);
  const region = placeName(cells.region) || (readable?.region ?? "");
  // Where one column gives both style and grape, the name may know better.
  const fromGrape = cells.grape === cells.style;
  const pieces = piecesOf(name);
  const grapes = new Set<string>();
  for (const { term, spelling } of pieces) if (term?.type === "grape") grapes.add(spelling!);
  return {
    name,
    vintageKey: listed.vintageKey,
    sizeMl: listed.sizeMl,
    pack: listed.pack,
    producer: producerIn(cells.producer) || (readable?.producer ?? ""),
    style: cells.style
      ? styleOf(
          { name, region, style: fromGrape ? null : given, ofGrape: fromGrape ? given : null },
          pieces,
        )
      : null,
    country,
    region,
    grape: tidied(cells.grape) || [...grapes].join(", ") || null,
  };
}
