import { listingCollection } from "@wrs/schemas/admin/listings";
import { alertsEndpoint } from "@wrs/schemas/alert";
import { v7 } from "uuid";
import { expect, test } from "vitest";
import { provinceRules } from "@/catalogue/province-rules";
import { retailerClock } from "@/catalogue/retailers";
import { changeRows } from "@/catalogue/writes";
import { importRetailer } from "@/imports/retailer";
import { refreshSearch } from "@/search/refresh";
import { refusalOf, startEditing } from "./helpers/editing";

const { backend, shelves, call, must } = await startEditing();
const { db, services } = backend;

test("a retailer keeps the clock of the rules in force, not of its province or of rules to come", async () => {
  const { id: retailerId } = await importRetailer(services, "nulc");
  const zones = { "2026-01-01": "America/Cambridge_Bay", "2099-01-01": "Asia/Tokyo" };
  for (const [effectiveFrom, timeZone] of Object.entries(zones)) {
    const rules = JSON.stringify({ ...provinceRules("NU"), timeZone });
    await db.insertInto("retailerRules").values({ retailerId, effectiveFrom, rules }).execute();
  }
  expect((await importRetailer(services, "nulc")).timeZone).toBe("America/Cambridge_Bay");
  const pastMidnightInIqaluit = new Date("2027-01-07T06:00:00Z");
  expect((await retailerClock(db, retailerId, pastMidnightInIqaluit)).today).toBe("2027-01-06");
});

test("the console reads a SKU as imports do", async () => {
  const wine = await shelves.wine("Zero Merlot");
  await shelves.listing(wine, "lcbo", { sku: "777" });
  const [listed] = (await must(listingCollection.list, { query: { q: "00777" } })).items;
  const body = { ...listed, wineId: wine.uuid, sku: "00777", seenOn: null };
  expect(await refusalOf(call(listingCollection.add, { body }))).toBe("conflict: sku");
});

test("a full last page leads to no empty one", async () => {
  const [user, wine] = [await backend.signUp(), await shelves.wine("Paged Merlot")];
  const alert = {
    userId: user.id,
    wineId: wine.id,
    kind: "sale",
    createdAt: "2027-01-01T00:00:00.000Z",
  };
  await db
    .insertInto("alerts")
    .values(Array.from({ length: 30 }, () => ({ ...alert, id: v7() })))
    .execute();
  const { data } = await user.call(alertsEndpoint, { query: { province: "ON" } });
  expect([data.items.length, data.nextCursor]).toEqual([30, null]);
});

test("a row that moves puts both its families out of date for search", async () => {
  const [from, to] = [await shelves.wine("From Merlot"), await shelves.wine("To Merlot")];
  await shelves.listing(from, "lcbo");
  await refreshSearch(services);
  await changeRows(db, "listings", { wineId: from.id }, { wineId: to.id });
  const stale = await db.selectFrom("staleFamilies").selectAll().orderBy("familyId").execute();
  expect(stale).toEqual([{ familyId: from.familyId }, { familyId: to.familyId }]);
});
