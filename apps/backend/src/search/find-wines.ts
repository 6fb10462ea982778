import { foldText } from "@wrs/rules/text";
import { MAX_CENTS } from "@wrs/schemas/fields";
import { PROVINCES } from "@wrs/schemas/province";
import type { SearchQuery, SearchSort } from "@wrs/schemas/search";
import { WINE_STYLES } from "@wrs/schemas/style";
import type { Column } from "./column";
import { otherSpellingsOf } from "./family-words";
import { leadersOf, type RankingTerms, type Standing } from "./leaders";
import { slotsInRegion } from "./regions";
import { intersect, SlotSet, unite } from "./slot-set";
import { cheapnessOf, type WineTable } from "./wine-table";

export type Criteria = Omit<SearchQuery, "cursor" | "sort"> & {
  sort?: Exclude<SearchSort, "match"> | "saving";
  bonusPoints?: boolean;
  /** Leaves out scores that may be of another year. */
  ownScore?: boolean;
  /** Filters and sorts by the scores of other years instead. */
  byOtherYear?: boolean;
  /** The wines that `q` names as a barcode or a product number. They are found as well as those with its words. */
  coded?: { wineId: number; familyId: number }[];
};

interface Filter extends Pick<RankingTerms, "qualifies"> {
  /** A slot must be in all of these, and qualify. */
  sets: [SlotSet, ...SlotSet[]];
  ranges: Partial<Record<string, RankingTerms["range"]>>;
}

const ANY_MERIT: RankingTerms["range"] = [0, cheapnessOf(0)];

/** The slots with a word that starts with each typed word, or is another spelling of it. */
function slotsWithWords({ words }: WineTable, text: string): SlotSet {
  const [first, ...others] = [...new Set(foldText(text).split(" "))].map((word) => {
    // No wine holds a text that has neither a letter nor a digit.
    if (!word) return new SlotSet();
    const respelled = otherSpellingsOf(word).map((other) => words.slotsWith(other));
    return unite([words.slotsWith(word, "start"), ...respelled]);
  });
  return intersect([first!, ...others]);
}

function scoresFor(table: WineTable, { byOtherYear }: Criteria): Column {
  return byOtherYear ? table.otherYearScore : table.score;
}

/** Everything in the criteria but the words. */
export function filterOf(table: WineTable, criteria: Omit<Criteria, "sort">): Filter {
  const { style, region, minCents, maxCents, minScore } = criteria;
  const score = scoresFor(table, criteria);
  const { price, saving, bonusPoints, inStock } =
    table.provinces[PROVINCES.indexOf(criteria.province)]!;
  const priced = minCents !== undefined || maxCents !== undefined;
  const leastCheap = priced ? cheapnessOf(maxCents ?? MAX_CENTS) : 0;
  const mostCheap = cheapnessOf(minCents ?? 0);
  const leastScore = minScore === undefined ? 0 : Math.max(minScore, 1);
  const sets = [
    style && table.styles[WINE_STYLES.indexOf(style)],
    priced && price.known,
    leastScore > 0 && score.known,
    criteria.ownScore && table.ownScore,
    criteria.onSale && saving.known,
    criteria.bonusPoints && bonusPoints,
    criteria.inStock && inStock,
    region?.trim() && slotsInRegion(table, region),
  ].filter((slots) => slots instanceof SlotSet);
  return {
    sets: [table.live, ...sets],
    qualifies: (slot) =>
      score.at(slot) >= leastScore && price.at(slot) >= leastCheap && price.at(slot) <= mostCheap,
    ranges: { price: [leastCheap, mostCheap], score: [leastScore, 100] },
  };
}

/** The first `limit` wines that meet the criteria and come after a cursor. */
export function findWines(
  table: WineTable,
  criteria: Criteria,
  limit: number,
  after?: Standing,
): Standing[] {
  const { sort = "score", q, coded = [] } = criteria;
  const { vintage, wineIds, lowestIds } = table;
  const score = scoresFor(table, criteria);
  const { price, saving } = table.provinces[PROVINCES.indexOf(criteria.province)]!;
  const { sets, qualifies, ranges } = filterOf(table, criteria);
  if (q?.trim()) sets.push(unite([slotsWithWords(table, q), table.slotsOf(coded)]));
  return leadersOf({
    entrants: intersect(sets),
    qualifies,
    merits: { score, vintage, price, saving }[sort],
    range: ranges[sort] ?? ANY_MERIT,
    wineIds,
    lowestIds,
    after,
    limit,
  });
}
