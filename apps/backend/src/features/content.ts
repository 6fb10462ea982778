import { contentRoutes } from "@/routes/content.routes";
import { loadSampleContent, removeSampleContent } from "@/seeds/sample-content";
import type { Feature } from "./feature";

export const contentFeature: Feature = {
  routes: [contentRoutes],
  loadSamples: loadSampleContent,
  removeSamples: removeSampleContent,
};
