import { LRUCache } from "lru-cache";
import { SlotSet } from "./slot-set";

const STEM_LENGTH = 2;
/** A prefix in more slots than this is worth keeping as a set. */
const COMMON = 1000;

/** Which slots hold each word. Words are grouped by their first letters, to find them by prefix. */
export class WordIndex {
  readonly #stems = new Map<string, Map<string, number[]>>();
  readonly #commonPrefixes = new LRUCache<string, SlotSet>({ max: 400 });
  #slotCount = 0;

  add(words: string[], slots: number[]): void {
    if (this.#commonPrefixes.size > 0) this.#commonPrefixes.clear();
    this.#slotCount = Math.max(this.#slotCount, (slots.at(-1) ?? 0) + 1);
    for (const word of words) {
      const stem = word.slice(0, STEM_LENGTH);
      let siblings = this.#stems.get(stem);
      if (!siblings) this.#stems.set(stem, (siblings = new Map<string, number[]>()));
      const held = siblings.get(word);
      if (held) held.push(...slots);
      else siblings.set(word, [...slots]);
    }
  }

  startingWith(prefix: string): SlotSet {
    const kept = this.#commonPrefixes.get(prefix);
    if (kept) return kept;
    const stems =
      prefix.length >= STEM_LENGTH
        ? [prefix.slice(0, STEM_LENGTH)]
        : [...this.#stems.keys()].filter((stem) => stem.startsWith(prefix));
    const found = new SlotSet(new Int32Array((this.#slotCount >> 5) + 1));
    let count = 0;
    for (const stem of stems) {
      this.#stems.get(stem)?.forEach((slots, word) => {
        if (!word.startsWith(prefix)) return;
        count += slots.length;
        for (const slot of slots) found.add(slot);
      });
    }
    if (count > COMMON) this.#commonPrefixes.set(prefix, found);
    return found;
  }
}
