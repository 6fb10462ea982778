import { createHash } from "node:crypto";
import type { Db } from "@/database/open";
import type { Services } from "@/services";
import { endAllSessions } from "./session";

/** Ends every sign-in and cuts the user off from their login, their handle and their friends. */
export async function requestDeletion(
  { db, now }: Pick<Services, "db" | "now">,
  userId: string,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const user = await trx
      .updateTable("users")
      .set(({ ref }) => ({
        formerLogin: ref("authSubject"),
        authSubject: null,
        // No handle has a dash, so this one is free and the old one is released.
        handle: userId,
        deletionRequestedAt: now().toISOString(),
      }))
      .where("id", "=", userId)
      .where("deletionRequestedAt", "is", null)
      .returning("formerLogin")
      .executeTakeFirst();
    if (user?.formerLogin) await endAllSessions(trx, user.formerLogin);
    await trx
      .updateTable("cellarEntries")
      .set({ shareable: 0 })
      .where("userId", "=", userId)
      .execute();
  });
}

/** Tells nothing to anyone who doesn't already hold the id. */
export function digestOf(userId: string): string {
  return createHash("sha256").update(userId).digest("base64url");
}

export async function recordDeletions(db: Db, digests: Iterable<string>): Promise<void> {
  for (const digest of digests)
    await db
      .insertInto("deletedUsers")
      .values({ digest })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
}

export async function wasDeleted(db: Db, userId: string): Promise<boolean> {
  const found = await db
    .selectFrom("deletedUsers")
    .select("digest")
    .where("digest", "=", digestOf(userId))
    .unionAll(
      db
        .selectFrom("users")
        .select("id as digest")
        .where("id", "=", userId)
        .where("deletionRequestedAt", "is not", null),
    )
    .execute();
  return found.length > 0;
}
