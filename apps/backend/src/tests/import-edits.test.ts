import { listingCollection as listings } from "@wrs/schemas/admin/listings";
import { reviewCollection as reviews } from "@wrs/schemas/admin/reviews";
import { storeCollection as stores } from "@wrs/schemas/admin/stores";
import { importRunEndpoint, undoImportEndpoint } from "@wrs/schemas/imports";
import { v7 } from "uuid";
import { describe, expect, it } from "vitest";
import { undoRun } from "@/imports/undo";
import { seen, startEditing } from "./helpers/editing";
import { code, importsOn } from "./helpers/imports";
import { startReleased } from "./helpers/released";

const { backend, must } = await startEditing();
const { load, scan } = importsOn(backend);
const all = (table) => backend.db.selectFrom(table).selectAll().execute();
const priceOf = async (sku) => (await scan(sku))[0]?.price;

/** Imports one wine's row, and answers with the import's id and result. */
async function list(sku, cells, options = {}) {
  const row = { sku, name: `Test Wine ${sku}`, style: "red", barcode: code(sku), ...cells };
  const file = `${Object.keys(row)}\n${Object.values(row)}\n`;
  const runId = v7();
  return { runId, ...(await load("prices", file, { runId, asOf: "2027-01-06", ...options })) };
}

async function edit(collection, pick, changes) {
  const row = (await must(collection.list, { query: {} })).items.find(pick);
  const body = { ...row, wineId: row.wine?.id, ...changes };
  await must(collection.save, { ...seen(row), body });
}
const editListing = (sku, changes) =>
  edit(listings, (row) => row.sku === String(sku), { seenOn: null, ...changes });
const undo = async ({ runId }) =>
  (await must(undoImportEndpoint, { params: { id: runId } })).summary.kept;

