import type { Settings } from "@/settings";

/** How one database engine is copied to a file and back. */
export interface Snapshots {
  file: string;
  /** A consistent copy, taken while servers write. */
  save: (settings: Settings, path: string) => Promise<void>;
  /** Whole or not at all. What the database held goes to `asidePath`. */
  load: (settings: Settings, path: string, asidePath: string) => Promise<void>;
  /** A saved file's rows, as text. None where the file or the table can't be read. */
  rows: <Column extends string>(
    settings: Settings,
    path: string,
    table: string,
    columns: Column[],
  ) => Promise<Record<Column, string | null>[]>;
}

export const STILL_SERVING = "A server or an import is using the database. Stop it, then restore.";
