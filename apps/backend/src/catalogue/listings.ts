import { addDays } from "@wrs/rules/days";
import { FRESH_DAYS } from "@wrs/rules/price/ageing";
import { offerOn, realEnd, type Offer } from "@wrs/rules/price/offer";
import { tillChargesOf, tillTotal } from "@wrs/rules/price/till";
import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { Price } from "@wrs/schemas/price";
import type { Province } from "@wrs/schemas/province";
import type { RetailerRules } from "@wrs/schemas/retailer-rules";
import { sql, type Selectable } from "kysely";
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
] as const;

type ListingRow = Pick<Selectable<Tables["listings"]>, (typeof LISTING_COLUMNS)[number]> & {
  retailer: string;
  board: number;
  rulesJson: string | null;
};

/** A listing that has a price today. */
export type Listing = ListingRow &
  Offer & { rules: RetailerRules; province: Province; today: string };

const selectListings = precompile(
  (db, values: { wineIds: string; province: Province; day: string }) =>
    db
      .selectFrom("listings")
      // SQLite keeps the order of a cross join; otherwise it may walk a retailer's whole list.
      .crossJoin("retailers")
      .whereRef("retailers.id", "=", "listings.retailerId")
      .where(isAmong(db, "wineId", values.wineIds))
      .where("province", "=", values.province)
      .where("delistedOn", "is", null)
      .select(LISTING_COLUMNS.map((column) => `listings.${column}` as const))
      .select((eb) => [
        "retailers.name as retailer",
        "retailers.board",
        eb
          .selectFrom("retailerRules")
          .select("rules")
          .whereRef("retailerRules.retailerId", "=", "retailers.id")
          .where("effectiveFrom", "<=", values.day)
          .orderBy("effectiveFrom", "desc")
          .limit(sql.lit(1))
          .as("rulesJson"),
      ]),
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

/** The wines' listings that have a price in a province today, oldest first. */
export async function listingsOf(
  { db, now }: Pick<Services, "db" | "now">,
  wineIds: readonly number[],
  province: Province,
): Promise<Listing[]> {
  const instant = now();
  const provinceZone = PROVINCE_FACTS[province].timeZone;
  const day = localDay(instant, provinceZone);
  const rows = await selectListings(db, { wineIds: JSON.stringify(wineIds), province, day });
  return rows
    .sort((a, b) => a.id - b.id)
    .flatMap((row) => {
      const rules = row.rulesJson ? parsedRules.memo(row.rulesJson) : provinceRules(province);
      const today = rules.timeZone === provinceZone ? day : localDay(instant, rules.timeZone);
      const offer = offerOn(row, today);
      return offer ? [Object.assign(row, offer, { rules, province, today })] : [];
    });
}

/** Sample shops count only for a sample wine. */
export async function holdsPrices(db: Db, province: Province, sample: Flag): Promise<boolean> {
  return (await selectPricedRetailer(db, { province, sample })).length > 0;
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
    includesTax: rules.includesTax,
    tillCents: tillTotal(shownCents, tillCharges),
    tillCharges,
    sizeMl: listing.sizeMl,
    pack: listing.pack,
    asOf: seenOn,
    staleAt: endsAt < oldAt ? endsAt : oldAt,
  };
}
