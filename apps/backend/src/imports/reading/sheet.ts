import { open } from "node:fs/promises";
import { foldText } from "@wrs/rules/text";
import { Problem } from "@/utils/problem";
import type { Grid, GridBatch, GridRow } from "./grid";

export const MAX_FILE_BYTES = 500 * 2 ** 20;
export const TOO_LARGE = "The file is over the limit of 500 MB. Split it into smaller files.";
const ZIP_SIGNATURE = "PK\x03\x04";

export interface Sheet {
  header: GridRow;
  firstRows: GridRow[];
  /** Starts with the header. */
  batches: () => AsyncIterable<GridBatch>;
}

/** Makes "Sale Price", "sale_price" and "salePrice" one header. */
export function headerKey(header: string): string {
  return foldText(header).replaceAll(" ", "");
}

async function gridsOf(path: string): Promise<Grid[]> {
  const file = await open(path).catch(() => {
    throw new Problem("not_found", `The file ${path} can't be opened.`);
  });
  try {
    const facts = await file.stat();
    if (!facts.isFile()) throw new Problem("invalid", `${path} is not a file.`);
    if (facts.size === 0) throw new Problem("invalid", "The file is empty.");
    if (facts.size > MAX_FILE_BYTES) throw new Problem("too_large", TOO_LARGE);
    const signature = (await file.read(Buffer.alloc(4))).buffer.toString("latin1");
    // The readers are large, and most commands need neither.
    return signature === ZIP_SIGNATURE
      ? await (await import("./workbook-grids")).workbookGrids(path)
      : await (await import("./text-grids")).textGrids(path, facts.size);
  } finally {
    await file.close();
  }
}

/** Finds the separator or worksheet, and the header: the first row with the most expected names, else the widest. */
export async function openSheet(path: string, expectedHeaders: string[]): Promise<Sheet> {
  const grids = await gridsOf(path);
  const expected = new Set(expectedHeaders.map(headerKey));
  const candidates = grids.flatMap((grid) =>
    grid.firstRows.map((header) => {
      const names = new Set(
        header.cells.filter((cell) => /^.{0,60}\p{L}.{0,60}$/u.test(cell)).map(headerKey),
      );
      const known = [...names].filter((name) => expected.has(name)).length;
      const firstRows = grid.firstRows.filter(
        ({ line, cells }) => line > header.line && cells.some(Boolean),
      );
      return { grid, header, firstRows, known: known > 1 ? known : 0, width: names.size };
    }),
  );
  const best = candidates.sort(
    (a, b) => b.known - a.known || b.width - a.width || b.firstRows.length - a.firstRows.length,
  )[0];
  if (!best?.width) throw new Problem("invalid", "The file has no header row.");
  const { grid, header, firstRows } = best;
  const rival = candidates.find(
    (other) =>
      other.grid.sheetName !== grid.sheetName &&
      other.known > 0 &&
      other.known === best.known &&
      other.firstRows.length > 0,
  );
  if (rival)
    throw new Problem(
      "invalid",
      `The sheets "${grid.sheetName}" and "${rival.grid.sheetName}" could each be the list. Join them, or hide all but one.`,
    );
  return {
    header,
    firstRows,
    batches: () => grid.batchesFrom(header.line),
  };
}
