import type { Feature } from "./feature";

export const contentFeature: Feature = {};
