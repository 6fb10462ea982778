import { randomUUID } from "node:crypto";
import { unwrap } from "@wrs/api-client/outcome";
import { addDays } from "@wrs/rules/days";
import { priceAt } from "@wrs/rules/price/ageing";
import { alertsEndpoint } from "@wrs/schemas/alert";
import { setLikedEndpoint } from "@wrs/schemas/like";
import { scanEndpoint } from "@wrs/schemas/scan";
import { searchEndpoint } from "@wrs/schemas/search";
import {
  editListItemEndpoint,
  editListEndpoint,
  listPricesEndpoint,
} from "@wrs/schemas/shopping-list";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { addBarcode } from "@/catalogue/add-wines";
import { insertRetailer } from "@/catalogue/retailers";
import { raiseAllAlerts } from "@/controllers/social/raise-alerts.controller";
import { refreshSearch } from "@/search/refresh";
import { startBackend } from "./helpers/backend";
import { code } from "./helpers/imports";
import { shelvesOf } from "./helpers/shelves";

const TODAY = "2027-01-15";
const SHOPS = {
  lcbo: { province: "ON", board: true },
  grocer: { province: "ON", board: false },
  saq: { province: "QC", board: true },
};
/** As many families as a list has room for. */
const LISTED = 33;
const YEARS = [null, 2021, 2022];
/** What each of a family's barcodes stands for. */
const CODE_SIZES = [750, 1500, null];

const day = fc.integer({ min: -3, max: 3 }).map((days) => addDays(TODAY, days));
const sometimes = (values) => fc.option(values, { freq: 2 });
const dollars = fc.integer({ min: 8, max: 40 }).map((amount) => amount * 100);
const familyArbitrary = fc.record({
  codeYears: fc.tuple(
    ...CODE_SIZES.map(() => fc.subarray([0, 1, 2], { minLength: 1, maxLength: 2 })),
  ),
  listings: fc.array(
    fc.record({
      shop: fc.constantFrom("lcbo", "lcbo", "grocer", "saq"),
      year: fc.constantFrom(0, 0, 1, 2),
      coded: fc.constantFrom(null, null, null, null, null, 0, 1, 2),
      sizeMl: fc.constantFrom(750, 375, 1500, null, null, null),
      pack: fc.constantFrom(1, 1, 1, 1, 1, 6),
      priceCents: dollars,
      saleCents: sometimes(dollars),
      validFrom: sometimes(day),
      validTo: sometimes(day),
      seenOn: fc.constantFrom("2027-01-01", "2027-01-01", "2027-01-08"),
      priceEndsOn: fc.constantFrom(null, null, null, null, TODAY),
    }),
    { maxLength: 10, size: "max" },
  ),
});

const backend = await startBackend({ at: "2027-01-09T18:00:00Z" });
const families = fc.sample(fc.noBias(familyArbitrary), { seed: 15, numRuns: 60 });
const listId = randomUUID();
let user;
afterAll(() => backend.stop());

beforeAll(async () => {
  const add = shelvesOf(backend);
  await insertRetailer(backend.db, { slug: "grocer", name: "Grocer", province: "ON" });
  user = await backend.signUp();
  await backend.db.updateTable("users").set({ province: "ON" }).execute();
  unwrap(await user.call(editListEndpoint, { params: { id: listId }, body: { name: "All" } }));
  for (const [n, family] of families.entries()) {
    family.wines = [];
    for (const vintage of YEARS) {
      const wine = await add.wine(`Lot ${n}`, { vintage });
      family.wines.push(wine);
      unwrap(
        await user.call(setLikedEndpoint, { params: { id: wine.uuid }, body: { liked: true } }),
      );
      const params = { id: listId, wineId: wine.uuid };
      if (n < LISTED)
        unwrap(await user.call(editListItemEndpoint, { params, body: { quantity: 1 } }));
    }
    family.gtins = CODE_SIZES.map((_, place) => code(n * 3 + place).padStart(14, "0"));
    for (const [place, years] of family.codeYears.entries())
      for (const year of years)
        await addBarcode(backend.db, family.wines[year], {
          gtin: family.gtins[place],
          sizeMl: CODE_SIZES[place],
        });
    for (const [place, listing] of family.listings.entries()) {
      listing.sku = `${n}-${place}`;
      if (listing.coded !== null)
        Object.assign(listing, { sizeMl: CODE_SIZES[listing.coded], pack: 1 });
      const { shop, year, coded, ...terms } = listing;
      await add.listing(family.wines[year], shop, { ...terms, gtin: family.gtins[coded] ?? null });
    }
  }
  await refreshSearch(backend.services);
}, 60_000);

// The rule as the docs state it, sharing no code with the product: every test is a column to sort by.
const ratio = (a, b) => (a > b ? a / b : b / a);
const upperMiddle = (numbers) => numbers.toSorted((a, b) => a - b)[Math.floor(numbers.length / 2)];
const firstBy = (items, keysOf) =>
  items.toSorted((a, b) => {
    const others = keysOf(b);
    return (
      keysOf(a)
        .map((key, place) => key - others[place])
        .find(Boolean) ?? 0
    );
  })[0];

function shelfOn(family, province, today) {
  return family.listings
    .filter(
      (each) => SHOPS[each.shop].province === province && today <= (each.priceEndsOn ?? today),
    )
    .map((each) => {
      const running = (each.validFrom ?? today) <= today && today <= (each.validTo ?? today);
      return { ...each, cents: Math.min(each.priceCents, (running && each.saleCents) || Infinity) };
    });
}

