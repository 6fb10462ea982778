import { sql, type RawBuilder } from "kysely";

/** A group's integers as one value, since making a row for each costs more than finding it. */
export function joinedIds(column: string): RawBuilder<string> {
  return sql`string_agg(cast(${sql.ref(column)} as text), ',')`;
}

/** Those integers, once each. */
export function splitIds(joined: string): number[] {
  return [...new Set(JSON.parse(`[${joined}]`) as number[])];
}
