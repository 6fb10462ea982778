import { ddl } from "./ddl";

/** Rows that share a position keep the order that their ids gave them. */
export const contentOrder = ddl(`
  alter table pairings add column position integer not null default 0;
  alter table curatedLists add column position integer not null default 0;
`);
