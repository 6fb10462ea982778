import { isAscii } from "node:buffer";
import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { buffer } from "node:stream/consumers";
import { CsvError, parse, type Options } from "csv-parse";
import { parse as parseText } from "csv-parse/sync";
import iconv from "iconv-lite";
import { chardet } from "jschardet";
import { Problem } from "@/utils/problem";
import { FIRST_ROWS, type Grid, type GridBatch, type GridRow } from "./grid";

const SEPARATORS = [",", ";", "\t", "|"];
const EXCEL_ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "windows-1252"];
const OPENING_BYTES = 256 * 1024;
const LENIENT: Options = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 16 * 2 ** 20,
};

/** The first accent can come anywhere, so the detector is shown every stretch that is not plain text. */
async function encodingOf(path: string): Promise<"utf8"> {
  const detector = new chardet.UniversalDetector({ includeEncodings: EXCEL_ENCODINGS });
  for await (const chunk of createReadStream(path))
    if (!isAscii(chunk) || chunk.includes(0)) detector.feed(chunk);
  const { encoding } = detector.close();
  if (encoding) return encoding.replace(/-sig/i, "") as "utf8";
  throw new Problem("invalid", "This isn't a CSV, TSV or xlsx file. Save it as one of those.");
}

/** Numbers rows by line, counting the line breaks inside quoted cells. */
function lineCounter(next: number): { number: (cells: string[]) => GridRow; next: () => number } {
  return {
    next: () => next,
    number(cells) {
      const line = next++;
      for (const cell of cells) if (cell.includes("\n")) next += cell.split("\n").length - 1;
      return { line, cells };
    },
  };
}

/** The text of a CSV or TSV file, split at each separator that it might use. */
export async function textGrids(path: string, size: number): Promise<Grid[]> {
  const encoding = await encodingOf(path);
  const opening = iconv.decode(
    await buffer(createReadStream(path, { end: OPENING_BYTES })),
    encoding,
  );

  async function* batches(delimiter: string, fromLine: number): AsyncIterable<GridBatch> {
    const file = createReadStream(path);
    const parser = parse({ ...LENIENT, delimiter, from_line: fromLine });
    const lines = lineCounter(fromLine);
    pipeline(file, iconv.decodeWebStream(encoding) as never, parser, () => {});
    try {
      for await (const first of parser) {
        const rows: GridRow[] = [];
        for (let cells = first; cells; cells = parser.read()) rows.push(lines.number(cells));
        yield { rows, percent: Math.floor((100 * file.bytesRead) / size) };
      }
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      throw new Problem(
        "invalid",
        `A quotation mark opens on or after line ${lines.next()} and never closes.`,
      );
    }
  }

  return SEPARATORS.map((delimiter) => ({
    firstRows: parseText(opening, {
      ...LENIENT,
      delimiter,
      to: FIRST_ROWS,
      skip_records_with_error: true,
    }).map(lineCounter(1).number),
    batchesFrom: (line) => batches(delimiter, line),
  }));
}
