import { ddl } from "./ddl";

export const namings = ddl(`
  create table namings (
    id SERIAL_KEY, source integer not null, namingKey text not null,
    familyId integer not null references families on delete cascade,
    name text not null, producer text not null, style text, country text not null, region text not null, grape text,
    centsPerLitre integer, cutWord text, unique (namingKey, source)
  );
  create index namings_by_family on namings (familyId);
  create table undoNamings as select 0 as importId, cast('' as text) as step, * from namings where false;
  create table likelyPairs (
    familyId integer not null references families on delete cascade,
    otherId integer not null references families on delete cascade,
    confidence integer not null, reason text not null, apart integer not null default 0, primary key (familyId, otherId)
  ) CLUSTERED;
  create index likely_pairs_by_other on likelyPairs (otherId);
  create table unmatchedNamings (namingId integer primary key references namings on delete cascade, mayJoin integer not null);
  create table unreadFamilies (familyId integer primary key references families on delete cascade);
  insert into unreadFamilies select id from families where sample = 0;
  alter table heldRows add column listedAs text;
  alter table undoHeldRows add column listedAs text;
  alter table families add column namedByEditor integer not null default 0;
  ${["listings", "reviews", "undoListings", "undoReviews"]
    .map(
      (table) =>
        `alter table ${table} add column namingId integer; alter table ${table} add column listedAs text;`,
    )
    .join("")}
  update families set namedByEditor = 1 where id in (select familyId from formerFamilyKeys);
  alter table barcodes add column namingId integer;
  alter table undoBarcodes add column namingId integer;
`);
