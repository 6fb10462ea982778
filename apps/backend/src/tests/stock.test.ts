import { unwrap } from "@wrs/api-client/outcome";
import { nearestEndpoint, stockSummaryEndpoint, storeStockEndpoint } from "@wrs/schemas/store";
import { v7 } from "uuid";
import { afterAll, beforeAll, expect, test } from "vitest";
import { ensureWine } from "@/catalogue/add-wines";
import { refreshSearch } from "@/search/refresh";
import { startBackend, type Backend } from "./helpers/backend";

const COUNTED = "2027-01-06T12:00:00.000Z";
let backend: Backend;
let id: string;

beforeAll(async () => {
  backend = await startBackend({ at: COUNTED });
  const { db } = backend;
  const wine = await ensureWine(
    db,
    { name: "Invented", producer: "", style: "red", vintage: 2020, nonVintage: false },
    new Date(),
  );
  id = wine.uuid;
  for (const [slug, name, lat, lng, quantities] of [
    ["lcbo", "Ottawa", 45.42, -75.69, [9, 6]],
    ["lcbo", "Toronto", 43.65, -79.39, [2]],
    ["lcbo", "Sold out", 43.66, -79.38, [0]],
    ["saq", "Gatineau", 45.43, -75.72, [1]],
    ["bcliquor", "Victoria", 48.43, -123.37, [0]],
  ] as const) {
    const retailerId = db.selectFrom("retailers").select("id").where("slug", "=", slug);
    const store = await db
      .insertInto("stores")
      .values({ uuid: v7(), retailerId, code: name, name, lat, lng })
      .returning("id")
      .executeTakeFirstOrThrow();
    const counts = quantities.map((quantity, size) => ({
      wineId: wine.id,
      storeId: store.id,
      sku: `${size}`,
      quantity,
      updatedAt: COUNTED,
    }));
    await db.insertInto("stock").values(counts).execute();
  }
  await refreshSearch(backend.services);
});
afterAll(() => backend.stop());

async function stockIn(province: string) {
  return unwrap(await backend.call(stockSummaryEndpoint, { params: { id }, query: { province } }))
    .stock;
}

test("unknown stock is not zero stock", async () => {
  expect(await stockIn("ON")).toMatchObject({ stores: 2, quantity: 17 });
  expect(await stockIn("BC")).toMatchObject({ stores: 0 });
  expect(await stockIn("NS")).toBeNull();
});

test("a count is out of date once it is more than 24 hours old", async () => {
  backend.setTime("2027-01-07T12:00:00Z");
  expect(await stockIn("ON")).toMatchObject({ updatedAt: COUNTED, outOfDate: false });
  backend.setTime("2027-01-07T12:00:01Z");
  expect(await stockIn("ON")).toMatchObject({ outOfDate: true });
});

test.each([
  [{ postalCode: " m5v 2t6 " }, ["Toronto: 2", "Ottawa: 15"]],
  [{ position: { lat: 45, lng: -76 } }, ["Ottawa: 15", "Toronto: 2"]],
  [{}, ["Ottawa: 15", "Toronto: 2"]],
])("the province's stores are listed from %j", async (from, expected) => {
  const { stores } = unwrap(
    await backend.call(storeStockEndpoint, { params: { id }, body: { province: "ON", ...from } }),
  );
  expect(stores.map(({ name, quantity }) => `${name}: ${quantity}`)).toEqual(expected);
});

test("the nearest stores may be across a border, and a wine counts once", async () => {
  const { stores } = unwrap(
    await backend.call(nearestEndpoint, {
      body: { wineIds: [id, id], position: { lat: 45.44, lng: -75.73 } },
    }),
  );
  expect(stores.map(({ name, stocked }) => `${name}: ${stocked}`)).toEqual([
    "Gatineau: 1",
    "Ottawa: 1",
  ]);
});

test.each([
  [{ postalCode: "90210" }, "Enter a Canadian postal code"],
  [{ postalCode: "M0A" }, "We can't place M0A"],
  [{ postalCode: "H0H 0H0" }, "We can't place H0H"],
  [{ position: { lat: 91, lng: 0 } }, "The latitude must be from -90 to 90."],
  [{}, "Share your location or enter a postal code."],
])("%j gets a clear message", async (from, message) => {
  expect(await backend.call(nearestEndpoint, { body: { wineIds: [id], ...from } })).toMatchObject({
    error: { code: "invalid", message: expect.stringContaining(message) },
  });
});

const nearestTo = (postalCode, wineIds = [id]) =>
  backend.call(nearestEndpoint, { body: { wineIds, postalCode } }).then(unwrap);

test("rural and newer postal codes are placed, and one that the table lacks by its stores", async () => {
  for (const code of ["K0K", "V0N", "V3Z", "L9E"])
    expect((await nearestTo(code)).origin.lat).toBeGreaterThan(43);
  expect((await nearestTo("K1N 5T5")).stores[0].distanceKm).toBeLessThan(2);
  const toronto = backend.db.updateTable("stores").where("name", "=", "Toronto");
  await toronto.set({ postalCode: "m0b 1a1" }).execute();
  expect((await nearestTo("M0B")).origin).toEqual({ lat: 43.65, lng: -79.39 });
});

test("a wine that has left the catalogue is named, and the others are ranked", async () => {
  const gone = v7();
  expect(await nearestTo("M5V", [gone, id])).toMatchObject({
    gone: [gone],
    stores: [{ name: "Toronto", stocked: 1 }],
  });
  expect(await nearestTo("M5V", [gone])).toMatchObject({ gone: [gone], stores: [] });
});
