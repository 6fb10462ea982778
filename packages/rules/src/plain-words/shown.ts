// Wording for the phone. It imports none of the analyser, which stays out of the app's bundle.
import type { PlainWords, RetailerSweetness, Review, ReviewTerm, Span } from "@wrs/schemas/review";
import type { Wine } from "@wrs/schemas/wine";
import { capitalise } from "../text";
import { describeScore } from "./score";

type DrinkWindow = NonNullable<PlainWords["drinkWindow"]>;
type Scored = Pick<Review, "vintage" | "nonVintage" | "score"> & { scoreAsWritten?: string };

/** Names the wine that another year's review is about. */
export function describeReviewed({ vintage, nonVintage }: Scored): string {
  if (vintage !== null) return `the ${vintage}`;
  return nonVintage ? "the non-vintage" : "a bottle of unstated year";
}

/** Wines that a phone saved under the first release have only the number. */
export function scoreWritten({ score, scoreAsWritten }: Scored): string {
  return scoreAsWritten ?? String(score);
}

export function scoreHeadline(review: Scored): string {
  return `${capitalise(describeReviewed(review))} scored ${scoreWritten(review)}`;
}

/** Where `proof` keeps a flavour's words. "Oak" is a scale too. */
export function flavourKey(name: string): string {
  return `flavour:${name}`;
}

export function describeYears({ from, until, about }: DrinkWindow): string | null {
  const roughly = about ? "about " : "";
  if (from === null) return until === null ? null : `by ${roughly}${until}`;
  return `from ${roughly}${from}${until === null ? "" : ` to ${until}`}`;
}

interface Advice {
  advice: string;
  source: string;
}

/**
 * When to drink it. `thisYear` is null when the words may be of another bottle than the shopper's,
 * and then nothing is concluded from them.
 */
export function describeTiming(
  { keep, drinkWindow }: Pick<PlainWords, "keep" | "drinkWindow">,
  thisYear: number | null,
  writer: string,
): Advice | null {
  const years = drinkWindow && describeYears(drinkWindow);
  if (!years) {
    if (keep) return { advice: "Can be kept", source: `${writer} said that it would age well.` };
    return drinkWindow || keep === false
      ? { advice: "No need to wait", source: `${writer} said it was ready to drink.` }
      : null;
  }
  const { from, until, about } = drinkWindow;
  const source = about
    ? `That is ${years}, counted from its vintage.`
    : `${writer} said to drink it ${years}.`;
  if (thisYear === null)
    return { advice: capitalise(years), source: "That may not hold for your bottle's year." };
  if (from !== null && thisYear < from) return { advice: `Best kept until ${from}`, source };
  if (until === null) return { advice: "No need to wait", source };
  if (thisYear > until) return { advice: "May be past its best", source };
  return { advice: thisYear === until ? "Drink it this year" : "Ready now", source };
}

export interface Piece {
  words: string;
  term?: ReviewTerm;
  highlighted: boolean;
}

/** A text in order, cut wherever a glossary term or a highlight starts or ends. */
export function splitText(text: string, terms: ReviewTerm[], highlights: Span[]): Piece[] {
  const spans = [...terms.flatMap((term) => term.spans), ...highlights];
  const cuts = [...new Set([0, ...spans.flat(), text.length])].sort((a, b) => a - b);
  return cuts.slice(0, -1).map((cut, index) => {
    const holds = ([start, end]: Span): boolean => start <= cut && cut < end;
    return {
      words: text.slice(cut, cuts[index + 1]),
      term: terms.find((term) => term.spans.some(holds)),
      highlighted: highlights.some(holds),
    };
  });
}

const CONTEXT = 45;

/** A span with the few words around it, within its sentence. */
export function excerptAround(
  text: string,
  [start, end]: Span,
): [before: string, words: string, after: string] {
  const before = text.slice(Math.max(0, start - CONTEXT), start);
  const after = text.slice(end, end + CONTEXT);
  const opening = /.*(?:[.!?]\s+|["“])/s.exec(before)?.[0].length ?? (start <= CONTEXT ? 0 : null);
  const closing =
    /^.*?[.!?](?!\w)/s.exec(after)?.[0] ?? (end + CONTEXT >= text.length ? after : null);
  return [
    opening === null ? `…${before.replace(/^\S*\s/, "")}` : before.slice(opening),
    text.slice(start, end),
    closing ?? `${after.replace(/[,;]?\s\S*$/, "")}…`,
  ];
}

export function describeRetailerSweetness({ retailer, code, sugarGl }: RetailerSweetness): string {
  const sugar = sugarGl?.replace("<", "under ").replace(">", "over ");
  const measure = sugar ? `${sugar} g of sugar a litre` : `sweetness code ${code}`;
  return retailer ? `${measure}, says ${retailer}` : measure;
}

/** Built from the catalogue alone, so nothing from a cellar can be in it. */
export function shareMessage(wine: Wine): string {
  const maker = wine.name.toLowerCase().includes(wine.producer.toLowerCase()) ? "" : wine.producer;
  const title = [maker, wine.name, wine.vintage, wine.sample && "(sample)"]
    .filter(Boolean)
    .join(" ");
  const review = wine.review ?? wine.otherVintageReview;
  if (!review) return `${title}\nNo expert review yet.`;
  const scored = wine.review ? `Scored ${scoreWritten(review)}` : scoreHeadline(review);
  const score = `${scored} out of 100: ${describeScore(review.score).verdict.toLowerCase()}.`;
  return [title, score, review.plain.summary].filter(Boolean).join("\n");
}
