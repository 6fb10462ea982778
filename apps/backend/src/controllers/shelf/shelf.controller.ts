import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { Province } from "@wrs/schemas/province";
import { catalogueStamp } from "@/catalogue/changes";
import type { MadeShelf } from "@/controllers/scan/make-shelf";
import { onTaskThread } from "@/controllers/threads/task-threads";
import { perServices, type Services } from "@/services";
import { localDay } from "@/utils/local-time";

const workshopOf = perServices(() => ({
  shelves: new Map<Province, { stamp: string; made: Promise<MadeShelf>; started: boolean }>(),
  lastInLine: Promise.resolve() as Promise<unknown>,
}));

/** Made when first asked for after a change or a midnight: on another thread, and one at a time. */
export async function currentShelf(services: Services, province: Province): Promise<MadeShelf> {
  const workshop = workshopOf(services);
  const today = localDay(services.now(), PROVINCE_FACTS[province].timeZone);
  const stamp = `${today} ${await catalogueStamp(services.db)}`;
  const known = workshop.shelves.get(province);
  // One that is still in line will see this change too.
  if (known && !known.started) known.stamp = stamp;
  if (known?.stamp === stamp) return known.made;

  const made = workshop.lastInLine.then(() => {
    shelf.started = true;
    return onTaskThread(services, "makeShelf", province);
  });
  const shelf = { stamp, made, started: false };
  workshop.shelves.set(province, shelf);
  workshop.lastInLine = made.catch(() => (shelf.stamp = "failed"));
  return made;
}
