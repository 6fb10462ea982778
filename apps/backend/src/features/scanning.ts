import type { Feature } from "./feature";

export const scanningFeature: Feature = {};
