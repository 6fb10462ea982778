import { unwrap } from "@wrs/api-client/outcome";
import { regionsEndpoint, searchEndpoint } from "@wrs/schemas/search";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { wineChoices } from "@/controllers/admin/wine-lookup";
import { closestWines } from "@/controllers/wines/search.controller";
import { refreshSearch } from "@/search/refresh";
import { startBackend } from "./helpers/backend";
import { shelvesOf } from "./helpers/shelves";

const backend = await startBackend({ at: "2027-01-06T18:00:00Z" });
const shelves = shelvesOf(backend);
afterAll(backend.stop);

const search = async (query) =>
  unwrap(
    await backend.call(searchEndpoint, { query: { province: "ON", sort: "match", ...query } }),
  );
const namesFor = async (query) => (await search(query)).items.map(({ name }) => name);
const add = (name, facts = {}) => shelves.wine(name, { producer: "", ...facts });

beforeAll(async () => {
  const NZ = { country: "New Zealand", style: "white" };
  await add("Tam Orwell Small Lots Sauvignon Blanc", { ...NZ, vintage: 2023 });
  await add("Tam Orwell Sauvignon Blanc", { ...NZ, vintage: 2019 });
  await shelves.listing(await add("Tam Orwell Sauvignon Blanc", { ...NZ, vintage: 2021 }), "lcbo", {
    sku: "523001",
  });
  await shelves.listing(await add("Purple Fin Shiraz"), "bcliquor", { sku: "523001" });
  await shelves.listing(await add("Lazorra Prosecco", { country: "Italy" }), "saq", { sku: "777" });
  await add("Gray Abbot Pinot Gris", { region: "Fern Valley" });
  await add("Gray Abbot Pinot Noir");
  await add("Miravo Chardonnay");
  await shelves.listing(await add("Miravo Cabernet Franc"), "lcbo");
  await add("Polar Ice Brut");
  await add("Northfold Vidal Icewine");
  await add("Velloni Chianti", { country: "Italy" });
  await add("Other Chianti DOCG", { country: "Italy" });
  await add("Marot & Chandel Brut", { country: "France" });
  await add("St. Aldric Grüner Veltliner");
  await add("Kellerhof Riesling Spätlese");
  await add("Pauillac Château Tallis", { country: "France" });
  await add("Brevani Barolo", { country: "Italie" });
  await add("Dry Gulch Zinfandel", { country: "USA" });
  await add("Wet Gulch Merlot", { region: "Napa Valley", country: "United States" });
  for (let lot = 0; lot < 70; lot++) {
    const wine = await add(`Filler ${lot} Cabernet Sauvignon`, { vintage: 2000 + (lot % 7) });
    if (lot === 50) await shelves.listing(wine, "lcbo");
  }
  const { familyId } = await add("Fenwold Bin 389");
  const naming = { source: 0, namingKey: "test", producer: "Hartog", country: "Australie" };
  await backend.db
    .insertInto("namings")
    .values({ ...naming, familyId, name: "Fenwold Kalimba", region: "Barossa" })
    .execute();
  await refreshSearch(backend.services);
});

test.each([
  ["Tam Orwell Sauvignon Blanc 2023", "Tam Orwell Sauvignon Blanc"],
  ["tam orwell sauv blanc marlborough 750ml", "Tam Orwell Sauvignon Blanc"],
  ["Marot et Chandel NV", "Marot & Chandel Brut"],
  ["Velloni Chianti DOCG", "Velloni Chianti"],
  ["La Zorra Prosecco", "Lazorra Prosecco"],
  ["purplefin", "Purple Fin Shiraz"],
  ["Purple Fin Syrah", "Purple Fin Shiraz"],
  ["Grey Abbot Pinot Grigio", "Gray Abbot Pinot Gris"],
  ["miravo", "Miravo Cabernet Franc"],
  ["ice wine", "Northfold Vidal Icewine"],
  ["elloni", "Velloni Chianti"],
  ["Cabernet Savignon", "Filler 50 Cabernet Sauvignon"],
])("the closest to %s is %s", async (q, name) => expect((await namesFor({ q }))[0]).toBe(name));

test("among a wine's years, the one typed leads, and then the one that the province lists", async () => {
  const first = async (q, province) => (await search({ q, province })).items[0].vintage;
  expect(await first("tam orwell sauvignon blanc 2019", "ON")).toBe(2019);
  expect(await first("tam orwell sauvignon blanc 1999", "ON")).toBe(2021);
});

