import type { Wine } from "@wrs/schemas/wine";

export function StockSummary(_: { wine: Wine }): null {
  return null;
}
