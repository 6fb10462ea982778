import { describeVintage, vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import type { FamilyQuery, Named } from "@wrs/schemas/admin/collection";
import { sql } from "kysely";
import { familyTitle, recordsOf, wineOf, yearsOf } from "@/catalogue/families";
import type { WineRecord } from "@/catalogue/wine-rows";
import { familyIdsMatching } from "@/controllers/wines/search.controller";
import type { Db } from "@/database/open";
import type { Services } from "@/services";

const MOST_WINES_MATCHED = 2000;
const MOST_CHOICES = 40;

/** Sorts the rows of a table with a `wineId` by the wine's name and year. */
export const BY_WINE = [
  sql`(select "familyKey" from wines join families on families.id = "familyId" where wines.id = "wineId")`,
  sql`(select "vintageKey" from wines where wines.id = "wineId")`,
];

export function yearOf({ vintageKey }: { vintageKey: number }): string {
  return describeVintage(vintageFactsOf(vintageKey));
}

export function nameWine(wine: WineRecord): Named {
  const detail = [yearOf(wine), wine.style, ...(wine.sample ? ["Sample"] : [])];
  return { id: wine.uuid, title: familyTitle(wine), detail: detail.join(" · ") };
}

/** Puts each row's wine, by name, in place of its integer id. */
export async function withWines<Row extends { wineId: number }>(
  db: Db,
  rows: Row[],
): Promise<(Omit<Row, "wineId"> & { wine: Named })[]> {
  const wineIds = rows.map(({ wineId }) => wineId);
  const named = new Map((await recordsOf(db, wineIds)).map((wine) => [wine.id, nameWine(wine)]));
  return rows.flatMap(({ wineId, ...row }) => {
    const wine = named.get(wineId);
    return wine ? [{ ...row, wine }] : [];
  });
}

/** The families that a table is narrowed to; undefined when it shows all. */
export async function familiesWanted(
  services: Services,
  { q, wineId }: FamilyQuery,
): Promise<number[] | undefined> {
  if (wineId) return [(await wineOf(services.db, wineId)).familyId];
  return q ? familyIdsMatching(services, q, MOST_WINES_MATCHED) : undefined;
}

/** The closest families' years, with the year that was typed first in each. */
export async function wineChoices(services: Services, q = ""): Promise<Named[]> {
  const year = Number(/\b(19|20)\d\d\b/.exec(q)?.[0]);
  const familyIds = q ? await familyIdsMatching(services, q, MOST_CHOICES, "closest") : [];
  const wines = await yearsOf(services.db, familyIds);
  const rank = ({ familyId, vintageKey }: WineRecord): number =>
    2 * familyIds.indexOf(familyId) - Number(vintageKey === year);
  return wines
    .sort((a, b) => rank(a) - rank(b))
    .slice(0, MOST_CHOICES)
    .map(nameWine);
}
