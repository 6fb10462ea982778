import { focusManager } from "@tanstack/react-query";
import { priceAt } from "@wrs/rules/price/ageing";
import type { Price } from "@wrs/schemas/price";
import { useEffect, useReducer } from "react";

const LONGEST_TIMER_MS = 2 ** 31 - 1;

/** A price as it stands now. Its sale ends on time, even on an open screen with no network. */
export function useCurrentPrice(price: Price): Price {
  const [redraws, redraw] = useReducer((count: number) => count + 1, 0);
  const current = priceAt(price, Date.now());
  const { offerEndsAt } = current;

  useEffect(() => {
    if (!offerEndsAt) return;
    const timer = setTimeout(
      redraw,
      Math.min(Date.parse(offerEndsAt) - Date.now(), LONGEST_TIMER_MS),
    );
    // Timers stand still while the app is in the background.
    const unsubscribe = focusManager.subscribe(redraw);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [offerEndsAt, redraws]);

  return current;
}
