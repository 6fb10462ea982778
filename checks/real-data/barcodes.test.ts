import { readFileSync } from "node:fs";
import { get } from "node:http";
import { buffer } from "node:stream/consumers";
import { gunzipSync } from "node:zlib";
import { normaliseCode } from "@wrs/rules/barcode/normalise";
import { readShelfPage, shelfPageOf } from "@wrs/rules/barcode/shelf";
import { parse } from "csv-parse/sync";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { newInstallation } from "../support/built-server";
import { loadRealFiles } from "../support/real-catalogue";
import { hasRealData, realFile } from "../support/real-data";

const MORE_CODES = "bc-more-barcodes.csv";
/** BC files these under wine, and its price list is imported without them. */
const RICE_WINES = ["30310", "59717", "344242"];

/** The rows whose column holds a valid code, which is added as `gtin`. */
function codedRows(file: string, column: string): Record<string, string>[] {
  const options = { columns: true, bom: true } as const;
  return parse<Record<string, string>>(readFileSync(realFile(file)), options).flatMap((row) => {
    const reading = normaliseCode(row[column]);
    return reading.ok ? { ...row, gtin: reading.gtin } : [];
  });
}
const bcCodes = (ofWine: boolean) =>
  new Set(
    codedRows("bc-price-list/2026-01.csv", "PRODUCT_BASE_UPC_NO")
      .filter((row) => (row.ITEM_CATEGORY_NAME === "Wine") === ofWine)
      .map(({ gtin }) => gtin),
  );
const winesIn = (answer) => answer.wines ?? (answer.wine ? [answer.wine] : []);
const share = (part: number, whole: number) =>
  `${part} of ${whole} (${((100 * part) / whole).toFixed(1)}%)`;

function essentials({ id, name, vintage, scannedSize, price, otherVintagePrice, ...wine }) {
  const review = wine.review ?? wine.otherVintageReview;
  const words = [review?.score, review?.vintage, review?.plain.summary];
  return { id, name, vintage, scannedSize, price, otherVintagePrice, words };
}

describe.skipIf(!hasRealData)("BC's barcodes", { timeout: 400_000 }, () => {
  const installation = newInstallation();
  let api: string;
  const ask = async (path: string) => JSON.parse(await (await fetch(api + path)).text());
  const scan = (code: string, province = "BC") => ask(`/scan?code=${code}&province=${province}`);
  beforeAll(async () => {
    await loadRealFiles(installation, "bc");
    api = `${(await installation.serve()).url}/api/v1`;
  }, 400_000);
  afterAll(() => installation.remove());

  test("an unlisted code has its wine among the suggestions", async () => {
    const importCodes = ["import", "barcodes", realFile(MORE_CODES), "--retailer", "bcliquor"];
    const rows = codedRows(MORE_CODES, "barcode").filter(({ sku }) => !RICE_WINES.includes(sku));
    const before = [];
    for (const { gtin } of rows) before.push(await scan(gtin));
    const others = [];
    for (const gtin of bcCodes(false)) others.push((await scan(gtin)).suggestions);
    const unknownOthers = others.filter(Boolean);
    const misled = unknownOthers.filter((wines) => wines.length > 0).length;

    const { stdout } = await installation.run(...importCodes, "--json");
    expect(JSON.parse(stdout.trim().split("\n").at(-1))).toMatchObject({ created: rows.length });
    let [unknown, right, first] = [0, 0, 0];
    for (const [place, { gtin, sku }] of rows.entries()) {
      const own = winesIn(await scan(gtin)).find(({ price }) => price?.sku === sku);
      expect.soft(own, `${gtin} opens SKU ${sku}`).toBeDefined();
      const rank = before[place].suggestions?.findIndex(
        (wine) => wine.familyKey === own?.familyKey,
      );
      if (rank !== undefined) unknown++;
      if (rank >= 0) right++;
      if (rank === 0) first++;
    }
    console.log(`Right wine suggested: ${share(right, unknown)}; first: ${share(first, unknown)}`);
    console.log(`Other products with any suggestion: ${share(misled, unknownOthers.length)}`);
    expect(right / unknown).toBeGreaterThanOrEqual(0.55);
    expect(misled / unknownOthers.length).toBeLessThan(0.2);
  });

  test("with every list loaded, a shelf is small and answers as the server does", async () => {
    await loadRealFiles(installation, "lcbo", "saq", "bcReviews", "wineEnthusiast");
    for (const province of ["BC", "ON"]) {
      const wire = await new Promise<Buffer>((resolve) =>
        get(
          `${api}/shelf?province=${province}`,
          { headers: { "accept-encoding": "gzip" } },
          (response) => resolve(buffer(response)),
        ),
      );
      const { codes, shelf } = JSON.parse(gunzipSync(wire).toString());
      const firstCodes = shelf.pages.map(({ from }) => from);
      const pages = shelf.pages.map(({ text }) => readShelfPage(text, shelf.shared));
      let compared = 0;
      for (const gtin of bcCodes(true)) {
        const kept = pages[shelfPageOf(firstCodes, gtin)]?.(gtin) ?? [];
        if (province !== "BC" && kept.length === 0) continue;
        const served = winesIn(await scan(gtin, province));
        expect(kept.map(essentials), gtin).toEqual(served.map(essentials));
        if (served.length > 0) compared++;
      }
      console.log(`${province}: ${codes} codes in ${wire.length} bytes; ${compared} compared`);
      expect(compared).toBeGreaterThan(province === "BC" ? 5000 : 100);
      expect.soft(wire.length).toBeLessThan(600_000);
    }
  });
});
