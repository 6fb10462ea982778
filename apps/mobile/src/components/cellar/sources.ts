import type { CellarSource } from "@wrs/schemas/cellar";

export const SOURCE_CHOICES: { value: CellarSource; label: string }[] = [
  { value: "store", label: "Store" },
  { value: "wine_club", label: "Wine club" },
  { value: "other", label: "Other" },
];
