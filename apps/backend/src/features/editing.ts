import type { Feature } from "./feature";

export const editingFeature: Feature = {};
