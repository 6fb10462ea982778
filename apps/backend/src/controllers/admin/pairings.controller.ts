import type { Lineup, pairingCollection } from "@wrs/schemas/admin/content";
import { v7 } from "uuid";
import {
  dishesShown,
  markPairingsChanged,
  menuKey,
  readMenus,
  type PairingRow,
} from "@/catalogue/pairings";
import type { Db } from "@/database/open";
import { claimVersion, deleteSeen } from "@/database/versions";
import { toFlag } from "@/schema/columns";
import type { CollectionQueries } from "./collection";
import { placingOf, takePlace } from "./places";
import { smallTablePage } from "./tables";

type Wanted = { style: string; grape?: string | null };

async function menuOf(db: Db, { style, grape }: Wanted): Promise<PairingRow[]> {
  return (await readMenus(db)).get(menuKey(style, grape)) ?? [];
}

export async function pairingLineup(db: Db, { style, grape }: Wanted): Promise<Lineup> {
  const dishesFor = async (wanted: Wanted): Promise<Lineup["items"]> =>
    (await menuOf(db, wanted)).map(({ id, dish }) => ({ id, title: dish }));
  return {
    items: await dishesFor({ style, grape }),
    followedBy: grape ? await dishesFor({ style }) : [],
  };
}

export const pairingQueries: CollectionQueries<typeof pairingCollection> = {
  async list({ db }, query) {
    const menus = [...(await readMenus(db))].sort(([a], [b]) => (a < b ? -1 : 1));
    const pairings = menus.flatMap(([, menu]) =>
      menu.map(({ position, ...row }) => ({
        ...row,
        ...placingOf(row.id, menu, dishesShown(menu)),
        vegetarian: row.vegetarian === 1,
      })),
    );
    const wanted = pairings.filter(({ style }) => style === (query.style ?? style));
    return smallTablePage(wanted, query, ["dish", "grape", "note"]);
  },

  async add({ trx }, { place, ...pairing }) {
    const id = v7();
    // Its one row is a lock, so two editors' moves can't interleave.
    await markPairingsChanged(trx);
    await trx
      .insertInto("pairings")
      .values({ ...pairing, id, vegetarian: toFlag(pairing.vegetarian) })
      .execute();
    await takePlace(trx, "pairings", await menuOf(trx, pairing), id, place ?? 1);
    return id;
  },

  async save({ trx }, { id, version }, { place, ...pairing }) {
    await markPairingsChanged(trx);
    await claimVersion(trx, "pairings", { id }, version);
    await trx
      .updateTable("pairings")
      .set({ ...pairing, vegetarian: toFlag(pairing.vegetarian) })
      .where("id", "=", id)
      .execute();
    if (place) await takePlace(trx, "pairings", await menuOf(trx, pairing), id, place);
  },

  async remove({ trx }, seen) {
    await markPairingsChanged(trx);
    await deleteSeen(trx, "pairings", seen);
  },
};
