import { normaliseCode } from "@wrs/rules/barcode/normalise";
import { describeVintage, vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import type { FamilyQuery, Named } from "@wrs/schemas/admin/collection";
import { carriersOf } from "@/catalogue/barcodes";
import { familyTitle, recordsOf, wineOf, yearsOf } from "@/catalogue/families";
import type { WineRecord } from "@/catalogue/wine-rows";
import { familyIdsMatching } from "@/controllers/wines/search.controller";
import type { Db } from "@/database/open";
import type { Services } from "@/services";

const MOST_WINES_MATCHED = 2000;
const MOST_CHOICES = 40;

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
  mostWines = MOST_WINES_MATCHED,
): Promise<number[] | undefined> {
  if (wineId) return [(await wineOf(services.db, wineId)).familyId];
  if (!q) return undefined;
  const code = normaliseCode(q);
  if (!code.ok) return familyIdsMatching(services, q, mostWines);
  return (await carriersOf(services.db, code.gtin)).map(({ familyId }) => familyId);
}

export async function wineChoices(services: Services, q = ""): Promise<Named[]> {
  const year = /\b(19|20)\d\d$/.exec(q)?.[0];
  const name = year && q !== year ? q.slice(0, -year.length) : q;
  const familyIds = (await familiesWanted(services, { q: name }, MOST_CHOICES)) ?? [];
  const wines = await yearsOf(services.db, familyIds);
  const rank = ({ familyId, vintageKey }: WineRecord): number =>
    familyIds.indexOf(familyId) - (vintageKey === Number(year) ? MOST_CHOICES : 0);
  return wines
    .sort((a, b) => rank(a) - rank(b))
    .slice(0, MOST_CHOICES)
    .map(nameWine);
}
