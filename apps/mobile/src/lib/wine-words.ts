import { describeVintage } from "@wrs/rules/catalogue/vintage";
import { foldText } from "@wrs/rules/text";
import type { RowWine } from "./kept-wine-row";

export const NOT_LISTED = "Not listed in your province";

/** A producer, grape or place, unless the wine's name already says it, as imported names often do. */
export function besideName({ name }: { name: string }, fact: string | null): string | null {
  return fact && !` ${foldText(name)} `.includes(` ${foldText(fact)} `) ? fact : null;
}

export function joinFacts(...facts: (string | null)[]): string {
  return facts.filter(Boolean).join(" · ");
}

/** "2023 · Quillfeather Estate · Okanagan Valley" */
export function describeBottle(wine: RowWine): string {
  const place = besideName(wine, wine.region) ?? besideName(wine, wine.country);
  return joinFacts(describeVintage(wine), besideName(wine, wine.producer), place);
}
