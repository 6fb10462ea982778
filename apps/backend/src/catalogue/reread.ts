import { describeWine } from "@wrs/rules/catalogue/describe";
import { namingKeyOf } from "@wrs/rules/catalogue/family-key";
import { groupBy } from "@wrs/rules/group-by";
import { sql } from "kysely";
import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";
import type { Services } from "@/services";
import { batchesOf } from "@/utils/batches";
import { winesIn } from "./families";
import { settleFamilies } from "./namings";
import { changeRows } from "./writes";

const FAMILIES_PER_STEP = 1000;

/** Gives the families a naming for each retailer that lists them, and one for their reviews. */
async function reread(trx: Db, familyIds: number[], thisYear: number): Promise<void> {
  const among = JSON.stringify(familyIds);
  const families = await trx
    .selectFrom("families")
    .selectAll()
    .where(isAmong(trx, "id", among))
    .execute();
  const wines = groupBy(
    await trx
      .selectFrom("wines")
      .select(["id", "familyId", "vintageKey"])
      .where(isAmong(trx, "familyId", among))
      .execute(),
    (wine) => wine.familyId,
  );
  const { rows: sources } = await sql<{
    familyId: number;
    source: number;
    centsPerLitre: number | null;
  }>`
    select "familyId", "retailerId" as source, cast(avg("priceCents" * 1000.0 / (coalesce("sizeMl", 750) * pack)) as integer) as "centsPerLitre"
    from wines cross join listings where "wineId" = wines.id and ${isAmong(trx, "familyId", among)} group by "familyId", "retailerId"
    union select "familyId", 0, null from wines cross join reviews where "wineId" = wines.id and ${isAmong(trx, "familyId", among)}`.execute(
    trx,
  );
  const sourcesOf = groupBy(sources, ({ familyId }) => familyId);

  const namings = [];
  for (const family of families) {
    const years = wines.get(family.id) ?? [];
    // A year that was left in a name can only become the vintage of a wine that has none.
    const undated = years.length === 1 && years[0]!.vintageKey === 0;
    const { vintageKey, sizeMl, pack, ...facts } = describeWine(
      { ...family, grape: family.grape ?? "" },
      undated ? 0 : -1,
      thisYear,
    );
    if (vintageKey > 0) await changeRows(trx, "wines", { familyId: family.id }, { vintageKey });
    const unsized = sql<boolean>`"wineId" in ${winesIn(trx, [family.id])} and "sizeMl" is null`;
    if (sizeMl)
      for (const table of ["listings", "barcodes"] as const)
        await changeRows(trx, table, unsized, { sizeMl, ...(pack && { pack }) });
    for (const source of sourcesOf.get(family.id) ?? [
      { familyId: family.id, source: 0, centsPerLitre: null },
    ])
      namings.push({ ...facts, ...source, namingKey: namingKeyOf(facts) });
  }

  for (const batch of batchesOf(namings, FAMILIES_PER_STEP)) {
    const insert = (rows: typeof batch): Promise<{ familyId: number; source: number }[]> =>
      trx
        .insertInto("namings")
        .values(rows)
        .onConflict((conflict) => conflict.doNothing())
        .returning(["familyId", "source"])
        .execute();
    const added = new Set(
      (await insert(batch)).map(({ familyId, source }) => `${familyId} ${source}`),
    );
    // Two families may now read the same. Each keeps a naming, so that they are joined and can be split.
    const twins = batch.filter(({ familyId, source }) => !added.has(`${familyId} ${source}`));
    if (twins[0])
      await insert(
        twins.map((twin) => ({ ...twin, namingKey: `${twin.namingKey}|${twin.familyId}` })),
      );
  }

  const ofFamily = (table: string): ReturnType<typeof sql> =>
    sql`from wines cross join namings n cross join families f where wines.id = ${sql.ref(`${table}.wineId`)}
      and n."familyId" = wines."familyId" and f.id = wines."familyId" and ${isAmong(trx, "wines.familyId", among)}`;
  for (const statement of [
    sql`update listings set "namingId" = n.id, "listedAs" = f.name ${ofFamily("listings")} and n.source = listings."retailerId"`,
    sql`update reviews set "namingId" = n.id, "listedAs" = f.name ${ofFamily("reviews")} and n.source = 0`,
    // A code that no listing carries may be an editor's, which no import takes away.
    sql`update barcodes set "namingId" = l."namingId" from listings l
      where l."wineId" = barcodes."wineId" and l.gtin = barcodes.gtin and l."wineId" in ${winesIn(trx, familyIds)}`,
    sql`insert into "unmatchedNamings" select id, 1 from namings where ${isAmong(trx, "familyId", among)} on conflict do nothing`,
  ])
    await statement.execute(trx);
  await settleFamilies(trx, familyIds);
}

/** Reads again the families that an earlier release stored, a step at a time. Matching needs them all. */
export async function rereadFamilies({ db, now }: Services): Promise<void> {
  const next = db
    .selectFrom("unreadFamilies")
    .select("familyId")
    .orderBy("familyId")
    .limit(FAMILIES_PER_STEP);
  while (await next.executeTakeFirst())
    await db.transaction().execute(async (trx) => {
      const taken = await trx
        .deleteFrom("unreadFamilies")
        .where("familyId", "in", next)
        .returning("familyId")
        .execute();
      await reread(
        trx,
        taken.map(({ familyId }) => familyId),
        now().getUTCFullYear(),
      );
    });
}
