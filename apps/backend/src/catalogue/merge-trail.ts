import type { FamilyFacts } from "@wrs/rules/catalogue/family-facts";
import { sql, type RawBuilder, type Selectable } from "kysely";
import type { Db } from "@/database/open";
import type { Tables } from "@/schema/tables";
import { WINE_HOLDERS } from "./wine-holders";
import type { WineRecord } from "./wine-rows";

export type TrailRow = Selectable<Tables["mergeTrail"]>;

export interface MergedFacts {
  familyKey: string;
  /** What an editor had called the family that went. */
  named?: FamilyFacts;
  /** The blanks that it filled in the family that was kept. */
  lent: Partial<FamilyFacts>;
}

/** A holder's key as the trail stores it. */
export function rowKeyOf(holder: string): RawBuilder<string> {
  return sql`cast(${sql.raw(WINE_HOLDERS[holder]!.key!)} as text)`;
}

export function trailOf(trx: Db, familyId: number, holders?: string[]): Promise<TrailRow[]> {
  return trx
    .selectFrom("mergeTrail")
    .selectAll()
    .where("wineId", "in", trx.selectFrom("wines").select("id").where("familyId", "=", familyId))
    .$if(holders !== undefined, (query) => query.where("holder", "in", holders!))
    .orderBy("id")
    .execute();
}

/** The naming that a family's ids, cellars and likes belong to: the oldest that no merge brought, or else the last merge's. */
export function founderOf(namingIds: number[], trail: TrailRow[]): number {
  const arrivals = trail.filter(
    ({ holder, rowKey }) => holder === "namings" && namingIds.includes(Number(rowKey)),
  );
  const native = namingIds.filter((id) => !arrivals.some(({ rowKey }) => rowKey === String(id)));
  const merged = arrivals.findLast(({ namingId }) => namingIds.includes(namingId))?.namingId;
  return native.length > 0 ? Math.min(...native) : (merged ?? Math.min(...namingIds));
}

/** Notes the namings and the facts of a family that is about to be merged away. Answers with its founder. */
export async function trailFamily(
  trx: Db,
  years: WineRecord[],
  namingIds: number[],
  facts: MergedFacts,
): Promise<number> {
  const trail = await trailOf(trx, years[0]!.familyId, ["namings", "formerWineIds"]);
  const namingId = founderOf(namingIds, trail);
  // What a split left in the founder's name is noted afresh.
  await trx.deleteFrom("mergeTrail").where("namingId", "=", namingId).execute();
  const earlier = trail.filter((row) => row.namingId !== namingId);
  const isNew = (key: string): boolean => !earlier.some(({ rowKey }) => rowKey === key);
  // They are kept with one of the founder's own years, and so go where it goes.
  const wineId = (years.find(({ uuid }) => isNew(uuid)) ?? years[0]!).id;
  const arrivals = namingIds
    .filter((id) => isNew(String(id)))
    .map((id) => ({ holder: "namings", rowKey: String(id), detail: null }));
  const rows = [...arrivals, { holder: "families", rowKey: "", detail: JSON.stringify(facts) }];
  await trx
    .insertInto("mergeTrail")
    .values(rows.map((row) => ({ ...row, wineId, namingId })))
    .execute();
  return namingId;
}

/** Notes a wine's id and rows as a naming's, except those that an earlier merge brought. */
export async function trailWine(
  trx: Db,
  wine: WineRecord,
  namingId: number,
  twinId: number | undefined,
): Promise<void> {
  const held = Object.entries(WINE_HOLDERS)
    .filter(([, { key }]) => key)
    .map(([holder, { twin = "false", personal }]) => {
      const table = sql.table(holder);
      return sql`select ${sql.lit(holder)}, ${rowKeyOf(holder)}, ${personal ? sql`"userId"` : sql`null`},
        case when exists (select 1 from ${table} kept where kept."wineId" = ${twinId ?? 0} and ${sql.raw(twin)}) then 1 else 0 end,
        ${holder === "listItems" ? sql`cast(quantity as text)` : sql`null`}
        from ${table} moved where "wineId" = ${wine.id}`;
    });
  await sql`
    insert into "mergeTrail" ("wineId", "namingId", holder, "rowKey", "userId", twinned, detail)
    select cast(${wine.id} as integer), cast(${namingId} as integer), held.* from (
      select 'formerWineIds' as holder, cast(${wine.uuid} as text) as "rowKey", cast(null as text) as "userId",
        0 as twinned, cast(null as text) as detail
      union all ${sql.join(held, sql` union all `)}) held
    where held."rowKey" is not null and (held.twinned = 1 or not exists (
      select 1 from "mergeTrail" earlier where earlier."wineId" = ${wine.id}
      and earlier.holder = held.holder and earlier."rowKey" = held."rowKey" and earlier.twinned = 0))`.execute(
    trx,
  );
}
