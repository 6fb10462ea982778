import { unwrap } from "@wrs/api-client/outcome";
import { completeGtin } from "@wrs/rules/barcode/gtin";
import { readShelfPage, shelfPageOf } from "@wrs/rules/barcode/shelf";
import { unknownCodesEndpoint } from "@wrs/schemas/admin/unknown-codes";
import { linkBarcodeEndpoint } from "@wrs/schemas/admin/wines";
import { reportChoiceEndpoint, scanEndpoint } from "@wrs/schemas/scan";
import { shelfEndpoint } from "@wrs/schemas/shelf";
import { v7 } from "uuid";
import { afterAll, expect, test } from "vitest";
import { flushScanCounts } from "@/controllers/scan/scan-counts.controller";
import { refreshSearch } from "@/search/refresh";
import { startBackend } from "./helpers/backend";
import { code, importsOn } from "./helpers/imports";
import { startLoopback } from "./helpers/loopback";

const elsewhere = (number: number) => completeGtin(`95200000${1000 + number}`);
const TITLES = {
  [elsewhere(1)]: { product_name: "Merlot 750ml", brands: "Tallowmere" },
  [code(13)]: { product_name: "Tallowmere Riesling" },
  [code(14)]: { product_name: "Crunchy peanut butter", brands: "Nutkin" },
};
const source = await startLoopback(({ url }) => {
  const product = TITLES[`0${/\d{13}/.exec(url)}`];
  return product ? Response.json({ product }) : new Response(null, { status: 404 });
});
const backend = await startBackend({
  at: "2027-01-06T20:00:00Z",
  env: { BARCODE_SOURCE_URL: source.url },
});
afterAll(() => Promise.all([backend.stop(), source.stop()]));

await importsOn(backend).load(
  "prices",
  `sku,name,barcode,size_ml,price,sale_price,sale_ends
1,Tallowmere Merlot,${code(10)},750,20,15,2027-01-08
2,Tallowmere Merlot,${code(11)},1500,38,,
3,Tallowmere Riesling,${code(20)},750,20,,
4,Quillon Gamay,${code(20)}|${code(900)},750,20,,`,
);
const scan = async (gtin: string) =>
  unwrap(await backend.call(scanEndpoint, { query: { code: gtin, province: "BC" } }));
const suggested = async (gtin: string) => {
  const answer = await scan(gtin);
  if (answer.result !== "unknown") throw new Error("The code is known.");
  return answer.suggestions;
};
const namesFor = async (gtin: string) => (await suggested(gtin)).map(({ name }) => name);
const fetchShelf = async (edition?: string) =>
  unwrap(await backend.call(shelfEndpoint, { query: { province: "BC", edition } }));
async function shelved(gtin: string) {
  const { pages, shared } = (await fetchShelf()).shelf;
  const firstCodes = pages.map(({ from }) => from);
  return readShelfPage(pages[shelfPageOf(firstCodes, gtin)].text, shared)(gtin);
}

test("a maker's nearest codes are suggested, each wine once and at its usual size", async () => {
  expect(await suggested(code(12))).toMatchObject([
    { name: "Tallowmere Merlot", price: { sizeMl: 750 } },
    ...[{}, {}],
  ]);
  expect(await namesFor(elsewhere(0))).toEqual([]);
});

test("a title finds its wine under any maker, and rules out neighbours that it can't be", async () => {
  expect(await namesFor(elsewhere(1))).toEqual(["Tallowmere Merlot"]);
  expect(await namesFor(code(13))).toEqual(["Tallowmere Riesling"]);
  expect(await namesFor(code(14))).toEqual([]);
});

test("choices are counted once each, and open nothing for others until an editor confirms", async () => {
  const gtin = code(15);
  const [merlot, other] = await suggested(gtin);
  const choose = async (id: string, wineId: string | null) =>
    unwrap(await backend.call(reportChoiceEndpoint, { params: { id }, body: { gtin, wineId } }));
  const [changed, undone] = [v7(), v7()];
  for (const id of [changed, undone, v7()]) await choose(id, other.id);
  for (const id of [changed, changed, v7()]) await choose(id, merlot.id);
  await choose(undone, null);
  expect(await scan(gtin)).toMatchObject({ result: "unknown" });
  expect(await shelved(gtin)).toEqual([]);

  await flushScanCounts(backend.services);
  const { call } = await backend.signUp({ role: "editor" });
  const waiting = async () =>
    unwrap(await call(unknownCodesEndpoint, { query: { show: "chosen" } })).items;
  expect(await waiting()).toMatchObject([
    {
      id: gtin,
      choices: [
        { wine: { id: merlot.id }, times: 2 },
        { wine: { id: other.id }, times: 1 },
      ],
    },
  ]);
  unwrap(
    await call(linkBarcodeEndpoint, { body: { wineId: merlot.id, barcode: gtin, sizeMl: null } }),
  );
  expect(await waiting()).toEqual([]);
  await refreshSearch(backend.services);
  expect(await shelved(gtin)).toMatchObject([{ id: merlot.id }]);
});

test("the shelf prices each bottle, keeps both wines of a code, and is sent only when it changes", async () => {
  expect(await shelved(code(10))).toMatchObject([{ price: { shownCents: 1500 } }]);
  expect(await shelved(code(11))).toMatchObject([{ price: { shownCents: 3800 } }]);
  expect(await shelved(code(20))).toHaveLength(2);
  const { edition } = await fetchShelf();
  backend.setTime("2027-01-07T20:00:00Z");
  expect(await fetchShelf(edition)).toMatchObject({ edition, shelf: null });
  backend.setTime("2027-01-09T20:00:00Z");
  expect(await shelved(code(10))).toMatchObject([{ price: { shownCents: 2000 } }]);
});
