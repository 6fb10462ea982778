import { sql } from "kysely";
import { Problem } from "@/utils/problem";
import type { Edit } from "./transaction";

/** PostgreSQL's advisory lock for whatever moves rows between wines: an import, an undo, a merge or a split. */
export const CATALOGUE_LOCK = 952_001;

/**
 * Waits briefly for an import to end, holding nothing meanwhile. Then locks the families' own rows, so that
 * none gains a row that would be left behind. Reads, and writes for other wines, go on. SQLite has one writer anyway.
 */
export async function lockFamilies({ trx, engine }: Edit, familyIds: number[]): Promise<void> {
  if (engine !== "postgres") return;
  await sql`set local lock_timeout = '5s'`.execute(trx);
  await sql`select pg_advisory_xact_lock(${CATALOGUE_LOCK})`.execute(trx).catch((error) => {
    if (error.code !== "55P03") throw error;
    throw new Problem("unavailable", "An import is running. Try again when it has finished.");
  });
  const ids = sql.join(familyIds);
  // A cellar edit locks its user and then its wine. The same order here avoids a deadlock.
  const keepers = ["cellarEntries", "listItems"].map(
    (table) => sql`select "userId" from ${sql.table(table)}
      where "wineId" in (select id from wines where "familyId" in (${ids}))`,
  );
  await sql`select 1 from users where id in (${sql.join(keepers, sql` union `)}) order by id for no key update`.execute(
    trx,
  );
  await sql`select 1 from families where id in (${ids}) for update`.execute(trx);
  await sql`select 1 from wines where "familyId" in (${ids}) for update`.execute(trx);
}
