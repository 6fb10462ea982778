import { fetchDueFeeds } from "@/controllers/feeds.controller";
import { forgetOldRuns } from "@/controllers/import-log.controller";
import { sweepInbox } from "@/imports/inbox";
import { feedRoutes } from "@/routes/feeds.routes";
import { importRoutes } from "@/routes/imports.routes";
import type { Feature } from "./feature";

export const importsFeature: Feature = {
  routes: [importRoutes, feedRoutes],
  jobs: [
    { name: "feeds", everySeconds: 60, run: fetchDueFeeds },
    { name: "import-inbox", everySeconds: 3600, run: sweepInbox },
    { name: "import-log", everySeconds: 86_400, run: forgetOldRuns },
  ],
};
