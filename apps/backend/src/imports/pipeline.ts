import type { ImportKind } from "@wrs/schemas/import-mapping";
import type { ImportRun } from "@wrs/schemas/imports";
import { sql } from "kysely";
import { rereadFamilies } from "@/catalogue/reread";
import { refreshSearch } from "@/search/refresh";
import type { Services } from "@/services";
import { localDay } from "@/utils/local-time";
import { forFeed } from "./feed-check";
import type { Importer, ImportRequest, RunningImport } from "./importer";
import { barcodeImporter } from "./kinds/barcodes";
import { labelImporter } from "./kinds/labels";
import { priceImporter } from "./kinds/prices";
import { reviewImporter } from "./kinds/reviews";
import { stockImporter } from "./kinds/stock";
import { storeImporter } from "./kinds/stores";
import { openMapped } from "./reading/mapping";
import { mappedFile, type RowBatch } from "./reading/read-rows";
import { logFailure, logResult, logRun } from "./run-log";
import { savedMapping, saveMapping } from "./saved-mappings";
import { Journal } from "./saving/journal";
import { createBarcodeStage } from "./saving/shared-barcodes";
import { q } from "./saving/statement";
import { Workspace } from "./saving/workspace";
import { ImportTally } from "./tally";

export type Progress = Pick<ImportRun, "rowsRead" | "percent"> & { state: "reading" | "saving" };
type OnProgress = (progress: Progress, run: RunningImport) => unknown;
type Source<Row> = (run: RunningImport) => AsyncIterable<RowBatch<Row>> | Iterable<RowBatch<Row>>;

const IMPORTERS = {
  prices: priceImporter,
  reviews: reviewImporter,
  barcodes: barcodeImporter,
  stores: storeImporter,
  stock: stockImporter,
  labels: labelImporter,
} satisfies Record<ImportKind, unknown>;
const ROWS_PER_BATCH = 1000;
const PROGRESS_EVERY_MS = 1000;

async function stageRows<Row>(
  run: RunningImport,
  importer: Importer<Row>,
  source: Source<Row>,
  onProgress?: OnProgress,
): Promise<void> {
  const { space } = run;
  const types = Object.entries<string>(importer.columns).map(
    ([name, type]) => q`${sql.id(name)} ${sql.raw(type)}`,
  );
  const columns = ["line", ...Object.keys(importer.columns)] as (keyof Row & string)[];
  await space.create("staged", q`(line integer primary key, ${sql.join(types)})`);
  await createBarcodeStage(run);

  const waiting: RowBatch<Row>["rows"] = [];
  let rowsRead = 0;
  let reportedAt = performance.now();
  async function flush(count: number): Promise<void> {
    const rows = waiting.splice(0, count);
    await space.insert("staged", columns, rows);
    await importer.stage?.(rows, run);
  }
  for await (const { rows, percent } of source(run)) {
    for (const row of rows) waiting.push(row);
    rowsRead += rows.length;
    while (waiting.length >= ROWS_PER_BATCH) await flush(ROWS_PER_BATCH);
    if (performance.now() - reportedAt < PROGRESS_EVERY_MS) continue;
    reportedAt = performance.now();
    await onProgress?.({ state: "reading", rowsRead, percent }, run);
  }
  await flush(waiting.length);
  await space.analyse("staged");
  await onProgress?.({ state: "saving", rowsRead, percent: 100 }, run);
  await importer.prepare?.(run);
}

async function saveRows<Row>(run: RunningImport, importer: Importer<Row>): Promise<void> {
  const { space, services, tally, dryRun, origin } = run;
  const journal = await space.transaction(!dryRun, async () => {
    const started = new Journal(
      space,
      await logRun({ db: space.db, now: services.now }, run, { state: "saving" }),
    );
    await importer.save(run, started);
    tally.sortIssues();
    if (dryRun) return started;
    await saveMapping(started, run);
    await logResult(run, started);
    return started;
  });
  if (dryRun) {
    // The console reads a preview from the log; a command's dry run leaves no trace.
    if (origin !== "command") await space.transaction(true, () => logResult(run));
  } else if (importer.finish) {
    await importer.finish(run, journal);
    tally.sortIssues();
    await space.transaction(true, () => logResult(run, journal));
  }
}

/** Reads every row into temporary tables with nothing locked, then saves them all in one transaction. */
export async function importRows<Row>(
  services: Services,
  request: ImportRequest,
  importer: Importer<Row>,
  source: Source<Row>,
  onProgress?: OnProgress,
): Promise<ImportTally> {
  const tally = new ImportTally();
  const today = localDay(services.now(), request.retailer?.timeZone ?? "UTC");
  try {
    await rereadFamilies(services);
    await Workspace.open(services, async (space) => {
      const run = { ...request, services, space, tally, today };
      await stageRows(run, importer, source, onProgress);
      await saveRows(run, importer);
    });
  } catch (error) {
    // The first fault is the one to report, even when the log can't be written either.
    if (!request.dryRun || request.origin !== "command")
      await logFailure(services, request, error).catch(() => {});
    throw error;
  }
  if (!request.dryRun) await refreshSearch(services);
  return tally;
}

export function importFile(
  services: Services,
  request: ImportRequest,
  path: string,
  onProgress?: OnProgress,
): Promise<ImportTally> {
  const importer = IMPORTERS[request.kind] as unknown as Importer<object>;
  async function* rows(run: RunningImport): AsyncIterable<RowBatch<object>> {
    const mapped = await openMapped(
      path,
      request.kind,
      request.mapping,
      await savedMapping(run.space.db, request),
    );
    const { price } = mapped.mapping.columns;
    run.pricedInCents = typeof price === "object" && price.cents;
    run.lacking = Object.entries<string>(importer.optional ?? {})
      .filter(([, column]) => !(column in mapped.mapping.columns))
      .map(([field]) => field);
    yield* importer.read(mappedFile(mapped, request.kind, request.dateOrder), run, path);
  }
  const checked = request.origin === "feed" ? forFeed(importer) : importer;
  return importRows(services, request, checked, rows, onProgress);
}
