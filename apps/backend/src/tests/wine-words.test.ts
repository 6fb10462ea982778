import { expect, it, onTestFinished } from "vitest";
import { rebuildAnalyses } from "@/catalogue/reread-reviews";
import { winesByBarcode } from "@/controllers/wines/wines.controller";
import { retailerFor } from "@/imports/retailer";
import { startBackend } from "./helpers/backend";
import { code, importsOn } from "./helpers/imports";
import { startReleased } from "./helpers/released";
import { shelvesOf } from "./helpers/shelves";

async function start() {
  const backend = await startBackend();
  onTestFinished(backend.stop);
  const { load, scan } = importsOn(backend);
  const get = async (path) => (await backend.app.request(`/api/v1${path}`)).json();
  return { backend, load, get, scan: async (number) => (await scan(number))[0] };
}

const REVIEWS = "name,style,barcode,vintage,score,reviewer,published,text\n";

it("ranks a score by its number, shows it as written and refuses another scale", async () => {
  const { load, scan } = await start();
  const scores = ["90+", "92-94", "(93)", "88.5", "17.5/20", "4.5 stars"];
  const rows = scores.map(
    (score, at) => `Test Red ${at},red,${code(at)},2020,${score},Test,,Plum. (May 2022)`,
  );
  const { rejected } = await load("reviews", REVIEWS + rows.join("\n"));
  expect(rejected.map(({ reason }) => /another scale/.test(reason))).toEqual([true, true]);
  for (const [at, score] of [90, 92, 93, 88].entries())
    expect((await scan(at)).review).toMatchObject({
      score,
      scoreAsWritten: scores[at],
      publishedAt: "2022-05-01",
      monthOnly: true,
    });
});

it("files a review under the year that it is about, and lets none with no year pose as a bottle's own", async () => {
  const { load, scan, get } = await start();
  await load(
    "prices",
    `sku,name,style,barcode,price\n1,Test Alder,red,${code(1)},20\n2,Test Birch,red,${code(2)},20`,
  );
  await load(
    "reviews",
    `${REVIEWS}Test Alder,red,${code(1)},,90,Test,,The 2017 is full of plum.
Test Birch,red,${code(2)},,95,Test,,Plum. Drink by 2019.
Test Cedar,sparkling,${code(3)},NV,91,Test,,Apple.`,
  );
  expect(await scan(1)).toMatchObject({
    vintage: null,
    review: null,
    otherVintageReview: { vintage: 2017 },
  });
  expect(await scan(2)).toMatchObject({
    review: null,
    otherVintageReview: { vintage: null, score: 95 },
  });
  expect((await scan(3)).review.score).toBe(91);
  const { lists } = await get("/home?province=BC");
  const best = lists.filter(({ kind }) => kind === "top_score").flatMap(({ wines }) => wines);
  expect(best.map(({ name }) => name)).not.toContain("Test Birch");
});

it("leads with a review that can be summarised, over a newer one in French", async () => {
  const { load, scan } = await start();
  await load(
    "reviews",
    `${REVIEWS}Test Alder,red,${code(1)},2020,90,Test A,2022-01-01,Dry with plum.
Test Alder,red,${code(1)},2020,94,Test B,2024-01-01,Un vin rouge avec des notes de cassis et de vanille.`,
  );
  expect(await scan(1)).toMatchObject({
    score: 90,
    review: { score: 90 },
    otherReviews: [{ score: 94 }],
  });
});

it("summarises a retailer's note in every province, and checks a critic's sweet against its sugar", async () => {
  const { backend, load, scan } = await start();
  const retailer = await retailerFor(backend.services, "prices", "lcbo");
  const columns = "sku,name,style,barcode,vintage,price";
  const alder = `1,Test Alder,white,${code(1)},2022,20`;
  const { warnings } = await load(
    "prices",
    `${columns},note,sugar_g_l\n${alder},"A simple, light-bodied wine with pear.","3,5 g/L"\n2,Test Birch,white,${code(2)},2022,20,N/A,lots`,
    { retailer },
  );
  expect(warnings).toMatchObject([{ line: 3, reason: expect.stringContaining("sugar") }]);
  await load("prices", `${columns}\n${alder}`, { retailer });
  expect(await scan(1)).toMatchObject({
    score: null,
    retailerNote: { retailer: "LCBO", plain: { summary: "A light wine that tastes of pear." } },
    retailerSweetness: { meaning: "Dry", sugarGl: "3.5" },
  });
  expect((await scan(2)).retailerNote).toBeNull();

  await load(
    "reviews",
    `${REVIEWS}Test Alder,white,${code(1)},2022,90,Test,,"The palate is sweet, with pear."`,
  );
  const [reviewed] = await winesByBarcode(backend.services, code(1), "ON");
  expect(reviewed).toMatchObject({
    retailerNote: null,
    retailerSweetness: { meaning: "Dry" },
    review: { plain: { sweetness: null } },
  });
});

