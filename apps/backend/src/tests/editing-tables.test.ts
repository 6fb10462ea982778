import { coverageEndpoint } from "@wrs/schemas/admin/attention";
import * as content from "@wrs/schemas/admin/content";
import { listingCollection } from "@wrs/schemas/admin/listings";
import { reviewCollection } from "@wrs/schemas/admin/reviews";
import { stockCollection, storeCollection } from "@wrs/schemas/admin/stores";
import { familyCollection, keptByEndpoint } from "@wrs/schemas/admin/wines";
import { homeEndpoint } from "@wrs/schemas/content";
import { v7 } from "uuid";
import { expect, test, vi } from "vitest";
import { refusalOf, seen, startEditing } from "./helpers/editing";
import { code, importsOn } from "./helpers/imports";

const { backend, shelves, call, must, shopperSees } = await startEditing();
const { load } = importsOn(backend);
const { pairingCollection: pairings, curatedCollection: lists } = content;
const rowsOf = async (collection, query = {}) => (await must(collection.list, { query })).items;

test("the front page counts each province's priced wines with a barcode, and with a review", async () => {
  const counted = () =>
    vi.waitUntil(async () => {
      const { provinces, counting } = await must(coverageEndpoint, {});
      return !counting && provinces;
    }, 30_000);
  const rows = [
    `1,Test Alder,red,2021,${code(1)},30`,
    "2,Test Alder,red,2022,,10",
    "3,Test Birch,red,2022,,20",
  ];
  await load("prices", `sku,name,style,vintage,barcode,price\n${rows.join("\n")}\n`);
  expect(await counted()).toEqual([{ province: "BC", priced: 2, scannable: 1, reviewed: 0 }]);

  const reviews = "Test Birch,red,2019,88,Zed,Dry.\nTest Cedar,red,2019,93,Abe,Dry.\n";
  await load("reviews", `name,style,vintage,score,reviewer,text\n${reviews}`, {
    retailer: undefined,
  });
  expect(await counted()).toEqual([{ province: "BC", priced: 2, scannable: 1, reviewed: 1 }]);
}, 60_000);

test("tables sort by a column, both ways", async () => {
  await load("stores", "store,name,lat,lng\n10,Saint-Jérôme,45,-74\n9,CŒUR D’ALÈNE,45,-74\n");
  await load("stock", "store,sku,quantity\n10,3,7\n9,3,12\n");
  const cases = [
    [listingCollection, { sort: "price" }, "sku", ["2", "3", "1"]],
    [listingCollection, { sort: "wine", q: "test" }, "sku", ["1", "2", "3"]],
    [reviewCollection, { sort: "score" }, "score", [88, 93]],
    [reviewCollection, { sort: "reviewer", q: "test" }, "reviewer", ["Abe", "Zed"]],
    [storeCollection, { sort: "code" }, "code", ["9", "10"]],
    [stockCollection, { sort: "quantity", q: "birch" }, "quantity", [7, 12]],
    [familyCollection, { sort: "name" }, "name", ["Test Alder", "Test Birch", "Test Cedar"]],
  ];
  for (const [collection, query, field, expected] of cases) {
    const values = async (sort) =>
      (await rowsOf(collection, { ...query, sort })).map((row) => row[field]);
    expect(await values(query.sort)).toEqual(expected);
    expect(await values(`-${query.sort}`)).toEqual(expected.toReversed());
    for (const sort of collection.list.query.shape.sort.unwrap().options)
      expect(await rowsOf(collection, { ...query, sort })).toHaveLength(expected.length);
  }
});

test.each([
  ["saint jerome", ["10"]],
  ["JÉRÔME", ["10"]],
  ["coeur d'alene", ["9"]],
  ["[*]%x", []],
])("store search finds %s whatever its accents", async (q, codes) => {
  expect((await rowsOf(storeCollection, { q })).map((store) => store.code)).toEqual(codes);
});

