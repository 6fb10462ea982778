import { sweepLabelPictures } from "@/controllers/labels.controller";
import { indexWaitingLabels } from "@/controllers/waiting-labels.controller";
import { visionRoutes } from "@/routes/vision.routes";
import { loadSampleLabels, removeSampleLabels } from "@/seeds/sample-labels";
import type { Feature } from "./feature";

export const visionFeature: Feature = {
  routes: [visionRoutes],
  jobs: [
    {
      name: "index waiting labels",
      everySeconds: 10,
      onEveryServer: true,
      run: indexWaitingLabels,
    },
    { name: "sweep label pictures", everySeconds: 86_400, run: sweepLabelPictures },
  ],
  loadSamples: loadSampleLabels,
  removeSamples: removeSampleLabels,
};
