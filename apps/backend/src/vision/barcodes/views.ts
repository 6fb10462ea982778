import sharp, { type Sharp } from "sharp";
import { greyOf, type Grey } from "../open-photo";
import { locateStripes } from "./locate";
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

function* stripViews(photo: Grey, locatedOn: Grey): Generator<View> {
  const scale = photo.width / locatedOn.width;
  for (const { x, y, angle, across, along } of locateStripes(locatedOn)) {
    const profiles = profilesOf(photo, {
      x: x * scale,
      y: y * scale,
      angle,
      across: across * scale,
      along: along * scale,
    });
    for (const lightOnDark of [false, true]) {
      const even = profiles.map((profile) => evenlyLit(profile, lightOnDark));
      for (const [reach, amount] of SHARPENINGS)
        yield {
          picture: pictureOf(even.map((profile) => sharpened(profile, reach, amount))),
          upright: true,
        };
    }
  }
}

/** Ever more laborious ways to look at a photo. Each is made only when asked for. */
export async function* viewsOf(photo: Grey): AsyncGenerator<View> {
  const { pixels, width, height } = photo;
  const scaled = (edge: number): Sharp =>
    sharp(pixels, { raw: { width, height, channels: 1 } }).resize(edge, edge, { fit: "inside" });
  const edge = Math.max(width, height);
  yield { picture: photo, upright: false };
  yield* stripViews(photo, edge > 1024 ? await greyOf(scaled(1024)) : photo);
  // In a small copy, grain averages out and broad blurred bars stand out.
  if (edge > 480) yield* stripViews(photo, await greyOf(scaled(Math.min(400, edge >> 1))));
  for (const retouch of RETOUCHES)
    yield {
      picture: await greyOf(retouch(scaled(Math.min(RETOUCHED_EDGE, edge * 2)))),
      upright: false,
    };
}
