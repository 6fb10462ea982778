import { CandidateIndex } from "@wrs/rules/catalogue/candidates";
import { familyFactsOf, type FamilyFacts } from "@wrs/rules/catalogue/family-facts";
import { namingKeyOf } from "@wrs/rules/catalogue/family-key";
import type { LikelyPair } from "@wrs/rules/catalogue/join";
import { groupBy } from "@wrs/rules/group-by";
import type { Selectable } from "kysely";
import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";
import type { Tables } from "@/schema/tables";
import { batchesOf } from "@/utils/batches";
import { markFamiliesStale } from "./stale";
import { resendKeptWines } from "./wine-references";
import { changeFamilyFacts, FACTS } from "./writes";

export type NamingRow = Selectable<Tables["namings"]>;

/** Bounds the memory that matching takes. Batches go by name, so a maker's wines mostly share one. */
export const NAMINGS_PER_BATCH = 4000;
const KEYS_PER_READ = 20_000;
const ROWS_PER_WRITE = 1000;

/** An index of every naming in the catalogue. It takes seconds at full size, so never make one while answering a request. */
export async function indexNamings(db: Db): Promise<CandidateIndex> {
  const index = new CandidateIndex();
  const keys = db
    .selectFrom("namings")
    .select(["id", "namingKey"])
    .orderBy("id")
    .limit(KEYS_PER_READ);
  for (let after = 0; ;) {
    const rows = await keys.where("id", ">", after).execute();
    if (rows.length === 0) return index;
    for (const { id, namingKey } of rows) index.add(id, namingKey);
    after = rows.at(-1)!.id;
  }
}

export function namingsWhere(
  db: Db,
  column: "id" | "familyId",
  ids: number[],
): Promise<NamingRow[]> {
  return db
    .selectFrom("namings")
    .selectAll()
    .where(isAmong(db, column, JSON.stringify(ids)))
    .execute();
}

/** Each group's first family stands for it. A pair that is already known stays as it is. */
export async function saveLikelyPairs(trx: Db, pairs: LikelyPair[]): Promise<void> {
  const rows = pairs.flatMap(({ groups, confidence, reason }) => {
    const [one, other] = [groups[0].familyIds[0], groups[1].familyIds[0]];
    return one && other
      ? { familyId: Math.min(one, other), otherId: Math.max(one, other), confidence, reason }
      : [];
  });
  for (const batch of batchesOf(rows, ROWS_PER_WRITE)) {
    // An editor may have merged or deleted a family meanwhile.
    const ids = JSON.stringify(batch.flatMap(({ familyId, otherId }) => [familyId, otherId]));
    const left = new Set(
      (
        await trx
          .selectFrom("families")
          .select("id")
          .where(isAmong(trx, "id", ids))
          .execute()
      ).map(({ id }) => id),
    );
    const whole = batch.filter(({ familyId, otherId }) => left.has(familyId) && left.has(otherId));
    if (whole[0])
      await trx
        .insertInto("likelyPairs")
        .values(whole)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
  }
}

/** Gives a family that an editor has made or renamed a naming of its own, and has the matcher look for its like. */
export async function nameByHand(trx: Db, familyId: number, facts: FamilyFacts): Promise<void> {
  const { name, producer, style, country, region, grape } = facts;
  const naming = await trx
    .insertInto("namings")
    .values({
      name,
      producer,
      style,
      country,
      region,
      grape,
      familyId,
      source: 0,
      namingKey: namingKeyOf(facts),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  await markFamiliesStale(trx, [familyId]);
  if (naming)
    await trx.insertInto("unmatchedNamings").values({ namingId: naming.id, mayJoin: 0 }).execute();
}

/** Gives each family the best name, style and place of its namings. What an editor has said stays, and only its blanks are filled. */
export async function settleFamilies(trx: Db, familyIds: number[]): Promise<void> {
  for (const ids of batchesOf([...new Set(familyIds)], ROWS_PER_WRITE)) {
    const namings = groupBy(await namingsWhere(trx, "familyId", ids), ({ familyId }) => familyId);
    const families = await trx
      .selectFrom("families")
      .selectAll()
      .where(isAmong(trx, "id", JSON.stringify([...namings.keys()])))
      .execute();
    const changed = families.flatMap((family): typeof families => {
      const best = familyFactsOf(namings.get(family.id)!);
      const open = family.namedByEditor
        ? (["country", "region", "grape"] as const).filter((fact) => !family[fact])
        : FACTS;
      const changes = open
        .filter((fact) => best[fact] !== family[fact] && (fact !== "style" || best.style))
        .map((fact) => [fact, best[fact]]);
      return changes[0] ? [Object.assign(family, Object.fromEntries(changes))] : [];
    });
    await changeFamilyFacts(trx, changed);
    const changedIds = changed.map(({ id }) => id);
    const wines = await trx
      .selectFrom("wines")
      .select("id")
      .where(isAmong(trx, "familyId", JSON.stringify(changedIds)))
      .execute();
    await resendKeptWines(
      trx,
      wines.map(({ id }) => id),
    );
  }
}
