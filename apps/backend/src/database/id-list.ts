import { PostgresAdapter, sql, type RawBuilder } from "kysely";
import type { Db } from "./open";

/** The right side of `in` for a JSON array of integers, so that one statement serves any length. */
export function idList(db: Db, json: string): RawBuilder<number> {
  return db.getExecutor().adapter instanceof PostgresAdapter
    ? sql`(select value::integer from json_array_elements_text(${json}::json))`
    : sql`(select value from json_each(${json}))`;
}
