import { boundsAround, greatCircleKm, type Bounds } from "@wrs/rules/distance";
import { vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import { NEAREST_RADIUS_KM, type NearestStores, type Position } from "@wrs/schemas/store";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";
import { currentTable } from "@/search/current-table";
import type { Services } from "@/services";
import { withStores } from "./stock.controller";
import { wineIdOf, wineRecords } from "./wine-rows.controller";

const STORES_RANKED = 20;

const storesInside = precompile((db, { south, north, west, east }: Bounds) =>
  db
    .selectFrom("stores")
    .select(["id", "lat", "lng"])
    .where((eb) => eb.and([eb.between("lat", south, north), eb.between("lng", west, east)])),
);

async function wineIdsOf(db: Db, uuids: string[]): Promise<number[]> {
  const wineIds = new Set<number>();
  for (const uuid of new Set(uuids)) wineIds.add(await wineIdOf(db, uuid));
  return [...wineIds];
}

/** Stores within reach that have any of the wines: those with most first, then the nearest. */
export async function nearestStores(
  services: Services,
  wineUuids: string[],
  origin: Position,
): Promise<NearestStores> {
  const { db } = services;
  const wineIds = await wineIdsOf(db, wineUuids);
  const wines = await wineRecords(db, { wineIds: JSON.stringify(wineIds) });
  const nearby = new Map<number, { storeId: number; distanceKm: number; stocked: number }>();
  for (const store of await storesInside(db, boundsAround(origin, NEAREST_RADIUS_KM))) {
    const distanceKm = greatCircleKm(origin, store);
    if (distanceKm <= NEAREST_RADIUS_KM)
      nearby.set(store.id, { storeId: store.id, distanceKm, stocked: 0 });
  }

  const { stockists } = await currentTable(services);
  const storesOfWines = wines.map(({ id }) => stockists.get(id) ?? []);
  for (const storeIds of storesOfWines) {
    for (const storeId of storeIds) {
      const store = nearby.get(storeId);
      if (store) store.stocked++;
    }
  }
  const ranked = [...nearby.values()]
    .filter(({ stocked }) => stocked > 0)
    .sort((a, b) => b.stocked - a.stocked || a.distanceKm - b.distanceKm || a.storeId - b.storeId)
    .slice(0, STORES_RANKED)
    .map(({ storeId, distanceKm, stocked }) => ({
      storeId,
      distanceKm,
      stocked,
      lacks: [...wines.keys()].filter((place) => !storesOfWines[place]!.includes(storeId)),
    }));
  return {
    origin,
    wines: wines.map(({ uuid, name, vintageKey }) => ({
      id: uuid,
      name,
      vintage: vintageFactsOf(vintageKey).vintage,
    })),
    stores: await withStores(services, ranked, wineIds),
  };
}
