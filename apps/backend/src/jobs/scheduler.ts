import type { Services } from "@/services";

export interface Job {
  name: string;
  everySeconds: number;
  /** For work on one process's own memory. Other jobs run on one server at a time. */
  onEveryServer?: boolean;
  /** Runs once more as the server stops, such as to save what only its memory holds. */
  alsoAtShutdown?: boolean;
  run: (services: Services) => Promise<void>;
}

const LEASE_SECONDS = 60;

function secondsFromNow({ now }: Services, seconds: number): string {
  return new Date(now().getTime() + seconds * 1000).toISOString();
}

/** Runs a job unless a server is running it or has run it within its period. One that fails is soon due again. */
export async function runIfDue(services: Services, job: Job): Promise<void> {
  if (job.onEveryServer) return job.run(services);
  const { db } = services;
  const heldUntil = secondsFromNow(services, LEASE_SECONDS);
  const lease = await db
    .insertInto("jobLeases")
    .values({ name: job.name, heldUntil })
    .onConflict((conflict) =>
      conflict
        .column("name")
        .doUpdateSet({ heldUntil })
        .where("jobLeases.heldUntil", "<=", secondsFromNow(services, 0)),
    )
    .returning("name")
    .executeTakeFirst();
  if (!lease) return;

  const holdFor = (seconds: number): Promise<unknown> =>
    db
      .updateTable("jobLeases")
      .set({ heldUntil: secondsFromNow(services, seconds) })
      .where("name", "=", job.name)
      .execute();
  // A server that dies stops renewing, and another takes over. A failed renewal is tried again.
  const renewal = setInterval(
    () => void holdFor(LEASE_SECONDS).catch(() => {}),
    (LEASE_SECONDS / 3) * 1000,
  );
  let restSeconds = Math.min(job.everySeconds, LEASE_SECONDS);
  try {
    await job.run(services);
    restSeconds = job.everySeconds;
  } finally {
    clearInterval(renewal);
    await holdFor(restSeconds);
  }
}

/** Keeps the jobs running until the services close, which waits for any job under way. */
export function scheduleJobs(services: Services, jobs: Job[]): void {
  for (const job of jobs) {
    let running: Promise<void> | undefined;
    const tick = (): Promise<void> =>
      (running ??= runIfDue(services, job)
        .catch((error: Error) =>
          services.log.error({ job: job.name, stack: error.stack }, "job failed"),
        )
        .finally(() => (running = undefined)));
    const pollSeconds = job.onEveryServer
      ? job.everySeconds
      : Math.min(job.everySeconds / 2, LEASE_SECONDS);
    const timer = setInterval(() => void tick(), pollSeconds * 1000);
    void tick();
    services.onClose(async () => {
      clearInterval(timer);
      await running;
      if (job.alsoAtShutdown) await tick();
    });
  }
}
