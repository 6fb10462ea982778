/** The array itself if it has that place, or else a longer copy. */
export function withRoomFor(place: number, array: Int32Array): Int32Array {
  if (place < array.length) return array;
  const longer = new Int32Array(Math.ceil(place * 1.25) + 32);
  longer.set(array);
  return longer;
}

/** An integer for each place, which is zero until it is set. */
export class Numbers {
  values: Int32Array = new Int32Array(0);

  at(place: number): number {
    return place < this.values.length ? this.values[place]! : 0;
  }

  set(place: number, value: number): void {
    this.values = withRoomFor(place, this.values);
    this.values[place] = value;
  }
}

/** Numbered lists of integers in one array, which costs the collector nothing and is saved in one piece. */
export class NumberLists {
  pool: Int32Array = new Int32Array(0);
  used = 0;
  readonly starts = new Numbers();
  readonly lengths = new Numbers();
  readonly rooms = new Numbers();

  /** A view, which is right until the next change. */
  get(list: number): Int32Array {
    const start = this.starts.at(list);
    return this.pool.subarray(start, start + this.lengths.at(list));
  }

  set(list: number, items: number[]): void {
    if (items.length === 0 && this.lengths.at(list) === 0) return;
    this.#makeRoom(list, items.length);
    this.pool.set(items, this.starts.at(list));
    this.lengths.set(list, items.length);
  }

  /** For a rising list. */
  has(list: number, item: number): boolean {
    const end = this.starts.at(list) + this.lengths.at(list);
    let low = this.starts.at(list);
    for (let high = end; low < high;) {
      const middle = (low + high) >>> 1;
      if (this.pool[middle]! < item) low = middle + 1;
      else high = middle;
    }
    return low < end && this.pool[low] === item;
  }

  /** Adds `count` numbers from `first` up to a rising list, unless it has reached them. */
  extend(list: number, first: number, count: number): void {
    const length = this.lengths.at(list);
    if (length > 0 && this.pool[this.starts.at(list) + length - 1]! >= first) return;
    this.#makeRoom(list, length + count);
    const end = this.starts.at(list) + length;
    for (let added = 0; added < count; added++) this.pool[end + added] = first + added;
    this.lengths.set(list, length + count);
  }

  /** Gives up the room that growing lists left behind. */
  compact(): void {
    const pool = new Int32Array(this.lengths.values.reduce((sum, length) => sum + length, 0));
    this.used = 0;
    this.lengths.values.forEach((length, list) => {
      if (length > 0) pool.set(this.get(list), this.used);
      this.starts.set(list, this.used);
      this.rooms.set(list, length);
      this.used += length;
    });
    this.pool = pool;
  }

  #makeRoom(list: number, length: number): void {
    if (length <= this.rooms.at(list)) return;
    const room = Math.max(length, Math.ceil(1.5 * this.rooms.at(list)));
    this.pool = withRoomFor(this.used + room, this.pool);
    const start = this.starts.at(list);
    this.pool.copyWithin(this.used, start, start + this.lengths.at(list));
    this.starts.set(list, this.used);
    this.rooms.set(list, room);
    this.used += room;
  }
}
