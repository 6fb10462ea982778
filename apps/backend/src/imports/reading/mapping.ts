import { stripVTControlCharacters } from "node:util";
import { readCount } from "@wrs/rules/imports/values";
import { foldText } from "@wrs/rules/text";
import {
  columnsOf,
  IMPORT_COLUMNS,
  type ColumnSource,
  type ImportColumn,
  type ImportKind,
  type Mapping,
  type RowFilter,
} from "@wrs/schemas/import-mapping";
import type { FileOutline } from "@wrs/schemas/imports";
import { Problem } from "@/utils/problem";
import { BC_DATE_COLUMNS, BC_PRICE_LIST, BC_UNUSED_HEADERS } from "./bc-price-list";
import { commonHeaders, headerKey, suggestColumns } from "./headers";
import { openSheet, type Sheet } from "./sheet";

/** A row's text under our column names; a blank cell is absent. */
export type Cells = Partial<Record<ImportColumn, string>>;

export interface MappedSheet extends Pick<FileOutline, "mapping" | "mappingSource" | "missing"> {
  sheet: Sheet;
  /** The headers that nothing reads. */
  ignored: string[];
  /** Those of them that look like one of our columns. */
  suggested: Partial<Record<ImportColumn, string>>;
}

const PLACEHOLDER = /^(#?n\/?a|null|none|nan|-+|[–—])$/i;
const UNTIDY = /[^ -~]|^[ =']| $| {2}/;
const PROSE: ImportColumn[] = ["text", "plain_summary", "image"];

function sourceOf(source: string | ColumnSource): ColumnSource {
  return typeof source === "string" ? { from: source } : source;
}

function headersIn({ columns, keep = [], skip = [] }: Mapping): string[] {
  return [...Object.values(columns).map(sourceOf), ...keep, ...skip].flatMap(
    ({ from = [] }) => from,
  );
}

/** Uses the mapping given; else the retailer's saved one or BC's, if it fits; and our own names for the rest. */
export async function openMapped(
  path: string,
  kind: ImportKind,
  given?: Mapping,
  saved?: Mapping,
  place = given?.header,
): Promise<MappedSheet> {
  const columns: string[] = columnsOf(kind);
  const unknown = Object.keys(given?.columns ?? {}).find((column) => !columns.includes(column));
  if (unknown)
    throw new Problem(
      "invalid",
      `The mapping fills "${unknown}", but ${kind} has only: ${columns.join(", ")}.`,
    );

  const published = kind === "prices" ? BC_PRICE_LIST : undefined;
  const known = [given, saved, published].flatMap((mapping) => (mapping ? headersIn(mapping) : []));
  const sheet = await openSheet(path, [...columns, ...known, ...commonHeaders(kind)], place);
  const headers = new Map(sheet.header.cells.map((header) => [headerKey(header), header]));
  const lacking = (mapping: Mapping): string | undefined =>
    headersIn(mapping).find((header) => !headers.has(headerKey(header)));
  const absent = given && lacking(given);
  if (absent !== undefined)
    throw new Problem("invalid", `The mapping reads "${absent}", but the file has no such header.`);

  const chosen = given ?? [saved, published].find((mapping) => mapping && !lacking(mapping));
  const names = [
    ...columns.map((column) => [column, column] as const),
    ...(published ? Object.entries(BC_DATE_COLUMNS) : []),
  ];
  const found = names.flatMap(([column, name]) => {
    const header = headers.get(headerKey(name));
    return header === undefined ? [] : [[column, header] as const];
  });
  // A saved mapping's header is found again by its names, as the next file may have it on another line.
  const mapping = {
    ...chosen,
    header: place,
    columns: { ...Object.fromEntries(found), ...chosen?.columns },
  };
  const read = new Set([...headersIn(mapping), ...BC_UNUSED_HEADERS, ""].map(headerKey));
  const ignored = sheet.header.cells.filter((header) => !read.has(headerKey(header)));
  // A review's "id" is its own, and seldom a retailer's SKU.
  const unmapped = columnsOf(kind).filter(
    (column) => !(column in mapping.columns) && (kind !== "reviews" || column !== "sku"),
  );
  return {
    sheet,
    ignored,
    suggested: suggestColumns(unmapped, ignored),
    mapping,
    mappingSource: !chosen || given ? "headers" : chosen === saved ? "saved" : "bc_price_list",
    missing: IMPORT_COLUMNS[kind].required.filter((column) => !(column in mapping.columns)),
  };
}

function tidy(cell: string, isProse = false): string {
  if (!UNTIDY.test(cell)) return cell;
  const text = (cell.includes("\x1b") ? stripVTControlCharacters(cell) : cell)
    .normalize()
    // In a name these stand for accents that another character set wrote, which must not vanish.
    .replace(/[\x80-\x9f]/g, isProse ? "" : "\ufffd")
    .replace(/(?!\s)\p{Cc}|[\u200b\ufeff]/gu, "")
    .trim();
  if (isProse) return text.replaceAll("\r\n", "\n");
  // Both are ways to make a spreadsheet keep digits as text.
  return text.replace(/\s+/g, " ").replace(/^="(.*)"$|^'(\d+)$/, "$1$2");
}

/** What is no count of cents is marked, so that it can't pass for dollars. */
function dollarsOf(text: string): string {
  const cents = readCount(text);
  return Number.isInteger(cents) ? (cents / 100).toFixed(2) : `${text} cents`;
}

/** Turns a row of the file into our columns, or into null when a filter leaves it out. */
export function compileMapping(
  { sheet, mapping }: MappedSheet,
  kind: ImportKind,
): (row: string[]) => Cells | null {
  const headers = sheet.header.cells.map(headerKey);
  function indexOf(header: string): number {
    const index = headers.indexOf(headerKey(header));
    if (headers.includes(headerKey(header), index + 1))
      throw new Problem("invalid", `Two columns are headed "${header}". Rename or remove one.`);
    return index;
  }

  function filterOf({ from, is, matches }: RowFilter): (row: string[]) => boolean {
    const index = indexOf(from);
    const values = is && new Set(is.map(foldText));
    const pattern = matches === undefined ? /./ : new RegExp(matches, "i");
    return (row) =>
      values ? values.has(foldText(row[index] ?? "")) : pattern.test(tidy(row[index] ?? ""));
  }

  function readerOf(column: ImportColumn, source: ColumnSource): (row: string[]) => string {
    const indexes = [source.from ?? []].flat().map(indexOf);
    const pattern = source.pattern && new RegExp(source.pattern, "i");
    const values =
      source.values &&
      new Map(Object.entries(source.values).map(([from, to]) => [foldText(from), to]));
    const isProse = PROSE.includes(column);
    const isOptional = (IMPORT_COLUMNS[kind].optional as readonly string[]).includes(column);
    return (row) => {
      let text = "";
      for (const index of indexes) text ||= tidy(row[index] ?? "", isProse);
      if (isOptional && text.length < 5 && PLACEHOLDER.test(text)) text = "";
      if (pattern) {
        const match = pattern.exec(text);
        text = match?.[1] ?? match?.[0] ?? "";
      }
      text = values?.get(foldText(text)) ?? text;
      if (source.cents && text) text = dollarsOf(text);
      return text || (source.default ?? "");
    };
  }

  const keep = (mapping.keep ?? []).map(filterOf);
  const skip = (mapping.skip ?? []).map(filterOf);
  const readers = Object.entries(mapping.columns).map(([name, source]) => {
    const column = name as ImportColumn;
    return { column, read: readerOf(column, sourceOf(source)) };
  });
  return (row) => {
    if (!keep.every((passes) => passes(row)) || skip.some((passes) => passes(row))) return null;
    const cells: Cells = {};
    for (const { column, read } of readers) cells[column] = read(row) || undefined;
    return cells;
  };
}