describe("an editor's work", () => {
  it.each([
    [1, "no such columns", {}],
    [2, "blank cells", { sale_price: "", bonus_points: "", sale_ends: "" }],
  ])("keeps a sale and points through a list with %s", async (sku, _, blanks) => {
    await list(sku, { price: 20, ...blanks });
    await editListing(sku, { saleCents: 1500, bonusPoints: 9, validTo: "2027-01-20" });
    expect(await list(sku, { price: 20, ...blanks })).toMatchObject({ unchanged: 1 });
    const { examples } = await list(sku, { price: 21, ...blanks });
    expect(examples[0].change).toBe("Changed price: $20.00 to $21.00, on sale at $15.00");
    expect(await priceOf(sku)).toMatchObject({
      regularCents: 2100,
      shownCents: 1500,
      bonusPoints: 9,
      offerEndsOn: "2027-01-20",
    });
  });

  it("takes a list's new price though an editor has set a sale since its date", async () => {
    await list(5, { price: 20 }, { asOf: "2026-12-01" });
    await editListing(5, { saleCents: 1500 });
    await list(5, { price: 99 }, { asOf: "2026-11-01" });
    expect((await priceOf(5)).regularCents).toBe(2000);
    await list(5, { price: 21 }, { asOf: "2027-01-01" });
    expect(await priceOf(5)).toMatchObject({ regularCents: 2100, shownCents: 1500 });
  });

  it("keeps a corrected size until a file gives a new one", async () => {
    await list(3, { price: 20, size_ml: 750, pack: 2 });
    await editListing(3, { sizeMl: 1500 });
    const sizes = [];
    for (const size of [
      { size_ml: 750 },
      {},
      { size_ml: 750 },
      { size_ml: 1500 },
      { size_ml: 750 },
    ]) {
      await list(3, { price: 20, ...size });
      sizes.push((await priceOf(3)).sizeMl);
    }
    expect(sizes).toEqual([1500, 1500, 1500, 1500, 750]);
    expect((await priceOf(3)).pack).toBe(2);
  });

  it("does not revive ended points with the dates of a new sale", async () => {
    await list(4, { price: 20 });
    await editListing(4, { bonusPoints: 9, validTo: "2027-01-02" });
    await list(4, { price: 20, sale_price: 18 });
    expect(await priceOf(4)).toMatchObject({ shownCents: 1800, bonusPoints: null });
  });

  it.each([
    [6, { sale_ends: "2027-02-28" }, 9],
    [7, { sale_ends: "2027-01-10" }, null],
    [8, { sale_starts: "2027-02-01", sale_ends: "2027-02-28" }, null],
    [9, {}, 9],
  ])(
    "keeps a sale's days when a file gives wine %i points with %j",
    async (sku, days, bonusPoints) => {
      await list(sku, { price: 20 });
      await editListing(sku, { saleCents: 1500, validTo: "2027-01-20" });
      const { warnings } = await list(sku, { price: 20, bonus_points: 9, ...days });
      expect(await priceOf(sku)).toMatchObject({
        shownCents: 1500,
        offerEndsOn: "2027-01-20",
        bonusPoints,
      });
      expect(warnings).toHaveLength(bonusPoints ? 0 : 1);
    },
  );

  it("says when a file's sale gives an editor's points more days", async () => {
    await list(90, { price: 20 });
    await editListing(90, { bonusPoints: 9, validTo: "2027-01-20" });
    const { warnings } = await list(90, { price: 20, sale_price: 18, sale_ends: "2027-01-31" });
    expect(await priceOf(90)).toMatchObject({
      shownCents: 1800,
      offerEndsOn: "2027-01-31",
      bonusPoints: 9,
    });
    expect(warnings).toMatchObject([
      { line: 2, reason: expect.stringContaining("points now run") },
    ]);
  });

  it("keeps a corrected score, vintage and store", async () => {
    const review = (score, vintage = 2020, reviewer = "A") =>
      load(
        "reviews",
        `name,style,vintage,score,reviewer,text\nTest Scored,red,${vintage},${score},${reviewer},Plum.\n`,
      );
    await review(89);
    await review(85, 2021, "B");
    const other = (await must(reviews.list, { query: {} })).items[0].wine.id;
    await edit(reviews, ({ score }) => score === 89, { score: 98, wineId: other });
    expect(await review(89)).toMatchObject({ unchanged: 1 });
    expect(await review(90)).toMatchObject({ updated: 1 });
    expect((await must(reviews.list, { query: {} })).items).toMatchObject([
      { score: 85 },
      { score: 90, wine: { id: other } },
    ]);

    const file = "store,name,lat,lng\n1,Test Shop,49.2,-123.1\n";
    await load("stores", file);
    await edit(stores, Boolean, { lat: 49.25, address: "1 Test Street" });
    expect(await load("stores", file)).toMatchObject({ unchanged: 1 });
    expect(await all("stores")).toMatchObject([{ lat: 49.25, address: "1 Test Street" }]);
  });
});

