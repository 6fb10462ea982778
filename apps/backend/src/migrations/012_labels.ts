import { ddl } from "./ddl";

export const labels = ddl(`
  create table labels (
    id SERIAL_KEY, uuid text not null unique, wineId integer not null references wines on delete cascade,
    photoKey text not null unique, digest text not null, position integer, features BYTES
  );
  create index labels_by_wine on labels (wineId);
  create index labels_by_position on labels (position);
  create table labelCounter (lastPosition integer not null);
  insert into labelCounter values (0);
`);