it("says whether a wine is worth it, and offers better ones for no more", async () => {
  const { load, scan, get } = await start();
  const wines = [
    ...Array.from({ length: 20 }, (_, at) => [`Test Peer ${at} Merlot`, 20, 85 + (at % 2), 750]),
    ["Test Alder Malbec", 20, 88, 750],
    ["Test Birch Malbec", 19, 89, 750],
    ["Test Cedar Merlot", 20, 93, 750],
    ["Test Dogwood Malbec", 60, 96, 750],
    ["Test Elm Malbec", 12, 95, 375],
    ["Test Fir Malbec", 20, null, 750],
  ];
  const lines = (row) => wines.map((wine, at) => row(wine, at)).join("\n");
  await load(
    "prices",
    `sku,name,style,barcode,vintage,price,size_ml\n${lines(([name, price, , ml], at) => `${at + 1},${name},red,${code(at)},2020,${price},${ml}`)}`,
  );
  await load(
    "reviews",
    REVIEWS +
      lines(([name, , score], at) =>
        score ? `${name},red,${code(at)},2020,${score},Test,,Plum.` : "",
      ),
  );
  const worthOf = async (at, province = "BC") =>
    get(`/wines/${(await scan(at)).id}/worth?province=${province}`);

  const { standing, alsoTry } = await worthOf(20);
  expect(standing).toEqual({
    score: 88,
    minCents: 1500,
    maxCents: 2500,
    compared: 22,
    lower: 20,
    higher: 2,
  });
  expect(alsoTry.map(({ name }) => name)).toEqual(["Test Birch Malbec", "Test Cedar Merlot"]);
  expect((await worthOf(23)).standing).toBeNull();
  expect(await worthOf(25)).toMatchObject({
    standing: null,
    alsoTry: [{ score: 89 }, { score: 88 }, { score: 93 }],
  });
  expect(await worthOf(20, "ON")).toMatchObject({ standing: null, alsoTry: [] });
});

it("offers wines that are listed without a year, under the year that was reviewed", async () => {
  const { load, scan, get } = await start();
  const names = ["Test Alder Malbec", "Test Birch Malbec", "Test Cedar Malbec"];
  const rows = names.map((name, at) => `${at + 1},${name},red,${code(at)},20,750`);
  await load("prices", ["sku,name,style,barcode,price,size_ml", ...rows].join("\n"));
  await load(
    "reviews",
    `${REVIEWS}${names[1]},red,${code(1)},2015,95,Test,,Plum.
${names[1]},red,${code(1)},2019,91,Test,,Plum.
${names[2]},red,${code(2)},2019,82,Test,,Plum.`,
  );
  expect((await get(`/wines/${(await scan(0)).id}/worth?province=BC`)).alsoTry).toMatchObject([
    {
      name: names[1],
      score: null,
      price: { shownCents: 2000 },
      otherYear: { vintage: 2019, score: 91 },
    },
  ]);
});

it("offers no likely half bottle from a list that gives no sizes", async () => {
  const { load, scan, get } = await start();
  await load(
    "prices",
    `sku,name,style,barcode,vintage,price
1,Test Alder Malbec,red,${code(0)},2020,20
2,Test Birch Malbec,red,${code(1)},2019,18
3,Test Birch Malbec,red,${code(1)},2020,35
4,Test Cedar Malbec,red,${code(2)},2019,19`,
  );
  await load(
    "reviews",
    `${REVIEWS}Test Birch Malbec,red,${code(1)},2019,95,Test,,Plum.
Test Cedar Malbec,red,${code(2)},2019,88,Test,,Plum.`,
  );
  const { alsoTry } = await get(`/wines/${(await scan(0)).id}/worth?province=BC`);
  expect(alsoTry).toMatchObject([{ name: "Test Cedar Malbec" }]);
});

it("re-files the first release's review that had no year", async () => {
  const { services, known } = await startReleased();
  await rebuildAnalyses(services);
  const [wine] = await winesByBarcode(services, known.barcodes.fenwold, "BC");
  expect(wine).toMatchObject({
    vintage: null,
    score: null,
    review: null,
    otherVintageReview: { vintage: 2017, score: 90 },
  });
});

it("leaves no empty wine behind a re-filed review, and keeps its links working", async () => {
  const { backend, scan, get } = await start();
  const add = shelvesOf(backend);
  const wine = await add.wine("Alder", {}, code(1));
  await add.review(wine, 90, { text: "The 2017 is full of plum. (May 2019)", rulesVersion: 1 });
  await rebuildAnalyses(backend.services);
  expect(await scan(1)).toMatchObject({
    vintages: [{ vintage: 2017 }],
    review: { publishedAt: "2019-05-01" },
  });
  expect((await get(`/wines/${wine.uuid}?province=BC`)).vintage).toBe(2017);
});
