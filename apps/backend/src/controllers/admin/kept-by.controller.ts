import type { KeptBy } from "@wrs/schemas/admin/wines";
import { sql } from "kysely";
import { wineOf, winesIn } from "@/catalogue/families";
import type { Db } from "@/database/open";

export async function keptBy(db: Db, uuid: string, years: "all" | "this"): Promise<KeptBy> {
  const { id, familyId } = await wineOf(db, uuid);
  const wineIds = years === "all" ? winesIn(db, [familyId]) : [id];
  async function count(table: "cellarEntries" | "listItems", holder: string): Promise<number> {
    const { holders } = await db
      .selectFrom(table)
      .select(sql<number>`count(distinct ${sql.ref(holder)})`.as("holders"))
      .where("wineId", "in", wineIds)
      .where("deletedAt", "is", null)
      .executeTakeFirstOrThrow();
    return holders;
  }
  const curated = await db
    .selectFrom("curatedLists")
    .select("title")
    .where(
      "id",
      "in",
      db.selectFrom("curatedWines").select("listId").where("wineId", "in", wineIds),
    )
    .orderBy("title")
    .execute();
  return {
    cellars: await count("cellarEntries", "userId"),
    shoppingLists: await count("listItems", "listId"),
    curatedLists: curated.map(({ title }) => title),
  };
}
