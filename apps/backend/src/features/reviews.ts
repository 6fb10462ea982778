import { rebuildAnalyses } from "@/controllers/review-analysis.controller";
import type { Feature } from "./feature";

export const reviewsFeature: Feature = {
  jobs: [{ name: "rebuild-review-analyses", everySeconds: 30, run: rebuildAnalyses }],
};
