import { sql, type Expression } from "kysely";
import type { Db } from "@/database/open";

/**
 * An editor's count is of all sizes, so it replaces a retailer's counts or is replaced by them.
 * Call it for the wines that counts have moved to.
 */
export async function dropOvertakenCounts(
  trx: Db,
  wineIds: number | Expression<unknown>,
): Promise<void> {
  await sql`
    delete from stock as older where "wineId" in (${wineIds}) and exists (
      select 1 from stock newer where newer."wineId" = older."wineId" and newer."storeId" = older."storeId"
      and (newer.sku = '') <> (older.sku = '') and (newer."updatedAt", newer.sku) > (older."updatedAt", older.sku))`.execute(
    trx,
  );
}
