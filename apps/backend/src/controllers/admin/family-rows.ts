import { groupBy } from "@wrs/rules/group-by";
import type { FamilyRow, FamilySheet } from "@wrs/schemas/admin/wines";
import { carriersOf } from "@/catalogue/barcodes";
import { familyTitle, wineOf, yearsOf } from "@/catalogue/families";
import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";
import { signedPhotoPath } from "@/outside/photos";
import type { Services } from "@/services";
import { foundOr404 } from "@/utils/problem";
import { nameWine, yearOf } from "./wine-lookup";

export async function familyRows(db: Db, familyIds: number[]): Promise<Map<number, FamilyRow>> {
  const families = await db
    .selectFrom("families")
    .selectAll()
    .where(isAmong(db, "id", JSON.stringify(familyIds)))
    .execute();
  const winesOf = groupBy(await yearsOf(db, familyIds), ({ familyId }) => familyId);
  const rows = new Map<number, FamilyRow>();
  for (const { id, familyKey, sample, ...family } of families) {
    const wines = winesOf.get(id) ?? [];
    // The first wine added stands for the family, as later ones would change its id.
    const [first] = wines.toSorted((a, b) => a.id - b.id);
    const shown = { title: familyTitle(family), sample: sample === 1, years: wines.map(yearOf) };
    if (first) rows.set(id, { ...family, ...shown, id: first.uuid });
  }
  return rows;
}

export async function familySheet(services: Services, uuid: string): Promise<FamilySheet> {
  const { db } = services;
  const { familyId } = await wineOf(db, uuid);
  const family = foundOr404((await familyRows(db, [familyId])).get(familyId), "wine");
  const sheet: FamilySheet = { ...family, vintages: [], barcodes: [], labels: [] };

  for (const record of await yearsOf(db, [familyId])) {
    const [wine, year] = [nameWine(record), yearOf(record)];
    sheet.vintages.push({ ...wine, year, score: record.score });
    const links = db.selectFrom("barcodes").select(["gtin", "sizeMl", "pack"]);
    for (const link of await links.where("wineId", "=", record.id).execute()) {
      const others = (await carriersOf(db, link.gtin)).filter((one) => one.familyId !== familyId);
      sheet.barcodes.push({ ...link, wine, year, alsoOn: others.map(nameWine) });
    }
    const labels = db.selectFrom("labels").select(["uuid as id", "photoKey"]).orderBy("labels.id");
    for (const { id, photoKey } of await labels.where("wineId", "=", record.id).execute())
      sheet.labels.push({ id, year, url: signedPhotoPath(services, photoKey, "label") });
  }
  return sheet;
}
