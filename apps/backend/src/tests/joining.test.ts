import { unwrap } from "@wrs/api-client/outcome";
import { likesEndpoint } from "@wrs/schemas/like";
import { wineEndpoint } from "@wrs/schemas/wine";
import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { ensureWine } from "@/catalogue/add-wines";
import { matchWaitingNamings } from "@/catalogue/join-waiting";
import { winesByBarcode } from "@/controllers/wines/wines.controller";
import { importRetailer } from "@/imports/retailer";
import { startBackend, type Backend } from "./helpers/backend";
import { changesOf } from "./helpers/cellar";
import { code, importsOn } from "./helpers/imports";
import { startReleased } from "./helpers/released";

let backend: Backend;
beforeEach(async () => void (backend = await startBackend({ at: "2027-01-06T20:00:00Z" })));
afterEach(() => backend.stop());

let skus = 0;
/** Imports rows that are given as names, or as cells. */
async function list(slug, rows, options = {}) {
  const whole = rows.map((row) => ({
    sku: ++skus,
    price: 20,
    style: "red",
    ...(typeof row === "string" ? { name: row } : row),
  }));
  return importRows("prices", whole, {
    retailer: await importRetailer(backend.services, slug),
    ...options,
  });
}
function importRows(kind, rows, options = {}) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const lines = [columns, ...rows.map((row) => columns.map((column) => `"${row[column] ?? ""}"`))];
  return importsOn(backend).load(kind, `${lines.join("\n")}\n`, options);
}
const review = (cells) => ({
  score: 90,
  reviewer: "Test Reviewer",
  text: "Dry, with plum.",
  ...cells,
});
const all = (table) => backend.db.selectFrom(table).selectAll().execute();
const families = async () =>
  (await all("families"))
    .map(({ name, producer, style, country, region }) =>
      [name, producer, style, country, region].join("|"),
    )
    .sort();
const scan = (number, province = "BC") => winesByBarcode(backend.services, code(number), province);

// The matcher decides these, whatever the engine.
describe.skipIf(process.env.TEST_DATABASE_URL)("two lists' names", () => {
  const by = (producer, name, cells = {}) => ({ producer, name, ...cells });

  it.each([
    [by("Larch Road Wines Ltd", "Block 3 Pinot Noir"), by("Larch Road", "Block 3 Pinot Noir")],
    ["Fenwold Bin 389", "Fenwold Bin 389 Cabernet Shiraz"],
    [by("Fenwold", "Fenwold Bin 389"), by("Fenwold", "Bin 389 Cabernet Shiraz")],
    [
      by("Bodegas Vela", "Rioja Prado Alto Gran Reserva"),
      by("Bodegas Vela", "Prado Alto Gran Reserva", { region: "Rioja" }),
    ],
    [
      by("Fenwold Tallis", "Fenwold Tallis Merlot"),
      by("Fenwold Tallis Larch", "Fenwold Tallis Larch Merlot"),
    ],
    ["Ca' Verde (Rossi)", "Ca' Verde"],
    ["Château Tallis Grand Cru Classé", "Château Tallis"],
    ["SHIRAZ - TEST LARCH MCLAREN VALE 2020", "Test Larch Syrah 2021"],
    [
      { name: "Test Larch Merlot", country: "Italy" },
      { name: "Test Larch Merlot", country: "Italie" },
    ],
    ["St. Hubert Test Spaetburgunder", "Saint Hubert Test Pinot Noir"],
    [
      "CHIANTI CLASSICO RISERVA - CASTELLO DI TESTARDO VIGNA BELLAV",
      "Castello di Testardo Vigna Bellavista Chianti Classico Riserva",
    ],
  ])("are one wine: %o and %o", async (one, other) => {
    await list("bcliquor", [one]);
    expect((await list("lcbo", [other])).matching).toEqual({ joined: 1, toCheck: 0, added: 0 });
    expect(await families()).toHaveLength(1);
  });

  it.each([
    ["Zarro Q Malbec", "Zarro Q Cabernet Franc"],
    [
      { name: "Test Hof Riesling Auslese", style: "white" },
      { name: "Test Hof Riesling Spätlese", style: "white" },
    ],
    [
      { name: "Vallon Reserve Malbec", country: "Argentina" },
      { name: "Vallon Reserve Malbec", country: "United States" },
    ],
    ["Fenwold Bin 389 Shiraz", "Fenwold Bin 28 Shiraz"],
    ["Test Larch Merlot", "Test Larch Reserve Merlot"],
    ["Test Larch Reserva Merlot", "Test Larch Reserva de Familia Merlot"],
    ["Test Larch Merlot", "Test Larch Summit Merlot"],
    ["Test Larch Chianti", "Test Larch Chianti Classico"],
    ["Château Tallis", "Les Tours de Tallis"],
    ["Château Tallis Pauillac", "Le Pauillac de Château Tallis"],
    ["Château Fenwold Tallis", by("Château Fenwold-Tallis", "Tallis")],
    ["Château Tallis Haut-Médoc", "Château Tallis Bordeaux Supérieur"],
    [by("Larch Road", "Reserve Merlot"), by("Birch Road", "Reserve Merlot")],
    [
      { name: "Test Larch Brut", style: "sparkling" },
      { name: "Test Larch Brut Rosé", style: "sparkling" },
    ],
  ])("are two wines: %o and %o", async (one, other) => {
    await list("bcliquor", [one]);
    await list("lcbo", [other]);
    expect(await families()).toHaveLength(2);
    await list("saq", [one, other]);
    expect(await families()).toHaveLength(2);
  });

  it("are found among many bottlings that share a longer producer's name", async () => {
    await list("bcliquor", [by("Fenwold", "Fenwold Merlot")]);
    const lots = Array.from({ length: 14 }, (_, lot) => `Fenwold Bin ${lot + 1} Merlot`);
    const rows = ["Fenwold Merlot", ...lots].map((name) => by("Fenwold Tallis Larch Birch", name));
    expect((await list("saq", rows)).matching.joined).toBe(1);
  });

  it("wait for a look when the producer has two that fit", async () => {
    await list("bcliquor", ["Fenwold Bin 389 Cabernet Shiraz", "Fenwold Bin 389 Merlot"]);
    expect((await list("lcbo", ["Fenwold Bin 389"])).matching).toEqual({
      joined: 0,
      toCheck: 1,
      added: 0,
    });
    expect(await all("likelyPairs")).toHaveLength(2);
  });
});

