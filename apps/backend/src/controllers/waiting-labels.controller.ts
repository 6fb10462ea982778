import { setTimeout as pause } from "node:timers/promises";
import type { Db } from "@/database/open";
import { perServices, type Services } from "@/services";
import { labelThread } from "@/vision/threads";
import { indexStoredLabel } from "./labels.controller";

const POLL_MS = 200;
const MAX_WAIT_MS = 30_000;

function nextWaiting(db: Db): Promise<{ uuid: string; photoKey: string } | undefined> {
  return db
    .selectFrom("labels")
    .select(["uuid", "photoKey"])
    .where("position", "is", null)
    .limit(1)
    .executeTakeFirst();
}

/** At shutdown the label in hand is finished before its thread ends, and the rest wait for the next start. */
const progressOf = perServices((services) => {
  const progress = { stopping: false, inHand: Promise.resolve() };
  labelThread(services);
  services.onClose(() => {
    progress.stopping = true;
    return Promise.allSettled([progress.inHand]);
  });
  return progress;
});

/** Describing the sample labels takes seconds, so a server does it while it already answers. */
export async function indexWaitingLabels(services: Services): Promise<void> {
  const progress = progressOf(services);
  let label;
  while ((label = await nextWaiting(services.db)) && !progress.stopping)
    await (progress.inHand = indexStoredLabel(services, label));
}

/** A match made too soon would miss a wine that the catalogue has. */
export async function untilLabelsIndexed(db: Db): Promise<void> {
  for (let waited = 0; waited < MAX_WAIT_MS && (await nextWaiting(db)); waited += POLL_MS)
    await pause(POLL_MS);
}
