import { analyseReview } from "@wrs/rules/plain-words/analyse";
import { findTerms } from "@wrs/rules/plain-words/glossary/find-terms";
import { guideFor } from "@wrs/rules/plain-words/guide";
import { tokenise } from "@wrs/rules/plain-words/tokens";
import type { WineStyle } from "@wrs/schemas/style";
import { beforeAll, describe, expect, it } from "vitest";
import { hasRealData } from "../support/real-data";
import { realReviewTexts, realRows } from "../support/real-reviews";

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
  it("gives at least 85% of wines under $40 more than their colour", () => {
    const wines = realRows("bc-price-list/2026-01.csv").filter(
      (row) => row.ITEM_CATEGORY_NAME === "Wine" && Number(row.PRODUCT_PRICE) < 40,
    );
    const specific = wines.filter((row) => {
      const kind = row.ITEM_CLASS_NAME!;
      const style = (
        /Red/.test(kind)
          ? "red"
          : /White/.test(kind)
            ? "white"
            : /Rose/.test(kind)
              ? "rosé"
              : /Spark|Champ/.test(kind)
                ? "sparkling"
                : "fortified"
      ) as WineStyle;
      const { subject } = guideFor({
        name: row.PRODUCT_LONG_NAME!,
        style,
        grape: null,
        region: "",
      });
      return subject !== `${style} wine`;
    });
    expect(report("Specific guides", specific.length, wines.length)).toBeGreaterThanOrEqual(0.85);
  });
});
