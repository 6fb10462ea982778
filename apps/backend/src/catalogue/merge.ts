import { sql } from "kysely";
import type { Db } from "@/database/open";
import type { Edit } from "@/database/transaction";
import { fieldProblem } from "@/utils/problem";
import { wineOf, yearsOf } from "./families";
import { showFirstLabel } from "./labels";
import { markFamiliesStale } from "./stale";
import { moveKeptWine, resendKeptWines } from "./wine-references";
import type { WineRecord } from "./wine-rows";

const same = (...columns: string[]): string =>
  columns.map((column) => `kept."${column}" = moved."${column}"`).join(" and ");

/**
 * Every table whose rows follow a merged wine, other than cellars and shopping lists, with the
 * condition under which the kept wine already has the row. A test fails if a table is missing.
 */
export const FOLLOWS_WINE = {
  reviews: null,
  listings: null,
  labels: null,
  submissions: null,
  formerWineIds: null,
  barcodes: same("gtin"),
  stock: same("storeId", "sku"),
  curatedWines: same("listId"),
  likes: same("userId"),
  alerts: `${same("userId", "kind")} and kept.kind = 'new_vintage'`,
};

async function mergeWine(trx: Db, gone: WineRecord, kept: WineRecord): Promise<void> {
  await sql`
    delete from stock as kept where "wineId" = ${kept.id} and exists (
      select 1 from stock moved where moved."wineId" = ${gone.id}
      and ${sql.raw(FOLLOWS_WINE.stock)} and moved."updatedAt" > kept."updatedAt")`.execute(trx);
  for (const [name, alreadyThere] of Object.entries(FOLLOWS_WINE)) {
    const table = sql.table(name);
    await sql`
      update ${table} as moved set "wineId" = ${kept.id} where "wineId" = ${gone.id} and not exists (
        select 1 from ${table} kept where kept."wineId" = ${kept.id}
        and ${sql.raw(alreadyThere ?? "false")})`.execute(trx);
  }
  await moveKeptWine(trx, gone.id, kept.id);
  await showFirstLabel(trx, kept.id);
  // Phones and shared links still hold the old id.
  await trx.insertInto("formerWineIds").values({ uuid: gone.uuid, wineId: kept.id }).execute();
}

export async function mergeFamilies(
  { trx, engine }: Edit,
  goneUuid: string,
  keptUuid: string,
): Promise<void> {
  // SQLite has one writer. On PostgreSQL a row added meanwhile would go with the merged wine.
  if (engine === "postgres") await sql`lock table wines in exclusive mode`.execute(trx);
  const gone = await wineOf(trx, goneUuid);
  const kept = await wineOf(trx, keptUuid);
  const { familyId } = kept;
  if (gone.familyId === familyId)
    throw fieldProblem("conflict", "intoId", "That is the same wine.");
  if (gone.sample !== kept.sample)
    throw fieldProblem("invalid", "intoId", "A sample can't be merged with a real wine.");

  await trx
    .updateTable("families")
    .set((eb) => ({
      version: eb("version", "+", 1),
      region: kept.region || gone.region,
      country: kept.country || gone.country,
      grape: kept.grape ?? gone.grape,
    }))
    .where("id", "=", familyId)
    .execute();
  const keptYears = await yearsOf(trx, [familyId]);
  for (const wine of await yearsOf(trx, [gone.familyId])) {
    const twin = keptYears.find(({ vintageKey }) => vintageKey === wine.vintageKey);
    if (twin) await mergeWine(trx, wine, twin);
    else {
      await trx.updateTable("wines").set({ familyId }).where("id", "=", wine.id).execute();
      await resendKeptWines(trx, [wine.id]);
    }
  }
  // The next import still uses the old name.
  await trx
    .updateTable("formerFamilyKeys")
    .set({ familyId })
    .where("familyId", "=", gone.familyId)
    .execute();
  await trx
    .insertInto("formerFamilyKeys")
    .values({ familyKey: gone.familyKey, familyId })
    .execute();
  await trx.deleteFrom("families").where("id", "=", gone.familyId).execute();
  // What the last import replaced may belong to a wine that is gone.
  await trx.updateTable("importRuns").set({ undoable: 0 }).where("undoable", "=", 1).execute();
  await markFamiliesStale(trx, [familyId, gone.familyId]);
}
