import type { Outcome } from "@wrs/api-client/outcome";
import type { ScannedCode } from "@wrs/rules/barcode/scan-session";
import type { Province } from "@wrs/schemas/province";
import { scanEndpoint, type ScanAnswer } from "@wrs/schemas/scan";
import { primeWine } from "@/hooks/use-wine";
import { scanRecorded } from "@/store/recent-scans";
import { store } from "@/store/store";
import { callApi } from "./api";

export function recordAnswer(scanned: ScannedCode, answer: ScanAnswer, province: Province): void {
  const { gtin, result } = answer;
  const wine = answer.result === "found" ? answer.wine : undefined;
  if (wine) primeWine(wine, province, gtin);
  store.dispatch(scanRecorded({ ...scanned, gtin, result, wineId: wine?.id }));
}

/** Asks the backend, and adds its answer to the recent scans. */
export async function lookUpCode(
  { code, format }: ScannedCode,
  timeoutMs?: number,
): Promise<Outcome<ScanAnswer>> {
  const { province } = store.getState().preferences;
  const outcome = await callApi(scanEndpoint, { query: { code, format, province } }, { timeoutMs });
  if (outcome.ok) recordAnswer({ code, format }, outcome.data, province);
  return outcome;
}
