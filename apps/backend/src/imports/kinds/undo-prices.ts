import { dropOvertakenCounts } from "@/catalogue/stock-counts";
import type { LoggedRun } from "../saving/journal-keeping";
import { isCorrected } from "../saving/merge-fields";
import { journalled, revertTarget } from "../saving/revert";
import { columnList, q } from "../saving/statement";
import { LISTINGS, PRICE_HISTORY } from "../saving/targets";
import type { Workspace } from "../saving/workspace";

/** Counts that came later follow their SKU back to its wine, or wait for a listing again. */
async function rehomeStock(space: Workspace, { retailerId }: LoggedRun): Promise<void> {
  const listing = q`listings l where l.retailerId = ${retailerId} and l.sku = k.sku`;
  const astray = q`(select s.* from undoneListings k cross join stock s cross join stores o
    where not exists (select 1 from ${listing} and l.wineId = k.wineId)
    and s.wineId = k.wineId and s.sku = k.sku and o.id = s.storeId and o.retailerId = ${retailerId}) k`;
  await space.run(q`insert into parkedStock (sku, storeId, quantity, updatedAt)
    select sku, storeId, quantity, updatedAt from ${astray}
    where not exists (select 1 from ${listing}) on conflict do nothing`);
  await space.run(q`insert into stock (wineId, storeId, sku, quantity, updatedAt)
    select l.wineId, k.storeId, k.sku, k.quantity, k.updatedAt from ${astray} cross join ${listing}
    on conflict (wineId, storeId, sku) do update set quantity = excluded.quantity, updatedAt = excluded.updatedAt`);
  await space.run(
    q`delete from stock where (wineId, storeId, sku) in (select wineId, storeId, sku from ${astray})`,
  );
  await dropOvertakenCounts(
    space.db,
    q`select l.wineId from undoneListings k cross join ${listing} and l.wineId <> k.wineId`,
  );
}

/** Reverts an import's listings, and brings what hangs on them into line. */
export async function revertListings(
  space: Workspace,
  run: LoggedRun,
  later: LoggedRun[],
): Promise<void> {
  await space.create(
    "undoneListings",
    q`as select sku, wineId from listings where retailerId = ${run.retailerId}
    and sku in (select sku from ${journalled(LISTINGS, run.id)} where step <> 'seen')`,
  );
  await revertTarget(space, LISTINGS, run, later);

  // A new listing stays for an editor's work on it, but the undone price must not be shown.
  await space.run(q`update listings as t set delistedOn = t.seenOn, version = t.version + 1
    from ${journalled(LISTINGS, run.id, "created")} where t.retailerId = r.retailerId and t.sku = r.sku
    and t.delistedOn is null and not ${isCorrected(LISTINGS, "priceCents")}`);

  // An editor's save also wrote the undone price into the history.
  const edited = q`listings t where t.retailerId = ${run.retailerId}
    and t.id in (select rowId from corrections where tableName = 'listings')
    and t.sku in (select sku from ${journalled(LISTINGS, run.id, "updated")})`;
  const terms = columnList(["seenOn", ...PRICE_HISTORY.values]);
  await space.run(q`delete from priceHistory where (listingId, seenOn) in (
    select h.listingId, h.seenOn from (select id, seenOn from ${edited}) e cross join priceHistory h
    where h.listingId = e.id and h.seenOn >= e.seenOn)`);
  await space.run(
    q`insert into priceHistory (listingId, ${terms}) select id, ${terms} from ${edited}`,
  );
  await rehomeStock(space, run);
}
