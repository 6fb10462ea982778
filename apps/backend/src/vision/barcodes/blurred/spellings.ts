import { blurred, inked, modulesOf } from "./drawing";
import {
  byHalf,
  DIGIT_MODULES,
  DIGIT_STARTS,
  LEFT_GLYPHS,
  RIGHT_GLYPHS,
  type Glyph,
} from "./ean13";
import { addTo, dot, zeros, type Signal } from "./signal";

export interface Spelling {
  glyphs: number[];
  /** The summed squares by which these glyphs, blurred, differ from what was seen. */
  error: number;
}

interface Shapes {
  shapes: Signal[];
  /** What each glyph adds to the error by running into each next one. */
  overlaps: number[][];
}

/** The middle guard keeps the halves from running into each other. */
const LAST_ON_LEFT = 5;
const APART = LEFT_GLYPHS.map(() => zeros(LEFT_GLYPHS.length));

function shapesOf(glyphs: Glyph[], blur: number[], bleed: number): Shapes {
  const shapes = glyphs.map((glyph) => blurred(inked(glyph, bleed), blur));
  return {
    shapes,
    overlaps: shapes.map((shape) => shapes.map((next) => 2 * dot(shape, next, 2 * DIGIT_MODULES))),
  };
}

function leastSum(a: number[], b: number[]): number {
  let least = Infinity;
  for (let at = 0; at < a.length; at++) least = Math.min(least, a[at]! + b[at]!);
  return least;
}

/** The `count` rows of glyphs that look most like `seen` when blurred, best first. Few spell a code. */
export function closestSpellings(
  seen: Signal,
  blur: number[],
  bleed: number,
  count: number,
): Spelling[] {
  const digits = addTo([...seen], blurred(inked(modulesOf([]), bleed), blur), -1);
  const places = byHalf(shapesOf(LEFT_GLYPHS, blur, bleed), shapesOf(RIGHT_GLYPHS, blur, bleed));
  const links = places.map(({ overlaps }, place) => (place === LAST_ON_LEFT ? APART : overlaps));

  // Viterbi's recursion: the least error from each glyph in each place to the end of the code.
  const onward: number[][] = places.map(() => []);
  for (let place = places.length - 1; place >= 0; place--) {
    const next = onward[place + 1];
    onward[place] = places[place]!.shapes.map(
      (shape, glyph) =>
        dot(shape, shape) -
        2 * dot(digits, shape, 2 * DIGIT_STARTS[place]!) +
        (next ? leastSum(next, links[place]![glyph]!) : 0),
    );
  }

  // A beginning carries the error of its best ending, so no better spelling is dropped.
  let best: Spelling[] = [{ glyphs: [], error: dot(digits, digits) + Math.min(...onward[0]!) }];
  onward.forEach((errors, place) => {
    const longer: (Spelling & { glyph: number })[] = [];
    const worst = best[count - 1]?.error ?? Infinity;
    for (const { glyphs, error: before } of best) {
      const link = place > 0 ? links[place - 1]![glyphs.at(-1)!]! : APART[0]!;
      const least = leastSum(errors, link);
      errors.forEach((own, glyph) => {
        const error = before + (own + link[glyph]! - least);
        if (error <= worst) longer.push({ glyphs, glyph, error });
      });
    }
    best = longer
      .sort((a, b) => a.error - b.error)
      .slice(0, count)
      .map(({ glyphs, glyph, error }) => ({ glyphs: [...glyphs, glyph], error }));
  });
  return best;
}
