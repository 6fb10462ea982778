import { randomUUID } from "node:crypto";
import { unwrap } from "@wrs/api-client/outcome";
import { editEntryEndpoint } from "@wrs/schemas/cellar";
import { scanEndpoint } from "@wrs/schemas/scan";
import { WINE_STYLES } from "@wrs/schemas/style";
import { afterAll, beforeAll, expect, test } from "vitest";
import { ensureWine } from "@/catalogue/add-wines";
import { wineById, winesByBarcode } from "@/controllers/wines/wines.controller";
import { loadSamples, removeSamples } from "@/samples";
import { SAMPLE_BOTTLES } from "@/samples/sample-bottles";
import { SHOWCASE_FAMILIES } from "@/samples/sample-showcase";
import { startBackend, type Backend } from "./helpers/backend";
import { shelvesOf } from "./helpers/shelves";

let backend: Backend;
beforeAll(async () => {
  backend = await startBackend({ samples: true, at: "2031-07-01T18:00:00Z" });
}, 60_000);
afterAll(() => backend.stop());

const found = (wine: object) => ({ result: "found", wine: { sample: true, ...wine } });

test.each([
  ["onSale", found({ review: { score: 92 }, price: { onSale: true, offerEndsOn: "2031-07-25" } })],
  ["magnum", found({ price: { sizeMl: 1500 } })],
  ["bonusPoints", found({ price: { onSale: false, bonusPoints: 300 } })],
  ["otherYear", found({ vintage: 2022, review: null, otherVintageReview: { vintage: 2019 } })],
  ["yearNotStated", found({ vintage: null, nonVintage: false })],
  ["unreviewed", found({ review: null, otherVintageReview: null })],
  ["nonVintage", found({ nonVintage: true })],
  ["twoWines", { result: "choose" }],
  ["onlyInBc", found({ price: null })],
  ["oldPrice", found({ price: { staleAt: "2031-06-07T04:00:00.000Z" } })],
  ["unknown", { result: "unknown" }],
] as const)("the %s bottle shows what it promises, whenever it is loaded", async (key, answer) => {
  const query = { code: SAMPLE_BOTTLES[key].gtin, province: "ON" };
  expect(unwrap(await backend.call(scanEndpoint, { query }))).toMatchObject(answer);
});

test("samples cover every style, under the demonstration prefix, and load once", async () => {
  await loadSamples(backend.services);
  const { db } = backend;
  expect(await db.selectFrom("families").select("style").distinct().execute()).toHaveLength(
    WINE_STYLES.length,
  );
  expect(await db.selectFrom("wines").select("id").execute()).toHaveLength(61);
  expect(
    await db.selectFrom("barcodes").select("gtin").where("gtin", "not like", "0952%").execute(),
  ).toEqual([]);
});

test("sample prices don't count as a province's prices for a real wine", async () => {
  const { uuid } = await shelvesOf(backend).wine("Real Wine");
  expect((await wineById(backend.services, uuid, "ON")).provinceHasPrices).toBe(false);
});

test("removal keeps cellar entries and whatever an operator added", async () => {
  const { services, db } = backend;
  const add = shelvesOf(backend);
  const [bought] = await winesByBarcode(services, SAMPLE_BOTTLES.bonusPoints.gtin, "ON");
  const body = { wineId: bought.id, quantity: 2, notes: "Mine" };
  const user = await backend.signUp();
  unwrap(await user.call(editEntryEndpoint, { params: { id: randomUUID() }, body }));
  const priced = await ensureWine(
    db,
    { ...SHOWCASE_FAMILIES[0], vintage: 2023, nonVintage: false },
    services.now(),
  );
  await add.listing(priced, "lcbo");
  expect((await backend.app.request("/samples")).status).toBe(200);

  await removeSamples(services);
  await removeSamples(services);

  const left = await db.selectFrom("families").select("name").orderBy("name").execute();
  expect(left).toEqual([{ name: SAMPLE_BOTTLES.onSale.name }, { name: "Real Wine" }]);
  expect(await wineById(services, priced.uuid, "ON")).toMatchObject({
    review: null,
    price: { retailer: "LCBO" },
    vintages: [{ vintage: 2023 }],
  });
  expect(await db.selectFrom("cellarEntries").selectAll().execute()).toMatchObject([
    { quantity: 2, notes: "Mine" },
  ]);
  expect((await backend.app.request("/samples")).status).toBe(404);
});
