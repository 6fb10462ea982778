import { sql } from "kysely";
import { WINE_HOLDERS } from "@/catalogue/wine-holders";
import { markStale, undoName, undoTable } from "./journal";
import type { LoggedRun } from "./journal-keeping";
import { correctedFields, isCorrected } from "./merge-fields";
import { columnList, q, sameKey, type Statement } from "./statement";
import { BARCODES, FAMILIES, NAMINGS, STOCK, STORES, WINES, type Target } from "./targets";
import type { Workspace } from "./workspace";

const WINE_USERS = Object.keys(WINE_HOLDERS).filter((table) => !WINE_HOLDERS[table]!.incidental);

/** What an import made stays if something else has come to depend on it. */
const UNUSED = new Map<Target, Statement>([
  [
    WINES,
    sql.join(
      WINE_USERS.map(
        (table) => q`not exists (select 1 from ${sql.id(table)} o where o.wineId = t.id)`,
      ),
      q` and `,
    ),
  ],
  [FAMILIES, q`not exists (select 1 from wines w where w.familyId = t.id)`],
  [
    NAMINGS,
    sql.join(
      ["listings", "reviews"].map(
        (table) => q`not exists (select 1 from wines w cross join ${sql.id(table)} o
          where w.familyId = t.familyId and o.wineId = w.id and o.namingId = t.id)`,
      ),
      q` and `,
    ),
  ],
  [STORES, q`not exists (select 1 from stock k where k.storeId = t.id)`],
  [
    BARCODES,
    q`not exists (select 1 from listings l
      where l.wineId = t.wineId and (l.gtin = t.gtin or l.otherGtins like '%' || t.gtin || '%'))`,
  ],
]);

const PARENTS = { wineId: "wines", storeId: "stores", listingId: "listings" };

/** An editor may have deleted the wine, store or listing that a kept row names. */
function parentsExist({ key, values }: Target): Statement {
  const checks = Object.entries(PARENTS)
    .filter(([column]) => [...key, ...values].includes(column))
    .map(
      ([column, parent]) =>
        q`and exists (select 1 from ${sql.id(parent)} p where p.id = ${sql.id("r", column)})`,
    );
  return sql.join(checks, q` `);
}

export function journalled(target: Target, importId: number, step?: string): Statement {
  return q`(select * from ${undoTable(target)} where importId = ${importId} ${step ? q`and step = ${step}` : q``}) r`;
}

/** A later file of reviews may have given the same barcode, and nothing else could find a wine that only they keep. */
function findsNoReview(importId: number): Statement {
  return q`not (exists (select 1 from reviews o where o.wineId = t.wineId) and t.wineId in (
    select w.id from ${journalled(WINES, importId, "created")} cross join wines w where ${sameKey(WINES.key, "w", "r")}))`;
}

export async function deleteCreated(
  space: Workspace,
  target: Target,
  importId: number,
): Promise<number> {
  const key = columnList(target.key);
  const unedited = target.editable
    ? q`not exists (select 1 from corrections k where k.tableName = ${target.table} and k.rowId = t.id)`
    : q`true`;
  return space.run(q`delete from ${sql.id(target.table)} as t
    where (${key}) in (select ${key} from ${journalled(target, importId, "created")}) and ${unedited} and ${UNUSED.get(target) ?? q`true`}
    ${target === BARCODES ? q`and ${findsNoReview(importId)}` : q``}`);
}

/** Takes out of the journal the rows that a later import has changed or renewed, and counts taken since. */
async function leaveNewer(
  space: Workspace,
  target: Target,
  run: LoggedRun,
  later: LoggedRun[],
): Promise<void> {
  const key = columnList(target.key);
  const drop = q`delete from ${undoTable(target)} as r where importId = ${run.id}`;
  if (later.length > 0) {
    const theirs = q`select ${key} from ${undoTable(target)} where importId in (${sql.join(later.map(({ id }) => sql.lit(id)))})`;
    await space.run(q`${drop} and (${key}) in (${theirs} and step <> 'seen')`);
    await space.run(q`${drop} and step = 'seen' and (${key}) in (${theirs})`);
  }
  if (target === STOCK)
    await space.run(q`${drop} and exists (
      select 1 from stock t where ${sameKey(target.key, "t", "r")} and t.updatedAt > ${run.heardAt})`);
}

/** Gives rows their earlier values, except the fields that an editor has set since. */
async function restoreValues(space: Workspace, target: Target, importId: number): Promise<void> {
  const { key, values, sightings = [], versioned, editable } = target;
  const corrected = await correctedFields(space, target);
  for (const [step, fields] of [
    ["updated", values],
    ["seen", sightings],
  ] as const) {
    if (fields.length === 0) continue;
    const restored = fields.map((field) => {
      const earlier = sql.id("r", field);
      if (!corrected.has(field)) return q`${sql.id(field)} = ${earlier}`;
      const editedSince = isCorrected(target, field, q`k.version > r.version`);
      return q`${sql.id(field)} = case when ${editedSince} then ${sql.id("t", field)} else ${earlier} end`;
    });
    await space.run(q`
      update ${sql.id(target.table)} as t set ${sql.join(restored)} ${versioned ? q`, version = t.version + 1` : q``}
      from ${journalled(target, importId, step)} where ${sameKey(key, "t", "r")} ${parentsExist(target)}
      ${versioned && !editable ? q`and t.version = r.version + 1` : q``}`);
  }
}

/** Puts back what the journal kept of one table. Call it in a transaction. */
export async function revertTarget(
  space: Workspace,
  target: Target,
  run: LoggedRun,
  later: LoggedRun[],
): Promise<void> {
  const { key, values, fixed = [] } = target;
  const table = sql.id(target.table);
  await space.analyse(undoName(target));
  await leaveNewer(space, target, run, later);
  await markStale(space, target, journalled(target, run.id));
  await markStale(
    space,
    target,
    q`${undoTable(target)} u cross join ${table} r where u.importId = ${run.id} and ${sameKey(key, "r", "u")}`,
  );
  const columns = columnList([...key, ...values, ...fixed]);
  await space.run(q`insert into ${table} (${columns})
    select ${columns} from ${journalled(target, run.id, "removed")} where true ${parentsExist(target)} on conflict do nothing`);
  await restoreValues(space, target, run.id);
  await deleteCreated(space, target, run.id);
}
