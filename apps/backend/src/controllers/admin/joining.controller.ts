import { onTaskThread } from "@/controllers/threads/task-threads";
import type { Services } from "@/services";

/** Starts a thread only when there is something to match. */
export async function joinWaitingWines(services: Services): Promise<void> {
  const { db, stopping } = services;
  const waiting = db
    .selectFrom("unreadFamilies")
    .select("familyId")
    .unionAll(db.selectFrom("unmatchedNamings").select("namingId as familyId"));
  if (!(await waiting.limit(1).executeTakeFirst())) return;
  // A stop ends the thread, and the next start goes on from there.
  await onTaskThread(services, "matchWaitingNamings").catch((error: unknown) => {
    if (!stopping.aborted) throw error;
  });
}
