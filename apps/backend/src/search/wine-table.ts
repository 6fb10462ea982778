import { crc32 } from "node:zlib";
import { nearestVintage } from "@wrs/rules/catalogue/vintage";
import { MAX_CENTS } from "@wrs/schemas/fields";
import { PROVINCES } from "@wrs/schemas/province";
import { WINE_STYLES } from "@wrs/schemas/style";
import { Column } from "./column";
import type { SearchEntry, WineEntry } from "./entry";
import { readFamilyWords } from "./family-words";
import { holderOf } from "./holder";
import { NumberLists, Numbers, withRoomFor } from "./numbers";
import { SlotSet } from "./slot-set";
import { WordIndex } from "./word-index";

/** Times are kept in minutes, which fit an integer. */
const END_OF_TIME = 2 ** 31 - 1;
const minuteOf = (ms: number): number => Math.min(Math.floor(ms / 60_000), END_OF_TIME);

/** Turns cents into a number where more is better, and back. */
export function cheapnessOf(cents: number): number {
  return MAX_CENTS + 1 - cents;
}

/** Four bands for each doubling of the price. */
function topOfPriceBand(cheapness: number): number {
  const cents = cheapnessOf(cheapness);
  const dropped = Math.max(0, 29 - Math.clz32(cents));
  return cheapnessOf((cents >> dropped) << dropped);
}

/**
 * The catalogue in memory, with a slot for each wine and a run of slots for each family. Neither is reused.
 * Its public fields are what a snapshot saves.
 */
export class WineTable {
  /** Rises with every change. */
  edition = 0;
  slotCount = 0;
  /** Runs are numbered from 1. */
  runCount = 0;
  retiredSlots = 0;
  wineIds: Int32Array = new Int32Array(0);
  lowestIds: Int32Array = new Int32Array(0);
  readonly live = new SlotSet();
  /** Slots, by the words as written and by place. */
  readonly words = new WordIndex();
  readonly places = new WordIndex();
  /** Holders, by stem. */
  readonly stems = new WordIndex();
  readonly styles = WINE_STYLES.map(() => new SlotSet());
  readonly vintage = new Column();
  readonly score = new Column();
  readonly provinces = PROVINCES.map(() => ({
    price: new Column(topOfPriceBand),
    saving: new Column(() => 100),
    bonusPoints: new SlotSet(),
    inStock: new SlotSet(),
  }));
  /** Scored wines whose year is known, or that have none. Any other's score may be of another year. */
  readonly ownScore = new SlotSet();
  /** For the rest, the score that their page shows under another year. */
  readonly otherYearScore = new Column();
  /** The stores that have each wine, by its id. */
  readonly stockists = new NumberLists();
  readonly runOfFamily = new Numbers();
  readonly runs = {
    familyId: new Numbers(),
    /** A checksum of all that can't be changed in place. */
    identity: new Numbers(),
    firstSlot: new Numbers(),
    /** Zero once the run is retired. */
    slotCount: new Numbers(),
    /** How much all the words of its name say. */
    says: new Numbers(),
    /** The minutes between which the prices held for it are right. */
    since: new Numbers(),
    until: new Numbers(),
  };
  /** The same, for all runs together. */
  readonly span = { since: 0, until: END_OF_TIME };

