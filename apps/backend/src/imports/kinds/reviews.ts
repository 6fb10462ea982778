import { hash } from "node:crypto";
import { addDays } from "@wrs/rules/days";
import { checkPlainLanguage } from "@wrs/rules/plain-words/check";
import { namesAnotherVintage, vintageOfNote } from "@wrs/rules/plain-words/other-vintage";
import { readScore } from "@wrs/rules/plain-words/score";
import { reviewTextSchema, scoreSchema } from "@wrs/schemas/review";
import { readForStorage, type AnalysisColumns } from "@/catalogue/reviews";
import type { NamedWine } from "@/schema/imports";
import { Problem } from "@/utils/problem";
import type { Importer, RunningImport } from "../importer";
import {
  checked,
  dateOf,
  optionalText,
  quoted,
  Rejection,
  requiredText,
  skuOf,
  type RowContext,
} from "../reading/fields";
import type { Cells } from "../reading/mapping";
import { readNamedWine } from "../reading/named-wine";
import type { Journal } from "../saving/journal";
import { matchFamilies } from "../saving/match-families";
import { NAMED_WINE_COLUMNS, placeWines } from "../saving/save-wines";
import { linkSharedBarcodes, stageBarcodes } from "../saving/shared-barcodes";
import { countRows, noteExamples, unstage } from "../saving/staged";
import { q } from "../saving/statement";
import { REVIEWS } from "../saving/targets";
import { reviewRows } from "./review-rows";

interface ReviewFileRow extends NamedWine, AnalysisColumns {
  /** Of the reviewer and the text, to find copies without sorting the texts. */
  digest: string;
  sku: string | null;
  score: number;
  scoreAsWritten: string | null;
  reviewer: string;
  text: string;
  state: "draft" | "published";
  publishedAt: string | null;
  /** The date that closes the text, for a review that has no other. */
  signedOn: string | null;
  editorSummary: string | null;
  rights: string;
}

function scoreOf(cells: Cells): Pick<ReviewFileRow, "score" | "scoreAsWritten"> {
  const cell = requiredText(cells, "score");
  const read = readScore(cell);
  if (read === "another scale")
    throw new Rejection(`The score ${quoted(cell)} is on another scale. Give one out of 100.`);
  if (!read) throw new Rejection(`The score ${quoted(cell)} is not one such as 90, 90+ or 92-94.`);
  return { score: checked(scoreSchema, read.score), scoreAsWritten: read.asWritten };
}

function readReview(cells: Cells, context: RowContext, today: string): ReviewFileRow {
  const { score, scoreAsWritten } = scoreOf(cells);
  const text = checked(reviewTextSchema, cells.text ?? "");
  const reviewer = requiredText(cells, "reviewer");
  const publishedAt = dateOf(cells, "published", context)?.day ?? null;
  // The newest review leads. A day's grace covers the time zones east of ours.
  if (publishedAt && publishedAt > addDays(today, 1))
    throw new Rejection(`The published date ${publishedAt} is still to come.`);
  const wine = readNamedWine(cells, context, today);

  const otherYear = wine.vintageKey > 0 && namesAnotherVintage(text, wine.vintageKey);
  wine.vintageKey ||= vintageOfNote(text, parseInt(today)) ?? 0;
  if (otherYear)
    context.warn(
      `The text is about the ${otherYear} vintage, not this row's, so the review is held as a draft.`,
    );
  const editorSummary = optionalText(cells, "plain_summary", 1000) || null;
  const unplain = editorSummary && checkPlainLanguage(editorSummary)[0];
  if (unplain) context.warn(`The plain_summary could be plainer. ${unplain.message}`);

  const { columns, signedOn } = readForStorage(text, editorSummary);
  return Object.assign(wine, columns, {
    sku: cells.sku ? skuOf(cells) : null,
    digest: hash("sha1", `${reviewer}\n${text}`, "base64"),
    score,
    scoreAsWritten,
    reviewer,
    text,
    state: otherYear ? ("draft" as const) : ("published" as const),
    publishedAt,
    signedOn: signedOn && signedOn <= today ? signedOn : null,
    editorSummary,
    rights: optionalText(cells, "rights", 500),
  });
}

async function saveReviews(run: RunningImport, journal: Journal): Promise<void> {
  await matchFamilies(run, journal);
  await placeWines(run, journal);
  const rows = q`staged s join placed p on p.line = s.line`;
  run.tally.unreachable = await run.space.count(q`placed p where not exists (
    select 1 from wines w cross join barcodes b where w.familyId = p.familyId and b.wineId = w.id)`);
  run.tally.unchanged += await unstage(
    run,
    q`
    select line from (select s.line, row_number() over (partition by p.wineId, s.digest order by s.line) as place from ${rows}) ranked
    where place > 1`,
  );

  const written = await journal.write(REVIEWS, await reviewRows(run, journal));
  await countRows(run, written);
  await noteExamples<ReviewFileRow>(
    run,
    journal,
    ({ score, reviewer }) => `${score} from ${reviewer}`,
  );
}

export const reviewImporter: Importer<ReviewFileRow> = {
  columns: {
    ...NAMED_WINE_COLUMNS,
    sku: "text",
    digest: "text",
    score: "integer",
    scoreAsWritten: "text",
    readable: "integer",
    signedOn: "text",
    reviewer: "text",
    state: "text",
    publishedAt: "text",
    rulesVersion: "integer",
    rights: "text",
    editorSummary: "text",
    text: "text",
    analysis: "text",
  },
  optional: { publishedAt: "published", editorSummary: "plain_summary", rights: "rights" },
  read(file, { tally, today, retailer, origin }) {
    const readRow = (cells: Cells, context: RowContext): ReviewFileRow => {
      if (cells.sku && !retailer)
        throw new Problem(
          "invalid",
          `This file has SKUs. Name the retailer whose they are${origin === "command" ? " (--retailer <slug>)" : ""}.`,
        );
      return readReview(cells, context, today);
    };
    return file.read(readRow, tally);
  },
  stage: stageBarcodes,
  prepare: linkSharedBarcodes,
  save: saveReviews,
};