test("forms refuse what imports reject", async () => {
  const store = { retailer: "bcliquor", code: "1", name: "Test", address: "", lat: 49 };
  const addStore = (lng, postalCode) =>
    refusalOf(call(storeCollection.add, { body: { ...store, lng, postalCode } }));
  expect(await addStore(123, "zzz")).toBe("invalid: lng, postalCode");
  expect(await addStore(-123, "v6b1a1")).toBe("accepted");
  expect(await rowsOf(storeCollection, { q: "v6b" })).toMatchObject([{ postalCode: "V6B 1A1" }]);
  const file = "store,name,lat,lng,postal_code\n2,Test,49,123,\n3,Test,49,-123,zzz\n";
  expect((await load("stores", file + "4,Test,49,-123,\n")).rejected).toHaveLength(2);

  const wine = { name: "Test Future", style: "red", vintage: 2099 } as const;
  expect(await refusalOf(call(familyCollection.add, { body: wine }))).toBe("invalid: vintage");
  const [review] = await rowsOf(reviewCollection);
  const body = { ...review, wineId: review.wine.id, publishedAt: "2072-01-01" };
  expect(await refusalOf(call(reviewCollection.save, { ...seen(review), body }))).toBe(
    "invalid: publishedAt",
  );
});

test("a new pairing reaches shoppers, and the table says which do", async () => {
  const { uuid } = await shelves.wine("Paired", { vintage: 2021 });
  const dishes = async () => (await shopperSees(uuid)).pairings.map(({ dish }) => dish);
  const ordered = async () =>
    (await rowsOf(pairings, { style: "red" })).filter(({ grape }) => !grape);
  const before = await dishes();
  await must(pairings.add, { body: { style: "red", dish: "Test stew", note: "Rich." } });
  expect(await dishes()).toEqual(["Test stew", ...before.slice(0, 3)]);

  const [stew] = await ordered();
  await must(pairings.save, { ...seen(stew), body: { ...stew, place: 99 } });
  expect(await dishes()).toEqual(before);
  const rows = await ordered();
  expect(rows.at(-1)).toMatchObject({ dish: "Test stew", place: rows.length, shown: false });
  expect(rows.filter(({ shown }) => shown).map(({ dish }) => dish)).toEqual(before);
});

test("Home has the curated lists that the table says, in its order", async () => {
  const [{ wine }] = await rowsOf(listingCollection);
  for (const [title, place] of Object.entries({ a: 1, b: 2, c: 3, d: 4, e: 5, f: 6, g: 2 }))
    await must(lists.add, { body: { kind: "occasion", title, wineIds: [wine.id], place } });
  const home = await must(homeEndpoint, { query: { province: "BC" } });
  const titles = (rows) => rows.map(({ title }) => title).join("");
  expect(titles(home.lists.filter(({ chosenBy }) => chosenBy === "editor"))).toBe("agbcde");
  expect(titles((await rowsOf(lists)).filter(({ shown }) => shown))).toBe("agbcde");
  expect(titles(await rowsOf(lists, { sort: "-title" }))).toBe("gfedcba");
});

test("an editor can learn which cellars and lists hold a wine, or one year of it", async () => {
  const older = await shelves.wine("Kept", { vintage: 2020 });
  const newer = await shelves.wine("Kept", { vintage: 2021 });
  const { id: userId } = await backend.signUp();
  const at = "2027-01-01T00:00:00.000Z";
  const entry = {
    userId,
    wineId: newer.id,
    quantity: 1,
    source: "store",
    createdAt: at,
    updatedAt: at,
  };
  await backend.db
    .insertInto("cellarEntries")
    .values([v7(), v7()].map((id) => ({ ...entry, id })))
    .execute();
  await must(lists.add, { body: { kind: "top_score", title: "Best", wineIds: [newer.uuid] } });

  const keptBy = (years) => must(keptByEndpoint, { params: { id: older.uuid }, query: { years } });
  expect(await keptBy("all")).toEqual({ cellars: 1, shoppingLists: 0, curatedLists: ["Best"] });
  expect(await keptBy("this")).toEqual({ cellars: 0, shoppingLists: 0, curatedLists: [] });
});
