import { unwrap } from "@wrs/api-client/outcome";
import { foldText } from "@wrs/rules/text";
import { searchEndpoint } from "@wrs/schemas/search";
import { nearestEndpoint } from "@wrs/schemas/store";
import { WINE_STYLES } from "@wrs/schemas/style";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { wineById, wineSummaries } from "@/controllers/wines/wines.controller";
import { startBackend, type Backend } from "./helpers/backend";
import {
  addRandomCatalogue,
  everyCount,
  NAME_WORDS,
  REGIONS,
  TODAY,
} from "./helpers/random-catalogue";

let backend: Backend;
beforeAll(async () => {
  backend = await startBackend({ at: `${TODAY}T18:00:00Z` });
  await addRandomCatalogue(backend, 400);
}, 60_000);
afterAll(() => backend.stop());

const sometimes = <T>(values: fc.Arbitrary<T>) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, values);
const typedWord = fc
  .tuple(fc.constantFrom(...NAME_WORDS, "FERN", "2019", "rosé"), fc.integer({ min: 1, max: 7 }))
  .map(([word, length]) => word.slice(0, length));
const queryArbitrary = fc.record({
  province: fc.constantFrom("ON", "ON", "BC", "NU"),
  sort: fc.constantFrom("score", "price", "vintage"),
  q: fc.array(typedWord, { maxLength: 2 }).map((words) => words.join(" ")),
  style: sometimes(fc.constantFrom(...WINE_STYLES)),
  region: sometimes(fc.constantFrom(...REGIONS, "fern", "cote")),
  minCents: sometimes(fc.constantFrom(0, 1500, 2000)),
  maxCents: sometimes(fc.constantFrom(1500, 2500)),
  minScore: sometimes(fc.constantFrom(80, 90)),
  onSale: sometimes(fc.boolean()),
  inStock: sometimes(fc.boolean()),
});

async function everyPage(query) {
  const pages = [];
  let cursor;
  do {
    const page = unwrap(await backend.call(searchEndpoint, { query: { ...query, cursor } }));
    pages.push(page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect(pages.slice(0, -1).filter((page) => page.length !== 30)).toEqual([]);
  return pages.flat();
}

function bruteForce(query, wines, counts) {
  const words = (text) => foldText(text).split(" ").filter(Boolean);
  const key = {
    score: (wine) => -(wine.score ?? -1e9),
    price: (wine) => wine.price?.shownCents ?? 1e9,
    vintage: (wine) => -(wine.vintage ?? -1e9),
  }[query.sort];
  return wines
    .filter((wine) => {
      const own = words(
        [wine.name, wine.producer, wine.region, wine.style, wine.vintage].join(" "),
      );
      return (
        words(query.q).every((start) => own.some((word) => word.startsWith(start))) &&
        words(query.region ?? "").every((word) => words(wine.region).includes(word)) &&
        (!query.style || wine.style === query.style) &&
        (query.minCents === undefined || wine.price?.shownCents >= query.minCents) &&
        (query.maxCents === undefined || wine.price?.shownCents <= query.maxCents) &&
        (query.minScore === undefined || wine.score >= query.minScore) &&
        (!query.onSale || wine.price?.onSale || wine.otherSale?.wineId === wine.id) &&
        (!query.inStock ||
          counts.some(
            (count) =>
              count.wine === wine.id && count.province === query.province && count.quantity > 0,
          ))
      );
    })
    .sort((a, b) => key(a) - key(b))
    .map(({ id }) => id);
}

// Either side of midnight in Toronto and in Vancouver, a week on, and then a clock set back.
test.each([
  "2027-01-16T04:59:59Z",
  "2027-01-16T05:00:00Z",
  "2027-01-16T06:59:59Z",
  "2027-01-16T07:00:00Z",
  "2027-01-23T12:00:00Z",
  "2027-01-13T12:00:00Z",
])(
  "every page agrees with a brute-force search of the prices shown at %s",
  async (instant) => {
    backend.setTime(instant);
    const ids = (await backend.db.selectFrom("wines").select("id").orderBy("id").execute()).map(
      ({ id }) => id,
    );
    const counts = await everyCount(backend);
    const shown = {};
    for (const province of ["ON", "BC", "NU"] as const)
      shown[province] = await wineSummaries(backend.services, ids, province);
    const wholeLists = ["ON", "BC"].flatMap((province) => [
      [{ province, q: "", sort: "price" }],
      [{ province, q: "", sort: "score", onSale: true }],
    ]);
    await fc.assert(
      fc.asyncProperty(
        fc.noBias(queryArbitrary),
        async (query) =>
          void expect(await everyPage(query)).toEqual(
            bruteForce(query, shown[query.province], counts),
          ),
      ),
      { seed: Date.parse(instant) / 1000, numRuns: 50, examples: wholeLists, endOnFailure: true },
    );
  },
  30_000,
);

test("a row is priced as its wine's own page is", async () => {
  const wines = await backend.db.selectFrom("wines").select(["id", "uuid"]).orderBy("id").execute();
  for (const { id, uuid } of wines) {
    const { price, otherVintagePrice, otherSale } = await wineById(backend.services, uuid, "ON");
    const [row] = await wineSummaries(backend.services, [id], "ON");
    expect(row).toMatchObject({ price, otherVintagePrice, otherSale });
  }
}, 30_000);

test("the store ranking agrees with a brute-force one", async () => {
  const counts = await everyCount(backend);
  // The chord between two points, which shares no formula with the server's haversine.
  const point = ({ lat, lng }) => {
    const [up, round] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
    return [Math.cos(up) * Math.cos(round), Math.cos(up) * Math.sin(round), Math.sin(up)];
  };
  const km = (a, b) =>
    2 * 6371.0088 * Math.asin(Math.hypot(...point(a).map((n, axis) => n - point(b)[axis])) / 2);
  const lists = fc.subarray([...new Set(counts.map(({ wine }) => wine))].sort(), {
    minLength: 1,
    maxLength: 20,
  });
  const positions = fc.record({
    lat: fc.nat(400).map((n) => 43 + n / 100),
    lng: fc.nat(400).map((n) => -80 + n / 100),
  });
  const lengths = new Set();

  await fc.assert(
    fc.asyncProperty(fc.noBias(lists), fc.noBias(positions), async (wineIds, position) => {
      const expected = [...new Map(counts.map((count) => [count.store, km(position, count)]))]
        .map(([name, distance]) => {
          const lacks = wineIds.filter(
            (id) =>
              !counts.some(
                ({ store, wine, quantity }) => store === name && wine === id && quantity > 0,
              ),
          );
          return { name, distance, lacks };
        })
        .filter(({ distance, lacks }) => distance <= 100 && lacks.length < wineIds.length)
        .sort((a, b) => a.lacks.length - b.lacks.length || a.distance - b.distance)
        .slice(0, 20);
      const { stores, wines } = unwrap(
        await backend.call(nearestEndpoint, { body: { wineIds, position } }),
      );
      lengths.add(stores.length);
      expect(
        stores.map(({ name, distanceKm, lacks }) => ({
          name,
          distance: expect.closeTo(distanceKm, 6),
          lacks: lacks.map((place) => wines[place].id).sort(),
        })),
      ).toEqual(expected);
    }),
    { seed: 5, numRuns: 80, endOnFailure: true },
  );
  expect([...lengths]).toEqual(expect.arrayContaining([0, 20]));
}, 30_000);
