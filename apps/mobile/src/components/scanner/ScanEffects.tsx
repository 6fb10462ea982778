import { isRetryable } from "@wrs/api-client/outcome";
import { useEffect } from "react";
import { useOnline } from "@/hooks/use-online";
import { lookUpCode } from "@/lib/scan-lookup";
import { showDone } from "@/lib/toasts";
import { prepareDecoder } from "@/platform/frame-reader";
import { store, usePhoneState } from "@/store/store";

// A stalled connection recovers without any event to say so.
const RETRY_MS = 10_000;

async function lookUpSavedScans(): Promise<void> {
  const saved = store.getState().recentScans.filter(({ result }) => result === "saved");
  for (const scan of saved.reverse()) {
    const outcome = await lookUpCode(scan);
    if (outcome.ok) {
      const name = outcome.data.result === "found" ? outcome.data.wine.name : "Your saved scan";
      showDone(`${name} is ready in Recent scans.`);
    } else if (isRetryable(outcome.error)) return;
  }
}

/** Readies the decoder before the first scan, and looks up the scans that were saved with no signal. */
export function ScanEffects(): null {
  const online = useOnline();
  const anySaved = usePhoneState(({ recentScans }) =>
    recentScans.some(({ result }) => result === "saved"),
  );
  useEffect(prepareDecoder, [online]);
  useEffect(() => {
    if (!online || !anySaved) return;
    let running: Promise<void> | undefined;
    const attempt = (): void =>
      void (running ??= lookUpSavedScans().finally(() => (running = undefined)));
    attempt();
    const timer = setInterval(attempt, RETRY_MS);
    return () => clearInterval(timer);
  }, [anySaved, online]);
  return null;
}
