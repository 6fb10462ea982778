import { priceTimeline, type Sighting } from "@wrs/rules/price/history";
import type { PricePoint } from "@wrs/schemas/price";
import { sql } from "kysely";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";
import type { Listing } from "./listings";

const MAX_SIGHTINGS = 36;

const selectEarlier = precompile((db, values: { listingId: number; seenOn: string }) =>
  db
    .selectFrom("priceHistory")
    .select(["seenOn", "priceCents", "saleCents", "validFrom", "validTo"])
    .where("listingId", "=", values.listingId)
    .where("seenOn", "<", values.seenOn)
    .orderBy("seenOn", "desc")
    .limit(sql.lit(MAX_SIGHTINGS)),
);

/** History holds only changes, so the listing itself ends it. */
export async function historyOf(db: Db, listing: Listing): Promise<PricePoint[]> {
  const { id: listingId, seenOn, today } = listing;
  const earlier = await selectEarlier(db, { listingId, seenOn });
  return priceTimeline([...earlier.reverse(), listing], today > seenOn ? today : seenOn);
}

export async function recordSighting(trx: Db, listingId: number, seen: Sighting): Promise<void> {
  const { seenOn, priceCents, saleCents } = seen;
  const [validFrom, validTo] = saleCents === null ? [null, null] : [seen.validFrom, seen.validTo];
  const terms = { priceCents, saleCents, validFrom, validTo };
  await trx
    .insertInto("priceHistory")
    .values({ listingId, seenOn, ...terms })
    .onConflict((conflict) => conflict.columns(["listingId", "seenOn"]).doUpdateSet(terms))
    .execute();
}
