import { nearestEndpoint, stockSummaryEndpoint, storeStockEndpoint } from "@wrs/schemas/store";
import { wineIdOf } from "@/catalogue/wine-rows";
import { nearestStores } from "@/controllers/stock/nearest.controller";
import { provinceStock, storesWithWine } from "@/controllers/stock/stock.controller";
import { originOf } from "@/controllers/stock/whereabouts";
import { Problem } from "@/utils/problem";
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
        await originOf(services.db, body),
      ),
    LIMITS,
  );
  on(
    nearestEndpoint,
    async ({ body }) => {
      const origin = await originOf(services.db, body);
      if (!origin) throw new Problem("invalid", "Share your location or enter a postal code.");
      return nearestStores(services, body.wineIds, origin);
    },
    LIMITS,
  );
}
