import { groupBy } from "@wrs/rules/group-by";
import { PROVINCES } from "@wrs/schemas/province";
import { WINE_STYLES } from "@wrs/schemas/style";
import { sellersById } from "@/catalogue/retailers";
import { selectWines, type WineRecord } from "@/catalogue/wine-rows";
import { isAmong } from "@/database/is-among";
import { joinedIds, splitIds } from "@/database/joined-ids";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";
import type { Description, PriceStep, SearchEntry } from "./entry";
import { priceSteps } from "./price-steps";

const NAMING = ["name", "producer", "grape", "region", "country"] as const;

const familiesById = precompile((db, { familyIds }: { familyIds: string }) =>
  db
    .selectFrom("families")
    .select(["id", "style", ...NAMING])
    .where(isAmong(db, "id", familyIds)),
);

const namingsOfFamilies = precompile((db, { familyIds }: { familyIds: string }) =>
  db
    .selectFrom("namings")
    .select(["familyId", ...NAMING])
    .where(isAmong(db, "familyId", familyIds))
    .orderBy("id"),
);

const winesOfFamilies = precompile((db, { familyIds }: { familyIds: string }) =>
  db
    .selectFrom(selectWines(db).as("records"))
    .select(["id", "familyId", "vintageKey", "score"])
    .where(isAmong(db, "familyId", familyIds))
    .orderBy("id"),
);

const listingsOfWines = precompile((db, { wineIds }: { wineIds: string }) =>
  db
    .selectFrom("listings")
    .select(["wineId", "retailerId", "sizeMl", "pack", "seenOn", "priceCents", "saleCents"])
    .select(["bonusPoints", "validFrom", "validTo", "priceEndsOn"])
    .where(isAmong(db, "wineId", wineIds))
    .where("delistedOn", "is", null)
    .orderBy("id"),
);

const stockistsOfWines = precompile((db, { wineIds }: { wineIds: string }) =>
  db
    .selectFrom("stock")
    .select(["wineId", joinedIds("storeId").as("storeIds")])
    .where(isAmong(db, "wineId", wineIds))
    .where("quantity", ">", 0)
    .groupBy("wineId"),
);

const ownersOfStores = precompile((db, { storeIds }: { storeIds: string }) =>
  db
    .selectFrom("stores")
    .select(["id", "retailerId"])
    .where(isAmong(db, "id", storeIds)),
);

async function readStock(
  db: Db,
  wineIds: string,
): Promise<{ stockists: Map<number, number[]>; owners: Map<number, number> }> {
  const stockists = new Map<number, number[]>();
  const stores = new Set<number>();
  for (const row of await stockistsOfWines(db, { wineIds })) {
    const storeIds = splitIds(row.storeIds);
    stockists.set(row.wineId, storeIds);
    for (const storeId of storeIds) stores.add(storeId);
  }
  const rows = await ownersOfStores(db, { storeIds: JSON.stringify([...stores]) });
  return { stockists, owners: new Map(rows.map(({ id, retailerId }) => [id, retailerId])) };
}

function descriptionsOf(namings: Pick<WineRecord, (typeof NAMING)[number]>[]): Description[] {
  const distinct = new Map<string, Description>();
  for (const { name, region, country, producer, grape } of namings) {
    const description: Description = [name, region, country, producer, grape ?? ""];
    distinct.set(description.join("\n"), description);
  }
  return [...distinct.values()];
}

/** The entries of those of the families that still have a wine. */
export async function readEntries(db: Db, familyIds: number[]): Promise<Map<number, SearchEntry>> {
  const asked = { familyIds: JSON.stringify(familyIds) };
  const families = new Map((await familiesById(db, asked)).map((family) => [family.id, family]));
  const namings = groupBy(await namingsOfFamilies(db, asked), ({ familyId }) => familyId);
  const wines = (await winesOfFamilies(db, asked)).filter(({ familyId }) => families.has(familyId));
  const wineIds = JSON.stringify(wines.map(({ id }) => id));
  const listings = await listingsOfWines(db, { wineIds });
  const { stockists, owners } = await readStock(db, wineIds);
  const retailerIds = [...listings.map(({ retailerId }) => retailerId), ...owners.values()];
  const sellers = await sellersById(db, new Set(retailerIds));
  const provinceOf = (retailerId: number): number =>
    PROVINCES.indexOf(sellers.get(retailerId)!.province);
  const listingsByWine = groupBy(listings, ({ wineId }) => wineId);
  const familyOf = new Map(wines.map(({ id, familyId }) => [id, familyId]));
  const listingsByFamily = groupBy(listings, ({ wineId }) => familyOf.get(wineId));

  const entries = new Map<number, SearchEntry>();
  for (const wine of wines) {
    const family = families.get(wine.familyId)!;
    const entry = entries.get(family.id) ?? [
      descriptionsOf([family, ...(namings.get(family.id) ?? [])]),
      WINE_STYLES.indexOf(family.style),
      [],
    ];
    entries.set(wine.familyId, entry);
    const storeIds = stockists.get(wine.id) ?? [];
    const stockedIn = [...new Set(storeIds.map((storeId) => provinceOf(owners.get(storeId)!)))];
    const familyListings = listingsByFamily.get(wine.familyId) ?? [];
    const prices: PriceStep[] = [];
    groupBy(listingsByWine.get(wine.id) ?? [], ({ retailerId }) => provinceOf(retailerId)).forEach(
      (listed, province) => prices.push(...priceSteps(province, listed, sellers, familyListings)),
    );
    entry[2].push([wine.id, wine.vintageKey, wine.score ?? 0, stockedIn, storeIds, prices]);
  }
  return entries;
}
