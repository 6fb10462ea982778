import { ddl } from "./ddl";

const SYNCED = `
  id text primary key, userId text not null references users on delete cascade,
  revision integer not null default 0, stamps text not null default '{}',
  createdAt text not null, updatedAt text not null, deletedAt text`;
const KEPT_WINE = `wineId integer references wines on delete set null, keptWine text not null default '{}'`;

export const cellar = ddl(`
  create table cellarEntries (
    ${SYNCED}, ${KEPT_WINE}, quantity integer not null, bottleYear integer, pricePaidCents integer,
    purchasedOn text, source text not null, notes text not null default '', lostNotes text not null default '[]',
    myRating integer, photoKeys text not null default '[]', shareable integer not null default 0
  );
  create index cellar_entries_by_user on cellarEntries (userId, createdAt);
  create index cellar_entries_by_revision on cellarEntries (userId, revision);
  create index cellar_entries_by_wine on cellarEntries (wineId);
  create index cellar_entries_deleted on cellarEntries (deletedAt) where deletedAt is not null;
  create table shoppingLists (${SYNCED}, name text not null);
  create index shopping_lists_by_revision on shoppingLists (userId, revision);
  create table listItems (
    ${SYNCED}, ${KEPT_WINE}, listId text not null references shoppingLists on delete cascade, quantity integer not null
  );
  create index list_items_by_revision on listItems (userId, revision);
  create index list_items_by_list on listItems (listId);
  create index list_items_by_wine on listItems (wineId);
  create table appliedEdits (
    userId text not null references users on delete cascade, id text not null, photoKey text, primary key (userId, id)
  ) CLUSTERED;
`);
