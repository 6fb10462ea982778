import type { PairSide, Sighting } from "@wrs/schemas/admin/duplicates";
import { sql } from "kysely";
import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";
import { familyRows } from "./family-rows";
import { yearOf } from "./wine-lookup";

const MOST_SHOWN = 3;

export type SightingRow = Omit<Sighting, "year" | "name"> & {
  familyId: number;
  namingId: number | null;
  vintageKey: number;
  name: string | null;
};

/** The families' listings, current ones first, and then their reviews. */
export async function sightingsOf(db: Db, familyIds: number[]): Promise<SightingRow[]> {
  const wines = db
    .selectFrom("wines")
    .select(["familyId", "vintageKey"])
    .where(isAmong(db, "familyId", JSON.stringify(familyIds)));
  const listings = await wines
    .crossJoin("listings")
    .crossJoin("retailers")
    .whereRef("wineId", "=", "wines.id")
    .whereRef("retailers.id", "=", "retailerId")
    .select(["namingId", "retailers.name as source", "listedAs as name", "sku", "priceCents"])
    .select(["sizeMl", "pack", sql<null>`null`.as("score")])
    .orderBy(sql`"delistedOn" is not null`)
    .orderBy("listings.id")
    .execute();
  const reviews = await wines
    .crossJoin("reviews")
    .whereRef("wineId", "=", "wines.id")
    .select(["namingId", "reviewer as source", "listedAs as name", "score"])
    .orderBy("vintageKey", "desc")
    .execute();
  const unpriced = { sku: null, priceCents: null, sizeMl: null, pack: 1 };
  return [...listings, ...reviews.map((review) => ({ ...review, ...unpriced }))];
}

/** A few of the rows, with one of each source before any source's second. */
export function presentSightings(
  rows: SightingRow[],
  title: string,
): Pick<PairSide, "sightings" | "moreSightings"> {
  const firsts = rows.filter((row) => row === rows.find(({ source }) => source === row.source));
  const shown = [...new Set([...firsts, ...rows])].slice(0, MOST_SHOWN);
  return {
    sightings: shown.map(({ familyId, namingId, vintageKey, name, ...row }) => ({
      ...row,
      name: name ?? title,
      year: yearOf({ vintageKey }),
    })),
    moreSightings: rows.length - shown.length,
  };
}

/** Each family with those of the rows that are its own. */
export async function sidesOf(
  db: Db,
  familyIds: number[],
  rows: SightingRow[],
): Promise<Map<number, PairSide>> {
  const sides = new Map<number, PairSide>();
  for (const [id, family] of await familyRows(db, familyIds)) {
    const own = rows.filter(({ familyId }) => familyId === id);
    sides.set(id, { ...family, ...presentSightings(own, family.title) });
  }
  return sides;
}
