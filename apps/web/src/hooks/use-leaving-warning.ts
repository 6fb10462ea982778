import { useEffect } from "react";

/** Asks before the tab closes or reloads and, in browsers that allow it, before Back. */
export function useLeavingWarning(wanted: boolean): void {
  useEffect(() => {
    if (!wanted) return;
    const listening = new AbortController();
    addEventListener("beforeunload", (event) => event.preventDefault(), listening);
    const askBeforeBack = (event: NavigateEvent): void => {
      const back = event.navigationType === "traverse" && event.cancelable;
      if (back && !confirm("Leave without saving what you typed?")) event.preventDefault();
    };
    window.navigation?.addEventListener("navigate", askBeforeBack, listening);
    return () => listening.abort();
  }, [wanted]);
}
