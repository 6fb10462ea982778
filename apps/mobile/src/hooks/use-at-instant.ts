import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";

const LONGEST_TIMER_MS = 2 ** 31 - 1;

/** Acts once when an instant has come, or on return from the background, where timers stand still. */
export function useAtInstant(atMs: number, act: () => void): void {
  useEffect(() => {
    if (!Number.isFinite(atMs)) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = focusManager.subscribe(check);
    function check(): void {
      clearTimeout(timer);
      const waitMs = atMs - Date.now();
      if (waitMs > 0) {
        timer = setTimeout(check, Math.min(waitMs, LONGEST_TIMER_MS));
        return;
      }
      unsubscribe();
      act();
    }
    check();
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [act, atMs]);
}
