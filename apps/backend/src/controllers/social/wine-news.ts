import { addDays } from "@wrs/rules/days";
import { realEnd } from "@wrs/rules/price/offer";
import { pickListing, preferring } from "@wrs/rules/price/pick";
import { pricesOfYear } from "@wrs/rules/price/years";
import type { Province } from "@wrs/schemas/province";
import { presentPrice, type FamilyListings, type Listing } from "@/catalogue/listings";
import type { Db } from "@/database/open";

export interface Sale {
  retailer: string;
  /** The first release kept none. */
  sku?: string;
  cents: number;
  from: string | null;
  until: string | null;
}

export interface SaleNews {
  listing: Listing;
  /** The price that the same sale had before, or null when it has just begun. */
  earlierCents: number | null;
}

function saleOf({ retailer, sku, shownCents, validFrom, validTo }: Listing): Sale {
  return { retailer, sku, cents: shownCents, from: validFrom, until: realEnd(validTo) };
}

export function runningSales(listings: Listing[]): Sale[] {
  return listings.filter(({ onSale }) => onSale).map(saleOf);
}

/** A re-import can move a sale's dates, its price or its year. It is the same sale unless there was a gap. */
function continuesSale(known: Sale, sale: Sale): boolean {
  const gap = known.until !== null && sale.from !== null && sale.from > addDays(known.until, 1);
  const sameListing = known.sku ? known.sku === sale.sku : known.cents === sale.cents;
  return known.retailer === sale.retailer && sameListing && !gap;
}

/** The new sale price that matters most to a liked year: its own, or one that the price rule shows in its place. */
export function saleNews(
  { listings, sizedPrices }: FamilyListings,
  { wineId, province }: { wineId: number; province: Province },
  known: Sale[],
): SaleNews | undefined {
  const here = listings.filter((listing) => listing.province === province);
  const { own, otherSale } = pricesOfYear(here, wineId, { sizedPrices });
  const isOwn = (listing: Listing): boolean => listing.wineId === wineId;
  const earlierCents = (listing: Listing): number | null =>
    known.find((sale) => continuesSale(sale, saleOf(listing)))?.cents ?? null;
  const changed = here.filter(
    (listing) =>
      listing.onSale &&
      (!own || isOwn(listing) || listing === otherSale) &&
      earlierCents(listing) !== listing.shownCents,
  );
  const listing = pickListing(preferring(changed, isOwn), { sizedPrices });
  return listing && { listing, earlierCents: earlierCents(listing) };
}

/** The next instant at which a sale starts or ends with no write. */
export function nextTurn(listings: Listing[]): string | null {
  const turns = listings
    .filter(({ saleCents }) => saleCents !== null)
    .map(presentPrice)
    .flatMap(({ nextOffer, offerEndsAt }) => nextOffer?.startsAt ?? offerEndsAt ?? []);
  return turns.sort()[0] ?? null;
}

/** Later years of a wine that a store in the province has. Any year is later than none stated; a non-vintage wine has none. */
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
    .where("liked.vintageKey", ">=", 0)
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
