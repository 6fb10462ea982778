import { vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import { removeLabel, storeLabel } from "@/catalogue/labels";
import type { Services } from "@/services";
import { drawSampleLabel } from "./label-art";

export async function loadSampleLabels(services: Services): Promise<void> {
  const wines = await services.db
    .selectFrom("wines")
    .innerJoin("families", "families.id", "familyId")
    .select(["wines.id", "vintageKey", "producer", "name", "region"])
    .where("sample", "=", 1)
    .execute();
  await Promise.all(
    wines.map(async ({ id, vintageKey, ...wording }) => {
      const { vintage, nonVintage } = vintageFactsOf(vintageKey);
      const year = String(vintage ?? (nonVintage ? "NV" : ""));
      await storeLabel(services, id, await drawSampleLabel({ ...wording, year }));
    }),
  );
}

export async function removeSampleLabels(services: Services): Promise<void> {
  const labels = await services.db
    .selectFrom("families")
    .innerJoin("wines", "wines.familyId", "families.id")
    .innerJoin("labels", "labels.wineId", "wines.id")
    .select("labels.uuid")
    .where("sample", "=", 1)
    .execute();
  for (const { uuid } of labels) await removeLabel(services, uuid);
}
