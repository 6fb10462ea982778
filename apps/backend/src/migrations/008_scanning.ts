import { ddl } from "./ddl";

export const scanning = ddl(`
  create table submissions (
    id text primary key, userId text not null references users on delete cascade, photoKey text, barcode text,
    name text not null, producer text not null, vintage integer, state text not null default 'pending',
    wineId integer references wines on delete set null, createdAt text not null
  );
  create index submissions_by_state on submissions (state, createdAt);
  create table scanCounts (gtin text primary key, scans integer not null, lastScannedAt text not null);
`);
