import { addDays } from "@wrs/rules/days";
import { realEnd } from "@wrs/rules/price/offer";
import type { Province } from "@wrs/schemas/province";
import { listingsOf } from "@/catalogue/listings";
import type { Db } from "@/database/open";
import type { Services } from "@/services";

export interface Sale {
  retailer: string;
  cents: number;
  from: string | null;
  until: string | null;
}

export async function runningSales(
  services: Services,
  wineId: number,
  province: Province,
): Promise<Sale[]> {
  return (await listingsOf(services, [wineId], province))
    .filter(({ onSale }) => onSale)
    .map((listing) => ({
      retailer: listing.retailer,
      cents: listing.shownCents,
      from: listing.validFrom,
      until: realEnd(listing.validTo),
    }));
}

/** A re-import can move a sale's dates. It is the same sale unless there was a gap. */
export function continuesSale(known: Sale, sale: Sale): boolean {
  const gap = known.until !== null && sale.from !== null && sale.from > addDays(known.until, 1);
  return known.retailer === sale.retailer && known.cents === sale.cents && !gap;
}

/** Later years of a wine that a store in the province has. A wine without a year has none. */
export function newerInStock(
  db: Db,
  wineId: number,
  province: Province,
): Promise<{ id: number; vintageKey: number; createdAt: string }[]> {
  return db
    .selectFrom("wines as liked")
    .innerJoin("wines", "wines.familyId", "liked.familyId")
    .select(["wines.id", "wines.vintageKey", "wines.createdAt"])
    .where("liked.id", "=", wineId)
    .where("liked.vintageKey", ">", 0)
    .whereRef("wines.vintageKey", ">", "liked.vintageKey")
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom("stock")
          .innerJoin("stores", "stores.id", "storeId")
          .innerJoin("retailers", "retailers.id", "stores.retailerId")
          .select("storeId")
          .whereRef("stock.wineId", "=", "wines.id")
          .where("quantity", ">", 0)
          .where("province", "=", province),
      ),
    )
    .execute();
}
