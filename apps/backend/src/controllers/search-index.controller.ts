import type { Db } from "@/database/open";
import type { Services } from "@/services";

const ROWS_PER_INSERT = 1000;

/** Call in the transaction that changes a family or its wines, barcodes, reviews, listings or stock. */
export async function markFamiliesStale(db: Db, familyIds: Iterable<number>): Promise<void> {
  const rows = Array.from(familyIds, (familyId) => ({ familyId }));
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = rows.slice(start, start + ROWS_PER_INSERT);
    await db
      .insertInto("staleFamilies")
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Call after that transaction, so that search shows the change at once. */
export async function refreshSearch({ db }: Services): Promise<void> {
  await db.deleteFrom("staleFamilies").execute();
}
