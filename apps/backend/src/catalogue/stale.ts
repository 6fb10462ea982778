import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";

const ROWS_PER_INSERT = 1000;

/** Tells search that the families have changed. The writes in this folder call it for their callers. */
export async function markFamiliesStale(db: Db, familyIds: Iterable<number>): Promise<void> {
  const rows = Array.from(new Set(familyIds), (familyId) => ({ familyId }));
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await db
      .insertInto("staleFamilies")
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      // Locks an existing mark, so that no refresh can clear it before this change is committed.
      .onConflict((conflict) =>
        conflict
          .column("familyId")
          .doUpdateSet((eb) => ({ familyId: eb.ref("excluded.familyId") })),
      )
      .execute();
  }
}

export async function markWinesStale(db: Db, wineIds: number[]): Promise<void> {
  const wines = await db
    .selectFrom("wines")
    .select("familyId")
    .where(isAmong(db, "id", JSON.stringify([...new Set(wineIds)])))
    .execute();
  await markFamiliesStale(
    db,
    wines.map(({ familyId }) => familyId),
  );
}

export async function markRetailerStale(db: Db, retailerId: number): Promise<void> {
  const listed = db.selectFrom("listings").select("wineId").where("retailerId", "=", retailerId);
  const stores = db.selectFrom("stores").select("id").where("retailerId", "=", retailerId);
  const stocked = db.selectFrom("stock").select("wineId").where("storeId", "in", stores);
  const wines = await db
    .selectFrom("wines")
    .select("familyId")
    .where("id", "in", listed.union(stocked))
    .execute();
  await markFamiliesStale(
    db,
    wines.map(({ familyId }) => familyId),
  );
}
