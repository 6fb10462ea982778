import { crc32 } from "node:zlib";
import { MAX_CENTS } from "@wrs/schemas/fields";
import { PROVINCES } from "@wrs/schemas/province";
import { WINE_STYLES } from "@wrs/schemas/style";
import { Column } from "./column";
import type { SearchEntry, WineEntry } from "./entry";
import { SlotSet, withRoomFor } from "./slot-set";
import { WordIndex } from "./word-index";

/** A family's run of slots, and the span of time in which the prices held for it are right. */
interface HeldFamily {
  /** A checksum of all that can't be changed in place. */
  identity: number;
  firstSlot: number;
  slotCount: number;
  sinceMs: number;
  untilMs: number;
}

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

/** Ends a word that must match whole. */
export function placeWord(word: string): string {
  return `${word}.`;
}

/** The catalogue in memory, with a slot for each wine. A slot is never reused. */
export class WineTable {
  /** Rises with every change. */
  edition = 0;
  wineIds: Int32Array = new Int32Array(0);
  lowestIds: Int32Array = new Int32Array(0);
  readonly live = new SlotSet();
  readonly words = new WordIndex();
  readonly places = new WordIndex();
  readonly styles = WINE_STYLES.map(() => new SlotSet());
  readonly vintage = new Column();
  readonly score = new Column();
  readonly provinces = PROVINCES.map(() => ({
    price: new Column(topOfPriceBand),
    saving: new Column(() => 100),
    bonusPoints: new SlotSet(),
    inStock: new SlotSet(),
  }));
  /** The stores that have each wine, by its id. */
  readonly stockists = new Map<number, Int32Array>();

  readonly #families = new Map<number, HeldFamily>();
  #slotCount = 0;
  #sinceMs = 0;
  #untilMs = Infinity;

  put(familyId: number, entry: SearchEntry, nowMs: number): void {
    const [words, places, style, wines] = entry;
    const identity = crc32(
      [words, places, style, wines.map(([id, year]) => `${id}:${year}`)].join(),
    );
    const held = this.#families.get(familyId);
    const firstSlot = held?.identity === identity ? held.firstSlot : this.#append(entry);
    if (held) this.#clear(held, held.identity !== identity);

    const family = { identity, firstSlot, slotCount: wines.length, sinceMs: 0, untilMs: Infinity };
    for (const [place, wine] of wines.entries()) this.#fill(firstSlot + place, wine, family, nowMs);
    this.#families.set(familyId, family);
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

  slotsOf(wines: { wineId: number; familyId: number }[]): SlotSet {
    const slots = new SlotSet();
    for (const { wineId, familyId } of wines) {
      const { firstSlot = 0, slotCount = 0 } = this.#families.get(familyId) ?? {};
      const place = this.wineIds.subarray(firstSlot, firstSlot + slotCount).indexOf(wineId);
      if (place >= 0) slots.add(firstSlot + place);
    }
    return slots;
  }

  #narrowTo({ sinceMs, untilMs }: HeldFamily): void {
    this.#sinceMs = Math.max(this.#sinceMs, sinceMs);
    this.#untilMs = Math.min(this.#untilMs, untilMs);
  }

  #append([words, places, style, wines]: SearchEntry): number {
    const firstSlot = this.#slotCount;
    const slots = wines.map((_, place) => firstSlot + place);
    this.words.add(words.split(" "), slots);
    this.places.add(places.split(" ").map(placeWord), slots);
    for (const [wineId, vintage] of wines) {
      const slot = this.#slotCount++;
      this.wineIds = withRoomFor(slot, this.wineIds);
      this.wineIds[slot] = wineId;
      this.lowestIds = withRoomFor(slot >> 5, this.lowestIds);
      this.lowestIds[slot >> 5] = Math.min(this.lowestIds[slot >> 5] || wineId, wineId);
      this.live.add(slot);
      this.styles[style]!.add(slot);
      this.vintage.set(slot, vintage);
      if (vintage) this.words.add([String(vintage)], [slot]);
    }
    return firstSlot;
  }

  #clear({ firstSlot, slotCount }: HeldFamily, retire: boolean): void {
    for (let slot = firstSlot; slot < firstSlot + slotCount; slot++) {
      if (retire) this.live.delete(slot);
      for (const { price, saving, bonusPoints, inStock } of this.provinces) {
        price.set(slot, 0);
        saving.set(slot, 0);
        bonusPoints.delete(slot);
        inStock.delete(slot);
      }
    }
  }

  #fill(slot: number, wine: WineEntry, family: HeldFamily, nowMs: number): void {
    const [wineId, , score, stockedIn, storeIds, prices] = wine;
    this.score.set(slot, score);
    for (const province of stockedIn) this.provinces[province]!.inStock.add(slot);
    if (storeIds.length > 0) this.stockists.set(wineId, new Int32Array(storeIds));
    else this.stockists.delete(wineId);

    for (const [province, fromMs, cents, savingPercent, points] of prices) {
      if (fromMs > nowMs) {
        family.untilMs = Math.min(family.untilMs, fromMs);
        continue;
      }
      family.sinceMs = Math.max(family.sinceMs, fromMs);
      const { price, saving, bonusPoints } = this.provinces[province]!;
      price.set(slot, cents && cheapnessOf(cents));
      saving.set(slot, savingPercent);
      if (points) bonusPoints.add(slot);
      else bonusPoints.delete(slot);
    }
  }
}
