import type { Features } from "./features";
import { createLabelIndex } from "./shortlist";

const index = createLabelIndex();
let lastPosition = 0;

/** Takes the labels that are new to it, and answers the position to read on from. */
export function learn(labels: { position: number; features: Features }[]): number {
  for (const { position, features } of labels) {
    if (position <= lastPosition) continue;
    index.add(position, features);
    lastPosition = position;
  }
  return lastPosition;
}

export function search({
  photo,
  count,
  removed,
}: {
  photo: Features;
  count: number;
  removed: number[];
}): number[] {
  removed.forEach(index.forget);
  return index.search(photo, count);
}
