/** A wine's place in an order: higher merit comes first, then the lower id. */
export interface Standing {
  merit: number;
  wineId: number;
}

export interface Contest {
  merits: Int32Array;
  wineIds: Int32Array;
  /** The slots to consider, or a count to consider all below it. */
  entrants: number[] | number;
  qualifies: (slot: number) => boolean;
  after: Standing | undefined;
  limit: number;
}

const TOP: Standing = { merit: 2 ** 30, wineId: 0 };

/**
 * The best few, in order, by one pass and no sort. Most slots lose to the last
 * leader on two comparisons, so `qualifies` is seldom called.
 */
export function leadersOf(contest: Contest): Standing[] {
  const { merits, wineIds, entrants, qualifies, limit } = contest;
  const { merit: afterMerit, wineId: afterId } = contest.after ?? TOP;
  const slots = typeof entrants === "number" ? null : entrants;
  const count = typeof entrants === "number" ? entrants : entrants.length;
  const leaders: Standing[] = [];
  let lastMerit = -1;
  let lastId = 0;
  for (let place = 0; place < count; place++) {
    const slot = slots === null ? place : slots[place]!;
    const merit = merits[slot]!;
    // One unsigned comparison tests both bounds, which the processor predicts better than two.
    if ((merit - lastMerit) >>> 0 > afterMerit - lastMerit) continue;
    const wineId = wineIds[slot]!;
    if (merit === lastMerit && wineId > lastId) continue;
    if ((merit === afterMerit && wineId <= afterId) || !qualifies(slot)) continue;

    const ahead = leaders.findLastIndex(
      (other) => other.merit > merit || (other.merit === merit && other.wineId < wineId),
    );
    leaders.splice(ahead + 1, 0, { merit, wineId });
    if (leaders.length > limit) leaders.pop();
    if (leaders.length === limit) ({ merit: lastMerit, wineId: lastId } = leaders[limit - 1]!);
  }
  return leaders;
}
