import {
  byHalf,
  DIGIT_MODULES,
  DIGIT_STARTS,
  GUARD_BARS,
  LEFT_GLYPHS,
  MODULES,
  RIGHT_GLYPHS,
} from "./ean13";
import { addTo, zeros, type Signal } from "./signal";

/** Blur is followed this many half modules to either side, and as much margin is read. */
export const REACH = 7;
export const LENGTH = 2 * (MODULES + REACH);
/** Where each sample lies, from -1 at the first bar to 1 at the last. */
export const ACROSS: Signal = zeros(LENGTH).map((_, at) => (at + 0.5 - LENGTH / 2) / MODULES);

const GLYPHS = byHalf(LEFT_GLYPHS, RIGHT_GLYPHS);

/** Modules as half modules between margins, with each bar's edges moved out by `bleed`. */
export function inked(modules: number[], bleed: number): Signal {
  const ink = zeros(2 * (modules.length + REACH));
  for (let module = 0; module <= modules.length; module++) {
    const before = module > 0 ? modules[module - 1]! : 0;
    const after = module < modules.length ? modules[module]! : 0;
    const spilt = before === after ? 0 : bleed;
    ink[REACH + 2 * module - 1] = before + spilt;
    ink[REACH + 2 * module] = after + spilt;
  }
  return ink;
}

/** The modules of the guard bars and of these glyphs. */
export function modulesOf(glyphs: number[]): number[] {
  const modules = zeros(MODULES);
  for (const bar of GUARD_BARS) modules[bar] = 1;
  glyphs.forEach((glyph, place) =>
    modules.splice(DIGIT_STARTS[place]!, DIGIT_MODULES, ...GLYPHS[place]![glyph]!),
  );
  return modules;
}

/** Adds the ink that lies `distance` to either side. */
export function addEchoes(sum: Signal, ink: Signal, share: number, distance: number): Signal {
  return addTo(addTo(sum, ink, share, distance), ink, share, -distance);
}

/** `blur` is the share of ink that spreads to each distance. */
export function blurred(ink: Signal, blur: number[]): Signal {
  return blur.reduce(
    (sum, share, distance) => addEchoes(sum, ink, share, distance),
    zeros(ink.length),
  );
}
