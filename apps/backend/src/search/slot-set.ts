/** The array itself if it has that place, or else a longer copy. */
export function withRoomFor(place: number, array: Int32Array): Int32Array {
  if (place < array.length) return array;
  const longer = new Int32Array(Math.ceil(place * 1.25) + 32);
  longer.set(array);
  return longer;
}

/** A bit for each slot, in blocks of 32. */
export class SlotSet {
  constructor(public blocks: Int32Array = new Int32Array(0)) {}

  add(slot: number): void {
    this.blocks = withRoomFor(slot >> 5, this.blocks);
    this.blocks[slot >> 5]! |= 1 << slot;
  }

  delete(slot: number): void {
    if (slot >> 5 < this.blocks.length) this.blocks[slot >> 5]! &= ~(1 << slot);
  }
}

export function intersect([first, ...others]: [SlotSet, ...SlotSet[]]): SlotSet {
  const common = first.blocks.slice(0, Math.min(...others.map(({ blocks }) => blocks.length)));
  for (const { blocks } of others)
    for (let block = 0; block < common.length; block++) common[block]! &= blocks[block]!;
  return new SlotSet(common);
}
