import { sql } from "kysely";
import { removeRetailer } from "@/catalogue/retailers";
import { resendKeptWines } from "@/catalogue/wine-references";
import { removeRows } from "@/catalogue/writes";
import { isAmong } from "@/database/is-among";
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
    for (const shop of await trx
      .selectFrom("retailers")
      .select("id")
      .where("sample", "=", 1)
      .execute())
      await removeRetailer(trx, shop.id);
    await removeRows(
      trx,
      "reviews",
      sql`"wineId" in ${sampleWines.select("wines.id")} and rights = ${SAMPLE_RIGHTS}`,
    );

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
    await removeRows(trx, "wines", isAmong(trx, "id", JSON.stringify(wineIds)));
    await removeRows(
      trx,
      "families",
      sql`sample = 1 and id not in ${sampleWines.select("familyId")}`,
    );
  });
}
