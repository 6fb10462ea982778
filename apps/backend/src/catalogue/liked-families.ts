import { isAmong } from "@/database/is-among";
import type { Db } from "@/database/open";

/** Has the likes of changed families looked at for alerts. */
export async function wakeLikes(trx: Db, familyIds: number[]): Promise<void> {
  const years = trx
    .selectFrom("wines")
    .select("id")
    .where(isAmong(trx, "familyId", JSON.stringify(familyIds)));
  await trx
    .updateTable("likes")
    .set((eb) => ({ checkAt: "", changes: eb("changes", "+", 1) }))
    .where("wineId", "in", years)
    .execute();
}
