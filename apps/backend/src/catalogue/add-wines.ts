import { familyKeyOf, type FamilyIdentity } from "@wrs/rules/catalogue/family-key";
import { vintageKeyOf, type VintageFacts } from "@wrs/rules/catalogue/vintage";
import { v7 } from "uuid";
import type { Db } from "@/database/open";
import type { Flag } from "@/schema/columns";
import { markFamiliesStale } from "./stale";

export interface WineFacts extends FamilyIdentity, VintageFacts {
  region?: string;
  country?: string;
  grape?: string | null;
  sample?: Flag;
}

export interface EnsuredWine {
  id: number;
  uuid: string;
  familyId: number;
  created: boolean;
}

/** Finds or adds one year of a family, and marks the family stale if it adds one. */
export async function ensureVintage(
  trx: Db,
  familyId: number,
  year: VintageFacts,
  now: Date,
): Promise<EnsuredWine> {
  const vintageKey = vintageKeyOf(year);
  const uuid = v7();
  const wine = await trx
    .insertInto("wines")
    .values({ uuid, familyId, vintageKey, createdAt: now.toISOString() })
    // Updating nothing is how both engines return the row that is already there.
    .onConflict((conflict) =>
      conflict.columns(["familyId", "vintageKey"]).doUpdateSet({ familyId }),
    )
    .returning(["id", "uuid"])
    .executeTakeFirstOrThrow();
  const created = wine.uuid === uuid;
  if (created) await markFamiliesStale(trx, [familyId]);
  return { ...wine, familyId, created };
}

/** Finds or adds a wine by producer, name, style and year. A family that exists is left as it is. */
export async function ensureWine(trx: Db, facts: WineFacts, now: Date): Promise<EnsuredWine> {
  const { name, producer, style, region = "", country = "", grape = null, sample = 0 } = facts;
  const familyKey = familyKeyOf(facts);
  const renamed = await trx
    .selectFrom("formerFamilyKeys")
    .select("familyId")
    .where("familyKey", "=", familyKey)
    .executeTakeFirst();
  if (renamed) return ensureVintage(trx, renamed.familyId, facts, now);
  const family = await trx
    .insertInto("families")
    .values({ familyKey, name, producer, style, region, country, grape, sample })
    .onConflict((conflict) => conflict.column("familyKey").doUpdateSet({ familyKey }))
    .returning("id")
    .executeTakeFirstOrThrow();
  return ensureVintage(trx, family.id, facts, now);
}

/** Links a 14-digit code to a wine and marks its family stale. A link that exists keeps its size. */
export async function addBarcode(
  trx: Db,
  wine: Pick<EnsuredWine, "id" | "familyId">,
  { gtin, sizeMl = null, pack = 1 }: { gtin: string; sizeMl?: number | null; pack?: number },
): Promise<void> {
  await trx
    .insertInto("barcodes")
    .values({ gtin, wineId: wine.id, sizeMl, pack })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await markFamiliesStale(trx, [wine.familyId]);
}
