import { foldText } from "@wrs/rules/text";
import { MAX_CENTS } from "@wrs/schemas/fields";
import { PROVINCES } from "@wrs/schemas/province";
import type { SearchQuery, SearchSort } from "@wrs/schemas/search";
import { WINE_STYLES } from "@wrs/schemas/style";
import { leadersOf, type RankingTerms, type Standing } from "./leaders";
import { intersect, SlotSet } from "./slot-set";
import { cheapnessOf, placeWord, type WineTable } from "./wine-table";

export type Criteria = Omit<SearchQuery, "cursor" | "sort"> & {
  sort?: SearchSort | "saving";
  bonusPoints?: boolean;
  /** Only these wines. */
  among?: { wineId: number; familyId: number }[];
};

const ANY_MERIT: RankingTerms["range"] = [0, cheapnessOf(0)];

function matching(text: string | undefined, slotsWith: (word: string) => SlotSet): SlotSet[] {
  if (!text?.trim()) return [];
  const folded = foldText(text);
  // No wine holds a text that has neither a letter nor a digit.
  return folded ? [...new Set(folded.split(" "))].map(slotsWith) : [new SlotSet()];
}

/** The first `limit` wines that meet the criteria and come after a cursor. */
export function findWines(
  table: WineTable,
  criteria: Criteria,
  limit: number,
  after?: Standing,
): Standing[] {
  const { sort = "score", style, minCents, maxCents, minScore, among } = criteria;
  const { score, vintage, wineIds, lowestIds } = table;
  const { price, saving, bonusPoints, inStock } =
    table.provinces[PROVINCES.indexOf(criteria.province)]!;
  const priced = minCents !== undefined || maxCents !== undefined;
  const leastCheap = priced ? cheapnessOf(maxCents ?? MAX_CENTS) : 0;
  const mostCheap = cheapnessOf(minCents ?? 0);
  const leastScore = minScore === undefined ? 0 : Math.max(minScore, 1);
  const ranges: Partial<Record<typeof sort, RankingTerms["range"]>> = {
    price: [leastCheap, mostCheap],
    score: [leastScore, 100],
  };

  const filters = [
    style && table.styles[WINE_STYLES.indexOf(style)],
    priced && price.known,
    leastScore > 0 && score.known,
    criteria.onSale && saving.known,
    criteria.bonusPoints && bonusPoints,
    criteria.inStock && inStock,
    among && table.slotsOf(among),
  ].filter((slots) => slots instanceof SlotSet);
  return leadersOf({
    entrants: intersect([
      table.live,
      ...filters,
      ...matching(criteria.q, (word) => table.words.startingWith(word)),
      ...matching(criteria.region, (word) => table.places.startingWith(placeWord(word))),
    ]),
    qualifies: (slot) =>
      score.at(slot) >= leastScore && price.at(slot) >= leastCheap && price.at(slot) <= mostCheap,
    merits: { score, vintage, price, saving }[sort],
    range: ranges[sort] ?? ANY_MERIT,
    wineIds,
    lowestIds,
    after,
    limit,
  });
}
