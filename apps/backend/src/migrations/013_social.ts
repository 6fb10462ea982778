import { ddl } from "./ddl";

export const social = ddl(`
  create table likes (
    userId text not null references users on delete cascade, wineId integer not null references wines on delete cascade,
    createdAt text not null, knownVintage integer not null default 0, knownSales text not null default '[]',
    primary key (userId, wineId)
  );
  create index likes_by_wine on likes (wineId);
  create table alerts (
    id text primary key, userId text not null references users on delete cascade,
    wineId integer not null references wines on delete cascade, kind text not null,
    state text not null default 'unread', createdAt text not null
  );
  create index alerts_by_user on alerts (userId, id);
  create index alerts_by_wine on alerts (wineId);
  create unique index one_vintage_alert on alerts (userId, wineId) where kind = 'new_vintage';
  create table follows (
    followerId text not null references users on delete cascade, followeeId text not null references users on delete cascade,
    primary key (followerId, followeeId)
  );
  create index follows_by_followee on follows (followeeId);
  create table pushTokens (
    token text primary key, userId text not null references users on delete cascade,
    sessionId text not null references authSessions on delete cascade
  );
  create index push_tokens_by_user on pushTokens (userId);
  create index push_tokens_by_session on pushTokens (sessionId);
  create table pushes (
    id SERIAL_KEY, alertId text not null references alerts on delete cascade,
    token text not null references pushTokens on delete cascade, dueAt text not null,
    attempts integer not null default 0
  );
  create index pushes_by_due on pushes (dueAt);
  create index pushes_by_alert on pushes (alertId);
  create index pushes_by_token on pushes (token);
  create table pushTickets (id text primary key, token text not null references pushTokens on delete cascade, sentAt text not null);
  create index push_tickets_by_token on pushTickets (token);
`);
