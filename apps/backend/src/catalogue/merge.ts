import { sql } from "kysely";
import type { Db } from "@/database/open";
import type { Edit } from "@/database/transaction";
import { fieldProblem } from "@/utils/problem";
import { wineOf, yearsOf } from "./families";
import { showFirstLabel } from "./labels";
import { markFamiliesStale } from "./stale";
import { WINE_HOLDERS } from "./wine-holders";
import { moveKeptWine, resendKeptWines } from "./wine-references";
import type { WineRecord } from "./wine-rows";

async function mergeWine(trx: Db, gone: WineRecord, kept: WineRecord): Promise<void> {
  await sql`
    delete from stock as kept where "wineId" = ${kept.id} and exists (
      select 1 from stock moved where moved."wineId" = ${gone.id}
      and ${sql.raw(WINE_HOLDERS.stock!.twin!)} and moved."updatedAt" > kept."updatedAt")`.execute(
    trx,
  );
  for (const [name, { twin = "false", synced }] of Object.entries(WINE_HOLDERS)) {
    if (synced) continue;
    const table = sql.table(name);
    await sql`
      update ${table} as moved set "wineId" = ${kept.id} where "wineId" = ${gone.id} and not exists (
        select 1 from ${table} kept where kept."wineId" = ${kept.id}
        and ${sql.raw(twin)})`.execute(trx);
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
