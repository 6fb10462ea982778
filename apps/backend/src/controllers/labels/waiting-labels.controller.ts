import { setTimeout as pause } from "node:timers/promises";
import { indexStoredLabel } from "@/catalogue/labels";
import type { Db } from "@/database/open";
import { perServices, type Services } from "@/services";
import { Problem } from "@/utils/problem";
import { labelThread } from "@/vision/threads";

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

/** Signals just before the label thread is ended. The labels that are left wait for the next start. */
const stoppingOf = perServices((services) => {
  const stopper = new AbortController();
  labelThread(services);
  services.onClose(() => stopper.abort());
  return stopper.signal;
});

/** Describing the sample labels takes seconds, so a server does it while it already answers. */
export async function indexWaitingLabels(services: Services): Promise<void> {
  for (let label; (label = await nextWaiting(services.db));) {
    const stopping = stoppingOf(services);
    await indexStoredLabel(services, label, stopping).catch((error: unknown) => {
      if (!stopping.aborted) throw error;
    });
    if (stopping.aborted) return;
  }
}

/** A match made too soon would miss a wine that the catalogue has. */
export async function untilLabelsIndexed(db: Db): Promise<void> {
  for (let waited = 0; await nextWaiting(db); waited += POLL_MS) {
    if (waited > MAX_WAIT_MS)
      throw new Problem("unavailable", "We're still learning the labels. Try again in a moment.");
    await pause(POLL_MS);
  }
}
