import { hasValidCheckDigit } from "@wrs/rules/barcode/gtin";

/** A code's width in modules, the thinnest of its bars. A UPC-A is an EAN-13 that starts with 0. */
export const MODULES = 95;
export const DIGIT_MODULES = 7;
/** The module at which each of the twelve drawn digits starts. */
export const DIGIT_STARTS = [3, 10, 17, 24, 31, 38, 50, 57, 64, 71, 78, 85];
export const GUARD_BARS = [0, 2, 46, 48, 92, 94];

/** A digit's modules: 1 for ink and 0 for paper. */
export type Glyph = number[];

const PLAIN: Glyph[] = [13, 25, 19, 61, 35, 49, 47, 59, 55, 11].map((bits) =>
  [...bits.toString(2).padStart(DIGIT_MODULES, "0")].map(Number),
);
export const RIGHT_GLYPHS = PLAIN.map((glyph) => glyph.map((ink) => 1 - ink));
/** Ten plain glyphs, then ten mirrored ones. */
export const LEFT_GLYPHS = [...PLAIN, ...RIGHT_GLYPHS.map((glyph) => glyph.toReversed())];
/** The first digit is not drawn. It is told by which of the next six are mirrored. */
const MIRRORINGS = [0, 11, 13, 14, 19, 25, 28, 21, 22, 26];

/** Gives each of the twelve places what belongs to its half of the code. */
export function byHalf<T>(left: T, right: T): T[] {
  return DIGIT_STARTS.map((start) => (start < MODULES / 2 ? left : right));
}

/** The code that twelve glyphs spell, each given by its index, if they spell one. */
export function spelledCode(glyphs: number[]): string | undefined {
  const first = MIRRORINGS.indexOf(
    glyphs.slice(0, 6).reduce((bits, glyph) => 2 * bits + Number(glyph >= 10), 0),
  );
  const gtin = `0${first}${glyphs.map((glyph) => glyph % 10).join("")}`;
  return first >= 0 && hasValidCheckDigit(gtin) ? gtin : undefined;
}
