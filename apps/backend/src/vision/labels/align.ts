import {
  bitCount,
  DESCRIPTOR_START,
  DESCRIPTOR_WORDS,
  FEATURE_WORDS,
  featureCount,
  keypointOf,
  type Features,
} from "./features";
import { largestArrangement, TOLERANCE, type Pair } from "./arrangement";
import { cv, freeingAfter, hold } from "./opencv";

const MAX_DISTANCE = 70;
/** Most pairs are unlike, and their first three words show it. */
const EARLY_WORDS = 3;
const MAX_EARLY_DISTANCE = 27;
const CLEARLY_NEAREST = 0.95;
const FEWEST_PAIRS = 8;

function nearestPairs(label: Features, photo: Features): Pair[] {
  const byPhotoFeature = new Map<number, { from: number; distance: number }>();
  for (let from = 0; from < label.length; from += FEATURE_WORDS) {
    let [best, second, nearest] = [
      MAX_DISTANCE / CLEARLY_NEAREST,
      MAX_DISTANCE / CLEARLY_NEAREST,
      0,
    ];
    const a = from + DESCRIPTOR_START;
    const [first, middle, last] = [label[a]! | 0, label[a + 1]! | 0, label[a + 2]! | 0];
    for (let b = DESCRIPTOR_START; b < photo.length; b += FEATURE_WORDS) {
      let distance =
        bitCount(first ^ photo[b]!) +
        bitCount(middle ^ photo[b + 1]!) +
        bitCount(last ^ photo[b + 2]!);
      if (distance > MAX_EARLY_DISTANCE) continue;
      for (let word = EARLY_WORDS; word < DESCRIPTOR_WORDS; word++)
        distance += bitCount(label[a + word]! ^ photo[b + word]!);
      second = Math.min(second, Math.max(best, distance));
      if (distance < best) [best, nearest] = [distance, b - DESCRIPTOR_START];
    }
    if (
      best < second * CLEARLY_NEAREST &&
      best < (byPhotoFeature.get(nearest)?.distance ?? Infinity)
    )
      byPhotoFeature.set(nearest, { from, distance: best });
  }
  return [...byPhotoFeature].map(([to, { from }]) => ({
    label: keypointOf(label, from / FEATURE_WORDS),
    photo: keypointOf(photo, to / FEATURE_WORDS),
  }));
}

/** The features that a label and a photo share in one consistent arrangement. */
export function sharedFeatures(label: Features, photo: Features): Pair[] {
  if (featureCount(photo) < FEWEST_PAIRS) return [];
  const likely = largestArrangement(nearestPairs(label, photo));
  if (likely.length < FEWEST_PAIRS) return [];
  return freeingAfter(() => {
    const [from, to] = (["photo", "label"] as const).map((side) =>
      hold(
        cv.matFromArray(
          likely.length,
          1,
          cv.CV_32FC2,
          likely.flatMap((pair) => [pair[side].x, pair[side].y]),
        ),
      ),
    );
    const fits = hold(new cv.Mat());
    hold(cv.findHomography(from!, to!, cv.RANSAC, TOLERANCE, fits, 500, 0.995));
    const shared = likely.filter((_, index) => fits.data[index]);
    return shared.length < FEWEST_PAIRS ? [] : shared;
  });
}
