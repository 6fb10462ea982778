import { watchDatabase } from "@/jobs/database-watch";
import { healthRoutes } from "@/routes/health.routes";
import { photoRoutes } from "@/routes/photos.routes";
import type { Feature } from "./feature";

export const operationsFeature: Feature = {
  routes: [healthRoutes, photoRoutes],
  jobs: [
    {
      name: "watch database",
      everySeconds: 1,
      onEveryServer: true,
      alsoAtShutdown: true,
      run: watchDatabase,
    },
  ],
};
