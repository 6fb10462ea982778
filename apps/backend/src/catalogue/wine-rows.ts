import { vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import { carriesBarcode, type Candidate } from "@wrs/rules/price/pick";
import type { Packaging } from "@wrs/rules/price/size";
import type { Pricing, WineSummary } from "@wrs/schemas/wine";
import { sql, type Selectable, type SelectQueryBuilder } from "kysely";
import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";
import { signedPhotoPath } from "@/outside/photos";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { foundOr404 } from "@/utils/problem";
import { PAIRINGS_EDITION } from "./pairings";

/** The newest published review that a shopper can read leads. */
export const LEADING_REVIEW_FIRST = sql`"reviews"."readable" desc, "reviews"."publishedAt" desc nulls last, "reviews"."id" desc`;
/** The score of the row of `wines` in the enclosing query. */
const LEADING_SCORE = sql<number | null>`(
  select "score" from "reviews" where "reviews"."wineId" = "wines"."id" and "state" = 'published'
  order by ${LEADING_REVIEW_FIRST} limit 1)`;
const MAX_FAMILIES_PER_BARCODE = 20;

const JOINED = sql<
  1 | null
>`(select 1 from namings where "familyId" = families.id limit 1 offset 1)`;

export type WineRecord = Pick<
  Selectable<Tables["wines"]>,
  "id" | "uuid" | "familyId" | "vintageKey" | "labelImageKey"
> &
  Omit<Selectable<Tables["families"]>, "id" | "version" | "namedByEditor"> & {
    score: number | null;
  };

/** One year of a family. `barcodesOf` reads its `codes`. */
export interface FamilyYear extends WineRecord {
  codes: string | null;
  /** The family has several namings. */
  joined: 1 | null;
  pairingsEdition: string;
}

export function barcodesOf({ codes }: FamilyYear): ({ gtin: string } & Packaging)[] {
  return (codes?.split(",") ?? []).map((code) => {
    const [gtin = "", sizeMl, pack] = code.split(" ");
    return { gtin, sizeMl: Number(sizeMl) || null, pack: Number(pack) };
  });
}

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
    .select(JOINED.as("joined"))
    .select((eb) =>
      eb
        .selectFrom("barcodes")
        .select(
          sql<string>`string_agg(gtin || ' ' || coalesce("sizeMl", 0) || ' ' || pack, ',')`.as(
            "codes",
          ),
        )
        .whereRef("barcodes.wineId", "=", "wines.id")
        .as("codes"),
    );
}

export const wineRecords = precompile((db, { wineIds }: { wineIds: string }) =>
  selectWines(db).where(isAmong(db, "wines.id", wineIds)),
);

/** Every year of the family that a wine belongs to. */
const yearsBesideWine = precompile((db, { wineId }: { wineId: number }) =>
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

/** A wine by its public id, and every year of its family. */
export async function familyOfWine(
  db: Db,
  uuid: string,
): Promise<{ opened: FamilyYear; years: FamilyYear[] }> {
  const wineId = await wineIdOf(db, uuid);
  const years = await yearsBesideWine(db, { wineId });
  return {
    opened: foundOr404(
      years.find(({ id }) => id === wineId),
      "wine",
    ),
    years,
  };
}

/** The size that a barcode stands for: what the province lists under it, or else what any year's source said. */
export function scannedSizeOf(
  years: FamilyYear[],
  listings: Candidate[],
  gtin: string | undefined,
): Packaging | null {
  const bottle = [
    ...listings.filter((listing) => carriesBarcode(listing, gtin)),
    ...years.flatMap(barcodesOf).filter((code) => code.gtin === gtin),
  ].find(({ sizeMl }) => sizeMl !== null);
  return bottle ? { sizeMl: bottle.sizeMl, pack: bottle.pack } : null;
}

export function presentSummary(
  services: Services,
  wine: WineRecord,
  pricing: Pricing,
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
    price: pricing.price,
    otherVintagePrice: pricing.otherVintagePrice,
    otherSale: pricing.otherSale,
    provinceHasPrices: pricing.provinceHasPrices,
  };
}
