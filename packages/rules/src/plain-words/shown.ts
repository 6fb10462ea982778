// Wording for the phone. It imports none of the analyser, which stays out of the app's bundle.
import type { PlainWords, Review, ReviewTerm } from "@wrs/schemas/review";
import type { Wine } from "@wrs/schemas/wine";
import { capitalise } from "../text";
import { describeScore } from "./score";

/** Names the wine that another year's review is about. */
export function describeReviewed({ vintage, nonVintage }: Review): string {
  if (vintage !== null) return `the ${vintage}`;
  return nonVintage ? "the non-vintage" : "a bottle of unstated year";
}

export function scoreHeadline(review: Review): string {
  return `${capitalise(describeReviewed(review))} scored ${review.score}`;
}

export function describeDrinkWindow(
  { from, until }: NonNullable<PlainWords["drinkWindow"]>,
  thisYear: number,
): { advice: string; source: string } {
  if (from === null && until === null)
    return { advice: "No need to wait", source: "The critic said it was ready when reviewed." };
  const years =
    from === null ? `by ${until}` : until === null ? `from ${from}` : `from ${from} to ${until}`;
  const source = `The critic said to drink it ${years}.`;
  if (from !== null && thisYear < from) return { advice: `Best kept until ${from}`, source };
  if (until === null) return { advice: "No need to wait", source };
  if (thisYear > until) return { advice: "May be past its best", source };
  return { advice: thisYear === until ? "Drink it this year" : "Ready now", source };
}

/** The review's text in order, cut where each glossary term starts and ends. */
export function splitAtTerms({
  text,
  terms,
}: Pick<Review, "text" | "terms">): { words: string; term?: ReviewTerm }[] {
  const uses = terms.flatMap((term) => term.spans.map(([start, end]) => ({ term, start, end })));
  let done = 0;
  const pieces = uses
    .sort((a, b) => a.start - b.start)
    .flatMap(({ term, start, end }) => {
      const before = { words: text.slice(done, start) };
      done = end;
      return [before, { words: text.slice(start, end), term }];
    });
  return [...pieces, { words: text.slice(done) }];
}

/** Built from the catalogue alone, so nothing from a cellar can be in it. */
export function shareMessage(wine: Wine): string {
  const maker = wine.name.toLowerCase().includes(wine.producer.toLowerCase()) ? "" : wine.producer;
  const title = [maker, wine.name, wine.vintage, wine.sample && "(sample)"]
    .filter(Boolean)
    .join(" ");
  const review = wine.review ?? wine.otherVintageReview;
  if (!review) return `${title}\nNo expert review yet.`;
  const scored = wine.review ? `Scored ${review.score}` : scoreHeadline(review);
  const score = `${scored} out of 100: ${describeScore(review.score).verdict.toLowerCase()}.`;
  return [title, score, review.plain.summary].filter(Boolean).join("\n");
}
