import { digestOf, recordDeletions } from "@/auth/deleted-users";
import { discardPhotos } from "@/outside/photos";
import type { Services } from "@/services";

/** Until then the login still works, and opens a new, empty user. */
const REMOVAL_DELAY_MS = 24 * 3600_000;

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
      await recordDeletions(trx, [digestOf(id)]);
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
