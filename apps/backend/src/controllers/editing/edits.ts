import type { Collection, Stored } from "@wrs/schemas/admin/collection";
import { DONE, type EndpointAnswer } from "@wrs/schemas/endpoint";
import { sql, type Selectable } from "kysely";
import type { z } from "zod";
import { refreshSearch } from "@/controllers/search-index.controller";
import type { Db, Engine } from "@/database/open";
import { foundOr404, Problem } from "@/problem";
import type { Versioned } from "@/schema/columns";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";

export interface Edit {
  trx: Db;
  engine: Engine;
  now: Date;
}

/** The queries behind one collection's four routes. */
export interface Keeper<C extends Collection> {
  list: (
    services: Services,
    query: z.output<C["list"]["query"]>,
  ) => Promise<EndpointAnswer<C["list"]>>;
  /** Answers with the new record's id. */
  add: (edit: Edit, draft: z.output<C["add"]["body"]>) => Promise<string>;
  save: (edit: Edit, seen: Stored, changes: z.output<C["save"]["body"]>) => Promise<unknown>;
  remove: (edit: Edit, seen: Stored) => Promise<unknown>;
}

/** Makes a change whole or not at all, and lets search see it before answering. */
export async function runEdit<T>(
  services: Services,
  change: (edit: Edit) => Promise<T>,
): Promise<T> {
  const result = await services.db
    .transaction()
    .execute((trx) => change({ trx, engine: services.engine, now: services.now() }));
  await refreshSearch(services);
  return result;
}

export async function finishEdit(
  services: Services,
  change: (edit: Edit) => Promise<unknown>,
): Promise<typeof DONE> {
  await runEdit(services, change);
  return DONE;
}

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

/** A refusal that the form shows beside one field. */
export function fieldProblem(
  code: "invalid" | "conflict",
  field: string,
  message: string,
): Problem {
  return new Problem(code, message, { [field]: message });
}

/** A record with no id of its own is addressed by its parts. Only the last may hold a colon. */
export function splitKey(id: string): [string, string] {
  const [first = "", ...rest] = id.split(":");
  return [first, rest.join(":")];
}
