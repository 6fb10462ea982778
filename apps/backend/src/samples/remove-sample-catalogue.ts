import { markFamiliesStale } from "@/catalogue/stale";
import { resendKeptWines } from "@/catalogue/wine-references";
import type { Services } from "@/services";
import { SAMPLE_RIGHTS } from "./sample-catalogue";

/**
 * Removes the invented shops, prices, reviews and wines. A sample wine that an operator has given
 * a price or a review of their own stays, with only that. Cellars and lists keep their entries.
 */
export async function removeSampleCatalogue({ db }: Services): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const sampleWines = trx
      .selectFrom("wines")
      .innerJoin("families", "families.id", "wines.familyId")
      .where("sample", "=", 1);
    const touched = await sampleWines.select("familyId").distinct().execute();
    await markFamiliesStale(
      trx,
      touched.map(({ familyId }) => familyId),
    );

    await trx.deleteFrom("retailers").where("sample", "=", 1).execute();
    await trx
      .deleteFrom("reviews")
      .where("wineId", "in", sampleWines.select("wines.id"))
      .where("rights", "=", SAMPLE_RIGHTS)
      .execute();

    const unused = await sampleWines
      .select("wines.id")
      .where(({ not, exists, selectFrom }) =>
        not(exists(selectFrom("listings").select("id").whereRef("wineId", "=", "wines.id"))),
      )
      .where(({ not, exists, selectFrom }) =>
        not(exists(selectFrom("reviews").select("id").whereRef("wineId", "=", "wines.id"))),
      )
      .execute();
    const wineIds = unused.map(({ id }) => id);
    if (wineIds.length === 0) return;
    await resendKeptWines(trx, wineIds);
    await trx.deleteFrom("wines").where("id", "in", wineIds).execute();
    await trx
      .deleteFrom("families")
      .where("sample", "=", 1)
      .where("id", "not in", sampleWines.select("familyId"))
      .execute();
  });
}
