import type { Price } from "@wrs/schemas/price";
import type { Province } from "@wrs/schemas/province";
import {
  LIST_IS_FULL,
  listItemId,
  MAX_LIST_WINES,
  type ItemEdit,
  type ListEdit,
} from "@wrs/schemas/shopping-list";
import type { Selectable } from "kysely";
import type { Db } from "@/database/open";
import { foundOr404, Problem } from "@/problem";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { applyOnce, ownRow, settleRow } from "./edits.controller";
import { wineToKeep } from "./kept-wines.controller";
import { wineSummaries } from "./wines.controller";

type ListRow = Selectable<Tables["shoppingLists"]>;
export type ItemRow = Selectable<Tables["listItems"]>;

function listRow(db: Db, id: string): Promise<ListRow | undefined> {
  return db.selectFrom("shoppingLists").selectAll().where("id", "=", id).executeTakeFirst();
}

export function itemRow(db: Db, id: string): Promise<ItemRow | undefined> {
  return db.selectFrom("listItems").selectAll().where("id", "=", id).executeTakeFirst();
}

export async function saveItemRow(db: Db, row: ItemRow): Promise<void> {
  await db
    .insertInto("listItems")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
    .execute();
}

function winesOnList(db: Db, listId: string): Promise<{ wineId: number | null }[]> {
  return db
    .selectFrom("listItems")
    .select("wineId")
    .where("listId", "=", listId)
    .where("deletedAt", "is", null)
    .execute();
}

export function editList(
  services: Services,
  userId: string,
  id: string,
  { origin, deleted, name }: ListEdit,
): Promise<void> {
  return applyOnce(services, userId, origin, async (trx, edit) => {
    const found = await listRow(trx, id);
    const row = found && ownRow(found, userId, "list");
    const { won, synced } = settleRow(row, { name }, deleted, edit);
    const columns = { id, name: foundOr404(won.name ?? row?.name, "list"), ...synced };
    await (row
      ? trx.updateTable("shoppingLists").set(columns).where("id", "=", id).execute()
      : trx.insertInto("shoppingLists").values(columns).execute());
  });
}

export function editListItem(
  services: Services,
  userId: string,
  { id: listId, wineId }: { id: string; wineId: string },
  { origin, deleted, quantity, wine }: ItemEdit,
): Promise<void> {
  return applyOnce(services, userId, origin, async (trx, edit) => {
    const list = ownRow(await listRow(trx, listId), userId, "list");
    const kept = await wineToKeep(trx, wineId, wine);
    const id = listItemId(listId, kept.uuid);
    const row = await itemRow(trx, id);
    const { won, synced } = settleRow(row, { quantity }, deleted, edit);
    const joins = !synced.deletedAt && row?.deletedAt !== null;
    if (joins && (await winesOnList(trx, listId)).length >= MAX_LIST_WINES)
      throw new Problem("conflict", LIST_IS_FULL);
    await saveItemRow(trx, {
      id,
      listId,
      quantity: won.quantity ?? row?.quantity ?? 1,
      ...kept.columns,
      ...synced,
    });
    // Adding to a list is an edit of the list, so it outlives an earlier deletion of it.
    if (!deleted) {
      const touched = settleRow(list, {}, false, edit).synced;
      await trx.updateTable("shoppingLists").set(touched).where("id", "=", listId).execute();
    }
  });
}

export async function listPrices(
  services: Services,
  userId: string,
  listId: string,
  province: Province,
): Promise<Record<string, Price | null>> {
  ownRow(await listRow(services.db, listId), userId, "list");
  const wineIds = (await winesOnList(services.db, listId)).flatMap(({ wineId }) => wineId ?? []);
  const wines = await wineSummaries(services, wineIds, province);
  return Object.fromEntries(wines.map(({ id, price }) => [id, price]));
}
