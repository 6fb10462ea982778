import { sql } from "kysely";
import type { MigrationStep } from "./ddl";

interface Listing {
  id: number;
  retailerId: number;
  sku: string;
}

function bare(sku: string): string {
  const number = /^(\d{1,3}([ ,.])\d{3}(?:\2\d{3})*|\d+)(?:[.,]00?)?$/.exec(sku)?.[1];
  return (number?.replace(/\D/g, "") ?? sku).replace(/^0+(?=\d+$)/, "");
}

/** The console kept a SKU as typed, so `00777` stood beside an import's `777`. The one seen last stays, with both histories. */
export const bareSkus: MigrationStep = async (db) => {
  const typed = await sql<Listing>`select id, "retailerId", sku from listings
    where sku like '0%' or sku like '%,%' or sku like '%.%' or sku like '% %' order by id`.execute(
    db,
  );
  for (const { retailerId, sku } of typed.rows) {
    if (bare(sku) === sku) continue;
    const both = sql`listings where "retailerId" = ${retailerId} and sku in (${sku}, ${bare(sku)})`;
    const twins =
      await sql<Listing>`select id from ${both} order by "seenOn" desc, id desc`.execute(db);
    const keptId = twins.rows[0]!.id;
    const stores = sql`select id from stores where "retailerId" = ${retailerId}`;
    for (const statement of [
      sql`insert into "staleFamilies" select "familyId" from wines where id in (select "wineId" from ${both})
        on conflict do nothing`,
      sql`insert into "priceHistory" select ${sql.lit(keptId)}, "seenOn", "priceCents", "saleCents" from "priceHistory"
        where "listingId" in (select id from ${both}) on conflict do nothing`,
      // A count that was imported for the other listing follows the SKU.
      sql`update stock set "wineId" = (select "wineId" from listings where id = ${keptId})
        where "wineId" in (select "wineId" from ${both}) and sku = ${bare(sku)} and "storeId" in (${stores})`,
      sql`delete from ${both} and id <> ${keptId}`,
      sql`update listings set sku = ${bare(sku)} where id = ${keptId}`,
    ])
      await statement.execute(db);
  }
};
