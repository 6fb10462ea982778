import { ddl } from "./ddl";

export const scanning = ddl(`
  create table submissions (
    id text primary key, userId text not null references users on delete cascade, photoKey text, barcode text,
    name text not null, producer text not null, vintageKey integer not null default 0,
    state text not null default 'pending', wineId integer references wines on delete set null,
    createdAt text not null
  );
  create index submissions_by_state on submissions (state, createdAt, id);
  create index submissions_by_user on submissions (userId, createdAt);
  create index submissions_by_wine on submissions (wineId);
  create table scanCounts (gtin text primary key, scans integer not null, lastScannedAt text not null);
  create index scan_counts_by_scans on scanCounts (scans);
  create index scan_counts_by_age on scanCounts (lastScannedAt);
`);
