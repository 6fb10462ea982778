import { setTimeout as pause } from "node:timers/promises";
import { isMainThread } from "node:worker_threads";
import { sql } from "kysely";
import { wakeLikes } from "@/catalogue/liked-families";
import { countCatalogueChange } from "@/catalogue/changes";
import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";
import type { Services } from "@/services";
import { answersSearches, saveCommandsTable } from "./current-table";
import { REMOVED_FAMILY } from "./entry";
import { readEntries } from "./read-entries";

/** In a server, requests wait while a batch runs. */
const FAMILIES_PER_BATCH = { server: 25, command: 2000 };
const BACKGROUND = { restMs: 10, batches: 300 };

async function takeStale(trx: Db, { engine }: Services, count: number): Promise<number[]> {
  const shared = engine === "postgres";
  // One refresh at a time, so that revisions become visible in order.
  if (shared) await sql`lock table "searchEntries" in exclusive mode`.execute(trx);
  const marks = await trx
    .selectFrom("staleFamilies")
    .select("familyId")
    .orderBy("familyId")
    .limit(count)
    .$if(shared, (query) => query.forUpdate().skipLocked())
    .execute();
  const familyIds = marks.map(({ familyId }) => familyId);
  await trx
    .deleteFrom("staleFamilies")
    .where(isAmong(trx, "familyId", JSON.stringify(familyIds)))
    .execute();
  return familyIds;
}

/** Rewrites the entries of up to `count` stale families. True when more may remain. */
async function refreshBatch(services: Services, count: number): Promise<boolean> {
  const { db } = services;
  if (!(await db.selectFrom("staleFamilies").selectAll().limit(1).executeTakeFirst())) return false;
  return db.transaction().execute(async (trx) => {
    const familyIds = await takeStale(trx, services, count);
    if (familyIds.length === 0) return false;
    await wakeLikes(trx, familyIds);
    await countCatalogueChange(trx);
    const entries = await readEntries(trx, familyIds);
    const { latest } = await trx
      .selectFrom("searchEntries")
      .select((eb) => eb.fn.max<number | null>("revision").as("latest"))
      .executeTakeFirstOrThrow();
    const rows = familyIds.map((familyId, place) => ({
      familyId,
      revision: (latest ?? 0) + 1 + place,
      entry: JSON.stringify(entries.get(familyId) ?? REMOVED_FAMILY),
    }));
    await trx
      .insertInto("searchEntries")
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .column("familyId")
          .doUpdateSet(({ ref }) => ({
            revision: ref("excluded.revision"),
            entry: ref("excluded.entry"),
          }))
          .whereRef("searchEntries.entry", "<>", "excluded.entry"),
      )
      .execute();
    return familyIds.length === count;
  });
}

/** Call after that transaction, so that search shows the change at once. */
export async function refreshSearch(services: Services): Promise<void> {
  const isServer = answersSearches(services);
  let fullBatches = 0;
  for (
    ;
    await refreshBatch(services, FAMILIES_PER_BATCH[isServer ? "server" : "command"]);
    fullBatches++
  )
    await pause(1);
  if (isServer || !isMainThread || fullBatches === 0) return;
  // The change is already saved, and a start without a snapshot is only slower.
  await saveCommandsTable(services).catch((error: Error) =>
    services.log.warn({ stack: error.stack }, "search snapshot not saved"),
  );
}

/** Finishes the work of a process that died between its change and its refresh. */
export async function finishRefreshes(services: Services): Promise<void> {
  for (let batch = 0; batch < BACKGROUND.batches; batch++) {
    if (!(await refreshBatch(services, FAMILIES_PER_BATCH.server))) return;
    await pause(BACKGROUND.restMs);
  }
}