describe("undo", () => {
  it("reverts by field, lists what it kept, and forgets the mapping", async () => {
    await list(10, { price: 20 }, { asOf: "2027-01-01" });
    const mapping = { columns: { price: "case_price" } };
    const wrong = await list(10, { case_price: 120 }, { mapping, asOf: "2027-01-05" });
    await editListing(10, { bonusPoints: 9 });
    expect(await undo(wrong)).toEqual(["SKU 10, Test Wine 10: an editor's points."]);
    expect(await priceOf(10)).toMatchObject({ shownCents: 2000, bonusPoints: 9 });
    expect(await all("importMappings")).toEqual([]);
    expect(await all("priceHistory")).not.toContainEqual(
      expect.objectContaining({ priceCents: 12_000 }),
    );
  });

  it("hides a new listing's price, and keeps the editor's work on it", async () => {
    const wrong = await list(11, { price: 120 });
    await editListing(11, { bonusPoints: 9 });
    expect((await undo(wrong))[0]).toContain("now delisted");
    expect(await priceOf(11)).toBeNull();
    await list(11, { price: 20 });
    expect(await priceOf(11)).toMatchObject({ shownCents: 2000, bonusPoints: 9 });
  });

  it("makes a draft of a new review that an editor has worked on", async () => {
    const runId = v7();
    const file = "name,style,vintage,score,reviewer,text\nTest Drafted,red,2020,81,C,Plum.\n";
    await load("reviews", file, { runId });
    await edit(reviews, ({ score }) => score === 81, { rights: "Licensed" });
    expect((await undo({ runId }))[0]).toContain(
      "rights. The import added it, so it is now a draft",
    );
    expect((await all("reviews")).find(({ score }) => score === 81).state).toBe("draft");
  });

  it("takes a chosen import, unless a later one changed the same rows", async () => {
    await list(12, { price: 20 });
    await list(13, { price: 20 });
    const chosen = await list(12, { price: 30 });
    for (const price of [21, 22]) await list(13, { price }, { origin: "feed" });
    const later = await list(12, { price: 40 }, { fileName: "later.csv" });
    await expect(undo(chosen)).rejects.toThrow("later.csv");
    await undo(later);
    await undo(chosen);
    expect([await priceOf(12), await priceOf(13)]).toMatchObject([
      { shownCents: 2000 },
      { shownCents: 2200 },
    ]);
  });

  it("is no longer offered once the feed that overtook it is forgotten", async () => {
    const first = await list(14, { price: 20 });
    await list(14, { price: 21 }, { origin: "feed" });
    await list(13, { price: 23 }, { origin: "feed" });
    expect((await must(importRunEndpoint, { params: { id: first.runId } })).canUndo).toBe(false);
  });

  it("sets aside the stock that a later import gave an undone listing", async () => {
    await load("stores", "store,name,lat,lng\n1,Test Shop,49.2,-123.1\n");
    const first = await list(15, { price: 20 });
    await load("stock", "store,sku,quantity\n1,15,7\n", { origin: "feed" });
    expect(await undo(first)).toEqual([]);
    expect([await scan(15), await all("stock")]).toEqual([[], []]);
    expect(await all("parkedStock")).toMatchObject([{ sku: "15", quantity: 7 }]);
  });

  it("takes a later import's stock back to the year that an undone listing had", async () => {
    await list(115, { price: 20, vintage: 2020 });
    const [{ wineId }] = (await all("listings")).filter(({ sku }) => sku === "115");
    const moved = await list(115, { price: 20, vintage: 2021 });
    await load("stock", "store,sku,quantity\n1,115,4\n", { origin: "feed" });
    await undo(moved);
    expect(await all("stock")).toMatchObject([{ wineId, sku: "115", quantity: 4 }]);
  });

  it("leaves the barcode of a wine that a later import has reviewed", async () => {
    const first = await list(16, { price: 20, vintage: 2020 });
    const review = `Test Wine 16,red,2020,${code(16)},90,A,Plum.`;
    await load("reviews", `name,style,vintage,barcode,score,reviewer,text\n${review}\n`);
    expect((await undo(first))[0]).toContain("1 new wine");
    expect(await scan(16)).toMatchObject([{ price: null, review: { score: 90 } }]);
  });

  it("still works on the first release's last import", async () => {
    const { db, services } = await startReleased();
    const read = (table) => db.selectFrom(table).selectAll().execute();
    const run = (await read("importRuns")).find(({ undoable }) => undoable);
    await undoRun(services, run.uuid);
    const listed = new Map((await read("listings")).map((row) => [row.sku, row]));
    expect(listed.get("501")).toMatchObject({ saleCents: null, seenOn: "2026-12-01" });
    expect(listed.has("504")).toBe(false);
    expect(await read("parkedStock")).toContainEqual(expect.objectContaining({ sku: "504" }));
  });
});
