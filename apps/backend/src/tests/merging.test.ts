import { curatedCollection } from "@wrs/schemas/admin/content";
import {
  familyNamingsEndpoint,
  mergeFamiliesEndpoint,
  splitFamilyEndpoint,
} from "@wrs/schemas/admin/duplicates";
import { stockCollection, storeCollection } from "@wrs/schemas/admin/stores";
import { listItemId } from "@wrs/schemas/shopping-list";
import fc from "fast-check";
import { sql } from "kysely";
import { v7 } from "uuid";
import { expect, test } from "vitest";
import type { EnsuredWine } from "@/catalogue/add-wines";
import { WINE_HOLDERS } from "@/catalogue/wine-holders";
import { retailerFor } from "@/imports/retailer";
import { refusalOf, startEditing } from "./helpers/editing";
import { code, importsOn } from "./helpers/imports";
import { joinsOf } from "./helpers/joins";

const { backend, shelves, call, must, shopperSees } = await startEditing();
const { db } = backend;
const TABLES = Object.keys(WINE_HOLDERS);

const joins = joinsOf(backend);

const merge = (gone: EnsuredWine, kept: EnsuredWine, confirmed = false) =>
  refusalOf(
    call(mergeFamiliesEndpoint, {
      params: { id: gone.uuid },
      body: { intoId: kept.uuid, confirmed },
    }),
  );
const split = ({ uuid }: EnsuredWine, ...namingIds: number[]) =>
  call(splitFamilyEndpoint, { params: { id: uuid }, body: { namingIds } });
const namingsOf = async ({ uuid }: EnsuredWine) =>
  (await must(familyNamingsEndpoint, { params: { id: uuid } })).items;

/** Every row that the wines hold, and the name that each opens under. */
async function holdings(wines: EnsuredWine[]) {
  const held = [];
  for (const { id, uuid } of wines) {
    const { name, region, vintages, barcodes } = await shopperSees(uuid);
    const rows = {};
    for (const table of TABLES.filter((name) => name !== "mergeTrail")) {
      const found = await sql`select * from ${sql.table(table)} where "wineId" = ${id}`.execute(db);
      rows[table] = found.rows
        .filter((row) => !row.deletedAt)
        .map(({ namingId, revision, keptWine, checkAt, changes, ...row }) => JSON.stringify(row))
        .sort();
    }
    held.push({ name, region, vintages, barcodes, rows });
  }
  return held;
}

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
  for (const { id: wineId, uuid } of wines) {
    const mine = { id: v7(), userId, wineId, createdAt };
    await db.insertInto("likes").values({ userId, wineId, createdAt }).execute();
    await db
      .insertInto("scanChoices")
      .values({ id: v7(), gtin: "09520000009996", wineId, chosenAt: createdAt })
      .execute();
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
      .values({ ...mine, ...synced, id: listItemId(listId, uuid), listId, quantity: 2 })
      .execute();
  }
}

