import { ddl } from "./ddl";

const UNDONE_TABLES =
  "Families Wines Barcodes Listings PriceHistory Reviews Stores Stock ParkedStock HeldRows";

// Each table that an import writes has a twin that holds its rows as they were before.
const undoTables = UNDONE_TABLES.split(" ").map((name) => {
  const table = name.charAt(0).toLowerCase() + name.slice(1);
  return `create table undo${name} as select 0 as importId, cast('' as text) as step, * from ${table} where false;`;
});

export const imports = ddl(`
  create table importRuns (
    id SERIAL_KEY, uuid text not null unique, kind text not null,
    retailerId integer references retailers on delete cascade, fileName text not null, origin text not null,
    dryRun integer not null, state text not null, rowsRead integer not null default 0, percent integer not null default 0,
    startedAt text not null, heardAt text not null, summary text, error text,
    needsConfirmation integer not null default 0, undoable integer not null default 0, completeOn text
  );
  create index import_runs_by_retailer on importRuns (retailerId, completeOn);
  create index undoable_import_runs on importRuns (undoable);
  create table importIssues (
    importId integer not null references importRuns on delete cascade, level text not null, position integer not null,
    line integer not null, reason text not null, primary key (importId, level, position)
  ) CLUSTERED;
  create table importMappings (
    retailerId integer not null references retailers on delete cascade, kind text not null, mapping text not null,
    primary key (retailerId, kind)
  );
  create table feeds (
    retailerId integer not null references retailers on delete cascade, kind text not null, url text not null,
    everyMinutes integer not null, complete integer not null, nextFetchAt text not null, lastRunId text,
    version integer not null default 1, primary key (retailerId, kind)
  );
  create table heldRows (
    retailerId integer not null references retailers on delete cascade, sku text not null, uuid text not null unique,
    reason text not null, dismissed integer not null, nameKey text not null, style text, name text not null,
    producer text not null, vintageKey integer not null, country text not null, region text not null, grape text,
    gtin text, otherGtins text, sizeMl integer, pack integer not null, priceCents integer not null, saleCents integer,
    bonusPoints integer, validFrom text, validTo text, seenOn text not null, priceEndsOn text, sweetnessCode text,
    primary key (retailerId, sku)
  );
  create index held_rows_by_reason on heldRows (reason, dismissed, uuid);
  create table parkedStock (
    sku text not null, storeId integer not null references stores on delete cascade, quantity integer not null,
    updatedAt text not null, primary key (sku, storeId)
  ) CLUSTERED;
  create table undoLabels (importId integer not null, uuid text not null);
  ${undoTables.join("")}
`);