function expectedCents(family, ml) {
  const sized = family.listings.filter(({ sizeMl }) => sizeMl);
  const gapOf = (each) => ratio(each.sizeMl * each.pack, ml);
  const nearest = sized.filter((each) => sized.every((other) => gapOf(each) <= gapOf(other)));
  return upperMiddle(nearest.map((each) => (each.priceCents * ml) / (each.sizeMl * each.pack)));
}

function pick(family, listings, coded?) {
  const ml = CODE_SIZES[coded];
  const isLoose = (each) => each.sizeMl === null && each.pack === 1;
  const isUnlikely = (each) => {
    const rivals = listings.filter(
      (other) =>
        isLoose(other) &&
        other.shop === each.shop &&
        (other.coded === coded) === (each.coded === coded),
    );
    const likely = expectedCents(family, ml ?? 750) ?? upperMiddle(rivals.map((r) => r.priceCents));
    return (
      isLoose(each) &&
      rivals.some((r) => ratio(r.priceCents, likely) < ratio(each.priceCents, likely))
    );
  };
  return firstBy(listings, (each) => [
    each.coded !== coded,
    !(ml && each.sizeMl === ml && each.pack === 1),
    !(each.sizeMl === 750 && each.pack === 1),
    isUnlikely(each),
    !SHOPS[each.shop].board,
    -Date.parse(each.seenOn),
    each.cents,
  ]);
}

function yearOpened(family, shelf, coded) {
  const ml = CODE_SIZES[coded];
  const likely = expectedCents(family, ml ?? 750);
  const fits = ({ sizeMl, pack, priceCents }) =>
    pack === 1 &&
    (sizeMl ? sizeMl === (ml ?? 750) : !likely || ratio(priceCents, likely) <= Math.SQRT2);
  const keysOf = (each) =>
    each.coded === coded
      ? [false, false, false, false]
      : [
          true,
          !(ml && each.sizeMl === ml && each.pack === 1),
          !fits(each),
          !family.codeYears[coded].includes(each.year),
        ];
  const best = shelf.filter((each) => `${keysOf(each)}` === `${keysOf(firstBy(shelf, keysOf))}`);
  return pick(family, best, coded)?.year ?? Math.max(...family.codeYears[coded]);
}

function pricingOf(family, shelf, year, coded?) {
  const own = pick(
    family,
    shelf.filter((each) => each.year === year),
    coded,
  );
  const other = own ? undefined : pick(family, shelf, coded);
  const priceOf = (listing) => ({ sku: listing.sku, shownCents: listing.cents });
  return {
    price: own ? priceOf(own) : null,
    otherVintagePrice: other ? { id: family.wines[other.year].uuid, price: priceOf(other) } : null,
  };
}

async function everyItem(endpoint, query) {
  const items = [];
  let cursor;
  do {
    const page = unwrap(await user.call(endpoint, { query: { ...query, cursor } }));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

test.each([
  ["ON", -3],
  ["ON", 0],
  ["QC", 0],
  ["ON", 1],
  ["ON", 4],
])(
  "scans, search, lists and alerts agree with a brute-force rule in %s on day %i",
  async (province, days) => {
    const today = addDays(TODAY, days);
    backend.setTime(`${today}T18:00:00Z`);
    const expected = new Map();
    const onSale = [];
    for (const family of families) {
      const shelf = shelfOn(family, province, today);
      for (const [year, { uuid }] of family.wines.entries()) {
        expected.set(uuid, pricingOf(family, shelf, year));
        if (shelf.some((each) => each.year === year && each.cents < each.priceCents))
          onSale.push(uuid);
      }
      for (const [coded, gtin] of family.gtins.entries()) {
        const { wine } = unwrap(
          await backend.call(scanEndpoint, { query: { code: gtin, province } }),
        );
        const year = yearOpened(family, shelf, coded);
        const opened = { id: family.wines[year].uuid, ...pricingOf(family, shelf, year, coded) };
        expect(wine, JSON.stringify({ coded, shelf })).toMatchObject(opened);
      }
    }

    const found = await everyItem(searchEndpoint, { province, sort: "price" });
    expect(found).toHaveLength(expected.size);
    for (const wine of found) expect(wine).toMatchObject(expected.get(wine.id));
    const amounts = found.map(({ id }) => expected.get(id).price?.shownCents ?? Infinity);
    expect(amounts).toEqual(amounts.toSorted((a, b) => a - b || 0));
    const sales = await everyItem(searchEndpoint, { province, onSale: true });
    expect(sales.map(({ id }) => id).sort()).toEqual(onSale.sort());

    const listed = unwrap(
      await user.call(listPricesEndpoint, { params: { id: listId }, query: { province } }),
    );
    for (const [id, { price }] of [...expected].slice(0, LISTED * YEARS.length))
      expect({ price: listed[id] }).toMatchObject({ price });

    await raiseAllAlerts(backend.services);
    const alerted = (await everyItem(alertsEndpoint, { province })).map(({ wine }) => wine);
    for (const wine of alerted) expect(wine).toMatchObject(expected.get(wine.id));
    if (province === "ON")
      expect(alerted.map(({ id }) => id)).toEqual(expect.arrayContaining(onSale));

    // A phone that keeps today's price has the listing's right price two days on.
    const later = addDays(today, 2);
    const laterShelf = families.flatMap((family) => shelfOn(family, province, later));
    for (const { price } of found) {
      const then = laterShelf.find(({ sku }) => sku === price?.sku);
      if (then)
        expect(priceAt(price, Date.parse(`${later}T18:00:00Z`)).shownCents).toBe(then.cents);
    }
  },
);
