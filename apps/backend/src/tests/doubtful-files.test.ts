import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { heldRows } from "@/controllers/imports/held-rows.controller";
import { releaseHeldRows } from "@/imports/release";
import { JOBS } from "@/jobs";
import { startBackend, type Backend } from "./helpers/backend";
import { code, importsOn, priceList } from "./helpers/imports";

let backend: Backend;
let load, scan, undoLast;
const priceOf = async (number) => (await scan(number))[0]?.price?.shownCents;
const all = (table) => backend.db.selectFrom(table).selectAll().execute();

beforeEach(async () => {
  backend = await startBackend({ at: "2027-01-06T20:00:00Z" });
  ({ load, scan, undoLast } = importsOn(backend));
});
afterEach(() => backend.stop());

it("holds a complete list that leaves a retailer over 5% short of its recent highest count", async () => {
  const complete = (rows, options = {}) =>
    load("prices", priceList(rows), { complete: true, ...options });
  await complete(100);
  await expect(complete(94)).rejects.toThrow("6 listings");
  expect(await complete(96)).toMatchObject({ delisted: 4 });
  await expect(complete(93)).rejects.toThrow("100");
  await complete(80, { confirmDelisting: true });
  expect(await complete(77)).toMatchObject({ delisted: 3 });
  await expect(complete(74)).rejects.toThrow("80");
  backend.setTime("2027-02-10T20:00:00Z");
  expect(await complete(74)).toMatchObject({ delisted: 3 });
});

describe("unlikely prices", () => {
  const file = (price, sale) =>
    `sku,name,style,barcode,price,sale_price\n1,Test Wine,red,${code(1)},${price},${sale}\n`;

  it("holds a sale at a tenth of the price, until it is released", async () => {
    await load("prices", file(24.99, ""));
    expect(await load("prices", file(24.99, "0.20"))).toMatchObject({ held: 1 });
    expect(await priceOf(1)).toBe(2499);
    const { items } = await heldRows(backend.services, "price_jump");
    expect(items).toMatchObject([{ saleCents: 20 }]);
    await releaseHeldRows(backend.services, [items[0].id], "command");
    expect(await load("prices", file(24.99, "0.20"))).toMatchObject({ held: 0, unchanged: 1 });
  });

  it.each([
    ["a sale", file(24.99, 2.29), 1],
    ["a price under a dollar", file(0.45, ""), 1],
    ["cents that are read as dollars", priceList(5, 1995), 5],
  ])("holds %s of a wine that is new", async (_, list, held) => {
    expect(await load("prices", list)).toMatchObject({ held, created: 0 });
  });

  it("refuses dollars that a saved mapping reads as cents", async () => {
    const mapping = { columns: { price: { from: "price", cents: true } } };
    await load("prices", priceList(1, 1999), { mapping });
    await expect(load("prices", priceList(4, 145))).rejects.toThrow("as cents");
    expect(await all("listings")).toMatchObject([{ priceCents: 1999 }]);
  });
});

describe("dates still to come", () => {
  async function at(instant) {
    backend.setTime(instant);
    await JOBS.find(({ name }) => name === "due-prices").run(backend.services);
  }

  it("gives a list effect on its day, and lets real lists through until then", async () => {
    await load("prices", priceList(3, 20));
    const february = { asOf: "2027-02-01", complete: true };
    const list = `${priceList(1, 25)}2,Test Wine 2,red,,soon\n4,Test Wine 4,red,${code(4)},40\n`;
    await expect(load("prices", list, february)).rejects.toThrow("1 listing");
    await load("prices", list, { ...february, confirmDelisting: true });
    expect([await priceOf(1), await priceOf(4)]).toEqual([2000, undefined]);
    await load("prices", priceList(3, 22), { asOf: "2027-01-06" });

    await at("2027-02-01T06:59:00Z");
    expect(await Promise.all([1, 2, 3].map(priceOf))).toEqual([2200, 2200, 2200]);
    await at("2027-02-01T08:00:00Z");
    expect(await Promise.all([1, 2, 3, 4].map(priceOf))).toEqual([2500, 2200, undefined, 4000]);
    await undoLast();
    await at("2027-02-01T09:00:00Z");
    expect(await priceOf(1)).toBe(2200);
  });

  it("takes today's and next month's price from one file, and can be undone before the day", async () => {
    const rows = ["20,2027-01-01", "25,2027-02-01", "26,2027-02-01", "30,2072-02-01"];
    const file = `sku,name,style,barcode,price,price_starts\n${rows.map((row) => `1,Test,red,${code(1)},${row}\n`).join("")}`;
    const result = await load("prices", file);
    expect(result).toMatchObject({ created: 1, upcoming: 1, rejected: [{ line: 4 }, { line: 5 }] });
    await undoLast();
    expect(await all("upcomingPrices")).toEqual([]);
    await load("prices", file);
    await at("2027-02-01T20:00:00Z");
    expect(await priceOf(1)).toBe(2500);
  });

  it("rejects a review from the future", async () => {
    const file = "name,style,score,reviewer,text,published\nTest,red,90,A,Plum.,2072-01-05\n";
    expect((await load("reviews", file)).rejected[0].reason).toContain("still to come");
  });
});

it("lets the newer of a hand-entered and an imported count stand alone", async () => {
  await load("stores", "store,name,lat,lng\n1,Test Shop,49.2,-123.1\n");
  await load("prices", priceList(1));
  const [[wine], [store]] = [await all("wines"), await all("stores")];
  const byHand = {
    wineId: wine.id,
    storeId: store.id,
    quantity: 12,
    updatedAt: "2027-01-04T12:00:00.000Z",
  };
  await backend.db.insertInto("stock").values(byHand).execute();
  const counts = async () => (await all("stock")).map(({ quantity }) => quantity);

  await load("stock", "store,sku,quantity,updated\n1,1,3,2027-01-03\n");
  expect(await counts()).toEqual([12]);
  await load("stock", "store,sku,quantity,updated\n1,1,0,2027-01-05\n");
  expect(await counts()).toEqual([0]);
  await undoLast();
  expect(await counts()).toEqual([12]);
  await load("stock", "store,sku,quantity\n1,2,5\n", { complete: true, confirmDelisting: true });
  expect(await counts()).toEqual([0]);
});
