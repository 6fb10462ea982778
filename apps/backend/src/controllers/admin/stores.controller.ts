import type { Named } from "@wrs/schemas/admin/collection";
import type { storeCollection } from "@wrs/schemas/admin/stores";
import { sql } from "kysely";
import { v7 } from "uuid";
import { noteCorrections } from "@/catalogue/corrections";
import { removeStore } from "@/catalogue/stores";
import { mentions } from "@/database/mentions";
import { claimVersion } from "@/database/versions";
import type { Services } from "@/services";
import { fieldProblem } from "@/utils/problem";
import type { CollectionQueries } from "./collection";
import { retailerOf } from "./retailers.controller";
import { readPage, sortedBy } from "./tables";

const SEARCHED = ["retailers.name", "stores.name", "code", "address", "postalCode"];
const BY_NUMBER = [sql`length(code)`, sql`code`, sql`stores.id`];
const SORT_KEYS = {
  name: [sql`lower(stores.name)`, sql`stores.id`],
  retailer: [sql`lower(retailers.name)`, ...BY_NUMBER],
  code: BY_NUMBER,
};

export function nameStore(id: string, store: { retailerName: string; name: string }): Named {
  return { id, title: store.name, detail: store.retailerName };
}

export const storeQueries: CollectionQueries<typeof storeCollection> = {
  list({ db }, query) {
    let stores = db
      .selectFrom("stores")
      .innerJoin("retailers", "retailers.id", "retailerId")
      .select(["stores.uuid as id", "stores.version", "stores.name", "code", "lat", "lng"])
      .select(["address", "postalCode", "slug as retailer", "retailers.name as retailerName"])
      .orderBy("retailerId")
      .orderBy("code");
    if (query.q) stores = stores.where(mentions(db, SEARCHED, query.q));
    if (query.retailer) stores = stores.where("slug", "=", query.retailer);
    return readPage(sortedBy(stores, query.sort, SORT_KEYS), query, (rows) => rows);
  },

  async add({ trx }, { retailer, ...store }) {
    const { id: retailerId, name } = await retailerOf(trx, retailer);
    const added = await trx
      .insertInto("stores")
      .values({ ...store, retailerId, uuid: v7() })
      .onConflict((conflict) => conflict.doNothing())
      .returning("uuid")
      .executeTakeFirst();
    if (!added) throw fieldProblem("conflict", "code", `${name} has a store with that number.`);
    return added.uuid;
  },

  async save({ trx }, { id: uuid, version }, changes) {
    const before = await claimVersion(trx, "stores", { uuid }, version);
    await noteCorrections(trx, "stores", before, changes);
    await trx.updateTable("stores").set(changes).where("id", "=", before.id).execute();
  },

  remove: ({ trx }, seen) => removeStore(trx, seen),
};

export async function storeChoices(services: Services, q?: string): Promise<Named[]> {
  const { items } = await storeQueries.list(services, { q });
  return items.map((store) => nameStore(store.id, store));
}
