import { sampleRoutes } from "@/routes/samples.routes";
import { wineDetailRoutes } from "@/routes/wines.routes";
import { removeSampleCatalogue } from "@/seeds/remove-sample-catalogue";
import { loadSampleCatalogue } from "@/seeds/sample-catalogue";
import type { Feature } from "./feature";

export const catalogueFeature: Feature = {
  routes: [wineDetailRoutes, sampleRoutes],
  loadSamples: loadSampleCatalogue,
  removeSamples: removeSampleCatalogue,
};
