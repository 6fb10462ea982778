import { perServices, type Services } from "@/services";

/** Between two flushes. Also keeps one insert within both engines' parameter limits. */
const MAX_WAITING_CODES = 10_000;
const FORGET_AFTER_MS = 90 * 86_400_000;

const waitingCounts = perServices(() => new Map<string, number>());

export function countScan(services: Services, gtin: string, scans = 1): void {
  const counts = waitingCounts(services);
  if (counts.size < MAX_WAITING_CODES || counts.has(gtin))
    counts.set(gtin, (counts.get(gtin) ?? 0) + scans);
}

export async function flushScanCounts(services: Services): Promise<void> {
  const counts = waitingCounts(services);
  if (counts.size === 0) return;
  const lastScannedAt = services.now().toISOString();
  // In one order on every server, so that two flushes can't deadlock.
  const rows = [...counts].sort().map(([gtin, scans]) => ({ gtin, scans, lastScannedAt }));
  counts.clear();
  try {
    await services.db
      .insertInto("scanCounts")
      .values(rows)
      .onConflict((conflict) =>
        conflict.column("gtin").doUpdateSet((eb) => ({
          scans: eb("scanCounts.scans", "+", eb.ref("excluded.scans")),
          lastScannedAt,
        })),
      )
      .execute();
  } catch (error) {
    for (const { gtin, scans } of rows) countScan(services, gtin, scans);
    throw error;
  }
}

export async function forgetOldScanCounts({ db, now }: Services): Promise<void> {
  const cutOff = new Date(now().getTime() - FORGET_AFTER_MS).toISOString();
  await db.deleteFrom("scanCounts").where("lastScannedAt", "<", cutOff).execute();
}
