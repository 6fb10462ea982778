import type { Profile } from "../profiles";
import { ACROSS } from "./drawing";
import { byHalf, DIGIT_MODULES, DIGIT_STARTS, MODULES } from "./ean13";
import type { Signal } from "./signal";

/** The mean tone between two places on a profile. */
export type ToneReader = (from: number, to: number) => number;

/** The least of a profile that a code may span. */
const NARROWEST = 170;
const ENDS = 5;
const SPANS = 3;
const PER_SPAN = 6;
/** How far, in modules, an end may be from where it seems, perspective moves the middle and a bottle's curve the quarters. */
const SLIPS = [-1.2, -0.6, 0, 0.6];
const SKEWS = Array.from({ length: 17 }, (_, step) => (step - 8) * 0.6);
const CURVES = Array.from({ length: 7 }, (_, step) => (step - 1) * 0.5);

/** Every code changes between ink and paper where its digits meet. */
const JOINTS = byHalf(1, -1).flatMap((lightens, place) =>
  (place % 6 === 5 ? [0, DIGIT_MODULES] : [0]).map((offset) => ({
    across: (2 * (DIGIT_STARTS[place]! + offset)) / MODULES - 1,
    lightens,
  })),
);

export function toneReader(profile: Profile): ToneReader {
  const sums = new Float64Array(profile.length + 1);
  profile.forEach((tone, at) => (sums[at + 1] = sums[at]! + tone));
  const sumTo = (place: number): number => {
    const at = Math.min(Math.max(place, 0), profile.length - 1) | 0;
    return sums[at]! + (place - at) * profile[at]!;
  };
  return (from, to) => (sumTo(to) - sumTo(from)) / (to - from);
}

interface End {
  at: number;
  strength: number;
}

/** The places where blank paper gives way to bars, going in `direction`. */
function endsIn(tone: ToneReader, length: number, direction: 1 | -1): End[] {
  const between = (at: number, from: number, to: number): number =>
    tone(at + direction * from, at + direction * to);
  const drops = Array.from({ length }, (_, at) => between(at, -6, 0) - between(at, 0, 6));
  return drops
    .flatMap((drop, at) => {
      if (drop <= 0 || drop < Math.max(...drops.slice(Math.max(0, at - 4), at + 5))) return [];
      const margin = Math.min(
        ...[4, 8, 12, 16, 20, 24].map((back) => between(at, -back - 4, -back)),
      );
      return [{ at, strength: margin - between(at, 0, 20) }];
    })
    .filter(({ strength }) => strength > 0)
    .sort((a, b) => b.strength - a.strength)
    .slice(0, ENDS);
}

function placeOf(across: number, start: number, end: number, skew: number, curve: number): number {
  const bent = (1 - across * across) * (skew + (8 / 3) * curve * across);
  return start + (end - start) * ((across + 1) / 2 + bent / MODULES);
}

interface Bend {
  shape: [start: number, end: number, skew: number, curve: number];
  score: number;
}

/** The ways to bend a code between two ends that best put its joints on edges. */
function bendsBetween(tone: ToneReader, length: number, from: number, to: number): Bend[] {
  const module = (to - from) / MODULES;
  const rises = Float64Array.from({ length }, (_, at) => {
    const rise = tone(at, at + 1.2 * module) - tone(at - 1.2 * module, at);
    return Math.sign(rise) * Math.sqrt(Math.abs(rise));
  });
  const bends: Bend[] = [];
  for (const skew of SKEWS) {
    for (const curve of CURVES) {
      let best: Bend = { shape: [from, to, skew, curve], score: -Infinity };
      for (const early of SLIPS) {
        for (const late of SLIPS) {
          const start = from + early * module;
          const end = to - late * module;
          let score = 0;
          for (const { across, lightens } of JOINTS)
            score += lightens * rises[Math.round(placeOf(across, start, end, skew, curve))]!;
          if (score > best.score) best = { shape: [start, end, skew, curve], score };
        }
      }
      bends.push(best);
    }
  }
  return bends.sort((a, b) => b.score - a.score).slice(0, PER_SPAN);
}

/** Guesses at where each half module of a code lies on a profile, either way up. */
export function placementsIn(tone: ToneReader, length: number): Signal[] {
  const ends = endsIn(tone, length, -1);
  const spans = endsIn(tone, length, 1).flatMap((start) =>
    ends
      .filter((end) => end.at - start.at >= NARROWEST)
      .map((end): Bend => ({
        shape: [start.at, end.at, 0, 0],
        score: start.strength * end.strength * (end.at - start.at) ** 2,
      })),
  );
  const straight = spans.sort((a, b) => b.score - a.score).slice(0, PER_SPAN);
  const bent = spans
    .map(({ shape: [start, end] }) => bendsBetween(tone, length, start, end))
    .sort(([a], [b]) => b!.score - a!.score)
    .slice(0, SPANS);
  return [...straight, ...bent.flat()]
    .map(({ shape }) => ACROSS.map((across) => placeOf(across, ...shape)))
    .flatMap((places) => [places, places.toReversed()]);
}
