import { readFileSync } from "node:fs";
import { join } from "node:path";
import { connectApi } from "@wrs/api-client/connect";
import { unwrap } from "@wrs/api-client/outcome";
import { searchEndpoint } from "@wrs/schemas/search";
import { nearestEndpoint } from "@wrs/schemas/store";
import { parse } from "csv-parse/sync";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { newInstallation } from "../support/built-server";
import { hasRealData, realFile, ROOT } from "../support/real-data";

const fileOf = (name: string) => realFile(`other-retailers/lcbo-2011/${name}.csv`);
const rowsOf = (name: string) =>
  parse<Record<string, string>>(readFileSync(fileOf(name)), { columns: true });

describe.skipIf(!hasRealData)("the LCBO's stores and stock of 2011", () => {
  const installation = newInstallation();
  const reports = {};
  let call;

  beforeAll(async () => {
    call = connectApi({ baseUrl: (await installation.serve()).url, fetch });
    for (const [kind, name, ...more] of [
      ["prices", "products", "--as-of", "2011-01-07"],
      ["stores", "stores"],
      ["stock", "inventories"],
    ]) {
      const mapping = join(ROOT, `docs/mappings/lcbo-2011-${kind}.json`);
      const { stdout, stderr } = await installation.run(
        "import",
        kind,
        fileOf(name),
        "--retailer",
        "lcbo",
        "--mapping",
        mapping,
        "--json",
        ...more,
      );
      expect(stdout, stderr).toContain("created");
      reports[kind] = JSON.parse(stdout.trim().split("\n").at(-1));
    }
  }, 60_000);
  afterAll(() => installation.remove());

  function stockedWines() {
    const counted = new Set(rowsOf("inventories").map((count) => count.product_id));
    return rowsOf("products").filter(
      (product) => product.primary_category === "Wine" && counted.has(product.id),
    );
  }

  test("they import, with beer and spirits skipped", () => {
    const wines = new Set(stockedWines().map(({ id }) => id));
    const stores = new Set(rowsOf("stores").map(({ id }) => id));
    const counts = rowsOf("inventories");
    const placed = counts.filter((count) => stores.has(count.store_id));
    const created = placed.filter((count) => wines.has(count.product_id)).length;
    expect(reports.stores).toMatchObject({ created: 608, rejected: [] });
    expect(reports.stock).toMatchObject({ created, skipped: placed.length - created });
    // A few counts name a store that the list of stores lacks.
    expect(reports.stock.rejected).toHaveLength(counts.length - placed.length);
  });

  test("a list searched from M5V ranks them as the files themselves do", async () => {
    const list = stockedWines();
    const wineIds = [];
    for (const { name } of list) {
      const { items } = unwrap(
        await call(searchEndpoint, { query: { q: name, province: "ON", inStock: true } }),
      );
      expect(items, name).toHaveLength(1);
      wineIds.push(items[0].id);
    }
    const { origin, stores } = unwrap(
      await call(nearestEndpoint, { body: { wineIds, postalCode: "M5V" } }),
    );
    expect(origin).toEqual({ lat: expect.closeTo(43.65, 1), lng: expect.closeTo(-79.39, 1) });

    // The spherical law of cosines, where the server uses haversines.
    const [sin, cos] = [Math.sin, Math.cos].map((of) => (degrees) => of((degrees * Math.PI) / 180));
    const counts = rowsOf("inventories").filter(
      (count) => Number(count.quantity) > 0 && list.some(({ id }) => id === count.product_id),
    );
    const expected = rowsOf("stores")
      .map(({ id, name, latitude, longitude }) => ({
        name,
        stocked: counts.filter((count) => count.store_id === id).length,
        km:
          6371 *
          Math.acos(
            sin(origin.lat) * sin(latitude) +
              cos(origin.lat) * cos(latitude) * cos(longitude - origin.lng),
          ),
      }))
      .filter(({ stocked, km }) => stocked > 0 && km <= 100)
      .sort((a, b) => b.stocked - a.stocked || a.km - b.km)
      .slice(0, 20);
    expect(stores).toHaveLength(20);
    expect(stores).toMatchObject(
      expected.map(({ km, ...store }) => ({
        ...store,
        distanceKm: expect.closeTo(km, 2),
        outOfDate: true,
      })),
    );
  });
});
