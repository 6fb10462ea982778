import type { Grey } from "@/vision/open-photo";
import { readBlurred } from "./blurred/read-blurred";
import { readWithZbar, readWithZxing } from "./decoders";
import { isSettled, READS_TO_STOP, type ReadCounts } from "./evidence";
import { profilesOf } from "./profiles";
import { patchesIn, viewsOf } from "./views";

/** No barcode fits in fewer pixels. */
const SHORTEST_SIDE = 8;
const FITTED_PATCHES = 2;
/** Blur wipes out runs of thin bars, so a patch holds less of its code. */
const WIDENING = 1.3;

/** The code nearest the middle, when one plain read is sure of it. */
export async function readOnce(photo: Grey): Promise<string | undefined> {
  const [nearest] = await readWithZxing(photo);
  return nearest?.clear ? nearest.gtin : undefined;
}

async function fittedCodes(photo: Grey): Promise<string[]> {
  for await (const patches of patchesIn(photo)) {
    for (const patch of patches.slice(0, FITTED_PATCHES)) {
      const codes = readBlurred(profilesOf(photo, { ...patch, across: patch.across * WIDENING }));
      // One band alone can be sure of a wrong code, so only those that repeat it count.
      const repeats = codes.filter((gtin, band) => codes.indexOf(gtin) < band);
      if (repeats.length > 0) return repeats;
    }
  }
  return [];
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
    if (isSettled(counts)) return counts;
  }
  for (const gtin of await fittedCodes(photo)) counts.set(gtin, (counts.get(gtin) ?? 0) + 1);
  return counts;
}
