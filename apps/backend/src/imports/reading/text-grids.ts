import { createReadStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { pipeline } from "node:stream";
import { SEPARATORS } from "@wrs/schemas/import-mapping";
import { CsvError, parse, type Options } from "csv-parse";
import { parse as parseText } from "csv-parse/sync";
import iconv from "iconv-lite";
import { chardet } from "jschardet";
import { Problem } from "@/utils/problem";
import { Ending, refuseSwallowedRows } from "./damage";
import { FIRST_ROWS, type Grid, type GridBatch, type GridRow } from "./grid";

const EXCEL_ENCODINGS = ["utf-8", "utf-16", "windows-1252"];
const NOT_TEXT =
  'This isn\'t a CSV, TSV or xlsx file, or it was saved as CSV for Macintosh or MS-DOS. Save it as "CSV UTF-8" or xlsx.';
const OPENING_BYTES = 256 * 1024;
const LENIENT: Options = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 16 * 2 ** 20,
};

interface TextFile {
  path: string;
  size: number;
  encoding: "utf8";
  opening: string;
  endsWithLineBreak: boolean;
}

async function openText(path: string): Promise<TextFile> {
  const bytes = await readFile(path);
  const size = bytes.length;
  // The first accent can come anywhere.
  const detected = chardet.detect(bytes, { includeEncodings: EXCEL_ENCODINGS, maxBytes: size });
  if (!detected.encoding) throw new Problem("invalid", NOT_TEXT);
  const encoding = detected.encoding as "utf8";
  const opening = iconv.decode(bytes.subarray(0, OPENING_BYTES), encoding);
  const endsWithLineBreak = /[\r\n]\0?$/.test(bytes.subarray(-2).toString("latin1"));
  return { path, size, encoding, opening, endsWithLineBreak };
}

/** Numbers rows by line, counting the line breaks inside quoted cells. */
function lineCounter(next: number): { number: (cells: string[]) => GridRow; next: () => number } {
  return {
    next: () => next,
    number(cells) {
      const line = next++;
      for (const cell of cells)
        if (cell.includes("\n") || cell.includes("\r")) next += cell.match(/\r\n?|\n/g)!.length;
      return { line, cells };
    },
  };
}

async function* batches(
  { path, size, encoding, endsWithLineBreak }: TextFile,
  delimiter: string,
  headerLine: number,
): AsyncIterable<GridBatch> {
  const file = createReadStream(path);
  const parser = parse({ ...LENIENT, delimiter, from_line: headerLine });
  const lines = lineCounter(headerLine);
  const ending = endsWithLineBreak ? undefined : new Ending();
  let width = 0;
  function rowOf(cells: string[]): GridRow {
    const row = lines.number(cells);
    if (row.line === headerLine) width = cells.length;
    else ending?.see(row);
    if (lines.next() > row.line + 1) refuseSwallowedRows(row, delimiter, width);
    return row;
  }

  pipeline(file, iconv.decodeWebStream(encoding) as never, parser, () => {});
  try {
    for await (const first of parser) {
      const rows: GridRow[] = [];
      for (let cells = first; cells; cells = parser.read()) rows.push(rowOf(cells));
      yield { rows, percent: Math.floor((100 * file.bytesRead) / size) };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Problem(
      "invalid",
      `A quotation mark opens on or after line ${lines.next()} and never closes. It is a stray one, or the file was cut short.`,
    );
  }
  ending?.refuseIfCut();
}

/** The text of a CSV or TSV file, split at each separator that it might use. */
export async function textGrids(path: string): Promise<Grid[]> {
  const text = await openText(path);
  return SEPARATORS.map((separator) => ({
    separator,
    firstRows: parseText(text.opening, {
      ...LENIENT,
      delimiter: separator,
      to: FIRST_ROWS,
      skip_records_with_error: true,
    }).map(lineCounter(1).number),
    batchesFrom: (line) => batches(text, separator, line),
  }));
}
