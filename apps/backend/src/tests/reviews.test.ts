import { RULES_VERSION } from "@wrs/rules/plain-words/stored";
import { scanEndpoint } from "@wrs/schemas/scan";
import { WINE_STYLES } from "@wrs/schemas/style";
import { afterAll, beforeAll, expect, it } from "vitest";
import { markPairingsChanged, PAIRINGS_EDITION, pairingsFor } from "@/catalogue/pairings";
import { rebuildAnalyses } from "@/catalogue/reread-reviews";
import { SAMPLE_BOTTLES } from "@/samples/sample-bottles";
import { startBackend, type Backend } from "./helpers/backend";

let backend: Backend;
beforeAll(async () => void (backend = await startBackend({ samples: true })));
afterAll(() => backend.stop());

async function scanned() {
  const response = await backend.app.request(
    `/api/v1${scanEndpoint.path}?code=${SAMPLE_BOTTLES.onSale.gtin}&province=BC`,
  );
  return (await response.json()).wine;
}

it.each([RULES_VERSION - 1, RULES_VERSION + 1])(
  "never shows an analysis by other rules, and rebuilds it",
  async (rulesVersion) => {
    const { db, services } = backend;
    const stored = () =>
      db.selectFrom("reviews").select(["analysis", "rulesVersion"]).orderBy("id").execute();
    const [before, { review }] = [await stored(), await scanned()];
    expect(review.terms.length).toBeGreaterThan(0);

    await db.updateTable("reviews").set({ analysis: "another format", rulesVersion }).execute();
    expect((await scanned()).review).toEqual(review);
    await rebuildAnalyses(services);
    expect(await stored()).toEqual(before);
  },
);

it.each(WINE_STYLES)("pairs %s wine with four dishes, one of them vegetarian", async (style) => {
  const { pairingsEdition } = await backend.db
    .selectNoFrom(PAIRINGS_EDITION)
    .executeTakeFirstOrThrow();
  const pairings = await pairingsFor(
    backend.services,
    { name: "Sample", style, grape: null },
    pairingsEdition,
  );
  expect(pairings).toHaveLength(4);
  expect(pairings.some(({ vegetarian }) => vegetarian)).toBe(true);
});

it("puts the grape's dishes first, and sees a change that another server makes", async () => {
  expect((await scanned()).pairings[0].dish).toBe("Cedar-plank salmon");
  await backend.db.deleteFrom("pairings").where("dish", "=", "Cedar-plank salmon").execute();
  await markPairingsChanged(backend.db);
  expect((await scanned()).pairings[0].dish).toBe("Mushroom risotto");
});
