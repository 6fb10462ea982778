import sharp, { type Sharp } from "sharp";
import { Problem } from "@/utils/problem";

// No photo is opened twice, so a cache would only hold memory.
sharp.cache(false);

export const MAX_PHOTO_BYTES = 12 * 1024 * 1024;
const MAX_PHOTO_PIXELS = 50_000_000;
const PHOTO_FORMATS = ["jpeg", "png", "webp", "heif", "gif"];
/** Sharp reads AVIF, but not an iPhone's HEIC, which comes in the same container. */
const HEIC_BRAND = /^ftyphe[iv]/;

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
  if (header.width * header.height > MAX_PHOTO_PIXELS) {
    throw new Problem("too_large", "That photo is over 50 megapixels. Send a smaller one.");
  }
  return decode(sharp(bytes, { autoOrient: true, failOn: "truncated" })).catch(() => {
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
