import { bareCode } from "@wrs/rules/catalogue/sku";
import { readFileDate, type FileDate } from "@wrs/rules/imports/dates";
import { garblingOf } from "@wrs/rules/imports/garbled";
import type { DateOrder, ImportColumn } from "@wrs/schemas/import-mapping";
import type { z } from "zod";
import type { Cells } from "./mapping";

/** Rejects one row. It is no Error, because a stack for each of many rows is slow to make. */
export class Rejection {
  constructor(readonly reason: string) {}
}

/** Asks for the file's other dates to be looked at before the row is rejected. */
export class AmbiguousDate extends Rejection {}

/** What a row is read with. */
export interface RowContext {
  dateOrder?: DateOrder;
  warn: (reason: string) => void;
}

export function quoted(text: string): string {
  return `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;
}

/** Remembers the answers for values that repeat down a column. */
export function remembered<T>(read: (text: string) => T): (text: string) => T {
  const answers = new Map<string, T>();
  return (text) => {
    if (answers.has(text)) return answers.get(text) as T;
    if (answers.size >= 20_000) answers.clear();
    const answer = read(text);
    answers.set(text, answer);
    return answer;
  };
}

const NAMES = new Set<ImportColumn>([
  "name",
  "producer",
  "region",
  "country",
  "grape",
  "reviewer",
  "address",
]);

export function optionalText(cells: Cells, column: ImportColumn, maxLength = 200): string {
  const text = cells[column] ?? "";
  if (text.length > maxLength)
    throw new Rejection(`The ${column} is over ${maxLength} characters.`);
  const cause = NAMES.has(column) && garblingOf(text);
  if (cause) throw new Rejection(`The ${column} ${quoted(text)} has garbled accents. ${cause}`);
  return text;
}

export function requiredText(cells: Cells, column: ImportColumn, maxLength = 200): string {
  if (!cells[column]) throw new Rejection(`The ${column} is missing.`);
  return optionalText(cells, column, maxLength);
}

export function skuOf(cells: Cells): string {
  const sku = requiredText(cells, "sku", 80);
  if (/^\d[.,]\d+E\+\d+$/i.test(sku))
    throw new Rejection(`A spreadsheet rounded the sku ${quoted(sku)}, so its digits are lost.`);
  return bareCode(sku);
}

/** Applies the rule that the editor's forms use too. */
export function checked<S extends z.ZodType>(schema: S, value: unknown): z.output<S> {
  const { success, data, error } = schema.safeParse(value);
  if (!success) throw new Rejection(error.issues[0]?.message ?? "That value isn't valid.");
  return data;
}

const DATE_READERS = {
  unknown: remembered((text) => readFileDate(text)),
  dmy: remembered((text) => readFileDate(text, "dmy")),
  mdy: remembered((text) => readFileDate(text, "mdy")),
};

export function dateOf(
  cells: Cells,
  column: ImportColumn,
  { dateOrder }: RowContext,
): FileDate | undefined {
  const text = optionalText(cells, column, 60);
  if (!text) return undefined;
  const date = DATE_READERS[dateOrder ?? "unknown"](text);
  if (!date)
    throw new Rejection(`The ${column} ${quoted(text)} is not a date. Write it as 2027-01-31.`);
  if (date !== "ambiguous") return date;
  throw new AmbiguousDate(
    `The ${column} date ${quoted(text)} is ambiguous: it can be read in more than one order. Write dates as 2027-01-31, or give the date order.`,
  );
}
