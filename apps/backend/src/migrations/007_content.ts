import { sql } from "kysely";
import { FIRST_TIPS } from "./007_first-tips";
import { ddl, type MigrationStep } from "./ddl";

const tables = ddl(`
  create table curatedLists (
    id text primary key, kind text not null, title text not null, sample integer not null default 0,
    createdAt text not null, version integer not null default 1
  );
  create table curatedWines (
    listId text not null references curatedLists on delete cascade, wineId integer not null references wines on delete cascade,
    position integer not null, primary key (listId, wineId)
  );
  create index curated_by_wine on curatedWines (wineId);
  create table videos (
    id text primary key, title text not null, url text not null, durationSec integer not null,
    sample integer not null default 0, createdAt text not null, version integer not null default 1
  );
`);

export const content: MigrationStep = async (db, engine) => {
  await tables(db, engine);
  for (const [slug, tips] of Object.entries(FIRST_TIPS)) {
    const markdown = tips.map((tip) => `- ${tip}`).join("\n");
    await sql`update retailers set "tipsMarkdown" = ${markdown} where slug = ${slug}`.execute(db);
  }
};
