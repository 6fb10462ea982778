import type { Coverage } from "@wrs/schemas/admin/attention";
import { onTaskThread } from "@/controllers/threads/task-threads";
import { perServices, type Services } from "@/services";

/** Prices and reviews move the search's revision. Barcodes don't, so a count also ages. */
const FRESH_MS = 60_000;

const lastCountOf = perServices((): Coverage & { revision?: number | null; atMs: number } => ({
  provinces: [],
  counting: false,
  atMs: 0,
}));

/** Answers at once with the last count, and starts another on a thread if that is out of date. */
export async function latestCoverage(services: Services): Promise<Coverage> {
  const last = lastCountOf(services);
  const { revision } = await services.db
    .selectFrom("searchEntries")
    .select((eb) => eb.fn.max("revision").as("revision"))
    .executeTakeFirstOrThrow();
  const nowMs = (): number => services.now().getTime();
  if (!last.counting && (revision !== last.revision || nowMs() - last.atMs > FRESH_MS)) {
    last.counting = true;
    void onTaskThread(services, "countCoverage")
      .then((provinces) => Object.assign(last, { provinces, revision, atMs: nowMs() }))
      .catch((error: Error) => services.log.error({ stack: error.stack }, "coverage not counted"))
      .finally(() => (last.counting = false));
  }
  return { provinces: last.provinces, counting: last.counting };
}
