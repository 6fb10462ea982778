import type { Grey } from "../open-photo";
import type { Pair } from "./arrangement";
import type { Comparison } from "./confidence";
import { PHOTO_DETAIL } from "./features";
import { freeingAfter } from "./opencv";
import { overlay, type Overlay } from "./overlay";

/** About one letter, in label pixels. */
const PATCH = 16;

interface Patch {
  /** How much lettering each picture has here. Plain edges and streaks of light count for little. */
  labelInk: number;
  photoInk: number;
  /** The correlation of the two, from -1 to 1. */
  likeness: number;
}

function inkAt(print: Float32Array, corner: number, width: number): number {
  let [across, down, slant] = [0, 0, 0];
  for (let row = corner; row < corner + PATCH * width; row += width) {
    for (let at = row; at < row + PATCH; at++) {
      const [dx, dy] = [print[at + 1]! - print[at]!, print[at + width]! - print[at]!];
      across += dx * dx;
      down += dy * dy;
      slant += dx * dy;
    }
  }
  return Math.sqrt(Math.max(0, (across + down) / 2 - Math.hypot((across - down) / 2, slant)));
}

function patchAt({ label, photo, width }: Overlay, x: number, y: number): Patch {
  const corner = y * width + x;
  let [labels, photos, both] = [0, 0, 0];
  for (let row = corner; row < corner + PATCH * width; row += width) {
    for (let at = row; at < row + PATCH; at++) {
      labels += label[at]! ** 2;
      photos += photo[at]! ** 2;
      both += label[at]! * photo[at]!;
    }
  }
  const likeness = both / Math.sqrt(labels * photos + 1);
  return { likeness, labelInk: inkAt(label, corner, width), photoInk: inkAt(photo, corner, width) };
}

function quantile(values: number[], share: number): number {
  return values.toSorted((a, b) => a - b)[Math.floor((values.length - 1) * share)] ?? 0;
}

function offCentreOf(pairs: Pair[], { width, height }: Grey): number {
  const scale = PHOTO_DETAIL.edge / Math.max(width, height);
  const [x, y] = (["x", "y"] as const).map(
    (axis) =>
      quantile(
        pairs.map(({ photo }) => photo[axis]),
        0.5,
      ) / scale,
  );
  return Math.hypot(x! / width - 0.5, (y! / height - 0.5) / 2);
}

/** Lays a photo over a label and compares them letter by letter, which shared features can't do. */
export function compareWithLabel(label: Grey, photo: Grey, pairs: Pair[]): Comparison {
  const prints = freeingAfter(() => overlay(label, photo, pairs));
  // The whole height counts, since a grape or a year may stand anywhere. The sides curve out of sight.
  const xs = pairs.map((pair) => pair.label.x);
  const [middle, reach] = [quantile(xs, 0.5), prints.width * 0.2];
  const left = Math.max(0, Math.min(quantile(xs, 0.02), middle - reach));
  const right = Math.min(prints.width - 1, Math.max(quantile(xs, 0.98), middle + reach));
  const patches: Patch[] = [];
  for (let y = PATCH; y + PATCH * 2 < prints.height; y += PATCH / 2)
    for (let x = Math.floor(left); x + PATCH < right; x += PATCH / 2)
      patches.push(patchAt(prints, x, y));

  const alike = patches.filter(({ likeness }) => likeness > 0.7);
  const labelLevel =
    quantile(
      alike.map(({ labelInk }) => labelInk),
      0.85,
    ) + 1;
  const photoLevel =
    quantile(
      alike.map(({ photoInk }) => photoInk),
      0.85,
    ) + 1;
  let [lettering, repeated, difference] = [0, 0, 0];
  for (const { labelInk, photoInk, likeness } of patches) {
    const weight = Math.min(1, labelInk / labelLevel) ** 2;
    lettering += weight;
    if (likeness > 0.6) repeated += weight;
    const ink = Math.min(1, Math.max(labelInk / labelLevel, photoInk / photoLevel) / 0.6);
    difference = Math.max(difference, ink ** 2 * Math.min(1, 1 - likeness));
  }
  return {
    sharedFeatures: pairs.length,
    agreement: repeated / (lettering || 1),
    difference,
    offCentre: offCentreOf(pairs, photo),
  };
}
