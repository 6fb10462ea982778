import { openDatabase } from "@wrs/backend/database/open";
import { readSettings } from "@wrs/backend/settings";
import { analyseReview } from "@wrs/rules/plain-words/analyse";
import { findTerms } from "@wrs/rules/plain-words/glossary/find-terms";
import { guideFor } from "@wrs/rules/plain-words/guide";
import { tokenise } from "@wrs/rules/plain-words/tokens";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { newInstallation } from "../support/built-server";
import { hasRealData, realFile } from "../support/real-data";
import { realReviewTexts } from "../support/real-reviews";

function report(label: string, count: number, total: number) {
  console.log(`${label}: ${count} of ${total} (${((100 * count) / total).toFixed(1)}%)`);
  return count / total;
}

describe.skipIf(!hasRealData)("plain words on real reviews", () => {
  let analyses: ReturnType<typeof analyseReview>[];
  beforeAll(() => void (analyses = realReviewTexts().map(analyseReview)));

  it("gives at least 95% a summary that names a flavour, the sweetness or the weight", () => {
    const concrete = analyses.filter(
      ({ summary, flavours, sweetness, body }) =>
        summary && (flavours.length > 0 || sweetness || body),
    );
    report("Any summary", analyses.filter(({ summary }) => summary).length, analyses.length);
    expect(report("Concrete summaries", concrete.length, analyses.length)).toBeGreaterThanOrEqual(
      0.95,
    );
  });

  it("writes no glossary term, no sentence over 20 words and no fourth sentence", () => {
    const unplain = analyses
      .flatMap(({ summary }) => summary ?? [])
      .filter((summary) => {
        const sentences = summary.split(/(?<=\.) /);
        const wordy = sentences.some((sentence) => sentence.split(" ").length > 20);
        return wordy || sentences.length > 3 || findTerms(tokenise(summary)).length > 0;
      });
    expect(unplain).toEqual([]);
  });
});

describe.skipIf(!hasRealData)("guides for BC's January list", () => {
  const installation = newInstallation();
  afterAll(() => installation.remove());

  it("gives at least 85% of wines under $40 more than their colour", async () => {
    const options = ["--retailer", "bcliquor", "--as-of", "2026-01-01"];
    const { status } = await installation.run(
      "import",
      "prices",
      realFile("bc-price-list/2026-01.csv"),
      ...options,
    );
    expect(status).toBe(0);
    const { db } = openDatabase(readSettings(installation.env));
    const wines = await db
      .selectFrom("listings")
      .innerJoin("wines", "wines.id", "listings.wineId")
      .innerJoin("families", "families.id", "wines.familyId")
      .select(["families.name", "style", "grape", "region", "country"])
      .where("priceCents", "<", 4000)
      .execute()
      .finally(() => db.destroy());

    const share = (label: string, change: object) =>
      report(
        label,
        wines.filter((wine) => guideFor({ ...wine, ...change }).subject !== `${wine.style} wine`)
          .length,
        wines.length,
      );
    share("Specific from the name alone", { country: "", region: "" });
    expect(share("Specific guides", {})).toBeGreaterThanOrEqual(0.85);
  });
});
