import { foldText } from "@wrs/rules/text";
import { MAX_CENTS } from "@wrs/schemas/fields";
import { PROVINCES } from "@wrs/schemas/province";
import type { SearchQuery, SearchSort } from "@wrs/schemas/search";
import { WINE_STYLES } from "@wrs/schemas/style";
import type { SearchEntry, WineEntry } from "./entry";
import { leadersOf, type Standing } from "./leaders";
import { slotsInEvery, WordIndex } from "./word-index";

export type Criteria = Omit<SearchQuery, "cursor" | "sort"> & {
  sort?: SearchSort | "saving";
  bonusPoints?: boolean;
  /** Only these wines, each with its family. */
  among?: { wineId: number; familyId: number }[];
};

/** A family's run of slots, and the span of time in which the prices held for it are right. */
interface IndexedFamily {
  identity: string;
  firstSlot: number;
  slotCount: number;
  sinceMs: number;
  untilMs: number;
}

// In every column more is better and zero is "none", so that unknown values sort last.
const [WINE_ID, STYLE, VINTAGE, SCORE, STOCKED_IN, CHEAPNESS] = [0, 1, 2, 3, 4, 5];
const OFFER = CHEAPNESS + PROVINCES.length;
const COLUMN_COUNT = OFFER + PROVINCES.length;
/** An offer is twice the saving in per cent, plus one when the wine earns bonus points. */
const LEAST_SALE_OFFER = 2;
const MAX_WORDS = 100;

function cheapnessOf(cents: number): number {
  return MAX_CENTS + 1 - cents;
}

function wordsOf(text: string): string[] {
  const words = new Set(foldText(text).split(" "));
  // The longest is likely the rarest, and an empty start ends the search early.
  return [...words].sort((a, b) => b.length - a.length).slice(0, MAX_WORDS);
}

/** The catalogue in columns of numbers, with a slot for each wine. Slots are never reused. */
export class WineIndex {
  /** Rises with every change. */
  edition = 0;
  readonly #families = new Map<number, IndexedFamily>();
  readonly #words = new WordIndex();
  readonly #places = new WordIndex();
  #columns = Array.from({ length: COLUMN_COUNT }, () => new Int32Array(1024));
  #slotCount = 0;
  #sinceMs = 0;
  #untilMs = Infinity;

  put(familyId: number, entry: SearchEntry, nowMs: number): void {
    const [words, places, style, wines] = entry;
    const identity = [words, places, ...wines.map(([wineId, year]) => `${wineId}:${year}`)].join();
    let family = this.#families.get(familyId);
    if (family?.identity !== identity) {
      if (family)
        this.#columns[WINE_ID]!.fill(0, family.firstSlot, family.firstSlot + family.slotCount);
      const firstSlot = this.#append(entry);
      family = { identity, firstSlot, slotCount: wines.length, sinceMs: 0, untilMs: Infinity };
      this.#families.set(familyId, family);
    }
    family.sinceMs = 0;
    family.untilMs = Infinity;
    for (const [place, wine] of wines.entries())
      this.#fill(family.firstSlot + place, style, wine, family, nowMs);
    this.#narrowTo(family);
    this.edition++;
  }

