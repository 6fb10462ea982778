import { readFileSync } from "node:fs";
import { writeXlsx } from "hucre/xlsx";
import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { addBarcode, ensureWine } from "@/catalogue/add-wines";
import { heldRows } from "@/controllers/imports/held-rows.controller";
import { releaseHeldRows } from "@/imports/release";
import { startBackend, type Backend } from "./helpers/backend";
import { code, importsOn } from "./helpers/imports";

const PRICES = "sku,name,style,vintage,barcode,price,sale_price\n";
const REVIEWS = "name,style,vintage,barcode,score,reviewer,text\n";
const STORES = "store,name,lat,lng\n1,Test Shop,49.2,-123.1\n";
const STOCK = "store,sku,quantity,updated\n";
const row = (sku, price, vintage = 2022) =>
  `${sku},Test Wine ${sku},red,${vintage},${code(sku)},${price},\n`;

let backend: Backend;
let load, scan, undoLast;
const priceOf = async (number) => (await scan(number))[0].price?.shownCents;
const all = (table) => backend.db.selectFrom(table).selectAll().execute();

beforeEach(async () => {
  backend = await startBackend({ at: "2027-01-06T20:00:00Z" });
  ({ load, scan, undoLast } = importsOn(backend));
});
afterEach(() => backend.stop());

