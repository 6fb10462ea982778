import { nextTurnMs, priceAt } from "@wrs/rules/price/ageing";
import type { Price } from "@wrs/schemas/price";
import { useReducer } from "react";
import { useAtInstant } from "./use-at-instant";

/** Prices as they stand now. Their sales start and end on time, even on an open screen with no network. */
export function useCurrentPrices<T extends Price>(prices: readonly T[]): T[] {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const nowMs = Date.now();
  const current = prices.map((price) => priceAt(price, nowMs));
  useAtInstant(Math.min(...current.map(nextTurnMs)), redraw);
  return current;
}

export function useCurrentPrice<T extends Price>(price: T): T {
  return useCurrentPrices([price])[0]!;
}
