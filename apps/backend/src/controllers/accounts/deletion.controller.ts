import { endAllSessions } from "@/auth/session";
import { discardPhotos } from "@/outside/photos";
import type { Services } from "@/services";

/** Until then the login still works, and opens a new, empty user. */
const REMOVAL_DELAY_MS = 24 * 3600_000;

/** Ends every sign-in and cuts the user off from their login, their handle and their friends. */
export async function requestDeletion({ db, now }: Services, userId: string): Promise<void> {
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

/** Files go first, so that a run that is cut short is finished by the next. Other rows cascade. */
export async function removeDeletedUsers(services: Services): Promise<void> {
  const { db, now } = services;
  const due = await db
    .selectFrom("users")
    .select(["id", "formerLogin"])
    .where("deletionRequestedAt", "<=", new Date(now().getTime() - REMOVAL_DELAY_MS).toISOString())
    .execute();
  for (const { id, formerLogin } of due) {
    const photos = await db.selectFrom("photos").select("key").where("userId", "=", id).execute();
    await discardPhotos(
      services,
      photos.map(({ key }) => key),
    );
    await db.transaction().execute(async (trx) => {
      await trx.deleteFrom("users").where("id", "=", id).execute();
      const usedAgain = trx.selectFrom("users").select("id").where("authSubject", "=", formerLogin);
      await trx
        .deleteFrom("authLogins")
        .where("id", "=", formerLogin)
        .where(({ not, exists }) => not(exists(usedAgain)))
        .execute();
    });
  }
}
