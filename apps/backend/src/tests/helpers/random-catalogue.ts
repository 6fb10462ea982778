import { addDays } from "@wrs/rules/days";
import { WINE_STYLES } from "@wrs/schemas/style";
import fc from "fast-check";
import { v7 } from "uuid";
import { ensureWine } from "@/catalogue/add-wines";
import { insertRetailer } from "@/catalogue/retailers";
import { refreshSearch } from "@/search/refresh";
import type { Backend } from "./backend";

export const TODAY = "2027-01-15";
export const NAME_WORDS = ["Pinot", "Pin", "Noir", "Côte", "Cotes", "Réserve", "Œil", "Old", "7"];
export const REGIONS = ["", "Fern Valley", "Fern Hills", "Côte Basse"];

const orNull = <T>(values: fc.Arbitrary<T>) => fc.option(values, { freq: 2 });
const day = fc.integer({ min: -3, max: 3 }).map((days) => addDays(TODAY, days));
const dollars = fc.integer({ min: 10, max: 30 }).map((amount) => amount * 100);
const few = <T>(values: fc.Arbitrary<T>, maxLength: number) =>
  fc.array(values, { maxLength, size: "max" });

const wineArbitrary = fc.record({
  facts: fc.record({
    name: fc.subarray(NAME_WORDS, { minLength: 1, maxLength: 3 }).map((words) => words.join(" ")),
    producer: fc.constantFrom("", "Old Fern"),
    style: fc.constantFrom(...WINE_STYLES),
    region: fc.constantFrom(...REGIONS),
    vintage: fc.option(fc.integer({ min: 2015, max: 2022 })),
    nonVintage: fc.boolean(),
  }),
  reviews: few(
    fc.record({
      score: fc.integer({ min: 80, max: 100 }),
      state: fc.constantFrom("published", "draft"),
      publishedAt: orNull(day),
    }),
    3,
  ),
  listings: few(
    fc.record({
      shop: fc.nat(3),
      sizeMl: fc.constantFrom(750, 375, null),
      pack: fc.constantFrom(1, 1, 6),
      priceCents: dollars,
      saleCents: orNull(dollars),
      validFrom: orNull(day),
      validTo: orNull(day),
      seenOn: day,
      priceEndsOn: fc.constantFrom(null, null, null, TODAY, "9999-12-31"),
      delistedOn: fc.constantFrom(null, null, null, null, TODAY),
    }),
    6,
  ),
  counts: few(fc.record({ store: fc.nat(59), quantity: fc.nat(2) }), 24),
});

/** Seeded wines with reviews, listings in two provinces and three time zones, and stock in 60 stores. */
export async function addRandomCatalogue({ db, services }: Backend, wineCount: number) {
  await db.transaction().execute(async (trx) => {
    const shops = [];
    for (const shop of [
      { slug: "board", province: "ON", board: 1 },
      { slug: "grocer", province: "ON" },
      { slug: "north-west", province: "ON", known: { timeZone: "America/Regina" } },
      { slug: "coast", province: "BC" },
    ] as const)
      shops.push((await insertRetailer(trx, { ...shop, name: shop.slug })).id);

    const offsets = fc.sample(fc.noBias(fc.integer({ min: -1300, max: 1300 })), {
      seed: 3,
      numRuns: 120,
    });
    const stores = await trx
      .insertInto("stores")
      .values(
        Array.from({ length: 60 }, (_, n) => ({
          uuid: v7(),
          retailerId: shops[n % 4],
          code: String(n),
          name: `Store ${n}`,
          lat: 45 + offsets[n] / 1000,
          lng: -78 + offsets[60 + n] / 1000,
        })),
      )
      .returning("id")
      .execute();

    for (const [n, wine] of fc
      .sample(fc.noBias(wineArbitrary), { seed: 11, numRuns: wineCount })
      .entries()) {
      const { id: wineId } = await ensureWine(trx, wine.facts, services.now());
      for (const review of wine.reviews)
        await trx
          .insertInto("reviews")
          .values({
            ...review,
            wineId,
            uuid: v7(),
            text: "Invented.",
            reviewer: "Sample Reviewer A",
            analysis: "{}",
            rulesVersion: 0,
          })
          .execute();
      for (const [place, { shop, ...terms }] of wine.listings.entries())
        await trx
          .insertInto("listings")
          .values({ ...terms, wineId, retailerId: shops[shop], sku: `${n}-${place}` })
          .execute();
      const counts = wine.counts.map(({ store, quantity }, place) => ({
        wineId,
        storeId: stores[store].id,
        sku: `${n}-${place}`,
        quantity,
        updatedAt: `${TODAY}T12:00:00.000Z`,
      }));
      // Most wines have no counts, so that the stock filter has something to leave out.
      if (n % 3 === 0 && counts.length > 0) await trx.insertInto("stock").values(counts).execute();
    }
  });
  await refreshSearch(services);
}

export function everyCount({ db }: Backend) {
  return db
    .selectFrom("stock")
    .innerJoin("wines", "wines.id", "wineId")
    .innerJoin("stores", "stores.id", "storeId")
    .innerJoin("retailers", "retailers.id", "retailerId")
    .select(["wines.uuid as wine", "stores.name as store", "lat", "lng", "province", "quantity"])
    .execute();
}
