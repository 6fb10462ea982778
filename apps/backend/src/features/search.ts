import { refreshSearchJob } from "@/controllers/search-index.controller";
import { searchRoutes } from "@/routes/search.routes";
import { warmSearchJob } from "@/search/current-index";
import type { Feature } from "./feature";

export const searchFeature: Feature = {
  routes: [searchRoutes],
  jobs: [refreshSearchJob, warmSearchJob],
};
