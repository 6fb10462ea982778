import { randomUUID } from "node:crypto";
import { unwrap } from "@wrs/api-client/outcome";
import { completeGtin } from "@wrs/rules/barcode/gtin";
import { wineEndpoint, wineSchema } from "@wrs/schemas/wine";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { winesByBarcode, wineSummaries } from "@/controllers/wines/wines.controller";
import { startBackend, type Backend } from "./helpers/backend";
import { shelvesOf } from "./helpers/shelves";

let backend: Backend;
let add: ReturnType<typeof shelvesOf>;
beforeAll(async () => {
  backend = await startBackend({ at: "2027-01-06T20:00:00Z" });
  add = shelvesOf(backend);
});
afterAll(() => backend.stop());

let codesUsed = 0;
const newCode = () => completeGtin(String(952_200_000_000 + codesUsed++));
const scan = (gtin: string, province = "BC" as const) =>
  winesByBarcode(backend.services, gtin, province);
const ask = (id: string, province = "BC", gtin?: string) =>
  backend.call(wineEndpoint, { params: { id }, query: { province, gtin } });
const open = async (...args: Parameters<typeof ask>) =>
  wineSchema.parse(unwrap(await ask(...args)));

describe("which year a barcode opens", () => {
  test("the listed year opens with its price, and another year's review stays that year's", async () => {
    const gtin = newCode();
    const reviewed = await add.wine("Many Years", { vintage: 2017 }, gtin);
    const listed = await add.wine("Many Years", { vintage: 2022 }, gtin);
    await add.wine("Many Years", { vintage: 2024 }, gtin);
    await add.review(reviewed, 93);
    await add.listing(listed, "bcliquor", { gtin, priceCents: 2699 });

    expect(await scan(gtin)).toMatchObject([
      {
        vintage: 2022,
        price: { shownCents: 2699 },
        review: null,
        otherVintageReview: { vintage: 2017, score: 93 },
        guide: null,
        vintages: [
          { vintage: 2024, score: null },
          { vintage: 2022, score: null },
          { vintage: 2017, score: 93 },
        ],
      },
    ]);
    expect(await open(reviewed.uuid, "BC", gtin)).toMatchObject({
      review: { score: 93 },
      otherVintageReview: null,
      price: null,
      otherVintagePrice: { id: listed.uuid, vintage: 2022, price: { shownCents: 2699 } },
    });
  });

  test("a listing with no year opens as not stated, with the newest review", async () => {
    const gtin = newCode();
    await add.review(await add.wine("No Year", { vintage: 2018 }, gtin), 88);
    await add.review(await add.wine("No Year", { vintage: 2020 }, gtin), 86);
    await add.listing(await add.wine("No Year", {}, gtin), "bcliquor", { gtin });
    expect(await scan(gtin)).toMatchObject([
      { vintage: null, nonVintage: false, otherVintageReview: { vintage: 2020 } },
    ]);
  });

  test("an unlisted code opens the newest year that has it", async () => {
    const [gtin, newer] = [newCode(), newCode()];
    await add.wine("Unlisted", {}, gtin);
    await add.listing(await add.wine("Unlisted", { vintage: 2015 }, gtin), "bcliquor", {
      gtin,
      delistedOn: "2027-01-02",
    });
    await add.wine("Unlisted", { vintage: 2019 }, gtin);
    await add.wine("Unlisted", { vintage: 2023 }, newer);
    expect(await scan(gtin)).toMatchObject([{ vintage: 2019, price: null, barcodes: [gtin] }]);
  });

  test("several families are all offered, those with a price first", async () => {
    const gtin = newCode();
    await add.wine("Twins", { style: "red" }, gtin);
    await add.listing(await add.wine("Twins", { style: "white" }, gtin), "bcliquor", { gtin });
    expect((await scan(gtin)).map(({ style }) => style)).toEqual(["white", "red"]);
  });

  test("each of a listing's codes opens that listing", async () => {
    const [bottle, magnum, oldMagnum] = [newCode(), newCode(), newCode()];
    const wine = await add.wine("Sizes", { vintage: 2021 }, bottle, magnum, oldMagnum);
    await add.listing(wine, "bcliquor", { gtin: bottle });
    await add.listing(wine, "bcliquor", { gtin: magnum, otherGtins: oldMagnum, sizeMl: 1500 });
    expect((await scan(oldMagnum))[0].price?.sizeMl).toBe(1500);
    expect((await open(wine.uuid, "BC", magnum.slice(1))).price?.sizeMl).toBe(1500);
    expect((await open(wine.uuid)).price?.sizeMl).toBe(750);
  });
});

describe("a wine by id", () => {
  test("the newest published review leads, and drafts stay hidden", async () => {
    const wine = await add.wine("Reviewed", { vintage: 2020 });
    await add.review(wine, 90, { publishedAt: "2026-05-01" });
    await add.review(wine, 95, { publishedAt: "2024-05-01" });
    await add.review(wine, 85);
    await add.review(wine, 99, { publishedAt: "2026-12-01", state: "draft" });
    const { review, otherReviews, vintages } = await open(wine.uuid);
    expect([review, ...otherReviews].map((each) => each?.score)).toEqual([90, 95, 85]);
    expect(vintages[0].score).toBe(90);
  });

  test("with no review it has a guide, and with no price it says whether the province has any", async () => {
    const wine = await add.wine("Bare");
    await add.listing(await add.wine("Neighbour"), "saq");
    expect(await open(wine.uuid, "qc")).toMatchObject({
      price: null,
      provinceHasPrices: true,
      guide: {},
    });
    expect(await open(wine.uuid, "NU")).toMatchObject({ price: null, provinceHasPrices: false });
  });

  test("an id from before a merge still opens", async () => {
    const wine = await add.wine("Merged");
    const uuid = randomUUID();
    await backend.db.insertInto("formerWineIds").values({ uuid, wineId: wine.id }).execute();
    expect((await open(uuid)).id).toBe(wine.uuid);
  });

  test("bad input is refused with a reason", async () => {
    const { uuid } = await add.wine("Refusals");
    await expect(open(randomUUID())).rejects.toThrow("We couldn't find that wine.");
    await expect(open(uuid, "XX")).rejects.toThrow("Choose a province");
    await expect(open(uuid, "BC", "abc")).rejects.toThrow("only digits");
  });
});

test("summaries keep their order, and never borrow another year's score or price", async () => {
  const older = await add.wine("Rows", { vintage: 2019 });
  const newer = await add.wine("Rows", { vintage: 2021 });
  await add.review(older, 91);
  await add.listing(newer, "lcbo", { priceCents: 1995 });
  const gone = Array.from({ length: 40_000 }, (_, place) => 1_000_000 + place);
  expect(await wineSummaries(backend.services, [newer.id, ...gone, older.id], "ON")).toMatchObject([
    { id: newer.uuid, score: null, price: { retailer: "LCBO", shownCents: 1995 } },
    { id: older.uuid, score: 91, price: null },
  ]);
});
