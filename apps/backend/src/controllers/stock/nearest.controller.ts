import { vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import { boundsAround, greatCircleKm, type Bounds } from "@wrs/rules/distance";
import { NEAREST_RADIUS_KM, type NearestStores, type Position } from "@wrs/schemas/store";
import { wineIdIfAny } from "@/catalogue/kept-wines";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";
import { currentTable } from "@/search/current-table";
import type { Services } from "@/services";
import { stockistsAmong } from "./stock.controller";

const STORES_RANKED = 20;

const storesInside = precompile((db, { south, north, west, east }: Bounds) =>
  db
    .selectFrom("stores")
    .select(["id", "lat", "lng"])
    .where((eb) => eb.and([eb.between("lat", south, north), eb.between("lng", west, east)])),
);

interface NamedWine {
  id: number;
  uuid: string;
  name: string;
  vintageKey: number;
}

/** A wine that was merged is followed, and one that has left the catalogue is `gone`. */
async function namedWines(
  db: Db,
  uuids: string[],
): Promise<{ wines: NamedWine[]; gone: string[] }> {
  const wines = db
    .selectFrom("wines")
    .innerJoin("families", "families.id", "wines.familyId")
    .select(["wines.id", "uuid", "name", "vintageKey"]);
  const found = await wines.where("uuid", "in", uuids).execute();
  const moved = [...new Set(uuids)].filter((uuid) => !found.some((wine) => wine.uuid === uuid));
  const ids = await Promise.all(moved.map((uuid) => wineIdIfAny(db, uuid)));
  const merged = ids.filter((id) => id !== null).filter((id) => !found.some((w) => w.id === id));
  if (merged.length > 0) found.push(...(await wines.where("wines.id", "in", merged).execute()));
  return { wines: found, gone: moved.filter((_, place) => ids[place] === null) };
}

/** How many of the lists hold each id from 0 to `highest`. */
function tally(lists: Int32Array[], highest: number): Uint16Array {
  const counts = new Uint16Array(highest + 1);
  for (const ids of lists) {
    for (let place = 0; place < ids.length; place++)
      if (ids[place]! <= highest) counts[ids[place]!]!++;
  }
  return counts;
}

/** Stores within reach that have any of the wines: those with most first, then the nearest. */
export async function nearestStores(
  services: Services,
  wineUuids: string[],
  origin: Position,
): Promise<NearestStores> {
  const { wines, gone } = await namedWines(services.db, wineUuids);
  const wineIds = wines.map(({ id }) => id);
  const nearby = await storesInside(services.db, boundsAround(origin, NEAREST_RADIUS_KM));
  const table = await currentTable(services);
  const counts = tally(
    wineIds.map((id) => table.stockists.get(id)),
    nearby.reduce((highest, { id }) => Math.max(highest, id), 0),
  );
  const ranked = nearby
    .filter(({ id }) => counts[id]! > 0)
    .map((store) => ({
      storeId: store.id,
      count: counts[store.id]!,
      km: greatCircleKm(origin, store),
    }))
    .filter(({ km }) => km <= NEAREST_RADIUS_KM)
    .sort((a, b) => b.count - a.count || a.km - b.km || a.storeId - b.storeId)
    .slice(0, STORES_RANKED);

  const stockists = await stockistsAmong(services, ranked, wineIds);
  return {
    origin,
    gone,
    wines: wines.map(({ uuid, name, vintageKey }) => ({
      id: uuid,
      name,
      vintage: vintageFactsOf(vintageKey).vintage,
    })),
    stores: ranked.flatMap(({ storeId, km }) => {
      const stockist = stockists.get(storeId);
      if (!stockist) return [];
      const lacks = [...wineIds.keys()].filter(
        (place) => !table.stockists.has(wineIds[place]!, storeId),
      );
      return Object.assign(stockist, {
        distanceKm: km,
        stocked: wineIds.length - lacks.length,
        lacks,
      });
    }),
  };
}
