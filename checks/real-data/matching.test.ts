import { readFileSync } from "node:fs";
import { winesByBarcode } from "@wrs/backend/controllers/wines/wines.controller";
import { openServices } from "@wrs/backend/services";
import { readSettings } from "@wrs/backend/settings";
import { normaliseCode } from "@wrs/rules/barcode/normalise";
import { bareCode } from "@wrs/rules/catalogue/sku";
import { groupBy } from "@wrs/rules/group-by";
import { parse } from "csv-parse/sync";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { newInstallation } from "../support/built-server";
import { loadRealFiles, REAL_IMPORTS } from "../support/real-catalogue";
import { hasRealData, realFile } from "../support/real-data";

const rowsIn = (file: string) =>
  parse<Record<string, string>>(readFileSync(realFile(file)), { columns: true, bom: true });
const share = (part: number, whole: number) =>
  `${part} of ${whole} (${((100 * part) / whole).toFixed(1)}%)`;

async function loaded(order) {
  const installation = newInstallation();
  await loadRealFiles(installation, ...order);
  const services = await openServices(readSettings(installation.env));
  return {
    services,
    db: services.db,
    installation,
    stop: () => services.close().then(installation.remove),
  };
}

describe.skipIf(!hasRealData)("the real lists together", () => {
  let forward, backward;
  beforeAll(async () => {
    const order = Object.keys(REAL_IMPORTS);
    [forward, backward] = await Promise.all([loaded(order), loaded(order.toReversed())]);
  }, 600_000);
  afterAll(() => Promise.all([forward?.stop(), backward?.stop()]));

  it("join the pairs of the key, and hardly any others", async () => {
    const { db } = forward;
    const listings = await db
      .selectFrom("listings")
      .innerJoin("wines", "wines.id", "wineId")
      .innerJoin("retailers", "retailers.id", "retailerId")
      .select(["slug", "sku", "familyId"])
      .execute();
    const reviews = await db
      .selectFrom("reviews")
      .innerJoin("wines", "wines.id", "wineId")
      .select(["text", "familyId"])
      .execute();
    const familyOf = new Map([
      ...listings.map(({ slug, sku, familyId }) => [`${slug} ${sku}`, familyId]),
      ...reviews.map(({ text, familyId }) => [text, familyId]),
    ]);
    const texts = new Map(
      rowsIn("reviews/wine-enthusiast.csv").map(({ id, description }) => [id, description.trim()]),
    );
    const inBc = new Set(
      listings.filter(({ slug }) => slug === "bcliquor").map(({ familyId }) => familyId),
    );
    const likely = new Set(
      (await db.selectFrom("likelyPairs").selectAll().execute()).flatMap(
        ({ familyId, otherId }) => [`${familyId} ${otherId}`, `${otherId} ${familyId}`],
      ),
    );

    const outcomes = rowsIn("same-wine.csv").map(({ source, id, bc_skus }) => {
      const family = familyOf.get(
        source === "wine-enthusiast" ? texts.get(id) : `${source.split("-")[0]} ${bareCode(id)}`,
      );
      const same = bc_skus
        .split(/\D+/)
        .filter(Boolean)
        .map((sku) => familyOf.get(`bcliquor ${bareCode(sku)}`));
      const joined = family !== undefined && same.includes(family);
      return {
        source,
        isPair: same.length > 0,
        joined,
        found: joined || same.some((other) => likely.has(`${family} ${other}`)),
        wrong: !joined && inBc.has(family),
      };
    });
    const totals = (rows) =>
      Object.fromEntries(
        ["isPair", "joined", "found", "wrong"].map((name) => [
          name,
          rows.filter((row) => row[name]).length,
        ]),
      );
    for (const [source, rows] of [...groupBy(outcomes, (row) => row.source), ["all", outcomes]]) {
      const { isPair, joined, found, wrong } = totals(rows);
      console.log(
        `${source}: joined ${share(joined, isPair)}, joined or offered ${share(found, isPair)}, wrong ${share(wrong, joined + wrong)}`,
      );
    }
    const { isPair, joined, found, wrong } = totals(outcomes);
    expect(joined / isPair).toBeGreaterThanOrEqual(0.8);
    expect(found / isPair).toBeGreaterThanOrEqual(0.95);
    expect(wrong / (joined + wrong)).toBeLessThanOrEqual(0.01);
  });

  it("give the same families, names and styles in reverse order", async () => {
    async function familiesIn({ db }) {
      const rows = await db
        .selectFrom("namings")
        .innerJoin("families", "families.id", "familyId")
        .select(["familyId", "source", "namingKey", "families.name", "families.style"])
        .orderBy("namingKey")
        .orderBy("source")
        .execute();
      return Array.from(groupBy(rows, (row) => row.familyId).values(), (namings) =>
        JSON.stringify(namings.map(({ familyId, ...naming }) => naming)),
      );
    }
    const [first, second] = [await familiesIn(forward), new Set(await familiesIn(backward))];
    const differing = first.filter((family) => !second.has(family)).length;
    console.log(`Families that differ in reverse order: ${share(differing, first.length)}`);
    expect(differing / first.length).toBeLessThanOrEqual(0.01);
  });

  it("leave each of BC's barcodes opening at its own price", async () => {
    const wines = rowsIn("bc-price-list/2026-01.csv").filter(
      (row) =>
        row.ITEM_CATEGORY_NAME === "Wine" && !/sake|mead|rice wine/i.test(row.ITEM_CLASS_NAME),
    );
    const byCode = groupBy(wines, (row) => normaliseCode(row.PRODUCT_BASE_UPC_NO).gtin);
    byCode.delete(undefined);
    expect(byCode.size).toBe(5299);
    for (const { services } of [forward, backward]) {
      const wrong = [];
      for (const [gtin, rows] of byCode) {
        const opened = await winesByBarcode(services, gtin, "BC");
        const isOwn = rows.some(
          (row) => Math.round(row.PRODUCT_PRICE * 100) === opened[0]?.price?.regularCents,
        );
        if (opened.length !== 1 || !isOwn) wrong.push(gtin);
      }
      expect(wrong).toEqual([]);
    }
  });

  it("file every Sauternes and Icewine as a dessert wine", async () => {
    const families = await forward.db.selectFrom("families").select(["name", "style"]).execute();
    const sweet = families.filter(({ name }) => /\b(sauternes|ice ?wine)\b/i.test(name));
    expect(sweet.length).toBeGreaterThan(32);
    expect(sweet.filter(({ style }) => style !== "dessert")).toEqual([]);
  });
});
