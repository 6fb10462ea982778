import { readFileSync } from "node:fs";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { startBackend } from "./backend";

export const RELEASED_BACKUP = join(
  import.meta.dirname,
  "../fixtures/release-1",
  process.env.TEST_DATABASE_URL ? "postgres" : "sqlite",
);

/** Today's app on what the first release stored, with that release's signed-in collector. */
export async function startReleased() {
  const backend = await startBackend({ backup: RELEASED_BACKUP, at: "2027-01-06T18:00:00Z" });
  onTestFinished(backend.stop);
  const known = JSON.parse(readFileSync(join(RELEASED_BACKUP, "known.json"), "utf8"));
  return { ...backend, known, collector: backend.clientFor(known.collectorToken) };
}
