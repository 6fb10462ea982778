import type { FeedKey } from "@wrs/schemas/feeds";
import type { ImportKind } from "@wrs/schemas/import-mapping";
import type { HoldReason, ImportRun, IssueLevel } from "@wrs/schemas/imports";
import type { WineStyle } from "@wrs/schemas/style";
import type { Generated, Selectable } from "kysely";
import type { Flag, Keyed, Versioned } from "./columns";
import type { PriceTables } from "./prices";

/** The wine that a row of a file names. */
export interface NamedWine {
  nameKey: string;
  style: WineStyle | null;
  name: string;
  producer: string;
  vintageKey: number;
  country: string;
  region: string;
  grape: string | null;
  gtin: string | null;
  otherGtins: string | null;
  /** Null only in a row that the first release held. */
  listedAs: string | null;
}

export type PriceRow = NamedWine &
  Omit<
    Selectable<PriceTables["listings"]>,
    "id" | "retailerId" | "wineId" | "addedGtins" | "delistedOn" | "version"
  >;

/** parkedStock and the other undo tables are reached only through imports/saving. */
export interface ImportTables {
  importRuns: Keyed &
    Pick<ImportRun, "kind" | "fileName" | "origin" | "state" | "startedAt" | "error"> & {
      retailerId: number | null;
      dryRun: Flag;
      rowsRead: Generated<number>;
      percent: Generated<number>;
      /** The last sign of life from the process that runs it. */
      heardAt: string;
      summary: string | null;
      needsConfirmation: Generated<Flag>;
      undoable: Generated<Flag>;
      /** Orders the runs that can be undone. Ids go by when they started. */
      savedOrder: Generated<number>;
      /** The day of a price list that was declared complete. */
      completeOn: string | null;
      /** How many listings or counts the retailer had before a complete file. Cleared by a confirmed clearance. */
      countBefore: number | null;
    };
  importIssues: {
    importId: number;
    level: IssueLevel;
    position: number;
    line: number;
    reason: string;
  };
  importMappings: { retailerId: number; kind: ImportKind; mapping: string };
  feeds: Versioned & {
    retailerId: number;
    kind: FeedKey["kind"];
    url: string;
    everyMinutes: number;
    complete: Flag;
    nextFetchAt: string;
    lastRunId: string | null;
    /** Fetches since the last that succeeded. */
    failures: Generated<number>;
  };
  /** Price rows that wait for an editor. */
  heldRows: PriceRow & {
    retailerId: number;
    uuid: string;
    reason: HoldReason;
    dismissed: Flag;
    /** The fields that its file had no column for, joined by commas. */
    lacking: Generated<string>;
  };
  /** The fields that editors have set by hand. */
  corrections: {
    tableName: "listings" | "reviews" | "stores";
    rowId: number;
    field: string;
    /** The value that the editor replaced. */
    filed: string | null;
    /** The row's version after the edit. */
    version: number;
  };
  /** Price rows that wait for their day. The row and what was asked are JSON. */
  upcomingPrices: {
    retailerId: number;
    startsOn: string;
    sku: string;
    line: number;
    priceRow: string | null;
    request: string;
  };
  undoLabels: { importId: number; uuid: string };
}
