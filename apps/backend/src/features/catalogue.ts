import { retailerCommand } from "@/commands/retailer.command";
import { wineDetailRoutes } from "@/routes/wines.routes";
import type { Feature } from "./feature";

export const catalogueFeature: Feature = {
  routes: [wineDetailRoutes],
  commands: [retailerCommand],
};
