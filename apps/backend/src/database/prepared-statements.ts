import type pg from "pg";

const names = new Map<string, string>();

/** Has PostgreSQL plan a statement once for each connection. Planning costs several times an indexed read. */
export function keepPrepared<Query extends { sql: string }>(query: Query): Query {
  if (!names.has(query.sql)) names.set(query.sql, `kept${names.size}`);
  return query;
}

/** Kysely passes only a statement's text, and the driver prepares only one that has a name. */
export function nameKeptStatements(client: pg.PoolClient): void {
  const query = client.query.bind(client) as (...input: unknown[]) => never;
  client.query = (text: unknown, ...rest: unknown[]): never => {
    const name = names.get(text as string);
    return query(name ? { name, text } : text, ...rest);
  };
}
