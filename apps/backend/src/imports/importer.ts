import type { DateOrder, ImportColumn, ImportKind, Mapping } from "@wrs/schemas/import-mapping";
import type { ImportRun } from "@wrs/schemas/imports";
import type { Services } from "@/services";
import type { MappedFile, RowBatch } from "./reading/read-rows";
import type { Journal } from "./saving/journal";
import type { ColumnTypes, Workspace } from "./saving/workspace";
import type { ImportTally } from "./tally";

export interface ImportRetailer {
  id: number;
  timeZone: string;
}

/** What was asked for. It is plain data, so that it can be sent to another thread. */
export interface ImportRequest {
  runId: string;
  kind: ImportKind;
  origin: ImportRun["origin"];
  fileName: string;
  retailer?: ImportRetailer;
  mapping?: Mapping;
  dateOrder?: DateOrder;
  asOf?: string;
  dryRun?: boolean;
  complete?: boolean;
  confirmDelisting?: boolean;
  acceptJumps?: boolean;
  /** Fields that the rows have no column for. A file's are found from its header. */
  lacking?: string[];
}

/** One import under way. */
export interface RunningImport extends ImportRequest {
  services: Services;
  space: Workspace;
  tally: ImportTally;
  /** At the retailer, where there is one. */
  today: string;
  /** The file's mapping reads its price as cents. */
  pricedInCents?: boolean;
}

/** What one kind of file adds to the pipeline. Its rows are read into the temporary table `staged`. */
export interface Importer<Row> {
  columns: ColumnTypes<Row>;
  /** The column behind each field that a stored row keeps when the file has no such column. */
  optional?: Partial<Record<keyof Row, ImportColumn>>;
  read: (file: MappedFile, run: RunningImport, path: string) => AsyncIterable<RowBatch<Row>>;
  /** Runs for each batch that is staged. */
  stage?: (rows: RowBatch<Row>["rows"], run: RunningImport) => Promise<void>;
  /** Work on the staged rows alone, done before the catalogue is locked. */
  prepare?: (run: RunningImport) => Promise<void>;
  save: (run: RunningImport, journal: Journal) => Promise<void>;
  /** Work that can't be part of a transaction. */
  finish?: (run: RunningImport, journal: Journal) => Promise<void>;
}

/** The requests for prices, barcodes, stores and stock are checked for a retailer when they are made. */
export function retailerOf({ retailer }: ImportRequest): ImportRetailer {
  if (!retailer) throw new Error("This kind of import needs a retailer.");
  return retailer;
}
