import { sql } from "kysely";
import { WINE_HOLDERS } from "@/catalogue/wine-holders";
import { markStale, undoName, undoTable } from "./journal";
import { assignments, columnList, q, sameKey, type Statement } from "./statement";
import { FAMILIES, STORES, TARGETS, WINES, type Target } from "./targets";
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
  [STORES, q`not exists (select 1 from stock k where k.storeId = t.id)`],
]);

const PARENTS = { wineId: "wines", storeId: "stores" };

/** A merge may have removed the wine that a kept row names. */
function parentsExist({ key, values }: Target): Statement {
  const checks = Object.entries(PARENTS)
    .filter(([column]) => [...key, ...values].includes(column))
    .map(
      ([column, parent]) =>
        q`and exists (select 1 from ${sql.id(parent)} p where p.id = ${sql.id("r", column)})`,
    );
  return sql.join(checks, q` `);
}

function kept(target: Target, importId: number, step: string): Statement {
  return q`(select * from ${undoTable(target)} where importId = ${importId} and step = ${step}) r`;
}

export async function deleteCreated(
  space: Workspace,
  target: Target,
  importId: number,
): Promise<number> {
  const key = columnList(target.key);
  const unedited = target.versioned && target !== FAMILIES ? q`t.version = 1` : q`true`;
  return space.run(q`delete from ${sql.id(target.table)} as t
    where (${key}) in (select ${key} from ${kept(target, importId, "created")}) and ${unedited} and ${UNUSED.get(target) ?? q`true`}`);
}

async function revertTarget(space: Workspace, target: Target, importId: number): Promise<void> {
  const { key, values, fixed = [], versioned } = target;
  const table = sql.id(target.table);
  await space.analyse(undoName(target));
  await markStale(space, target, q`${undoTable(target)} r`);
  await markStale(
    space,
    target,
    q`${undoTable(target)} u cross join ${table} r where ${sameKey(key, "r", "u")}`,
  );
  if (values.length > 0) {
    await space.run(q`
      update ${table} as t set ${assignments(values, "r")} ${versioned ? q`, version = t.version + 1` : q``}
      from ${kept(target, importId, "updated")} where ${sameKey(key, "t", "r")} ${parentsExist(target)}
      ${versioned ? q`and t.version = r.version + 1` : q``}`);
  }
  await deleteCreated(space, target, importId);
  const columns = columnList([...key, ...values, ...fixed]);
  await space.run(q`insert into ${table} (${columns})
    select ${columns} from ${kept(target, importId, "removed")} where true ${parentsExist(target)} on conflict do nothing`);
  await space.run(q`delete from ${undoTable(target)}`);
}

/** Puts back what the journal kept. Call it in a transaction. */
export async function revert(space: Workspace, importId: number): Promise<void> {
  for (const target of TARGETS) await revertTarget(space, target, importId);
}
