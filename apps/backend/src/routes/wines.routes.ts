import { DONE } from "@wrs/schemas/endpoint";
import { reportMismatchEndpoint } from "@wrs/schemas/likeness";
import { priceComparisonEndpoint } from "@wrs/schemas/price";
import { wineEndpoint } from "@wrs/schemas/wine";
import { productCodeOr422 } from "@/controllers/scan/scan.controller";
import { reportMismatch } from "@/controllers/wines/mismatches.controller";
import { comparePrices } from "@/controllers/wines/price-comparison.controller";
import { wineById } from "@/controllers/wines/wines.controller";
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
  on(
    reportMismatchEndpoint,
    async ({ visitor, params, body }) => {
      await reportMismatch(services, params.id, body, visitor!);
      return DONE;
    },
    { rate: { name: "not-this-wine", count: 5, seconds: 60 } },
  );
}
