import { ddl } from "./ddl";

export const search = ddl(`
  create table searchEntries (familyId integer primary key, revision bigint not null unique, entry text not null);
`);
