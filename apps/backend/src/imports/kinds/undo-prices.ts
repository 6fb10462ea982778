import { dropOvertakenCounts } from "@/catalogue/stock-counts";
import type { LoggedRun } from "../saving/journal-keeping";
import { isCorrected } from "../saving/merge-fields";
import { journalled } from "../saving/revert";
import { columnList, q } from "../saving/statement";
import { LISTINGS, PRICE_HISTORY } from "../saving/targets";
import type { Workspace } from "../saving/workspace";

/** Counts that came later follow their SKU back to its wine, or wait for a listing again. */
async function rehomeStock(space: Workspace, { id, retailerId }: LoggedRun): Promise<void> {
  const listing = q`listings l where l.retailerId = ${retailerId} and l.sku = k.sku`;
  const reverted = q`select sku from ${journalled(LISTINGS, id)} where step <> 'seen'`;
  const astray = q`k.storeId in (select id from stores where retailerId = ${retailerId}) and k.sku in (${reverted})
    and not exists (select 1 from ${listing} and l.wineId = k.wineId)`;
  await space.run(q`insert into parkedStock (sku, storeId, quantity, updatedAt)
    select sku, storeId, quantity, updatedAt from stock k
    where ${astray} and not exists (select 1 from ${listing}) on conflict do nothing`);
  await space.run(q`insert into stock (wineId, storeId, sku, quantity, updatedAt)
    select l.wineId, k.storeId, k.sku, max(k.quantity), max(k.updatedAt) from (select * from stock k where ${astray}) k cross join ${listing}
    group by l.wineId, k.storeId, k.sku
    on conflict (wineId, storeId, sku) do update set quantity = excluded.quantity, updatedAt = excluded.updatedAt`);
  await space.run(q`delete from stock as k where ${astray}`);
  await dropOvertakenCounts(
    space.db,
    q`select wineId from listings where retailerId = ${retailerId} and sku in (${reverted})`,
  );
}

/** Brings what hangs on an import's listings into line with them, once they have been reverted. */
export async function settleListings(space: Workspace, run: LoggedRun): Promise<void> {
  // A new listing stays for an editor's work on it, but the undone price must not be shown.
  await space.run(q`update listings as t set delistedOn = t.seenOn, version = t.version + 1
    from ${journalled(LISTINGS, run.id, "created")} where t.retailerId = r.retailerId and t.sku = r.sku
    and t.delistedOn is null and not ${isCorrected(LISTINGS, "priceCents")}`);

  // An editor's save also wrote the undone price into the history.
  const edited = q`listings t where t.retailerId = ${run.retailerId}
    and t.id in (select rowId from corrections where tableName = 'listings')
    and t.sku in (select sku from ${journalled(LISTINGS, run.id, "updated")})`;
  const terms = columnList(["seenOn", ...PRICE_HISTORY.values]);
  await space.run(q`delete from priceHistory as h
    where exists (select 1 from ${edited} and t.id = h.listingId and h.seenOn >= t.seenOn)`);
  await space.run(
    q`insert into priceHistory (listingId, ${terms}) select id, ${terms} from ${edited}`,
  );
  await rehomeStock(space, run);
}
