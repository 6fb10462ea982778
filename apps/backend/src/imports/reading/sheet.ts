import { open } from "node:fs/promises";
import type { HeaderPlace } from "@wrs/schemas/import-mapping";
import { Problem } from "@/utils/problem";
import type { Grid, GridBatch, GridRow } from "./grid";
import { headerKey } from "./headers";

export const MAX_FILE_BYTES = 500 * 2 ** 20;
export const TOO_LARGE = "The file is over the limit of 500 MB. Split it into smaller files.";
const ZIP_SIGNATURE = "PK\x03\x04";

export interface Sheet {
  grid: Grid;
  /** A workbook's visible sheets. */
  sheetNames: string[];
  header: GridRow;
  firstRows: GridRow[];
  /** Starts with the header. */
  batches: () => AsyncIterable<GridBatch>;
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
      : await (await import("./text-grids")).textGrids(path);
  } finally {
    await file.close();
  }
}

/** Short, with a letter, and not a piece of a row that was split at the wrong separator. */
function isLabel(cell: string): boolean {
  return cell.length <= 120 && /\p{L}/u.test(cell) && !/^"|[,;\t|].*[,;\t|]|[,;\t|]"/.test(cell);
}

interface Candidate {
  grid: Grid;
  header: GridRow;
  firstRows: GridRow[];
  /** How many of its names are expected; one alone may be chance, as may any in a row that is split wrongly. */
  known: number;
  /** Whether it holds labels only, over most of its width, as a title or a row of data seldom does. */
  allLabels: boolean;
  /** Its labels, times the rows below that fit under them. */
  support: number;
}

function candidateOf(grid: Grid, header: GridRow, expected: Set<string>): Candidate {
  const width = header.cells.length;
  const filled = header.cells.filter(Boolean);
  const labels = filled.filter(isLabel).map(headerKey);
  const known = new Set(labels.filter((name) => expected.has(name))).size;
  const separatorsLeft = filled.join("").match(/[,;\t|]/g)?.length ?? 0;
  const firstRows = grid.firstRows.filter(
    ({ line, cells }) => line > header.line && cells.some(Boolean),
  );
  const fitting = firstRows.filter(
    ({ cells }) => cells.length > width / 2 && cells.findLastIndex(Boolean) < width,
  );
  return {
    grid,
    header,
    firstRows,
    known: known > 1 && separatorsLeft < width ? known : 0,
    allLabels:
      labels.length === filled.length &&
      labels.length > Math.max(1, width / 2) &&
      fitting.length > firstRows.length / 2,
    support: new Set(labels).size * (fitting.length + 1),
  };
}

/** Finds the separator or worksheet, and the header, in so far as `place` does not give them. */
export async function openSheet(
  path: string,
  expectedHeaders: string[],
  place: HeaderPlace = {},
): Promise<Sheet> {
  const grids = await gridsOf(path);
  const expected = new Set(expectedHeaders.map(headerKey));
  const candidates = grids
    .filter(({ sheet }) => !sheet || sheet === (place.sheet ?? sheet))
    .filter(({ separator }) => !separator || separator === (place.separator ?? separator))
    .flatMap((grid) =>
      grid.firstRows
        .filter(({ line, cells }) => line === (place.line ?? line) && cells.some(Boolean))
        .map((header) => candidateOf(grid, header, expected)),
    );
  const [best] = candidates.sort(
    (a, b) => b.known - a.known || +b.allLabels - +a.allLabels || b.support - a.support,
  );
  if (!best)
    throw new Problem(
      "invalid",
      `The file has no header row${place.line ? ` on line ${place.line}` : ""}.`,
    );
  const { grid, header, firstRows } = best;
  const rival = candidates.find(
    (other) =>
      other.grid.sheet !== grid.sheet &&
      other.known > 0 &&
      other.known === best.known &&
      other.firstRows.length > 0,
  );
  if (rival)
    throw new Problem(
      "invalid",
      `The sheets "${grid.sheet}" and "${rival.grid.sheet}" could each be the list. Join them, or hide all but one.`,
    );
  return {
    grid,
    sheetNames: grids.flatMap(({ sheet }) => sheet ?? []),
    header,
    firstRows,
    batches: () => grid.batchesFrom(header.line),
  };
}
