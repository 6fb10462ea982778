import { ddl } from "./ddl";

export const content = ddl(`
  create table curatedLists (
    id text primary key, kind text not null, title text not null, sample integer not null default 0,
    createdAt text not null, version integer not null default 1
  );
  create table curatedWines (
    listId text not null references curatedLists on delete cascade, wineId integer not null references wines on delete cascade,
    position integer not null, primary key (listId, wineId)
  );
  create table videos (
    id text primary key, title text not null, url text not null, durationSec integer not null,
    sample integer not null default 0, createdAt text not null, version integer not null default 1
  );
`);
