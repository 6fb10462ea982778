import type { Column } from "./column";
import type { SlotSet } from "./slot-set";

/** A wine's place in an order: higher merit comes first, then the lower id. */
export interface Standing {
  merit: number;
  wineId: number;
}

export interface RankingTerms {
  entrants: SlotSet;
  qualifies: (slot: number) => boolean;
  merits: Column;
  /** No slot outside this range of merit qualifies. */
  range: [least: number, most: number];
  wineIds: Int32Array;
  /** The lowest wine id in each block of slots. */
  lowestIds: Int32Array;
  after: Standing | undefined;
  limit: number;
}

function precedes(merit: number, wineId: number, other: Standing): boolean {
  return merit > other.merit || (merit === other.merit && wineId < other.wineId);
}

/** Keeps the best `limit` of the wines that it is offered and that come after a cursor, in order. */
export class Leaderboard {
  readonly leaders: Standing[] = [];
  #last: Standing = { merit: -1, wineId: 0 };

  constructor(
    private readonly limit: number,
    private readonly after?: Standing,
  ) {}

  wouldTake(merit: number, wineId: number): boolean {
    return precedes(merit, wineId, this.#last);
  }

  offer(merit: number, wineId: number): void {
    const { leaders, limit, after } = this;
    if (!this.wouldTake(merit, wineId) || (after && precedes(merit, wineId - 1, after))) return;
    const ahead = leaders.findLastIndex((leader) => !precedes(merit, wineId, leader));
    leaders.splice(ahead + 1, 0, { merit, wineId });
    if (leaders.length > limit) leaders.pop();
    if (leaders.length === limit) this.#last = leaders[limit - 1]!;
  }
}

/** The best few entrants, in order. It reads one band at a time, and stops once it has enough. */
export function leadersOf(ranking: RankingTerms): Standing[] {
  const { entrants, qualifies, merits, range, wineIds, lowestIds, after, limit } = ranking;
  const wanted = entrants.blocks;
  const occupied: number[] = [];
  for (let block = 0; block < wanted.length; block++) if (wanted[block]) occupied.push(block);

  const board = new Leaderboard(limit, after);
  const { leaders } = board;
  const consider = (slot: number): void => {
    const [merit, wineId] = [merits.at(slot), wineIds[slot]!];
    if (board.wouldTake(merit, wineId) && qualifies(slot)) board.offer(merit, wineId);
  };
  const readBand = (top: number, { blocks }: SlotSet, invert: 0 | -1): void => {
    for (let place = 0; place < occupied.length; place++) {
      const block = occupied[place]!;
      let bits = wanted[block]! & ((block < blocks.length ? blocks[block]! : 0) ^ invert);
      if (bits === 0 || !board.wouldTake(top, lowestIds[block]!)) continue;
      for (; bits !== 0; bits &= bits - 1) consider(block * 32 + 31 - Math.clz32(bits & -bits));
    }
  };

  const [least, most] = range;
  for (const { top, slots } of merits.bandsBetween(least, Math.min(most, after?.merit ?? most)))
    if (leaders.length < limit) readBand(top, slots, 0);
  if (leaders.length < limit && least === 0) readBand(0, merits.known, -1);
  return leaders;
}
