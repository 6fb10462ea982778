import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import { foldText } from "@wrs/rules/text";
import { PROVINCES } from "@wrs/schemas/province";
import type { RetailerRules } from "@wrs/schemas/retailer-rules";
import { WINE_STYLES } from "@wrs/schemas/style";
import { selectWines, type WineRecord } from "@/controllers/wine-rows.controller";
import { idList } from "@/database/id-list";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";
import type { SearchEntry } from "./entry";
import { priceSteps, type Seller, type SellerListing } from "./price-steps";

const winesOfFamilies = precompile((db, { familyIds }: { familyIds: string }) =>
  selectWines(db).where("familyId", "in", idList(db, familyIds)).orderBy("wines.id"),
);

const listingsOfWines = precompile((db, { wineIds }: { wineIds: string }) =>
  db
    .selectFrom("listings")
    .select(["wineId", "retailerId", "sizeMl", "pack", "seenOn", "priceCents", "saleCents"])
    .select(["bonusPoints", "validFrom", "validTo", "priceEndsOn"])
    .where("wineId", "in", idList(db, wineIds))
    .where("delistedOn", "is", null)
    .orderBy("wineId")
    .orderBy("id"),
);

const stockistsOfWines = precompile((db, { wineIds }: { wineIds: string }) =>
  db
    .selectFrom("stock")
    .innerJoin("stores", "stores.id", "stock.storeId")
    .select(["wineId", "retailerId"])
    .distinct()
    .where("wineId", "in", idList(db, wineIds))
    .where("quantity", ">", 0),
);

const rulesOfRetailers = precompile((db, { retailerIds }: { retailerIds: string }) =>
  db
    .selectFrom("retailers")
    .leftJoin("retailerRules", "retailerRules.retailerId", "retailers.id")
    .select(["id", "province", "board", "effectiveFrom", "rules"])
    .where("id", "in", idList(db, retailerIds))
    .orderBy("effectiveFrom"),
);

async function readSellers(db: Db, retailerIds: Set<number>): Promise<Map<number, Seller>> {
  const sellers = new Map<number, Seller>();
  for (const row of await rulesOfRetailers(db, { retailerIds: JSON.stringify([...retailerIds]) })) {
    const { effectiveFrom, rules, province, board } = row;
    const earlier = sellers.get(row.id)?.timeZoneOn ?? (() => PROVINCE_FACTS[province].timeZone);
    const zone = rules && (JSON.parse(rules) as RetailerRules).timeZone;
    sellers.set(row.id, {
      province: PROVINCES.indexOf(province),
      board,
      timeZoneOn: (day) => (zone && day >= effectiveFrom! ? zone : earlier(day)),
    });
  }
  return sellers;
}

function distinctWords(text: string): string {
  // "d'Oro" is found as "doro" and as "oro".
  const folded = foldText(/['’]/.test(text) ? `${text} ${text.replace(/['’]/g, " ")}` : text);
  return [...new Set(folded.split(" "))].join(" ");
}

function emptyEntry({ name, producer, grape, region, country, style }: WineRecord): SearchEntry {
  const place = `${region} ${country}`;
  return [
    distinctWords(`${name} ${producer} ${grape ?? ""} ${style} ${place}`),
    distinctWords(place),
    WINE_STYLES.indexOf(style),
    [],
  ];
}

/** The entries of those of the families that still have a wine. */
export async function readEntries(db: Db, familyIds: number[]): Promise<Map<number, SearchEntry>> {
  const wines = await winesOfFamilies(db, { familyIds: JSON.stringify(familyIds) });
  const wineIds = JSON.stringify(wines.map(({ id }) => id));
  const listings = await listingsOfWines(db, { wineIds });
  const stockists = await stockistsOfWines(db, { wineIds });
  const retailerIds = new Set([...listings, ...stockists].map(({ retailerId }) => retailerId));
  const sellers = await readSellers(db, retailerIds);

  const trade = new Map(
    wines.map(({ id }) => [id, { stockedIn: 0, byProvince: [] as SellerListing[][] }]),
  );
  for (const { wineId, retailerId } of stockists)
    trade.get(wineId)!.stockedIn |= 1 << sellers.get(retailerId)!.province;
  for (const listing of listings) {
    const seller = sellers.get(listing.retailerId)!;
    const { byProvince } = trade.get(listing.wineId)!;
    (byProvince[seller.province] ??= []).push(Object.assign(listing, { seller }));
  }

  const entries = new Map<number, SearchEntry>();
  for (const wine of wines) {
    const entry = entries.get(wine.familyId) ?? emptyEntry(wine);
    entries.set(wine.familyId, entry);
    const { stockedIn, byProvince } = trade.get(wine.id)!;
    const prices = byProvince.flatMap((listed, province) => priceSteps(province, listed));
    entry[3].push([wine.id, Math.max(wine.vintageKey, 0), wine.score ?? 0, stockedIn, prices]);
  }
  return entries;
}
