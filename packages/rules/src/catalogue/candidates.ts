import type { Rarity } from "./compare-words";
import { HashedLists, hashOf, IntList } from "./hashed-lists";
import type { WineReading } from "./read-wine";
import { remembered } from "./remembered";
import { TERMS, termsIn } from "./terms";
import { SMALL_WORDS, stemOf } from "./words";

/** A word with more uses is looked up together with a second, so that matching takes time in step with the rows. */
const MOST_USES = { alone: 100, paired: 20_000 };
const WORDS_LOOKED_UP = 3;
const MOST_CANDIDATES = 7;
const LEAST_SHARE = 0.3;
const FEW_USES = 40;
const LEAST_WEIGHT = 0.5;
const STYLE_GROUPS: Record<string, number> = {
  red: 1,
  white: 2,
  rosé: 4,
  sparkling: 6,
  dessert: 10,
  fortified: 8,
};
const ANY_STYLE = 15;

interface Ranked {
  position: number;
  merit: number;
}

/** A key has lost its apostrophes, so "daiguilhe" and "aiguilhe" are filed together. */
const filedAs = (stem: string): string =>
  stem.length > 4 && /^[dl][aeiouyh]/.test(stem) ? stem.slice(1) : stem;
const wordHash = (stem: string): number => hashOf(filedAs(stem));
const pairHash = (word: number, second: number): number => Math.imul(word, 0x9e3779b1) ^ second;

/** Two wines that share a grape share a bit, and one that names none has them all. */
const grapeBits = remembered(
  (cell) =>
    termsIn(cell, "grape").reduce(
      (bits, grape) => bits | (1 << TERMS.indexOf(grape.parent ?? grape)),
      0,
    ) || -1,
);

/** Finds the few namings that are worth comparing with one, by their rarest words. Add them all first, with negative ids for those not yet stored. */
export class CandidateIndex {
  readonly #lists = new HashedLists();
  readonly #pairs = new HashedLists();
  readonly #paired = new Set<number>();
  /** The words of every naming, end to end, and by position where each one's begin. */
  readonly #words = new IntList();
  readonly #starts = new IntList();
  readonly #ids = new IntList();
  /** Of the whole name without its spaces. */
  readonly #names = new IntList();
  readonly #styles = new IntList();
  readonly #countries = new IntList();
  readonly #grapes = new IntList();

  constructor() {
    this.#starts.push(0);
  }

  static #read(namingKey: string): {
    words: number[];
    name: number;
    styles: number;
    country: number;
    grapes: number;
  } {
    const [nameKey = "", style = "", country, , grape] = namingKey.split("|");
    const words: number[] = [];
    let name = 0;
    for (const word of nameKey.split(" ")) {
      if (SMALL_WORDS.has(word)) continue;
      const stem = filedAs(stemOf(word));
      name = hashOf(stem, name);
      const hash = hashOf(stem);
      if (!words.includes(hash)) words.push(hash);
    }
    return {
      words,
      name,
      styles: STYLE_GROUPS[style] ?? ANY_STYLE,
      country: country ? hashOf(country) : 0,
      grapes: grapeBits(grape),
    };
  }

  add(id: number, namingKey: string): void {
    const { words, name, styles, country, grapes } = CandidateIndex.#read(namingKey);
    const position = this.#ids.push(id);
    for (const word of words) {
      this.#words.push(word);
      this.#lists.add(word, position);
    }
    this.#lists.add(name, position);
    this.#starts.push(this.#words.length);
    this.#names.push(name);
    this.#styles.push(styles);
    this.#countries.push(country);
    this.#grapes.push(grapes);
  }

  readonly rarity: Rarity = (stem) => {
    const few = Math.max(FEW_USES, this.#ids.length / 200);
    return Math.max(LEAST_WEIGHT, Math.min(1, few / this.#lists.size(wordHash(stem))));
  };

  #pairUp(word: number): void {
    if (this.#paired.has(word)) return;
    this.#paired.add(word);
    this.#lists.each(word, (position) => {
      for (let at = this.#starts.items[position]!; at < this.#starts.items[position + 1]!; at++) {
        const second = this.#words.items[at]!;
        if (second !== word) this.#pairs.add(pairHash(word, second), position);
        if (at > 0 && this.#words.items[at - 1] === word)
          this.#pairs.add(pairHash(word, ~second), position);
      }
    });
  }

  /** Visits the namings that have one of the rarest of a name's own words. */
  #lookUp(words: number[], own: number[], visit: (position: number) => void): void {
    const uses = (word: number): number => this.#lists.size(word);
    // A word that no other name has leads nowhere.
    const rarest = (list: number[]): number[] =>
      list.filter((word) => uses(word) > 1).sort((a, b) => uses(a) - uses(b) || a - b);
    const [telling, seconds] = [rarest(own), rarest(words)];
    for (const word of (telling[0] === undefined ? seconds : telling).slice(0, WORDS_LOOKED_UP)) {
      if (uses(word) <= MOST_USES.alone) this.#lists.each(word, visit);
      else if (uses(word) <= MOST_USES.paired) {
        this.#pairUp(word);
        // The inverse of a word stands for that word coming next.
        for (const second of [
          ...seconds.filter((other) => other !== word).slice(0, 2),
          ~own[own.indexOf(word) + 1]!,
        ])
          if (this.#pairs.size(pairHash(word, second)) <= MOST_USES.alone)
            this.#pairs.each(pairHash(word, second), visit);
      }
    }
  }

  /** The ids of the namings that share the most with one, itself among them. */
  near(namingKey: string, reading: WineReading): number[] {
    const { words, name, styles, country, grapes } = CandidateIndex.#read(namingKey);
    const weights = words.map((word) => Math.log(1 + this.#ids.length / this.#lists.size(word)));
    const own = reading.words.map(wordHash);
    // To share only a first name, say, is not enough.
    const least =
      LEAST_SHARE * own.reduce((sum, word) => sum + (weights[words.indexOf(word)] ?? 0), 0);
    // A file's own names are the most alike, and would crowd out those already stored.
    const [stored, fresh]: [Ranked[], Ranked[]] = [[], []];
    const visit = (position: number): void => {
      const theirs = this.#countries.items[position]!;
      if (
        !(this.#styles.items[position]! & styles) ||
        !(this.#grapes.items[position]! & grapes) ||
        (country && theirs && theirs !== country)
      )
        return;
      let [shared, unshared] = [this.#names.items[position] === name ? 100 : 0, 0];
      for (let at = this.#starts.items[position]!; at < this.#starts.items[position + 1]!; at++) {
        const place = words.indexOf(this.#words.items[at]!);
        if (place < 0) unshared++;
        else shared += weights[place]!;
      }
      if (shared < least) return;
      // The last term settles ties by the name, whatever the order of the files.
      const merit = shared - unshared + this.#names.items[position]! / 2 ** 42;
      const best = this.#ids.items[position]! < 0 ? fresh : stored;
      let place = best.length;
      while (place > 0 && best[place - 1]!.merit < merit) place--;
      if (place > MOST_CANDIDATES || best.some((other) => other.position === position)) return;
      best.splice(place, 0, { position, merit });
      if (best.length > MOST_CANDIDATES + 1) best.pop();
    };
    if (this.#lists.size(name) <= MOST_USES.alone) this.#lists.each(name, visit);
    this.#lookUp(words, own, visit);
    return [...stored, ...fresh].map(({ position }) => this.#ids.items[position]!);
  }
}