  put(familyId: number, entry: SearchEntry, nowMs: number): void {
    const [descriptions, style, wines] = entry;
    const { runs } = this;
    const identity =
      crc32(JSON.stringify([descriptions, style, wines.map(([id, year]) => [id, year])])) | 0;
    let run = this.runOfFamily.at(familyId);
    const isSame = run > 0 && runs.identity.at(run) === identity;
    this.#clear(run, !isSame);
    if (!isSame) {
      this.runOfFamily.set(familyId, (run = this.#append(entry)));
      runs.familyId.set(run, familyId);
      runs.identity.set(run, identity);
    }
    runs.since.set(run, 0);
    runs.until.set(run, END_OF_TIME);
    for (const [place, wine] of wines.entries())
      this.#fill(runs.firstSlot.at(run) + place, wine, run, nowMs);
    this.#lendScores(runs.firstSlot.at(run), wines);
    this.#narrowTo(run);
    this.edition++;
  }

  /** The families that must be put again, because one of their prices has changed with the day. */
  familiesDue(nowMs: number): number[] {
    const { span, runs } = this;
    const now = minuteOf(nowMs);
    if (span.since <= now && now < span.until) return [];
    Object.assign(span, { since: 0, until: END_OF_TIME });
    const due: number[] = [];
    for (let run = 1; run <= this.runCount; run++) {
      if (runs.slotCount.at(run) === 0) continue;
      this.#narrowTo(run);
      if (now < runs.since.at(run) || now >= runs.until.at(run)) due.push(runs.familyId.at(run));
    }
    return due;
  }

  slotsOf(wines: { wineId: number; familyId: number }[]): SlotSet {
    const slots = new SlotSet();
    for (const { wineId, familyId } of wines) {
      const run = this.runOfFamily.at(familyId);
      const first = this.runs.firstSlot.at(run);
      const place = this.wineIds
        .subarray(first, first + this.runs.slotCount.at(run))
        .indexOf(wineId);
      if (place >= 0) slots.add(first + place);
    }
    return slots;
  }

  #narrowTo(run: number): void {
    this.span.since = Math.max(this.span.since, this.runs.since.at(run));
    this.span.until = Math.min(this.span.until, this.runs.until.at(run));
  }

  #append([descriptions, style, wines]: SearchEntry): number {
    const [run, firstSlot] = [++this.runCount, this.slotCount];
    const { written, places, stems, said, own } = readFamilyWords(
      descriptions,
      WINE_STYLES[style]!,
    );
    for (const word of written) this.words.add(word, firstSlot, wines.length);
    for (const place of places) this.places.add(place, firstSlot, wines.length);
    for (const stem of stems)
      this.stems.add(stem, holderOf(run, said.get(stem) ?? 0, own.includes(stem)));
    this.runs.says.set(
      run,
      [...said.values()].reduce((sum, says) => sum + says, 0),
    );
    this.runs.firstSlot.set(run, firstSlot);
    this.runs.slotCount.set(run, wines.length);
    for (const [wineId, vintageKey] of wines) {
      const slot = this.slotCount++;
      this.wineIds = withRoomFor(slot, this.wineIds);
      this.wineIds[slot] = wineId;
      this.lowestIds = withRoomFor(slot >> 5, this.lowestIds);
      this.lowestIds[slot >> 5] = Math.min(this.lowestIds[slot >> 5] || wineId, wineId);
      this.live.add(slot);
      this.styles[style]!.add(slot);
      if (vintageKey <= 0) continue;
      this.vintage.set(slot, vintageKey);
      this.words.add(String(vintageKey), slot);
    }
    return run;
  }

  #clear(run: number, retire: boolean): void {
    const [firstSlot, slotCount] = [this.runs.firstSlot.at(run), this.runs.slotCount.at(run)];
    for (let slot = firstSlot; slot < firstSlot + slotCount; slot++) {
      if (retire) this.live.delete(slot);
      this.ownScore.delete(slot);
      for (const { price, saving, bonusPoints, inStock } of this.provinces) {
        price.set(slot, 0);
        saving.set(slot, 0);
        bonusPoints.delete(slot);
        inStock.delete(slot);
      }
    }
    if (!retire) return;
    this.runs.slotCount.set(run, 0);
    this.retiredSlots += slotCount;
  }

  #lendScores(firstSlot: number, wines: WineEntry[]): void {
    const years = wines.map(([, vintageKey, score]) => ({ vintageKey, score }));
    const reviewed = years.filter(({ score }) => score);
    years.forEach(({ vintageKey }, place) => {
      const slot = firstSlot + place;
      const lender = this.ownScore.has(slot) ? undefined : nearestVintage(vintageKey, reviewed);
      this.otherYearScore.set(slot, lender?.score ?? 0);
    });
  }

  #fill(slot: number, wine: WineEntry, run: number, nowMs: number): void {
    const [wineId, vintageKey, score, stockedIn, storeIds, prices] = wine;
    const { since, until } = this.runs;
    this.score.set(slot, score);
    if (score && vintageKey) this.ownScore.add(slot);
    for (const province of stockedIn) this.provinces[province]!.inStock.add(slot);
    this.stockists.set(
      wineId,
      storeIds.sort((a, b) => a - b),
    );

    for (const [province, fromMs, cents, savingPercent, points] of prices) {
      if (fromMs > nowMs) {
        until.set(run, Math.min(until.at(run), minuteOf(fromMs)));
        continue;
      }
      since.set(run, Math.max(since.at(run), minuteOf(fromMs)));
      const { price, saving, bonusPoints } = this.provinces[province]!;
      price.set(slot, cents && cheapnessOf(cents));
      saving.set(slot, savingPercent);
      if (points) bonusPoints.add(slot);
      else bonusPoints.delete(slot);
    }
  }
}
