import type { AlertKind } from "@wrs/schemas/alert";
import { sql, type Selectable, type SelectQueryBuilder, type SqlBool } from "kysely";
import { v7 } from "uuid";
import type { Db } from "@/database/open";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { giveWay } from "@/utils/event-loop";
import { continuesSale, newerInStock, runningSales, type Sale } from "./wine-news";

type Like = Selectable<Tables["likes"]> &
  Pick<Selectable<Tables["users"]>, "province" | "notifySale" | "notifyVintage"> &
  Record<"mayBeOnSale" | "hasUntoldYear", SqlBool>;

const LIKES_PER_PAGE = 100;
const MAY_BE_ON_SALE = sql<SqlBool>`exists (
  select 1 from listings cross join retailers
  where listings."wineId" = likes."wineId" and retailers.id = "retailerId"
    and retailers.province = users.province and "saleCents" is not null)`;
const HAS_UNTOLD_YEAR = sql<SqlBool>`exists (
  select 1 from wines liked join wines newer
    on newer."familyId" = liked."familyId" and newer."vintageKey" > liked."vintageKey"
  where liked.id = likes."wineId"
    and (newer."vintageKey" > "knownVintage" or newer."createdAt" > likes."createdAt"))`;

/** Queues the pushes in the alert's own transaction, so that a restart loses neither. */
async function addAlert(
  trx: Db,
  now: Date,
  { userId, notifySale, notifyVintage }: Like,
  wineId: number,
  kind: AlertKind,
): Promise<void> {
  const createdAt = now.toISOString();
  const alert = await trx
    .insertInto("alerts")
    .values({ id: v7(), userId, wineId, kind, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!alert || !(kind === "sale" ? notifySale : notifyVintage)) return;
  for (const { token } of await trx
    .selectFrom("pushTokens")
    .select("token")
    .where("userId", "=", userId)
    .execute()) {
    await trx.insertInto("pushes").values({ alertId: alert.id, token, dueAt: createdAt }).execute();
  }
}

async function raiseVintageAlerts({ db, now }: Services, like: Like): Promise<void> {
  for (const wine of await newerInStock(db, like.wineId, like.province)) {
    if (wine.vintageKey <= like.knownVintage && wine.createdAt <= like.createdAt) continue;
    const told = await db
      .selectFrom("alerts")
      .select("id")
      .where((eb) => eb.and({ userId: like.userId, wineId: wine.id, kind: "new_vintage" }))
      .executeTakeFirst();
    if (!told)
      await db.transaction().execute((trx) => addAlert(trx, now(), like, wine.id, "new_vintage"));
  }
}

async function raiseSaleAlert(services: Services, like: Like): Promise<void> {
  const { userId, wineId, knownSales, province } = like;
  const sales = await runningSales(services, wineId, province);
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
    if (claimed && started) await addAlert(trx, services.now(), like, wineId, "sale");
  });
}

/** Most likes have no news, which one query can tell for a page of them. */
function selectLikes(db: Db): SelectQueryBuilder<Tables, "likes" | "users", Like> {
  return db
    .selectFrom("likes")
    .innerJoin("users", "users.id", "likes.userId")
    .where("deletionRequestedAt", "is", null)
    .selectAll("likes")
    .select(["province", "notifySale", "notifyVintage"])
    .select([MAY_BE_ON_SALE.as("mayBeOnSale"), HAS_UNTOLD_YEAR.as("hasUntoldYear")]);
}

/** Alerts come from the data as it stands, so the order in which it arrived doesn't matter. */
async function raiseAlerts(services: Services, likes: Like[]): Promise<void> {
  for (const like of likes) {
    if (like.hasUntoldYear) await raiseVintageAlerts(services, like);
    if (like.mayBeOnSale || like.knownSales !== "[]") await raiseSaleAlert(services, like);
    await giveWay();
  }
}

export async function raiseAlertsFor(services: Services, userId: string): Promise<void> {
  await raiseAlerts(
    services,
    await selectLikes(services.db).where("userId", "=", userId).execute(),
  );
}

export async function raiseAllAlerts(services: Services): Promise<void> {
  for (let last: Pick<Like, "userId" | "wineId"> | undefined = { userId: "", wineId: 0 }; last;) {
    const likes: Like[] = await selectLikes(services.db)
      .where(sql<SqlBool>`("userId", "wineId") > (${last.userId}, ${last.wineId})`)
      .orderBy("userId")
      .orderBy("wineId")
      .limit(LIKES_PER_PAGE)
      .execute();
    await raiseAlerts(services, likes);
    last = likes[LIKES_PER_PAGE - 1];
  }
}
