import { ddl } from "./ddl";

export const operations = ddl(`
  create table jobLeases (name text primary key, heldUntil text not null);
  create table rateLimits (key varchar(255) primary key, points integer not null default 0, expire bigint);
`);
