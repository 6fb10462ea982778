const BUCKETS = 2 ** 21;

export function hashOf(text: string, seed = 0x811c9dc5): number {
  let hash = seed;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return hash;
}

/** A list of integers that grows, at four bytes each. */
export class IntList {
  items = new Int32Array(1024);
  length = 0;

  push(item: number): number {
    if (this.length === this.items.length) {
      const longer = new Int32Array(this.length * 1.5);
      longer.set(this.items);
      this.items = longer;
    }
    this.items[this.length] = item;
    return this.length++;
  }
}

const bucketOf = (hash: number): number => (hash ^ (hash >>> 15)) & (BUCKETS - 1);

/** Lists of integers by hash, small enough for a million names' words. Two hashes may share a list, which only adds to it. */
export class HashedLists {
  readonly #sizes = new Int32Array(BUCKETS);
  readonly #newest = new Int32Array(BUCKETS);
  /** Each item, then the place after the one before it in its list. */
  readonly #links = new IntList();

  add(hash: number, item: number): void {
    const bucket = bucketOf(hash);
    this.#links.push(item);
    this.#newest[bucket] = this.#links.push(this.#newest[bucket]!);
    this.#sizes[bucket]!++;
  }

  size(hash: number): number {
    return this.#sizes[bucketOf(hash)]!;
  }

  each(hash: number, visit: (item: number) => void): void {
    for (let link = this.#newest[bucketOf(hash)]!; link > 0; link = this.#links.items[link]!)
      visit(this.#links.items[link - 1]!);
  }
}
