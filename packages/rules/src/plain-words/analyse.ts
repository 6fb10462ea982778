import type { PlainWords } from "@wrs/schemas/review";

export const RULES_VERSION = 1;

export interface Analysis extends Omit<PlainWords, "automatic"> {
  /** Each glossary term in the text: its place in the glossary, its start and its end. */
  marks: [number, number, number][];
}

export function analyseReview(_text: string): Analysis {
  return { summary: null, flavours: [], sweetness: null, body: null, drinkWindow: null, marks: [] };
}
