import type { curatedCollection } from "@wrs/schemas/admin/content";
import { v7 } from "uuid";
import { wineIdOf } from "@/catalogue/wine-rows";
import type { Db } from "@/database/open";
import { claimVersion, deleteSeen } from "@/database/versions";
import type { CollectionQueries } from "./collection";
import { mentions, readPage } from "./tables";
import { withWines } from "./wine-lookup";

async function fillList(trx: Db, listId: string, wineUuids: string[]): Promise<void> {
  await trx.deleteFrom("curatedWines").where("listId", "=", listId).execute();
  for (const [position, uuid] of wineUuids.entries()) {
    await trx
      .insertInto("curatedWines")
      .values({ listId, position, wineId: await wineIdOf(trx, uuid) })
      // Two ids can name one wine after a merge.
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export const curatedQueries: CollectionQueries<typeof curatedCollection> = {
  list({ db }, query) {
    const lists = db
      .selectFrom("curatedLists")
      .selectAll()
      .where(mentions(["title"], query.q));
    return readPage(lists.orderBy("id", "desc"), query, async (rows) => {
      const places = await db
        .selectFrom("curatedWines")
        .select(["listId", "wineId"])
        .where("listId", "in", ["", ...rows.map(({ id }) => id)])
        .orderBy("position")
        .execute();
      const named = await withWines(db, places);
      return rows.map((list) => ({
        ...list,
        sample: list.sample === 1,
        wines: named.filter(({ listId }) => listId === list.id).map(({ wine }) => wine),
      }));
    });
  },

  async add({ trx, now }, { wineIds, ...list }) {
    const id = v7();
    await trx
      .insertInto("curatedLists")
      .values({ ...list, id, createdAt: now.toISOString() })
      .execute();
    await fillList(trx, id, wineIds);
    return id;
  },

  async save({ trx }, { id, version }, { wineIds, ...list }) {
    await claimVersion(trx, "curatedLists", { id }, version);
    await trx.updateTable("curatedLists").set(list).where("id", "=", id).execute();
    await fillList(trx, id, wineIds);
  },

  remove: ({ trx }, seen) => deleteSeen(trx, "curatedLists", seen),
};
