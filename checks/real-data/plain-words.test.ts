import { readFileSync } from "node:fs";
import { openDatabase } from "@wrs/backend/database/open";
import { readSettings } from "@wrs/backend/settings";
import { analyseReview } from "@wrs/rules/plain-words/analyse";
import { findTerms } from "@wrs/rules/plain-words/glossary/find-terms";
import { guideFor } from "@wrs/rules/plain-words/guide";
import { tokenise } from "@wrs/rules/plain-words/tokens";
import { TASTE_SCALES } from "@wrs/schemas/review";
import { parse } from "csv-parse/sync";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { newInstallation } from "../support/built-server";
import { hasRealData, realFile } from "../support/real-data";
import { realReviews } from "../support/real-reviews";

function report(label: string, count: number, total: number) {
  console.log(`${label}: ${count} of ${total} (${((100 * count) / total).toFixed(1)}%)`);
  return count / total;
}

describe.skipIf(!hasRealData)("plain words on real reviews", () => {
  let analyses: (ReturnType<typeof realReviews>[number] & ReturnType<typeof analyseReview>)[];
  beforeAll(() => {
    analyses = realReviews().map((review) => ({
      ...review,
      ...analyseReview(review.text, review.bottle),
    }));
  });

  it("gives at least 97% a summary that names a flavour or a place on a scale", () => {
    const described = analyses.filter(({ text }) => !/^\[.*tasting note/.test(text));
    const concrete = described.filter(
      (plain) =>
        plain.summary && (plain.flavours.length > 0 || TASTE_SCALES.some((scale) => plain[scale])),
    );
    expect(report("Concrete summaries", concrete.length, described.length)).toBeGreaterThanOrEqual(
      0.97,
    );
  });

  // A label gives each fact that would do, and the start of the critic's word for each flavour.
  it("finds the facts and flavours of 200 model-labelled reviews", () => {
    const labels: Record<string, string>[] = parse(
      readFileSync(new URL("review-labels.csv", import.meta.url)),
      { columns: true },
    );
    const [facts, flavours] = [[], []] as [("found" | "missed" | "contradicted")[], boolean[]];
    for (const label of labels) {
      const plain = analyses.find(
        ({ file, row }) => file === label.file && row === Number(label.row),
      )!;
      for (const fact of [...TASTE_SCALES, "keep" as const].filter((fact) => label[fact])) {
        const agrees = label[fact]!.split("|").includes(String(plain[fact]));
        facts.push(agrees ? "found" : plain[fact] === null ? "missed" : "contradicted");
      }
      const named = plain.flavours.flatMap((name) => [
        name,
        ...plain.proof[`flavour:${name}`]!.map((span) => plain.text.slice(...span).toLowerCase()),
      ]);
      for (const word of label.flavours!.split("|").filter(Boolean))
        flavours.push(named.some((name) => new RegExp(`\\b${word}`).test(name)));
    }
    const share = (outcome: string) =>
      report(`Facts ${outcome}`, facts.filter((fact) => fact === outcome).length, facts.length);
    expect.soft(share("found")).toBeGreaterThanOrEqual(0.88);
    expect.soft(share("contradicted")).toBeLessThanOrEqual(0.01);
    expect(
      report("Flavours found", flavours.filter(Boolean).length, flavours.length),
    ).toBeGreaterThanOrEqual(0.85);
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
