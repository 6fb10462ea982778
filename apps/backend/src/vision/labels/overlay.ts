import type { Grey } from "../open-photo";
import type { Pair } from "./arrangement";
import { LABEL_DETAIL, PHOTO_DETAIL } from "./features";
import { cv, hold, matrixOf, output, resized, type Mat } from "./opencv";

/** A smooth bend of the label's plane, enough for perspective and a bottle's curve. */
function bendTerms(x: number, y: number): number[] {
  const [u, v] = [x / LABEL_DETAIL.edge - 0.4, y / LABEL_DETAIL.edge - 0.5];
  return [1, u, v, u * u, u * v, v * v, u * u * u, u * u * v];
}
const FLAT_TERMS = 3;
/** Keeps the bend gentle where few features hold it. */
const STIFFNESS = 0.02;

/** For each pixel of the label, its place in the photo. */
function placesInPhoto(label: Mat, pairs: Pair[]): Mat {
  const terms = bendTerms(0, 0);
  const restraints = terms.map((_, row) =>
    terms.map((_, column) => (row === column && row >= FLAT_TERMS ? STIFFNESS : 0)),
  );
  const rows = [...pairs.map(({ label }) => bendTerms(label.x, label.y)), ...restraints];
  const goals = [...pairs.map(({ photo }) => [photo.x, photo.y]), ...terms.map(() => [0, 0])];
  const [known, wanted] = [rows, goals].map((table) =>
    hold(cv.matFromArray(table.length, table[0]!.length, cv.CV_64F, table.flat())),
  );
  const weights = output((into) => cv.solve(known!, wanted!, into, cv.DECOMP_SVD)).data64F.slice();

  // Worked out on a coarse grid, then stretched.
  const side = 64;
  const grid = Array.from({ length: side * side }, (_, at) => {
    const here = bendTerms(
      (((at % side) + 0.5) * label.cols) / side - 0.5,
      ((Math.floor(at / side) + 0.5) * label.rows) / side - 0.5,
    );
    return [0, 1].map((axis) =>
      here.reduce((sum, term, index) => sum + term * weights[index * 2 + axis]!, 0),
    );
  });
  return output((into) =>
    cv.resize(hold(cv.matFromArray(side, side, cv.CV_32FC2, grid.flat())), into, label.size()),
  );
}

function blurred(picture: Mat, sigma: number): Mat {
  return output((into) => cv.GaussianBlur(picture, into, new cv.Size(0, 0), sigma));
}

function boxed(picture: Mat, side: number): Mat {
  return output((into) => cv.blur(picture, into, new cv.Size(side, side)));
}

/** The print alone: the picture less its shading and its grain. */
function printOf(picture: Mat): Mat {
  const tones = output((into) => picture.convertTo(into, cv.CV_32F));
  return output((into) => cv.subtract(blurred(tones, 1.4), boxed(tones, 11), into));
}

/** Half-size print of even contrast, since optical flow expects both pictures lit alike. */
function evened(print: Mat): Mat {
  const small = resized(print, 0.5);
  const strength = boxed(
    output((into) => cv.multiply(small, small, into)),
    21,
  ).data32F.slice();
  const floor = cv.mean(output((into) => cv.multiply(small, small, into)))[0]! / 10 + 0.1;
  small.data32F.set(
    small.data32F.map((tone, at) => (50 * tone) / Math.sqrt(strength[at]! + floor)),
  );
  return small;
}

function remapped(picture: Mat, places: Mat): Mat {
  return output((into) =>
    cv.remap(picture, into, places, hold(new cv.Mat()), cv.INTER_LINEAR, cv.BORDER_REPLICATE),
  );
}

export interface Overlay {
  label: Float32Array;
  photo: Float32Array;
  width: number;
  height: number;
}

/** The print of a label, and that of a photo bent to lie exactly over it. Call it inside `freeingAfter`. */
export function overlay(labelPicture: Grey, photoPicture: Grey, pairs: Pair[]): Overlay {
  const label = printOf(matrixOf(labelPicture, LABEL_DETAIL.edge));
  const [width, height] = [label.cols, label.rows];
  const rough = printOf(
    remapped(matrixOf(photoPicture, PHOTO_DETAIL.edge), placesInPhoto(label, pairs)),
  );

  const flow = output((into) =>
    cv.calcOpticalFlowFarneback(evened(label), evened(rough), into, 0.5, 3, 21, 3, 5, 1.1, 0),
  );
  const places = output((into) => cv.resize(flow, into, label.size()));
  const moves = places.data32F;
  for (let at = 0; at < width * height; at++) {
    moves[at * 2] = moves[at * 2]! * 2 + (at % width);
    moves[at * 2 + 1] = moves[at * 2 + 1]! * 2 + Math.floor(at / width);
  }
  const photo = remapped(rough, places).data32F.slice();
  return { label: label.data32F.slice(), photo, width, height };
}
