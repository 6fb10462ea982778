import { isOwnIn, runIn, saidIn } from "./holder";
import { withRoomFor } from "./numbers";
import type { TypedWord } from "./typed-words";
import type { WineTable } from "./wine-table";

/** The families that come close to some typed words. */
export interface Closeness {
  runs: number[];
  /** A whole number for each of them, where more is closer. */
  points: number[];
  /** The share of the typed words' weight that a family has, and whether any of it is in its own name. */
  shareOf: (run: number) => { share: number; named: boolean };
}

const POINTS_PER_WEIGHT = 100;
/** A family must have this share of what was typed, and of what the closest one has. */
const LEAST_SHARE = { ofTyped: 0.35, ofBest: 0.6 };
/** What a name loses for its words that weren't typed, by how much they say. */
const UNTYPED = { share: 0.015, most: 14 };
/** Not being sold here costs a little more than an untyped grape, and less than a tier. */
const UNLISTED_SAYS = 2.5;
/** Added to what a family's typed words say, once one of them is of its own name. */
const NAMED = 1 << 16;
/** A lookup costs about as much as reading this many holders in a row. */
const LOOKUP_COST = 30;

// Kept between searches, since a new array of this size costs more than most searches do.
let gains: Int32Array = new Int32Array(0);
let said: Int32Array = new Int32Array(0);
let lastWord: Int32Array = new Int32Array(0);
let touched: number[] = [];

function forgetLastSearch(runCount: number): void {
  for (const run of touched) gains[run] = said[run] = lastWord[run] = 0;
  touched = [];
  gains = withRoomFor(runCount, gains);
  said = withRoomFor(runCount, said);
  lastWord = withRoomFor(runCount, lastWord);
}

/** Credits the holders of one spelling of a word, unless a better spelling has. Returns their best total. */
function credit(
  holders: Int32Array,
  word: number,
  gain: number,
  ifOwn: number,
  admits: Int32Array | undefined,
): number {
  const [totals, saying, last] = [gains, said, lastWord];
  let best = 0;
  for (let place = 0; place < holders.length; place++) {
    const holder = holders[place]!;
    const run = runIn(holder);
    if (last[run] === word) continue;
    if (last[run] === 0) {
      if (!admits?.[run]) continue;
      touched.push(run);
    }
    last[run] = word;
    saying[run]! += saidIn(holder) + (isOwnIn(holder) ? ifOwn : 0);
    best = Math.max(best, (totals[run]! += gain));
  }
  return best;
}

/** Those of some holders that are already in the running, where looking each up beats reading them all. */
function touchedAmong(holders: Int32Array): Int32Array {
  if (touched.length * LOOKUP_COST > holders.length) return holders;
  const found: number[] = [];
  for (const run of touched) {
    let low = 0;
    for (let high = holders.length - 1; low < high;) {
      const middle = (low + high) >>> 1;
      if (runIn(holders[middle]!) < run) low = middle + 1;
      else high = middle;
    }
    if (runIn(holders[low]!) === run) found.push(holders[low]!);
  }
  return Int32Array.from(found);
}

/** Right until the next call, so use it without waiting. */
export function closenessTo(
  table: WineTable,
  words: TypedWord[],
  isListed: (run: number) => boolean,
): Closeness {
  forgetLastSearch(table.runCount);
  const typed = POINTS_PER_WEIGHT * words.reduce((sum, { weight }) => sum + weight, 0);
  let [best, left] = [0, typed];
  const least = (): number => Math.max(LEAST_SHARE.ofTyped * typed, LEAST_SHARE.ofBest * best);
  words.forEach(({ weight, isTerm, spellings }, at) => {
    // A family with none of the weightier words can no longer catch up.
    const admits = left >= least() ? table.runs.slotCount.values : undefined;
    for (const { holders, fit } of spellings) {
      const gain = Math.round(POINTS_PER_WEIGHT * weight * fit);
      best = Math.max(
        best,
        credit(admits ? holders : touchedAmong(holders), at + 1, gain, isTerm ? 0 : NAMED, admits),
      );
    }
    left -= POINTS_PER_WEIGHT * weight;
  });

  const floor = least();
  const runs = touched.filter((run) => gains[run]! >= floor);
  const pointsOf = (run: number): number => {
    // Typing only a grape or a place says nothing for the wines with short names.
    if (said[run]! < NAMED) return gains[run]!;
    const untyped = Math.max(0, table.runs.says.at(run) - (said[run]! % NAMED));
    const spared =
      UNTYPED.most - Math.min(untyped + (isListed(run) ? 0 : UNLISTED_SAYS), UNTYPED.most);
    return Math.round(gains[run]! * (1 + UNTYPED.share * spared));
  };
  return {
    runs,
    points: runs.map(pointsOf),
    shareOf: (run) => ({ share: gains[run]! / typed, named: said[run]! >= NAMED }),
  };
}
