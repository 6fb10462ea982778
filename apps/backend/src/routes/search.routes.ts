import { searchEndpoint } from "@wrs/schemas/search";
import { searchWines } from "@/controllers/wines/search.controller";
import type { Router } from "./router";

export function searchRoutes({ on, services }: Router): void {
  on(searchEndpoint, ({ query }) => searchWines(services, query), {
    rate: { name: "search", count: 600, seconds: 60 },
  });
}
