import type { HeaderPlace } from "@wrs/schemas/import-mapping";

export interface GridRow {
  /** Where the row starts in the file, from 1. */
  line: number;
  cells: string[];
}

export interface GridBatch {
  rows: GridRow[];
  /** How much of the file has been read; 0 when that is unknown. */
  percent: number;
}

/** One way to see a file as rows: a sheet of a workbook, or text split at one separator. */
export interface Grid extends Omit<HeaderPlace, "line"> {
  firstRows: GridRow[];
  /** Reads the file again, from a row on. */
  batchesFrom: (line: number) => AsyncIterable<GridBatch>;
}

export const FIRST_ROWS = 40;
