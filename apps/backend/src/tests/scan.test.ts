import { completeGtin } from "@wrs/rules/barcode/gtin";
import { scanEndpoint } from "@wrs/schemas/scan";
import { afterAll, beforeEach, expect, test } from "vitest";
import { addBarcode, ensureWine } from "@/catalogue/add-wines";
import { flushScanCounts } from "@/controllers/scan/scan-counts.controller";
import { SAMPLE_BOTTLES, sampleGtin } from "@/samples/sample-bottles";
import { startBackend } from "./helpers/backend";
import { startLoopback } from "./helpers/loopback";

const asked: Request[] = [];
let reply: () => Response | Promise<Response>;
const source = await startLoopback((request) => (asked.push(request), reply()));
const backend = await startBackend({ samples: true, env: { BARCODE_SOURCE_URL: source.url } });
const scan = async (code: string) => {
  const outcome = await backend.call(scanEndpoint, { query: { code, province: "BC" } });
  return outcome.ok ? outcome.data : outcome.error;
};
const hit = () =>
  Response.json({
    result: { id: "product_found" },
    product: { product_name: "", product_name_fr: "Château Exemple" },
  });

beforeEach(() => {
  asked.length = 0;
  reply = () => new Response(null, { status: 404 });
});
afterAll(() => Promise.all([backend.stop(), source.stop()]));

test("a code opens its own bottle, year or choice, without asking outside", async () => {
  expect(await scan(SAMPLE_BOTTLES.magnum.gtin)).toMatchObject({
    wine: { price: { sizeMl: 1500 } },
  });
  expect(await scan(SAMPLE_BOTTLES.otherYear.gtin)).toMatchObject({
    wine: { vintage: 2022, review: null, otherVintageReview: { vintage: 2019 } },
  });
  expect(await scan(SAMPLE_BOTTLES.twoWines.gtin)).toMatchObject({
    result: "choose",
    wines: [{}, {}],
  });
  expect(await scan("2123714")).toMatchObject({ code: "invalid" });
  expect(asked).toEqual([]);
});

test("ambiguous digits find the reading that the catalogue has", async () => {
  const facts = {
    name: "Short Code",
    producer: "Sample",
    style: "red",
    vintage: null,
    nonVintage: true,
  } as const;
  await addBarcode(backend.db, await ensureWine(backend.db, facts, new Date()), {
    gtin: "00000001234565",
  });
  expect(await scan("01234565")).toMatchObject({ result: "found", gtin: "00000001234565" });
});

test("cases, books and in-store codes are named, and never sent outside", async () => {
  expect(await scan(completeGtin(`1${SAMPLE_BOTTLES.onSale.gtin.slice(1, 13)}`))).toMatchObject({
    kind: "case",
    suggestions: [{ name: SAMPLE_BOTTLES.onSale.name }],
  });
  expect(await scan("9780306406157")).toMatchObject({ result: "unknown", kind: "book" });
  expect(await scan(completeGtin("041234567890"))).toMatchObject({ kind: "in_store" });
  expect(asked).toEqual([]);
});

test("a miss asks once, however many people scan it, and is counted", async () => {
  reply = hit;
  const answers = [
    ...(await Promise.all([scan("050000463916"), scan("50000463916")])),
    await scan("0050000463916"),
  ];
  expect(answers).toMatchObject(
    Array(3).fill({ result: "unknown", outsideTitle: "Château Exemple" }),
  );
  expect(asked.map(({ url }) => new URL(url).pathname)).toEqual(["/api/v3/product/0050000463916"]);
  expect(asked[0].headers.get("user-agent")).toMatch(/^\w+\/[\d.]+ \(.+\)$/);
  await flushScanCounts(backend.services);
  await scan("50000463916");
  await flushScanCounts(backend.services);
  expect(
    await backend.db
      .selectFrom("scanCounts")
      .select("scans")
      .where("gtin", "=", "00050000463916")
      .execute(),
  ).toEqual([{ scans: 4 }]);
});

test("a slow, overloaded or garbled source gives no title, and isn't remembered", async () => {
  for (reply of [
    () => new Promise<Response>(() => {}),
    () => new Response(null, { status: 503 }),
    () => new Response("<html>"),
  ])
    expect(await scan(sampleGtin(900))).toMatchObject({ result: "unknown", outsideTitle: null });
  reply = hit;
  expect(await scan(sampleGtin(900))).toMatchObject({ outsideTitle: "Château Exemple" });
});

test("all users share fifteen outside reads a minute", async () => {
  const fresh = await startBackend({ env: { BARCODE_SOURCE_URL: source.url } });
  const outcomes = await Promise.all(
    Array.from({ length: 25 }, (_, n) =>
      fresh.call(scanEndpoint, { query: { code: sampleGtin(n), province: "ON" } }),
    ),
  );
  await fresh.stop();
  expect(outcomes.every(({ ok }) => ok)).toBe(true);
  expect(asked).toHaveLength(15);
});
