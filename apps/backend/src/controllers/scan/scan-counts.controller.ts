import { perServices, type Services } from "@/services";
import { giveWay } from "@/utils/event-loop";

/** Between two flushes. */
const MAX_WAITING_CODES = 10_000;
const CODES_PER_WRITE = 500;
export const MAX_COUNTED_CODES = 100_000;
const FORGET_AFTER_MS = 90 * 86_400_000;

const waitingCounts = perServices(() => new Map<string, number>());

export function countScan(services: Services, gtin: string, scans = 1): void {
  const counts = waitingCounts(services);
  if (counts.size < MAX_WAITING_CODES || counts.has(gtin))
    counts.set(gtin, (counts.get(gtin) ?? 0) + scans);
}

/** Anyone can scan made-up codes, so past the quota the least scanned give way. */
async function keepToQuota({ db }: Services): Promise<void> {
  const { codes } = await db
    .selectFrom("scanCounts")
    .select(({ fn }) => fn.countAll<number>().as("codes"))
    .executeTakeFirstOrThrow();
  if (codes <= MAX_COUNTED_CODES) return;
  const leastScanned = db
    .selectFrom("scanCounts")
    .select("gtin")
    .orderBy("scans")
    .limit(codes - MAX_COUNTED_CODES);
  await db.deleteFrom("scanCounts").where("gtin", "in", leastScanned).execute();
}

export async function flushScanCounts(services: Services): Promise<void> {
  const counts = waitingCounts(services);
  if (counts.size === 0) return;
  const lastScannedAt = services.now().toISOString();
  // In one order on every server, so that two flushes can't deadlock.
  const gtins = [...counts.keys()].sort();
  while (gtins.length > 0) {
    const rows = gtins
      .splice(0, CODES_PER_WRITE)
      .map((gtin) => ({ gtin, scans: counts.get(gtin)!, lastScannedAt }));
    for (const { gtin } of rows) counts.delete(gtin);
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
    await giveWay();
  }
  await keepToQuota(services);
}

export async function forgetOldScanCounts({ db, now }: Services): Promise<void> {
  const cutOff = new Date(now().getTime() - FORGET_AFTER_MS).toISOString();
  await db.deleteFrom("scanCounts").where("lastScannedAt", "<", cutOff).execute();
}
