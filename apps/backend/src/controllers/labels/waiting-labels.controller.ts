import { setTimeout as pause } from "node:timers/promises";
import { indexStoredLabel } from "@/catalogue/labels";
import type { Db } from "@/database/open";
import type { Services } from "@/services";
import { Problem } from "@/utils/problem";

const POLL_MS = 200;
const MAX_WAIT_MS = 40_000;

function nextWaiting(db: Db): Promise<{ uuid: string; photoKey: string } | undefined> {
  return db
    .selectFrom("labels")
    .select(["uuid", "photoKey"])
    .where("position", "is", null)
    .limit(1)
    .executeTakeFirst();
}

/** Describing labels takes seconds, so a server does it while it answers. Those left at a stop wait for the next start. */
export async function indexWaitingLabels(services: Services): Promise<void> {
  const { db, stopping } = services;
  for (let label; (label = await nextWaiting(db)) && !stopping.aborted;)
    await indexStoredLabel(services, label, stopping).catch((error: unknown) => {
      if (!stopping.aborted) throw error;
    });
}

/** A match made too soon would miss a wine that the catalogue has. */
export async function untilLabelsIndexed(db: Db): Promise<void> {
  for (let waited = 0; await nextWaiting(db); waited += POLL_MS) {
    if (waited > MAX_WAIT_MS)
      throw new Problem("unavailable", "We're still learning the labels. Try again in a moment.");
    await pause(POLL_MS);
  }
}
