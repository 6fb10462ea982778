import { sql } from "kysely";
import { v7 } from "uuid";
import { FIRST_RETAILERS } from "./003_first-retailers";
import { cellsOf, ddl, type MigrationStep } from "./ddl";

const tables = ddl(`
  create table retailers (
    id SERIAL_KEY, uuid text not null unique, slug text not null unique, name text not null, province text not null,
    board integer not null default 0, sample integer not null default 0, tipsMarkdown text not null default '',
    version integer not null default 1
  );
  create table retailerRules (
    retailerId integer not null references retailers on delete cascade, effectiveFrom text not null,
    rules text not null, primary key (retailerId, effectiveFrom)
  );
  create table listings (
    id SERIAL_KEY, retailerId integer not null references retailers on delete cascade, sku text not null,
    wineId integer not null references wines on delete cascade, gtin text, otherGtins text,
    sizeMl integer, pack integer not null default 1,
    priceCents integer not null, saleCents integer, bonusPoints integer, validFrom text, validTo text,
    seenOn text not null, priceEndsOn text, delistedOn text, sweetnessCode text,
    version integer not null default 1,
    unique (retailerId, sku)
  );
  create index listings_by_wine on listings (wineId);
  create table priceHistory (
    listingId integer not null references listings on delete cascade, seenOn text not null,
    priceCents integer not null, saleCents integer, primary key (listingId, seenOn)
  ) CLUSTERED;
`);

export const prices: MigrationStep = async (db, engine) => {
  await tables(db, engine);
  const added = new Set<unknown>();
  for (const [slug, name, province, board, effectiveFrom, rules] of cellsOf(FIRST_RETAILERS)) {
    if (!added.has(slug))
      await sql`insert into retailers (uuid, slug, name, province, board)
        values (${sql.join([v7(), slug, name, province, Number(board)])})`.execute(db);
    added.add(slug);
    await sql`insert into "retailerRules" ("retailerId", "effectiveFrom", rules)
      select id, ${effectiveFrom}, ${rules} from retailers where slug = ${slug}`.execute(db);
  }
};
