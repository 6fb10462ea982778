import { PROVINCES } from "@wrs/schemas/province";
import { closenessTo } from "./closeness";
import { filterOf, findWines, type Criteria } from "./find-wines";
import { Leaderboard, type Standing } from "./leaders";
import { intersect } from "./slot-set";
import { readTyped } from "./typed-words";
import type { WineTable } from "./wine-table";

export type MatchCriteria = Omit<Criteria, "sort"> & {
  /** Only the best year of each family, and only families with this share of the words, some of them their own. */
  likelyShare?: number;
};

/** A merit is closeness, and within it: the year typed, a price here, the score, then the newest year. */
const STEP = { score: 512, listed: 512 * 128, year: 512 * 256, closeness: 512 * 512 };
const FIRST_YEAR = 1700;
/** More points than any words can earn. */
const CODED = 100_000;

/** The `limit` wines closest to the words of `q` that meet the criteria and come after a cursor. */
export function matchWines(
  table: WineTable,
  criteria: MatchCriteria,
  limit: number,
  after?: Standing,
): Standing[] {
  const { q = "", coded = [], likelyShare } = criteria;
  const { words, year } = readTyped(table, q);
  // With no words to be close to, or only a year or a word such as "la", every wine found is as close.
  const isOnlyYear = year !== undefined && words.length === 1;
  if (coded.length === 0 && (words.length === 0 || isOnlyYear))
    return likelyShare ? [] : findWines(table, { ...criteria, sort: "score" }, limit, after);

  const { score, vintage, wineIds, runs } = table;
  const { price } = table.provinces[PROVINCES.indexOf(criteria.province)]!;
  const { sets, qualifies } = filterOf(table, criteria);
  const [entrants, named] = [intersect(sets), table.slotsOf(coded)];
  const meritOf = (slot: number, points: number): number =>
    points * STEP.closeness +
    (vintage.at(slot) === year ? STEP.year : 0) +
    (price.at(slot) ? STEP.listed : 0) +
    score.at(slot) * STEP.score +
    Math.max(0, vintage.at(slot) - FIRST_YEAR);

  const board = new Leaderboard(limit, after);
  const offerRun = (run: number, points: number, to: Leaderboard): void => {
    const first = runs.firstSlot.at(run);
    for (let slot = first; slot < first + runs.slotCount.at(run); slot++)
      if (entrants.has(slot) && named.has(slot) === (points === CODED) && qualifies(slot))
        to.offer(meritOf(slot, points), wineIds[slot]!);
  };
  for (const familyId of new Set(coded.map((wine) => wine.familyId)))
    offerRun(table.runOfFamily.at(familyId), CODED, board);

  const close = closenessTo(table, words, (run) => {
    const first = runs.firstSlot.at(run);
    for (let slot = first; slot < first + runs.slotCount.at(run); slot++)
      if (price.known.has(slot)) return true;
    return false;
  });
  close.runs.forEach((run, place) => {
    const points = close.points[place]!;
    if (!board.wouldTake((points + 1) * STEP.closeness, 0)) return;
    if (!likelyShare) return offerRun(run, points, board);
    const { share, named: hasOwnWord } = close.shareOf(run);
    if (share < likelyShare || !hasOwnWord) return;
    const years = new Leaderboard(1);
    offerRun(run, points, years);
    for (const { merit, wineId } of years.leaders) board.offer(merit, wineId);
  });
  return board.leaders;
}
