import type { pairingCollection } from "@wrs/schemas/admin/content";
import { v7 } from "uuid";
import { markPairingsChanged } from "@/catalogue/pairings";
import { claimVersion, deleteSeen } from "@/database/versions";
import { toFlag } from "@/schema/columns";
import type { CollectionQueries } from "./collection";
import { mentions, readPage } from "./tables";

export const pairingQueries: CollectionQueries<typeof pairingCollection> = {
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
