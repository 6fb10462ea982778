import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import type { ProvinceCoverage } from "@wrs/schemas/admin/attention";
import { sql } from "kysely";
import type { Services } from "@/services";
import { localDay } from "@/utils/local-time";

/** By family, as a scan of any year opens the listed one, and any year's review is shown. It reads every price. */
export async function countCoverage({ db, now }: Services): Promise<ProvinceCoverage[]> {
  const today = localDay(now(), PROVINCE_FACTS.BC.timeZone);
  const { rows } = await sql<ProvinceCoverage>`
    with priced as (
      select distinct province, "familyId" from listings
      join retailers on retailers.id = "retailerId" join wines on wines.id = "wineId"
      where retailers.sample = 0 and "delistedOn" is null and coalesce("priceEndsOn", ${today}) >= ${today}
    ), scannable as (
      select distinct "familyId" from barcodes join wines on wines.id = "wineId"
    ), reviewed as (
      select distinct "familyId" from reviews join wines on wines.id = "wineId" where state = 'published'
    )
    select province, count(*) as priced, count(scannable."familyId") as scannable, count(reviewed."familyId") as reviewed
    from priced left join scannable using ("familyId") left join reviewed using ("familyId")
    group by province order by count(*) desc, province`.execute(db);
  return rows;
}
