import { ddl } from "./ddl";

export const restores = ddl(`
  create table deletedUsers (digest text primary key) CLUSTERED;
  create table revisionGaps (
    userId text not null references users on delete cascade, lastKept integer not null, resumesAt integer not null,
    primary key (userId, resumesAt)
  ) CLUSTERED;
  alter table users add column provinceChosen integer not null default 1;
`);
