import type { Grey } from "@/vision/open-photo";
import { readWithZbar, readWithZxing } from "./decoders";
import { isSettled, READS_TO_STOP, type ReadCounts } from "./evidence";
import { viewsOf } from "./views";

/** No barcode fits in fewer pixels. */
const SHORTEST_SIDE = 8;

/** The code nearest the middle, when one plain read is sure of it. */
export async function readOnce(photo: Grey): Promise<string | undefined> {
  const [nearest] = await readWithZxing(photo);
  return nearest?.clear ? nearest.gtin : undefined;
}

export async function readEveryView(photo: Grey): Promise<ReadCounts> {
  const counts: ReadCounts = new Map();
  if (Math.min(photo.width, photo.height) < SHORTEST_SIDE) return counts;
  for await (const { picture, upright } of viewsOf(photo)) {
    for (const { gtin, trusted } of [
      ...(await readWithZxing(picture, upright)),
      ...(await readWithZbar(picture)),
    ])
      counts.set(gtin, (counts.get(gtin) ?? 0) + (trusted ? READS_TO_STOP : 1));
    if (isSettled(counts)) break;
  }
  return counts;
}
