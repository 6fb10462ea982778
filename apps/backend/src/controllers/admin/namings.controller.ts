import type { TablePage, TableQuery } from "@wrs/schemas/admin/collection";
import type { Naming, PairSide } from "@wrs/schemas/admin/duplicates";
import type { Selectable, SelectQueryBuilder } from "kysely";
import { familyTitle, wineOf, yearsOf } from "@/catalogue/families";
import { splitFamily } from "@/catalogue/split";
import type { Db } from "@/database/open";
import type { Edit } from "@/database/transaction";
import type { Tables } from "@/schema/tables";
import { presentSightings, sidesOf, sightingsOf, type SightingRow } from "./sightings";
import { readPage } from "./tables";

type NamingRow = Selectable<Tables["namings"]> & {
  retailer: string | null;
  reports: number | null;
};

function selectNamings(db: Db): SelectQueryBuilder<Tables, "namings", NamingRow> {
  return db
    .selectFrom("namings")
    .selectAll()
    .select(({ selectFrom }) => [
      selectFrom("retailers")
        .select("retailers.name")
        .whereRef("retailers.id", "=", "source")
        .as("retailer"),
      selectFrom("namingReports")
        .select("reports")
        .whereRef("namingId", "=", "namings.id")
        .as("reports"),
    ]);
}

function presentNaming(naming: NamingRow, sightings: SightingRow[]): Naming {
  const { id, style, grape, region, country } = naming;
  const title = familyTitle(naming);
  const own = sightings.filter(({ namingId }) => namingId === id);
  const reviewed = own.some(({ score }) => score !== null);
  return {
    id,
    source: naming.retailer ?? (reviewed ? "Reviews" : "Editors"),
    title,
    detail: [style, grape, region, country].filter(Boolean).join(" · "),
    reports: naming.reports ?? 0,
    ...presentSightings(own, title),
  };
}

export async function familyNamings(db: Db, uuid: string): Promise<Naming[]> {
  const { familyId } = await wineOf(db, uuid);
  const namings = await selectNamings(db).where("familyId", "=", familyId).orderBy("id").execute();
  const sightings = await sightingsOf(db, [familyId]);
  return namings.map((naming) => presentNaming(naming, sightings));
}

export async function splitOut(edit: Edit, uuid: string, namingIds: number[]): Promise<string> {
  const familyId = await splitFamily(edit, (await wineOf(edit.trx, uuid)).familyId, namingIds);
  return (await yearsOf(edit.trx, [familyId]))[0]!.uuid;
}

/** Each reported naming, beside the rest of its family. */
export function reportedJoins(
  db: Db,
  query: TableQuery,
): Promise<TablePage<Naming & { wine: PairSide }>> {
  const reported = selectNamings(db)
    .where("id", "in", db.selectFrom("namingReports").select("namingId"))
    .orderBy("reports", "desc")
    .orderBy("id");
  return readPage(reported, query, async (namings) => {
    const familyIds = namings.map(({ familyId }) => familyId);
    const sightings = await sightingsOf(db, familyIds);
    const sides = await sidesOf(db, familyIds, []);
    return namings.flatMap((naming) => {
      const side = sides.get(naming.familyId);
      if (!side) return [];
      const rest = sightings.filter(
        ({ familyId, namingId }) => familyId === naming.familyId && namingId !== naming.id,
      );
      const wine = { ...side, ...presentSightings(rest, side.title) };
      return { ...presentNaming(naming, sightings), wine };
    });
  });
}

export async function dismissReports(db: Db, namingId: number): Promise<void> {
  await db.deleteFrom("namingReports").where("namingId", "=", namingId).execute();
}
