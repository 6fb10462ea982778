import { greatCircleKm } from "@wrs/rules/distance";
import { groupBy } from "@wrs/rules/group-by";
import type { Province } from "@wrs/schemas/province";
import type { Freshness, Position, ProvinceStock, Store, StoreStock } from "@wrs/schemas/store";
import { isAmong } from "@/database/is-among";
import { precompile } from "@/database/precompile";
import type { Services } from "@/services";
import { bySize, sizedCounts, totalOf, type SizedCount } from "./sized-counts";

const FRESH_MS = 24 * 3_600_000;
const STORES_LISTED = 50;

const selectStockists = precompile((db, values: { storeIds: string; wineIds: string }) =>
  db
    .selectFrom("stores")
    .innerJoin("retailers", "retailers.id", "stores.retailerId")
    .where(isAmong(db, "stores.id", values.storeIds))
    .select(["stores.id as storeId", "stores.uuid as id", "stores.name", "lat", "lng", "address"])
    .select(["postalCode", "retailers.name as retailer", "sample"])
    .select((eb) =>
      eb
        .selectFrom("stock")
        .select(({ fn }) => fn.min<string>("updatedAt").as("oldest"))
        .whereRef("stock.storeId", "=", "stores.id")
        .where(isAmong(db, "wineId", values.wineIds))
        .where("quantity", ">", 0)
        .as("updatedAt"),
    ),
);

function freshnessOf({ now }: Services, updatedAt: string): Freshness {
  return { updatedAt, outOfDate: now().getTime() - Date.parse(updatedAt) > FRESH_MS };
}

/** Those of the stores that have any of the wines, by id, with how old the counts are. */
export async function stockistsAmong(
  services: Services,
  stores: { storeId: number }[],
  wineIds: number[],
): Promise<Map<number, Store & Freshness>> {
  const rows = await selectStockists(services.db, {
    storeIds: JSON.stringify(stores.map(({ storeId }) => storeId)),
    wineIds: JSON.stringify(wineIds),
  });
  const stockists = new Map<number, Store & Freshness>();
  for (const {
    storeId,
    id,
    name,
    retailer,
    lat,
    lng,
    address,
    postalCode,
    sample,
    updatedAt,
  } of rows) {
    const store = { id, name, retailer, lat, lng, address, postalCode, sample: sample === 1 };
    if (updatedAt) stockists.set(storeId, Object.assign(store, freshnessOf(services, updatedAt)));
  }
  return stockists;
}

function stockOf(counts: SizedCount[]): { stores: number; quantity: number } {
  const stores = new Set(
    counts.filter(({ quantity }) => quantity > 0).map(({ storeId }) => storeId),
  );
  return { stores: stores.size, quantity: totalOf(counts) };
}

export async function provinceStock(
  services: Services,
  wineId: number,
  province: Province,
): Promise<ProvinceStock> {
  const counts = await sizedCounts(services.db, wineId, province);
  const stocked = counts.filter(({ quantity }) => quantity > 0);
  const [oldest] = (stocked.length > 0 ? stocked : counts).map(({ updatedAt }) => updatedAt).sort();
  if (!oldest) return { stock: null };
  const sizes = bySize(counts).map(([size, ofSize]) => ({ ...size, ...stockOf(ofSize) }));
  return { stock: { ...stockOf(counts), sizes, ...freshnessOf(services, oldest) } };
}

export async function storesWithWine(
  services: Services,
  wineId: number,
  province: Province,
  origin: Position | null,
): Promise<StoreStock> {
  const byStore = groupBy(
    await sizedCounts(services.db, wineId, province),
    ({ storeId }) => storeId,
  );
  const stocked = [...byStore]
    .map(([storeId, counts]) => ({
      storeId,
      quantity: totalOf(counts),
      distanceKm: origin && greatCircleKm(origin, counts[0]!),
    }))
    .filter(({ quantity }) => quantity > 0)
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
    const sizes = bySize(byStore.get(storeId)!).map(([size, counts]) => ({
      ...size,
      quantity: totalOf(counts),
    }));
    return stockist ? Object.assign(stockist, count, { sizes }) : [];
  });
  return { origin, total: stocked.length, stores };
}
