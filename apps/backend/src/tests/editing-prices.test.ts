import { attentionEndpoint } from "@wrs/schemas/admin/attention";
import { listingCollection as listings } from "@wrs/schemas/admin/listings";
import { retailerCollection, rulesCollection as rules } from "@wrs/schemas/admin/retailers";
import { stockCollection as stock, storeCollection } from "@wrs/schemas/admin/stores";
import { priceComparisonEndpoint } from "@wrs/schemas/price";
import { searchEndpoint } from "@wrs/schemas/search";
import { expect, test } from "vitest";
import { refusalOf, seen, startEditing } from "./helpers/editing";

const { backend, shelves, call, must, shopperSees } = await startEditing();
const retailer = "bcliquor";

async function newListing(sku: string, terms = {}) {
  const { uuid: wineId } = await shelves.wine(`Wine ${sku}`, { vintage: 2021 });
  const body = { wineId, priceCents: 1999, sizeMl: 750 };
  await must(listings.add, { body: { ...body, retailer, sku, ...terms } });
  const stored = async () => (await must(listings.list, { query: { q: sku } })).items[0];
  return { wineId, body, stored };
}

test("a new amount is dated today and joins the history; other changes keep the date", async () => {
  const { wineId, body, stored } = await newListing("a/1:b", { seenOn: "2026-12-20" });
  await must(listings.save, { ...seen(await stored()), body: { ...body, sizeMl: 375 } });
  expect((await shopperSees(wineId)).price).toMatchObject({ asOf: "2026-12-20", sizeMl: 375 });

  const sale = { saleCents: 1699, validTo: "2027-01-06", barcode: "952 0000 00004 2" };
  await must(listings.save, { ...seen(await stored()), body: { ...body, ...sale } });
  expect(await shopperSees(wineId)).toMatchObject({
    barcodes: ["09520000000042"],
    price: { shownCents: 1699, regularCents: 1999, asOf: "2027-01-06" },
  });
  const { history } = await must(priceComparisonEndpoint, {
    params: { id: wineId },
    query: { province: "BC" },
  });
  expect(history.map(({ cents }) => cents)).toEqual([1999, 1699]);
  expect((await must(listings.list, { query: { show: "offers" } })).items).toHaveLength(1);
});

test.each([
  ["saleCents", { saleCents: 1999 }],
  ["priceCents", { priceCents: 0 }],
  ["validTo", { validFrom: "2027-02-01", validTo: "2027-01-31" }],
  ["seenOn", { seenOn: "2027-01-07" }],
  ["barcode", { barcode: "9520000000043" }],
])("a bad %s is refused beside its field", async (field, terms) => {
  const { body, stored } = await newListing(field);
  const saving = call(listings.save, { ...seen(await stored()), body: { ...body, ...terms } });
  expect(await refusalOf(saving)).toBe(`invalid: ${field}`);
  expect((await stored()).version).toBe(1);
});

test("a stale price is on the front page until it is delisted", async () => {
  const { wineId, body, stored } = await newListing("old", { seenOn: "2026-11-21" });
  await newListing("fresh", { seenOn: "2026-11-22" });
  expect((await must(attentionEndpoint, {})).stalePrices).toMatchObject([
    { retailer, prices: 1, oldest: "2026-11-21" },
  ]);
  const stale = await must(listings.list, { query: { retailer, show: "stale" } });
  expect(stale.items).toMatchObject([{ sku: "old" }]);

  await must(listings.save, { ...seen(await stored()), body: { ...body, delisted: true } });
  expect((await must(attentionEndpoint, {})).stalePrices).toEqual([]);
  expect((await shopperSees(wineId)).price).toBeNull();
});

