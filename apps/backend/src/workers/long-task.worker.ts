import { runTask, type Outcome } from "@/controllers/threads/long-tasks";
import type { ThreadTask } from "@/controllers/threads/task-threads";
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
