import { pickListing } from "@wrs/rules/price/pick";
import type { PriceComparison, PricePoint } from "@wrs/schemas/price";
import { PROVINCES, type Province } from "@wrs/schemas/province";
import type { Db } from "@/database/open";
import type { Services } from "@/services";
import { listingsOf, presentPrice, type Listing } from "./listings.controller";
import { wineIdOf } from "./wine-rows.controller";

const MAX_OTHER_PRICES = 20;
const MAX_HISTORY_POINTS = 36;

function pointOf(seen: Pick<Listing, "seenOn" | "priceCents" | "saleCents">): PricePoint {
  const cents = Math.min(seen.priceCents, seen.saleCents ?? Infinity);
  return { day: seen.seenOn, cents, sale: cents < seen.priceCents };
}

/** History holds only changes, so the listing as it stands today ends it. */
async function historyOf(db: Db, listing: Listing): Promise<PricePoint[]> {
  const earlier = await db
    .selectFrom("priceHistory")
    .select(["seenOn", "priceCents", "saleCents"])
    .where("listingId", "=", listing.id)
    .where("seenOn", "<", listing.seenOn)
    .orderBy("seenOn", "desc")
    .limit(MAX_HISTORY_POINTS - 1)
    .execute();
  return [...earlier.reverse(), listing].map(pointOf);
}

export async function comparePrices(
  services: Services,
  uuid: string,
  province: Province,
  gtin?: string,
): Promise<PriceComparison> {
  const wineId = await wineIdOf(services.db, uuid);
  const byProvince: Listing[][] = [];
  for (const each of PROVINCES) byProvince.push(await listingsOf(services, [wineId], each));
  const local = byProvince.flat().filter((listing) => listing.province === province);
  const shown = pickListing(local, gtin);
  const bottle = shown ?? pickListing(byProvince.flat(), gtin);
  const isSameBottle = (listing: Listing): boolean =>
    listing.sizeMl === bottle?.sizeMl && listing.pack === bottle.pack;
  return {
    others: local
      .filter((listing) => listing !== shown)
      .sort((a, b) => a.shownCents - b.shownCents)
      .slice(0, MAX_OTHER_PRICES)
      .map(presentPrice),
    acrossCanada: byProvince
      .flatMap((listings) => pickListing(listings.filter(isSameBottle), gtin) ?? [])
      .map(presentPrice),
    history: shown ? await historyOf(services.db, shown) : [],
  };
}
