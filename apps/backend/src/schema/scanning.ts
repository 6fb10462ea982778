import type { SubmissionState } from "@wrs/schemas/submission";
import type { Generated } from "kysely";

export interface ScanningTables {
  submissions: {
    id: string;
    userId: string;
    photoKey: string | null;
    barcode: string | null;
    name: string;
    producer: string;
    /** As on wines. */
    vintageKey: Generated<number>;
    state: Generated<SubmissionState>;
    /** The wine proposed while pending; the one linked once approved. */
    wineId: number | null;
    createdAt: string;
  };
  scanCounts: { gtin: string; scans: number; lastScannedAt: string };
  /** The wines that shoppers chose for unknown codes. The id is the choice's own, and names no one. */
  scanChoices: { id: string; gtin: string; wineId: number; chosenAt: string };
  /** One row, which tells a server that its shelves are out of date. */
  catalogueChanges: { count: number };
}
