import { Numbers } from "./numbers";
import { SlotSet } from "./slot-set";

/** The slots whose values are at most `top`, and above the next band's. */
export interface Band {
  top: number;
  slots: SlotSet;
}

/**
 * A number for each slot, where more is better and zero is "none", so that unknown values sort last.
 * Slots are also filed in bands of similar values, which gives a rough order that needs no sorting.
 */
export class Column {
  readonly values = new Numbers();
  readonly bands = new Map<number, SlotSet>();
  /** The slots that have a value. */
  readonly known = new SlotSet();

  readonly #topOfBand: (value: number) => number;

  constructor(topOfBand = (value: number): number => value) {
    this.#topOfBand = topOfBand;
  }

  at(slot: number): number {
    return this.values.at(slot);
  }

  set(slot: number, value: number): void {
    const old = this.at(slot);
    if (old === value) return;
    if (old) this.bands.get(this.#topOfBand(old))!.delete(slot);
    this.values.set(slot, value);
    if (!value) return this.known.delete(slot);
    const top = this.#topOfBand(value);
    if (!this.bands.has(top)) this.bands.set(top, new SlotSet());
    this.bands.get(top)!.add(slot);
    this.known.add(slot);
  }

  /** The bands that may hold a value in a range, best first. */
  bandsBetween(least: number, most: number): Band[] {
    const highest = this.#topOfBand(most);
    return Array.from(this.bands, ([top, slots]) => ({ top, slots }))
      .filter(({ top }) => least <= top && top <= highest)
      .sort((a, b) => b.top - a.top);
  }
}
