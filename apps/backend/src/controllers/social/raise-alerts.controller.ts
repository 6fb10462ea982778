import type { Selectable } from "kysely";
import { v7 } from "uuid";
import { listingsEverywhere } from "@/catalogue/listings";
import type { Db } from "@/database/open";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { giveWay } from "@/utils/event-loop";
import { wordNewVintage, wordSale, type AlertWords } from "./alert-words";
import { newerInStock, nextTurn, runningSales, saleNews, type Sale } from "./wine-news";

type Like = Selectable<Tables["likes"]> &
  Pick<Selectable<Tables["users"]>, "province" | "notifySale" | "notifyVintage"> & {
    familyId: number;
  };

/** Queues the pushes in the alert's own transaction, so that a restart loses neither. */
async function addAlert(
  trx: Db,
  now: Date,
  { userId, notifySale, notifyVintage }: Like,
  wineId: number,
  words: AlertWords,
): Promise<void> {
  const createdAt = now.toISOString();
  const alert = await trx
    .insertInto("alerts")
    .values({ id: v7(), userId, wineId, createdAt, ...words })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!alert || !(words.kind === "sale" ? notifySale : notifyVintage)) return;
  for (const { token } of await trx
    .selectFrom("pushTokens")
    .select("token")
    .where("userId", "=", userId)
    .execute()) {
    await trx.insertInto("pushes").values({ alertId: alert.id, token, dueAt: createdAt }).execute();
  }
}

/**
 * Alerts come from the data as it stands, so the order in which it arrived doesn't matter. Sales are
 * remembered for every province, so moving to another makes none of them news.
 */
async function lookForNews(services: Services, like: Like, toldOf: Set<number>): Promise<void> {
  const { db, now } = services;
  const { userId, wineId, familyId, province, changes } = like;
  const family = await listingsEverywhere(services, familyId, province);
  const sale = saleNews(family, like, JSON.parse(like.knownSales) as Sale[]);
  const years = (await newerInStock(db, wineId, province)).filter(
    ({ vintageKey, createdAt }) => vintageKey > like.knownVintage || createdAt > like.createdAt,
  );
  await db.transaction().execute(async (trx) => {
    // After another look or another change this finds nothing, and leaves the like to that one.
    const claimed = await trx
      .updateTable("likes")
      .set({
        knownSales: JSON.stringify(runningSales(family.listings)),
        checkAt: nextTurn(family.listings),
        changes: changes + 1,
      })
      .where((eb) => eb.and({ userId, wineId, changes }))
      .returning("wineId")
      .executeTakeFirst();
    if (!claimed) return;
    for (const year of years)
      await addAlert(trx, now(), like, year.id, wordNewVintage(year.vintageKey));
    // Two liked years of one wine share its sale.
    if (!sale || toldOf.has(sale.listing.id)) return;
    toldOf.add(sale.listing.id);
    await addAlert(trx, now(), like, sale.listing.wineId, wordSale(sale, wineId));
  });
}

/** Looks at the user's likes whose wines have changed, or have a sale that has just begun or ended. */
export async function raiseAlertsFor(services: Services, userId: string): Promise<void> {
  const due = await services.db
    .selectFrom("likes")
    .innerJoin("users", "users.id", "likes.userId")
    .innerJoin("wines", "wines.id", "likes.wineId")
    .where("likes.userId", "=", userId)
    .where("checkAt", "<=", services.now().toISOString())
    .where("deletionRequestedAt", "is", null)
    .selectAll("likes")
    .select(["province", "notifySale", "notifyVintage", "familyId"])
    .execute();
  const toldOf = new Set<number>();
  for (const like of due) {
    await lookForNews(services, like, toldOf);
    await giveWay();
  }
}

export async function raiseAllAlerts(services: Services): Promise<void> {
  const due = await services.db
    .selectFrom("likes")
    .select("userId")
    .distinct()
    .where("checkAt", "<=", services.now().toISOString())
    .execute();
  for (const { userId } of due)
    if (!services.stopping.aborted) await raiseAlertsFor(services, userId);
}
