import { foldText } from "@wrs/rules/text";
import {
  MAX_ROWS_SKIPPED,
  ROWS_PER_PAGE,
  type Sort,
  type TablePage,
  type TableQuery,
} from "@wrs/schemas/admin/collection";
import type { Expression, SelectQueryBuilder } from "kysely";
import { pageOf } from "@/utils/paging";

const READING_ORDER = new Intl.Collator("en", { numeric: true });

function pageFrom<Row>(rows: Row[], cursor: number): TablePage<Row> {
  const next = cursor + ROWS_PER_PAGE;
  return pageOf(rows, ROWS_PER_PAGE, () => (next <= MAX_ROWS_SKIPPED ? String(next) : null));
}

function splitSort<Column extends string>(sort: Sort<Column>): [Column, "asc" | "desc"] {
  return sort.startsWith("-") ? [sort.slice(1) as Column, "desc"] : [sort as Column, "asc"];
}

export async function readPage<Schema, From extends keyof Schema, Row, Shown>(
  ordered: SelectQueryBuilder<Schema, From, Row>,
  { cursor = 0 }: TableQuery,
  present: (rows: Row[]) => Shown[] | Promise<Shown[]>,
): Promise<TablePage<Shown>> {
  const rows = await ordered
    .limit(ROWS_PER_PAGE + 1)
    .offset(cursor)
    .execute();
  const page = pageFrom(rows, cursor);
  return { ...page, items: await present(page.items) };
}

/** Replaces a table's order with the editor's. A table gives only the keys that it can sort by quickly. */
export function sortedBy<Schema, From extends keyof Schema, Row, Column extends string>(
  rows: SelectQueryBuilder<Schema, From, Row>,
  sort: Sort<Column> | undefined,
  keys: Partial<Record<Column, Expression<unknown>[]>>,
): SelectQueryBuilder<Schema, From, Row> {
  if (!sort) return rows;
  const [column, direction] = splitSort(sort);
  const terms = keys[column] ?? [];
  return terms.reduce<typeof rows>(
    (ordered, term) => ordered.orderBy(term, direction),
    terms.length > 0 ? rows.clearOrderBy() : rows,
  );
}

/** Searches and sorts a table that is small enough to read whole, blind to case and accents. */
export function smallTablePage<Row>(
  rows: Row[],
  { q = "", sort, cursor = 0 }: TableQuery & { sort?: Sort<keyof Row & string> },
  searched: (keyof Row)[],
): TablePage<Row> {
  // Marks alone are looked for as typed.
  const fold = foldText(q) ? foldText : String;
  const words = fold(q).split(" ");
  const found = rows.filter((row) => {
    const text = q && fold(searched.map((column) => row[column]).join(" "));
    return words.every((word) => text.includes(word));
  });
  if (sort) {
    const [column, direction] = splitSort<keyof Row & string>(sort);
    const sign = direction === "asc" ? 1 : -1;
    found.sort((a, b) => sign * READING_ORDER.compare(`${a[column] ?? ""}`, `${b[column] ?? ""}`));
  }
  return pageFrom(found.slice(cursor), cursor);
}
