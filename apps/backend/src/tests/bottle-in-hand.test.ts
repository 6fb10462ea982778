import { unwrap } from "@wrs/api-client/outcome";
import { rankProvinces, standingOf } from "@wrs/rules/price/comparable";
import { describeShelfPrice } from "@wrs/rules/price/shelf-wording";
import { homeEndpoint } from "@wrs/schemas/content";
import { priceComparisonEndpoint } from "@wrs/schemas/price";
import { scanEndpoint } from "@wrs/schemas/scan";
import { searchEndpoint } from "@wrs/schemas/search";
import { stockSummaryEndpoint, storeStockEndpoint } from "@wrs/schemas/store";
import { afterAll, expect, test } from "vitest";
import { retailerFor } from "@/imports/retailer";
import { startBackend } from "./helpers/backend";
import { code, importsOn } from "./helpers/imports";
import { startReleased } from "./helpers/released";

const backend = await startBackend({ at: "2027-01-06T20:00:00Z" });
afterAll(() => backend.stop());

async function load(kind, slug: string, rows: object[], asOf = "2027-01-05") {
  const headers = [...new Set(rows.flatMap(Object.keys))];
  const lines = [headers, ...rows.map((row) => headers.map((header) => row[header] ?? ""))];
  const retailer = await retailerFor(backend.services, kind, slug);
  const file = lines.map((cells) => cells.join(",")).join("\n");
  const report = await importsOn(backend).load(kind, file, { retailer, asOf });
  expect(report.rejected).toEqual([]);
}

/** One invented wine's rows, numbered from its own SKU. */
const list = (slug: string, name: string, rows: object[], asOf?: string) =>
  load(
    "prices",
    slug,
    rows.map((row, place) => ({ sku: `${name}-${place}`, name, style: "red", ...row })),
    asOf,
  );

const get = async (endpoint, id, query) =>
  unwrap(await backend.call(endpoint, { params: { id }, query }));
const scan = async (number: number, province: string) =>
  (await get(scanEndpoint, undefined, { code: code(number), province })).wine;
const search = async (q: string, province: string, more = {}) =>
  (await get(searchEndpoint, undefined, { q, province, ...more })).items;

test("a scan gives the price of its size, or says that only another is priced", async () => {
  await list("bcliquor", "Quoll Shiraz", [
    { barcode: code(1), size_ml: 750, price: 12.49 },
    { barcode: code(2), size_ml: 1500, price: 23.99 },
    { barcode: code(3), size_ml: 3000, price: 40.99 },
  ]);
  await list("lcbo", "Quoll Shiraz", [
    { size_ml: 750, price: 15 },
    { size_ml: 1500, price: 27 },
  ]);
  expect((await scan(2, "ON")).price).toMatchObject({ sizeMl: 1500, shownCents: 2700 });
  const box = await scan(3, "ON");
  expect(describeShelfPrice(box.price, box)).toEqual({
    headline: "The 750 mL is $15.00",
    note: "Only another size is priced in Ontario, not the 3 L that you scanned.",
  });
});

test("of listings with no size, the upper middle leads until a known size tells better", async () => {
  await list("saq", "Veldra Cuvee", [
    { price: 39.75 },
    { price: 69 },
    { price: 148.75 },
    { price: 330 },
  ]);
  expect((await search("veldra", "QC"))[0].price.shownCents).toBe(14875);

  await list("bcliquor", "Veldra Cuvee", [
    { barcode: code(4), size_ml: 750, price: 85.99 },
    { barcode: code(5), size_ml: 375, price: 50.99 },
  ]);
  expect((await search("veldra", "QC", { maxCents: 7000 }))[0].price.shownCents).toBe(6900);
  expect((await scan(5, "QC")).price.shownCents).toBe(3975);
  const full = await scan(4, "QC");
  expect(full.price).toMatchObject({ shownCents: 6900, sizeMl: null });
  expect(describeShelfPrice(full.price, full).note).toBe(
    "Likeliest to be the full bottle. SAQ also lists it at $39.75, $148.75 and $330.00.",
  );
});

test("a dated review's barcode still scans at the price that is listed with no year", async () => {
  await list("lcbo", "Marrowby Merlot", [{ size_ml: 750, price: 18.95 }]);
  const review = { name: "Marrowby Merlot", style: "red", vintage: 2024, barcode: code(6) };
  await load("reviews", "lcbo", [{ ...review, score: 90, text: "Plum.", reviewer: "Test" }]);
  expect(await scan(6, "ON")).toMatchObject({
    vintage: null,
    price: { shownCents: 1895 },
    otherVintageReview: { vintage: 2024, score: 90 },
  });
  expect(await scan(6, "NS")).toMatchObject({ vintage: 2024, price: null });

  const [reviewed] = await search("marrowby 2024", "ON");
  expect(reviewed).toMatchObject({
    price: null,
    otherVintagePrice: { price: { shownCents: 1895 } },
  });
  expect((await search("marrowby", "NS"))[0]).toMatchObject({ provinceHasPrices: false });
});

