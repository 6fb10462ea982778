import { groupBy } from "@wrs/rules/group-by";
import type { Named } from "@wrs/schemas/admin/collection";
import type { curatedCollection, Lineup } from "@wrs/schemas/admin/content";
import { CURATED_KINDS, LISTS_PER_KIND, type CuratedKind } from "@wrs/schemas/content";
import type { Selectable } from "kysely";
import { v7 } from "uuid";
import { wineIdOf } from "@/catalogue/wine-rows";
import type { Db } from "@/database/open";
import { claimVersion, deleteSeen } from "@/database/versions";
import type { Tables } from "@/schema/tables";
import type { CollectionQueries } from "./collection";
import { placingOf, takePlace } from "./places";
import { smallTablePage } from "./tables";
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

async function lineups(db: Db): Promise<Map<CuratedKind, Selectable<Tables["curatedLists"]>[]>> {
  const lists = db.selectFrom("curatedLists").selectAll().orderBy("position").orderBy("id", "desc");
  return groupBy(await lists.execute(), ({ kind }) => kind);
}

async function placeList(trx: Db, id: string, kind: CuratedKind, place: number): Promise<void> {
  await takePlace(trx, "curatedLists", (await lineups(trx)).get(kind) ?? [], id, place);
}

export async function curatedLineup(db: Db, kind: CuratedKind): Promise<Lineup> {
  const lists = (await lineups(db)).get(kind) ?? [];
  return { items: lists.map(({ id, title }) => ({ id, title })), followedBy: [] };
}

export const curatedQueries: CollectionQueries<typeof curatedCollection> = {
  async list({ db }, query) {
    const byKind = await lineups(db);
    const lists = CURATED_KINDS.flatMap((kind) =>
      (byKind.get(kind) ?? []).map(({ position, ...list }, _, lineup) => ({
        ...list,
        ...placingOf(list.id, lineup, lineup.slice(0, LISTS_PER_KIND)),
        sample: list.sample === 1,
      })),
    );
    const { items, nextCursor } = smallTablePage(lists, query, ["title"]);
    const places = await db
      .selectFrom("curatedWines")
      .select(["listId", "wineId"])
      .where("listId", "in", ["", ...items.map(({ id }) => id)])
      .orderBy("position")
      .execute();
    const named = await withWines(db, places);
    const winesOf = (id: string): Named[] =>
      named.filter(({ listId }) => listId === id).map(({ wine }) => wine);
    return { items: items.map((list) => ({ ...list, wines: winesOf(list.id) })), nextCursor };
  },

  async add({ trx, now }, { wineIds, place, ...list }) {
    const id = v7();
    await trx
      .insertInto("curatedLists")
      .values({ ...list, id, createdAt: now.toISOString() })
      .execute();
    await fillList(trx, id, wineIds);
    await placeList(trx, id, list.kind, place ?? 1);
    return id;
  },

  async save({ trx }, { id, version }, { wineIds, place, ...list }) {
    await claimVersion(trx, "curatedLists", { id }, version);
    await trx.updateTable("curatedLists").set(list).where("id", "=", id).execute();
    await fillList(trx, id, wineIds);
    if (place) await placeList(trx, id, list.kind, place);
  },

  remove: ({ trx }, seen) => deleteSeen(trx, "curatedLists", seen),
};
