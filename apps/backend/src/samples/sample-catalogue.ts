import { addDays } from "@wrs/rules/days";
import { STANDARD_ML } from "@wrs/rules/price/size";
import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import { PROVINCES } from "@wrs/schemas/province";
import type { Insertable } from "kysely";
import { v7 } from "uuid";
import { addBarcode, ensureWine, type EnsuredWine } from "@/catalogue/add-wines";
import { insertRetailer, type RetailerSeed } from "@/catalogue/retailers";
import { reviewAnalysisColumns } from "@/catalogue/reviews";
import { addRows } from "@/catalogue/writes";
import type { Db } from "@/database/open";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { localDay } from "@/utils/local-time";
import { sampleGtin } from "./sample-bottles";
import type { SampleFamily, SampleYear } from "./sample-family";
import { SHELF_FAMILIES } from "./sample-shelf";
import { sampleHistory, sampleShop, sampleTerms } from "./sample-shops";
import { SHOWCASE_FAMILIES } from "./sample-showcase";

/** Tells the invented reviews from any that an operator adds to a sample wine. */
export const SAMPLE_RIGHTS = "Invented for the sample catalogue";
const STANDARD_BOTTLE = { sizeMl: STANDARD_ML, pack: 1 };

interface Loading {
  trx: Db;
  now: Date;
  today: string;
  shopId: (shop: RetailerSeed) => Promise<number>;
}

async function addReviews(
  { trx, today }: Loading,
  family: SampleFamily,
  year: SampleYear,
  wine: EnsuredWine,
): Promise<void> {
  const rows = family.reviews
    .filter((review) => review.year === year)
    .map(({ score, text, editorSummary }, place) => ({
      uuid: v7(),
      wineId: wine.id,
      score,
      text,
      editorSummary,
      reviewer: `Sample Reviewer ${"ABC"[(family.code + place + 2) % 3]}`,
      rights: SAMPLE_RIGHTS,
      state: "published" as const,
      publishedAt: addDays(today, -20 - family.code * 3 - place * 40),
      ...reviewAnalysisColumns(text),
    }));
  await addRows(trx, "reviews", rows);
}

async function addListings(
  { trx, today, shopId }: Loading,
  family: SampleFamily,
  year: SampleYear,
  wine: EnsuredWine,
): Promise<void> {
  const rows: Insertable<Tables["listings"]>[] = [];
  for (const [place, listing] of family.listings.entries()) {
    const size = listing.size ?? STANDARD_BOTTLE;
    const gtin = sampleGtin(family.code, listing.size ? place : 0);
    await addBarcode(trx, wine, { gtin, ...size });
    if (listing.year !== year) continue;
    for (const province of listing.in ?? PROVINCES) {
      rows.push({
        retailerId: await shopId(sampleShop(province, listing.atCornerShop)),
        sku: `${wine.id}-${place}`,
        wineId: wine.id,
        gtin,
        ...size,
        ...sampleTerms(listing, province, today),
      });
    }
  }
  if (rows.length === 0) return;
  const added = await addRows(trx, "listings", rows);
  await trx.insertInto("priceHistory").values(added.flatMap(sampleHistory)).execute();
}

async function addFamily(loading: Loading, family: SampleFamily): Promise<void> {
  for (const year of new Set([...family.listings, ...family.reviews].map((each) => each.year))) {
    const vintage = { vintage: year === "NV" ? null : year, nonVintage: year === "NV" };
    const wine = await ensureWine(loading.trx, { ...family, ...vintage, sample: 1 }, loading.now);
    await addReviews(loading, family, year, wine);
    await addListings(loading, family, year, wine);
  }
}

export async function loadSampleCatalogue({ db, now }: Services): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const shopIds = new Map<string, number>();
    const loading: Loading = {
      trx,
      now: now(),
      today: localDay(now(), PROVINCE_FACTS.BC.timeZone),
      async shopId(shop) {
        const id = shopIds.get(shop.slug) ?? (await insertRetailer(trx, shop)).id;
        shopIds.set(shop.slug, id);
        return id;
      },
    };
    for (const family of [...SHOWCASE_FAMILIES, ...SHELF_FAMILIES])
      await addFamily(loading, family);
  });
}
