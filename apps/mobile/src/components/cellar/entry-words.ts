import { countOf } from "@wrs/rules/text";
import type { CellarEntry, CellarSource } from "@wrs/schemas/cellar";

export const SOURCE_CHOICES: { value: CellarSource; label: string }[] = [
  { value: "store", label: "Store" },
  { value: "wine_club", label: "Wine club" },
  { value: "other", label: "Other" },
];

export function describeBottles({ quantity }: CellarEntry): string {
  return quantity > 0 ? countOf(quantity, "bottle") : "Past purchase";
}

export function describeRating({ myRating }: CellarEntry): string | null {
  return myRating === null ? null : `You gave it ${myRating}/5`;
}
