import { greatCircleKm } from "@wrs/rules/distance";
import type { Province } from "@wrs/schemas/province";
import type { Freshness, Position, ProvinceStock, Store, StoreStock } from "@wrs/schemas/store";
import { isAmong } from "@/database/is-among";
import { joinedIds, splitIds } from "@/database/joined-ids";
import { precompile } from "@/database/precompile";
import type { Services } from "@/services";

const FRESH_MS = 24 * 3_600_000;
const STORES_LISTED = 50;

/** A wine's count in each store of a province, over all its sizes. */
const countsInProvince = precompile((db, values: { wineId: number; province: Province }) =>
  db
    .selectFrom("stock")
    // SQLite keeps the order of a cross join.
    .crossJoin("stores")
    .crossJoin("retailers")
    .whereRef("stores.id", "=", "stock.storeId")
    .whereRef("retailers.id", "=", "stores.retailerId")
    .where("wineId", "=", values.wineId)
    .where("province", "=", values.province)
    .groupBy("storeId")
    .select(({ fn }) => [
      "storeId",
      fn.sum<number>("quantity").as("quantity"),
      fn.min<string>("updatedAt").as("updatedAt"),
      fn.min<number>("lat").as("lat"),
      fn.min<number>("lng").as("lng"),
    ]),
);

const selectStockists = precompile((db, values: { storeIds: string; wineIds: string }) =>
  db
    .selectFrom("stores")
    .crossJoin("retailers")
    .crossJoin("stock")
    .whereRef("retailers.id", "=", "stores.retailerId")
    .whereRef("stock.storeId", "=", "stores.id")
    .where(isAmong(db, "stores.id", values.storeIds))
    .where(isAmong(db, "wineId", values.wineIds))
    .where("quantity", ">", 0)
    .groupBy("stores.id")
    .select(["stores.id as storeId", "stores.uuid as id", "stores.name", "lat", "lng", "address"])
    .select(["postalCode"])
    .select(({ fn }) => [
      fn.min<string>("retailers.name").as("retailer"),
      fn.min<number>("sample").as("sample"),
      fn.min<string>("updatedAt").as("updatedAt"),
      joinedIds("wineId").as("wineIds"),
    ]),
);

function freshnessOf({ now }: Services, updatedAt: string): Freshness {
  return { updatedAt, outOfDate: now().getTime() - Date.parse(updatedAt) > FRESH_MS };
}

/** Those of the stores that have any of the wines, by id: which they have, and how old the counts are. */
export async function stockistsAmong(
  services: Services,
  stores: { storeId: number }[],
  wineIds: number[],
): Promise<Map<number, { store: Store & Freshness; has: number[] }>> {
  const rows = await selectStockists(services.db, {
    storeIds: JSON.stringify(stores.map(({ storeId }) => storeId)),
    wineIds: JSON.stringify(wineIds),
  });
  return new Map(
    rows.map((row) => {
      const { id, name, retailer, lat, lng, address, postalCode } = row;
      const { updatedAt, outOfDate } = freshnessOf(services, row.updatedAt);
      const sample = row.sample === 1;
      const store = {
        id,
        name,
        retailer,
        lat,
        lng,
        address,
        postalCode,
        sample,
        updatedAt,
        outOfDate,
      };
      return [row.storeId, { store, has: splitIds(row.wineIds) }];
    }),
  );
}

export async function provinceStock(
  services: Services,
  wineId: number,
  province: Province,
): Promise<ProvinceStock> {
  const counts = await countsInProvince(services.db, { wineId, province });
  const stocked = counts.filter(({ quantity }) => quantity > 0);
  const [oldest] = (stocked.length > 0 ? stocked : counts).map(({ updatedAt }) => updatedAt).sort();
  if (!oldest) return { stock: null };
  const quantity = stocked.reduce((sum, count) => sum + count.quantity, 0);
  return { stock: { stores: stocked.length, quantity, ...freshnessOf(services, oldest) } };
}

export async function storesWithWine(
  services: Services,
  wineId: number,
  province: Province,
  origin: Position | null,
): Promise<StoreStock> {
  const stocked = (await countsInProvince(services.db, { wineId, province }))
    .filter(({ quantity }) => quantity > 0)
    .map(({ storeId, quantity, lat, lng }) => ({
      storeId,
      quantity,
      distanceKm: origin && greatCircleKm(origin, { lat, lng }),
    }))
    .sort(
      (a, b) =>
        (a.distanceKm ?? 0) - (b.distanceKm ?? 0) ||
        b.quantity - a.quantity ||
        a.storeId - b.storeId,
    );
  const listed = stocked.slice(0, STORES_LISTED);
  const stockists = await stockistsAmong(services, listed, [wineId]);
  const stores = listed.flatMap(({ storeId, ...count }) => {
    const stockist = stockists.get(storeId);
    return stockist ? Object.assign(stockist.store, count) : [];
  });
  return { origin, total: stocked.length, stores };
}
