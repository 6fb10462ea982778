import type { Feature } from "./feature";

export const visionFeature: Feature = {};
