import { readFileSync } from "node:fs";
import { connectApi } from "@wrs/api-client/connect";
import { unwrap } from "@wrs/api-client/outcome";
import { searchEndpoint, type SearchPage } from "@wrs/schemas/search";
import { parse } from "csv-parse/sync";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { newInstallation } from "../support/built-server";
import { seededRandom } from "../support/random";
import { loadRealFiles } from "../support/real-catalogue";
import { hasRealData, realFile } from "../support/real-data";

const rowsOf = (path: string) =>
  parse<Record<string, string>>(readFileSync(realFile(path)), { columns: true, bom: true });
const numberIn = (url: string) => /(\d+)\/?$/.exec(url)?.[1];

/** Each wine that BC lists too, under the other list's name. */
function namesElsewhere() {
  const names = new Map([
    ...rowsOf("other-retailers/lcbo-2025.csv").map((row) => [
      `lcbo-2025 ${numberIn(row.uri)}`,
      row.title,
    ]),
    ...rowsOf("other-retailers/saq-2016.csv").map((row) => [
      `saq-2016 ${numberIn(row.url)}`,
      row.titre,
    ]),
    ...rowsOf("reviews/wine-enthusiast.csv").map((row) => [`wine-enthusiast ${row.id}`, row.title]),
  ] as [string, string][]);
  return rowsOf("same-wine.csv")
    .filter((pair) => pair.bc_skus)
    .map((pair) => ({
      name: names.get(`${pair.source} ${pair.id}`),
      skus: pair.bc_skus.match(/\d+/g),
    }));
}

/** Drops or changes any one letter. */
function withSlip(name: string, { int, pick }) {
  const { index } = pick([...name.matchAll(/\p{L}/gu)]);
  const wrong = pick(
    [..."abcdefghijklmnopqrstuvwxyz"].filter((letter) => letter !== name[index].toLowerCase()),
  );
  return name.slice(0, index) + (int(0, 1) ? wrong : "") + name.slice(index + 1);
}

/** BC's list has no region column. It starts a name with the appellation, and these are in each region. */
const FILED_UNDER = {
  Bordeaux:
    /^(BORDEAUX(?! BLEND)|PESSAC|PAUILLAC|S(AIN)?T\.? (EMILION|JULIEN|ESTEPHE)|MARGAUX|POMEROL|(HAUT )?MEDOC|FRONSAC|MOULIS|LISTRAC|SAUTERNES|BARSAC|GRAVES|LALANDE|COTES DE (CASTILLON|BOURG|BORDEAUX))/,
  Burgundy:
    /^(BOURGOGNE|MEURSAULT|CHABLIS|GEVREY|BEAUNE|CORTON|POMMARD|VOLNAY|PULIGNY|CHASSAGNE|POUILLY FUISSE|NUITS|VOSNE|CHAMBOLLE|MACON|MERCUREY|SANTENAY|CLOS (DE )?VOUGEOT|MOREY)/,
  Rhône:
    /^(COTES? DU RHONE|CHATEAUNEUF|COTE ROTIE|S(AIN)?T\.? JOSEPH|H?ERMITAGE|CROZES|GIGONDAS|CORNAS|CONDRIEU|VACQUEYRAS|RASTEAU|TAVEL|LIRAC|VENTOUX)/,
  Loire: /^(SANCERRE|POUILLY FUME|VOUVRAY|MUSCADET|CHINON|TOURAINE|SAUMUR|ANJOU|SAVENNIERES)/,
  Piedmont:
    /^(BAROLO|BARBARESCO|LANGHE|GAVI|ROERO|PIEMONTE|(BARBERA|DOLCETTO|NEBBIOLO|MOSCATO) D.?(ALBA|ASTI))/,
  Tuscany: /^(TOSCANA|CHIANTI|BRUNELLO|BOLGHERI|ROSSO DI MONT|VINO NOBILE|MAREMMA|MORELLINO)/,
  Veneto: /^(AMARONE|VALPOLICELLA|SOAVE|VENETO|RIPASSO|BARDOLINO)/,
  Rioja: /^RIOJA/,
  California:
    /^(NAPA|SONOMA|CALIFORNIA)| - .*\b(NAPA VALLEY|SONOMA|PASO ROBLES|RUSSIAN RIVER|LODI|OAKVILLE|MONTEREY)\b/,
  "South Australia":
    / - .*\b(BAROSSA|MCLAREN VALE|COONAWARRA|CLARE VALLEY|EDEN VALLEY|ADELAIDE HILLS)\b/,
};

