import { readFileSync } from "node:fs";
import { join } from "node:path";
import { winesByBarcode } from "@wrs/backend/controllers/wines/wines.controller";
import { openServices } from "@wrs/backend/services";
import { readSettings } from "@wrs/backend/settings";
import { normaliseCode } from "@wrs/rules/barcode/normalise";
import { parse } from "csv-parse/sync";
import { describe, expect, it, onTestFinished } from "vitest";
import { newInstallation } from "../support/built-server";
import { hasRealData, realFile, ROOT } from "../support/real-data";

async function install(today: string) {
  const installation = newInstallation();
  const services = await openServices(readSettings(installation.env), {
    now: () => new Date(`${today}T20:00:00Z`),
  });
  onTestFinished(() => services.close().then(installation.remove));
  async function load(kind: string, file: string, ...options: string[]) {
    const { stdout, stderr, status } = await installation.run(
      "import",
      kind,
      realFile(file),
      "--json",
      ...options,
    );
    expect(status, stderr).toBe(0);
    return JSON.parse(stdout);
  }
  const loadBc = (month: string) =>
    load(
      "prices",
      `bc-price-list/${month}.csv`,
      "--retailer",
      "bcliquor",
      "--as-of",
      `${month}-01`,
    );
  return { services, db: services.db, load, loadBc };
}

function filedAsWine(month: string) {
  return parse<Record<string, string>>(readFileSync(realFile(`bc-price-list/${month}.csv`)), {
    columns: true,
  })
    .filter((row) => row.ITEM_CATEGORY_NAME === "Wine")
    .map((row) => {
      const code = normaliseCode(row.PRODUCT_BASE_UPC_NO!);
      return {
        sku: row.PRODUCT_SKU_NO!,
        gtin: code.ok ? code.gtin : null,
        cents: Math.round(Number(row.PRODUCT_PRICE) * 100),
        isGrapeWine: !/Sake|Mead|Rice/.test(row.ITEM_CLASS_NAME!),
      };
    });
}

const bcWines = (month: string) => filedAsWine(month).filter(({ isGrapeWine }) => isGrapeWine);

function movesIn(histories: (number | undefined)[][]) {
  return {
    rises: histories.filter(([before, after]) => after! > before!).length,
    falls: histories.filter(([before, after]) => after! < before!).length,
  };
}

async function misses(services: Parameters<typeof winesByBarcode>[0]) {
  const wrong = [];
  for (const { gtin, cents } of bcWines("2026-01")) {
    const wines = gtin && (await winesByBarcode(services, gtin, "BC"));
    if (wines && (wines.length !== 1 || wines[0]!.price?.shownCents !== cents)) wrong.push(gtin);
  }
  return wrong;
}

const mapping = (name: string) => ["--mapping", join(ROOT, "docs/mappings", `${name}.json`)];

describe.skipIf(!hasRealData)("imports of real files", { timeout: 180_000 }, () => {
  it.each(["before", "after"])(
    "finds each BC wine at its price, with the reviews %s",
    async (when) => {
      const { services, load, loadBc } = await install("2026-01-15");
      if (when === "before") await load("reviews", "reviews/bc-2021.csv");
      expect(await loadBc("2026-01")).toMatchObject({ created: 6111 - 57, rejected: [] });
      if (when === "after") await load("reviews", "reviews/bc-2021.csv");
      expect(await misses(services)).toEqual([]);
      expect(await winesByBarcode(services, "08015822000178", "BC")).toMatchObject([
        { vintage: 2022, review: null, otherVintageReview: { vintage: 2017 } },
      ]);
    },
  );

  it("gives the price and history after December and January", async () => {
    const { services, db, loadBc } = await install("2026-01-15");
    await loadBc("2025-12");
    await loadBc("2026-01");
    expect(await misses(services)).toEqual([]);
    const points = await db
      .selectFrom("priceHistory as h")
      .innerJoin("listings", "id", "listingId")
      .select(["sku", "h.priceCents"])
      .orderBy("h.seenOn")
      .execute();
    const history = new Map<string, number[]>();
    for (const { sku, priceCents } of points)
      history.set(sku, [...(history.get(sku) ?? []), priceCents]);
    const december = new Map(bcWines("2025-12").map(({ sku, cents }) => [sku, cents]));
    for (const { sku, cents } of bcWines("2026-01"))
      expect(history.get(sku)).toEqual([...new Set([december.get(sku) ?? cents, cents])]);

    // The list files sake, rice wine and mead as wine. They are skipped, so their moves are counted from the files.
    const barcoded = filedAsWine("2026-01").filter(({ gtin }) => gtin);
    const filed = new Map(filedAsWine("2025-12").map(({ sku, cents }) => [sku, cents]));
    const stored = barcoded.map(({ sku }) => history.get(sku) ?? []);
    const skipped = barcoded
      .filter(({ sku }) => !history.has(sku))
      .map(({ sku, cents }) => [filed.get(sku), cents]);
    expect(movesIn(skipped)).toEqual({ rises: 10, falls: 4 });
    expect(movesIn([...stored, ...skipped])).toEqual({ rises: 632, falls: 311 });
  });

  it("takes the 2024 edition by its own dates, and invents no barcode", async () => {
    const { db, load } = await install("2024-03-15");
    const { warnings, rejected } = await load(
      "prices",
      "bc-price-list/2024-03.csv",
      "--retailer",
      "bcliquor",
    );
    expect(rejected).toEqual([]);
    expect(warnings[0].reason).toContain("spreadsheet rounded");
    const stored = await db.selectFrom("barcodes").select("gtin").execute();
    expect(new Set(stored.map(({ gtin }) => gtin))).toEqual(
      new Set(bcWines("2024-03").flatMap(({ gtin }) => gtin ?? [])),
    );
  });

  it("takes the LCBO, SAQ and Wine Enthusiast files through mappings alone", async () => {
    const { db, load } = await install("2025-03-01");
    const prices = (file: string, retailer: string) =>
      load(
        "prices",
        `other-retailers/${file}`,
        "--retailer",
        retailer,
        "--as-of",
        "2025-03-01",
        ...mapping(`${retailer}-prices`),
      );
    expect(await prices("lcbo-2025.csv", "lcbo")).toMatchObject({ created: 1292, rejected: [] });
    expect(
      await db.selectFrom("listings").select("id").where("saleCents", ">", 0).execute(),
    ).toHaveLength(106);

    const saq = await prices("saq-2016.csv", "saq");
    expect(saq.created).toBeGreaterThan(9322);
    expect(new Set(saq.rejected.map(({ reason }: { reason: string }) => reason))).toEqual(
      new Set(["The price must be above zero."]),
    );
    expect(
      (await db.selectFrom("families").select("id").where("name", "like", "Château %").execute())
        .length,
    ).toBeGreaterThan(500);

    const reviews = await load(
      "reviews",
      "reviews/wine-enthusiast.csv",
      ...mapping("wine-enthusiast-reviews"),
    );
    expect(reviews.created + reviews.unchanged).toBeGreaterThan(5770);
  });
});
