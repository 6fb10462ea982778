import type { PackedShelf } from "@wrs/schemas/shelf";
import type { Wine } from "@wrs/schemas/wine";

/** One wine that a code opens. A code on two wines is two bottles. */
export interface ShelvedBottle {
  gtin: string;
  wine: Wine;
}

/** A scan parses one page, however large the shelf. */
const BOTTLES_PER_PAGE = 500;
/** A value that comes up this often is stored once for the whole shelf. */
const SHARED_FROM = 6;
const PRICE_FIELD = "price.";

type Row = Record<string, unknown>;
/** A number is a place among the shared values, and text is itself. Any other value is wrapped. */
type Cell = number | string | [unknown];
/** Like values side by side compress far better than whole wines. */
type Page = Record<string, Cell[]>;

function rowOf({ gtin, wine: { price, ...wine } }: ShelvedBottle): Row {
  const priced = Object.entries(price ?? {}).map(([field, value]) => [PRICE_FIELD + field, value]);
  return { ...wine, ...Object.fromEntries(priced), gtin, price: price && {} };
}

function wineOf({ gtin, ...row }: Row): Wine {
  const [wine, price]: [Row, Row] = [{}, {}];
  for (const [field, value] of Object.entries(row)) {
    if (field.startsWith(PRICE_FIELD)) price[field.slice(PRICE_FIELD.length)] = value;
    else wine[field] = value;
  }
  return { ...wine, price: wine.price && price } as Wine;
}

/** The bottles must be in the order of their codes. */
export function packShelf(bottles: readonly ShelvedBottle[]): PackedShelf {
  const rows = bottles.map(rowOf);
  const counts = new Map<string, number>();
  for (const value of rows.flatMap(Object.values)) {
    const text = JSON.stringify(value ?? null);
    counts.set(text, (counts.get(text) ?? 0) + 1);
  }
  const shared = [...counts.keys()]
    .filter((text) => counts.get(text)! >= SHARED_FROM)
    .sort((a, b) => counts.get(b)! - counts.get(a)!);
  const places = new Map(shared.map((text, place) => [text, place]));
  const cellOf = (value: unknown = null): Cell =>
    places.get(JSON.stringify(value)) ?? (typeof value === "string" ? value : [value]);

  const pages: PackedShelf["pages"] = [];
  for (let start = 0, end; start < rows.length; start = end) {
    end = start + BOTTLES_PER_PAGE;
    while (end < rows.length && rows[end]!.gtin === rows[end - 1]!.gtin) end++;
    const some = rows.slice(start, end);
    const fields = [...new Set(some.flatMap(Object.keys))];
    const page = fields.map((field) => [field, some.map((row) => cellOf(row[field]))]);
    pages.push({ from: bottles[start]!.gtin, text: JSON.stringify(Object.fromEntries(page)) });
  }
  return { shared: `[${shared.join()}]`, pages };
}

/** The place of the one page that could hold a code, from each page's first code, or -1. */
export function shelfPageOf(firstCodes: readonly string[], gtin: string): number {
  return firstCodes.filter((first) => first <= gtin).length - 1;
}

export function readShelfPage(pageText: string, sharedText: string): (gtin: string) => Wine[] {
  const page = JSON.parse(pageText) as Page;
  const shared = JSON.parse(sharedText) as unknown[];
  const valueOf = (cell: Cell): unknown =>
    typeof cell === "number" ? shared[cell] : typeof cell === "string" ? cell : cell[0];
  const rowAt = (place: number): Row =>
    Object.fromEntries(
      Object.entries(page).map(([field, cells]) => [field, valueOf(cells[place]!)]),
    );
  return (gtin) =>
    page.gtin!.flatMap((cell, place) => (valueOf(cell) === gtin ? wineOf(rowAt(place)) : []));
}
