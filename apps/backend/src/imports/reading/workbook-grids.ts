import { getWorksheets, getXlsxStream } from "xlstream";
import { Problem } from "@/problem";
import { FIRST_ROWS, type Grid, type GridBatch, type GridRow } from "./grid";

const MAX_SHEETS = 20;

interface SheetRow {
  raw: { arr: unknown[] };
  processedSheetSize: number;
  totalSheetSize: number;
}

/** A spreadsheet keeps 15 digits; further ones are noise from binary fractions. Dates stay serial numbers. */
function cellText(value: unknown): string {
  return typeof value === "number" ? String(Number(value.toPrecision(15))) : String(value ?? "");
}

function unreadable(): never {
  throw new Problem("invalid", "This workbook can't be read. Save it again as xlsx or CSV.");
}

async function* batches(
  filePath: string,
  sheet: number,
  fromLine: number,
): AsyncIterable<GridBatch> {
  let line = 0;
  try {
    const stream: AsyncIterable<SheetRow> = await getXlsxStream({
      filePath,
      sheet,
      encoding: "utf8",
    });
    for await (const { raw, processedSheetSize, totalSheetSize } of stream) {
      if (++line < fromLine) continue;
      const percent = Math.floor((100 * processedSheetSize) / totalSheetSize);
      yield { rows: [{ line, cells: Array.from(raw.arr, cellText) }], percent };
    }
  } catch {
    unreadable();
  }
}

export async function workbookGrids(filePath: string): Promise<Grid[]> {
  const sheets = await getWorksheets({ filePath }).catch(unreadable);
  const grids: Grid[] = [];
  for (const [sheet, { hidden }] of sheets.slice(0, MAX_SHEETS).entries()) {
    if (hidden) continue;
    const firstRows: GridRow[] = [];
    for await (const { rows } of batches(filePath, sheet, 1))
      if (firstRows.push(...rows) >= FIRST_ROWS) break;
    grids.push({ firstRows, batchesFrom: (line) => batches(filePath, sheet, line) });
  }
  return grids;
}
