import type { Selectable } from "kysely";
import type { Tables } from "@/schema/tables";
import type { Db } from "./open";

export type ItemRow = Selectable<Tables["listItems"]>;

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
