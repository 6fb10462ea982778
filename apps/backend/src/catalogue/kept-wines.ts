import { vintageFactsOf } from "@wrs/rules/catalogue/vintage";
import type { KeptWine } from "@wrs/schemas/synced";
import type { Selectable } from "kysely";
import type { Db } from "@/database/open";
import type { KeptWineColumns } from "@/schema/cellar";
import { foundOr404, Problem } from "@/utils/problem";
import { wineIdOf, wineRecords } from "./wine-rows";

export type KeptWineRow = Selectable<KeptWineColumns>;

export async function keptWinesById(
  db: Db,
  ids: (number | null)[],
): Promise<Map<number, KeptWine>> {
  const wines = await wineRecords(db, { wineIds: JSON.stringify(ids.filter(Boolean)) });
  return new Map(
    wines.map(({ id, uuid, vintageKey, familyId, familyKey, labelImageKey, sample, ...facts }) => [
      id,
      { id: uuid, ...facts, ...vintageFactsOf(vintageKey), sample: sample === 1 },
    ]),
  );
}

/** The catalogue's wine where it still has one, or else the row's own copy. */
export function presentKeptWine(row: KeptWineRow, current: Map<number, KeptWine>): KeptWine {
  const wine = row.wineId === null ? undefined : current.get(row.wineId);
  return wine ?? { ...(JSON.parse(row.keptWine) as KeptWine), removed: true };
}

export function wineIdIfAny(db: Db, uuid: string): Promise<number | null> {
  return wineIdOf(db, uuid).catch((error: unknown) => {
    if (error instanceof Problem) return null;
    throw error;
  });
}

/** Follows merges. The phone's copy stands in for a wine that was removed while its edit was queued. */
export async function wineToKeep(
  db: Db,
  uuid: string,
  phonesCopy: KeptWine | undefined,
): Promise<{ uuid: string; columns: KeptWineRow }> {
  const wineId = await wineIdIfAny(db, uuid);
  const [current] = (await keptWinesById(db, [wineId])).values();
  const wine = foundOr404(current ?? (phonesCopy && { ...phonesCopy, id: uuid }), "wine");
  return { uuid: wine.id, columns: { wineId, keptWine: JSON.stringify(wine) } };
}
