import { Piscina } from "piscina";
import type { ImportRequest } from "@/imports/importer";
import { logFailure, logRun } from "@/imports/run-log";
import { perServices, type Services } from "@/services";
import type { Settings } from "@/settings";
import { workerFile } from "@/utils/paths";
import { Problem } from "@/utils/problem";
import { runTask, type Outcome, type Task, type Tasks } from "./long-tasks";

export interface ThreadTask extends Task {
  settings: Settings;
  /** How far the server's clock is from the system's. */
  clockOffsetMs: number;
}

type ValuesOf<Run> = Run extends (services: Services, ...values: infer Values) => unknown
  ? Values
  : never;

// A thread ends with its task, which frees its memory and the files that the workbook reader leaves open.
const threadsOf = perServices((services) => {
  const pool = new Piscina({
    filename: workerFile("long-task"),
    minThreads: 0,
    maxThreads: 4,
    idleTimeout: 0,
  });
  const running = new Set<Promise<unknown>>();
  services.onClose(async () => {
    await pool.destroy();
    await Promise.allSettled(running);
  });
  return { pool, running };
});

export async function onTaskThread<Name extends keyof Tasks>(
  services: Services,
  name: Name,
  ...values: ValuesOf<Tasks[Name]>
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
  const { settings, now, inMemory } = services;
  const task: ThreadTask = { name, values, settings, clockOffsetMs: now().getTime() - Date.now() };
  const outcome: Outcome = await (inMemory
    ? runTask(services, task)
    : threadsOf(services).pool.run(task));
  if ("code" in outcome) throw new Problem(outcome.code, outcome.message);
  return outcome.result as Awaited<ReturnType<Tasks[Name]>>;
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
  const { running } = threadsOf(services);
  const finished: Promise<unknown> = obtain(services.stopping)
    .then((path) => onTaskThread(services, "importWithLog", request, path))
    .catch((error: unknown) => logFailure(services, request, error))
    .catch((error: Error) => services.log.error({ stack: error.stack }, "import not logged"))
    .finally(() => running.delete(finished));
  running.add(finished);
  return { finished };
}
