import type { Stored } from "@wrs/schemas/admin/collection";
import { DONE } from "@wrs/schemas/endpoint";
import type { ErrorDetail } from "@wrs/schemas/errors";
import { matchWaitingNamings } from "@/catalogue/join-waiting";
import { countCoverage } from "@/catalogue/coverage";
import { removeStore } from "@/catalogue/stores";
import { makeShelf } from "@/controllers/scan/make-shelf";
import { importDuePrices } from "@/imports/due-prices";
import type { ImportRequest } from "@/imports/importer";
import { outlineFile } from "@/imports/outline";
import { importFile } from "@/imports/pipeline";
import { releaseHeldRows } from "@/imports/release";
import { logRun } from "@/imports/run-log";
import { undoRun } from "@/imports/undo";
import { refreshSearch } from "@/search/refresh";
import type { Services } from "@/services";
import { asProblem } from "@/utils/problem";

/** The pipeline logs its own failures, so only its progress is added here. */
async function importWithLog(
  services: Services,
  request: ImportRequest,
  path: string,
): Promise<void> {
  await importFile(services, request, path, (progress, { space }) =>
    logRun({ db: space.db, now: services.now }, request, progress),
  ).catch(() => {});
}

async function deleteStore(services: Services, seen: Stored): Promise<typeof DONE> {
  await services.db.transaction().execute((trx) => removeStore(trx, seen));
  await refreshSearch(services);
  return DONE;
}

/** The work that would stall requests. Each takes the services, then plain data. */
const TASKS = {
  countCoverage,
  deleteStore,
  importDuePrices,
  importWithLog,
  makeShelf,
  matchWaitingNamings: (services: Services) =>
    matchWaitingNamings(services).then(() => refreshSearch(services)),
  outlineFile,
  releaseHeldRows,
  undoRun,
};

export type Tasks = typeof TASKS;

export interface Task {
  name: keyof Tasks;
  values: unknown[];
}

/** A refusal is returned, because an error loses its class between threads. */
export type Outcome = { result: unknown } | ErrorDetail;

export async function runTask(services: Services, { name, values }: Task): Promise<Outcome> {
  try {
    return { result: await Reflect.apply(TASKS[name], undefined, [services, ...values]) };
  } catch (error) {
    const problem = asProblem(error);
    if (!problem) throw error;
    return { code: problem.code, message: problem.message };
  }
}
