import { refreshSearchJob } from "@/controllers/search-index.controller";
import { searchRoutes } from "@/routes/search.routes";
import { stockRoutes } from "@/routes/stock.routes";
import { warmSearchJob } from "@/search/current-table";
import { loadSampleStores } from "@/seeds/sample-stores";
import type { Feature } from "./feature";

export const searchFeature: Feature = {
  routes: [searchRoutes, stockRoutes],
  jobs: [refreshSearchJob, warmSearchJob],
  loadSamples: loadSampleStores,
};
