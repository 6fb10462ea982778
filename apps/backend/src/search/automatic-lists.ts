import { MAX_CURATED_WINES, type CuratedKind, type HomeList } from "@wrs/schemas/content";
import type { Province } from "@wrs/schemas/province";
import type { WineStyle } from "@wrs/schemas/style";
import { findWines, type Criteria } from "./find-wines";
import type { WineTable } from "./wine-table";

export type PickedList = Omit<HomeList, "wines"> & { wineIds: number[] };

export interface AutomaticPicks {
  sales: number[];
  bonusPoints: number[];
  lists: PickedList[];
}

type Search = Omit<Criteria, "province">;

const ENOUGH_WINES = 5;
const SCORED: Search = { ownScore: true, minCents: 0 };
const CHEAPEST: Search = { sort: "price", minCents: 0 };
const STYLE_TITLES: [WineStyle, string][] = [
  ["red", "Red"],
  ["white", "White"],
  ["rosé", "Rosé"],
  ["sparkling", "Sparkling"],
];

/** Each list takes the first of its searches that finds enough wines, or else any: there may be few scores, or no prices. */
const RECIPES: [CuratedKind, ...[title: string, Search][]][] = [
  [
    "top_price",
    ["Best for $20 or less", { ...SCORED, maxCents: 2000 }],
    ["Lowest prices", CHEAPEST],
  ],
  ["top_price", ["Best from $20 to $40", { ...SCORED, minCents: 2001, maxCents: 4000 }]],
  ["top_score", ["Highest scores", SCORED], ["Highest scores in any province", { ownScore: true }]],
  ...STYLE_TITLES.map(([style, title]): (typeof RECIPES)[number] => [
    "top_style",
    [title, { ...SCORED, style }],
    [`${title}, lowest prices`, { ...CHEAPEST, style }],
  ]),
  ["occasion", ["Special occasions", { style: "sparkling", minCents: 2500 }]],
  ["occasion", ["Gifts", { minCents: 4000, maxCents: 10_000 }]],
  ["occasion", ["Dinner parties", { style: "red", minCents: 1500, maxCents: 3000 }]],
];

function pick(table: WineTable, province: Province): AutomaticPicks {
  const topTen = (search: Search): number[] =>
    findWines(table, { ...search, province }, MAX_CURATED_WINES).map(({ wineId }) => wineId);
  const lists = RECIPES.flatMap(([kind, ...searches]) => {
    const found = searches.map(([title, search]) => ({
      kind,
      title,
      wineIds: topTen(search),
      chosenBy: "rule" as const,
    }));
    return (
      found.find(({ wineIds }) => wineIds.length >= ENOUGH_WINES) ??
      found.find(({ wineIds }) => wineIds[0]) ??
      []
    );
  });
  return {
    sales: topTen({ onSale: true, sort: "saving" }),
    bonusPoints: topTen({ bonusPoints: true }),
    lists,
  };
}

const kept = new WeakMap<WineTable, { edition: number; picks: Map<Province, AutomaticPicks> }>();

/** Home's highlights and stand-by lists, worked out again only when the table has changed. */
export function automaticPicks(table: WineTable, province: Province): AutomaticPicks {
  if (kept.get(table)?.edition !== table.edition)
    kept.set(table, { edition: table.edition, picks: new Map() });
  const { picks } = kept.get(table)!;
  if (!picks.has(province)) picks.set(province, pick(table, province));
  return picks.get(province)!;
}
