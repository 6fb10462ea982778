import { nearestVintage } from "@wrs/rules/catalogue/vintage";
import { interpretReview, readReview, termsOf } from "@wrs/rules/plain-words/analyse";
import { guideFor, isDryStyle } from "@wrs/rules/plain-words/guide";
import { retailerSweetnessOf } from "@wrs/rules/plain-words/sweetness";
import type { RetailerNote, RetailerSweetness } from "@wrs/schemas/review";
import type { Wine } from "@wrs/schemas/wine";
import { sql } from "kysely";
import { LRUCache } from "lru-cache";
import type { Listing } from "@/catalogue/listings";
import { presentReview } from "@/catalogue/reviews";
import { LEADING_REVIEW_FIRST, type FamilyYear } from "@/catalogue/wine-rows";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";

const MAX_REVIEWS = 10;
const MAX_NOTES = 3;

type Words = Pick<
  Wine,
  | "review"
  | "reviewedAs"
  | "otherReviews"
  | "otherVintageReview"
  | "retailerNote"
  | "retailerSweetness"
  | "guide"
>;

const selectReviews = precompile((db, { wineId }: { wineId: number }) =>
  db
    .selectFrom("reviews")
    .select(["uuid", "score", "scoreAsWritten", "text", "reviewer", "publishedAt"])
    .select(["editorSummary", "analysis", "rulesVersion"])
    .select(
      sql<string | null>`coalesce("listedAs", (select name from namings where id = "namingId"))`.as(
        "reviewedAs",
      ),
    )
    .where("wineId", "=", wineId)
    .where("state", "=", sql.lit("published" as const))
    .orderBy(LEADING_REVIEW_FIRST)
    // SQLite prepares a statement anew each time its limit is bound.
    .limit(sql.lit(MAX_REVIEWS)),
);

/** What any province's retailer says of any year. */
const selectDescribed = precompile((db, { familyId }: { familyId: number }) =>
  db
    .selectFrom("wines")
    .crossJoin("listings")
    .crossJoin("retailers")
    .select(["wineId", "note", "sugarGl", "sweetnessCode", "seenOn", "retailers.name as retailer"])
    .whereRef("listings.wineId", "=", "wines.id")
    .whereRef("retailers.id", "=", "listings.retailerId")
    .where("familyId", "=", familyId)
    .where("note", "is not", null),
);

const noteFindings = new LRUCache<string, ReturnType<typeof readReview>>({
  max: 2000,
  memoMethod: (note) => readReview(note),
});

function presentNote(
  { retailer, note }: { retailer: string; note: string | null },
  wine: FamilyYear,
  sweetness: RetailerSweetness | null,
): RetailerNote {
  const text = note!;
  const found = noteFindings.memo(text);
  const plain = interpretReview(found, {
    byRetailer: true,
    style: wine.style,
    retailerSweetness: sweetness?.level,
    isDryStyle: () => isDryStyle(wine),
  });
  return { retailer, text, terms: termsOf(found, text), plain: { ...plain, automatic: true } };
}

function sweetnessAmong(
  listings: Parameters<typeof retailerSweetnessOf>[0][],
): RetailerSweetness | null {
  for (const listing of listings) {
    const sweetness = retailerSweetnessOf(listing);
    if (sweetness) return sweetness;
  }
  return null;
}

async function withoutCritic(
  db: Db,
  wine: FamilyYear,
  local: RetailerSweetness | null,
): Promise<Words> {
  const described = (await selectDescribed(db, { familyId: wine.familyId }))
    .sort(
      (a, b) =>
        Number(b.wineId === wine.id) - Number(a.wineId === wine.id) ||
        b.seenOn.localeCompare(a.seenOn),
    )
    .slice(0, MAX_NOTES);
  const retailerSweetness = local ?? sweetnessAmong(described);
  const notes = described.map((listing) => presentNote(listing, wine, retailerSweetness));
  return {
    review: null,
    reviewedAs: null,
    otherReviews: [],
    otherVintageReview: null,
    retailerNote: notes.find(({ plain }) => plain.summary) ?? notes[0] ?? null,
    retailerSweetness,
    guide: guideFor(wine, retailerSweetness),
  };
}

/** A review that names no year may be of any, so it is no bottle's own. */
export function hasOwnScore({ score, vintageKey }: FamilyYear): boolean {
  return score !== null && vintageKey !== 0;
}

/** The year whose review a wine's page shows. */
export function yearReviewed(opened: FamilyYear, years: FamilyYear[]): FamilyYear | undefined {
  if (hasOwnScore(opened)) return opened;
  return nearestVintage(
    opened.vintageKey,
    years.filter(({ score }) => score !== null),
  );
}

/** What has been written of a wine: its own reviews, or another year's, or its retailer's note and a guide. */
export async function wordsOnWine(
  db: Db,
  opened: FamilyYear,
  years: FamilyYear[],
  listings: Listing[],
): Promise<Words> {
  const retailerSweetness =
    sweetnessAmong(listings.filter(({ wineId }) => wineId === opened.id)) ??
    sweetnessAmong(listings);
  const own = hasOwnScore(opened);
  const reviewed = yearReviewed(opened, years);
  const rows = reviewed ? await selectReviews(db, { wineId: reviewed.id }) : [];
  const [leading, ...otherReviews] = rows
    .slice(0, reviewed === opened ? MAX_REVIEWS : 1)
    .map((row) => presentReview(row, reviewed!, retailerSweetness));
  if (!leading) return withoutCritic(db, opened, retailerSweetness);
  return {
    review: own ? leading : null,
    reviewedAs: opened.joined && rows[0]!.reviewedAs,
    otherReviews,
    otherVintageReview: own ? null : leading,
    retailerNote: null,
    retailerSweetness,
    guide: null,
  };
}
