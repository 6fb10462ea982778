import { WINE_STYLES } from "@wrs/schemas/style";
import type { WineSummary } from "@wrs/schemas/wine";

export const LIST_ORDERS = ["region", "style", "price"] as const;
export type ListOrder = (typeof LIST_ORDERS)[number];

type Sortable = Pick<WineSummary, "name" | "region" | "country" | "style"> & {
  price: { shownCents: number } | null;
};
type Comparison = (a: Sortable, b: Sortable) => number;

const placeOf = ({ region, country }: Sortable): string => region || country;

// Wines without a place or a price go last.
const COMPARISONS: Record<ListOrder, Comparison> = {
  region: (a, b) =>
    Number(!placeOf(a)) - Number(!placeOf(b)) || placeOf(a).localeCompare(placeOf(b), "en-CA"),
  style: (a, b) => WINE_STYLES.indexOf(a.style) - WINE_STYLES.indexOf(b.style),
  price: (a, b) =>
    Number(!a.price) - Number(!b.price) || (a.price?.shownCents ?? 0) - (b.price?.shownCents ?? 0),
};

export function inListOrder<T extends { wine: Sortable }>(
  items: readonly T[],
  order: ListOrder,
): T[] {
  return [...items].sort(
    (a, b) => COMPARISONS[order](a.wine, b.wine) || a.wine.name.localeCompare(b.wine.name, "en-CA"),
  );
}
