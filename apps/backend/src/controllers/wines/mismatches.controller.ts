import type { Mismatch } from "@wrs/schemas/likeness";
import { wineOf, winesIn } from "@/catalogue/families";
import { pairKeyOf, pairOf } from "@/catalogue/likely-pairs";
import type { Db } from "@/database/open";
import type { Services } from "@/services";
import { spendAllowance } from "@/utils/rate-limit";

const COUNTED_ONCE = { name: "mismatch-once", count: 1, seconds: 86_400 };

/** The naming that brought a price or a review into a family, unless it is the family's only one. */
async function joinedNaming(
  db: Db,
  familyId: number,
  mismatch: Exclude<Mismatch, { about: "similar" }>,
): Promise<number | undefined> {
  const wines = winesIn(db, [familyId]);
  const row = await (
    mismatch.about === "review"
      ? db
          .selectFrom("reviews")
          .select("namingId")
          .where("wineId", "in", wines)
          .where("uuid", "=", mismatch.reviewId)
      : db
          .selectFrom("listings")
          .innerJoin("retailers", "retailers.id", "retailerId")
          .select("namingId")
          .where("wineId", "in", wines)
          .where("retailers.name", "=", mismatch.retailer)
          .where("sku", "=", mismatch.sku)
  ).executeTakeFirst();
  const namings = await db
    .selectFrom("namings")
    .select("id")
    .where("familyId", "=", familyId)
    .execute();
  return namings.length > 1 ? namings.find(({ id }) => id === row?.namingId)?.id : undefined;
}

/**
 * Only a count on a join or a pair that exists is stored, so reports can't fill the database, and a sender
 * counts once a day. A report of what has been split or decided meanwhile has had its wish, and is dropped.
 */
export async function reportMismatch(
  services: Services,
  wineUuid: string,
  mismatch: Mismatch,
  sender: string,
): Promise<void> {
  const { db } = services;
  const { familyId } = await wineOf(db, wineUuid);
  const isNews = (subject: unknown): Promise<boolean> =>
    spendAllowance(services, COUNTED_ONCE, `${subject} ${sender}`);

  if (mismatch.about === "similar") {
    const key = pairKeyOf(familyId, (await wineOf(db, mismatch.wineId)).familyId);
    if ((await pairOf(db, key))?.apart !== 0 || !(await isNews(Object.values(key)))) return;
    await db
      .updateTable("likelyPairs")
      .set((eb) => ({ reports: eb("reports", "+", 1) }))
      .where((eb) => eb.and(key))
      .execute();
    return;
  }
  const namingId = await joinedNaming(db, familyId, mismatch);
  if (!namingId || !(await isNews(namingId))) return;
  await db
    .insertInto("namingReports")
    .values({ namingId, reports: 1 })
    .onConflict((conflict) =>
      conflict
        .column("namingId")
        .doUpdateSet((eb) => ({ reports: eb("namingReports.reports", "+", 1) })),
    )
    .execute();
}
