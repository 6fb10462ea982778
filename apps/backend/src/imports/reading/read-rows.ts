import { readFileDate } from "@wrs/rules/imports/dates";
import type { DateOrder, ImportColumn, ImportKind } from "@wrs/schemas/import-mapping";
import { Problem } from "@/utils/problem";
import type { ImportTally } from "../tally";
import { AmbiguousDate, Rejection, type RowContext } from "./fields";
import { compileMapping, type Cells, type MappedSheet } from "./mapping";

const DATE_COLUMNS: ImportColumn[] = [
  "sale_starts",
  "sale_ends",
  "price_starts",
  "price_ends",
  "published",
  "updated",
];

const MOST_HEADERS_NAMED = 60;

export type RowReader<Row> = (cells: Cells, context: RowContext) => Row | Promise<Row>;

export interface RowBatch<Row> {
  rows: (Row & { line: number })[];
  percent: number;
}

export interface MappedFile {
  columns: string[];
  /** Reads the file from its start. Rows that are left out or refused go to the tally. */
  read: <Row extends object>(
    readRow: RowReader<Row>,
    tally: ImportTally,
  ) => AsyncIterable<RowBatch<Row>>;
}

function listed(headers: string[], { suggested }: MappedSheet): string {
  const guesses = new Map(Object.entries(suggested).map(([column, header]) => [header, column]));
  const named = headers
    .slice(0, MOST_HEADERS_NAMED)
    .map(
      (header) =>
        header.slice(0, 40) + (guesses.has(header) ? ` (perhaps ${guesses.get(header)})` : ""),
    );
  return named.join(", ") + (headers.length > named.length ? ", …" : "");
}

export function mappedFile(
  mapped: MappedSheet,
  kind: ImportKind,
  givenOrder?: DateOrder,
): MappedFile {
  const { sheet, mapping, missing } = mapped;
  const header = sheet.header.cells;
  if (missing.length > 0)
    throw new Problem(
      "invalid",
      `The file has no column for ${missing.join(", ")}. Its headers are: ${listed(header, mapped)}. Rename them, or give a mapping.`,
    );
  const toCells = compileMapping(mapped, kind);
  // Some programs end every row with a separator. Any other extra cell is a value that was split in two.
  const padded =
    sheet.firstRows.length > 1 &&
    sheet.firstRows.every(({ cells }) => cells.length > header.length && !cells.at(-1));
  const width = header.length + (padded ? 1 : 0);
  const lastNamed = header.findLastIndex(Boolean);

  /** The order that the file's unmistakable dates agree on. */
  async function provenOrder(): Promise<DateOrder | undefined> {
    const orders = new Set<DateOrder>();
    for await (const { rows } of sheet.batches()) {
      for (const cells of rows.map((row) => toCells(row.cells))) {
        for (const column of DATE_COLUMNS) {
          const date = cells?.[column] && readFileDate(cells[column].slice(0, 60));
          if (date && date !== "ambiguous" && date.proves) orders.add(date.proves);
        }
      }
    }
    return orders.size === 1 ? [...orders][0] : undefined;
  }

  let dateOrder = givenOrder ?? mapping.dateOrder;
  let orderSought = false;

  async function* read<Row extends object>(
    readRow: RowReader<Row>,
    tally: ImportTally,
  ): AsyncIterable<RowBatch<Row>> {
    if (mapped.ignored.length > 0)
      tally.warn(
        sheet.header.line,
        `These columns were ignored: ${listed(mapped.ignored, mapped)}.`,
      );
    const warnings: string[] = [];
    const context: RowContext = { dateOrder, warn: (reason) => warnings.push(reason) };
    for await (const batch of sheet.batches()) {
      const rows: RowBatch<Row>["rows"] = [];
      for (let index = 0; index < batch.rows.length; index++) {
        const { line, cells: raw } = batch.rows[index]!;
        if (raw.every((cell) => !cell.trim()) || header.every((name, at) => name === raw[at]))
          continue;
        const cells = toCells(raw);
        warnings.length = 0;
        try {
          if (raw.length > width || raw.findLastIndex(Boolean) > lastNamed)
            throw new Rejection(
              "The row has more cells than the header. Put quotes around a value that holds the separator.",
            );
          if (!cells) {
            tally.skipped++;
            continue;
          }
          const row = readRow(cells, context);
          rows.push(Object.assign(row instanceof Promise ? await row : row, { line }));
          for (const reason of warnings) tally.warn(line, reason);
        } catch (error) {
          if (!(error instanceof Rejection)) throw error;
          if (error instanceof AmbiguousDate && !orderSought) {
            orderSought = true;
            context.dateOrder = dateOrder = await provenOrder();
            index--;
          } else tally.reject(line, error.reason, cells);
        }
      }
      yield { rows, percent: batch.percent };
    }
  }
  return { columns: Object.keys(mapping.columns), read };
}
