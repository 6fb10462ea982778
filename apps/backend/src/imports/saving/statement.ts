import { sql, type RawBuilder } from "kysely";

export type Statement = RawBuilder<unknown>;

/** SQL that both engines run. camelCase names are quoted, and values are written in as escaped literals. */
export function q(
  parts: TemplateStringsArray,
  ...values: (Statement | string | number | null)[]
): Statement {
  const quoted = parts.map((part) => part.replace(/\b[a-z]+[A-Z]\w*/g, '"$&"'));
  const written = values.map((value) =>
    value !== null && typeof value === "object" ? value : sql.lit(value),
  );
  return sql(Object.assign(quoted, { raw: quoted }), ...written);
}

export function columnList(columns: readonly string[], table?: string): Statement {
  return sql.join(columns.map((column) => (table ? sql.id(table, column) : sql.id(column))));
}

export function sameKey(columns: readonly string[], left: string, right: string): Statement {
  return sql.join(
    columns.map((column) => q`${sql.id(left, column)} = ${sql.id(right, column)}`),
    q` and `,
  );
}

export function differ(columns: readonly string[], left: string, right: string): Statement {
  return columns.length > 0
    ? q`(${columnList(columns, left)}) is distinct from (${columnList(columns, right)})`
    : q`false`;
}

export function assignments(columns: readonly string[], from: string): Statement {
  return sql.join(columns.map((column) => q`${sql.id(column)} = ${sql.id(from, column)}`));
}