it("gives the same families in any order of files, and a scan finds each province's price", async () => {
  const files = {
    bcliquor: [
      {
        name: "PINOT NOIR - TEST BAY MARLBOROUGH",
        country: "NEW ZEALAND",
        barcode: code(1),
        price: 19,
      },
    ],
    lcbo: [{ name: "Test Bay Pinot Noir", price: 21 }, "Test Bay Merlot"],
    saq: [
      {
        name: "Test Bay Pinot Noir Marlborough",
        producer: "Test Bay Wines",
        country: "Nouvelle-Zélande",
        region: "South Island",
        price: 23,
      },
    ],
  };
  const results = [];
  for (const order of [Object.keys(files), Object.keys(files).reverse()]) {
    await backend.db.deleteFrom("families").execute();
    for (const slug of order) await list(slug, files[slug]);
    results.push(await families());
  }
  expect(results[0]).toEqual([
    "Test Bay Merlot||red||",
    "Test Bay Pinot Noir|Test Bay Wines|red|New Zealand|Marlborough",
  ]);
  expect(results[1]).toEqual(results[0]);
  expect(await scan(1, "QC")).toMatchObject([
    { price: { shownCents: 2300, listedAs: "Test Bay Pinot Noir Marlborough" } },
  ]);
});

it("undoing an import takes back the name that it brought", async () => {
  await list("bcliquor", [{ name: "MERLOT - TEST BAY NAPA", country: "USA" }]);
  const before = await families();
  await list("lcbo", ["Test Bay Merlot"]);
  expect(await families()).not.toEqual(before);
  await importsOn(backend).undoLast();
  expect([await families(), (await all("namings")).length]).toEqual([before, 1]);
});

it("decodes web entities, and takes a size and pack from the name or the size's cell", async () => {
  await list("bcliquor", [
    "Brewer&#39;s Hill Rock &amp; Vine",
    "Alder Merlot 37.5 cl",
    "Cedar Merlot 6 x 750 mL",
    { name: "Hazel Merlot", size_ml: "4 x 250 ml" },
  ]);
  expect((await families()).map((family) => family.split("|")[0])).toEqual([
    "Alder Merlot",
    "Brewer's Hill Rock & Vine",
    "Cedar Merlot",
    "Hazel Merlot",
  ]);
  const listings = (await all("listings")).sort((a, b) => a.sku - b.sku);
  expect(listings.map(({ sizeMl, pack }) => [sizeMl, pack])).toEqual([
    [null, 1],
    [375, 1],
    [750, 6],
    [250, 4],
  ]);
});

it("matches a row with no style first, then reads its name, and rejects only what neither tells", async () => {
  await list("bcliquor", [
    "Château Testval Blanc",
    "Test Cadet",
    "Test Hill Red",
    { name: "Test Hill White", style: "white" },
  ]);
  const names = [
    "Château Testval Blanc",
    "Test Cadet",
    "Test Hill White",
    "Alder Pinot Grigio",
    "Birch Chablis",
    "Cedar Brut",
    "Dogwood",
  ];
  const { matching, rejected } = await list(
    "anbl",
    names.map((name) => ({ name, style: "" })),
  );
  expect([matching.joined, rejected]).toEqual([
    3,
    [{ line: 8, reason: expect.stringContaining("style") }],
  ]);
  expect((await families()).slice(0, 3).map((family) => family.split("|")[2])).toEqual([
    "white",
    "white",
    "sparkling",
  ]);
});

