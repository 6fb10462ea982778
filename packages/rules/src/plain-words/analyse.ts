import type { PlainWords } from "@wrs/schemas/review";
import { findDrinkWindow } from "./drink-window";
import { findTerms } from "./glossary/find-terms";
import { markAsides } from "./reading/asides";
import { gatherFindings } from "./reading/findings";
import { isEnglish } from "./reading/language";
import { settleProfile } from "./reading/profile";
import { readSentences } from "./reading/units";
import { writeSummary } from "./summary";
import { isYear, tokenise } from "./tokens";

export interface Analysis extends Omit<PlainWords, "automatic"> {
  /** Each glossary term in the text: its place in the glossary, its start and its end. */
  marks: [number, number, number][];
}

const MOST_FLAVOURS = 8;

export function analyseReview(text: string): Analysis {
  const tokens = tokenise(text);
  const sentences = readSentences(text, tokens);
  if (!isEnglish(sentences))
    return {
      summary: null,
      flavours: [],
      sweetness: null,
      body: null,
      drinkWindow: null,
      marks: [],
    };
  markAsides(sentences);
  const found = gatherFindings(sentences);
  const profile = settleProfile(found);
  return {
    summary: writeSummary(found, profile, text.length),
    flavours: profile.flavours.slice(0, MOST_FLAVOURS).map(({ name }) => name),
    sweetness: profile.sweetness,
    body: profile.body,
    drinkWindow: findDrinkWindow(text, tokens.some(isYear)),
    marks: findTerms(tokens).map(({ term, start, end }) => [term.index, start, end]),
  };
}
