import type { ImportRun } from "@wrs/schemas/imports";
import type { Updateable } from "kysely";
import { toFlag } from "@/schema/columns";
import type { ImportTables } from "@/schema/imports";
import type { Services } from "@/services";
import { asProblem } from "@/utils/problem";
import type { ImportRequest, RunningImport } from "./importer";
import { UnconfirmedDelisting } from "./saving/absent";
import type { Journal } from "./saving/journal";
import { keepJournal } from "./saving/journal-keeping";

type RunFacts = Updateable<ImportTables["importRuns"]> & { state: ImportRun["state"] };

/** Adds or updates a run's line in the log, and resolves to its key. */
export async function logRun(
  { db, now }: Pick<Services, "db" | "now">,
  request: ImportRequest,
  facts: RunFacts,
): Promise<number> {
  const { runId: uuid, kind, origin, fileName, retailer, dryRun = false } = request;
  const heardAt = now().toISOString();
  const { id } = await db
    .insertInto("importRuns")
    .values({
      uuid,
      kind,
      origin,
      fileName,
      retailerId: retailer?.id,
      dryRun: toFlag(dryRun),
      startedAt: heardAt,
      heardAt,
      ...facts,
    })
    .onConflict((conflict) => conflict.column("uuid").doUpdateSet({ heardAt, ...facts }))
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function logFailure(
  services: Services,
  request: ImportRequest,
  error: unknown,
): Promise<void> {
  const problem = asProblem(error);
  if (!problem) services.log.error({ stack: (error as Error).stack }, "import failed");
  await logRun(services, request, {
    state: "failed",
    error: problem?.message ?? "The import stopped unexpectedly, and nothing was changed.",
    needsConfirmation: toFlag(error instanceof UnconfirmedDelisting),
  });
}

/** Call in a transaction. */
export async function logResult(run: RunningImport, journal?: Journal): Promise<void> {
  const { space, tally, services, kind, complete, dryRun, asOf } = run;
  const importId = await logRun({ db: space.db, now: services.now }, run, {
    state: "done",
    percent: 100,
    rowsRead:
      tally.created + tally.updated + tally.unchanged + tally.skipped + tally.rejected.length,
    summary: JSON.stringify(tally.summary()),
    completeOn: kind === "prices" && complete && !dryRun && asOf! <= run.today ? asOf : null,
  });
  await space.db.deleteFrom("importIssues").where("importId", "=", importId).execute();
  for (const [level, issues] of [
    ["rejected", tally.rejected],
    ["warning", tally.warnings],
  ] as const) {
    const rows = issues.map((issue, position) => ({ ...issue, importId, level, position }));
    await space.insert("importIssues", ["importId", "level", "position", "line", "reason"], rows);
  }
  if (journal?.changed) await keepJournal(space, importId);
}
