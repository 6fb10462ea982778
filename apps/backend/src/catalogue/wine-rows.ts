import { vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import type { Price } from "@wrs/schemas/price";
import type { WineSummary } from "@wrs/schemas/wine";
import { sql, type Selectable, type SelectQueryBuilder } from "kysely";
import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";
import { signedPhotoPath } from "@/outside/photos";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { foundOr404 } from "@/utils/problem";
import { PAIRINGS_EDITION } from "./pairings";

/** The newest published review leads. */
export const LEADING_REVIEW_FIRST = sql`"reviews"."publishedAt" desc nulls last, "reviews"."id" desc`;
/** The score of the row of `wines` in the enclosing query. */
const LEADING_SCORE = sql<number | null>`(
  select "score" from "reviews" where "reviews"."wineId" = "wines"."id" and "state" = 'published'
  order by ${LEADING_REVIEW_FIRST} limit 1)`;
const MAX_FAMILIES_PER_BARCODE = 20;

export type WineRecord = Pick<
  Selectable<Tables["wines"]>,
  "id" | "uuid" | "familyId" | "vintageKey" | "labelImageKey"
> &
  Omit<Selectable<Tables["families"]>, "id" | "version" | "namedByEditor"> & {
    score: number | null;
  };

/** One year of a family, with its barcodes joined by commas. */
export type FamilyYear = WineRecord & { gtins: string | null; pairingsEdition: string };

type WineQuery<Row> = SelectQueryBuilder<Tables, "wines" | "families", Row>;

export function selectWines(db: Db): WineQuery<WineRecord> {
  return db
    .selectFrom("wines")
    .innerJoin("families", "families.id", "wines.familyId")
    .select(["wines.id", "uuid", "familyId", "vintageKey", "labelImageKey"])
    .select(["familyKey", "name", "producer", "style", "region", "country", "grape", "sample"])
    .select(LEADING_SCORE.as("score"));
}

function selectYears(db: Db): WineQuery<FamilyYear> {
  return selectWines(db)
    .select(PAIRINGS_EDITION)
    .select((eb) =>
      eb
        .selectFrom("barcodes")
        .select(sql<string>`string_agg(gtin, ',')`.as("gtins"))
        .whereRef("barcodes.wineId", "=", "wines.id")
        .as("gtins"),
    );
}

export const wineRecords = precompile((db, { wineIds }: { wineIds: string }) =>
  selectWines(db).where(isAmong(db, "wines.id", wineIds)),
);

/** Every year of the family that a wine belongs to. */
export const yearsBesideWine = precompile((db, { wineId }: { wineId: number }) =>
  selectYears(db).where(
    "familyId",
    "=",
    db.selectFrom("wines").select("familyId").where("id", "=", wineId),
  ),
);

/** Every year of the families that carry a barcode. */
export const yearsBehindBarcode = precompile((db, { gtin }: { gtin: string }) =>
  selectYears(db).where(
    "familyId",
    "in",
    db
      .selectFrom("barcodes")
      .innerJoin("wines", "wines.id", "barcodes.wineId")
      .select("familyId")
      .distinct()
      .where("gtin", "=", gtin)
      .limit(sql.lit(MAX_FAMILIES_PER_BARCODE)),
  ),
);

const selectWineId = precompile((db, { uuid }: { uuid: string }) =>
  db
    .selectFrom("wines")
    .select("id")
    .where("uuid", "=", uuid)
    .unionAll(db.selectFrom("formerWineIds").select("wineId as id").where("uuid", "=", uuid)),
);

/** The integer id behind a public one, following merges. Refuses with a 404 when there is none. */
export async function wineIdOf(db: Db, uuid: string): Promise<number> {
  return foundOr404((await selectWineId(db, { uuid }))[0], "wine").id;
}

export function presentSummary(
  services: Services,
  wine: WineRecord,
  price: Price | null,
): WineSummary {
  const { vintage, nonVintage } = vintageFactsOf(wine.vintageKey);
  return {
    id: wine.uuid,
    name: wine.name,
    producer: wine.producer,
    vintage,
    nonVintage,
    style: wine.style,
    region: wine.region,
    country: wine.country,
    grape: wine.grape,
    labelImageUrl: wine.labelImageKey && signedPhotoPath(services, wine.labelImageKey, "label"),
    sample: wine.sample === 1,
    score: wine.score,
    price,
  };
}
