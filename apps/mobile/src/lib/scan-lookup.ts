import type { Outcome } from "@wrs/api-client/outcome";
import type { ScannedCode } from "@wrs/rules/barcode/scan-session";
import type { Province } from "@wrs/schemas/province";
import { scanEndpoint, type ScanAnswer } from "@wrs/schemas/scan";
import { endpointKey } from "@/hooks/use-endpoint";
import { primeWine } from "@/hooks/use-wine";
import { choiceOutdated } from "@/store/own-choices";
import { scanRecorded } from "@/store/recent-scans";
import { store } from "@/store/store";
import { callApi } from "./api";
import { queryClient } from "./query-client";

export function recordAnswer(scanned: ScannedCode, answer: ScanAnswer, province: Province): void {
  const { gtin, result } = answer;
  const wine = answer.result === "found" ? answer.wine : undefined;
  if (answer.result === "unknown")
    // Submit Wine reads the suggestions from here, with no second request.
    queryClient.setQueryData(
      endpointKey(scanEndpoint, { query: { code: gtin, province } }),
      answer,
    );
  else {
    // Keeping every wine of a shared code lets the phone ask the same question with no signal.
    for (const each of answer.result === "found" ? [answer.wine] : answer.wines)
      primeWine(each, province, gtin);
    store.dispatch(choiceOutdated(gtin));
  }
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
