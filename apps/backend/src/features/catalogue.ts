import { retailerCommand } from "@/commands/retailer.command";
import { wineDetailRoutes } from "@/routes/wines.routes";
import { removeSampleCatalogue } from "@/seeds/remove-sample-catalogue";
import { loadSampleCatalogue } from "@/seeds/sample-catalogue";
import type { Feature } from "./feature";

export const catalogueFeature: Feature = {
  routes: [wineDetailRoutes],
  commands: [retailerCommand],
  loadSamples: loadSampleCatalogue,
  removeSamples: removeSampleCatalogue,
};
