import { vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import { groupBy } from "@wrs/rules/group-by";
import type { Wanted } from "@wrs/rules/price/pick";
import { pricesOfYear, unsizedBeside, yearScanned } from "@wrs/rules/price/years";
import type { Province } from "@wrs/schemas/province";
import type { Wine, WineSummary } from "@wrs/schemas/wine";
import {
  dayEndsAt,
  holdsPrices,
  listingsForRows,
  listingsOfFamily,
  presentPrice,
  presentPricing,
  type Listing,
} from "@/catalogue/listings";
import { pairingsFor } from "@/catalogue/pairings";
import {
  barcodesOf,
  familyOfWine,
  presentSummary,
  scannedSizeOf,
  wineRecords,
  yearsBehindBarcode,
  type FamilyYear,
} from "@/catalogue/wine-rows";
import type { Flag } from "@/schema/columns";
import type { Services } from "@/services";
import { giveWay } from "@/utils/event-loop";
import { likenessOf } from "./likeness";
import { wordsOnWine } from "./wine-words";

const MAX_UNSIZED = 4;

/** A family as one province sees it, with the barcode in the shopper's hand if there is one. */
interface Shelf {
  years: FamilyYear[];
  listings: Listing[];
  province: Province;
  wanted: Wanted;
}

async function shelfOf(
  services: Services,
  years: FamilyYear[],
  province: Province,
  gtin: string | undefined,
): Promise<Shelf> {
  const { familyId } = years[0]!;
  const { listings, sizedPrices } = await listingsOfFamily(services, familyId, province);
  return {
    years: years.sort((a, b) => b.vintageKey - a.vintageKey),
    listings,
    province,
    wanted: { gtin, size: scannedSizeOf(years, listings, gtin), sizedPrices },
  };
}

async function presentWine(services: Services, opened: FamilyYear, shelf: Shelf): Promise<Wine> {
  const { years, listings, province, wanted } = shelf;
  const prices = pricesOfYear(listings, opened.id, wanted);
  const priced = listings.length > 0 || (await holdsPrices(services.db, province, opened.sample));
  const words = await wordsOnWine(services.db, opened, years, listings);
  const review = words.review ?? words.otherVintageReview;
  const likeness = await likenessOf(services, shelf, prices.own ?? prices.otherYear, review);
  return Object.assign(
    presentSummary(services, opened, presentPricing(prices, priced)),
    words,
    likeness,
    {
      familyKey: opened.familyKey,
      barcodes: barcodesOf(opened)
        .map(({ gtin }) => gtin)
        .sort(),
      vintages: years.map(({ uuid, vintageKey, score }) => ({
        id: uuid,
        ...vintageFactsOf(vintageKey),
        score,
      })),
      scannedSize: wanted.size ?? null,
      unsizedOthers: unsizedBeside(listings, prices.own).slice(0, MAX_UNSIZED).map(presentPrice),
      dayEndsAt: dayEndsAt(services, province),
      pairings: await pairingsFor(services, opened, opened.pairingsEdition),
    },
  );
}

export async function wineById(
  services: Services,
  uuid: string,
  province: Province,
  gtin?: string,
): Promise<Wine> {
  const { opened, years } = await familyOfWine(services.db, uuid);
  return presentWine(services, opened, await shelfOf(services, years, province, gtin));
}

/** One wine for each family that carries a 14-digit code, those with a price first. */
export async function winesByBarcode(
  services: Services,
  gtin: string,
  province: Province,
): Promise<Wine[]> {
  const rows = await yearsBehindBarcode(services.db, { gtin });
  const wines: Wine[] = [];
  for (const family of groupBy(rows, ({ familyId }) => familyId).values()) {
    const shelf = await shelfOf(services, family, province, gtin);
    const coded = family.map((year) =>
      Object.assign(year, { hasBarcode: barcodesOf(year).some((code) => code.gtin === gtin) }),
    );
    const opened = yearScanned(coded, shelf.listings, shelf.wanted);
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
  const listingsIn = await listingsForRows(services, wines, province);
  await giveWay();
  const holds = new Map<Flag, boolean>();
  const summaries = new Map<number, WineSummary>();
  for (const wine of wines) {
    const { listings, sizedPrices } = listingsIn(wine.familyId);
    if (listings.length === 0 && !holds.has(wine.sample))
      holds.set(wine.sample, await holdsPrices(services.db, province, wine.sample));
    const prices = pricesOfYear(listings, wine.id, { sizedPrices });
    const priced = listings.length > 0 || holds.get(wine.sample)!;
    summaries.set(wine.id, presentSummary(services, wine, presentPricing(prices, priced)));
  }
  return summaries;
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
