import { offerOn, type Offer } from "@wrs/rules/price/offer";
import { carriesBarcode, pickListing } from "@wrs/rules/price/pick";
import type { PriceComparison, PricePoint } from "@wrs/schemas/price";
import { PROVINCES, type Province } from "@wrs/schemas/province";
import { listingsOf, presentPrice, type Listing } from "@/catalogue/listings";
import { wineIdOf } from "@/catalogue/wine-rows";
import type { Db } from "@/database/open";
import type { Services } from "@/services";

const MAX_OTHER_PRICES = 20;
const MAX_PAST_PRICES = 36;

function pointOn(day: string, offer: Offer): PricePoint {
  return { day, cents: offer.shownCents, sale: offer.onSale };
}

/** History holds only changes, so the listing itself ends it. */
async function historyOf(db: Db, listing: Listing): Promise<PricePoint[]> {
  const earlier = await db
    .selectFrom("priceHistory")
    .select(["seenOn", "priceCents", "saleCents"])
    .where("listingId", "=", listing.id)
    .where("seenOn", "<", listing.seenOn)
    .orderBy("seenOn", "desc")
    .limit(MAX_PAST_PRICES)
    .execute();
  const points = earlier.reverse().map(({ seenOn, priceCents, saleCents }) => {
    const cents = Math.min(priceCents, saleCents ?? Infinity);
    return { day: seenOn, cents, sale: cents < priceCents };
  });
  const whenSeen = offerOn(listing, listing.seenOn) ?? listing;
  points.push(pointOn(listing.seenOn, whenSeen));
  // A sale has begun or ended since.
  if (listing.today > listing.seenOn && listing.shownCents !== whenSeen.shownCents)
    points.push(pointOn(listing.today, listing));
  return points;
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
    listing.pack === bottle?.pack &&
    (listing.sizeMl === bottle.sizeMl || carriesBarcode(listing, bottle.gtin ?? undefined));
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
