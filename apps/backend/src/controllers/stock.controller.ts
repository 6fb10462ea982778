import { greatCircleKm } from "@wrs/rules/distance";
import type { Province } from "@wrs/schemas/province";
import type { Freshness, Position, ProvinceStock, Store, StoreStock } from "@wrs/schemas/store";
import { idList } from "@/database/id-list";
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

const selectStores = precompile((db, values: { storeIds: string; wineIds: string }) =>
  db
    .selectFrom("stores")
    .innerJoin("retailers", "retailers.id", "stores.retailerId")
    .select(["stores.id as storeId", "stores.uuid", "stores.name", "lat", "lng", "address"])
    .select(["postalCode", "retailers.name as retailer", "sample"])
    .select((eb) =>
      eb
        .selectFrom("stock")
        .select(({ fn }) => fn.min<string>("updatedAt").as("oldest"))
        .where("wineId", "in", idList(db, values.wineIds))
        .whereRef("storeId", "=", "stores.id")
        .where("quantity", ">", 0)
        .as("updatedAt"),
    )
    .where("stores.id", "in", idList(db, values.storeIds)),
);

function freshnessOf({ now }: Services, updatedAt: string): Freshness {
  return { updatedAt, outOfDate: now().getTime() - Date.parse(updatedAt) > FRESH_MS };
}

/** Adds to each row its store, and the age of that store's counts of the wines. Keeps their order. */
export async function withStores<Row extends { storeId: number }>(
  services: Services,
  rows: Row[],
  wineIds: number[],
): Promise<(Omit<Row, "storeId"> & Store & Freshness)[]> {
  const stores = await selectStores(services.db, {
    storeIds: JSON.stringify(rows.map(({ storeId }) => storeId)),
    wineIds: JSON.stringify(wineIds),
  });
  return rows.flatMap(({ storeId, ...row }) => {
    const store = stores.find((candidate) => candidate.storeId === storeId);
    if (!store?.updatedAt) return [];
    const { uuid: id, name, retailer, lat, lng, address, postalCode } = store;
    const shown = { id, name, retailer, lat, lng, address, postalCode, sample: store.sample === 1 };
    return [Object.assign(shown, row, freshnessOf(services, store.updatedAt))];
  });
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
  const stores = await withStores(services, stocked.slice(0, STORES_LISTED), [wineId]);
  return { origin, total: stocked.length, stores };
}
