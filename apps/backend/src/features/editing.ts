import { examineNewFamilies } from "@/controllers/editing/duplicates.controller";
import { editingRoutes } from "@/routes/editing.routes";
import { wineEditingRoutes } from "@/routes/wine-editing.routes";
import type { Feature } from "./feature";

export const editingFeature: Feature = {
  routes: [editingRoutes, wineEditingRoutes],
  jobs: [{ name: "suggest-duplicates", everySeconds: 60, run: examineNewFamilies }],
};
