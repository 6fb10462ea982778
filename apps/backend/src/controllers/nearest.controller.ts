import { boundsAround, greatCircleKm, type Bounds } from "@wrs/rules/distance";
import { vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import { NEAREST_RADIUS_KM, type NearestStores, type Position } from "@wrs/schemas/store";
import { sql } from "kysely";
import { idList } from "@/database/id-list";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";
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

// One row for each wine, since making a row costs more than finding it.
const stockists = precompile((db, values: { wineIds: string; storeIds: string }) =>
  db
    .selectFrom("stock")
    .select(["wineId", sql<string>`string_agg(cast("storeId" as text), ',')`.as("storeIds")])
    .where("wineId", "in", idList(db, values.wineIds))
    .where("storeId", "in", idList(db, values.storeIds))
    .where("quantity", ">", 0)
    .groupBy("wineId"),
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
  const nearby = new Map<number, { storeId: number; distanceKm: number; has: number[] }>();
  for (const store of await storesInside(db, boundsAround(origin, NEAREST_RADIUS_KM))) {
    const distanceKm = greatCircleKm(origin, store);
    if (distanceKm <= NEAREST_RADIUS_KM)
      nearby.set(store.id, { storeId: store.id, distanceKm, has: [] });
  }

  const values = { wineIds: JSON.stringify(wineIds), storeIds: JSON.stringify([...nearby.keys()]) };
  for (const { wineId, storeIds } of await stockists(db, values)) {
    for (const storeId of JSON.parse(`[${storeIds}]`) as number[]) {
      const { has } = nearby.get(storeId)!;
      // A store has a row for each size of a wine.
      if (has.at(-1) !== wineId) has.push(wineId);
    }
  }

  const wines = await wineRecords(db, values);
  const ranked = [...nearby.values()]
    .filter(({ has }) => has.length > 0)
    .sort(
      (a, b) => b.has.length - a.has.length || a.distanceKm - b.distanceKm || a.storeId - b.storeId,
    )
    .slice(0, STORES_RANKED)
    .map(({ storeId, distanceKm, has }) => ({
      storeId,
      distanceKm,
      stocked: has.length,
      lacks: wines.flatMap(({ id }, place) => (has.includes(id) ? [] : place)),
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
