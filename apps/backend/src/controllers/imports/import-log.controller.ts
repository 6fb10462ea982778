import type { EndpointAnswer } from "@wrs/schemas/endpoint";
import type {
  importIssuesCsvEndpoint,
  importIssuesEndpoint,
  importLogEndpoint,
  ImportRun,
  ImportSummary,
  IssueLevel,
} from "@wrs/schemas/imports";
import { stringify } from "csv-stringify/sync";
import type { Expression, ExpressionBuilder, SqlBool } from "kysely";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { pageOf } from "@/utils/paging";
import { foundOr404 } from "@/utils/problem";

const RUNS_PER_PAGE = 30;
const ISSUES_PER_PAGE = 100;
const KEPT_DAYS = { previews: 1, feeds: 30 };

/** A run whose process was killed can't say so itself. */
const SILENCE_MINUTES: Partial<Record<ImportRun["state"], number>> = { reading: 10, saving: 30 };
const INTERRUPTED = "The import was interrupted, and nothing was changed.";

type RunFilter = (eb: ExpressionBuilder<Tables, "importRuns">) => Expression<SqlBool>;

export async function importRunsWhere(
  { db, now }: Services,
  filter: RunFilter,
  limit: number,
): Promise<ImportRun[]> {
  const rows = await db
    .selectFrom("importRuns")
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom("retailers")
        .select("name")
        .whereRef("id", "=", "importRuns.retailerId")
        .as("retailer"),
    )
    .where(filter)
    .orderBy("uuid", "desc")
    .limit(limit)
    .execute();
  return rows.map(
    ({ uuid, retailerId, heardAt, undoable, savedOrder, completeOn, countBefore, ...row }) => {
      const isLost =
        now().getTime() - Date.parse(heardAt) > (SILENCE_MINUTES[row.state] ?? Infinity) * 60_000;
      return {
        ...row,
        ...(isLost && { state: "failed", error: INTERRUPTED }),
        id: uuid,
        dryRun: row.dryRun === 1,
        summary: row.summary ? (JSON.parse(row.summary) as ImportSummary) : null,
        needsConfirmation: row.needsConfirmation === 1,
        canUndo: undoable === 1,
      };
    },
  );
}

export async function importRunById(services: Services, id: string): Promise<ImportRun> {
  return foundOr404((await importRunsWhere(services, (eb) => eb("uuid", "=", id), 1))[0], "import");
}

/** The latest import that a person ran and that changed something. */
export async function latestByHand(services: Services): Promise<ImportRun | undefined> {
  const [run] = await importRunsWhere(
    services,
    (eb) => eb("origin", "<>", "feed").and(eb("undoable", "=", 1).or("state", "=", "undone")),
    1,
  );
  return run;
}

export async function importLog(
  services: Services,
  cursor?: string,
): Promise<EndpointAnswer<typeof importLogEndpoint>> {
  const runs = await importRunsWhere(
    services,
    (eb) => eb.and([eb("dryRun", "=", 0), ...(cursor ? [eb("uuid", "<", cursor)] : [])]),
    RUNS_PER_PAGE + 1,
  );
  return pageOf(runs, RUNS_PER_PAGE, ({ id }) => id);
}

async function runKey({ db }: Services, id: string): Promise<number> {
  return foundOr404(
    await db.selectFrom("importRuns").select("id").where("uuid", "=", id).executeTakeFirst(),
    "import",
  ).id;
}

export async function importIssues(
  services: Services,
  id: string,
  level: IssueLevel,
  cursor = 0,
): Promise<EndpointAnswer<typeof importIssuesEndpoint>> {
  const issues = await services.db
    .selectFrom("importIssues")
    .select(["line", "reason"])
    .where("importId", "=", await runKey(services, id))
    .where("level", "=", level)
    .where("position", ">=", cursor)
    .orderBy("position")
    .limit(ISSUES_PER_PAGE + 1)
    .execute();
  return pageOf(issues, ISSUES_PER_PAGE, () => cursor + ISSUES_PER_PAGE);
}

export async function importIssuesCsv(
  services: Services,
  id: string,
): Promise<EndpointAnswer<typeof importIssuesCsvEndpoint>> {
  const issues = await services.db
    .selectFrom("importIssues")
    .select(["line", "level", "reason"])
    .where("importId", "=", await runKey(services, id))
    .orderBy("level")
    .orderBy("position")
    .execute();
  const csv = stringify(issues, {
    header: true,
    columns: ["line", "level", "reason"],
    bom: true,
    escape_formulas: true,
  });
  return { fileName: `import-${id.slice(-8)}-issues.csv`, csv };
}

/** Previews and feeds' runs are many; imports that a person ran stay in the log. */
export async function forgetOldRuns({ db, now }: Services): Promise<void> {
  const daysAgo = (days: number): string =>
    new Date(now().getTime() - days * 86_400_000).toISOString();
  await db
    .deleteFrom("importRuns")
    .where("undoable", "=", 0)
    .where(
      "uuid",
      "not in",
      db
        .selectFrom("feeds")
        .select("lastRunId")
        .where("lastRunId", "is not", null)
        .$castTo<{ lastRunId: string }>(),
    )
    .where((eb) =>
      eb.or([
        eb("dryRun", "=", 1).and("startedAt", "<", daysAgo(KEPT_DAYS.previews)),
        eb("origin", "=", "feed").and("startedAt", "<", daysAgo(KEPT_DAYS.feeds)),
      ]),
    )
    .execute();
}
