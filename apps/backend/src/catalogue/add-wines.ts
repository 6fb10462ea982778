import { familyKeyOf, namingKeyOf, type FamilyIdentity } from "@wrs/rules/catalogue/family-key";
import { vintageKeyOf, type VintageFacts } from "@wrs/rules/catalogue/vintage";
import { v7 } from "uuid";
import type { Db } from "@/database/open";
import type { Flag } from "@/schema/columns";
import { nameByHand } from "./namings";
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

/** The family that has this producer, name and style, or had them, or that some list calls so. */
export async function familyNamed(db: Db, identity: FamilyIdentity): Promise<number | undefined> {
  const key = familyKeyOf(identity);
  const namingKey = namingKeyOf({ country: "", region: "", grape: null, ...identity });
  const found = await db
    .selectFrom("families")
    .select("id")
    .where("familyKey", "=", key)
    .unionAll(
      db.selectFrom("formerFamilyKeys").select("familyId as id").where("familyKey", "=", key),
    )
    .unionAll(db.selectFrom("namings").select("familyId as id").where("namingKey", "=", namingKey))
    .executeTakeFirst();
  return found?.id;
}

/** Finds or adds a wine by producer, name, style and year. A family that exists is left as it is. */
export async function ensureWine(trx: Db, facts: WineFacts, now: Date): Promise<EnsuredWine> {
  const { name, producer, style, region = "", country = "", grape = null, sample = 0 } = facts;
  const familyKey = familyKeyOf(facts);
  const knownId = await familyNamed(trx, facts);
  if (knownId) return ensureVintage(trx, knownId, facts, now);
  const shown = { name, producer, style, region, country, grape };
  const family = await trx
    .insertInto("families")
    .values({ ...shown, familyKey, sample, namedByEditor: 1 })
    .onConflict((conflict) => conflict.column("familyKey").doUpdateSet({ familyKey }))
    .returning("id")
    .executeTakeFirstOrThrow();
  if (!sample) await nameByHand(trx, family.id, shown);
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
