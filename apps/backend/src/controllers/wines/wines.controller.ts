import { nearestVintage, vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import { groupBy } from "@wrs/rules/group-by";
import { guideFor } from "@wrs/rules/plain-words/guide";
import { carriesBarcode, pickListing } from "@wrs/rules/price/pick";
import type { Province } from "@wrs/schemas/province";
import type { Review } from "@wrs/schemas/review";
import type { Wine, WineSummary } from "@wrs/schemas/wine";
import { sql } from "kysely";
import { holdsPrices, listingsOf, presentPrice, type Listing } from "@/catalogue/listings";
import { pairingsFor } from "@/catalogue/pairings";
import { presentReview } from "@/catalogue/reviews";
import {
  LEADING_REVIEW_FIRST,
  presentSummary,
  wineIdOf,
  wineRecords,
  yearsBehindBarcode,
  yearsBesideWine,
  type FamilyYear,
} from "@/catalogue/wine-rows";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";
import type { Services } from "@/services";
import { giveWay } from "@/utils/event-loop";
import { foundOr404 } from "@/utils/problem";

const MAX_REVIEWS = 10;

/** A family as one province sees it, with the barcode in the shopper's hand if there is one. */
interface Shelf {
  years: FamilyYear[];
  listings: Listing[];
  province: Province;
  gtin: string | undefined;
}

const selectReviews = precompile((db, { wineId }: { wineId: number }) =>
  db
    .selectFrom("reviews")
    .select(["uuid", "score", "text", "reviewer", "publishedAt"])
    .select(["editorSummary", "analysis", "rulesVersion"])
    .where("wineId", "=", wineId)
    .where("state", "=", sql.lit("published" as const))
    .orderBy(LEADING_REVIEW_FIRST)
    // SQLite prepares a statement anew each time its limit is bound.
    .limit(sql.lit(MAX_REVIEWS)),
);

async function reviewsOf(db: Db, year: FamilyYear, most: number): Promise<Review[]> {
  const rows = await selectReviews(db, { wineId: year.id });
  return rows.slice(0, most).map((row) => presentReview(row, vintageFactsOf(year.vintageKey)));
}

async function shelfOf(
  services: Services,
  years: FamilyYear[],
  province: Province,
  gtin: string | undefined,
): Promise<Shelf> {
  const listings = await listingsOf(
    services,
    years.map(({ id }) => id),
    province,
  );
  return { years: years.sort((a, b) => b.vintageKey - a.vintageKey), listings, province, gtin };
}

function otherVintagePrice({ years, listings, gtin }: Shelf): Wine["otherVintagePrice"] {
  const listing = pickListing(listings, gtin);
  const year = years.find(({ id }) => id === listing?.wineId);
  if (!listing || !year) return null;
  return { id: year.uuid, ...vintageFactsOf(year.vintageKey), price: presentPrice(listing) };
}

async function presentWine(services: Services, opened: FamilyYear, shelf: Shelf): Promise<Wine> {
  const { years, listings, province, gtin } = shelf;
  const listing = pickListing(
    listings.filter(({ wineId }) => wineId === opened.id),
    gtin,
  );
  const reviewed =
    opened.score === null
      ? nearestVintage(
          opened.vintageKey,
          years.filter(({ score }) => score !== null),
        )
      : opened;
  const own = reviewed === opened;
  const [leading = null, ...otherReviews] = reviewed
    ? await reviewsOf(services.db, reviewed, own ? MAX_REVIEWS : 1)
    : [];
  return Object.assign(presentSummary(services, opened, listing ? presentPrice(listing) : null), {
    familyKey: opened.familyKey,
    barcodes: opened.gtins?.split(",").sort() ?? [],
    vintages: years.map(({ uuid, vintageKey, score }) => ({
      id: uuid,
      ...vintageFactsOf(vintageKey),
      score,
    })),
    otherVintagePrice: listing ? null : otherVintagePrice(shelf),
    provinceHasPrices:
      listings.length > 0 || (await holdsPrices(services.db, province, opened.sample)),
    review: own ? leading : null,
    otherReviews,
    otherVintageReview: own ? null : leading,
    guide: leading ? null : guideFor(opened, listing?.sweetnessCode ?? null),
    pairings: await pairingsFor(services, opened, opened.pairingsEdition),
  });
}

export async function wineById(
  services: Services,
  uuid: string,
  province: Province,
  gtin?: string,
): Promise<Wine> {
  const wineId = await wineIdOf(services.db, uuid);
  const years = await yearsBesideWine(services.db, { wineId });
  const opened = foundOr404(
    years.find(({ id }) => id === wineId),
    "wine",
  );
  return presentWine(services, opened, await shelfOf(services, years, province, gtin));
}

/**
 * One wine for each family that carries a 14-digit code, those with a price first: the year that
 * the province lists under the code, or else the newest year that has it.
 */
export async function winesByBarcode(
  services: Services,
  gtin: string,
  province: Province,
): Promise<Wine[]> {
  const rows = await yearsBehindBarcode(services.db, { gtin });
  const wines: Wine[] = [];
  for (const family of groupBy(rows, ({ familyId }) => familyId).values()) {
    const shelf = await shelfOf(services, family, province, gtin);
    const listed = pickListing(shelf.listings.filter((listing) => carriesBarcode(listing, gtin)));
    const opened = shelf.years.find(({ id, gtins }) =>
      listed ? id === listed.wineId : gtins?.includes(gtin),
    );
    if (opened) wines.push(await presentWine(services, opened, shelf));
  }
  return wines.sort((a, b) => Number(!a.price) - Number(!b.price) || a.name.localeCompare(b.name));
}

/** Rows for a list, by integer id. A wine that is gone has no entry. */
export async function wineSummariesById(
  services: Services,
  wineIds: readonly number[],
  province: Province,
): Promise<Map<number, WineSummary>> {
  // Each step takes as long as several scans.
  await giveWay();
  const wines = await wineRecords(services.db, { wineIds: JSON.stringify(wineIds) });
  await giveWay();
  const listings = groupBy(await listingsOf(services, wineIds, province), ({ wineId }) => wineId);
  await giveWay();
  return new Map(
    wines.map((wine) => {
      const listing = pickListing(listings.get(wine.id) ?? []);
      return [wine.id, presentSummary(services, wine, listing ? presentPrice(listing) : null)];
    }),
  );
}

/** The same rows in the order asked for. */
export async function wineSummaries(
  services: Services,
  wineIds: readonly number[],
  province: Province,
): Promise<WineSummary[]> {
  const byId = await wineSummariesById(services, wineIds, province);
  return wineIds.flatMap((id) => byId.get(id) ?? []);
}

/** Swaps each row's `wineId` for its summary. A row whose wine is gone is left out. */
export async function withWineSummaries<Row extends { wineId: number }>(
  services: Services,
  rows: Row[],
  province: Province,
): Promise<(Omit<Row, "wineId"> & { wine: WineSummary })[]> {
  const wines = await wineSummariesById(
    services,
    rows.map(({ wineId }) => wineId),
    province,
  );
  return rows.flatMap(({ wineId, ...row }) => {
    const wine = wines.get(wineId);
    return wine ? [{ ...row, wine }] : [];
  });
}
