import { readWithZbar, readWithZxing } from "@/vision/barcodes/decoders";
import { isSettled, READS_TO_STOP, type Tally } from "@/vision/barcodes/evidence";
import { viewsOf } from "@/vision/barcodes/views";
import type { Grey } from "@/vision/open-photo";

/** No barcode fits in fewer pixels. */
const SHORTEST_SIDE = 8;

/** The code nearest the middle, when one plain read is sure of it. */
export async function glance(photo: Grey): Promise<string | undefined> {
  const [nearest] = await readWithZxing(photo);
  return nearest?.clear ? nearest.gtin : undefined;
}

export async function study(photo: Grey): Promise<Tally> {
  const tally: Tally = new Map();
  if (Math.min(photo.width, photo.height) < SHORTEST_SIDE) return tally;
  for await (const { picture, upright } of viewsOf(photo)) {
    for (const { gtin, trusted } of [
      ...(await readWithZxing(picture, upright)),
      ...(await readWithZbar(picture)),
    ])
      tally.set(gtin, (tally.get(gtin) ?? 0) + (trusted ? READS_TO_STOP : 1));
    if (isSettled(tally)) break;
  }
  return tally;
}

// Piscina loads the default export when a thread starts.
export default glance;
