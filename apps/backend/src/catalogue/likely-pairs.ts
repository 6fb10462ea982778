import { sql, type RawBuilder, type Selectable } from "kysely";
import type { Db } from "@/database/open";
import type { Tables } from "@/schema/tables";

export type LikelyPair = Selectable<Tables["likelyPairs"]>;
export type PairKey = Pick<LikelyPair, "familyId" | "otherId">;

export function pairKeyOf(one: number, other: number): PairKey {
  return { familyId: Math.min(one, other), otherId: Math.max(one, other) };
}

export function pairOf(db: Db, key: PairKey): Promise<LikelyPair | undefined> {
  return db
    .selectFrom("likelyPairs")
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

export function pairsWith(db: Db, familyId: number): Promise<LikelyPair[]> {
  return db
    .selectFrom("likelyPairs")
    .selectAll()
    .where((eb) => eb.or({ familyId, otherId: familyId }))
    .execute();
}

export function partnerIn({ familyId, otherId }: PairKey, own: number): number {
  return familyId === own ? otherId : familyId;
}

/** Where a pair exists already, the higher confidence and an editor's "apart" win. */
export async function addPair(trx: Db, pair: LikelyPair): Promise<void> {
  const higher = <T>(column: keyof LikelyPair, by = column): RawBuilder<T> =>
    sql<T>`case when ${sql.id("excluded", by)} > ${sql.id("likelyPairs", by)}
      then ${sql.id("excluded", column)} else ${sql.id("likelyPairs", column)} end`;
  await trx
    .insertInto("likelyPairs")
    .values(pair)
    .onConflict((conflict) =>
      conflict.columns(["familyId", "otherId"]).doUpdateSet({
        confidence: higher("confidence"),
        reason: higher("reason", "confidence"),
        apart: higher("apart"),
        reports: higher("reports"),
      }),
    )
    .execute();
}

export async function keepApart(trx: Db, one: number, other: number): Promise<void> {
  const decided = { apart: 1, reports: 0 } as const;
  await trx
    .insertInto("likelyPairs")
    .values({ ...pairKeyOf(one, other), confidence: 0, reason: "", ...decided })
    .onConflict((conflict) => conflict.columns(["familyId", "otherId"]).doUpdateSet(decided))
    .execute();
}
