import { capitalise } from "@wrs/rules/text";
import { sql } from "kysely";
import { assignments, columnList, differ, q, sameKey, type Statement } from "./statement";
import { FAMILIES, type Target } from "./targets";
import type { Workspace } from "./workspace";

export interface Written {
  created: number;
  updated: number;
  /** Rows that differ only in when they were seen. */
  seen: number;
}

/** From a column's values, aliased `r`, to their families. */
const FAMILIES_BY = {
  familyId: (rows: Statement): Statement => q`r.familyId from ${rows} where r.familyId is not null`,
  familyKey: (rows: Statement): Statement =>
    q`f.id from ${rows} cross join families f where f.familyKey = r.familyKey`,
  wineId: (rows: Statement): Statement =>
    q`w.familyId from ${rows} cross join wines w where w.id = r.wineId`,
};

export function undoName({
  table,
  journalAs = table,
}: Pick<Target, "table" | "journalAs">): string {
  return `undo${capitalise(journalAs)}`;
}

export function undoTable(target: Pick<Target, "table" | "journalAs">): Statement {
  return sql.id(undoName(target));
}

/** Puts the families of some of a target's rows, aliased `r`, out of date for search. */
export async function markStale(space: Workspace, target: Target, rows: Statement): Promise<void> {
  if (!target.searchedBy) return;
  const values = q`(select ${sql.id("r", target.searchedBy)} from ${rows}) r`;
  await space.run(q`insert into staleFamilies (familyId) select distinct ${FAMILIES_BY[target.searchedBy](values)}
    on conflict (familyId) do update set familyId = excluded.familyId`);
}

/** Makes an import's changes, and keeps what is needed to undo them. */
export class Journal {
  changed = false;
  #lastWritten?: Target;

  constructor(
    private readonly space: Workspace,
    readonly importId: number,
  ) {}

  /**
   * Makes the target hold the source's rows, writing only those that differ. They stay in the table `changes`
   * until the next write. `values` names the columns that a source of rows that already exist supplies.
   */
  async write(target: Target, source: Statement, values = target.values): Promise<Written> {
    const { space } = this;
    this.#lastWritten = target;
    const { key, sightings = [], fixed = [] } = target;
    const table = sql.id(target.table);
    const isNew = q`${columnList(key.slice(0, 1), "t")} is null`;
    const isUpdated = differ(
      values.filter((column) => !sightings.includes(column)),
      "t",
      "s",
    );
    await space.create(
      "changes",
      q`as
      select s.*, case when ${isNew} then 'created' when ${isUpdated} then 'updated' else 'seen' end as step
      from (${source}) s left join ${table} t on ${sameKey(key, "t", "s")}
      where ${isNew} or ${differ(values, "t", "s")}`,
    );
    const [written = { created: 0, updated: 0, seen: 0 }] = await space.all<Written>(q`
      select count(*) filter (where step = 'created') as created, count(*) filter (where step = 'updated') as updated,
        count(*) filter (where step = 'seen') as seen from changes`);

    if (written.updated + written.seen > 0) {
      const existing = (step: string): Statement =>
        q`changes s cross join ${table} r where s.step = ${step} and ${sameKey(key, "r", "s")}`;
      const version = target.versioned ? ["version"] : [];
      await this.#keep(
        target,
        "updated",
        [...key, ...target.values, ...version],
        existing("updated"),
      );
      await this.#keep(target, "seen", [...key, ...sightings, ...version], existing("seen"));
      // An update may move a row to another family; the one that it joins is marked below.
      await markStale(space, target, existing("updated"));
      const steps = [
        ["updated", values],
        ["seen", sightings],
      ] as const;
      for (const [step, columns] of steps.filter(([step]) => written[step] > 0))
        await space.run(q`
          update ${table} as t set ${assignments(columns, "s")} ${target.versioned ? q`, version = t.version + 1` : q``}
          from changes s where s.step = ${step} and ${sameKey(key, "t", "s")}`);
    }
    if (written.created > 0) {
      const columns = columnList([...key, ...values, ...fixed]);
      await space.run(q`insert into ${undoTable(target)} (importId, step, ${columnList(key)})
        select ${this.importId}, step, ${columnList(key)} from changes where step = 'created'`);
      await space.run(
        q`insert into ${table} (${columns}) select ${columns} from changes where step = 'created' on conflict do nothing`,
      );
      if (written.created > 1000) await space.analyse(target.table);
      this.changed = true;
    }
    // A new family is marked with its first wine.
    if (values === target.values && target !== FAMILIES)
      await markStale(space, target, q`changes r`);
    return written;
  }

  /** Deletes the rows, aliased `r`, that `rows` joins and filters. */
  async remove(target: Target, rows: Statement): Promise<void> {
    const { key, values, fixed = [] } = target;
    if ((await this.#keep(target, "removed", [...key, ...values, ...fixed], rows)) === 0) return;
    await markStale(this.space, target, rows);
    await this.space.run(
      q`delete from ${sql.id(target.table)} where (${columnList(key)}) in (select ${columnList(key, "r")} from ${rows})`,
    );
  }

  /** The values that the last write replaced in its first rows, by line. */
  async replaced(rows: number): Promise<Record<string, unknown>[]> {
    const target = this.#lastWritten!;
    const first = q`(select * from changes where step = 'updated' order by line limit ${rows}) s`;
    return this.space
      .all(q`select s.line, ${columnList(target.values, "r")} from ${undoTable(target)} r cross join ${first}
      where r.importId = ${this.importId} and r.step = 'updated' and ${sameKey(target.key, "r", "s")}`);
  }

  async #keep(target: Target, step: string, columns: string[], rows: Statement): Promise<number> {
    const kept = await this.space
      .run(q`insert into ${undoTable(target)} (importId, step, ${columnList(columns)})
      select ${this.importId}, ${step}, ${columnList(columns, "r")} from ${rows}`);
    this.changed ||= kept > 0;
    return kept;
  }
}
