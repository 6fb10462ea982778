import { vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import { addDays } from "@wrs/rules/days";
import { groupBy } from "@wrs/rules/group-by";
import { FRESH_DAYS } from "@wrs/rules/price/ageing";
import type { SizedPrice } from "@wrs/rules/price/likely-size";
import { offerOn, realEnd, type Offer } from "@wrs/rules/price/offer";
import { tillChargesOf, tillTotal } from "@wrs/rules/price/till";
import type { YearPrices } from "@wrs/rules/price/years";
import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { Price, YearPrice } from "@wrs/schemas/price";
import type { Province } from "@wrs/schemas/province";
import type { RetailerRules } from "@wrs/schemas/retailer-rules";
import type { Pricing } from "@wrs/schemas/wine";
import { sql, type Selectable, type SelectQueryBuilder, type SqlBool } from "kysely";
import { LRUCache } from "lru-cache";
import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";
import type { Flag } from "@/schema/columns";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { localDay, localInstant } from "@/utils/local-time";
import { provinceRules } from "./province-rules";

const LISTING_COLUMNS = [
  "id",
  "retailerId",
  "sku",
  "listedAs",
  "wineId",
  "gtin",
  "otherGtins",
  "sizeMl",
  "pack",
  "priceCents",
  "saleCents",
  "bonusPoints",
  "validFrom",
  "validTo",
  "seenOn",
  "priceEndsOn",
  "sweetnessCode",
  "sugarGl",
] as const;

type ListingRow = Pick<Selectable<Tables["listings"]>, (typeof LISTING_COLUMNS)[number]> & {
  familyId: number;
  wineUuid: string;
  vintageKey: number;
  retailer: string;
  province: Province;
  board: number;
  rulesJson: string | null;
};

/** A listing that has a price today. */
export type Listing = ListingRow & Offer & { rules: RetailerRules; today: string };

/** What the price rule needs of a family. */
export interface FamilyListings {
  /** Oldest first. */
  listings: Listing[];
  /** Any province's, wherever one of `listings` gives no size. */
  sizedPrices: SizedPrice[];
}

type ListingQuery = SelectQueryBuilder<Tables, "wines" | "listings" | "retailers", ListingRow>;

function selectListings(db: Db, day: string): ListingQuery {
  return (
    db
      .selectFrom("wines")
      // SQLite keeps the order of a cross join; otherwise it may walk a retailer's whole list.
      .crossJoin("listings")
      .crossJoin("retailers")
      .whereRef("listings.wineId", "=", "wines.id")
      .whereRef("retailers.id", "=", "listings.retailerId")
      .where("delistedOn", "is", null)
      .select(LISTING_COLUMNS.map((column) => `listings.${column}` as const))
      .select(["familyId", "wines.uuid as wineUuid", "vintageKey", "province"])
      .select((eb) => [
        "retailers.name as retailer",
        "retailers.board",
        eb
          .selectFrom("retailerRules")
          .select("rules")
          .whereRef("retailerRules.retailerId", "=", "retailers.id")
          .where("effectiveFrom", "<=", day)
          .orderBy("effectiveFrom", "desc")
          .limit(sql.lit(1))
          .as("rulesJson"),
      ])
  );
}

function selectListingsIn(
  db: Db,
  { province, day }: { province: Province; day: string },
): ListingQuery {
  // Asked this way, the index answers, and other provinces' rows are never read.
  return selectListings(db, day).where(
    sql<SqlBool>`(select province from retailers r where r.id = listings."retailerId") = ${province}`,
  );
}

// A scan has a statement of its own, since SQLite builds a table for each list of ids.
const selectOfFamily = precompile(
  (db, values: { familyId: number; province: Province; day: string }) =>
    selectListingsIn(db, values).where("familyId", "=", values.familyId),
);

const selectOfFamilies = precompile(
  (db, values: { familyIds: string; province: Province; day: string }) =>
    selectListingsIn(db, values).where(isAmong(db, "familyId", values.familyIds)),
);

const selectOwnOrOnSale = precompile(
  (db, values: { familyIds: string; wineIds: string; province: Province; day: string }) => {
    const isOwn = isAmong(db, "wines.id", values.wineIds);
    const otherYearsSales = selectListingsIn(db, values)
      .where(isAmong(db, "familyId", values.familyIds))
      .where(({ not }) => not(isOwn))
      .where("saleCents", "is not", null);
    return selectListingsIn(db, values).where(isOwn).unionAll(otherYearsSales);
  },
);

const selectSizedPrices = precompile((db, { familyIds }: { familyIds: string }) =>
  db
    .selectFrom("wines")
    .crossJoin("listings")
    .select(["familyId", "sizeMl", "pack", "priceCents"])
    .whereRef("listings.wineId", "=", "wines.id")
    .where(isAmong(db, "familyId", familyIds))
    .where("delistedOn", "is", null)
    .where("sizeMl", "is not", null),
);

const selectEverywhere = precompile((db, values: { familyId: number; day: string }) =>
  selectListings(db, values.day).where("familyId", "=", values.familyId),
);

const selectPricedRetailer = precompile((db, values: { province: Province; sample: Flag }) =>
  db
    .selectFrom("retailers")
    .select("id")
    .where("province", "=", values.province)
    .where("sample", "<=", values.sample)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom("listings")
          .select("listings.id")
          .whereRef("retailerId", "=", "retailers.id")
          .where("delistedOn", "is", null),
      ),
    )
    .limit(sql.lit(1)),
);

