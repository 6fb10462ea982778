import type { VintageFacts } from "@wrs/rules/catalogue/vintage";
import { packAnalysis, RULES_VERSION, unpackAnalysis } from "@wrs/rules/plain-words/stored";
import type { Review } from "@wrs/schemas/review";
import type { Selectable } from "kysely";
import type { ReviewTables } from "@/schema/reviews";
import type { Services } from "@/services";
import { hasSpareTime } from "@/utils/event-loop";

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

const REVIEWS_PER_BATCH = 100;
/** Shutdown waits for a running job, so one run does only so much. */
const BATCHES_PER_RUN = 100;

/** Spread into every insert of a review, and every update of its text. */
export function reviewAnalysisColumns(text: string): Pick<ReviewRow, "analysis" | "rulesVersion"> {
  return { analysis: packAnalysis(text), rulesVersion: RULES_VERSION };
}

/** An analysis by other rules is never shown: the text is read afresh until the job has rebuilt it. */
export function presentReview(row: ReviewRow, { vintage, nonVintage }: VintageFacts): Review {
  const { uuid: id, score, text, reviewer, publishedAt } = row;
  const packed = row.rulesVersion === RULES_VERSION ? row.analysis : packAnalysis(text);
  const { terms, plain } = unpackAnalysis(packed, text, row.editorSummary);
  return { id, score, text, reviewer, vintage, nonVintage, publishedAt, terms, plain };
}

export async function rebuildAnalyses({ db }: Services): Promise<void> {
  // Two ranges use the index, where "not equal" would read every review.
  for (const side of ["<", ">"] as const)
    for (let batch = 0; batch < BATCHES_PER_RUN; batch++) {
      const stale = await db
        .selectFrom("reviews")
        .select(["id", "text"])
        .where("rulesVersion", side, RULES_VERSION)
        .orderBy("rulesVersion")
        .limit(REVIEWS_PER_BATCH)
        .execute();
      if (stale.length === 0) break;
      await db.transaction().execute(async (trx) => {
        // Matching the text too leaves alone a review that an editor has just changed.
        for (const { id, text } of stale)
          await trx
            .updateTable("reviews")
            .set(reviewAnalysisColumns(text))
            .where("id", "=", id)
            .where("text", "=", text)
            .execute();
      });
      if (!(await hasSpareTime())) return;
    }
}
