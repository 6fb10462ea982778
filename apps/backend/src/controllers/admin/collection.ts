import type { Collection, Stored } from "@wrs/schemas/admin/collection";
import { DONE, type EndpointAnswer } from "@wrs/schemas/endpoint";
import type { z } from "zod";
import type { Edit } from "@/database/transaction";
import { refreshSearch } from "@/search/refresh";
import type { Services } from "@/services";

/** The queries behind one collection's four routes. */
export interface CollectionQueries<C extends Collection> {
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

/** A record with no id of its own is addressed by its parts. Only the last may hold a colon. */
export function splitKey(id: string): [string, string] {
  const [first = "", ...rest] = id.split(":");
  return [first, rest.join(":")];
}
