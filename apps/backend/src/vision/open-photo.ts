import { execFile } from "node:child_process";
import { promisify } from "node:util";
import pLimit from "p-limit";
import sharp, { type Metadata, type Sharp } from "sharp";
import { workerFile } from "@/utils/paths";
import { Problem } from "@/utils/problem";

// No photo is opened twice, so a cache would only hold memory.
sharp.cache(false);

export const MAX_PHOTO_BYTES = 12 * 1024 * 1024;
const MAX_PHOTO_PIXELS = 50_000_000;
const PHOTO_FORMATS = ["jpeg", "png", "webp", "heif", "gif"];
/** Sharp reads AVIF, but not an iPhone's HEIC, which comes in the same container. */
const HEIC_BRAND = /^ftyphe[iv]/;

const MAX_DECODED_BYTES = 160_000_000;
/** A phone's usual photo is within both. */
const DECODED_HERE = { pixels: 16_000_000, bytes: 40_000_000 };
const LONGEST_STREAMED_EDGE = 16_384;

const oneAtATime = pLimit(1);

/** The allocator keeps most of what a large picture took, unless its process ends. */
async function shrinkApart(bytes: Uint8Array): Promise<Buffer> {
  const shrinking = promisify(execFile)(process.execPath, [workerFile("shrink")], {
    encoding: "buffer",
    maxBuffer: Infinity,
    timeout: 60_000,
  });
  shrinking.child.stdin?.on("error", () => {}).end(bytes);
  return (await shrinking).stdout;
}

/** About what the decoder holds for each pixel. Plain JPEG and PNG pass through a strip at a time. */
function bytesPerPixel(header: Metadata): number {
  const { format, isProgressive, channels, depth, chromaSubsampling, width } = header;
  if (format === "heif") return 12;
  if (format === "gif") return 6;
  if (format === "webp") return 4;
  if (!isProgressive && width <= LONGEST_STREAMED_EDGE) return 0;
  if (format === "jpeg") return chromaSubsampling === "4:2:0" ? channels : 2 * channels;
  return depth === "ushort" ? 2 * channels : channels;
}

/**
 * Checks an upload's header, then runs `decode` on the upright picture.
 * Sharp drops all tags, location included, from whatever it writes.
 */
export async function decodePhoto<T>(
  bytes: Uint8Array,
  decode: (upright: Sharp) => Promise<T>,
): Promise<T> {
  if (bytes.length > MAX_PHOTO_BYTES)
    throw new Problem("too_large", "That photo is over 12 MB. Send a smaller one.");
  const header =
    bytes.length > 0
      ? await sharp(bytes, { limitInputPixels: false })
          .metadata()
          .catch(() => null)
      : null;
  if (
    header?.compression === "hevc" ||
    HEIC_BRAND.test(String.fromCharCode(...bytes.subarray(4, 12)))
  )
    throw new Problem("invalid", "That is a HEIC photo, which we can't read. Send it as a JPEG.");
  if (!header || !PHOTO_FORMATS.includes(header.format)) {
    throw new Problem(
      "invalid",
      "That file isn't a photo that we can read. Send a JPEG, PNG or WebP.",
    );
  }
  const maxPixels = Math.min(MAX_PHOTO_PIXELS, MAX_DECODED_BYTES / bytesPerPixel(header));
  const pixels = header.width * header.height;
  if (pixels > maxPixels) {
    const megapixels = Math.floor(maxPixels / 1e6);
    throw new Problem(
      "too_large",
      `That photo is over ${megapixels} megapixels. Send a smaller one.`,
    );
  }
  const isLarge =
    pixels > DECODED_HERE.pixels || pixels * bytesPerPixel(header) > DECODED_HERE.bytes;
  return oneAtATime(async () =>
    decode(
      sharp(isLarge ? await shrinkApart(bytes) : bytes, { autoOrient: true, failOn: "truncated" }),
    ),
  ).catch(() => {
    throw new Problem("invalid", "That photo is cut off or damaged. Take it again.");
  });
}

/** One byte a pixel, row by row. */
export interface Grey {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export async function greyOf(picture: Sharp): Promise<Grey> {
  const { data, info } = await picture
    .flatten({ background: "white" })
    .toColourspace("b-w")
    .raw({ depth: "uchar" })
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** The upright picture in grey, shrunk if its long edge is over `edge`. */
export function greyPhoto(bytes: Uint8Array, edge: number): Promise<Grey> {
  return decodePhoto(bytes, (photo) =>
    greyOf(photo.resize(edge, edge, { fit: "inside", withoutEnlargement: true })),
  );
}