const parsedRules = new LRUCache<string, RetailerRules>({
  max: 1000,
  memoMethod: (json) => JSON.parse(json) as RetailerRules,
});

const midnights = new LRUCache<string, string, [string, number, string]>({
  max: 10_000,
  memoMethod: (_, __, { context: [day, days, zone] }) =>
    localInstant(addDays(day, days), zone).toISOString(),
});

/** The first instant, in a zone, of the day that comes `days` after another. */
export function midnightAfter(day: string, days: number, zone: string): string {
  return midnights.memo(`${day}+${days}${zone}`, { context: [day, days, zone] });
}

type Reader = Pick<Services, "db" | "now">;

function dayIn(province: Province, instant: Date): string {
  return localDay(instant, PROVINCE_FACTS[province].timeZone);
}

/** The province's next midnight. */
export function dayEndsAt({ now }: Pick<Services, "now">, province: Province): string {
  return midnightAfter(dayIn(province, now()), 1, PROVINCE_FACTS[province].timeZone);
}

function pricedAt(instant: Date, rows: ListingRow[]): Listing[] {
  return rows
    .sort((a, b) => a.id - b.id)
    .flatMap((row) => {
      const rules = row.rulesJson ? parsedRules.memo(row.rulesJson) : provinceRules(row.province);
      const today = localDay(instant, rules.timeZone);
      const offer = offerOn(row, today);
      return offer ? [Object.assign(row, offer, { rules, today })] : [];
    });
}

async function byFamily(
  db: Db,
  instant: Date,
  rows: ListingRow[],
): Promise<(familyId: number) => FamilyListings> {
  const familyIdOf = ({ familyId }: { familyId: number }): number => familyId;
  const unsized = rows.filter(({ sizeMl }) => sizeMl === null).map(familyIdOf);
  const sized = unsized[0]
    ? await selectSizedPrices(db, { familyIds: JSON.stringify(unsized) })
    : [];
  const [listings, sizedPrices] = [
    groupBy(pricedAt(instant, rows), familyIdOf),
    groupBy(sized, familyIdOf),
  ];
  return (id) => ({ listings: listings.get(id) ?? [], sizedPrices: sizedPrices.get(id) ?? [] });
}

/** Every year's listings in a province. */
export async function listingsOfFamily(
  { db, now }: Reader,
  familyId: number,
  province: Province,
): Promise<FamilyListings> {
  const instant = now();
  const asked = { familyId, province, day: dayIn(province, instant) };
  return (await byFamily(db, instant, await selectOfFamily(db, asked)))(familyId);
}

/** The same for many families at once. The answer gives them by family. */
export async function listingsOfFamilies(
  { db, now }: Reader,
  familyIds: readonly number[],
  province: Province,
): Promise<(familyId: number) => FamilyListings> {
  const instant = now();
  const asked = { familyIds: JSON.stringify(familyIds), province, day: dayIn(province, instant) };
  return byFamily(db, instant, await selectOfFamilies(db, asked));
}

/**
 * As much of the same as some wines' rows need. A wine with a price and known sizes shows
 * nothing of its other years but their sales, which spares reading most of them.
 */
