import { vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import { carriesBarcode, pickListing, type Wanted } from "@wrs/rules/price/pick";
import type { Likeness } from "@wrs/schemas/likeness";
import type { Province } from "@wrs/schemas/province";
import type { Wine } from "@wrs/schemas/wine";
import { sql } from "kysely";
import { familyTitle } from "@/catalogue/families";
import { listingsOfFamilies, presentPrice, type Listing } from "@/catalogue/listings";
import { LEADING_REVIEW_FIRST, type FamilyYear } from "@/catalogue/wine-rows";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";
import type { Services } from "@/services";

const MOST_SIMILAR = 3;
const MOST_PARTNERS = 20;

/** The families that may be the same wine as one, likeliest first. */
const selectPartners = precompile((db, { familyId }: { familyId: number }) => {
  const waiting = db.selectFrom("likelyPairs").where("apart", "=", sql.lit(0 as const));
  const partners = waiting
    .select(["otherId as partnerId", "confidence"])
    .where("familyId", "=", familyId)
    .unionAll(
      waiting.select(["familyId as partnerId", "confidence"]).where("otherId", "=", familyId),
    );
  return db
    .selectFrom(partners.as("partners"))
    .crossJoin("families")
    .whereRef("families.id", "=", "partnerId")
    .select(["id", "name", "producer"])
    .orderBy("confidence", "desc")
    .orderBy("id")
    .limit(sql.lit(MOST_PARTNERS));
});
type Partner = Awaited<ReturnType<typeof selectPartners>>[number];

const selectNewestReview = precompile((db, { familyId }: { familyId: number }) =>
  db
    .selectFrom("wines")
    .crossJoin("reviews")
    .whereRef("wineId", "=", "wines.id")
    .where("familyId", "=", familyId)
    .where("state", "=", sql.lit("published" as const))
    .select(["wines.uuid as wineId", "vintageKey", "score", "reviewer"])
    .orderBy("vintageKey", "desc")
    .orderBy(LEADING_REVIEW_FIRST)
    .limit(sql.lit(1)),
);

interface Shelf {
  years: FamilyYear[];
  province: Province;
  wanted: Wanted;
}

async function similarListings(
  services: Services,
  partners: Partner[],
  { province, wanted }: Shelf,
): Promise<Likeness["similarListings"]> {
  const ids = partners.map(({ id }) => id);
  const listingsIn = await listingsOfFamilies(services, ids, province);
  const similar = partners.flatMap((partner) => {
    const { listings, sizedPrices } = listingsIn(partner.id);
    const listing = pickListing(listings, { ...wanted, sizedPrices });
    if (!listing) return [];
    const wine = { wineId: listing.wineUuid, name: familyTitle(partner) };
    return { ...wine, ...vintageFactsOf(listing.vintageKey), price: presentPrice(listing) };
  });
  return similar.slice(0, MOST_SIMILAR);
}

async function similarReview(db: Db, partners: Partner[]): Promise<Likeness["similarReview"]> {
  for (const partner of partners) {
    const [found] = await selectNewestReview(db, { familyId: partner.id });
    if (!found) continue;
    const { vintageKey, ...review } = found;
    return { ...review, name: familyTitle(partner), ...vintageFactsOf(vintageKey) };
  }
  return null;
}

/** Makes a query only for a wine that lacks a price or a review. */
export async function likenessOf(
  services: Services,
  shelf: Shelf,
  listing: Listing | undefined,
  review: Wine["review"],
): Promise<Omit<Likeness, "reviewedAs">> {
  const { familyId, joined } = shelf.years[0]!;
  const partners = listing && review ? [] : await selectPartners(services.db, { familyId });
  return {
    priceJoined: Boolean(
      joined && listing?.listedAs && !carriesBarcode(listing, shelf.wanted.gtin),
    ),
    similarListings:
      partners[0] && !listing ? await similarListings(services, partners, shelf) : [],
    similarReview: review ? null : await similarReview(services.db, partners),
  };
}
