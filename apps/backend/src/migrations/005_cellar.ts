import { ddl } from "./ddl";

export const cellar = ddl(`
  create table cellarEntries (
    id text primary key, userId text not null references users on delete cascade, wineId integer not null references wines,
    quantity integer not null, pricePaidCents integer, purchasedOn text, source text not null, notes text not null default '',
    myRating integer, photoKeys text not null default '[]', shareable integer not null default 0,
    createdAt text not null, updatedAt text not null, deletedAt text
  );
  create index cellar_entries_by_user on cellarEntries (userId, createdAt);
  create index cellar_entries_by_wine on cellarEntries (wineId);
`);
