import { sql } from "kysely";
import { ddl, type MigrationStep } from "./ddl";

const SAME_SHELF = "k.wineId = stock.wineId and k.storeId = stock.storeId";

const tables = ddl(`
  create table upcomingPrices (
    retailerId integer not null references retailers on delete cascade, startsOn text not null, sku text not null,
    line integer not null, priceRow text, request text not null, primary key (retailerId, startsOn, sku)
  );
  create index upcoming_prices_by_day on upcomingPrices (startsOn, retailerId);
  create table undoUpcomingPrices as select 0 as importId, cast('' as text) as step, * from upcomingPrices where false;
  create index undo_upcomingprices_by_import on undoUpcomingPrices (importId);
  alter table importRuns add column countBefore integer;

  alter table feeds add column failures integer not null default 0;
  update feeds set nextFetchAt = (select startedAt from importRuns where uuid = lastRunId)
    where lastRunId in (select uuid from importRuns where state not in ('done', 'undone'));

  create index counts_by_hand on stock (wineId, storeId) where sku = '';
  insert into staleFamilies (familyId) select distinct w.familyId from stock join wines w on w.id = stock.wineId
    where stock.sku = '' and exists (select 1 from stock k where ${SAME_SHELF} and k.sku <> '') on conflict do nothing;
  delete from stock where sku = '' and exists (
    select 1 from stock k where ${SAME_SHELF} and k.sku <> '' and k.updatedAt >= stock.updatedAt);
  delete from stock where sku <> '' and (wineId, storeId) in (select wineId, storeId from stock where sku = '');
`);

export const doubtfulFiles: MigrationStep = async (db, engine) => {
  await tables(db, engine);
  // No review is dated a year ahead on purpose, and it would lead all others until then.
  const nextYear = new Date(Date.now() + 366 * 86_400_000).toISOString().slice(0, 10);
  await sql`insert into "staleFamilies" ("familyId") select distinct w."familyId" from reviews r
    join wines w on w.id = r."wineId" where r."publishedAt" > ${nextYear} on conflict do nothing`.execute(
    db,
  );
  await sql`update reviews set "publishedAt" = null where "publishedAt" > ${nextYear}`.execute(db);
};
