import type { Stored } from "@wrs/schemas/admin/collection";
import type { stockCollection } from "@wrs/schemas/admin/stores";
import { sql } from "kysely";
import { winesIn } from "@/catalogue/families";
import { wineIdOf } from "@/catalogue/wine-rows";
import { addRows, removeRows } from "@/catalogue/writes";
import type { Db } from "@/database/open";
import { CHANGED_MEANWHILE } from "@/database/versions";
import { fieldProblem, foundOr404, Problem } from "@/utils/problem";
import { splitKey, type CollectionQueries } from "./collection";
import { nameStore } from "./stores.controller";
import { readPage, sortedBy } from "./tables";
import { BY_WINE, familiesWanted, withWines } from "./wine-lookup";

const BY_SHELF = [sql`"wineId"`, sql`"storeId"`, sql`sku`];
const NARROWED_SORT_KEYS = {
  wine: [...BY_WINE, ...BY_SHELF],
  store: [sql`lower(stores.name)`, ...BY_SHELF],
  quantity: [sql`quantity`, ...BY_SHELF],
  seen: [sql`"updatedAt"`, ...BY_SHELF],
};

interface Shelf {
  wineId: number;
  storeId: number;
}

async function shelfToChange(trx: Db, wineUuid: string, storeUuid: string): Promise<Shelf> {
  const store = trx.selectFrom("stores").select("id").where("uuid", "=", storeUuid);
  const storeId = foundOr404(await store.executeTakeFirst(), "store").id;
  return { wineId: await wineIdOf(trx, wineUuid), storeId };
}

/** Deletes a count, unless it has been taken again since the editor saw it. */
async function takeCount(trx: Db, { id, version }: Stored): Promise<Shelf & { sku: string }> {
  const [wineUuid, rest] = splitKey(id);
  const [storeUuid, sku] = splitKey(rest);
  const key = { ...(await shelfToChange(trx, wineUuid, storeUuid)), sku };
  const [taken] = await removeRows(trx, "stock", key);
  if (Date.parse(foundOr404(taken, "stock count").updatedAt) !== version)
    throw new Problem("conflict", CHANGED_MEANWHILE);
  return key;
}

export const stockQueries: CollectionQueries<typeof stockCollection> = {
  async list(services, query) {
    const { db } = services;
    const wanted = await familiesWanted(services, query);
    let counts = db
      .selectFrom("stock")
      // Left joins keep the planner walking the stock table in its own order.
      .leftJoin("stores", "stores.id", "storeId")
      .leftJoin("retailers", "retailers.id", "retailerId")
      .select(["wineId", "sku", "quantity", "updatedAt", "stores.uuid", "stores.name"])
      .select("retailers.name as retailerName")
      .$narrowType<{ uuid: string; name: string; retailerName: string }>();
    if (wanted) counts = counts.where("wineId", "in", winesIn(db, wanted));
    const ordered = counts.orderBy("wineId").orderBy("storeId").orderBy("sku");
    return readPage(
      sortedBy(ordered, query.sort, wanted ? NARROWED_SORT_KEYS : {}),
      query,
      async (rows) =>
        (await withWines(db, rows)).map(({ uuid, name, retailerName, ...count }) => ({
          ...count,
          id: `${count.wine.id}:${uuid}:${count.sku}`,
          version: Date.parse(count.updatedAt),
          store: nameStore(uuid, { name, retailerName }),
        })),
    );
  },

  async add({ trx, now }, { wineId, storeId, quantity }) {
    const shelf = await shelfToChange(trx, wineId, storeId);
    const counted = await trx
      .selectFrom("stock")
      .select("sku")
      .where((eb) => eb.and(shelf))
      .executeTakeFirst();
    const count = { ...shelf, quantity, updatedAt: now.toISOString() };
    if (counted || (await addRows(trx, "stock", [count])).length === 0)
      throw fieldProblem("conflict", "storeId", "That store has a count of this wine. Edit that.");
    return `${wineId}:${storeId}:`;
  },

  async save({ trx, now }, seen, { quantity }) {
    const key = await takeCount(trx, seen);
    await addRows(trx, "stock", [{ ...key, quantity, updatedAt: now.toISOString() }]);
  },

  remove: ({ trx }, seen) => takeCount(trx, seen),
};
