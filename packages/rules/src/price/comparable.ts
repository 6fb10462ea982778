import type { YearPrice } from "@wrs/schemas/price";
import type { Province } from "@wrs/schemas/province";
import { PROVINCE_FACTS } from "../provinces";
import { mayHaveChanged } from "./ageing";
import { couldBeSize, type SizedPrice } from "./likely-size";
import { formatCents } from "./money";
import { preferring } from "./pick";
import { centsPerStandardBottle, isStandardBottle, STANDARD_BOTTLE, type Packaging } from "./size";

export type TillPrice = YearPrice & { tillCents: number };

export interface ProvinceRanking {
  /** The same bottle, or what could be, lowest at the till first. */
  ranked: TillPrice[];
  otherSizes: YearPrice[];
  /** No size is given, and the price is too far off to take it for the same. */
  doubtful: YearPrice[];
  /** The same bottle, where we don't know what the till adds. */
  shelfOnly: YearPrice[];
}

/** One year of a wine often costs up to twice another. */
const BETWEEN_YEARS = 2;

const hasTill = (price: YearPrice): price is TillPrice => price.tillCents !== null;

const differInYear = (a: YearPrice, b: YearPrice): boolean =>
  !!a.vintage && !!b.vintage && a.vintage !== b.vintage;

const regularOf = ({ sizeMl, pack, regularCents }: YearPrice): SizedPrice => ({
  sizeMl,
  pack,
  priceCents: regularCents,
});

/** Sorts one price a province by whether it can be ranked against the others for a bottle of that size. */
export function rankProvinces(
  prices: readonly YearPrice[],
  size: Packaging | null,
): ProvinceRanking {
  const regulars = prices.map(regularOf);
  const leewayOf = (price: YearPrice): number =>
    prices.every((other) => other.sizeMl === null || differInYear(other, price))
      ? BETWEEN_YEARS
      : 1;
  // Most bottles are 750 mL, so only that size gets the benefit of the doubt.
  const sized = (bottle: Packaging): YearPrice[] =>
    prices.filter((price) =>
      couldBeSize(
        regularOf(price),
        bottle,
        regulars,
        isStandardBottle(bottle) ? leewayOf(price) : 1,
      ),
    );
  // When nobody sells that size, another's prices are still worth ranking.
  const same = [size ?? STANDARD_BOTTLE, ...prices].map(sized).find(({ length }) => length) ?? [];
  const apart = prices.filter((price) => !same.includes(price));
  return {
    ranked: same.filter(hasTill).sort((a, b) => a.tillCents - b.tillCents),
    otherSizes: apart.filter(({ sizeMl }) => sizeMl !== null),
    doubtful: apart.filter(({ sizeMl }) => sizeMl === null),
    shelfOnly: same.filter((price) => !hasTill(price)),
  };
}

export interface Standing {
  kind: "less" | "same" | "more";
  /** "$2.10 more than in Ontario, at the till" */
  text: string;
}

/** Where the shopper stands against the cheapest of the provinces that compare best. */
export function standingOf(
  { ranked, otherSizes }: ProvinceRanking,
  province: Province,
  nowMs: number,
): Standing | null {
  const all = [...ranked, ...otherSizes.filter(hasTill)];
  const here = all.find((price) => price.province === province);
  if (!here) return null;
  const perBottle = !ranked.includes(here) || ranked.length === 1;
  const costOf = (price: TillPrice): number | null =>
    perBottle ? centsPerStandardBottle(price.tillCents, price) : price.tillCents;
  const rivals = (perBottle ? all : ranked).filter(
    (each) => each !== here && costOf(each) !== null,
  );
  const fresh = preferring(rivals, (price) => !mayHaveChanged(price, nowMs));
  const sized = preferring(fresh, ({ sizeMl }) => sizeMl !== null);
  const [rival] = [...preferring(sized, ({ wineId }) => wineId === here.wineId)].sort(
    (a, b) => costOf(a)! - costOf(b)!,
  );
  if (!rival || costOf(here) === null) return null;

  const gap = costOf(here)! - costOf(rival)!;
  const kind = gap === 0 ? "same" : gap < 0 ? "less" : "more";
  const unit = perBottle ? " per 750 mL" : "";
  const amount = gap ? `${formatCents(Math.abs(gap))} ${kind}${unit} than` : `The same${unit} as`;
  const where = `${differInYear(rival, here) ? `the ${rival.vintage} ` : ""}in ${PROVINCE_FACTS[rival.province].name}`;
  const doubt = here.sizeMl === null || rival.sizeMl === null ? ", if the size is the same" : "";
  return { kind, text: `${amount} ${where}, at the till${doubt}` };
}
