import { Piscina } from "piscina";
import { workerFile } from "@/paths";
import { perServices, type Services } from "@/services";
import type { Settings } from "@/settings";
import type { ImportRequest } from "./importer";
import { outlineFile, type Outlined, type OutlineTask } from "./outline";
import { importFile } from "./pipeline";
import { logFailure, logRun } from "./run-log";

export interface BackgroundImport {
  settings: Settings;
  /** How far the server's clock is from the system's. */
  clockOffsetMs: number;
  request: ImportRequest;
  path: string;
}

/** The pipeline logs its own failures, so only its progress is added here. */
export async function importWithLog(
  services: Services,
  request: ImportRequest,
  path: string,
): Promise<void> {
  await importFile(services, request, path, (progress, { space }) =>
    logRun({ db: space.db, now: services.now }, request, progress),
  ).catch(() => {});
}

// A thread ends with its task, which frees its memory and the files that the workbook reader leaves open.
const threadsOf = perServices((services) => {
  const pool = new Piscina({
    filename: workerFile("import"),
    minThreads: 0,
    maxThreads: 4,
    idleTimeout: 0,
  });
  const stopping = new AbortController();
  const running = new Set<Promise<unknown>>();
  services.onClose(async () => {
    stopping.abort();
    await pool.destroy();
    await Promise.allSettled(running);
  });
  return { pool, running, stopping };
});

export function outlineInBackground(services: Services, task: OutlineTask): Promise<Outlined> {
  return services.inMemory
    ? outlineFile(task)
    : threadsOf(services).pool.run(task, { name: "outlineFile" });
}

/**
 * Logs a run and starts it on another thread, once `obtain` has given the file's path.
 * `finished` never rejects: the result, good or bad, is in the log.
 */
export async function startInBackground(
  services: Services,
  request: ImportRequest,
  obtain: (stopping: AbortSignal) => Promise<string>,
): Promise<{ finished: Promise<unknown> }> {
  await logRun(services, request, { state: "reading" });
  const { pool, running, stopping } = threadsOf(services);
  const { settings, now, inMemory } = services;
  const finished: Promise<unknown> = obtain(stopping.signal)
    .then((path) =>
      inMemory
        ? importWithLog(services, request, path)
        : pool.run({ settings, clockOffsetMs: now().getTime() - Date.now(), request, path }),
    )
    .catch((error: unknown) => logFailure(services, request, error))
    .catch((error: Error) => services.log.error({ stack: error.stack }, "import not logged"))
    .finally(() => running.delete(finished));
  running.add(finished);
  return { finished };
}
