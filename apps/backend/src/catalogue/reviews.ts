import { vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import { interpretReview, readReview, termsOf } from "@wrs/rules/plain-words/analyse";
import { isDryStyle, type GuideFacts } from "@wrs/rules/plain-words/guide";
import { firstDayOf } from "@wrs/rules/plain-words/note-date";
import { readScore } from "@wrs/rules/plain-words/score";
import { packFindings, RULES_VERSION, unpackFindings } from "@wrs/rules/plain-words/stored";
import type { RetailerSweetness, Review } from "@wrs/schemas/review";
import type { Selectable } from "kysely";
import type { ReviewTables } from "@/schema/reviews";

type StoredReview = Selectable<ReviewTables["reviews"]>;
export type ReviewRow = Pick<
  StoredReview,
  | "uuid"
  | "score"
  | "scoreAsWritten"
  | "text"
  | "reviewer"
  | "publishedAt"
  | "editorSummary"
  | "analysis"
  | "rulesVersion"
>;
export type AnalysisColumns = Pick<StoredReview, "analysis" | "rulesVersion" | "readable">;

/** A review's columns, and the day that its last words give, if any. */
export function readForStorage(
  text: string,
  editorSummary: string | null = null,
): { columns: AnalysisColumns; signedOn: string | null } {
  const found = readReview(text);
  const readable = found.foreign && !editorSummary ? 0 : 1;
  return {
    columns: { analysis: packFindings(found), rulesVersion: RULES_VERSION, readable },
    signedOn: found.dated && firstDayOf(found.dated),
  };
}

/** Spread into every insert of a review, and every update of its text or summary. */
export function reviewAnalysisColumns(
  text: string,
  editorSummary?: string | null,
): AnalysisColumns {
  return readForStorage(text, editorSummary).columns;
}

/** A score as written is forgotten once an editor has changed the number. */
function writtenScore({ score, scoreAsWritten }: ReviewRow): string {
  const written = scoreAsWritten && readScore(scoreAsWritten);
  return typeof written === "object" && written?.score === score ? scoreAsWritten! : String(score);
}

/** An analysis by other rules is never shown: the text is read afresh until the job has rebuilt it. */
export function presentReview(
  row: ReviewRow,
  wine: GuideFacts & { vintageKey: number },
  sweetness: RetailerSweetness | null,
): Review {
  const { uuid: id, score, text, reviewer, publishedAt, editorSummary } = row;
  const { vintage, nonVintage } = vintageFactsOf(wine.vintageKey);
  const found =
    row.rulesVersion === RULES_VERSION ? unpackFindings(row.analysis) : readReview(text);
  const plain = interpretReview(found, {
    score,
    style: wine.style,
    vintage,
    publishedAt,
    retailerSweetness: sweetness?.level,
    isDryStyle: () => isDryStyle(wine),
  });
  return {
    id,
    score,
    scoreAsWritten: writtenScore(row),
    text,
    reviewer,
    vintage,
    nonVintage,
    publishedAt,
    monthOnly: publishedAt === `${found.dated}-01`,
    terms: termsOf(found, text),
    plain: Object.assign(plain, {
      summary: editorSummary || plain.summary,
      automatic: !editorSummary,
    }),
  };
}
