/** Each feature is its place, its angle and size, then a 256-bit descriptor, in 32-bit words. */
export type Features = Uint32Array;

export const DESCRIPTOR_START = 2;
export const DESCRIPTOR_WORDS = 8;
export const FEATURE_WORDS = DESCRIPTOR_START + DESCRIPTOR_WORDS;
const STEPS_PER_PIXEL = 16;

export interface Keypoint {
  x: number;
  y: number;
  /** In degrees. */
  angle: number;
  size: number;
}

export function featureCount(features: Features): number {
  return features.length / FEATURE_WORDS;
}

export function packKeypoint({ x, y, angle, size }: Keypoint): number[] {
  return [
    ((x * STEPS_PER_PIXEL) << 16) | (y * STEPS_PER_PIXEL),
    (angle << 16) | (size * STEPS_PER_PIXEL),
  ];
}

export function keypointOf(features: Features, index: number): Keypoint {
  const place = features[index * FEATURE_WORDS]!;
  const shape = features[index * FEATURE_WORDS + 1]!;
  return {
    x: (place >>> 16) / STEPS_PER_PIXEL,
    y: (place & 0xffff) / STEPS_PER_PIXEL,
    angle: shape >>> 16,
    size: (shape & 0xffff) / STEPS_PER_PIXEL,
  };
}

export function bitCount(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

export interface Detail {
  /** Features are placed on the picture scaled to this long edge. */
  edge: number;
  most: number;
}
export const LABEL_DETAIL: Detail = { edge: 640, most: 800 };
export const PHOTO_DETAIL: Detail = { edge: 900, most: 2000 };

/** The first `most` features of stored bytes, in memory of their own. */
export function storedFeatures(bytes: Uint8Array, most = LABEL_DETAIL.most): Features {
  return new Uint32Array(new Uint8Array(bytes.subarray(0, most * FEATURE_WORDS * 4)).buffer);
}