  /** The families that must be put again, because one of their prices has changed with the day. */
  familiesDue(nowMs: number): number[] {
    if (this.#sinceMs <= nowMs && nowMs < this.#untilMs) return [];
    this.#sinceMs = 0;
    this.#untilMs = Infinity;
    const due: number[] = [];
    this.#families.forEach((family, familyId) => {
      this.#narrowTo(family);
      if (nowMs < family.sinceMs || nowMs >= family.untilMs) due.push(familyId);
    });
    return due;
  }

  find(criteria: Criteria, limit: number, after?: Standing): Standing[] {
    const province = PROVINCES.indexOf(criteria.province);
    const order = {
      score: SCORE,
      vintage: VINTAGE,
      price: CHEAPNESS + province,
      saving: OFFER + province,
    };
    return leadersOf({
      merits: this.#columns[order[criteria.sort ?? "score"]]!,
      wineIds: this.#columns[WINE_ID]!,
      entrants: this.#entrants(criteria),
      qualifies: this.#filter(criteria, province),
      after,
      limit,
    });
  }

  #narrowTo({ sinceMs, untilMs }: IndexedFamily): void {
    this.#sinceMs = Math.max(this.#sinceMs, sinceMs);
    this.#untilMs = Math.min(this.#untilMs, untilMs);
  }

  #append([words, places, , wines]: SearchEntry): number {
    const firstSlot = this.#slotCount;
    this.#slotCount += wines.length;
    if (this.#slotCount > this.#columns[WINE_ID]!.length) {
      this.#columns = this.#columns.map((column) => {
        const longer = new Int32Array(this.#slotCount * 2);
        longer.set(column);
        return longer;
      });
    }
    const [wordList, placeList] = [words.split(" "), places.split(" ")];
    for (const [place, [, vintage]] of wines.entries()) {
      const slot = firstSlot + place;
      for (const word of wordList) this.#words.add(word, slot);
      for (const word of placeList) if (word) this.#places.add(word, slot);
      if (vintage) this.#words.add(String(vintage), slot);
    }
    return firstSlot;
  }

  #fill(slot: number, style: number, wine: WineEntry, family: IndexedFamily, nowMs: number): void {
    const [wineId, vintage, score, stockedIn, prices] = wine;
    const columns = this.#columns;
    for (const column of columns) column[slot] = 0;
    columns[WINE_ID]![slot] = wineId;
    columns[STYLE]![slot] = style;
    columns[VINTAGE]![slot] = vintage;
    columns[SCORE]![slot] = score;
    columns[STOCKED_IN]![slot] = stockedIn;
    for (const [province, fromMs, cents, savingPercent, bonusPoints] of prices) {
      if (fromMs > nowMs) {
        family.untilMs = Math.min(family.untilMs, fromMs);
        continue;
      }
      family.sinceMs = Math.max(family.sinceMs, fromMs);
      columns[CHEAPNESS + province]![slot] = cents && cheapnessOf(cents);
      columns[OFFER + province]![slot] = savingPercent * LEAST_SALE_OFFER + Math.sign(bonusPoints);
    }
  }

  #entrants({ q = "", region = "", among }: Criteria): number[] | number {
    const groups = [
      // Text with no letter or digit folds to the empty word, which no wine has.
      ...(q.trim() ? wordsOf(q).map((word) => (word ? this.#words.startingWith(word) : [])) : []),
      ...(region.trim() ? wordsOf(region).map((word) => this.#places.exactly(word)) : []),
      ...(among ? [[among.flatMap((wine) => this.#slotsOf(wine))]] : []),
    ];
    return groups.length > 0 ? slotsInEvery(groups, this.#slotCount) : this.#slotCount;
  }

  #slotsOf({ wineId, familyId }: { wineId: number; familyId: number }): number[] {
    const { firstSlot = 0, slotCount = 0 } = this.#families.get(familyId) ?? {};
    const place = this.#columns
      [WINE_ID]!.subarray(firstSlot, firstSlot + slotCount)
      .indexOf(wineId);
    return place < 0 ? [] : [firstSlot + place];
  }

  #filter(criteria: Criteria, province: number): (slot: number) => boolean {
    const { minCents, maxCents, minScore } = criteria;
    const [wineIds, styles, scores, stockedIn, cheapness, offers] = [
      WINE_ID,
      STYLE,
      SCORE,
      STOCKED_IN,
      CHEAPNESS + province,
      OFFER + province,
    ].map((column) => this.#columns[column]!);
    const style = criteria.style ? WINE_STYLES.indexOf(criteria.style) : -1;
    const leastScore = minScore === undefined ? 0 : Math.max(minScore, 1);
    const priced = minCents !== undefined || maxCents !== undefined;
    const leastCheap = priced ? cheapnessOf(maxCents ?? MAX_CENTS) : 0;
    const mostCheap = cheapnessOf(minCents ?? 0);
    const leastOffer = criteria.onSale ? LEAST_SALE_OFFER : 0;
    const pointsBit = criteria.bonusPoints ? 1 : 0;
    const stockBit = criteria.inStock ? 1 << province : 0;
    return (slot) =>
      offers![slot]! >= leastOffer &&
      (offers![slot]! & pointsBit) === pointsBit &&
      (stockedIn![slot]! & stockBit) === stockBit &&
      cheapness![slot]! >= leastCheap &&
      cheapness![slot]! <= mostCheap &&
      scores![slot]! >= leastScore &&
      (style < 0 || styles![slot] === style) &&
      wineIds![slot] !== 0;
  }
}
