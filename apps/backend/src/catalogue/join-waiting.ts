import { Joiner, type Group } from "@wrs/rules/catalogue/join";
import { isAmong } from "@/database/is-among";
import type { Services } from "@/services";
import { batchesOf } from "@/utils/batches";
import { mergeFamilies } from "./merge";
import { indexNamings, NAMINGS_PER_BATCH, namingsWhere, saveLikelyPairs } from "./namings";
import { rereadFamilies } from "./reread";

/** Other writes wait for each transaction. */
const GROUPS_PER_TRANSACTION = 25;

/** Merges each group into its oldest family, or into one that an editor has named. Wines that an editor has told apart stay so. */
async function mergeGroups({ db, engine, now }: Services, groups: Group[]): Promise<void> {
  await db.transaction().execute(async (trx) => {
    for (const group of groups) {
      const families = await trx
        .selectFrom("families")
        .select("id")
        .where("id", "in", group.familyIds)
        .orderBy("namedByEditor", "desc")
        .orderBy("id")
        .execute();
      group.familyIds = families.map(({ id }) => id);
      const apart = trx
        .selectFrom("likelyPairs")
        .select("apart")
        .where("apart", "=", 1)
        .where("familyId", "in", group.familyIds)
        .where("otherId", "in", group.familyIds);
      if (families.length < 2 || (await apart.executeTakeFirst())) continue;
      for (const { id } of families.slice(1))
        await mergeFamilies({ trx, engine, now: now() }, id, families[0]!.id);
    }
  });
}

/** Matches the namings that came by no import: an earlier release's, which are joined where that is sure, and editors'. */
export async function matchWaitingNamings(services: Services): Promise<void> {
  const { db } = services;
  await rereadFamilies(services);
  const index = await indexNamings(db);
  for (const mayJoin of [1, 0] as const) {
    const waiting = await db
      .selectFrom("unmatchedNamings")
      .innerJoin("namings", "id", "namingId")
      .select("id")
      .where("mayJoin", "=", mayJoin)
      .orderBy("namingKey")
      .execute();
    for (const ids of batchesOf(
      waiting.map(({ id }) => id),
      NAMINGS_PER_BATCH,
    )) {
      const joiner = new Joiner(index, await namingsWhere(db, "id", ids), mayJoin === 1);
      joiner.meet(await namingsWhere(db, "id", joiner.wants()));
      const { groups, likely } = joiner.plan();
      for (const batch of batchesOf(
        groups.filter(({ familyIds }) => familyIds.length > 1),
        GROUPS_PER_TRANSACTION,
      ))
        await mergeGroups(services, batch);
      await db.transaction().execute(async (trx) => {
        await saveLikelyPairs(trx, likely);
        await trx
          .deleteFrom("unmatchedNamings")
          .where(isAmong(trx, "namingId", JSON.stringify(ids)))
          .execute();
      });
    }
  }
}