export async function listingsForRows(
  reader: Reader,
  wines: readonly { id: number; familyId: number }[],
  province: Province,
): Promise<(familyId: number) => FamilyListings> {
  const instant = reader.now();
  const rows = await selectOwnOrOnSale(reader.db, {
    familyIds: JSON.stringify([...new Set(wines.map(({ familyId }) => familyId))]),
    wineIds: JSON.stringify(wines.map(({ id }) => id)),
    province,
    day: dayIn(province, instant),
  });
  const byFamily = groupBy(pricedAt(instant, rows), ({ familyId }) => familyId);
  const needsAll = wines.filter(({ id, familyId }) => {
    const listings = byFamily.get(familyId) ?? [];
    return (
      listings.every(({ wineId }) => wineId !== id) ||
      listings.some(({ sizeMl }) => sizeMl === null)
    );
  });
  const whole = new Set(needsAll.map(({ familyId }) => familyId));
  const wholeOf = whole.size > 0 && (await listingsOfFamilies(reader, [...whole], province));
  return (familyId) =>
    wholeOf && whole.has(familyId)
      ? wholeOf(familyId)
      : { listings: byFamily.get(familyId) ?? [], sizedPrices: [] };
}

/** A family's listings in every province, under the tax rules of the day in the shopper's. */
export async function listingsEverywhere(
  { db, now }: Reader,
  familyId: number,
  shopperIn: Province,
): Promise<FamilyListings> {
  const instant = now();
  const rows = await selectEverywhere(db, { familyId, day: dayIn(shopperIn, instant) });
  return { listings: pricedAt(instant, rows), sizedPrices: rows };
}

/** Sample shops count only for a sample wine. */
export async function holdsPrices(db: Db, province: Province, sample: Flag): Promise<boolean> {
  return (await selectPricedRetailer(db, { province, sample })).length > 0;
}

function nextOfferOf(listing: Listing): Price["nextOffer"] {
  const { validFrom, today, rules } = listing;
  if (validFrom === null || validFrom <= today || realEnd(validFrom) === null) return null;
  const offer = offerOn(listing, validFrom);
  if (!offer?.onSale && !offer?.bonusPoints) return null;
  const endsOn = realEnd(listing.validTo);
  return {
    startsOn: validFrom,
    startsAt: midnightAfter(validFrom, 0, rules.timeZone),
    endsOn,
    endsAt: endsOn && midnightAfter(endsOn, 1, rules.timeZone),
    shownCents: offer.shownCents,
    bonusPoints: offer.bonusPoints,
  };
}

export function presentPrice(listing: Listing): Price {
  const { rules, shownCents, onSale, bonusPoints, seenOn } = listing;
  const offerEndsOn = onSale || bonusPoints ? realEnd(listing.validTo) : null;
  const priceEndsOn = realEnd(listing.priceEndsOn);
  const tillCharges = tillChargesOf(rules, listing);
  const oldAt = midnightAfter(seenOn, FRESH_DAYS + 1, rules.timeZone);
  const endsAt = priceEndsOn ? midnightAfter(priceEndsOn, 1, rules.timeZone) : oldAt;
  return {
    retailer: listing.retailer,
    sku: listing.sku,
    listedAs: listing.listedAs,
    province: listing.province,
    shownCents,
    regularCents: listing.priceCents,
    onSale,
    bonusPoints,
    programme: rules.programme,
    offerEndsOn,
    offerEndsAt: offerEndsOn && midnightAfter(offerEndsOn, 1, rules.timeZone),
    nextOffer: nextOfferOf(listing),
    includesTax: rules.includesTax,
    tillCents: tillTotal(shownCents, tillCharges),
    tillCharges,
    sizeMl: listing.sizeMl,
    pack: listing.pack,
    asOf: seenOn,
    staleAt: endsAt < oldAt ? endsAt : oldAt,
  };
}

export function presentYearPrice(listing: Listing): YearPrice {
  const year = { wineId: listing.wineUuid, ...vintageFactsOf(listing.vintageKey) };
  return Object.assign(presentPrice(listing), year);
}

export function presentPricing(
  { own, otherYear, otherSale }: YearPrices<Listing>,
  provinceHasPrices: boolean,
): Pricing {
  return {
    price: own ? presentPrice(own) : null,
    otherVintagePrice: otherYear
      ? {
          id: otherYear.wineUuid,
          ...vintageFactsOf(otherYear.vintageKey),
          price: presentPrice(otherYear),
        }
      : null,
    otherSale: otherSale ? presentYearPrice(otherSale) : null,
    provinceHasPrices,
  };
}
