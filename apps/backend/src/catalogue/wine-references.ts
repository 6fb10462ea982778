import { listItemId, MAX_ITEM_QUANTITY } from "@wrs/schemas/shopping-list";
import { sql, type Expression, type SqlBool } from "kysely";
import { isAmong } from "@/database/is-among";
import { itemRow, saveItemRow, type ItemRow } from "@/database/list-items";
import type { Db } from "@/database/open";
import { nextRevision } from "@/database/revisions";
import { foundOr404 } from "@/utils/problem";
import { keptWinesById } from "./kept-wines";

/** Makes phones read these wines' cellar entries and list items again. Call it in the transaction that renames the wines, or before it deletes them. */
export async function resendKeptWines(trx: Db, wineIds: readonly number[]): Promise<void> {
  for (const table of ["cellarEntries", "listItems"] as const) {
    const rows = await trx
      .selectFrom(table)
      .select(["id", "userId"])
      .where(isAmong(trx, "wineId", JSON.stringify(wineIds)))
      .execute();
    for (const { id, userId } of rows) {
      const { revision } = await nextRevision(trx, userId);
      await trx.updateTable(table).set({ revision }).where("id", "=", id).execute();
    }
  }
}

interface Moving {
  entries?: Expression<SqlBool>;
  /** How many of an item's bottles go. */
  bottles?: (item: ItemRow) => number;
}

/** Moves cellar entries and list items, by default all. A list that holds both wines ends with the quantities added. */
export async function moveKeptWine(
  trx: Db,
  fromWineId: number,
  toWineId: number,
  { entries = sql`true`, bottles = ({ quantity }) => quantity }: Moving = {},
): Promise<void> {
  await resendKeptWines(trx, [fromWineId]);
  const wine = foundOr404((await keptWinesById(trx, [toWineId])).get(toWineId), "wine");
  const kept = { wineId: toWineId, keptWine: JSON.stringify(wine) };
  await trx
    .updateTable("cellarEntries")
    .set(kept)
    .where("wineId", "=", fromWineId)
    .where(entries)
    .execute();

  const items = await trx
    .selectFrom("listItems")
    .selectAll()
    .where("wineId", "=", fromWineId)
    .where("deletedAt", "is", null)
    .execute();
  for (const item of items) {
    const going = bottles(item);
    if (going === 0) continue;
    const id = listItemId(item.listId, wine.id);
    const twin = await itemRow(trx, id);
    const added = twin?.deletedAt === null ? twin.quantity : 0;
    const quantity = Math.min(going + added, MAX_ITEM_QUANTITY);
    const { revision } = await nextRevision(trx, item.userId);
    const left = item.quantity - going;
    await saveItemRow(trx, {
      ...item,
      ...(left ? { quantity: left } : { deletedAt: item.updatedAt }),
    });
    await saveItemRow(trx, { ...item, ...kept, id, quantity, revision });
  }
}
