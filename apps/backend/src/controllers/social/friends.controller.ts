import { vintageFactsOf, type VintageFacts } from "@wrs/rules/catalogue/vintage";
import { MAX_FOLLOWS, type FriendAddition, type Person } from "@wrs/schemas/friend";
import type { Province } from "@wrs/schemas/province";
import type { SelectQueryBuilder } from "kysely";
import { wineIdOf } from "@/catalogue/wine-rows";
import { withWineSummaries } from "@/controllers/wines/wines.controller";
import { countRows } from "@/database/count-rows";
import type { Db } from "@/database/open";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { pageOf } from "@/utils/paging";
import { foundOr404, Problem } from "@/utils/problem";

const PAGE_SIZE = 30;

function others(
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, "users", { id: string; handle: string }> {
  return db
    .selectFrom("users")
    .select(["id", "handle"])
    .where("id", "!=", userId)
    .where("deletionRequestedAt", "is", null);
}

export async function findPeople(db: Db, userId: string, handle = ""): Promise<Person[]> {
  const follows = db.selectFrom("follows").select("followeeId").where("followerId", "=", userId);
  const start = handle.trim().replace(/^@/, "").toLowerCase();
  const people = others(db, userId).orderBy("handle");
  const query = start
    ? people.where("handle", ">=", start).limit(PAGE_SIZE)
    : people.where("id", "in", follows);
  const followed = new Set((await follows.execute()).map(({ followeeId }) => followeeId));
  return (await query.execute())
    .filter((person) => person.handle.startsWith(start))
    .map((person) => ({ ...person, following: followed.has(person.id) }));
}

export async function setFollowing(
  db: Db,
  followerId: string,
  followeeId: string,
  following: boolean,
): Promise<void> {
  if (!following) {
    await db
      .deleteFrom("follows")
      .where((eb) => eb.and({ followerId, followeeId }))
      .execute();
    return;
  }
  foundOr404(
    await others(db, followerId).where("id", "=", followeeId).executeTakeFirst(),
    "person",
  );
  const followed = others(db, followeeId)
    .innerJoin("follows", "followeeId", "id")
    .where("followerId", "=", followerId);
  if ((await countRows(followed)) >= MAX_FOLLOWS) {
    throw new Problem("conflict", `You can follow up to ${MAX_FOLLOWS} people.`);
  }
  await db
    .insertInto("follows")
    .values({ followerId, followeeId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The only way that one user's cellar reaches another. */
function sharedWith(
  db: Db,
  userId: string,
): SelectQueryBuilder<
  Tables,
  "follows" | "users" | "cellarEntries" | "wines",
  { handle: string; bottleYear: number | null }
> {
  return db
    .selectFrom("follows")
    .innerJoin("users", "users.id", "followeeId")
    .innerJoin("cellarEntries", "cellarEntries.userId", "followeeId")
    .innerJoin("wines", "wines.id", "cellarEntries.wineId")
    .where("followerId", "=", userId)
    .where("deletionRequestedAt", "is", null)
    .where("shareable", "=", 1)
    .where("deletedAt", "is", null)
    .select(["handle", "bottleYear"]);
}

export async function friendFeed(
  services: Services,
  userId: string,
  province: Province,
  cursor?: string,
): Promise<{ items: FriendAddition[]; nextCursor: string | null }> {
  const [before = "9999", beforeId = ""] = cursor?.split("_") ?? [];
  const rows = await sharedWith(services.db, userId)
    .leftJoin("wines as bottled", (join) =>
      join
        .onRef("bottled.familyId", "=", "wines.familyId")
        .onRef("bottled.vintageKey", "=", "bottleYear"),
    )
    .select(["cellarEntries.id", "cellarEntries.createdAt as addedAt"])
    .select((eb) => eb.fn.coalesce("bottled.id", "wines.id").as("wineId"))
    .where((eb) =>
      eb(
        eb.refTuple("cellarEntries.createdAt", "cellarEntries.id"),
        "<",
        eb.tuple(before, beforeId),
      ),
    )
    .orderBy("cellarEntries.createdAt", "desc")
    .orderBy("cellarEntries.id", "desc")
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = pageOf(rows, PAGE_SIZE, ({ addedAt, id }) => `${addedAt}_${id}`);
  const additions = await withWineSummaries(services, page.items, province);
  const items = additions.map(({ bottleYear, wine, ...addition }) => {
    if (bottleYear === null || bottleYear === wine.vintage) return { ...addition, wine };
    // A score and a price never move between years.
    const { id, vintage, nonVintage, price } = wine;
    const otherVintagePrice = price ? { id, vintage, nonVintage, price } : wine.otherVintagePrice;
    const unknown = { score: null, price: null, otherVintagePrice, otherSale: null };
    return { ...addition, wine: { ...wine, ...vintageFactsOf(bottleYear), ...unknown } };
  });
  return { ...page, items };
}

export async function friendsWithWine(
  db: Db,
  userId: string,
  wineUuid: string,
): Promise<(VintageFacts & { handle: string })[]> {
  const family = db
    .selectFrom("wines")
    .select("familyId")
    .where("id", "=", await wineIdOf(db, wineUuid));
  const rows = await sharedWith(db, userId)
    .select("vintageKey")
    .distinct()
    .where("familyId", "=", family)
    .where("quantity", ">", 0)
    .orderBy("handle")
    .limit(PAGE_SIZE)
    .execute();
  return rows.map(({ handle, bottleYear, vintageKey }) => ({
    handle,
    ...vintageFactsOf(bottleYear ?? vintageKey),
  }));
}
