import { regionsEndpoint, searchEndpoint } from "@wrs/schemas/search";
import { regionsLike, searchWines } from "@/controllers/wines/search.controller";
import type { Router } from "./router";

const LIMITS = { rate: { name: "search", count: 600, seconds: 60 } };

export function searchRoutes({ on, services }: Router): void {
  on(searchEndpoint, ({ query }) => searchWines(services, query), LIMITS);
  on(regionsEndpoint, async ({ query }) => ({ items: await regionsLike(services, query.q) }), LIMITS);
}
