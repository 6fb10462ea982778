import { ddl } from "./ddl";

/** A suggestion that an editor dismissed was only emptied, so it is known by the look-alike that remains. */
const KEEP_DISMISSALS = `
  insert into likelyPairs (familyId, otherId, confidence, reason, apart)
  select earlier, later, 0, '', 1 from (
    select min(one.familyId) as earlier, other.familyId as later from lookAlikes other
    join lookAlikes one on one.fingerprint = other.fingerprint and one.familyId < other.familyId and one.likeId is null
    where other.likeId is null group by other.familyId
    union
    select min(theirs.id), mine.id from barcodes code
    join barcodes shared on shared.gtin = code.gtin and shared.wineId <> code.wineId
    join wines own on own.id = code.wineId join wines other on other.id = shared.wineId
    join families mine on mine.id = own.familyId
    join families theirs on theirs.id = other.familyId and theirs.id < mine.id and theirs.style = mine.style
    join lookAlikes examined on examined.familyId = mine.id and examined.likeId is null
    group by mine.id
  ) dismissed where true on conflict do nothing;`;

export const splitting = ddl(`
  ${KEEP_DISMISSALS}
  drop table lookAlikes;
  delete from jobLeases where name = 'suggest-duplicates';
  alter table formerWineIds add column formerId integer;
  create table mergeTrail (
    id SERIAL_KEY, wineId integer not null references wines on delete cascade,
    namingId integer not null references namings on delete cascade, holder text not null, rowKey text not null,
    userId text references users on delete cascade, twinned integer not null default 0, detail text
  );
  create index merge_trail_by_wine on mergeTrail (wineId, holder, rowKey);
  create index merge_trail_by_naming on mergeTrail (namingId);
  create index merge_trail_by_user on mergeTrail (userId) where userId is not null;
  alter table likelyPairs add column reports integer not null default 0;
  create index likely_pairs_waiting on likelyPairs (confidence desc, familyId, otherId) where apart = 0;
  create index likely_pairs_reported on likelyPairs (reports) where reports > 0;
  create table namingReports (
    namingId integer primary key references namings on delete cascade, reports integer not null
  );
`);
