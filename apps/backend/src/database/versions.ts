import type { Stored } from "@wrs/schemas/admin/collection";
import { sql, type Selectable } from "kysely";
import type { Versioned } from "@/schema/columns";
import type { Tables } from "@/schema/tables";
import { foundOr404, Problem } from "@/utils/problem";
import type { Db } from "./open";

export const CHANGED_MEANWHILE =
  "Someone else changed this after you opened it, so nothing was saved. Open it again to see their version.";

type VersionedTable = {
  [Name in keyof Tables]: Tables[Name] extends Versioned ? Name : never;
}[keyof Tables];

/** Locks a row and raises its version, or refuses if it is not the version that the editor saw. */
export async function claimVersion<Table extends VersionedTable>(
  trx: Db,
  table: Table,
  key: Partial<Selectable<Tables[Table]>>,
  seenVersion: number,
): Promise<Selectable<Tables[Table]>> {
  const matches = Object.entries(key).map(([column, value]) => sql`${sql.ref(column)} = ${value}`);
  const { rows } = await sql<Selectable<Tables[Table]> & { version: number }>`
    update ${sql.table(table)} set version = version + 1
    where ${sql.join(matches, sql` and `)} returning *`.execute(trx);
  const row = foundOr404(rows[0], "record. Someone may have deleted it");
  if (row.version !== seenVersion + 1) throw new Problem("conflict", CHANGED_MEANWHILE);
  return row;
}

export async function deleteSeen(
  trx: Db,
  table: "pairings" | "curatedLists" | "videos",
  { id, version }: Stored,
): Promise<void> {
  await claimVersion(trx, table, { id }, version);
  await trx.deleteFrom(table).where("id", "=", id).execute();
}
