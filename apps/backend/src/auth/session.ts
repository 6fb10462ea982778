import { createHmac, timingSafeEqual } from "node:crypto";
import type { Selectable } from "kysely";
import type { Db } from "@/database/open";
import { precompile } from "@/database/precompile";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { Problem } from "@/utils/problem";

export type SignedInUser = Selectable<Tables["users"]> & { sessionId: string; email: string };

const userBySession = precompile((db, { token, now }: { token: string; now: string }) =>
  db
    .selectFrom("authSessions")
    .innerJoin("authLogins", "authLogins.id", "authSessions.userId")
    .innerJoin("users", "users.authSubject", "authLogins.id")
    .selectAll("users")
    .select(["authSessions.id as sessionId", "authLogins.email"])
    .where("authSessions.token", "=", token)
    .where("authSessions.expiresAt", ">", now),
);

/** Only signed tokens are accepted, so a copy of the database signs nobody in. */
export function signToken({ secret }: Services, sessionToken: string): string {
  return `${sessionToken}.${createHmac("sha256", secret).update(sessionToken).digest("base64url")}`;
}

/** The user behind a bearer token. Cookies never count, so no other site can act for a user. */
export async function sessionUser(
  services: Services,
  authorization = "",
): Promise<SignedInUser | undefined> {
  const [, signed, token] = /^bearer ((\w+)\.\S+)$/i.exec(authorization) ?? [];
  if (!signed || !token) return undefined;
  const [given, expected] = [Buffer.from(signed), Buffer.from(signToken(services, token))];
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) return undefined;
  // Better Auth dates sessions by the system's clock.
  return (await userBySession(services.db, { token, now: new Date().toISOString() }))[0];
}

export async function authenticate(
  services: Services,
  authorization?: string,
): Promise<SignedInUser> {
  const user = await sessionUser(services, authorization);
  if (!user) throw new Problem("unauthenticated", "Sign in to continue.");
  return user;
}

export async function endSession(db: Db, sessionId: string): Promise<void> {
  await db.deleteFrom("authSessions").where("id", "=", sessionId).execute();
}

/** Signs a login out everywhere, and voids its password links. */
export async function endAllSessions(db: Db, loginId: string): Promise<void> {
  await db.deleteFrom("authSessions").where("userId", "=", loginId).execute();
  await db.deleteFrom("authVerifications").where("value", "=", loginId).execute();
}

export async function dropExpiredSessions({ db }: Services): Promise<void> {
  for (const table of ["authSessions", "authVerifications"] as const)
    await db.deleteFrom(table).where("expiresAt", "<", new Date().toISOString()).execute();
}
