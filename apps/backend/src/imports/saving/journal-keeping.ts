import type { Selectable } from "kysely";
import type { ImportTables } from "@/schema/imports";
import { undoTable } from "./journal";
import { columnList, q } from "./statement";
import { TARGETS } from "./targets";
import type { Workspace } from "./workspace";

export type LoggedRun = Selectable<ImportTables["importRuns"]>;

const KEPT = { byPeople: 10, perFeed: 1 };

/** The imports that can still be undone, the latest first. */
export function undoableRuns({ db }: Pick<Workspace, "db">): Promise<LoggedRun[]> {
  return db
    .selectFrom("importRuns")
    .selectAll()
    .where("undoable", "=", 1)
    .orderBy("savedOrder", "desc")
    .execute();
}

/** Whether a later import changed any of the rows that an earlier one was for. */
export async function overtakes(
  space: Workspace,
  later: LoggedRun,
  earlier: LoggedRun,
): Promise<boolean> {
  if (later.retailerId !== earlier.retailerId && earlier.kind !== "reviews") return false;
  for (const target of TARGETS.filter(({ subjectOf }) => subjectOf?.includes(earlier.kind))) {
    const [first, second] = [earlier, later].map(
      ({ id }) =>
        q`select ${columnList(target.key)} from ${undoTable(target)} where importId = ${id} and step <> 'seen'`,
    );
    if ((await space.count(q`(${first!} intersect ${second!}) shared`)) > 0) return true;
  }
  return false;
}

/** Drops what was kept for undoing an import. */
export async function forgetJournal(space: Workspace, importId: number): Promise<void> {
  await space.run(q`update importRuns set undoable = 0, savedOrder = 0 where id = ${importId}`);
  for (const target of [...TARGETS, { table: "labels" }])
    await space.run(q`delete from ${undoTable(target)} where importId = ${importId}`);
}

/** Makes an import the latest that can be undone. The oldest give way, each with the earlier ones that it overtook. */
export async function keepJournal(space: Workspace, importId: number): Promise<void> {
  await space.run(q`update importRuns set undoable = 1,
    savedOrder = (select coalesce(max(savedOrder), 0) + 1 from importRuns where undoable = 1) where id = ${importId}`);

  const counts = new Map<string, number>();
  const dropped: LoggedRun[] = [];
  for (const run of await undoableRuns(space)) {
    const isFeed = run.origin === "feed";
    const group = isFeed ? `${run.retailerId} ${run.kind}` : "people";
    counts.set(group, (counts.get(group) ?? 0) + 1);
    let goes = counts.get(group)! > (isFeed ? KEPT.perFeed : KEPT.byPeople);
    for (const later of dropped) goes ||= await overtakes(space, later, run);
    if (goes) dropped.push(run);
  }
  for (const { id } of dropped) await forgetJournal(space, id);
}
