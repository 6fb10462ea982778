import { differByOneLetter } from "@wrs/rules/catalogue/words";
import { LRUCache } from "lru-cache";
import { NumberLists } from "./numbers";
import { SlotSet } from "./slot-set";

const NOWHERE = new Int32Array(0);
/** A word or prefix in more slots than this is worth keeping as a set. */
const COMMON = 1000;

const pairAt = (word: string, place: number): number =>
  ((word.charCodeAt(place) & 0xfff) << 12) | (word.charCodeAt(place + 1) & 0xfff);
const withLength = (pair: number, length: number): number => pair * 64 + (length % 64);

const ENDS = [
  (word: string): number => pairAt(word, 0),
  (word: string): number => pairAt(word, word.length - 2),
];

/** Words shelved by two of their letters, so that a search reads one shelf. */
class Shelves {
  readonly #byPair = new Map<number, string[]>();
  #count = 0;

  constructor(private readonly pairOf: (word: string) => number) {}

  /** `words` only ever grows. */
  holding(words: string[]): Map<number, string[]> {
    for (; this.#count < words.length; this.#count++) {
      const word = words[this.#count]!;
      const shelf = this.#byPair.get(this.pairOf(word));
      if (shelf) shelf.push(word);
      else this.#byPair.set(this.pairOf(word), [word]);
    }
    return this.#byPair;
  }
}

/** A rising list of numbers for each word. */
export class WordIndex {
  readonly ids = new Map<string, number>();
  readonly lists = new NumberLists();
  #words: string[] = [];
  readonly #byStart = new Shelves((word) => pairAt(word, 0));
  readonly #byEnds = ENDS.map(
    (endOf) => new Shelves((word) => withLength(endOf(word), word.length)),
  );
  readonly #commonSets = new LRUCache<string, SlotSet>({ max: 400 });

  get words(): string[] {
    if (this.#words.length < this.ids.size) this.#words = [...this.ids.keys()];
    return this.#words;
  }

  add(word: string, first: number, count = 1): void {
    if (this.#commonSets.size > 0) this.#commonSets.clear();
    let id = this.ids.get(word);
    if (id === undefined) {
      this.ids.set(word, (id = this.ids.size));
      if (this.#words.length === id) this.#words.push(word);
    }
    this.lists.extend(id, first, count);
  }

  listOf(word: string): Int32Array {
    const id = this.ids.get(word);
    return id === undefined ? NOWHERE : this.lists.get(id);
  }

  startingWith(prefix: string): string[] {
    const shelves = this.#byStart.holding(this.words);
    const pair = pairAt(prefix, 0);
    const near =
      prefix.length > 1
        ? (shelves.get(pair) ?? [])
        : [...shelves].flatMap(([its, shelf]) => (its >> 12 === pair >> 12 ? shelf : []));
    return near.filter((word) => word.startsWith(prefix));
  }

  /** One slip leaves a word's first two letters or its last two as they were. */
  oneLetterFrom(typed: string): string[] {
    const slips = new Set<string>();
    ENDS.forEach((endOf, end) => {
      const shelves = this.#byEnds[end]!.holding(this.words);
      for (let length = typed.length - 1; length <= typed.length + 1; length++)
        for (const word of shelves.get(withLength(endOf(typed), length)) ?? [])
          if (differByOneLetter(word, typed)) slips.add(word);
    });
    return [...slips];
  }

  /** For an index of slots: those that hold the word, or else any word that starts with it. */
  slotsWith(word: string, how: "whole" | "start" = "whole"): SlotSet {
    const kept = this.#commonSets.get(`${how} ${word}`);
    if (kept) return kept;
    const lists = (how === "whole" ? [word] : this.startingWith(word)).map((its) =>
      this.listOf(its),
    );
    const highest = lists.reduce((most, list) => Math.max(most, list.at(-1) ?? -1), -1);
    const found = new SlotSet(new Int32Array((highest >> 5) + 1));
    let count = 0;
    for (const list of lists) {
      count += list.length;
      for (let place = 0; place < list.length; place++) found.add(list[place]!);
    }
    if (count > COMMON) this.#commonSets.set(`${how} ${word}`, found);
    return found;
  }
}
