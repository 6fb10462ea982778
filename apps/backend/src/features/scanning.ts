import { flushScanCounts, forgetOldScanCounts } from "@/controllers/scan-counts.controller";
import { scanRoutes } from "@/routes/scan.routes";
import { submissionRoutes } from "@/routes/submissions.routes";
import type { Feature } from "./feature";

export const scanningFeature: Feature = {
  routes: [scanRoutes, submissionRoutes],
  jobs: [
    {
      name: "flush-scan-counts",
      everySeconds: 10,
      onEveryServer: true,
      alsoAtShutdown: true,
      run: flushScanCounts,
    },
    { name: "forget-scan-counts", everySeconds: 86_400, run: forgetOldScanCounts },
  ],
};
