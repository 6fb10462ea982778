import type { ImportIssue } from "@wrs/schemas/imports";
import type { RunningImport } from "../importer";
import { MAX_ISSUES } from "../tally";
import { nameFields } from "./field-names";
import type { Journal, Written } from "./journal";
import { columnList, differ, q, sameKey, type Statement } from "./statement";

export const EXAMPLES = 20;
const SIGHTINGS = ["seenOn", "updatedAt"];

/** Takes rows out of the import. `lines` selects their `line`. */
export function unstage({ space }: RunningImport, lines: Statement): Promise<number> {
  return space.run(q`delete from staged where line in (select line from (${lines}) chosen)`);
}

/** `issues` selects a `line` and a `reason`. */
export async function rejectStaged(run: RunningImport, issues: Statement): Promise<void> {
  const found = await run.space.all<ImportIssue>(q`${issues} limit ${MAX_ISSUES + 1}`);
  for (const { line, reason } of found) run.tally.reject(line, reason);
  if (found.length > 0) await unstage(run, issues);
}

interface Repeats {
  key: string[];
  compared: readonly string[];
  what: string;
  order?: Statement;
  /** Kept in the key's index, so that reading in its order never jumps about the table. */
  carried?: string[];
}

/** Keeps one row for each key, the first by `order`. Its copies change nothing, and rows that contradict it are rejected. */
export async function dropRepeats(
  run: RunningImport,
  { key, compared, what, order = q`s.line`, carried = [] }: Repeats,
): Promise<void> {
  const { space, tally } = run;
  await space.index("staged", [...key, ...carried]);
  await space.create(
    "repeats",
    q`as select * from (
    select s.line, first_value(s.line) over (partition by ${columnList(key, "s")} order by ${order}) as kept
    from (select ${columnList(key)} from staged group by ${columnList(key)} having count(*) > 1) g
    join staged s on ${sameKey(key, "s", "g")}) ranked where line <> kept`,
  );
  await rejectStaged(
    run,
    q`
    select r.line, ${`The same ${what} is on line `} || r.kept || ', with other values.' as reason
    from repeats r cross join staged s cross join staged k
    where s.line = r.line and k.line = r.kept and ${differ(compared, "s", "k")}`,
  );
  tally.unchanged += await unstage(run, q`select line from repeats`);
}

/** Counts the write that has one row for each staged row. */
export async function countRows(
  { space, tally }: RunningImport,
  { created, updated }: Pick<Written, "created" | "updated">,
): Promise<void> {
  tally.created += created;
  tally.updated += updated;
  tally.unchanged += (await space.count(q`staged`)) - created - updated;
}

/** Notes the first rows of the last write, whose source gave a `line` and a `name`. */
export async function noteExamples<Row>(
  { space, tally }: RunningImport,
  journal: Journal,
  describe: (row: Row, was?: Row) => string,
): Promise<void> {
  const replaced = await journal.replaced(EXAMPLES / 2);
  for (const step of ["updated", "created"]) {
    const rows = await space.all<Record<string, unknown> & { line: number; name: string }>(
      q`select * from changes where step = ${step} order by line limit ${EXAMPLES / 2}`,
    );
    for (const row of rows) {
      const was = replaced.find(({ line }) => line === row.line);
      const fields = Object.keys(was ?? {}).filter(
        (field) => was![field] !== row[field] && !SIGHTINGS.includes(field),
      );
      const verb = was ? `Changed ${nameFields(fields)}` : "New";
      const change = `${verb}: ${describe(row as Row, was as Row | undefined)}`;
      tally.examples.push({ line: row.line, name: row.name, change });
    }
  }
}
