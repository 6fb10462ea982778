import sharp, { type Sharp } from "sharp";
import { greyOf, type Grey } from "../open-photo";
import { locateStripes, type Stripes } from "./locate";
import { evenlyLit, pictureOf, profilesOf, sharpened } from "./profiles";

export interface View {
  picture: Grey;
  /** True when the bars have been turned upright. */
  upright: boolean;
}

/** Reach and amount, from none to that for a badly blurred code. */
const SHARPENINGS = [
  [0, 0],
  [3, 2],
  [4, 4],
  [2, 5],
  [6, 3],
  [3, 8],
  [5, 8],
  [8, 5],
] as const;
const RETOUCHED_EDGE = 1200;
const RETOUCHES: ((picture: Sharp) => Sharp)[] = [
  (picture) => picture.sharpen({ sigma: 3, m1: 3, m2: 3, y2: 100, y3: 100 }),
  (picture) => picture.sharpen({ sigma: 1.5, m1: 2, m2: 2, y2: 100, y3: 100 }),
  (picture) => picture.gamma(1, 2.5).normalise(),
  (picture) => picture.rotate(25, { background: "white" }).sharpen(),
  (picture) => picture.rotate(-25, { background: "white" }).sharpen(),
  (picture) => picture.negate(),
];

function scaled({ pixels, width, height }: Grey, edge: number): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } }).resize(edge, edge, {
    fit: "inside",
  });
}

/** The patches of stripes in a large copy, then in a small one, where grain averages out and broad blurred bars stand out. */
export async function* patchesIn(photo: Grey): AsyncGenerator<Stripes[]> {
  const edge = Math.max(photo.width, photo.height);
  for (const size of [1024, ...(edge > 480 ? [Math.min(400, edge >> 1)] : [])]) {
    const copy = edge > size ? await greyOf(scaled(photo, size)) : photo;
    const scale = photo.width / copy.width;
    yield locateStripes(copy).map(({ x, y, angle, across, along }) => ({
      x: x * scale,
      y: y * scale,
      angle,
      across: across * scale,
      along: along * scale,
    }));
  }
}

function* stripViews(photo: Grey, patch: Stripes): Generator<View> {
  const profiles = profilesOf(photo, patch);
  for (const lightOnDark of [false, true]) {
    const even = profiles.map((profile) => evenlyLit(profile, lightOnDark));
    for (const [reach, amount] of SHARPENINGS)
      yield {
        picture: pictureOf(even.map((profile) => sharpened(profile, reach, amount))),
        upright: true,
      };
  }
}

/** Ever more laborious ways to look at a photo. Each is made only when asked for. */
export async function* viewsOf(photo: Grey): AsyncGenerator<View> {
  yield { picture: photo, upright: false };
  for await (const patches of patchesIn(photo))
    for (const patch of patches) yield* stripViews(photo, patch);
  const edge = Math.min(RETOUCHED_EDGE, 2 * Math.max(photo.width, photo.height));
  for (const retouch of RETOUCHES)
    yield { picture: await greyOf(retouch(scaled(photo, edge))), upright: false };
}
