import { isRetryable } from "@wrs/api-client/outcome";
import { reportChoiceEndpoint, type ScanAnswer } from "@wrs/schemas/scan";
import { useEffect, useState } from "react";
import { useOnline } from "@/hooks/use-online";
import { useShelfUpdates } from "@/hooks/use-shelf-updates";
import { callApi } from "@/lib/api";
import { lookUpCode } from "@/lib/scan-lookup";
import { showDone } from "@/lib/toasts";
import { prepareDecoder } from "@/platform/frame-reader";
import { choiceOutdated, choiceReported } from "@/store/own-choices";
import { store, usePhoneState } from "@/store/store";

// A stalled connection recovers without any event to say so.
const RETRY_MS = 10_000;
/** The first screen has the connection to itself for this long. */
const SHELF_DELAY_MS = 3000;

function newsOf(answer: ScanAnswer): string {
  if (answer.result === "found") return `${answer.wine.name} is ready in Recent scans.`;
  return answer.result === "choose"
    ? "Several wines share the barcode you saved. Choose yours in Recent scans."
    : "We don't know the barcode you saved. Look for its wine from Recent scans.";
}

async function lookUpSavedScans(): Promise<void> {
  for (const scan of [...store.getState().recentScans].reverse()) {
    if (scan.result !== "saved") continue;
    const outcome = await lookUpCode(scan);
    if (!outcome.ok && isRetryable(outcome.error)) return;
    if (outcome.ok && !store.getState().ownChoices[scan.gtin]?.wineId)
      showDone(newsOf(outcome.data));
  }
}

async function reportChoices(): Promise<void> {
  for (;;) {
    const choice = Object.values(store.getState().ownChoices).find(({ reported }) => !reported);
    if (!choice) return;
    const { id, gtin, wineId } = choice;
    const outcome = await callApi(reportChoiceEndpoint, { params: { id }, body: { gtin, wineId } });
    if (!outcome.ok && isRetryable(outcome.error)) return;
    const gone = !outcome.ok && outcome.error.code === "not_found";
    store.dispatch(gone ? choiceOutdated(gtin) : choiceReported(choice));
  }
}

function useRepeated(work: () => Promise<void>, due: boolean): void {
  useEffect(() => {
    if (!due) return;
    let running: Promise<void> | undefined;
    const attempt = (): void => void (running ??= work().finally(() => (running = undefined)));
    attempt();
    const timer = setInterval(attempt, RETRY_MS);
    return () => clearInterval(timer);
  }, [due, work]);
}

/** Readies the decoder and the shelf before they are needed, and sends what waited for a signal. */
export function ScanEffects(): null {
  const online = useOnline();
  const anySaved = usePhoneState(({ recentScans }) =>
    recentScans.some(({ result }) => result === "saved"),
  );
  const anyUnreported = usePhoneState(({ ownChoices }) =>
    Object.values(ownChoices).some(({ reported }) => !reported),
  );
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SHELF_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  useEffect(prepareDecoder, [online]);
  useShelfUpdates(settled);
  useRepeated(lookUpSavedScans, online && anySaved);
  useRepeated(reportChoices, online && anyUnreported);
  return null;
}
