import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ScannedCode } from "@wrs/rules/barcode/scan-session";
import type { ScanAnswer } from "@wrs/schemas/scan";

const MAX_ANSWERED_SCANS = 30;

export interface RecentScan extends ScannedCode {
  gtin: string;
  /** A saved scan is waiting for a connection. */
  result: ScanAnswer["result"] | "saved";
  wineId?: string;
}

export const recentScansSlice = createSlice({
  name: "recentScans",
  initialState: [] as RecentScan[],
  reducers: {
    scanRecorded: (scans, { payload: scan }: PayloadAction<RecentScan>) =>
      [scan, ...scans.filter(({ gtin, code }) => gtin !== scan.gtin && code !== scan.code)].filter(
        ({ result }, place) => place < MAX_ANSWERED_SCANS || result === "saved",
      ),
    scansCleared: () => [],
  },
});

export const { scanRecorded, scansCleared } = recentScansSlice.actions;
