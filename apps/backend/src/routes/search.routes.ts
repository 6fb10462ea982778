import { regionsEndpoint, searchEndpoint } from "@wrs/schemas/search";
import { worthEndpoint } from "@wrs/schemas/worth";
import { productCodeOr422 } from "@/controllers/scan/scan.controller";
import { regionsLike, searchWines } from "@/controllers/wines/search.controller";
import { judgeWorth } from "@/controllers/wines/worth.controller";
import type { Router } from "./router";

const LIMITS = { rate: { name: "search", count: 600, seconds: 60 } };

export function searchRoutes({ on, services }: Router): void {
  on(searchEndpoint, ({ query }) => searchWines(services, query), LIMITS);
  on(
    regionsEndpoint,
    async ({ query }) => ({ items: await regionsLike(services, query.q) }),
    LIMITS,
  );
  on(worthEndpoint, ({ params, query: { province, gtin } }) =>
    judgeWorth(services, params.id, province, gtin ? productCodeOr422(gtin).gtin : undefined),
  );
}
