import { sql } from "kysely";
import type { Db } from "@/database/open";
import { PAIRINGS_EDITION } from "./pairings";

export async function countCatalogueChange(trx: Db): Promise<void> {
  await trx
    .updateTable("catalogueChanges")
    .set({ count: sql`"count" + 1` })
    .execute();
}

/** Differs after any change that a scan could show, whichever process made it. */
export async function catalogueStamp(db: Db): Promise<string> {
  const { count, pairingsEdition } = await db
    .selectFrom("catalogueChanges")
    .select(["count", PAIRINGS_EDITION])
    .executeTakeFirstOrThrow();
  return `${count} ${pairingsEdition}`;
}
