import { setImmediate as letRequestsIn } from "node:timers/promises";
import type { AlertKind } from "@wrs/schemas/alert";
import type { Selectable } from "kysely";
import { v7 } from "uuid";
import type { Db } from "@/database/open";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { continuesSale, newerInStock, runningSales, type Sale } from "./wine-news.controller";

type Liker = Selectable<Tables["users"]>;
type Like = Selectable<Tables["likes"]>;

const USERS_PER_PAGE = 200;

/** Queues the pushes in the alert's own transaction, so that a restart loses neither. */
async function addAlert(
  trx: Db,
  now: Date,
  user: Liker,
  wineId: number,
  kind: AlertKind,
): Promise<void> {
  const createdAt = now.toISOString();
  const alert = await trx
    .insertInto("alerts")
    .values({ id: v7(), userId: user.id, wineId, kind, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!alert || !(kind === "sale" ? user.notifySale : user.notifyVintage)) return;
  for (const { token } of await trx
    .selectFrom("pushTokens")
    .select("token")
    .where("userId", "=", user.id)
    .execute()) {
    await trx.insertInto("pushes").values({ alertId: alert.id, token, dueAt: createdAt }).execute();
  }
}

async function raiseVintageAlerts({ db, now }: Services, user: Liker, like: Like): Promise<void> {
  for (const wine of await newerInStock(db, like.wineId, user.province)) {
    if (wine.vintageKey <= like.knownVintage && wine.createdAt <= like.createdAt) continue;
    const told = await db
      .selectFrom("alerts")
      .select("id")
      .where((eb) => eb.and({ userId: user.id, wineId: wine.id, kind: "new_vintage" }))
      .executeTakeFirst();
    if (!told)
      await db.transaction().execute((trx) => addAlert(trx, now(), user, wine.id, "new_vintage"));
  }
}

async function raiseSaleAlert(
  services: Services,
  user: Liker,
  { userId, wineId, knownSales }: Like,
): Promise<void> {
  const sales = await runningSales(services, wineId, user.province);
  if (JSON.stringify(sales) === knownSales) return;
  const known = JSON.parse(knownSales) as Sale[];
  const started = sales.some((sale) => !known.some((earlier) => continuesSale(earlier, sale)));
  await services.db.transaction().execute(async (trx) => {
    // Only one of two runs at the same moment still finds the old value.
    const claimed = await trx
      .updateTable("likes")
      .set({ knownSales: JSON.stringify(sales) })
      .where((eb) => eb.and({ userId, wineId, knownSales }))
      .returning("wineId")
      .executeTakeFirst();
    if (claimed && started) await addAlert(trx, services.now(), user, wineId, "sale");
  });
}

/** Alerts come from the data as it stands, so the order in which it arrived doesn't matter. */
export async function raiseAlertsFor(services: Services, user: Liker): Promise<void> {
  for (const like of await services.db
    .selectFrom("likes")
    .selectAll()
    .where("userId", "=", user.id)
    .execute()) {
    await raiseVintageAlerts(services, user, like);
    await raiseSaleAlert(services, user, like);
    await letRequestsIn();
  }
}

export async function raiseAllAlerts(services: Services): Promise<void> {
  for (let after: string | undefined = ""; after !== undefined;) {
    const users: Liker[] = await services.db
      .selectFrom("users")
      .selectAll()
      .where("id", ">", after)
      .where("deletionRequestedAt", "is", null)
      .orderBy("id")
      .limit(USERS_PER_PAGE)
      .execute();
    for (const user of users) await raiseAlertsFor(services, user);
    after = users[USERS_PER_PAGE - 1]?.id;
    await letRequestsIn();
  }
}