test("a store's count is not overwritten unseen, and follows its SKU to another vintage", async () => {
  const { wineId, body, stored } = await newListing("counted");
  const place = { code: "1", name: "Main", lat: 49, lng: -123, address: "", postalCode: "" };
  const store = await must(storeCollection.add, { body: { ...place, retailer } });
  const count = { wineId, storeId: store.id, quantity: 3 };
  await must(stock.add, { body: count });
  expect(await refusalOf(call(stock.add, { body: count }))).toBe("conflict: storeId");

  await backend.db.updateTable("stock").set({ sku: "counted" }).execute();
  const [opened] = (await must(stock.list, { query: { wineId } })).items;
  const recount = { ...seen(opened), body: { quantity: 5 } };
  backend.setTime("2027-01-06T20:01:00Z");
  await must(stock.save, recount);
  expect(await refusalOf(call(stock.save, recount))).toBe("conflict");

  const { uuid } = await shelves.wine("Wine counted", { vintage: 2022 });
  await must(listings.save, { ...seen(await stored()), body: { ...body, wineId: uuid } });
  const counts = async () => (await must(stock.list, { query: { wineId } })).items;
  expect(await counts()).toMatchObject([{ wine: { id: uuid }, quantity: 5 }]);

  // Where it meets an editor's count, the newer stands alone.
  backend.setTime("2027-01-06T20:02:00Z");
  await must(stock.add, { body: count });
  await must(listings.save, { ...seen(await stored()), body });
  expect(await counts()).toMatchObject([{ wine: { id: wineId }, quantity: 3 }]);
});

test("rules apply from their first day, and the earliest stay", async () => {
  const { wineId } = await newListing("taxed");
  const sets = async () => (await must(rules.list, { query: { retailer } })).items;
  const [first] = await sets();
  const body = { ...first, effectiveFrom: "2027-01-07", taxes: [{ name: "GST", percent: 5 }] };
  const lost = call(rules.add, { body: { ...body, timeZone: "Pacific" } });
  expect(await refusalOf(lost)).toBe("invalid: timeZone");
  await must(rules.add, { body });
  expect(await refusalOf(call(rules.add, { body }))).toBe("conflict: effectiveFrom");

  expect((await shopperSees(wineId)).price?.tillCents).toBe(2309);
  backend.setTime("2027-01-07T20:00:00Z");
  expect((await shopperSees(wineId)).price?.tillCents).toBe(2109);
  expect((await sets()).map(({ inForce }) => inForce)).toEqual([true, false]);
  expect(await refusalOf(call(rules.remove, seen(first)))).toBe("conflict");
  await must(rules.remove, seen((await sets())[0]));
  expect((await shopperSees(wineId)).price?.tillCents).toBe(2309);
});

test("a retailer can be deleted only while it has no prices", async () => {
  const { id } = await must(retailerCollection.add, {
    body: { slug: "test-shop", name: "Test Shop", province: "AB" },
  });
  const { stored } = await newListing("private", { retailer: id });
  const shop = seen({ id, version: 1 });
  expect(await refusalOf(call(retailerCollection.remove, shop))).toBe("conflict");
  await must(listings.remove, seen(await stored()));
  expect(await refusalOf(call(retailerCollection.remove, shop))).toBe("accepted");
});

test("deleting a store takes its counts out of search, unless it has changed unseen", async () => {
  const { wineId } = await newListing("closing");
  const place = { code: "9", name: "Closing", lat: 49, lng: -123, address: "", postalCode: "" };
  const { id } = await must(storeCollection.add, { body: { ...place, retailer } });
  await must(stock.add, { body: { wineId, storeId: id, quantity: 3 } });
  const query = { q: "closing", province: "BC", inStock: true };
  expect((await must(searchEndpoint, { query })).items).toMatchObject([{ id: wineId }]);

  expect(await refusalOf(call(storeCollection.remove, seen({ id, version: 2 })))).toBe("conflict");
  await must(storeCollection.remove, seen({ id, version: 1 }));
  expect((await must(searchEndpoint, { query })).items).toEqual([]);
  expect((await must(stock.list, { query: { wineId } })).items).toEqual([]);
});
