import { ddl } from "./ddl";

export const catalogue = ddl(`
  create table families (
    id SERIAL_KEY, familyKey text not null unique, name text not null, producer text not null default '',
    style text not null, region text not null default '', country text not null default '', grape text,
    sample integer not null default 0, version integer not null default 1
  );
  create table wines (
    id SERIAL_KEY, uuid text not null unique, familyId integer not null references families on delete cascade,
    vintageKey integer not null, labelImageKey text, labelEmbeddingId text, createdAt text not null,
    unique (familyId, vintageKey)
  );
  create table barcodes (
    gtin text not null, wineId integer not null references wines on delete cascade,
    sizeMl integer, pack integer not null default 1, primary key (gtin, wineId)
  ) CLUSTERED;
  create index barcodes_by_wine on barcodes (wineId);
  create table formerFamilyKeys (
    familyKey text primary key, familyId integer not null references families on delete cascade
  );
  create index former_keys_by_family on formerFamilyKeys (familyId);
  create table formerWineIds (uuid text primary key, wineId integer not null references wines on delete cascade);
  create index former_ids_by_wine on formerWineIds (wineId);
  create table staleFamilies (familyId integer primary key);
`);
