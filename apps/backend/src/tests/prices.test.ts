import { unwrap } from "@wrs/api-client/outcome";
import { priceComparisonEndpoint } from "@wrs/schemas/price";
import type { Province } from "@wrs/schemas/province";
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from "vitest";
import type { EnsuredWine } from "@/catalogue/add-wines";
import { provinceRules } from "@/catalogue/province-rules";
import { insertRetailer } from "@/catalogue/retailers";
import { wineById } from "@/controllers/wines/wines.controller";
import { startBackend, type Backend } from "./helpers/backend";
import { shelvesOf } from "./helpers/shelves";

let backend: Backend;
let add: ReturnType<typeof shelvesOf>;
let wine: EnsuredWine;
beforeAll(async () => {
  vi.stubEnv("TZ", "Asia/Tokyo");
  backend = await startBackend();
  add = shelvesOf(backend);
});
beforeEach(async ({ task }) => {
  backend.setTime("2027-01-06T20:00:00Z");
  wine = await add.wine(task.name);
});
afterAll(() => backend.stop().finally(vi.unstubAllEnvs));

async function priceIn(province: Province, at?: string | number) {
  if (at) backend.setTime(new Date(at).toISOString());
  return (await wineById(backend.services, wine.uuid, province)).price;
}

test.each([
  ["bcliquor", "BC", 1999, 2309],
  ["liquor-mart", "MB", 1999, 2239],
  ["lcbo", "ON", 1995, 1995],
  ["saq", "QC", 1995, 1995],
  ["anbl", "NB", 1999, null],
  ["nslc", "NS", 1999, null],
  ["pei-liquor", "PE", 1999, null],
  ["nlc", "NL", 1999, null],
  ["yukon-liquor", "YT", 1999, null],
  ["nwt-liquor", "NT", 1999, null],
  ["nulc", "NU", 1999, null],
  ["willow-park", "AB", 1999, null],
  ["sobeys-liquor-sk", "SK", 1999, null],
] as const)(
  "%s in %s turns %i cents into %s at the till",
  async (slug, province, priceCents, tillCents) => {
    await add.listing(wine, slug, { priceCents });
    expect(await priceIn(province)).toMatchObject({ shownCents: priceCents, tillCents });
  },
);

// Hours behind UTC in January 2027. BC, Alberta, Manitoba and the NWT no longer change their clocks.
const HOURS_BEHIND = {
  BC: 7,
  AB: 6,
  SK: 6,
  MB: 5,
  ON: 5,
  QC: 5,
  NB: 4,
  NS: 4,
  PE: 4,
  NL: 3.5,
  YT: 7,
  NT: 6,
  NU: 5,
};

test.each(Object.entries(HOURS_BEHIND) as [Province, number][])(
  "a sale in %s starts and ends at local midnight",
  async (province, hours) => {
    const slug = `midnight-${province}`;
    await insertRetailer(backend.db, { slug, name: slug, province });
    await add.listing(wine, slug, {
      saleCents: 1599,
      bonusPoints: 50,
      validFrom: "2027-01-10",
      validTo: "2027-01-31",
    });
    const starts = Date.parse("2027-01-10") + hours * 3_600_000;
    const ends = Date.parse("2027-02-01") + hours * 3_600_000;
    const regular = { onSale: false, shownCents: 1999, bonusPoints: null, offerEndsAt: null };
    const reduced = {
      onSale: true,
      shownCents: 1599,
      bonusPoints: 50,
      offerEndsAt: new Date(ends).toISOString(),
    };
    expect(await priceIn(province, starts - 1)).toMatchObject(regular);
    expect(await priceIn(province, starts)).toMatchObject(reduced);
    expect(await priceIn(province, ends - 1)).toMatchObject(reduced);
    expect(await priceIn(province, ends)).toMatchObject(regular);
  },
);