test("a merge knows every table that holds a wine", async () => {
  const holding = (await db.introspection.getTables())
    .filter(({ columns }) => columns.some(({ name }) => name === "wineId"))
    .map(({ name }) => name)
    // An undo follows merges by itself.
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

  const { storeId } = await db.selectFrom("stock").select("storeId").executeTakeFirstOrThrow();
  await db
    .insertInto("stock")
    .values({ wineId: kept.id, storeId, sku: "7", quantity: 40, updatedAt: "2027-01-05" })
    .execute();

  expect(await merge(gone, kept)).toBe("accepted");

  const counts: Record<string, number> = {};
  for (const table of TABLES.filter((name) => name !== "mergeTrail")) {
    const { rows } =
      await sql`select 1 from ${sql.table(table)} where "wineId" = ${kept.id}`.execute(db);
    counts[table] = rows.length;
  }
  expect(counts).toEqual({
    ...{ reviews: 2, listings: 2, labels: 2, barcodes: 2, stock: 1, curatedWines: 2 },
    ...{ likes: 2, alerts: 2, submissions: 3, cellarEntries: 3, listItems: 2, formerWineIds: 1 },
    scanChoices: 3,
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

test("a merge across colours or countries needs confirming", async () => {
  const red = await shelves.wine("Twin Peak", { country: "Italy" });
  const white = await shelves.wine("Twin Peak", { style: "white" });
  const abroad = await shelves.wine("Twin Peaks", { country: "Chile" });
  expect([await merge(white, red), await merge(abroad, red)]).toEqual(
    Array(2).fill("conflict: confirmed"),
  );
  expect(await merge(await shelves.wine("Twin Pk", { country: "Italie" }), red)).toBe("accepted");
  expect(await merge(white, red, true)).toBe("accepted");
  expect(await shopperSees(white.uuid)).toMatchObject({ style: "red", name: "Twin Peak" });
});

test.each(["merged", "kept"])("splitting out the %s side puts everything back", async (side) => {
  const [shared, own] =
    side === "kept" ? ["09520000000103", "09520000000110"] : ["09520000000127", "09520000000134"];
  const kept = await shelves.wine(`Vale ${side}`, { vintage: 2020 }, shared);
  const gone = await shelves.wine(`Dale ${side}`, { vintage: 2020, region: "Dales" }, shared, own);
  const older = await shelves.wine(`Dale ${side}`, { vintage: 2015 });
  const place = { code: side, name: "Main", lat: 49, lng: -123, address: "", postalCode: "" };
  const store = await must(storeCollection.add, { body: { ...place, retailer: "bcliquor" } });
  const { id: storeId } = await db
    .selectFrom("stores")
    .select("id")
    .where("uuid", "=", store.id)
    .executeTakeFirstOrThrow();
  const wines = [kept, gone, older];
  for (const wine of wines) {
    const sku = `${side} ${wine.id}`;
    await shelves.review(wine, 90);
    await shelves.listing(wine, "bcliquor", { sku });
    await db
      .insertInto("stock")
      .values({ wineId: wine.id, storeId, sku, quantity: 3, updatedAt: "2027-01-06" })
      .execute();
    await db
      .insertInto("labels")
      .values({ uuid: v7(), wineId: wine.id, photoKey: v7(), digest: v7() })
      .execute();
  }
  await must(curatedCollection.add, {
    body: { kind: "occasion", title: "Gifts", wineIds: [gone.uuid] },
  });
  for (const some of [[gone], [kept], wines]) await addShopperRows(some);
  // Of two alerts for one year, a merge keeps one.
  await db.deleteFrom("alerts").where("wineId", "=", kept.id).execute();
  const before = await holdings(wines);

  expect(await merge(gone, kept)).toBe("accepted");
  const chosen = (await namingsOf(kept)).find(({ title }) =>
    title.includes(side === "kept" ? "Vale" : "Dale"),
  );
  const made = await split(kept, chosen.id);

  expect(made).toMatchObject({ data: { id: side === "kept" ? kept.uuid : gone.uuid } });
  expect(await holdings(wines)).toEqual(before);
});

test("merges in any order can be split in any order", async () => {
  let round = 0;
  const order = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
  const years = fc.array(fc.integer({ min: 2019, max: 2020 }), { minLength: 4, maxLength: 4 });
  const property = fc.asyncProperty(
    order,
    order,
    years,
    fc.array(fc.nat(), { minLength: 3 }),
    async (merging, splitting, vintages, targets) => {
      const wines = [];
      const namingIds = [];
      for (const [index, vintage] of vintages.entries()) {
        const name = `Lot ${round++}${"abcd"[index]}`;
        const wine = await shelves.wine(name, { vintage, producer: "" });
        await db.deleteFrom("namings").where("familyId", "=", wine.familyId).execute();
        await db
          .updateTable("families")
          .set({ namedByEditor: 0 })
          .where("id", "=", wine.familyId)
          .execute();
        namingIds.push(await joins.naming(wine, "lcbo", name));
        await shelves.listing(wine, "lcbo", { namingId: namingIds[index] });
        wines.push(wine);
      }
      const before = await holdings(wines);
      for (const [step, index] of merging.slice(0, 3).entries()) {
        const later = merging.slice(step + 1);
        await merge(wines[index], wines[later[targets[step] % later.length]]);
      }
      for (const index of splitting.slice(0, 3))
        expect((await split(wines[index], namingIds[index])).ok).toBe(true);
      expect(await holdings(wines)).toEqual(before);
    },
  );
  await fc.assert(property, { seed: 14, numRuns: 8, endOnFailure: true });
});

test("a join that an import made is split with its listings and barcodes, and stays apart", async () => {
  const gtin = "09520000000141";
  const wine = await shelves.wine("Crest Malbec", { producer: "" }, gtin);
  const reviewed = await shelves.wine("Crest Malbec", { producer: "", vintage: 2018 });
  await db.deleteFrom("namings").where("familyId", "=", wine.familyId).execute();
  const own = await joins.naming(wine, "bcliquor", "Crest Malbec");
  const joined = await joins.naming(wine, "lcbo", "Crest Malbec Reserva");
  const critics = await joins.naming(wine, null, "Crest Reserva");
  await shelves.listing(wine, "bcliquor", { namingId: own, gtin });
  await shelves.listing(wine, "lcbo", { namingId: joined, priceCents: 4500 });
  await shelves.review(reviewed, 94, { namingId: critics });

  expect(await refusalOf(split(wine, own, joined, critics))).toBe("conflict");
  const { data } = await split(wine, joined, critics);
  expect(await refusalOf(split(wine, joined))).toBe("conflict");

  expect(await shopperSees(wine.uuid)).toMatchObject({
    barcodes: [gtin],
    price: { shownCents: 1999 },
    vintages: [{ vintage: null }],
    otherVintageReview: null,
  });
  expect(data.id).toBe(reviewed.uuid);
  expect(await shopperSees(data.id)).toMatchObject({
    name: "Crest Malbec Reserva",
    barcodes: [],
    review: { score: 94 },
  });
  expect(
    (await namingsOf(reviewed)).map(({ source, sightings }) => [source, sightings[0].priceCents]),
  ).toEqual([
    ["LCBO", 4500],
    ["Reviews", null],
  ]);
  const pairs = db.selectFrom("likelyPairs").select("apart").where("familyId", "=", wine.familyId);
  expect(await pairs.execute()).toEqual([{ apart: 1 }]);
});

test.each([false, true])(
  "an import can still be undone after a merge (split again: %s)",
  async (again) => {
    const { load, undoLast, scan } = importsOn(backend);
    const [base, maker] = again ? [700, "Quince"] : [800, "Medlar"];
    const list = (price: number, more = "") =>
      `sku,name,style,price,barcode\n${base},${maker} Merlot,red,20,${code(base)}\n` +
      `${base + 1},Old ${maker} Barbera,red,${price},${code(base + 1)}${more}`;
    await load("prices", list(30));
    await load("prices", list(33, `|${code(base + 2)}`), { asOf: "2027-01-06" });
    const [[kept], [gone]] = [await scan(base), await scan(base + 1)];
    await must(mergeFamiliesEndpoint, { params: { id: gone.id }, body: { intoId: kept.id } });
    if (again)
      await split(
        { uuid: kept.id },
        (await namingsOf({ uuid: kept.id })).find(({ title }) => /Barbera/.test(title)).id,
      );

    await undoLast();
    expect(await scan(base + 1)).toMatchObject([
      { id: again ? gone.id : kept.id, price: { shownCents: 3000 } },
    ]);
    expect(await scan(base + 2)).toEqual([]);
  },
);

test("the next import leaves a split as it is", async () => {
  const { load, scan } = importsOn(backend);
  const retailer = await retailerFor(backend.services, "prices", "lcbo");
  const row = (name: string, price: number, barcode = "") =>
    `sku,name,style,size_ml,price,barcode\n900,${name},red,750,${price},${barcode}`;
  const loadBoth = async (price: number) => {
    await load("prices", row("Yarrowby Knoll Pinot Noir", price, code(900)));
    await load("prices", row("Yarrowby Knoll Pinot Noir VQA", price), { retailer });
    const [{ id }] = await scan(900);
    return { wine: { uuid: id }, namings: await namingsOf({ uuid: id }) };
  };
  const { wine, namings } = await loadBoth(25);
  const { data } = await split(wine, namings.find(({ source }) => source === "LCBO").id);

  expect((await loadBoth(26)).namings).toMatchObject([{ sightings: [{ priceCents: 2600 }] }]);
  expect(await namingsOf({ uuid: data.id })).toMatchObject([
    { source: "LCBO", sightings: [{ priceCents: 2600 }] },
  ]);
});
