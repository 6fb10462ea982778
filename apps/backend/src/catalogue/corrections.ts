import { sql } from "kysely";
import type { Db } from "@/database/open";
import type { Tables } from "@/schema/tables";

/**
 * Notes the fields that an editor is about to change, each with the value that a file gave it.
 * Imports and their undoing then leave those fields alone. A row that the editor added has no `before` but its id.
 */
export async function noteCorrections(
  trx: Db,
  table: Tables["corrections"]["tableName"],
  before: { id: number },
  changes: object,
): Promise<void> {
  const was: Record<string, unknown> = before;
  for (const [field, value] of Object.entries(changes)) {
    if (value === (was[field] ?? null)) continue;
    // The database writes the text, as it will when it compares a file's value.
    const filed = field in was ? sql`cast(${sql.id(field)} as text)` : sql`null`;
    await sql`insert into corrections ("tableName", "rowId", field, filed, version)
      select ${sql.lit(table)}, id, ${sql.lit(field)}, ${filed}, version from ${sql.table(table)} where id = ${before.id}
      on conflict ("tableName", "rowId", field) do update set version = excluded.version`.execute(
      trx,
    );
  }
}
