import { sql, type Selectable } from "kysely";
import { lockFamilies } from "@/database/catalogue-lock";
import type { Db } from "@/database/open";
import type { Edit } from "@/database/transaction";
import type { Tables } from "@/schema/tables";
import { fieldProblem, foundOr404 } from "@/utils/problem";
import { yearsOf } from "./families";
import { showFirstLabel } from "./labels";
import { addPair, pairKeyOf, pairsWith, partnerIn } from "./likely-pairs";
import { trailFamily, trailWine, type MergedFacts } from "./merge-trail";
import { settleFamilies } from "./namings";
import { markFamiliesStale } from "./stale";
import { dropOvertakenCounts } from "./stock-counts";
import { WINE_HOLDERS } from "./wine-holders";
import { moveKeptWine, resendKeptWines } from "./wine-references";
import type { WineRecord } from "./wine-rows";

type Family = Selectable<Tables["families"]>;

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
  await dropOvertakenCounts(trx, kept.id);
  await moveKeptWine(trx, gone.id, kept.id);
  await showFirstLabel(trx, kept.id);
  // Phones and shared links still hold the old id.
  await trx
    .insertInto("formerWineIds")
    .values({ uuid: gone.uuid, formerId: gone.id, wineId: kept.id })
    .execute();
}

/** A family that no source has described gets a naming of its own, so that it can be split out again. */
async function namingIdsOf(trx: Db, family: Family): Promise<number[]> {
  const { id: familyId, name, producer, style, country, region, grape } = family;
  const namings = trx.selectFrom("namings").select("id").where("familyId", "=", familyId);
  const known = await namings.execute();
  if (known.length > 0) return known.map(({ id }) => id);
  const facts = { name, producer, style, country, region, grape };
  const { id } = await trx
    .insertInto("namings")
    .values({ ...facts, familyId, source: 0, namingKey: `family ${familyId}` })
    .returning("id")
    .executeTakeFirstOrThrow();
  return [id];
}

function factsMerged(gone: Family, kept: Family): MergedFacts {
  const { name, producer, style, country, region, grape } = gone;
  const blanks = (["region", "country", "grape"] as const).filter((fact) => !kept[fact]);
  return {
    familyKey: gone.familyKey,
    named: gone.namedByEditor ? { name, producer, style, country, region, grape } : undefined,
    lent: Object.fromEntries(blanks.map((fact) => [fact, gone[fact]])),
  };
}

async function mergeYears(trx: Db, gone: Family, kept: Family, facts: MergedFacts): Promise<void> {
  const [goneYears, keptYears] = [await yearsOf(trx, [gone.id]), await yearsOf(trx, [kept.id])];
  if (!goneYears[0]) return;
  const namingId = await trailFamily(trx, goneYears, await namingIdsOf(trx, gone), facts);
  for (const wine of goneYears) {
    for (const [table, { named }] of Object.entries(WINE_HOLDERS))
      if (named)
        await sql`update ${sql.table(table)} set "namingId" = ${namingId}
          where "wineId" = ${wine.id} and "namingId" is null`.execute(trx);
    const twin = keptYears.find(({ vintageKey }) => vintageKey === wine.vintageKey);
    await trailWine(trx, wine, namingId, twin?.id);
    if (twin) await mergeWine(trx, wine, twin);
    else {
      await trx.updateTable("wines").set({ familyId: kept.id }).where("id", "=", wine.id).execute();
      await resendKeptWines(trx, [wine.id]);
    }
  }
}

/**
 * Makes two families one, and answers with its id. `keepName` fixes the name and style of `keptId`
 * as an editor's choice. Without it, a family that an editor has named is the one that is kept.
 */
export async function mergeFamilies(
  edit: Edit,
  goneId: number,
  keptId: number,
  { keepName = false } = {},
): Promise<number> {
  const { trx } = edit;
  if (goneId === keptId) throw fieldProblem("conflict", "intoId", "That is the same wine.");
  await lockFamilies(edit, [goneId, keptId]);
  const both = await trx
    .selectFrom("families")
    .selectAll()
    .where("id", "in", [goneId, keptId])
    .execute();
  let [gone, kept] = [goneId, keptId].map((wanted) =>
    foundOr404(
      both.find(({ id }) => id === wanted),
      "wine",
    ),
  ) as [Family, Family];
  if (gone.sample !== kept.sample)
    throw fieldProblem("invalid", "intoId", "A sample can't be merged with a real wine.");
  if (!keepName && gone.namedByEditor > kept.namedByEditor) [gone, kept] = [kept, gone];

  const familyId = kept.id;
  const facts = factsMerged(gone, kept);
  await namingIdsOf(trx, kept);
  await trx
    .updateTable("families")
    .set({ region: kept.region || gone.region, country: kept.country || gone.country })
    .set({ grape: kept.grape ?? gone.grape, version: kept.version + 1 })
    .set({ namedByEditor: keepName ? 1 : kept.namedByEditor })
    .where("id", "=", familyId)
    .execute();
  await mergeYears(trx, gone, kept, facts);
  for (const table of ["namings", "formerFamilyKeys"] as const)
    await trx.updateTable(table).set({ familyId }).where("familyId", "=", gone.id).execute();
  // The next import still uses the old name.
  await trx
    .insertInto("formerFamilyKeys")
    .values({ familyKey: gone.familyKey, familyId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  for (const pair of await pairsWith(trx, gone.id)) {
    const partner = partnerIn(pair, gone.id);
    if (partner !== familyId) await addPair(trx, { ...pair, ...pairKeyOf(familyId, partner) });
  }
  await trx.deleteFrom("families").where("id", "=", gone.id).execute();
  await settleFamilies(trx, [familyId]);
  await markFamiliesStale(trx, [familyId, gone.id]);
  return familyId;
}
