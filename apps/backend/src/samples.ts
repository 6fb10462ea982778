import { refreshSearch } from "@/controllers/search-index.controller";
import { FEATURES } from "@/features";
import { Problem } from "@/problem";
import type { Services } from "@/services";

/** Loads the sample catalogue unless the database already holds a wine. */
export async function loadSamples(services: Services): Promise<void> {
  if (await services.db.selectFrom("wines").select("id").limit(1).executeTakeFirst()) return;
  try {
    for (const feature of FEATURES) await feature.loadSamples?.(services);
  } catch (error) {
    // Another server, started at the same moment, is loading them.
    if (error instanceof Problem && error.code === "conflict") return;
    throw error;
  }
  await refreshSearch(services);
}

export async function removeSamples(services: Services): Promise<void> {
  for (const feature of FEATURES.toReversed()) await feature.removeSamples?.(services);
  await refreshSearch(services);
}
