import { normaliseCode } from "@wrs/rules/barcode/normalise";
import { priceComparisonEndpoint } from "@wrs/schemas/price";
import { wineEndpoint } from "@wrs/schemas/wine";
import { comparePrices } from "@/controllers/price-comparison.controller";
import { wineById } from "@/controllers/wines.controller";
import { Problem } from "@/problem";
import type { Router } from "./router";

function storedCode(code: string | undefined): string | undefined {
  if (!code) return undefined;
  const reading = normaliseCode(code);
  if (!reading.ok) throw new Problem("invalid", reading.message, { gtin: reading.message });
  return reading.gtin;
}

export function wineDetailRoutes({ on, services }: Router): void {
  on(wineEndpoint, ({ params, query }) =>
    wineById(services, params.id, query.province, storedCode(query.gtin)),
  );
  on(priceComparisonEndpoint, ({ params, query }) =>
    comparePrices(services, params.id, query.province, storedCode(query.gtin)),
  );
}
