import { refreshSearch } from "@/search/refresh";
import type { Services } from "@/services";
import { Problem } from "@/utils/problem";
import { removeSampleCatalogue } from "./remove-sample-catalogue";
import { loadSampleCatalogue } from "./sample-catalogue";
import { loadSampleContent, removeSampleContent } from "./sample-content";
import { loadSampleLabels, removeSampleLabels } from "./sample-labels";
import { loadSampleStores } from "./sample-stores";

/** Loads the sample catalogue unless the database already holds a wine. */
export async function loadSamples(services: Services): Promise<void> {
  if (await services.db.selectFrom("wines").select("id").limit(1).executeTakeFirst()) return;
  try {
    for (const load of [loadSampleCatalogue, loadSampleLabels, loadSampleStores, loadSampleContent])
      await load(services);
  } catch (error) {
    // Another server, started at the same moment, is loading them.
    if (error instanceof Problem && error.code === "conflict") return;
    throw error;
  }
  await refreshSearch(services);
}

export async function removeSamples(services: Services): Promise<void> {
  for (const remove of [removeSampleContent, removeSampleLabels, removeSampleCatalogue])
    await remove(services);
  await refreshSearch(services);
}
