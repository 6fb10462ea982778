import { randomUUID } from "node:crypto";
import type { Selectable } from "kysely";
import { Problem } from "@/problem";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { authOf } from "./better-auth";

export type SignedInUser = Selectable<Tables["users"]>;

/** The user behind a bearer token. Cookies never count, so no other site can act for a user. */
export async function authenticate(services: Services, authorization = ""): Promise<SignedInUser> {
  const session = await authOf(services).api.getSession({
    headers: new Headers({ authorization }),
  });
  if (!session) throw new Problem("unauthenticated", "Sign in to continue.");
  const { db } = services;
  const login = session.user;
  const known = await db
    .selectFrom("users")
    .selectAll()
    .where("authSubject", "=", login.id)
    .executeTakeFirst();
  return (
    known ??
    db
      .insertInto("users")
      .values({
        id: randomUUID(),
        authSubject: login.id,
        handle: login.name,
        province: "ON",
        createdAt: services.now().toISOString(),
      })
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}
