import type { ThreadTask } from "@/imports/background";
import { runTask, type Outcome } from "@/imports/tasks";
import { openServices } from "@/services";

export default async function runOnThread({
  settings,
  clockOffsetMs,
  ...task
}: ThreadTask): Promise<Outcome> {
  const services = await openServices(settings, {
    now: () => new Date(Date.now() + clockOffsetMs),
  });
  return runTask(services, task).finally(services.close);
}
