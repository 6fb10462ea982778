import type { ImportSummary } from "@wrs/schemas/imports";
import { removeLabel } from "@/catalogue/labels";
import { settleFamilies } from "@/catalogue/namings";
import { refreshSearch } from "@/search/refresh";
import type { Services } from "@/services";
import { Problem } from "@/utils/problem";
import { unpublishKept } from "./kinds/review-rows";
import { revertListings } from "./kinds/undo-prices";
import { followMerges } from "./saving/follow-merges";
import { forgetJournal, overtakes, undoableRuns, type LoggedRun } from "./saving/journal-keeping";
import { editsKept, winesKept } from "./saving/kept-by-undo";
import { journalled, revertTarget } from "./saving/revert";
import { q, sameKey } from "./saving/statement";
import { LISTINGS, NAMINGS, REVIEWS, TARGETS } from "./saving/targets";
import { Workspace } from "./saving/workspace";

/** The import with that id, and those that came after it, provided that none of them stands in the way. */
async function runToUndo(space: Workspace, runId: string): Promise<[LoggedRun, LoggedRun[]]> {
  const runs = await undoableRuns(space);
  const run = runs.find(({ uuid }) => uuid === runId);
  if (!run)
    throw new Problem(
      "conflict",
      "There is nothing to undo: that import changed nothing, is already undone, or is too far back.",
    );
  const later = runs.slice(0, runs.indexOf(run));
  for (const other of later)
    if (await overtakes(space, other, run))
      throw new Problem(
        "conflict",
        `The later import of ${other.fileName} (${other.uuid}) changed some of the same rows. Undo that one first.`,
      );
  return [run, later];
}

async function undoRows(space: Workspace, runId: string): Promise<void> {
  const [run, later] = await runToUndo(space, runId);
  await followMerges(space, run.id);
  const kept = await editsKept(space, run.id);
  const named = await space.all<{ familyId: number }>(q`select distinct n.familyId
    from ${journalled(NAMINGS, run.id)} cross join namings n where ${sameKey(NAMINGS.key, "n", "r")}`);
  for (const target of TARGETS) {
    if (target === LISTINGS) await revertListings(space, run, later);
    else await revertTarget(space, target, run, later);
    if (target === REVIEWS) await unpublishKept(space, run.id);
  }
  await settleFamilies(
    space.db,
    named.map(({ familyId }) => familyId),
  );
  kept.push(...(await winesKept(space, run.id)));
  await forgetJournal(space, run.id);
  const summary: ImportSummary = { ...JSON.parse(run.summary!), kept };
  await space.db
    .updateTable("importRuns")
    .set({ state: "undone", summary: JSON.stringify(summary) })
    .where("id", "=", run.id)
    .execute();
}

/** Undoes an import. Its summary then lists what was kept. */
export async function undoRun(services: Services, runId: string): Promise<void> {
  const labels = services.db
    .selectFrom("undoLabels")
    .innerJoin("importRuns", "importRuns.id", "importId")
    .innerJoin("labels", "labels.uuid", "undoLabels.uuid")
    .select("labels.uuid")
    .where("importRuns.uuid", "=", runId)
    .where("undoable", "=", 1);
  for (const label of await labels.execute()) await removeLabel(services, label.uuid);
  await Workspace.open(services, (space) => space.transaction(true, () => undoRows(space, runId)));
  await refreshSearch(services);
}
