import type { WineStyle } from "@wrs/schemas/style";
import { splitListedName, type ListedName } from "./listed-name";
import { isShouted, readableName, titleCase } from "./readable-name";
import { remembered } from "./remembered";
import { readStyle, styleOf } from "./style";
import { mentionsIn, termNamed } from "./terms";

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

/** Makes a row's naming cells fit to show and to match. `vintageKey` is from the row's own column. */
export function describeWine(cells: WineCells, vintageKey: number, thisYear: number): Described {
  const given = styleIn(cells.style);
  const country = placeName(cells.country);
  const listed = splitListedName(cells.name, { vintageKey, style: given, thisYear });
  const readable = isShouted(listed.name) ? readableName(listed.name, country, given) : undefined;
  const name = readable?.name ?? listed.name;
  const region = placeName(cells.region) || (readable?.region ?? "");
  // Where one column gives both style and grape, the name may know better.
  const clues = cells.grape === cells.style ? { ofGrape: given } : { style: given };
  const namedGrapes = (): string =>
    mentionsIn(name, "grape")
      .map(({ spelling }) => spelling)
      .join(", ");
  return {
    ...listed,
    name,
    // Some lists slip the colour into this column.
    producer:
      (termNamed(cells.producer)?.type === "colour" ? "" : tidied(cells.producer)) ||
      (readable?.producer ?? ""),
    style: cells.style ? styleOf({ name, region, ...clues }) : null,
    country,
    region,
    grape: tidied(cells.grape) || namedGrapes() || null,
  };
}
