import { nearestEndpoint, stockSummaryEndpoint, storeStockEndpoint } from "@wrs/schemas/store";
import { nearestStores } from "@/controllers/nearest.controller";
import { provinceStock, storesWithWine } from "@/controllers/stock.controller";
import { wineIdOf } from "@/controllers/wine-rows.controller";
import { Problem } from "@/problem";
import { originOf } from "@/whereabouts";
import type { Router } from "./router";

const LIMITS = { rate: { name: "stores", count: 120, seconds: 60 } };

export function stockRoutes({ on, services }: Router): void {
  on(stockSummaryEndpoint, async ({ params, query }) =>
    provinceStock(services, await wineIdOf(services.db, params.id), query.province),
  );
  on(
    storeStockEndpoint,
    async ({ params, body }) =>
      storesWithWine(
        services,
        await wineIdOf(services.db, params.id),
        body.province,
        originOf(body),
      ),
    LIMITS,
  );
  on(
    nearestEndpoint,
    ({ body }) => {
      const origin = originOf(body);
      if (!origin) throw new Problem("invalid", "Share your location or enter a postal code.");
      return nearestStores(services, body.wineIds, origin);
    },
    LIMITS,
  );
}