describe("prices", () => {
  it("changes nothing on a dry run or a repeat, and undoes the last real change", async () => {
    await load("prices", PRICES + row(1, 10));
    const next = PRICES + row(1, 12) + row(2, 20);
    expect(await load("prices", next, { dryRun: true })).toMatchObject({ created: 1, updated: 1 });
    expect(await all("wines")).toHaveLength(1);
    await load("prices", next);
    expect(await load("prices", next)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
    await undoLast();
    expect(await priceOf(1)).toBe(1000);
    expect(await all("families")).toHaveLength(1);
    expect(await all("priceHistory")).toMatchObject([{ priceCents: 1000 }]);
    await expect(undoLast()).rejects.toThrow("nothing to undo");
  });

  it("keeps, through an undo, a wine that a user has liked", async () => {
    await load("prices", PRICES + row(1, 10) + row(2, 10));
    const [wine] = await all("wines");
    const like = { userId: (await backend.signUp()).id, wineId: wine.id, createdAt: "2027-01-06" };
    await backend.db.insertInto("likes").values(like).execute();
    await undoLast();
    expect(await all("wines")).toEqual([wine]);
  });

  it("puts an older file into the history only", async () => {
    await load("prices", PRICES + row(1, 12));
    await load("prices", PRICES + row(1, 10), { asOf: "2026-12-01" });
    expect(await priceOf(1)).toBe(1200);
    expect(await all("priceHistory")).toHaveLength(2);
  });

  it("ends the history at today's price when a missed month comes late", async () => {
    for (const [asOf, price] of [
      ["2026-11-01", 10],
      ["2027-01-01", 10],
      ["2026-12-01", 12],
    ])
      await load("prices", PRICES + row(1, price), { asOf });
    const history = await backend.db
      .selectFrom("priceHistory")
      .selectAll()
      .orderBy("seenOn")
      .execute();
    expect(history.map(({ priceCents }) => priceCents)).toEqual([1000, 1200, 1000]);
  });

  it("delists what is absent, but not a rejected row, and only once confirmed", async () => {
    await load("prices", PRICES + row(1, 10) + row(2, 10) + row(3, 10));
    await expect(load("prices", PRICES + row(1, 11), { complete: true })).rejects.toThrow(
      "cut short",
    );
    expect(await priceOf(1)).toBe(1000);
    await load("prices", PRICES + row(1, 10) + row(2, "soon"), {
      complete: true,
      confirmDelisting: true,
    });
    expect([await priceOf(2), await priceOf(3)]).toEqual([1000, undefined]);
    await load("prices", PRICES + row(1, 10), { complete: true, confirmDelisting: true });
    expect(await priceOf(2)).toBeUndefined();
  });

  it("holds a tenfold jump until it is released", async () => {
    await load("prices", PRICES + row(1, 19.99));
    expect(await load("prices", PRICES + row(1, 1999))).toMatchObject({ skipped: 1, held: 1 });
    expect(await priceOf(1)).toBe(1999);
    const { items } = await heldRows(backend.services, "price_jump");
    await releaseHeldRows(backend.services, [items[0].id], "command");
    expect(await priceOf(1)).toBe(199_900);
    expect(await all("heldRows")).toEqual([]);
  });

  it("rejects bad rows by line, and warns of a ruined barcode", async () => {
    const { rejected, warnings, created } = await load(
      "prices",
      `${PRICES}1,"Two\nLines",red,,6.2699E+11,9,\n2,Free,red,,,0,\n3,Styleless,,,,9,\n4,Split,red,,,6,85,\n1,Other,red,,,8,\n`,
    );
    expect(created).toBe(1);
    expect(rejected.map(({ line }) => line)).toEqual([4, 5, 6, 7]);
    expect(warnings).toEqual([{ line: 2, reason: expect.stringContaining("spreadsheet rounded") }]);
  });
});

describe("files as people save them", () => {
  const filler = `;;;${" ".repeat(1000)}\r\n`.repeat(300);
  const text = `January list\r\n\r\nSKU;Name;Style;Price\r\n${filler}1;Côte d'Essai;ROSE;19,95 $\r\n2;Essai;Rouge;"$1,299.95"\r\n`;

  it.each([
    ["UTF-8", Buffer.from(text)],
    ["UTF-8 with a mark", Buffer.from(`\ufeff${text}`)],
    ["UTF-16 with tabs", Buffer.from(`\ufeff${text.replaceAll(";", "\t")}`, "utf16le")],
    ["Windows-1252", Buffer.from(text, "latin1")],
  ])("reads %s with a late first accent", async (_, bytes) => {
    await load("prices", bytes);
    expect((await all("families")).map(({ name }) => name).sort()).toEqual([
      "Côte d'Essai",
      "Essai",
    ]);
    expect((await all("listings")).map(({ priceCents }) => priceCents).sort()).toEqual([
      129_995, 1995,
    ]);
  });

  it("reads the visible sheet that has the header, as LibreOffice saves its numbers, formulas and dates", async () => {
    const { rejected } = await load(
      "prices",
      readFileSync(new URL("fixtures/prices.xlsx", import.meta.url)),
    );
    expect(rejected).toMatchObject([{ line: 8 }, { line: 9 }]);
    expect(
      await backend.db.selectFrom("listings").selectAll().orderBy("priceCents").execute(),
    ).toMatchObject([
      {
        sku: "1001",
        priceCents: 1999,
        saleCents: 1799,
        validTo: "2027-01-31",
        gtin: "09520000000004",
      },
      { sku: "102", priceCents: 129_995, saleCents: null, gtin: "00952000000019" },
    ]);
  });

  it.each([
    ["Windows-1252", "latin1"],
    ["UTF-8", "utf8"],
  ] as const)(
    "reads the one accent of a short file in %s, or one that two reads share",
    async (_, encoding) => {
      const start = "sku,style,price,name\n";
      for (const [sku, padding] of [0, 2 ** 17 - start.length - "1,red,9,Ros".length - 1].entries())
        await load(
          "prices",
          Buffer.from(`${start}${" ".repeat(padding)}${sku},red,9,Rosé`, encoding),
        );
      expect(await all("families")).toMatchObject([{ name: "Rosé" }]);
      expect(await all("listings")).toHaveLength(2);
    },
  );

  it("reads a workbook's 1904 dates, and refuses two sheets that could each be the list", async () => {
    const rows = [
      ["sku", "name", "style", "price", "sale_price", "sale_ends"],
      [1, "Test", "red", 9, 8, new Date("2027-01-31")],
    ];
    await load("prices", await writeXlsx({ sheets: [{ name: "Reds", rows }], dateSystem: "1904" }));
    expect(await all("listings")).toMatchObject([{ validTo: "2027-01-31" }]);
    const sheets = ["Reds", "Whites"].map((name) => ({ name, rows }));
    await expect(load("prices", await writeXlsx({ sheets }))).rejects.toThrow(
      '"Reds" and "Whites"',
    );
  });

  it("reads cents as a spreadsheet groups them, and never as dollars", async () => {
    const mapping = { columns: { price: { from: "price", cents: true } } };
    const { rejected } = await load("prices", PRICES + row(1, '"1,995"') + row(2, "19.95"), {
      mapping,
    });
    expect([await priceOf(1), rejected]).toMatchObject([1995, [{ line: 3 }]]);
  });

  it("knows a SKU however a spreadsheet wrote it", async () => {
    const rows = ["1001", "001001", "1001.0", '"1,001"'].map((sku) => `${sku},Test,red,,,9,\n`);
    expect(await load("prices", PRICES + rows.join(""))).toMatchObject({
      created: 1,
      unchanged: 3,
    });
  });

  it("takes the date order from the file's other dates, or names the ambiguity", async () => {
    const file = "sku,name,style,price,sale_price,sale_ends\n1,A,red,9,8,03/04/2027\n";
    expect((await load("prices", file)).rejected[0].reason).toContain("ambiguous");
    await load("prices", `${file}2,B,red,9,8,25/04/2027\n`);
    expect((await all("listings")).map(({ validTo }) => validTo).sort()).toEqual([
      "2027-04-03",
      "2027-04-25",
    ]);
  });
});

describe("families", () => {
  const review = `${REVIEWS}Named Otherwise,red,2017,${code(9)}|${code(1)},93,Sample Reviewer A,Cherry and plum.\n`;

  it.each([
    ["reviews", "prices"],
    ["prices", "reviews"],
  ])("joins %s and then %s by barcode", async (...kinds) => {
    for (const kind of kinds) await load(kind, kind === "prices" ? PRICES + row(1, 10) : review);
    expect(await scan(1)).toMatchObject([
      {
        vintage: 2022,
        review: null,
        otherVintageReview: { vintage: 2017, score: 93 },
        price: { shownCents: 1000 },
      },
    ]);
    expect(await load("reviews", review)).toMatchObject({ created: 0, unchanged: 1 });
  });

  it("joins rows by name, and keeps near matches and unlike wines with one barcode apart", async () => {
    const rows = [
      "Test Auslese,white,2020,",
      "Test Spätlese,white,2020,",
      "TEST AUSLESE 1.5L,,NV,",
      "Test Auslese,sparkling,1001,",
    ];
    await load(
      "prices",
      PRICES +
        rows
          .slice(0, 3)
          .map((cells, sku) => `${sku},${cells},9,\n`)
          .join("") +
        `8,One,red,2020,${code(1)},9,\n9,Two,red,2021,${code(1)},9,\n`,
    );
    expect(await all("families")).toHaveLength(4);
    await load("prices", `${PRICES}7,${rows[3]},9,\n`);
    expect(await all("families")).toHaveLength(5);
  });

  it("never joins a sample family", async () => {
    const facts = {
      name: "Test Wine 1",
      producer: "",
      style: "red",
      vintage: 2022,
      nonVintage: false,
    } as const;
    await addBarcode(
      backend.db,
      await ensureWine(backend.db, { ...facts, sample: 1 }, new Date()),
      { gtin: code(1) },
    );
    await load("prices", PRICES + row(1, 10));
    expect((await all("families")).map(({ sample }) => sample).sort()).toEqual([0, 1]);
  });

  it("rejects a review with a bad score, no text or too much", async () => {
    const rows = ["79,A,Plum.", "90,A,", `90,A,${"a ".repeat(5001)}`].map(
      (cells) => `Test,red,,,${cells}\n`,
    );
    expect((await load("reviews", REVIEWS + rows.join(""))).rejected).toHaveLength(3);
    expect(await all("families")).toEqual([]);
  });
});

describe("stock", () => {
  it("waits for its listing, keeps the newer count and follows the vintage", async () => {
    await load("stores", STORES);
    const early = await load("stock", `${STOCK}1,1,5,2027-01-05 21:00\n2,1,5,\n`);
    expect(early).toMatchObject({ skipped: 1, rejected: [{ line: 3 }] });
    await load("prices", PRICES + row(1, 10));
    await load("stock", `${STOCK}1,1,9,2027-01-04\n`);
    const [before] = await all("stock");
    expect(before).toMatchObject({ quantity: 5, updatedAt: "2027-01-06T04:00:00.000Z" });
    await load("prices", PRICES + row(1, 10, 2023));
    expect(await all("stock")).toEqual([{ ...before, wineId: (await all("listings"))[0].wineId }]);
    await undoLast();
    expect(await all("stock")).toEqual([before]);
    await load("stock", STOCK, { asOf: undefined, complete: true, confirmDelisting: true });
    expect(await all("stock")).toMatchObject([{ quantity: 0 }]);
  });
});
