import { digestOf, recordDeletions, requestDeletion } from "@/auth/deleted-users";
import { openDatabase, type Db } from "@/database/open";
import { migrate } from "@/migrations";
import type { Settings } from "@/settings";
import type { Snapshots } from "./snapshot";

const CLOCK_STARTS = Date.parse("2026-01-01");
const SPARE_REVISIONS = 100_000;

/**
 * Moves every user's revision past any that a phone can hold, and records the gap, by which a phone
 * learns that it has what the server lost. The clock stands in for data that is gone with its disk.
 */
async function skipLostRevisions(trx: Db, highestReplaced: number): Promise<void> {
  const { highest } = await trx
    .selectFrom("users")
    .select(({ fn }) => fn.max("revision").as("highest"))
    .executeTakeFirstOrThrow();
  const minutes = Math.floor((Date.now() - CLOCK_STARTS) / 60_000);
  const resumesAt = Math.max(highest, highestReplaced, minutes) + SPARE_REVISIONS;
  await trx
    .insertInto("revisionGaps")
    .columns(["userId", "lastKept", "resumesAt"])
    .expression(
      trx
        .selectFrom("users")
        .select(({ lit }) => ["id", "revision", lit(resumesAt).as("resumesAt")]),
    )
    .execute();
  await trx.updateTable("users").set({ revision: resumesAt }).execute();
}

/** Undoes what a backup must not bring back: sessions, password links and people who have since left. */
export async function settleRestored(
  settings: Settings,
  { rows }: Snapshots,
  replacedPath: string,
): Promise<void> {
  const replaced = await rows(settings, replacedPath, "users", [
    "id",
    "revision",
    "deletionRequestedAt",
  ]);
  const deleted = new Set([
    ...replaced.flatMap(({ id, deletionRequestedAt }) =>
      deletionRequestedAt ? digestOf(id!) : [],
    ),
    ...(await rows(settings, replacedPath, "deletedUsers", ["digest"])).map(
      ({ digest }) => digest!,
    ),
  ]);
  const highestReplaced = replaced.reduce(
    (most, { revision }) => Math.max(most, Number(revision)),
    0,
  );

  const storage = openDatabase(settings);
  const { db } = storage;
  try {
    await migrate(storage);
    await db.transaction().execute(async (trx) => {
      await trx.deleteFrom("authSessions").execute();
      await trx.deleteFrom("authVerifications").execute();
      await skipLostRevisions(trx, highestReplaced);
      await recordDeletions(trx, deleted);
    });
    for (const { id } of await db.selectFrom("users").select("id").execute())
      if (deleted.has(digestOf(id))) await requestDeletion({ db, now: () => new Date() }, id);
  } finally {
    await db.destroy();
  }
}
