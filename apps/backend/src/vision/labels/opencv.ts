import cv from "@techstark/opencv-js";
import type { Grey } from "../open-photo";

await new Promise<void>((resolve) => (cv.onRuntimeInitialized = resolve));

export { cv };
export type Mat = cv.Mat;

const held: { delete: () => void }[] = [];

/** Wasm memory is not garbage collected: this frees whatever `work` passed to `hold`. */
export function freeingAfter<T>(work: () => T): T {
  const before = held.length;
  try {
    return work();
  } finally {
    for (const object of held.splice(before)) object.delete();
  }
}

export function hold<T extends { delete: () => void }>(object: T): T {
  held.push(object);
  return object;
}

/** The matrix that an OpenCV call writes to its output argument. */
export function output(write: (into: Mat) => void): Mat {
  const result = hold(new cv.Mat());
  write(result);
  return result;
}

export function resized(picture: Mat, scale: number): Mat {
  const method = scale < 1 ? cv.INTER_AREA : cv.INTER_CUBIC;
  const [width, height] = [picture.cols, picture.rows].map((side) =>
    Math.max(1, Math.round(side * scale)),
  );
  return output((into) => cv.resize(picture, into, new cv.Size(width!, height!), 0, 0, method));
}

/** A picture scaled so that its long edge is `edge`. */
export function matrixOf({ pixels, width, height }: Grey, edge: number): Mat {
  const picture = hold(new cv.Mat(height, width, cv.CV_8UC1));
  picture.data.set(pixels);
  return resized(picture, edge / Math.max(width, height));
}
