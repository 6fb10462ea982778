import { ddl } from "./ddl";

/** An empty `checkAt` comes before every instant, so each like is looked at once. */
export const alertNews = ddl(`
  alter table likes add column checkAt text default '';
  alter table likes add column changes integer not null default 0;
  create index likes_to_check on likes (checkAt) where checkAt is not null;
  alter table alerts add column headline text;
  alter table alerts add column detail text;
`);
