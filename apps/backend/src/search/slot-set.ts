import { withRoomFor } from "./numbers";

/** A bit for each slot, in blocks of 32. */
export class SlotSet {
  constructor(public blocks: Int32Array = new Int32Array(0)) {}

  add(slot: number): void {
    this.blocks = withRoomFor(slot >> 5, this.blocks);
    this.blocks[slot >> 5]! |= 1 << slot;
  }

  has(slot: number): boolean {
    return slot >> 5 < this.blocks.length && (this.blocks[slot >> 5]! & (1 << slot)) !== 0;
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

export function unite(sets: SlotSet[]): SlotSet {
  const held = sets.filter(({ blocks }) => blocks.length > 0);
  if (held.length === 1) return held[0]!;
  const all = new Int32Array(Math.max(0, ...held.map(({ blocks }) => blocks.length)));
  for (const { blocks } of held)
    for (let block = 0; block < blocks.length; block++) all[block]! |= blocks[block]!;
  return new SlotSet(all);
}