test("an Alberta sale to 31 January is over at 06:30 UTC on 1 February", async () => {
  await add.listing(wine, "willow-park", { saleCents: 1599, validTo: "2027-01-31" });
  expect(await priceIn("AB", "2027-02-01T06:30:00Z")).toMatchObject({ onSale: false });
});

test("a retailer's later rules take over on their day, time zone included", async () => {
  const { id } = await insertRetailer(backend.db, {
    slug: "kenora",
    name: "Kenora",
    province: "ON",
  });
  const known = {
    includesTax: false,
    includesDeposit: false,
    confirmed: true,
    timeZone: "America/Regina",
  };
  const rules = JSON.stringify({ ...provinceRules("ON"), ...known });
  await backend.db
    .insertInto("retailerRules")
    .values({ retailerId: id, effectiveFrom: "2027-01-20", rules })
    .execute();
  await add.listing(wine, "kenora", { priceCents: 2000, saleCents: 1000, validTo: "2027-01-31" });
  expect(await priceIn("ON", "2027-01-19T20:00:00Z")).toMatchObject({ tillCents: null });
  expect(await priceIn("ON", "2027-02-01T05:30:00Z")).toMatchObject({
    onSale: true,
    tillCents: 1150,
  });
});

test("a price is doubted after 45 days, and gone after its own last day", async () => {
  await add.listing(wine, "lcbo", {
    seenOn: "2027-01-01",
    priceEndsOn: "9999-12-31",
    bonusPoints: 10,
    validTo: "9999-12-31",
  });
  await add.listing(wine, "saq", { priceEndsOn: "2027-01-06" });
  expect(await priceIn("ON")).toMatchObject({
    staleAt: "2027-02-16T05:00:00.000Z",
    programme: "Aeroplan",
    offerEndsOn: null,
  });
  expect(await priceIn("QC")).toMatchObject({ staleAt: "2027-01-07T05:00:00.000Z" });
  expect(await priceIn("QC", "2027-01-07T05:00:00Z")).toBeNull();
});

test("a slug can't be taken twice", async () => {
  const again = insertRetailer(backend.db, { slug: "lcbo", name: "Other", province: "ON" });
  await expect(again).rejects.toThrow('The slug "lcbo" is already taken.');
});

describe("the comparison", () => {
  const compare = async (province: string) =>
    unwrap(
      await backend.call(priceComparisonEndpoint, {
        params: { id: wine.uuid },
        query: { province },
      }),
    );

  test("holds the province's other listings, and the nearest bottle elsewhere", async () => {
    await add.listing(wine, "bcliquor");
    await add.listing(wine, "bcliquor", { sizeMl: 1500, priceCents: 3699 });
    await add.listing(wine, "everything-wine", { priceCents: 1799 });
    await add.listing(wine, "lcbo", { priceCents: 2195 });
    await add.listing(wine, "saq", { sizeMl: 375 });
    const { others, acrossCanada } = await compare("BC");
    expect(others.map(({ shownCents }) => shownCents)).toEqual([1799, 3699]);
    expect(acrossCanada).toMatchObject([
      { retailer: "BCLIQUOR", includesTax: false },
      { retailer: "LCBO", includesTax: true },
      { retailer: "SAQ", sizeMl: 375 },
    ]);
    expect(await compare("NU")).toEqual({ others: [], acrossCanada, history: [], verdict: null });
  });

  test("has a history that ends with the price shown", async () => {
    const { id } = await add.listing(wine, "lcbo", { saleCents: 1599, validTo: "2027-01-03" });
    await backend.db
      .insertInto("priceHistory")
      .values({ listingId: id, seenOn: "2026-12-01", priceCents: 1899 })
      .execute();
    expect((await compare("ON")).history).toEqual([
      { day: "2026-12-01", cents: 1899, sale: false },
      { day: "2027-01-01", cents: 1599, sale: true },
      { day: "2027-01-04", cents: 1999, sale: false },
    ]);
  });
});
