import { MAX_LIKES } from "@wrs/schemas/like";
import type { SignedInUser } from "@/auth/session";
import { listingsEverywhere } from "@/catalogue/listings";
import { wineIdOf } from "@/catalogue/wine-rows";
import { countRows } from "@/database/count-rows";
import type { Db } from "@/database/open";
import type { Services } from "@/services";
import { Problem } from "@/utils/problem";
import { newerInStock, nextTurn, runningSales } from "./wine-news";

export async function likedWineIds(db: Db, userId: string): Promise<number[]> {
  const rows = await db
    .selectFrom("likes")
    .select("wineId")
    .where("userId", "=", userId)
    .orderBy("createdAt", "desc")
    .execute();
  return rows.map(({ wineId }) => wineId);
}

export async function isLiked(db: Db, userId: string, wineUuid: string): Promise<boolean> {
  const wineId = await wineIdOf(db, wineUuid);
  const like = db
    .selectFrom("likes")
    .select("wineId")
    .where((eb) => eb.and({ userId, wineId }));
  return (await like.executeTakeFirst()) !== undefined;
}

export async function setLiked(
  services: Services,
  { id: userId, province }: SignedInUser,
  wineUuid: string,
  liked: boolean,
): Promise<void> {
  const { db } = services;
  const wineId = await wineIdOf(db, wineUuid);
  if (!liked) {
    await db
      .deleteFrom("likes")
      .where((eb) => eb.and({ userId, wineId }))
      .execute();
    return;
  }
  const others = db.selectFrom("likes").where("userId", "=", userId).where("wineId", "!=", wineId);
  if ((await countRows(others)) >= MAX_LIKES)
    throw new Problem("conflict", `You can like up to ${MAX_LIKES} wines.`);
  // What is already in stores or on sale isn't news.
  const newer = await newerInStock(db, wineId, province);
  const knownVintage = Math.max(0, ...newer.map(({ vintageKey }) => vintageKey));
  const { familyId } = await db
    .selectFrom("wines")
    .select("familyId")
    .where("id", "=", wineId)
    .executeTakeFirstOrThrow();
  const { listings } = await listingsEverywhere(services, familyId, province);
  const knownSales = JSON.stringify(runningSales(listings));
  await db
    .insertInto("likes")
    .values({
      userId,
      wineId,
      knownVintage,
      knownSales,
      checkAt: nextTurn(listings),
      createdAt: services.now().toISOString(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