test.each(["match", "score"])(
  "by %s, other spellings and other sources' words find a wine",
  async (sort) => {
    for (const [q, name] of [
      ["gruener", "St. Aldric Grüner Veltliner"],
      ["saint aldric", "St. Aldric Grüner Veltliner"],
      ["spaetlese", "Kellerhof Riesling Spätlese"],
      ["hartog kalimba", "Fenwold Bin 389"],
    ])
      expect(await namesFor({ q, sort })).toEqual([name]);
  },
);

test("the other sorts offer the nearest matches apart from their results", async () => {
  const { items, nearest } = await search({ q: "Velloni Chianti DOCG", sort: "price" });
  expect([items, nearest[0].name]).toEqual([[], "Velloni Chianti"]);
  expect(await search({ q: "zzyzx qwop", sort: "price" })).toEqual({ items: [], nextCursor: null });
});

test("matches come in pages, each wine once, and obey the filters", async () => {
  const ids = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await search({ q: "cabernet savignon", cursor });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  expect([ids.length, new Set(ids).size]).toEqual([70, 70]);
  expect(await namesFor({ q: "cabernet savignon", minCents: 0 })).toHaveLength(1);
});

test("any one wrong, missing or doubled letter still finds the wine", async () => {
  const names = fc.constantFrom("velloni chianti", "brevani barolo", "purple fin shiraz");
  const slips = fc.constantFrom(
    () => "",
    () => "x",
    (pair) => pair[0] + pair[0],
  );
  await fc.assert(
    fc.asyncProperty(names, fc.nat(13), slips, async (name, at, slip) => {
      fc.pre(name[at] !== " ");
      const q = name.slice(0, at) + slip(name.slice(at)) + name.slice(at + 1);
      expect((await namesFor({ q }))[0]?.toLowerCase()).toBe(name);
    }),
    { seed: 19, numRuns: 60 },
  );
});

test.each(["match", "score"])(
  "by %s, a product number finds the province's wine first",
  async (sort) => {
    expect(await namesFor({ q: "523001", sort })).toEqual(["Tam Orwell Sauvignon Blanc"]);
    expect(await namesFor({ q: "#0523001", sort, province: "BC" })).toEqual(["Purple Fin Shiraz"]);
    expect(await namesFor({ q: "SAQ 777", sort })).toEqual(["Lazorra Prosecco"]);
  },
);

test.each([
  ["Bordeaux", ["Pauillac Château Tallis"]],
  ["piemonte", ["Brevani Barolo"]],
  ["USA", ["Dry Gulch Zinfandel", "Wet Gulch Merlot"]],
  ["United States", ["Dry Gulch Zinfandel", "Wet Gulch Merlot"]],
  ["California, USA", ["Wet Gulch Merlot"]],
  ["South Australia", ["Fenwold Bin 389"]],
  ["fern valley", ["Gray Abbot Pinot Gris"]],
])("the region %s holds %s", async (region, names) => {
  expect(await namesFor({ region })).toEqual(names);
});

test("only places that have wines are suggested", async () => {
  const places = async (q) => unwrap(await backend.call(regionsEndpoint, { query: { q } })).items;
  expect(await places("bor")).toEqual([{ name: "Bordeaux", within: "France" }]);
  expect(await places("piemo")).toEqual([{ name: "Piedmont", within: "Italy" }]);
  expect(await places("fern")).toEqual([{ name: "Fern Valley", within: null }]);
  expect(await places("rioja")).toEqual([]);
});

test("with no counts stock is unknown, and with a count of zero it is not", async () => {
  const query = { q: "velloni", inStock: true };
  expect(await search(query)).toMatchObject({ items: [], stockUnknown: true });
  await shelves.stock(await add("Velloni Chianti", { country: "Italy" }), "lcbo", 0);
  expect(await search(query)).toMatchObject({ items: [], stockUnknown: false });
  expect(await search({ ...query, province: "BC" })).toMatchObject({ stockUnknown: true });
});

test("a title gives one year of each close wine, and none for a grape alone", async () => {
  const closest = async (title) =>
    (await closestWines(backend.services, title, "ON", 5)).map((wine) => [wine.name, wine.vintage]);
  expect(await closest("Tam Orwell - Sauvignon blanc 75 cl")).toEqual([
    ["Tam Orwell Sauvignon Blanc", 2021],
    ["Tam Orwell Small Lots Sauvignon Blanc", 2023],
  ]);
  expect(await closest("Unheard Of Cabernet Sauvignon")).toEqual([]);
});

test("the console's picker forgives as search does", async () => {
  const [first] = await wineChoices(backend.services, "Tam Orwel Sauvignon Blanc NZ 2019");
  expect(first).toMatchObject({ title: "Tam Orwell Sauvignon Blanc", detail: "2019 · white" });
});
