import { retailerOf, type RunningImport } from "../importer";
import type { Journal } from "../saving/journal";
import { q } from "../saving/statement";
import { PARKED_STOCK, STOCK } from "../saving/targets";

/** When a SKU moves on to another vintage, so does its stock. Call it right after writing the listings. */
export async function followListings(run: RunningImport, journal: Journal): Promise<void> {
  await run.space.create(
    "moves",
    q`as select sku, wineId, wasWineId from changes where wasWineId <> wineId`,
  );
  const moved = q`moves m cross join stock r cross join stores o
    where r.wineId = m.wasWineId and r.sku = m.sku and o.id = r.storeId and o.retailerId = ${retailerOf(run).id}`;
  await journal.write(
    STOCK,
    q`select m.wineId, r.storeId, r.sku, r.quantity, r.updatedAt from ${moved}`,
  );
  await journal.remove(STOCK, moved);
}

/** Counts that arrived before their listing take effect with it. */
export async function attachParkedStock(run: RunningImport, journal: Journal): Promise<void> {
  const arrived = q`parkedStock r cross join stores o cross join listings l
    where o.id = r.storeId and o.retailerId = ${retailerOf(run).id} and l.retailerId = o.retailerId and l.sku = r.sku`;
  await journal.write(
    STOCK,
    q`select l.wineId, r.storeId, r.sku, r.quantity, r.updatedAt from ${arrived} and not exists (
    select 1 from stock k where k.wineId = l.wineId and k.storeId = r.storeId and k.sku = r.sku and k.updatedAt > r.updatedAt)`,
  );
  await journal.remove(PARKED_STOCK, arrived);
  await settleHandCounts(run, journal);
}

/** An editor's count is of the whole wine, so it and the counts of its SKUs can't be added up. The newer stands. */
export async function settleHandCounts(run: RunningImport, journal: Journal): Promise<void> {
  const byHand = q`(select h.* from stock h cross join stores o
    where h.sku = '' and o.id = h.storeId and o.retailerId = ${retailerOf(run).id})`;
  await journal.remove(
    STOCK,
    q`${byHand} r where exists (select 1 from stock k
      where k.wineId = r.wineId and k.storeId = r.storeId and k.sku <> '' and k.updatedAt >= r.updatedAt)`,
  );
  await journal.remove(
    STOCK,
    q`${byHand} h cross join stock r where r.wineId = h.wineId and r.storeId = h.storeId and r.sku <> ''`,
  );
}