describe.skipIf(!hasRealData)("searching BC's list", () => {
  const installation = newInstallation();
  let call;
  const search = async (query) =>
    unwrap<SearchPage>(
      await call(searchEndpoint, { query: { province: "BC", sort: "match", ...query } }),
    );

  async function everyWine(query) {
    const wines = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await search({ ...query, sort: "price", cursor });
      wines.push(...page.items);
      cursor = page.nextCursor;
    }
    return wines;
  }

  beforeAll(async () => {
    await loadRealFiles(installation, "bc");
    call = connectApi({ baseUrl: (await installation.serve()).url, fetch });
  }, 60_000);
  afterAll(() => installation.remove());

  test.each([
    ["as it is", 0.93, (name) => name],
    ["with one wrong or missing letter", 0.88, withSlip],
  ])(
    "another list's name, %s, has the wine in the first three",
    { timeout: 60_000 },
    async (how, least, typed) => {
      const [pairs, random, missed] = [namesElsewhere(), seededRandom(19), []];
      for (const { name, skus } of pairs) {
        const q = typed(name, random);
        const firstThree = (await search({ q })).items.slice(0, 3);
        if (!firstThree.some(({ price }) => skus.includes(price?.sku)))
          missed.push(`${q}: ${firstThree.map((wine) => wine.name).join("; ")}`);
      }
      console.log(`In the first three, ${how}: ${pairs.length - missed.length} of ${pairs.length}`);
      expect(1 - missed.length / pairs.length, missed.join("\n")).toBeGreaterThanOrEqual(least);
    },
  );

  test.each([
    ["Kim Crawford Sauvignon Blanc 2023", /^(?=.*Kim Crawford)(?=.*Sauvignon Blanc)/],
    ["Veuve Clicquot Brut NV", /Veuve Clicquot/],
    ["Ruffino Chianti DOCG", /^(?=.*Ruffino)(?=.*Chianti)/],
    ["Meiomi Pinot Noir California", /^(?=.*Meiomi)(?=.*Pinot Noir)/],
    ["Moet et Chandon", /Mo.t .*Chandon/],
    ["La Marca Prosecco", /La ?marca/i],
    ["yellowtail", /Yellow ?tail/i],
    ["Cabernet Savignon", /Cabernet Sauvignon/],
    ["Grey Monk Pinot Gris", /Gray Monk.*Pinot Gris/],
  ])("%s finds its wine first", async (q, name) => {
    expect((await search({ q })).items[0].name).toMatch(name);
  });

  test("a region holds the wines filed under its appellations", { timeout: 60_000 }, async () => {
    const all = await everyWine({ minCents: 0 });
    const rows = rowsOf("bc-price-list/2026-01.csv");
    const listedAs = new Map(rows.map((row) => [row.PRODUCT_SKU_NO, row.PRODUCT_LONG_NAME]));
    const shares = {};
    for (const [region, pattern] of Object.entries(FILED_UNDER)) {
      const found = new Set((await everyWine({ region })).map(({ id }) => id));
      const filed = all.filter(({ price }) => pattern.test(listedAs.get(price.sku)));
      const missed = filed.filter(({ id }) => !found.has(id));
      shares[region] = `${filed.length - missed.length} of ${filed.length}`;
      expect.soft(missed.length / filed.length, region).toBeLessThanOrEqual(0.05);
    }
    console.log("Found by the region filter:", shares);
    expect(await everyWine({ region: "USA" })).toEqual(
      await everyWine({ region: "United States" }),
    );
  });
});
