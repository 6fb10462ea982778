import { curatedCollection } from "@wrs/schemas/admin/content";
import {
  dismissDuplicateEndpoint,
  duplicatesEndpoint,
  mergeFamiliesEndpoint,
} from "@wrs/schemas/admin/duplicates";
import { stockCollection, storeCollection } from "@wrs/schemas/admin/stores";
import { sql } from "kysely";
import { v7 } from "uuid";
import { expect, test } from "vitest";
import type { EnsuredWine } from "@/catalogue/add-wines";
import { WINE_HOLDERS } from "@/catalogue/wine-holders";
import { examineNewFamilies } from "@/controllers/admin/duplicates.controller";
import { refusalOf, startEditing } from "./helpers/editing";

const { backend, shelves, call, must, shopperSees } = await startEditing();
const { db } = backend;
const TABLES = Object.keys(WINE_HOLDERS);

const merge = (gone: EnsuredWine, kept: EnsuredWine) =>
  refusalOf(
    call(mergeFamiliesEndpoint, { params: { id: gone.uuid }, body: { intoId: kept.uuid } }),
  );

/** One shopper's like, alert, cellar entry, list item and submission for each wine. */
async function addShopperRows(wines: EnsuredWine[]) {
  const { id: userId } = await backend.signUp();
  const createdAt = "2027-01-01T00:00:00.000Z";
  const synced = { userId, createdAt, updatedAt: createdAt };
  const listId = v7();
  await db
    .insertInto("shoppingLists")
    .values({ ...synced, id: listId, name: "Party" })
    .execute();
  for (const { id: wineId } of wines) {
    const mine = { id: v7(), userId, wineId, createdAt };
    await db.insertInto("likes").values({ userId, wineId, createdAt }).execute();
    await db
      .insertInto("alerts")
      .values({ ...mine, kind: "new_vintage" })
      .execute();
    await db
      .insertInto("submissions")
      .values({ ...mine, name: "Sent", producer: "" })
      .execute();
    await db
      .insertInto("cellarEntries")
      .values({ ...mine, ...synced, quantity: 1, source: "store" })
      .execute();
    await db
      .insertInto("listItems")
      .values({ ...mine, ...synced, listId, quantity: 1 })
      .execute();
  }
}

test("a merge knows every table that holds a wine", async () => {
  const holding = (await db.introspection.getTables())
    .filter(({ columns }) => columns.some(({ name }) => name === "wineId"))
    .map(({ name }) => name)
    // A merge ends the chance to undo an import.
    .filter((name) => !name.startsWith("undo"));
  expect(holding.sort()).toEqual(TABLES.toSorted());
});

test("a merge loses nothing, and each year stays its own", async () => {
  const shared = "09520000000066";
  const kept = await shelves.wine("Hill Merlot", { vintage: 2020 }, shared);
  const gone = await shelves.wine(
    "Hil Merlot",
    { vintage: 2020, region: "Hills" },
    shared,
    "09520000000073",
  );
  const older = await shelves.wine("Hil Merlot", { vintage: 2015 });
  const place = { code: "1", name: "Main", lat: 49, lng: -123, address: "", postalCode: "" };
  const store = await must(storeCollection.add, { body: { ...place, retailer: "bcliquor" } });
  for (const [index, wine] of [kept, gone, older].entries()) {
    await shelves.review(wine, 90 + index);
    await shelves.listing(wine, "bcliquor");
    await db
      .insertInto("labels")
      .values({ uuid: v7(), wineId: wine.id, photoKey: v7(), digest: v7() })
      .execute();
    backend.setTime(`2027-01-06T21:0${index}:00Z`);
    await must(stockCollection.add, {
      body: { wineId: wine.uuid, storeId: store.id, quantity: index },
    });
  }
  for (const wines of [[gone], [gone, kept]]) {
    await addShopperRows(wines);
    const wineIds = wines.map(({ uuid }) => uuid);
    await must(curatedCollection.add, { body: { kind: "occasion", title: "Gifts", wineIds } });
  }

  expect(await merge(gone, kept)).toBe("accepted");

  const counts: Record<string, number> = {};
  for (const table of TABLES) {
    const { rows } =
      await sql`select 1 from ${sql.table(table)} where "wineId" = ${kept.id}`.execute(db);
    counts[table] = rows.length;
  }
  expect(counts).toEqual({
    ...{ reviews: 2, listings: 2, labels: 2, barcodes: 2, stock: 1, curatedWines: 2 },
    ...{ likes: 2, alerts: 2, submissions: 3, cellarEntries: 3, listItems: 3, formerWineIds: 1 },
  });
  const { items } = await must(stockCollection.list, { query: { wineId: kept.uuid } });
  expect(items.map(({ quantity }) => quantity)).toEqual([1, 2]);
  expect(await shopperSees(gone.uuid)).toMatchObject({ id: kept.uuid, region: "Hills" });
  expect(await shopperSees(older.uuid)).toMatchObject({
    name: "Hill Merlot",
    review: { score: 92, vintage: 2015 },
  });
  expect((await shelves.wine("Hil Merlot", { vintage: 2020 })).id).toBe(kept.id);
  expect(await merge(gone, kept)).toBe("conflict: intoId");
});

test("a sample is never merged with a real wine", async () => {
  const sample = await shelves.wine("Invented", { sample: 1 });
  expect(await merge(sample, await shelves.wine("Real"))).toBe("invalid: intoId");
});

test("near names and shared barcodes are suggested once, and stay dismissed", async () => {
  await shelves.wine("Pinot Noir", { producer: "Heron's Gate Estate Winery" });
  await shelves.wine("Heron Gate Pinot Noir VQA", { producer: "" });
  await shelves.wine("Heron Gate Pinot Noir Reserve", { producer: "" });
  await shelves.wine("Night Owl", {}, "09520000000080");
  await shelves.wine("NT OWL RED", {}, "09520000000080");
  const suggested = async () => {
    await examineNewFamilies(backend.services);
    return (await must(duplicatesEndpoint, { query: {} })).items;
  };
  const pairs = await suggested();
  expect(pairs.map(({ one, other }) => [one.name, other.name])).toEqual([
    ["Pinot Noir", "Heron Gate Pinot Noir VQA"],
    ["Night Owl", "NT OWL RED"],
  ]);
  await must(dismissDuplicateEndpoint, { params: { id: pairs[0].id } });
  expect(await suggested()).toEqual([pairs[1]]);
});
