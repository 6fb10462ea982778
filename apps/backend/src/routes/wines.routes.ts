import { priceComparisonEndpoint } from "@wrs/schemas/price";
import { wineEndpoint } from "@wrs/schemas/wine";
import { comparePrices } from "@/controllers/price-comparison.controller";
import { productCodeOr422 } from "@/controllers/scan.controller";
import { wineById } from "@/controllers/wines.controller";
import type { Router } from "./router";

function storedCode(code: string | undefined): string | undefined {
  return code ? productCodeOr422(code).gtin : undefined;
}

export function wineDetailRoutes({ on, services }: Router): void {
  on(wineEndpoint, ({ params, query }) =>
    wineById(services, params.id, query.province, storedCode(query.gtin)),
  );
  on(priceComparisonEndpoint, ({ params, query }) =>
    comparePrices(services, params.id, query.province, storedCode(query.gtin)),
  );
}
