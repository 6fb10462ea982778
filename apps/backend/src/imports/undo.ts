import { removeLabel } from "@/catalogue/labels";
import type { Db } from "@/database/open";
import { refreshSearch } from "@/search/refresh";
import type { Services } from "@/services";
import { Problem } from "@/utils/problem";
import { revert } from "./saving/revert";
import { Workspace } from "./saving/workspace";

async function undoableRun(db: Db, runId?: string): Promise<{ id: number; uuid: string }> {
  const run = await db
    .selectFrom("importRuns")
    .select(["id", "uuid"])
    .where("undoable", "=", 1)
    .executeTakeFirst();
  if (run && (runId ?? run.uuid) === run.uuid) return run;
  throw new Problem(
    "conflict",
    "There is nothing to undo. Only the last import that changed something can be undone, once.",
  );
}

/** Undoes the last import that changed something, provided that it is `runId` when that is given. */
export async function undoLastImport(services: Services, runId?: string): Promise<string> {
  const { id, uuid } = await undoableRun(services.db, runId);
  const labels = services.db
    .selectFrom("undoLabels")
    .innerJoin("labels", "labels.uuid", "undoLabels.uuid")
    .select("labels.uuid")
    .where("importId", "=", id);
  for (const label of await labels.execute()) await removeLabel(services, label.uuid);
  await Workspace.open(services, (space) =>
    space.transaction(true, async () => {
      // Another import may have finished meanwhile.
      await undoableRun(space.db, uuid);
      await revert(space, id);
      await space.db
        .updateTable("importRuns")
        .set({ state: "undone", undoable: 0 })
        .where("id", "=", id)
        .execute();
    }),
  );
  await refreshSearch(services);
  return uuid;
}
