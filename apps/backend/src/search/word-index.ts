const STEM_LENGTH = 2;

/** Which slots hold each word. Words are grouped by their first letters, to find them by prefix. */
export class WordIndex {
  readonly #stems = new Map<string, Map<string, number[]>>();

  add(word: string, slot: number): void {
    const stem = word.slice(0, STEM_LENGTH);
    let words = this.#stems.get(stem);
    if (!words) this.#stems.set(stem, (words = new Map<string, number[]>()));
    const slots = words.get(word);
    if (slots) slots.push(slot);
    else words.set(word, [slot]);
  }

  exactly(word: string): number[][] {
    return [this.#stems.get(word.slice(0, STEM_LENGTH))?.get(word) ?? []];
  }

  startingWith(prefix: string): number[][] {
    const stems =
      prefix.length >= STEM_LENGTH
        ? [prefix.slice(0, STEM_LENGTH)]
        : [...this.#stems.keys()].filter((stem) => stem.startsWith(prefix));
    const found: number[][] = [];
    for (const stem of stems)
      this.#stems.get(stem)?.forEach((slots, word) => word.startsWith(prefix) && found.push(slots));
    return found;
  }
}

/** The slots that are in at least one list of every group. There may be up to 255 groups. */
export function slotsInEvery(groups: number[][][], slotCount: number): number[] {
  const groupsMet = new Uint8Array(slotCount);
  const found: number[] = [];
  for (const [met, lists] of groups.entries()) {
    const last = met === groups.length - 1;
    let survivors = 0;
    for (const slots of lists) {
      for (let place = 0; place < slots.length; place++) {
        const slot = slots[place]!;
        if (groupsMet[slot] !== met) continue;
        groupsMet[slot] = met + 1;
        survivors++;
        if (last) found.push(slot);
      }
    }
    if (survivors === 0) break;
  }
  return found;
}
