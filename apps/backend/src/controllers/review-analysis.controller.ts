import { analyseReview, RULES_VERSION, type Analysis } from "@wrs/rules/plain-words/analyse";
import type { VintageFacts } from "@wrs/rules/catalogue/vintage";
import type { Review } from "@wrs/schemas/review";
import type { Selectable } from "kysely";
import type { ReviewTables } from "@/schema/reviews";

export type ReviewRow = Pick<
  Selectable<ReviewTables["reviews"]>,
  | "uuid"
  | "score"
  | "text"
  | "reviewer"
  | "publishedAt"
  | "editorSummary"
  | "analysis"
  | "rulesVersion"
>;

/** Spread into every insert of a review, and every update of its text. */
export function reviewAnalysisColumns(text: string): Pick<ReviewRow, "analysis" | "rulesVersion"> {
  return { analysis: JSON.stringify(analyseReview(text)), rulesVersion: RULES_VERSION };
}

export function presentReview(row: ReviewRow, { vintage, nonVintage }: VintageFacts): Review {
  const { marks, ...plain } = JSON.parse(row.analysis) as Analysis;
  const { uuid: id, score, text, reviewer, publishedAt, editorSummary } = row;
  return {
    id,
    score,
    text,
    reviewer,
    vintage,
    nonVintage,
    publishedAt,
    terms: [],
    plain: { ...plain, summary: editorSummary || plain.summary, automatic: !editorSummary },
  };
}
