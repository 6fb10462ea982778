import { quantityAfter } from "@wrs/rules/sync/settle";
import type { Province } from "@wrs/schemas/province";
import {
  LIST_IS_FULL,
  listItemId,
  MAX_ITEM_QUANTITY,
  MAX_LIST_WINES,
  type ItemEdit,
  type ListEdit,
} from "@wrs/schemas/shopping-list";
import { pricingSchema, type Pricing } from "@wrs/schemas/wine";
import type { Selectable } from "kysely";
import { wineToKeep } from "@/catalogue/kept-wines";
import { wineSummaries } from "@/controllers/wines/wines.controller";
import { itemRow, saveItemRow } from "@/database/list-items";
import type { Db } from "@/database/open";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { foundOr404, Problem } from "@/utils/problem";
import { applyOnce, ownRow, settleRow } from "./synced-edits";

type ListRow = Selectable<Tables["shoppingLists"]>;

function listRow(db: Db, id: string): Promise<ListRow | undefined> {
  return db.selectFrom("shoppingLists").selectAll().where("id", "=", id).executeTakeFirst();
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
  { origin, deleted, wine, ...change }: ItemEdit,
): Promise<void> {
  return applyOnce(services, userId, origin, async (trx, edit) => {
    const list = ownRow(await listRow(trx, listId), userId, "list");
    const kept = await wineToKeep(trx, wineId, wine);
    const id = listItemId(listId, kept.uuid);
    const row = await itemRow(trx, id);
    const held = row?.deletedAt ? undefined : row?.quantity;
    const { quantity, steppedField } = quantityAfter(held, change, [1, MAX_ITEM_QUANTITY]);
    const { won, synced } = settleRow(row, { quantity }, deleted, { ...edit, steppedField });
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

export async function listPricing(
  services: Services,
  userId: string,
  listId: string,
  province: Province,
): Promise<Record<string, Pricing>> {
  ownRow(await listRow(services.db, listId), userId, "list");
  const wineIds = (await winesOnList(services.db, listId)).flatMap(({ wineId }) => wineId ?? []);
  const wines = await wineSummaries(services, wineIds, province);
  return Object.fromEntries(wines.map((wine) => [wine.id, pricingSchema.parse(wine)]));
}
