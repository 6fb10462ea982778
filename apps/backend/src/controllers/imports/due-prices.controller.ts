import { addDays } from "@wrs/rules/days";
import { retailerClock } from "@/catalogue/retailers";
import { onTaskThread } from "@/controllers/threads/task-threads";
import type { Services } from "@/services";
import { localDay } from "@/utils/local-time";

/** Gives effect to the prices whose day has come at their retailer. */
export async function startDuePrices(services: Services): Promise<void> {
  const { db, now } = services;
  const days = await db
    .selectFrom("upcomingPrices")
    .select(["startsOn", "retailerId"])
    .distinct()
    .where("startsOn", "<", addDays(localDay(now(), "UTC"), 1))
    .orderBy("startsOn")
    .execute();
  for (const { startsOn, retailerId: id } of days) {
    const { today, timeZone } = await retailerClock(db, id, now());
    if (startsOn <= today)
      await onTaskThread(services, "importDuePrices", { id, timeZone }, startsOn);
  }
}
