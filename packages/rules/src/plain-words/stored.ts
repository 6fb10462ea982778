import type { Review, ReviewTerm } from "@wrs/schemas/review";
import { analyseReview, type Analysis } from "./analyse";
import { MAKING_TERMS } from "./glossary/making";
import { TASTING_TERMS } from "./glossary/tasting";
import { GLOSSARY } from "./glossary/terms";
import { CUES } from "./vocabulary/cues";
import { FRUIT_FAMILIES, ODD_FLAVOURS, OTHER_FAMILIES } from "./vocabulary/flavours";
import { TOPIC_NOUNS, TRAITS } from "./vocabulary/traits";

/** Raise this with any change to the code that reads a review or words its summary. A test notices. */
export const LOGIC_REVISION = 1;

function fingerprint(text: string): number {
  let hash = 0;
  for (let at = 0; at < text.length; at++) hash = (Math.imul(hash, 31) + text.charCodeAt(at)) | 0;
  return hash >>> 1;
}

/** Changes by itself with the glossary and the vocabulary, since stored marks point into the glossary. */
export const RULES_VERSION = fingerprint(
  JSON.stringify([
    LOGIC_REVISION,
    TASTING_TERMS,
    MAKING_TERMS,
    CUES,
    FRUIT_FAMILIES,
    OTHER_FAMILIES,
    ODD_FLAVOURS,
    TRAITS,
    TOPIC_NOUNS,
  ]),
);

/** An analysis without its keys, which would take more room than its values. */
type Packed = [
  Analysis["summary"],
  Analysis["flavours"],
  Analysis["sweetness"],
  Analysis["body"],
  Analysis["drinkWindow"],
  Analysis["marks"],
];

export function packAnalysis(text: string): string {
  const { summary, flavours, sweetness, body, drinkWindow, marks } = analyseReview(text);
  return JSON.stringify([summary, flavours, sweetness, body, drinkWindow, marks] satisfies Packed);
}

/** `packed` must come from this version of the rules. */
export function unpackAnalysis(
  packed: string,
  text: string,
  editorSummary: string | null,
): Pick<Review, "plain" | "terms"> {
  const [summary, flavours, sweetness, body, drinkWindow, marks] = JSON.parse(packed) as Packed;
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
  return {
    terms: [...terms.values()],
    plain: {
      summary: editorSummary || summary,
      automatic: !editorSummary,
      flavours,
      sweetness,
      body,
      drinkWindow,
    },
  };
}
