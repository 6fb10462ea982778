import { UNKNOWN, type Unit } from "./units";

const FEW_WORDS = 5;
const NINE = "9".charCodeAt(0);

/** English tasting notes are mostly words that we know, and hold few of another language's little words. */
export function languageOf(sentences: Unit[][]): "english" | "foreign" | "unclear" {
  let [grammar, known, foreign, unknown] = [0, 0, 0, 0];
  for (const sentence of sentences)
    for (const { word, cue, name, token } of sentence) {
      if (name || cue === "comma" || cue === "pause" || token.word.charCodeAt(0) <= NINE) continue;
      if (word.foreign) foreign++;
      else if (word === UNKNOWN) unknown++;
      else if (cue && token.word.length > 1) grammar++;
      else known++;
    }
  if (foreign > 0 && foreign >= grammar) return "foreign";
  if (grammar > 0 ? (grammar + known) * 5 > unknown : known >= unknown) return "english";
  return unknown > FEW_WORDS ? "foreign" : "unclear";
}
