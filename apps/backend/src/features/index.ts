import { catalogueFeature } from "./catalogue";
import { reviewsFeature } from "./reviews";
import { scanningFeature } from "./scanning";
import { visionFeature } from "./vision";
import { importsFeature } from "./imports";
import { accountsFeature } from "./accounts";
import { searchFeature } from "./search";
import { contentFeature } from "./content";
import { socialFeature } from "./social";
import { editingFeature } from "./editing";
import { operationsFeature } from "./operations";
import type { Feature } from "./feature";

export const FEATURES: Feature[] = [
  catalogueFeature,
  reviewsFeature,
  scanningFeature,
  visionFeature,
  importsFeature,
  accountsFeature,
  searchFeature,
  contentFeature,
  socialFeature,
  editingFeature,
  operationsFeature,
];
