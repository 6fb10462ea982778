import type { WineAlert } from "@wrs/schemas/alert";
import type { Province } from "@wrs/schemas/province";
import type { SignedInUser } from "@/auth/session";
import { withWineSummaries } from "@/controllers/wines/wines.controller";
import type { Db } from "@/database/open";
import type { Services } from "@/services";
import { pageOf } from "@/utils/paging";
import { foundOr404 } from "@/utils/problem";
import { headlineOf } from "./alert-words";
import { raiseAlertsFor } from "./raise-alerts.controller";

const PAGE_SIZE = 30;

export async function alertInbox(
  services: Services,
  user: SignedInUser,
  province: Province,
  cursor?: string,
): Promise<{ items: WineAlert[]; nextCursor: string | null }> {
  if (!cursor) await raiseAlertsFor(services, user.id);
  const own = services.db
    .selectFrom("alerts")
    .select(["id", "kind", "state", "headline", "detail", "createdAt", "wineId"])
    .where("userId", "=", user.id);
  const rows = await (cursor ? own.where("id", "<", cursor) : own)
    .orderBy("id", "desc")
    .limit(PAGE_SIZE + 1)
    .execute();
  const worded = rows.map((row) => ({ ...row, headline: headlineOf(row) }));
  const page = pageOf(worded, PAGE_SIZE, ({ id }) => id);
  return { ...page, items: await withWineSummaries(services, page.items, province) };
}

export async function markAlertRead(db: Db, userId: string, id: string): Promise<void> {
  foundOr404(
    await db
      .updateTable("alerts")
      .set({ state: "read" })
      .where((eb) => eb.and({ id, userId }))
      .returning("id")
      .executeTakeFirst(),
    "alert",
  );
}

export async function setPushToken(
  db: Db,
  { id: userId, sessionId }: SignedInUser,
  token: string | null,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await trx
      .deleteFrom("pushTokens")
      .where("sessionId", "=", sessionId)
      .where("token", "!=", token ?? "")
      .execute();
    if (!token) return;
    // Pushes that wait for a phone's last user go with their token.
    await trx
      .deleteFrom("pushTokens")
      .where("token", "=", token)
      .where("sessionId", "!=", sessionId)
      .execute();
    await trx
      .insertInto("pushTokens")
      .values({ token, userId, sessionId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}
