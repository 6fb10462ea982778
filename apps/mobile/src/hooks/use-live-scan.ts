import {
  advanceScan,
  NEW_SCAN_SESSION,
  type ScanHint,
  type Sighting,
} from "@wrs/rules/barcode/scan-session";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import type { ScanFlow } from "./use-scan-flow";

interface LiveScan {
  hint: ScanHint;
  onFrame?: (sightings: Sighting[]) => void;
  /** Lets the bottle that was just read be read again. */
  rescan: () => void;
}

/** Feeds the camera's frames to the scanner's rules, and looks up the code that they settle on. */
export function useLiveScan(listening: boolean, { lookUp, lastGtin }: ScanFlow): LiveScan {
  const session = useRef(NEW_SCAN_SESSION);
  const [hint, setHint] = useState<ScanHint>("aim");

  function resume(): void {
    session.current = advanceScan(session.current, { type: "resume" });
  }
  useEffect(() => {
    resume();
    setHint("aim");
  }, [listening]);
  useEffect(() => {
    if (lastGtin)
      session.current = advanceScan(session.current, { type: "looked_up", gtin: lastGtin });
  }, [lastGtin]);

  function onFrame(sightings: Sighting[]): void {
    const before = session.current;
    session.current = advanceScan(before, { type: "frame", at: Date.now(), sightings });
    setHint(session.current.hint);
    const { accepted } = session.current;
    if (!accepted || before.accepted) return;
    notificationAsync(NotificationFeedbackType.Success).catch(() => {});
    AccessibilityInfo.announceForAccessibility("Barcode read");
    void lookUp(accepted).finally(resume);
  }

  return {
    hint,
    onFrame: listening ? onFrame : undefined,
    rescan: () => void (session.current = NEW_SCAN_SESSION),
  };
}
