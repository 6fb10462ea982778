import type { Generated } from "kysely";

export interface ScanningTables {
  submissions: {
    id: string;
    userId: string;
    photoKey: string | null;
    barcode: string | null;
    name: string;
    producer: string;
    vintage: number | null;
    state: Generated<"pending" | "approved" | "rejected">;
    wineId: number | null;
    createdAt: string;
  };
  scanCounts: { gtin: string; scans: number; lastScannedAt: string };
}
