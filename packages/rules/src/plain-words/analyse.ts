import type { PlainWords, ReviewTerm } from "@wrs/schemas/review";
import { findDrinkWindow } from "./drink-window";
import { findTerms } from "./glossary/find-terms";
import { GLOSSARY } from "./glossary/terms";
import { findNoteDate } from "./note-date";
import { markAsides } from "./reading/asides";
import { gatherFindings, type Bottle, type Findings } from "./reading/findings";
import { languageOf } from "./reading/language";
import { settleProfile } from "./reading/profile";
import { gatherStatements } from "./reading/statements";
import { unitsOf } from "./reading/units";
import { writeSummary } from "./summary";
import { capitalsMarkNames, splitSentences, tokenise } from "./tokens";

export type Analysis = Omit<PlainWords, "automatic">;

/** What the text says, whichever bottle it is about. This is the slow half, so it is stored. */
export function readReview(text: string): Findings & { foreign: boolean } {
  const tokens = tokenise(text);
  const split = splitSentences(tokens);
  const trustCapitals = capitalsMarkNames(tokens);
  const sentences = split.map((sentence) => unitsOf(sentence, text, trustCapitals));
  const language = languageOf(sentences);
  const english = language === "english" ? sentences : [];
  markAsides(english);
  const found = Object.assign(gatherFindings(english), { foreign: language === "foreign" });
  found.dated = findNoteDate(text);
  if (english.length === 0) return found;
  gatherStatements(text, split, sentences, found.claims);
  found.window = findDrinkWindow(text);
  found.marks = findTerms(tokens).map(({ term, start, end }) => [term.index, start, end]);
  return found;
}

/** What it comes to, once checked against the score, the style and the retailer's sweetness. */
export function interpretReview(found: Findings, bottle: Bottle): Analysis {
  const profile = settleProfile(found, bottle);
  const summary = writeSummary(found, profile, bottle);
  return { summary, ...profile, flavours: profile.flavours.map(({ name }) => name) };
}

export function analyseReview(text: string, bottle: Bottle = {}): Analysis {
  return interpretReview(readReview(text), bottle);
}

/** The glossary terms that the text uses, each with every place where it does. */
export function termsOf({ marks }: Findings, text: string): ReviewTerm[] {
  const terms = new Map<number, ReviewTerm>();
  for (const [index, start, end] of marks) {
    const term = terms.get(index) ?? {
      term: text.slice(start, end),
      meaning: GLOSSARY[index]!.meaning,
      spans: [],
    };
    term.spans.push([start, end]);
    terms.set(index, term);
  }
  return [...terms.values()];
}
