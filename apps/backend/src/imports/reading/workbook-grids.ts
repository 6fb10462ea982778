import { readFile } from "node:fs/promises";
import { unzipSync } from "fflate";
import type { CellValue, SheetFilterInfo } from "hucre";
import { readXlsx, streamXlsxRows } from "hucre/xlsx";
import { Problem } from "@/utils/problem";
import { FIRST_ROWS, type Grid, type GridBatch, type GridRow } from "./grid";

const MAX_SHEETS = 20;
/** Sheets are streamed. The texts that they share are held, at about 15 times their size. */
const MAX_UNPACKED_MB = { sheets: 1000, texts: 40 };
/** Real lists unpack to between 5 and 30 times their size. */
const MAX_GROWTH = 100;
const MOST_THAT_DEFLATE_GROWS = 1032;
const MB = 2 ** 20;

function cellText(value: CellValue): string {
  // A cell's time is a wall clock in no zone, and may fall a hair short of its second.
  if (value instanceof Date)
    return new Date(value.getTime() + 500).toJSON()?.slice(0, 19) ?? "#DATE";
  // A spreadsheet keeps 15 digits; further ones are noise from binary fractions.
  return typeof value === "number" ? String(Number(value.toPrecision(15))) : String(value ?? "");
}

function unreadable(): never {
  throw new Problem("invalid", "This workbook can't be read. Save it again as xlsx or CSV.");
}

/** A sheet's length is not known until its end, so it gives no percentage. */
async function* batches(
  workbook: Buffer,
  sheet: number,
  fromLine: number,
): AsyncIterable<GridBatch> {
  try {
    for await (const { index, values } of streamXlsxRows(workbook, { sheet }))
      if (index + 1 >= fromLine)
        yield { rows: [{ line: index + 1, cells: values.map(cellText) }], percent: 0 };
  } catch {
    unreadable();
  }
}

/** Goes by the sizes that the archive states, at which the workbook reader stops unpacking. */
function refuseOversized(workbook: Buffer): void {
  const unpacked = { sheets: 0, texts: 0 };
  try {
    unzipSync(workbook, {
      filter({ name, size, originalSize }) {
        const part = /^xl\/(worksheets\/sheet|media\/)/.test(name) ? "sheets" : "texts";
        unpacked[part] += originalSize || size * MOST_THAT_DEFLATE_GROWS;
        return false;
      },
    });
  } catch {
    unreadable();
  }
  const { sheets, texts } = unpacked;
  const limit = [
    texts > MAX_UNPACKED_MB.texts * MB && `${MAX_UNPACKED_MB.texts} MB of distinct texts`,
    sheets > MAX_UNPACKED_MB.sheets * MB && `${MAX_UNPACKED_MB.sheets} MB of sheets`,
    sheets + texts > Math.max(2 * MB, MAX_GROWTH * workbook.length) &&
      `${MAX_GROWTH} times its size`,
  ].find(Boolean);
  if (limit)
    throw new Problem(
      "too_large",
      `Unpacked, this workbook is over the limit of ${limit}. Save it as CSV.`,
    );
}

async function visibleSheets(workbook: Buffer): Promise<SheetFilterInfo[]> {
  const sheets: SheetFilterInfo[] = [];
  // The filter sees every sheet, and by refusing them all keeps their rows unread.
  await readXlsx(workbook, { sheets: (sheet) => !sheets.push(sheet) }).catch(unreadable);
  return sheets.filter(({ hidden, veryHidden }) => !hidden && !veryHidden).slice(0, MAX_SHEETS);
}

export async function workbookGrids(path: string): Promise<Grid[]> {
  const workbook = await readFile(path);
  refuseOversized(workbook);
  const grids: Grid[] = [];
  for (const { index, name } of await visibleSheets(workbook)) {
    const firstRows: GridRow[] = [];
    for await (const { rows } of batches(workbook, index, 1))
      if (firstRows.push(...rows) >= FIRST_ROWS) break;
    grids.push({
      sheet: name,
      firstRows,
      batchesFrom: (line) => batches(workbook, index, line),
    });
  }
  return grids;
}
