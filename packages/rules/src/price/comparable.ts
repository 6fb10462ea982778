import type { Price } from "@wrs/schemas/price";

type Shelved = Pick<Price, "includesTax" | "shownCents">;

/** Splits prices so that one with tax is never ranked against one without. */
export function splitByTax<T extends Shelved>(
  prices: readonly T[],
): { beforeTax: T[]; withTax: T[]; unranked: T[] } {
  const where = (includesTax: boolean | null): T[] =>
    prices.filter((price) => price.includesTax === includesTax);
  const lowestFirst = (a: T, b: T): number => a.shownCents - b.shownCents;
  return {
    beforeTax: where(false).sort(lowestFirst),
    withTax: where(true).sort(lowestFirst),
    unranked: where(null),
  };
}
