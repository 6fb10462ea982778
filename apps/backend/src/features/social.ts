import type { Feature } from "./feature";

export const socialFeature: Feature = {};
