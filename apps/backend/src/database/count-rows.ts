import { sql, type SelectQueryBuilder } from "kysely";

export async function countRows<Schema, From extends keyof Schema>(
  rows: SelectQueryBuilder<Schema, From, object>,
): Promise<number> {
  const counted = rows.clearSelect().select(sql<number>`count(*)`.as("count"));
  return (await counted.$castTo<{ count: number }>().executeTakeFirstOrThrow()).count;
}
