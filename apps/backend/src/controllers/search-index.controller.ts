import { setTimeout as pause } from "node:timers/promises";
import { sql } from "kysely";
import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";
import type { Job } from "@/jobs/scheduler";
import { answersSearches } from "@/search/current-table";
import { REMOVED_FAMILY } from "@/search/entry";
import { readEntries } from "@/search/read-entries";
import type { Services } from "@/services";

const ROWS_PER_INSERT = 1000;
/** In a server, requests wait while a batch runs. */
const FAMILIES_PER_BATCH = { server: 25, command: 2000 };
const BACKGROUND = { restMs: 10, batches: 300 };

/** Call in the transaction that changes a family or its wines, barcodes, reviews, listings or stock. */
export async function markFamiliesStale(db: Db, familyIds: Iterable<number>): Promise<void> {
  const rows = Array.from(new Set(familyIds), (familyId) => ({ familyId }));
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await db
      .insertInto("staleFamilies")
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      // Locks an existing mark, so that no refresh can clear it before this change is committed.
      .onConflict((conflict) =>
        conflict
          .column("familyId")
          .doUpdateSet((eb) => ({ familyId: eb.ref("excluded.familyId") })),
      )
      .execute();
  }
}

/** Call when a retailer's province, standing or time zone changes, and before deleting it or a store. */
export async function markRetailerStale(db: Db, retailerId: number): Promise<void> {
  const listed = db.selectFrom("listings").select("wineId").where("retailerId", "=", retailerId);
  const stores = db.selectFrom("stores").select("id").where("retailerId", "=", retailerId);
  const stocked = db.selectFrom("stock").select("wineId").where("storeId", "in", stores);
  const wines = await db
    .selectFrom("wines")
    .select("familyId")
    .where("id", "in", listed.union(stocked))
    .execute();
  await markFamiliesStale(
    db,
    wines.map(({ familyId }) => familyId),
  );
}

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
  const count = FAMILIES_PER_BATCH[answersSearches(services) ? "server" : "command"];
  while (await refreshBatch(services, count)) await pause(1);
}

/** Finishes the work of a process that died between its change and its refresh. */
export const refreshSearchJob: Job = {
  name: "refresh search",
  everySeconds: 15,
  async run(services) {
    for (let batch = 0; batch < BACKGROUND.batches; batch++) {
      if (!(await refreshBatch(services, FAMILIES_PER_BATCH.server))) return;
      await pause(BACKGROUND.restMs);
    }
  },
};