test("Across Canada holds other years and sizes, ranked by the till", async () => {
  await list("bcliquor", "Tern Cove", [
    { barcode: code(7), size_ml: 750, vintage: 2023, price: 12.49 },
  ]);
  await list("lcbo", "Tern Cove", [
    { size_ml: 750, price: 15 },
    { size_ml: 375, vintage: 2023, price: 9 },
  ]);
  await list("saq", "Tern Cove", [{ vintage: 2015, price: 13.95 }]);
  await list("liquor-mart", "Tern Cove", [{ size_ml: 1500, price: 22 }]);
  const { id } = await scan(7, "BC");
  const { acrossCanada } = await get(priceComparisonEndpoint, id, {
    province: "BC",
    gtin: code(7),
  });
  const ranking = rankProvinces(acrossCanada, { sizeMl: 750, pack: 1 });
  expect(ranking).toMatchObject({
    ranked: [
      { province: "QC", tillCents: 1395, vintage: 2015, sizeMl: null },
      { province: "BC", tillCents: 1446, shownCents: 1249 },
      { province: "ON", tillCents: 1500, vintage: null },
    ],
    otherSizes: [{ province: "MB" }],
  });
  const standing = (province) =>
    standingOf(ranking, province, backend.services.now().getTime()).text;
  expect(standing("ON")).toBe("$0.54 more than in British Columbia, at the till");
  expect(standing("BC")).toBe("$0.54 less than in Ontario, at the till");
  expect(standing("MB")).toBe("$2.68 less per 750 mL than in Ontario, at the till");
  expect(standing("QC")).toBe(
    "$0.51 less than the 2023 in British Columbia, at the till, if the size is the same",
  );
});

test.each([
  [20, 2015, 750, "ranked"],
  [21, 2023, 750, "doubtful"],
  [22, 2015, 1500, "doubtful"],
])(
  "in lot %i, an unsized %i at half the price of the 2023's %i mL is %s",
  async (number, vintage, sizeMl, group) => {
    await list("bcliquor", `Wexcombe Lot ${number}`, [
      { barcode: code(number), size_ml: sizeMl, vintage: 2023, price: 80 },
    ]);
    await list("saq", `Wexcombe Lot ${number}`, [{ vintage, price: 40 }]);
    const { id, scannedSize } = await scan(number, "BC");
    const { acrossCanada } = await get(priceComparisonEndpoint, id, { province: "BC" });
    expect(rankProvinces(acrossCanada, scannedSize)[group][0]).toMatchObject({ province: "QC" });
  },
);

test.each([
  ["in order", [0, 1], 8],
  ["newest first", [1, 0], 9],
])("history gives each price its own days, imported %s", async (_, order, number) => {
  const bottle = { barcode: code(number), size_ml: 750 };
  const sale = { sale_price: 20, sale_starts: "2026-12-20", sale_ends: "2026-12-22" };
  const files = [
    [{ price: 30, ...sale }, "2026-11-01"],
    [{ price: 32, sale_price: "" }, "2027-01-04"],
  ] as const;
  for (const [terms, asOf] of order.map((place) => files[place]))
    await list("bcliquor", `Hollin Bin ${number}`, [{ ...bottle, ...terms }], asOf);
  const { id } = await scan(number, "BC");
  expect(await get(priceComparisonEndpoint, id, { province: "BC" })).toMatchObject({
    history: [
      { day: "2026-11-01", cents: 3000, sale: false },
      { day: "2026-12-20", cents: 2000, sale: true },
      { day: "2026-12-23", cents: 3000, sale: false },
      { day: "2027-01-04", cents: 3200, sale: false },
    ],
    verdict: { kind: "high", text: "Up $2.00 since December" },
  });
});

test("stock is counted by size", async () => {
  await list("lcbo", "Oxbury Rosso", [
    { barcode: code(10), size_ml: 750, price: 20 },
    { size_ml: 1500, price: 38 },
  ]);
  await load("stores", "lcbo", [{ store: 1, name: "Queen", lat: 43.6, lng: -79.4 }]);
  await load("stock", "lcbo", [
    { store: 1, sku: "Oxbury Rosso-1", quantity: 3 },
    { store: 1, sku: "Oxbury Rosso-0", quantity: 0 },
  ]);
  const { id } = await scan(10, "ON");
  expect((await get(stockSummaryEndpoint, id, { province: "ON" })).stock.sizes).toMatchObject([
    { sizeMl: 750, stores: 0 },
    { sizeMl: 1500, stores: 1, quantity: 3 },
  ]);
  const { stores } = unwrap(
    await backend.call(storeStockEndpoint, { params: { id }, body: { province: "ON" } }),
  );
  expect(stores[0].sizes).toMatchObject([
    { sizeMl: 750, quantity: 0 },
    { sizeMl: 1500, quantity: 3 },
  ]);
});

test("a sale of only the magnum shows in a scan, in On sale and on Home", async () => {
  await list("lcbo", "Pellam Gamay", [
    { barcode: code(11), size_ml: 750, price: 20 },
    { size_ml: 1500, price: 38, sale_price: 30 },
  ]);
  const pricing = { price: { shownCents: 2000 }, otherSale: { sizeMl: 1500, shownCents: 3000 } };
  expect(await scan(11, "ON")).toMatchObject(pricing);
  expect(await search("", "ON", { onSale: true })).toMatchObject([pricing]);
  expect((await get(homeEndpoint, undefined, { province: "ON" })).sales).toMatchObject([pricing]);
});

test("a sale that the first release stored gets its dates in the history", async () => {
  const { db } = await startReleased();
  const history = await db
    .selectFrom("priceHistory as h")
    .innerJoin("listings", "id", "listingId")
    .select(["h.saleCents", "h.validFrom", "h.validTo"])
    .where("sku", "=", "501")
    .orderBy("h.seenOn")
    .execute();
  expect(history.map(Object.values)).toEqual([
    [null, null, null],
    [2395, "2027-01-04", "2027-01-31"],
  ]);
});
