import type { Grey } from "../open-photo";
import type { Stripes } from "./locate";

/** The tones along one line across the bars. */
export type Profile = Float32Array;

const SAMPLES = 1024;
const BANDS = 12;
const MOST_ROWS = 8;
/** A patch may be only part of the code, which also needs its blank margins. */
const REACH = 1.6;
/** Bars lean under perspective. These are tried, as sideways shift for each step along them. */
const LEANS = [0, -0.07, 0.07, -0.16, 0.16];

function toneAt({ pixels, width, height }: Grey, rawX: number, rawY: number): number {
  const x = Math.min(Math.max(rawX, 0), width - 1.001);
  const y = Math.min(Math.max(rawY, 0), height - 1.001);
  const at = Math.floor(y) * width + Math.floor(x);
  const dx = x - Math.floor(x);
  const top = pixels[at]! * (1 - dx) + pixels[at + 1]! * dx;
  const bottom = pixels[at + width]! * (1 - dx) + pixels[at + width + 1]! * dx;
  return top + (bottom - top) * (y - Math.floor(y));
}

function crispness(profile: Profile): number {
  let total = 0;
  for (let at = 2; at < profile.length; at++) total += (profile[at]! - profile[at - 2]!) ** 2;
  return total;
}

/** Profiles of parallel bands, each averaged along the bars to lose the grain of a dim photo. */
export function profilesOf(picture: Grey, { x, y, angle, across, along }: Stripes): Profile[] {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const step = (2 * REACH * across) / SAMPLES;
  const thickness = (2 * along) / BANDS;
  const rows = Math.min(MOST_ROWS, Math.ceil(thickness));
  return Array.from({ length: BANDS }, (_, band) =>
    LEANS.map((lean) => {
      const profile = new Float32Array(SAMPLES);
      for (let row = 0; row < rows; row++) {
        const offset = ((row + 0.5) / rows - 0.5) * thickness;
        const v = (band + 0.5) * thickness - along + offset;
        for (let at = 0; at < SAMPLES; at++) {
          const u = (at - SAMPLES / 2) * step + lean * offset;
          profile[at]! += toneAt(picture, x + u * cos - v * sin, y + u * sin + v * cos) / rows;
        }
      }
      return profile;
    }).reduce((best, profile) => (crispness(profile) > crispness(best) ? profile : best)),
  );
}

/** Blends each tone with those `reach` to either side, then half as far, and so on. */
function spread(profile: Profile, reach: number, blend: "mean" | "lightest"): Profile {
  let tones = profile;
  for (let step = reach; step >= 1; step >>= 1) {
    const next = new Float32Array(SAMPLES);
    for (let at = 0; at < SAMPLES; at++) {
      const before = tones[Math.max(0, at - step)]!;
      const after = tones[Math.min(SAMPLES - 1, at + step)]!;
      next[at] =
        blend === "mean"
          ? (before + 2 * tones[at]! + after) / 4
          : Math.max(before, tones[at]!, after);
    }
    tones = next;
  }
  return tones;
}

/** Scales each part of a profile from its own ink to its own paper, which undoes shade and glare. */
export function evenlyLit(profile: Profile, lightOnDark: boolean): Profile {
  const tones = lightOnDark ? profile.map((tone) => -tone) : profile;
  const paper = spread(spread(tones, 12, "lightest"), 8, "mean");
  const ink = tones.map((tone, at) => paper[at]! - tone);
  const depth = spread(spread(ink, 16, "lightest"), 8, "mean");
  const least = Math.max(...depth) / 5 + 1;
  return ink.map((amount, at) => 1 - amount / Math.max(depth[at]!, least));
}

/** Restores the thin bars that blur has flattened. */
export function sharpened(profile: Profile, reach: number, amount: number): Profile {
  const [fine, coarse] = [spread(profile, reach >> 1, "mean"), spread(profile, reach, "mean")];
  return fine.map((tone, at) => tone + amount * (tone - coarse[at]!));
}

/** Decoders want a picture, with a few lines that agree. */
export function pictureOf(profiles: Profile[]): Grey {
  const lines = 4;
  const pixels = new Uint8ClampedArray(profiles.length * lines * SAMPLES);
  profiles.forEach((profile, band) => {
    const start = band * lines * SAMPLES;
    for (let at = 0; at < SAMPLES; at++) pixels[start + at] = 48 + profile[at]! * 160;
    for (let copy = 1; copy < lines; copy++)
      pixels.copyWithin(start + copy * SAMPLES, start, start + SAMPLES);
  });
  return { pixels: new Uint8Array(pixels.buffer), width: SAMPLES, height: profiles.length * lines };
}
