import { refreshSearch } from "@/controllers/search-index.controller";
import { FEATURES } from "@/features";
import type { Services } from "@/services";

/** Loads the sample catalogue unless the database already holds a wine. */
export async function loadSamples(services: Services): Promise<void> {
  if (await services.db.selectFrom("wines").select("id").limit(1).executeTakeFirst()) return;
  for (const feature of FEATURES) await feature.loadSamples?.(services);
  await refreshSearch(services);
}

export async function removeSamples(services: Services): Promise<void> {
  for (const feature of FEATURES.toReversed()) await feature.removeSamples?.(services);
  await refreshSearch(services);
}
