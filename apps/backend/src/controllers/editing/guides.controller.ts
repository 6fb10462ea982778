import type { Stored } from "@wrs/schemas/admin/collection";
import type {
  curatedCollection,
  pairingCollection,
  videoCollection,
} from "@wrs/schemas/admin/guides";
import { v7 } from "uuid";
import { markPairingsChanged } from "@/controllers/pairings.controller";
import { wineIdOf } from "@/controllers/wine-rows.controller";
import type { Db } from "@/database/open";
import { toFlag } from "@/schema/columns";
import { claimVersion, type Keeper } from "./edits";
import { mentions, readPage } from "./tables";
import { withWines } from "./wine-lookup";

async function deleteSeen(
  trx: Db,
  table: "pairings" | "curatedLists" | "videos",
  { id, version }: Stored,
): Promise<void> {
  await claimVersion(trx, table, { id }, version);
  await trx.deleteFrom(table).where("id", "=", id).execute();
}

export const pairingKeeper: Keeper<typeof pairingCollection> = {
  list({ db }, query) {
    let pairings = db
      .selectFrom("pairings")
      .selectAll()
      .where(mentions(["dish", "grape", "note"], query.q));
    if (query.style) pairings = pairings.where("style", "=", query.style);
    return readPage(pairings.orderBy("dish").orderBy("id"), query, (rows) =>
      rows.map((row) => ({ ...row, vegetarian: row.vegetarian === 1 })),
    );
  },

  async add({ trx }, pairing) {
    const id = v7();
    await trx
      .insertInto("pairings")
      .values({ ...pairing, id, vegetarian: toFlag(pairing.vegetarian) })
      .execute();
    await markPairingsChanged(trx);
    return id;
  },

  async save({ trx }, { id, version }, pairing) {
    await claimVersion(trx, "pairings", { id }, version);
    await trx
      .updateTable("pairings")
      .set({ ...pairing, vegetarian: toFlag(pairing.vegetarian) })
      .where("id", "=", id)
      .execute();
    await markPairingsChanged(trx);
  },

  async remove({ trx }, seen) {
    await deleteSeen(trx, "pairings", seen);
    await markPairingsChanged(trx);
  },
};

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

export const curatedKeeper: Keeper<typeof curatedCollection> = {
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

export const videoKeeper: Keeper<typeof videoCollection> = {
  list({ db }, query) {
    const videos = db
      .selectFrom("videos")
      .selectAll()
      .where(mentions(["title"], query.q));
    return readPage(videos.orderBy("id", "desc"), query, (rows) =>
      rows.map((video) => ({ ...video, sample: video.sample === 1 })),
    );
  },

  async add({ trx, now }, video) {
    const id = v7();
    await trx
      .insertInto("videos")
      .values({ ...video, id, createdAt: now.toISOString() })
      .execute();
    return id;
  },

  async save({ trx }, { id, version }, video) {
    await claimVersion(trx, "videos", { id }, version);
    await trx.updateTable("videos").set(video).where("id", "=", id).execute();
  },

  remove: ({ trx }, seen) => deleteSeen(trx, "videos", seen),
};
