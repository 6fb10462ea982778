import { printedDigits } from "@wrs/rules/barcode/gtin";
import { bareCode } from "@wrs/rules/catalogue/sku";
import { addDays } from "@wrs/rules/days";
import { FRESH_DAYS } from "@wrs/rules/price/ageing";
import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { listingCollection } from "@wrs/schemas/admin/listings";
import { sql, type Expression, type SqlBool } from "kysely";
import { winesIn } from "@/catalogue/families";
import { retailerClock } from "@/catalogue/retailers";
import { localDay } from "@/utils/local-time";
import type { CollectionQueries } from "./collection";
import { retailerOf } from "./retailers.controller";
import { readPage, sortedBy } from "./tables";
import { BY_WINE, familiesWanted, withWines } from "./wine-lookup";

const BY_RETAILER = [sql`"retailerId"`, sql`sku`];
const SORT_KEYS = { retailer: BY_RETAILER, price: [sql`"priceCents"`, ...BY_RETAILER] };
const NARROWED_SORT_KEYS = {
  wine: [...BY_WINE, ...BY_RETAILER],
  offer: [sql`coalesce("saleCents", 0)`, sql`coalesce("bonusPoints", 0)`, ...BY_RETAILER],
  seen: [sql`"seenOn"`, ...BY_RETAILER],
};

/** Listed, and last seen so long ago that shoppers are told the price may have changed. */
export function isStale(now: Date): Expression<SqlBool> {
  const oldestFresh = addDays(localDay(now, PROVINCE_FACTS.BC.timeZone), -FRESH_DAYS);
  return sql`"delistedOn" is null and "seenOn" < ${oldestFresh}`;
}

export const listListings: CollectionQueries<typeof listingCollection>["list"] = async (
  services,
  query,
) => {
  const { db } = services;
  const now = services.now();
  const wanted = await familiesWanted(services, query);
  // Each is spelled as its partial index is.
  const shows = {
    offers: sql<SqlBool>`coalesce("saleCents", "bonusPoints") is not null`,
    delisted: sql<SqlBool>`"delistedOn" is not null`,
    stale: isStale(now),
  };
  const retailerIds = query.retailer
    ? [(await retailerOf(db, query.retailer)).id]
    : db.selectFrom("retailers").select("id");
  const all = db.selectFrom("listings");
  // Naming every retailer lets the planner use the indexes that start with one, which the price's does not.
  const byPrice = query.sort?.endsWith("price") && !query.retailer && !query.show && !wanted;
  let listings = byPrice ? all : all.where("retailerId", "in", retailerIds);
  if (wanted) {
    const bySku = listings.select("id").where("sku", "=", bareCode(query.q ?? ""));
    const byWine = all.select("id").where("wineId", "in", winesIn(db, wanted));
    // Adding zero keeps the planner from walking the retailer's whole list.
    listings = all
      .where("listings.id", "in", byWine.unionAll(bySku))
      .where(sql<number>`"retailerId" + 0`, "in", retailerIds);
  }
  if (query.show) listings = listings.where(shows[query.show]);

  const ordered = listings
    .selectAll()
    .orderBy("retailerId")
    .$if(query.show === "stale", (oldest) => oldest.orderBy("seenOn").orderBy("id"))
    .orderBy("sku");
  const keys = { ...SORT_KEYS, ...(wanted && NARROWED_SORT_KEYS) };
  return readPage(sortedBy(ordered, query.sort, keys), query, async (rows) => {
    const retailers = await db
      .selectFrom("retailers")
      .select(["id", "slug", "name"])
      .where("id", "in", [0, ...rows.map(({ retailerId }) => retailerId)])
      .execute();
    const clocks = await Promise.all(retailers.map(({ id }) => retailerClock(db, id, now)));
    const shown = rows.flatMap(({ retailerId, gtin, seenOn, delistedOn, ...row }) =>
      retailers
        .filter(({ id }) => id === retailerId)
        .map((retailer) => ({
          ...row,
          id: `${retailer.slug}:${row.sku}`,
          retailer: retailer.slug,
          retailerName: retailer.name,
          barcode: printedDigits(gtin ?? ""),
          lastSeenOn: seenOn,
          delisted: delistedOn !== null,
          today: clocks[retailers.indexOf(retailer)]!.today,
        })),
    );
    return withWines(db, shown);
  });
};
