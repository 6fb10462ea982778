import { ACROSS, addEchoes, blurred, inked, LENGTH, modulesOf, REACH } from "./drawing";
import type { ToneReader } from "./placements";
import { addTo, closestMix, dot, mix, zeros, type Signal } from "./signal";
import { closestSpellings } from "./spellings";

/** How a code may have come to look like a profile. */
export interface Fit {
  /** For each half module: its place on the profile, bare paper's tone, and what full ink adds to that. */
  places: Signal;
  paper: Signal;
  depth: Signal;
  blur: number[];
  bleed: number;
  /** What the fit leaves unexplained, against the fine detail that it explains. */
  misfit: number;
}

const POWERS = [0, 1, 2, 3, 4].map((power) => ACROSS.map((across) => across ** power));
const SHADES = POWERS.slice(0, 3);
const BELL = zeros(REACH + 1).map(
  (_, distance) => Math.exp(-(distance ** 2) / 7) / (distance ? 1 : 2),
);
const FIRST_BLUR = BELL.map((share) => share / BELL.reduce((sum, each) => sum + 2 * each, 0));

function tonesAt(tone: ToneReader, places: Signal): Signal {
  const half = (0.75 * (places.at(-1)! - places[0]!)) / LENGTH;
  return places.map((place) => tone(place - half, place + half));
}

const withoutMargins = (signal: Signal): Signal => signal.slice(REACH, -REACH);

function varianceOf(signal: Signal): number {
  const bars = withoutMargins(signal);
  return dot(bars, bars) / bars.length - (dot(bars, POWERS[0]!) / bars.length) ** 2;
}

export function inkSeen(tone: ToneReader, { places, paper, depth }: Fit): Signal {
  return tonesAt(tone, places).map((seen, at) => (seen - paper[at]!) / depth[at]!);
}

/** Supposes a middling blur, and that half of the code is ink. */
export function firstFit(tone: ToneReader, places: Signal): Fit {
  const tones = tonesAt(tone, places);
  const middle = mix(SHADES, closestMix(SHADES.map(withoutMargins), withoutMargins(tones)));
  const depth = -4 * Math.sqrt(varianceOf(addTo(tones, middle, -1))) - 1;
  return {
    places,
    paper: middle.map((grey) => grey - depth / 2),
    depth: middle.map(() => depth),
    blur: FIRST_BLUR,
    bleed: 0,
    misfit: Infinity,
  };
}

/** Takes these glyphs, or else the closest, as true, and makes one Gauss-Newton step in all the rest. */
export function improved(tone: ToneReader, fit: Fit, given?: number[]): Fit {
  const seen = inkSeen(tone, fit);
  const glyphs = given ?? closestSpellings(seen, fit.blur, fit.bleed, 1)[0]?.glyphs;
  if (!glyphs) return { ...fit, misfit: Infinity };
  const modules = modulesOf(glyphs);
  const ink = inked(modules, fit.bleed);
  const drawn = blurred(ink, fit.blur);
  const slope = addTo(addTo(zeros(LENGTH), drawn, 0.5, -1), drawn, -0.5, 1);
  const times = (signal: Signal, power: Signal): Signal =>
    signal.map((value, at) => value * power[at]!);
  const parts = [
    ...fit.blur.map((_, distance) => addEchoes(zeros(LENGTH), ink, 1, distance)),
    ...POWERS.map((power) => times(slope, power)),
    ...SHADES,
    ...SHADES.slice(1).map((power) => times(drawn, power)),
    addTo(blurred(inked(modules, fit.bleed + 1), fit.blur), drawn, -1),
  ];
  const weights = closestMix(parts, seen);
  const left = addTo(mix(parts, weights), seen, -1);

  const blur = weights.splice(0, fit.blur.length);
  const shift = mix(POWERS, weights.splice(0, POWERS.length));
  const shade = mix(SHADES, weights.splice(0, SHADES.length));
  const fade = mix(SHADES.slice(1), weights.splice(0, SHADES.length - 1));
  const redrawn = blurred(ink, blur);
  const detail = addTo([...redrawn], redrawn, -1, 3);
  const step = (fit.places.at(-1)! - fit.places[0]!) / LENGTH;
  return {
    places: addTo([...fit.places], shift, -step),
    paper: addTo(times(shade, fit.depth), fit.paper, 1),
    depth: fit.depth.map((depth, at) => depth * Math.max(0.5, 1 + fade[at]!)),
    blur,
    bleed: Math.min(0.4, Math.max(-0.4, fit.bleed + weights[0]!)),
    misfit: dot(left, left) / LENGTH / varianceOf(detail),
  };
}
