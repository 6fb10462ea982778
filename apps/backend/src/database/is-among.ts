import { PostgresAdapter, sql, type RawBuilder, type SqlBool } from "kysely";
import type { Db } from "./open";

/** Tests a column against a JSON array of integers, so that one statement serves any length. */
export function isAmong(db: Db, column: string, json: string): RawBuilder<SqlBool> {
  // PostgreSQL plans far better for an array than for a subquery of unknown length.
  return db.getExecutor().adapter instanceof PostgresAdapter
    ? sql`${sql.ref(column)} = any(translate(${json}, '[]', '{}')::integer[])`
    : sql`${sql.ref(column)} in (select value from json_each(${json}))`;
}
