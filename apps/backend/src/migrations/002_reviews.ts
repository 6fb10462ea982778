import { sql } from "kysely";
import { v7 } from "uuid";
import { FIRST_PAIRINGS } from "./002_first-pairings";
import { cellsOf, ddl, type MigrationStep } from "./ddl";

const createTables = ddl(`
  create table reviews (
    id SERIAL_KEY, uuid text not null unique, wineId integer not null references wines on delete cascade,
    score integer not null, text text not null, reviewer text not null, rights text not null default '',
    state text not null, publishedAt text, editorSummary text, overrideReason text,
    analysis text not null, rulesVersion integer not null, version integer not null default 1
  );
  create index reviews_by_wine on reviews (wineId, state, publishedAt, score);
  create index reviews_by_rules on reviews (rulesVersion);
  create table pairingsEdition (edition text primary key);
  insert into pairingsEdition values ('first');
  create table pairings (
    id text primary key, style text not null, grape text, dish text not null, note text not null,
    vegetarian integer not null default 0, version integer not null default 1
  );
`);

export const reviews: MigrationStep = async (db, engine) => {
  await createTables(db, engine);
  // Ids ascend, and give the order.
  const rows = cellsOf(FIRST_PAIRINGS).flatMap(([style, grapes, dish, note, vegetarian]) =>
    (grapes ? grapes.split(", ") : [null]).map(
      (grape) => sql`(${sql.join([v7(), style, grape, dish, note, vegetarian ? 1 : 0])})`,
    ),
  );
  await sql`insert into pairings (id, style, grape, dish, note, vegetarian) values ${sql.join(rows)}`.execute(
    db,
  );
};