describe("barcodes", () => {
  it("keeps plainly different wines apart, each at its own price", async () => {
    const rows = [
      ["Alder Cabernet Sauvignon", 89],
      ["Birch Cabernet Sauvignon", 9],
      ["Alder Merlot", 19],
    ];
    const { warnings } = await list(
      "bcliquor",
      rows.map(([name, price]) => ({ name, price, barcode: code(1) })),
    );
    expect(warnings).toHaveLength(3);
    expect((await scan(1)).map(({ name, price }) => [name, price.shownCents / 100]).sort()).toEqual(
      rows.toSorted(),
    );
  });

  it("moves a corrected code, and never prices the first wine as the second", async () => {
    const shiraz = { sku: "a", name: "Alder Shiraz", price: 15 };
    await list("bcliquor", [{ ...shiraz, barcode: code(1) }], { asOf: "2026-12-01" });
    await list("bcliquor", [
      { ...shiraz, barcode: code(2) },
      { name: "Birch Riesling", style: "white", price: 55, barcode: code(1) },
    ]);
    expect([await scan(1), await scan(2)]).toMatchObject([
      [{ name: "Birch Riesling", price: { shownCents: 5500 } }],
      [{ name: "Alder Shiraz", price: { shownCents: 1500 } }],
    ]);
  });

  it("gives a review of another wine neither the wine nor its code", async () => {
    await list("bcliquor", [{ name: "Alder Merlot", barcode: code(1) }]);
    const report = await importRows("reviews", [
      review({ name: "Birch Merlot", barcode: code(1) }),
    ]);
    expect(report).toMatchObject({ created: 1, unreachable: 1, warnings: [{ line: 2 }] });
    expect(await scan(1)).toMatchObject([{ name: "Alder Merlot", review: null }]);
  });
});

it("keeps a SKU in its wine when the list rewords it, and not when it reuses the number", async () => {
  await list(
    "lcbo",
    [
      { sku: 1, name: "Test Larch Merlot" },
      { sku: 2, name: "Test Birch Merlot" },
    ],
    { asOf: "2026-12-01" },
  );
  const { matching } = await list("lcbo", [
    { sku: 1, name: "Test Larch Hillside Merlot" },
    { sku: 2, name: "Test Birch Gamay" },
  ]);
  expect(matching).toMatchObject({ joined: 1, added: 1 });
});

it("files a review under the wine whose SKU it names", async () => {
  await list("lcbo", [
    { sku: "0042", name: "Test Larch Hillside Merlot", barcode: code(1) },
    "Test Larch Summit Merlot",
  ]);
  const rows = [review({ name: "Test Larch Merlot", sku: 42 })];
  await expect(importRows("reviews", rows)).rejects.toThrow("--retailer");
  const report = await importRows("reviews", rows, {
    retailer: await importRetailer(backend.services, "lcbo"),
  });
  expect(report).toMatchObject({ matching: { joined: 1 }, unreachable: 0 });
});

it("suggests an editor's new wine as a duplicate, and leaves it as they made it", async () => {
  await list("lcbo", ["Test Larch Merlot"]);
  const facts = {
    name: "Merlot",
    producer: "Test Larch Wines",
    style: "red",
    vintage: 2020,
    nonVintage: false,
  } as const;
  await ensureWine(backend.db, facts, new Date());
  await matchWaitingNamings(backend.services);
  expect([await families(), await all("likelyPairs")].map((rows) => rows.length)).toEqual([2, 1]);
});

it("joins what the first release loaded, and old ids, cellars, lists and likes follow", async () => {
  const { services, call, collector, known } = await startReleased();
  await matchWaitingNamings(services);
  const [scanned] = await winesByBarcode(services, known.barcodes.larch.padStart(14, "0"), "ON");
  expect(scanned).toMatchObject({
    name: "Test Larch Road Pinot Noir",
    price: { shownCents: 2395 },
  });
  const query = { province: "BC" } as const;
  const byOldId = unwrap(await call(wineEndpoint, { params: { id: known.keptWineId }, query }));
  expect(byOldId).toMatchObject({ id: scanned.id, price: { shownCents: 2499 } });
  const { entries, items } = await changesOf({ call: collector });
  const liked = unwrap(await collector(likesEndpoint, { query })).items;
  const held = [...entries, ...items].filter(({ deletedAt }) => !deletedAt).map(({ wine }) => wine);
  expect(new Set([...held, ...liked].map(({ id }) => id))).toContain(scanned.id);
  expect(liked.map(({ id }) => id)).toEqual([scanned.id]);
});
