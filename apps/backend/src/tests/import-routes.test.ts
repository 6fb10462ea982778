import { feedsEndpoint, saveFeedEndpoint } from "@wrs/schemas/feeds";
import * as routes from "@wrs/schemas/imports";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { fetchDueFeeds } from "@/controllers/imports/feeds.controller";
import { downloadFeed } from "@/imports/feed-source";
import { startBackend, type Backend } from "./helpers/backend";
import { code, importsOn } from "./helpers/imports";
import { startLoopback } from "./helpers/loopback";

let backend: Backend;
let call;

beforeEach(async () => {
  backend = await startBackend({ at: "2027-01-06T20:00:00Z" });
  const editor = await backend.signUp({ role: "editor" });
  call = async (endpoint, input = {}) => {
    const outcome = await editor.call(endpoint, input);
    if (!outcome.ok) throw new Error(outcome.error.message);
    return outcome.data;
  };
});
afterEach(() => backend.stop());

const target = { kind: "prices", retailer: "bcliquor" };

async function upload(text: string) {
  const form = new FormData();
  form.set("file", new File([text], "list.csv"));
  return call(routes.uploadImportFileEndpoint, { query: target, form });
}

async function run(body) {
  const { id } = await call(routes.startImportEndpoint, {
    body: { ...target, asOf: "2027-01-05", ...body },
  });
  const read = () => call(routes.importRunEndpoint, { params: { id } });
  await vi.waitUntil(async () => ["done", "failed"].includes((await read()).state), 50_000);
  return read();
}

it("uploads, maps, previews, commits and undoes a price list", async () => {
  const text = `Item,name,style,barcode,Cost\n1,Test Wine,red,${code(1)},1999\n2,Test Two,red,,=1+1\n`;
  const { fileId, missing } = await upload(text);
  expect(missing).toEqual(["sku", "price"]);
  const mapping = { columns: { sku: "Item", price: { from: "Cost", cents: true } } };
  const { scan } = importsOn(backend);

  expect((await run({ fileId, mapping, dryRun: true })).summary).toMatchObject({
    created: 1,
    rejected: 1,
  });
  expect(await scan(1)).toEqual([]);
  const params = { id: (await run({ fileId, mapping, dryRun: false })).id };
  expect(await scan(1)).toMatchObject([{ price: { shownCents: 1999 } }]);
  expect(await upload(text)).toMatchObject({ mappingSource: "saved", missing: [] });
  expect(
    (await call(routes.importIssuesEndpoint, { params, query: { level: "rejected" } })).items,
  ).toMatchObject([{ line: 3 }]);
  expect((await call(routes.importIssuesCsvEndpoint, { params })).csv).toContain(
    '3,rejected,"The price',
  );

  await call(routes.undoImportEndpoint, { params });
  expect(await scan(1)).toEqual([]);
  expect((await call(routes.importLogEndpoint, { query: {} })).items).toMatchObject([
    { state: "undone" },
  ]);
});

it("fetches a feed when due, holds its new wines and keeps old data when it fails", async () => {
  const { load, scan } = importsOn(backend);
  const list = (price) => `sku,name,style,barcode,price\n1,Test Wine,red,${code(1)},${price}\n`;
  await load("prices", list(10));
  const answer = vi.fn(() => new Response(`${list(12)}2,Test New,white,${code(2)},20\n`));
  const source = await startLoopback(answer);
  await call(saveFeedEndpoint, {
    params: target,
    body: { url: source.url, everyMinutes: 60, complete: false },
  });

  await fetchDueFeeds(backend.services);
  await fetchDueFeeds(backend.services);
  expect(answer).toHaveBeenCalledOnce();
  expect(await scan(2)).toEqual([]);
  const { items } = await call(routes.heldRowsEndpoint, { query: { reason: "new_wine" } });
  await call(routes.decideHeldRowsEndpoint, { body: { ids: [items[0].id], accept: true } });
  expect(await scan(2)).toMatchObject([{ price: { shownCents: 2000, asOf: "2027-01-06" } }]);

  answer.mockReturnValue(new Response("", { status: 500 }));
  backend.setTime("2027-01-06T21:01:00Z");
  await fetchDueFeeds(backend.services);
  await source.stop();
  expect((await call(feedsEndpoint)).items[0].lastRun).toMatchObject({
    state: "failed",
    error: expect.stringContaining("500"),
  });
  expect(await scan(1)).toMatchObject([{ price: { shownCents: 1200 } }]);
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
