import { listItemId, MAX_ITEM_QUANTITY } from "@wrs/schemas/shopping-list";
import { isAmong } from "@/database/is-among";
import { itemRow, saveItemRow } from "@/database/list-items";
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

/** For a merge. A list that holds both wines ends with one item and the two quantities added. */
export async function moveKeptWine(trx: Db, fromWineId: number, toWineId: number): Promise<void> {
  await resendKeptWines(trx, [fromWineId]);
  const wine = foundOr404((await keptWinesById(trx, [toWineId])).get(toWineId), "wine");
  const kept = { wineId: toWineId, keptWine: JSON.stringify(wine) };
  await trx.updateTable("cellarEntries").set(kept).where("wineId", "=", fromWineId).execute();

  const items = await trx
    .selectFrom("listItems")
    .selectAll()
    .where("wineId", "=", fromWineId)
    .where("deletedAt", "is", null)
    .execute();
  for (const item of items) {
    const id = listItemId(item.listId, wine.id);
    const twin = await itemRow(trx, id);
    const added = twin?.deletedAt === null ? twin.quantity : 0;
    const quantity = Math.min(item.quantity + added, MAX_ITEM_QUANTITY);
    const { revision } = await nextRevision(trx, item.userId);
    await saveItemRow(trx, { ...item, deletedAt: item.updatedAt });
    await saveItemRow(trx, { ...item, ...kept, id, quantity, revision });
  }
}
