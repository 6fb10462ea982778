import { feedsEndpoint, fetchFeedEndpoint, saveFeedEndpoint } from "@wrs/schemas/feeds";
import { decideHeldRowsEndpoint, heldRowsEndpoint } from "@wrs/schemas/imports";
import { unwrap } from "@wrs/api-client/outcome";
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from "vitest";
import { startDueFeeds } from "@/controllers/imports/feeds.controller";
import { downloadFeed } from "@/imports/feed-source";
import { startBackend, type Backend } from "./helpers/backend";
import { code, importsOn, priceList } from "./helpers/imports";
import { startLoopback } from "./helpers/loopback";

const MONTHLY = 44_640;
const params = { kind: "prices", retailer: "bcliquor" };

let backend: Backend;
let call, load, scan;

beforeEach(async () => {
  backend = await startBackend({ at: "2027-01-06T20:00:00Z" });
  const editor = await backend.signUp({ role: "editor" });
  call = (endpoint, input = {}) => editor.call(endpoint, input).then(unwrap);
  ({ load, scan } = importsOn(backend));
});
afterEach(() => backend.stop());

async function addFeed(answer, { retailer = "bcliquor", address = (url) => url, ...fields } = {}) {
  const source = await startLoopback(answer);
  onTestFinished(source.stop);
  const body = { url: address(source.url), everyMinutes: MONTHLY, complete: false, ...fields };
  await call(saveFeedEndpoint, { params: { ...params, retailer }, body });
}

const feedOf = async (slug = "bcliquor") =>
  (await call(feedsEndpoint)).items.find(({ retailer }) => retailer === slug);

async function fetchDue(at?: string) {
  if (at) backend.setTime(`2027-01-06T${at}:00Z`);
  await Promise.all((await startDueFeeds(backend.services)).map(({ finished }) => finished));
  return (await feedOf()).lastRun;
}

it("retries a failed fetch soon, keeps old data meanwhile, and holds new wines", async () => {
  await load("prices", priceList(1, 10));
  const answer = vi.fn(() => new Response("", { status: 503 }));
  await addFeed(answer);
  expect(await fetchDue()).toMatchObject({
    state: "failed",
    error: expect.stringContaining("503"),
  });
  await fetchDue("20:01");
  expect(answer).toHaveBeenCalledOnce();
  expect(await scan(1)).toMatchObject([{ price: { shownCents: 1000 } }]);

  answer.mockImplementation(() => new Response(priceList(2, 12)));
  await fetchDue("20:03");
  expect((await feedOf()).nextFetchAt).toMatch("2027-02-06");
  expect(await scan(2)).toEqual([]);
  const { items } = await call(heldRowsEndpoint, { query: { reason: "new_wine" } });
  await call(decideHeldRowsEndpoint, { body: { ids: [items[0].id], accept: true } });
  expect(await scan(2)).toMatchObject([{ price: { shownCents: 1200, asOf: "2027-01-06" } }]);
});

it("fetches others while one hangs, and that one again once its server seems to have died", async () => {
  let release;
  const hanging = new Promise((resolve) => (release = resolve));
  const slow = vi.fn(() => hanging.then(() => new Response("", { status: 503 })));
  await addFeed(slow);
  await addFeed(() => new Response(priceList(1)), { retailer: "lcbo" });
  const started = await startDueFeeds(backend.services);
  await Promise.race(started.map(({ finished }) => finished));
  expect((await feedOf("lcbo")).lastRun.state).toBe("done");

  backend.setTime("2027-01-06T20:04:00Z");
  expect(await startDueFeeds(backend.services)).toEqual([]);
  backend.setTime("2027-01-06T20:11:00Z");
  started.push(...(await startDueFeeds(backend.services)));
  release();
  await Promise.all(started.map(({ finished }) => finished));
  expect(slow).toHaveBeenCalledTimes(2);
});

it.each([
  ["only a header", priceList(0), "no rows"],
  ["every row rejected", priceList(2, "soon"), "Line 2"],
  ["no row that can be placed", "sku,name,price\n1,Test,9\n", "style"],
])("fails a feed with %s", async (_, file, cause) => {
  await addFeed(() => new Response(file), { complete: true });
  expect(await fetchDue()).toMatchObject({
    state: "failed",
    error: expect.stringContaining(cause),
  });
});

it("dates a feed by its own dates", async () => {
  await load("prices", priceList(1), { asOf: "2024-01-01" });
  const file = `sku,name,style,barcode,price,sale_price,price_starts\n1,Test Wine 1,red,${code(1)},20,15,2024-03-01\n`;
  await addFeed(() => new Response(file));
  await fetchDue();
  expect(await scan(1)).toMatchObject([{ price: { asOf: "2024-03-01", onSale: false } }]);
});

it("holds a file that is cut short, until an editor takes that very file", async () => {
  await load("prices", priceList(10));
  const answer = vi.fn(() => new Response(priceList(8)));
  await addFeed(answer, { complete: true });
  const { id: heldRunId, needsConfirmation } = await fetchDue();
  expect([needsConfirmation, (await scan(10))[0].price]).toMatchObject([
    true,
    { shownCents: 2000 },
  ]);

  await call(fetchFeedEndpoint, { params, query: { heldRunId } });
  await vi.waitUntil(async () => (await feedOf()).nextFetchAt > "2027-02", 50_000);
  expect((await scan(10))[0].price).toBeNull();
  expect(answer).toHaveBeenCalledOnce();
  await expect(call(fetchFeedEndpoint, { params, query: { heldRunId } })).rejects.toThrow(
    "no longer",
  );
});

it("never shows a password or key, keeps them through an edit, and sends them to no other server", async () => {
  const answer = vi.fn(() => new Response(priceList(1)));
  await addFeed(answer, {
    address: (url) => `${url.replace("//", "//me:hunter2@")}/a?api_key=k3y`,
  });
  const { url, version } = await feedOf();
  expect(url).not.toMatch(/hunter2|k3y/);

  const save = (address) =>
    call(saveFeedEndpoint, {
      params,
      body: { url: address, everyMinutes: 60, complete: false, version },
    });
  await expect(save(url.replace("127.0.0.1", "localhost"))).rejects.toThrow("Type the password");
  await save(url.replace("/a?", "/b?"));
  await fetchDue();
  const [request] = answer.mock.lastCall;
  expect(request.url).toMatch("/b?api_key=k3y");
  expect(request.headers.get("authorization")).toBe(`Basic ${btoa("me:hunter2")}`);
});

it("gives up on a feed that is too slow or too large", async () => {
  const endless = (headers) =>
    new Response(new ReadableStream({ start: (body) => body.enqueue(Buffer.from("sku")) }), {
      headers,
    });
  const source = await startLoopback(({ url }) =>
    endless(url.endsWith("large") ? { "content-length": "600000000" } : {}),
  );
  const download = (path, ms) =>
    downloadFeed(backend.services, source.url + path, "file", new AbortController().signal, ms);
  await expect(download("/slow", 200)).rejects.toThrow("too long");
  await expect(download("/large", 20_000)).rejects.toThrow("500 MB");
  await source.stop();
});
