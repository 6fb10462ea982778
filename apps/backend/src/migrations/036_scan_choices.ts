import { ddl } from "./ddl";

export const scanChoices = ddl(`
  create table scanChoices (
    id text primary key, gtin text not null, wineId integer not null references wines on delete cascade,
    chosenAt text not null
  );
  create index scan_choices_by_code on scanChoices (gtin, wineId);
  create index scan_choices_by_wine on scanChoices (wineId);
  create index scan_choices_by_age on scanChoices (chosenAt);
  create table catalogueChanges (count bigint not null);
  insert into catalogueChanges values (0);
  alter table listings add column addedGtins text;
  create table undoListingCodes (
    importId integer not null, step text not null, retailerId integer, sku text, wineId integer,
    otherGtins text, addedGtins text
  );
  create index undo_listing_codes on undoListingCodes (importId);
`);
