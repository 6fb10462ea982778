import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ScannedCode } from "@wrs/rules/barcode/scan-session";
import type { ScanAnswer } from "@wrs/schemas/scan";

const MAX_ANSWERED_SCANS = 30;

export interface CodeScan extends ScannedCode {
  gtin: string;
  /** A saved scan is waiting for a connection. */
  result: ScanAnswer["result"] | "saved";
  wineId?: string;
}
export type RecentScan =
  CodeScan | { result: "label"; wineId: string; gtin?: undefined; code?: undefined };

function isSameBottle(a: RecentScan, b: RecentScan): boolean {
  return a.gtin ? a.gtin === b.gtin || a.code === b.code : !b.gtin && a.wineId === b.wineId;
}

export const recentScansSlice = createSlice({
  name: "recentScans",
  initialState: [] as RecentScan[],
  reducers: {
    scanRecorded: (scans, { payload: scan }: PayloadAction<RecentScan>) =>
      [scan, ...scans.filter((earlier) => !isSameBottle(scan, earlier))].filter(
        ({ result }, place) => place < MAX_ANSWERED_SCANS || result === "saved",
      ),
    scansCleared: () => [],
  },
});

export const { scanRecorded, scansCleared } = recentScansSlice.actions;
