import { ddl } from "./ddl";

export const accounts = ddl(`
  create table authLogins (
    id text primary key, name text not null, email text not null unique, emailVerified AUTH_FLAG not null,
    image text, createdAt AUTH_TIME not null, updatedAt AUTH_TIME not null
  );
  create table authSessions (
    id text primary key, expiresAt AUTH_TIME not null, token text not null unique,
    createdAt AUTH_TIME not null, updatedAt AUTH_TIME not null, ipAddress text, userAgent text,
    userId text not null references authLogins on delete cascade
  );
  create index auth_sessions_by_login on authSessions (userId);
  create table authCredentials (
    id text primary key, accountId text not null, providerId text not null,
    userId text not null references authLogins on delete cascade, accessToken text, refreshToken text, idToken text,
    accessTokenExpiresAt AUTH_TIME, refreshTokenExpiresAt AUTH_TIME, scope text, password text,
    createdAt AUTH_TIME not null, updatedAt AUTH_TIME not null
  );
  create index auth_credentials_by_login on authCredentials (userId);
  create table authVerifications (
    id text primary key, identifier text not null, value text not null,
    expiresAt AUTH_TIME not null, createdAt AUTH_TIME not null, updatedAt AUTH_TIME not null
  );
  create index auth_verifications_by_identifier on authVerifications (identifier);
  create table users (
    id text primary key, authSubject text unique references authLogins, handle text not null unique, province text not null,
    role text not null default 'user', notifyVintage integer not null default 1, notifySale integer not null default 1,
    revision integer not null default 0, createdAt text not null, deletionRequestedAt text, formerLogin text
  );
  create index users_to_delete on users (deletionRequestedAt) where deletionRequestedAt is not null;
  create table photos (key text primary key, userId text references users on delete cascade, createdAt text not null);
  create index photos_by_user on photos (userId);
`);
