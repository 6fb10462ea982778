import type { Profile } from "../profiles";
import { spelledCode } from "./ean13";
import { firstFit, improved, inkSeen, type Fit } from "./fit";
import { placementsIn, toneReader, type ToneReader } from "./placements";
import { closestSpellings } from "./spellings";

const SEARCHED_BANDS = [2, 4, 7, 9];
/** How many guesses go on after each round of improving them. */
const SURVIVORS = [48, 16, 8, 4, 2, 1];
const MOST_MISFIT = 0.25;
const SPELLINGS = 200;
/** How many times worse any other code must look. */
const LEAD = 1.5;

function clearCode(tone: ToneReader, fit: Fit): string | undefined {
  const spellings = closestSpellings(inkSeen(tone, fit), fit.blur, fit.bleed, SPELLINGS);
  const [best, rival = spellings.at(-1)!] = spellings.filter(({ glyphs }) => spelledCode(glyphs));
  return best && rival.error > LEAD * best.error ? spelledCode(best.glyphs) : undefined;
}

/** Bars lean and bend, so each band starts from the last one that fitted well. */
function codesAlong(bands: ToneReader[], found: Fit): string[] {
  let last = found;
  return bands.flatMap((tone) => {
    const fit = improved(tone, improved(tone, improved(tone, last)));
    if (fit.misfit > MOST_MISFIT) return [];
    if (fit.misfit < 3 * found.misfit) last = fit;
    return clearCode(tone, fit) ?? [];
  });
}

/**
 * Reads an EAN-13 or UPC-A whose thin bars have run together, by finding the code that looks most
 * like it when blurred. Gives the code of each band that is sure of one.
 */
export function readBlurred(profiles: Profile[]): string[] {
  // A lens mixes light, of which a photo keeps about the square root.
  const bands = profiles.map((profile) => toneReader(profile.map((tone) => tone ** 2 / 255)));
  let guesses = SEARCHED_BANDS.flatMap((band) =>
    placementsIn(bands[band]!, profiles[band]!.length).map((places) => ({
      band,
      fit: firstFit(bands[band]!, places),
    })),
  );
  for (const count of SURVIVORS)
    guesses = guesses
      .map(({ band, fit }) => ({ band, fit: improved(bands[band]!, fit) }))
      .filter(({ fit }) => Number.isFinite(fit.misfit))
      .sort((a, b) => a.fit.misfit - b.fit.misfit)
      .slice(0, count);
  return guesses.flatMap(({ band, fit }) => [
    ...codesAlong(bands.slice(band), fit),
    ...codesAlong(bands.slice(0, band).reverse(), fit),
  ]);
}
