import { unwrap } from "@wrs/api-client/outcome";
import { curatedCollection } from "@wrs/schemas/admin/content";
import {
  homeEndpoint,
  tipsEndpoint,
  tipsIndexEndpoint,
  videoFieldsSchema,
  videosEndpoint,
} from "@wrs/schemas/content";
import { v7 } from "uuid";
import { afterAll, beforeAll, expect, test } from "vitest";
import { removeSamples } from "@/samples";
import { removeSampleContent, SAMPLE_CLIP_PATH } from "@/samples/sample-content";
import { startBackend, type Backend } from "./helpers/backend";
import { shelvesOf } from "./helpers/shelves";

let backend: Backend;
beforeAll(
  async () => void (backend = await startBackend({ samples: true, at: "2027-01-06T18:00:00Z" })),
);
afterAll(() => backend.stop());

async function home(province = "ON") {
  return unwrap(await backend.call(homeEndpoint, { query: { province } }));
}

test("Home shows the province's sales, biggest saving first, until they end", async () => {
  const { sales, bonusPoints } = await home();
  const savings = sales.map(({ price }) =>
    Math.ceil(100 - (100 * price.shownCents) / price.regularCents),
  );
  expect(sales.length).toBeGreaterThan(1);
  expect(sales.every(({ price }) => price.onSale && price.province === "ON")).toBe(true);
  expect(savings).toEqual(savings.toSorted((a, b) => b - a));
  expect(bonusPoints.length).toBeGreaterThan(0);
  expect(bonusPoints.every(({ price }) => price.bonusPoints > 0)).toBe(true);

  backend.setTime("2027-06-01T12:00:00Z");
  expect(await home()).toMatchObject({ sales: [], bonusPoints: [] });
});

test("an editor's lists lead where their wines are sold, and the automatic ones stay", async () => {
  await removeSampleContent(backend.services);
  const titles = async (province) => (await home(province)).lists.map(({ title }) => title);
  const [inOntario, inBc] = [await titles("ON"), await titles("BC")];
  expect(inOntario).toEqual(expect.arrayContaining(["Highest scores", "Gifts", "Dinner parties"]));

  const shelves = shelvesOf(backend);
  const wine = await shelves.wine("Only In Ontario");
  await shelves.listing(wine, "lcbo");
  await backend.db.updateTable("families").set({ sample: 1 }).execute();
  const editor = await backend.signUp({ role: "editor" });
  for (const [kind, title] of [
    ["top_price", "Our bargains"],
    ["occasion", "Gifts"],
  ])
    unwrap(
      await editor.call(curatedCollection.add, { body: { kind, title, wineIds: [wine.uuid] } }),
    );

  const { lists } = await home("ON");
  expect(lists.map(({ title }) => title).sort()).toEqual([...inOntario, "Our bargains"].sort());
  expect(lists.filter(({ chosenBy }) => chosenBy === "editor")).toMatchObject([
    lists[0],
    { title: "Gifts" },
  ]);
  expect(await titles("BC")).toEqual(inBc);
  expect((await home("BC")).lists.every(({ chosenBy }) => chosenBy === "rule")).toBe(true);
  await backend.db.deleteFrom("curatedLists").execute();
  await backend.db.deleteFrom("listings").where("wineId", "=", wine.id).execute();
});

test("nothing is left on Home once the samples are removed", async () => {
  await removeSamples(backend.services);
  expect(await home()).toEqual({ sales: [], bonusPoints: [], lists: [], videos: [] });
  expect(await backend.db.selectFrom("stores").select("id").execute()).toEqual([]);
});

test("every retailer that we start with has tips", async () => {
  const { retailers } = unwrap(await backend.call(tipsIndexEndpoint, {}));
  expect(retailers).toHaveLength(
    (await backend.db.selectFrom("retailers").select("id").where("sample", "=", 0).execute())
      .length,
  );
});

test("tips hold no script, picture or link other than http and https", async () => {
  const tipsMarkdown =
    "<script>alert(1)</script> <img src=x onerror=alert(1)> ![p](https://example.com/p.png) [a](JaVaScRiPt:alert(1)) [b](data:text/html,x) [c](//example.com) <tel:911> **bold**";
  const { uuid } = await backend.db
    .updateTable("retailers")
    .set({ tipsMarkdown })
    .where("slug", "=", "saq")
    .returning("uuid")
    .executeTakeFirstOrThrow();
  const { html } = unwrap(await backend.call(tipsEndpoint, { params: { id: uuid } }));
  expect(html.match(/<\w[^>]*>/g)).toEqual([
    "<p>",
    '<a href="https://example.com/p.png">',
    "<strong>",
  ]);
});

test.each(["javascript:alert(1)", "data:video/mp4,x", "file:///a.mp4", "/a.mp4"])(
  "%s is no video link",
  (url) => {
    expect(videoFieldsSchema.safeParse({ title: "A", durationSec: 1, url }).success).toBe(false);
  },
);

test("videos come newest first, in pages", async () => {
  const videos = Array.from({ length: 31 }, (_, n) => ({
    id: v7(),
    title: `Video ${n}`,
    url: "https://example.com/a.mp4",
    durationSec: 5,
    createdAt: "2027-01-06T00:00:00Z",
  }));
  await backend.db.insertInto("videos").values(videos).execute();
  const first = unwrap(await backend.call(videosEndpoint, { query: {} }));
  const second = unwrap(
    await backend.call(videosEndpoint, { query: { cursor: first.nextCursor } }),
  );
  expect([first.items.length, first.items[0].title]).toEqual([30, "Video 30"]);
  expect(second).toMatchObject({ items: [{ title: "Video 0" }], nextCursor: null });
});

test("the sample clip is served in ranges, which iOS needs", async () => {
  const response = await backend.app.request(SAMPLE_CLIP_PATH, { headers: { range: "bytes=4-7" } });
  expect([response.status, response.headers.get("content-type"), await response.text()]).toEqual([
    206,
    "video/mp4",
    "ftyp",
  ]);
});
