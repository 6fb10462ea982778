import {
  MAX_ROWS_SKIPPED,
  ROWS_PER_PAGE,
  type TablePage,
  type TableQuery,
} from "@wrs/schemas/admin/collection";
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from "kysely";
import { pageOf } from "@/utils/paging";

export async function readPage<Schema, From extends keyof Schema, Row, Shown>(
  ordered: SelectQueryBuilder<Schema, From, Row>,
  { cursor = 0 }: TableQuery,
  present: (rows: Row[]) => Shown[] | Promise<Shown[]>,
): Promise<TablePage<Shown>> {
  const rows = await ordered
    .limit(ROWS_PER_PAGE + 1)
    .offset(cursor)
    .execute();
  const next = cursor + ROWS_PER_PAGE;
  const page = pageOf(rows, ROWS_PER_PAGE, () => (next <= MAX_ROWS_SKIPPED ? String(next) : null));
  return { ...page, items: await present(page.items) };
}

/** Every typed word is somewhere in the columns. It reads each row, so it is for small tables. */
export function mentions(columns: string[], typed = ""): Expression<SqlBool> {
  const parts = columns.map((column) => sql`coalesce(${sql.ref(column)}, '')`);
  const words = typed.split(/\s+/).map((word) => `%${word.replace(/[!%_]/g, "!$&")}%`);
  const text = sql`lower(${sql.join(parts, sql` || ' ' || `)})`;
  const tests = words.map((word) => sql`${text} like lower(${word}) escape '!'`);
  return sql<SqlBool>`${sql.join(tests, sql` and `)}`;
}
