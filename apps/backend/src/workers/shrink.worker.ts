// A process, not a thread: reads a large photo and writes a small upright one.
import { buffer } from "node:stream/consumers";
import sharp from "sharp";

/** No reader or store of photos wants more. */
const EDGE = 2048;

process.stdout.write(
  await sharp(await buffer(process.stdin), { autoOrient: true, failOn: "truncated" })
    .resize(EDGE, EDGE, { fit: "inside", withoutEnlargement: true })
    .png({ compressionLevel: 0 })
    .toBuffer(),
);
