import { sql } from "kysely";
import type { RunningImport } from "../importer";
import type { Journal } from "./journal";
import { q, type Statement } from "./statement";
import { CORRECTIONS, type Target } from "./targets";
import type { Workspace } from "./workspace";

type Fields = Record<string, Statement>;

/** The fields that an editor has set on any of a target's rows. */
export async function correctedFields(space: Workspace, { table }: Target): Promise<Set<string>> {
  const rows = await space.all<{ field: string }>(
    q`select distinct field from corrections where tableName = ${table}`,
  );
  return new Set(rows.map(({ field }) => field));
}

/** Whether an editor has set that field of the row `t`. `condition` may read the correction, `k`. */
export function isCorrected({ table }: Target, field: string, condition = q`true`): Statement {
  return q`exists (select 1 from corrections k
    where k.tableName = ${table} and k.rowId = t.id and k.field = ${field} and ${condition})`;
}

export function stagedFields(fields: readonly string[]): Fields {
  return Object.fromEntries(fields.map((field) => [field, sql.id("s", field)]));
}

export function selectFields(fields: Fields): Statement {
  return sql.join(Object.entries(fields).map(([field, value]) => q`${value} as ${sql.id(field)}`));
}

interface Merging {
  /** What the file says, by field. */
  given: Fields;
  /** Joins the staged rows to their stored rows, aliased `t`. */
  rows: Statement;
}

/**
 * Each field's value once a file is taken. A file changes only the columns that it has, and an
 * editor's value stays while the file repeats the one that the editor replaced.
 */
export async function mergeFields(
  { space, lacking = [] }: RunningImport,
  journal: Journal,
  target: Target,
  { given, rows }: Merging,
): Promise<Fields> {
  const corrected = await correctedFields(space, target);
  const merged = { ...given };
  const overruled: Statement[] = [];
  for (const [field, value] of Object.entries(given)) {
    const stored = sql.id("t", field);
    if (lacking.includes(field)) merged[field] = q`coalesce(${stored}, ${value})`;
    else if (corrected.has(field)) {
      merged[field] = q`case when ${isCorrected(target, field)} then ${stored} else ${value} end`;
      overruled.push(q`e.field = ${field} and e.filed is distinct from cast(${value} as text)`);
    }
  }
  if (overruled.length > 0)
    await journal.remove(
      CORRECTIONS,
      q`(select e.* from ${rows} cross join corrections e
        where e.tableName = ${target.table} and e.rowId = t.id and (${sql.join(overruled, q` or `)})) r`,
    );
  return merged;
}
