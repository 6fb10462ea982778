import type { Grey } from "../open-photo";
import {
  DESCRIPTOR_START,
  DESCRIPTOR_WORDS,
  FEATURE_WORDS,
  packKeypoint,
  type Detail,
  type Features,
} from "./features";
import { cv, freeingAfter, hold, matrixOf, output } from "./opencv";

/** AKAZE finds nothing this near an edge, and flat artwork is printed right up to it. */
const MARGIN = 24;
const CELL = 40;

// The package's types leave AKAZE out.
const { AKAZE } = cv as unknown as {
  AKAZE: new () => InstanceType<typeof cv.Feature2D> &
    Record<
      `set${"Threshold" | "DescriptorSize" | "NOctaves" | "NOctaveLayers"}`,
      (value: number) => void
    >;
};

/** AKAZE features, the most useful first. */
export function describePicture(grey: Grey, { edge, most }: Detail): Features {
  return freeingAfter(() => {
    const picture = matrixOf(grey, edge);
    cv.normalize(picture, picture, 0, 255, cv.NORM_MINMAX);
    const padded = output((into) =>
      cv.copyMakeBorder(picture, into, MARGIN, MARGIN, MARGIN, MARGIN, cv.BORDER_REPLICATE),
    );
    const akaze = hold(new AKAZE());
    akaze.setThreshold(0.0004);
    akaze.setDescriptorSize(DESCRIPTOR_WORDS * 32);
    akaze.setNOctaves(3);
    akaze.setNOctaveLayers(4);
    const keypoints = hold(new cv.KeyPointVector());
    const descriptors = output((into) =>
      akaze.detectAndCompute(padded, hold(new cv.Mat()), keypoints, into),
    );
    const words = new Uint32Array(descriptors.data.slice().buffer);

    const found = Array.from({ length: keypoints.size() }, (_, row) => {
      const { pt, angle, size, response } = keypoints.get(row);
      return { x: pt.x - MARGIN, y: pt.y - MARGIN, angle, size, response, row, worth: 0 };
    }).filter(({ x, y }) => x >= 0 && y >= 0 && x < picture.cols && y < picture.rows);

    // Favour the middle, where the label is, and keep one busy crest from taking every place.
    const taken = new Map<number, number>();
    for (const point of found.sort((a, b) => b.response - a.response)) {
      const cell = Math.floor(point.y / CELL) * edge + Math.floor(point.x / CELL);
      const crowd = (taken.get(cell) ?? 0) + 1;
      taken.set(cell, crowd);
      const offCentre =
        (point.x / picture.cols - 0.5) ** 2 + (point.y / picture.rows - 0.5) ** 2 / 2;
      point.worth =
        (Math.sqrt(point.response) * point.size * Math.exp(-6 * offCentre)) / Math.sqrt(crowd);
    }
    const kept = found.sort((a, b) => b.worth - a.worth).slice(0, most);
    const features = new Uint32Array(kept.length * FEATURE_WORDS);
    kept.forEach((point, index) => {
      const start = point.row * DESCRIPTOR_WORDS;
      features.set(packKeypoint(point), index * FEATURE_WORDS);
      features.set(
        words.subarray(start, start + DESCRIPTOR_WORDS),
        index * FEATURE_WORDS + DESCRIPTOR_START,
      );
    });
    return features;
  });
}
