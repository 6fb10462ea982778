import { unwrap } from "@wrs/api-client/outcome";
import {
  friendFeedEndpoint,
  friendsWithWineEndpoint,
  peopleEndpoint,
  setFollowingEndpoint,
} from "@wrs/schemas/friend";
import { likedEndpoint, MAX_LIKES, setLikedEndpoint } from "@wrs/schemas/like";
import { afterAll, expect, test } from "vitest";
import { raiseAllAlerts } from "@/controllers/social/raise-alerts.controller";
import { startBackend } from "./helpers/backend";
import { addEntry } from "./helpers/cellar";
import { shelvesOf } from "./helpers/shelves";

const backend = await startBackend({ at: "2027-01-06T18:00:00Z" });
const { db, services } = backend;
const shelves = shelvesOf(backend);
const query = { province: "ON" };
afterAll(backend.stop);

async function ontarian() {
  const user = await backend.signUp();
  await db.updateTable("users").set({ province: "ON" }).where("id", "=", user.id).execute();
  return {
    ...user,
    like: ({ uuid }, liked = true) =>
      user.call(setLikedEndpoint, { params: { id: uuid }, body: { liked } }),
    follow: ({ id }, following = true) =>
      user.call(setFollowingEndpoint, { params: { id }, body: { following } }),
  };
}

test("likes stop at the limit, and the job reaches every one", async () => {
  const [user, wines] = [await ontarian(), []];
  await db.transaction().execute(async (trx) => {
    const { wine } = shelvesOf({ ...backend, db: trx });
    while (wines.length <= MAX_LIKES) wines.push(await wine(`Many ${wines.length}`));
  });
  const like = { userId: user.id, knownVintage: 0, knownSales: "[]", createdAt: "2027" };
  const [extra, ...liked] = wines;
  await db
    .insertInto("likes")
    .values(liked.map(({ id }) => ({ ...like, wineId: id })))
    .execute();
  expect((await user.like(extra)).error.code).toBe("conflict");
  expect((await user.like(liked[0])).ok).toBe(true);
  for (const [{ uuid }, expected] of [
    [extra, false],
    [liked[0], true],
  ])
    expect(unwrap(await user.call(likedEndpoint, { params: { id: uuid } }))).toEqual({
      liked: expected,
    });

  await shelves.listing(liked.at(-1), "lcbo", { saleCents: 1000 });
  await raiseAllAlerts(services);
  const alerts = db.selectFrom("alerts").select("wineId").where("userId", "=", user.id);
  expect(await alerts.execute()).toEqual([{ wineId: liked.at(-1).id }]);
});

test("a follower sees shared entries, and nothing private", async () => {
  const [user, friend] = [await ontarian(), await ontarian()];
  const [shared, hidden] = [await shelves.wine("Shared"), await shelves.wine("Hidden")];
  await addEntry(friend, {
    wineId: shared.uuid,
    shareable: true,
    notes: "secret",
    pricePaidCents: 4321,
  });
  await addEntry(friend, { wineId: hidden.uuid });
  const feed = async () => unwrap(await user.call(friendFeedEndpoint, { query })).items;
  const holders = async ({ uuid }) =>
    unwrap(await user.call(friendsWithWineEndpoint, { params: { id: uuid } })).items;
  expect(await feed()).toEqual([]);

  await user.follow(friend);
  expect(unwrap(await user.call(peopleEndpoint, { query: {} })).items).toEqual([
    { id: friend.id, handle: friend.handle, following: true },
  ]);
  expect(await feed()).toMatchObject([{ handle: friend.handle, wine: { id: shared.uuid } }]);
  expect(JSON.stringify(await feed())).not.toMatch(/secret|pricePaid/);
  expect([await holders(shared), await holders(hidden)]).toMatchObject([
    [{ handle: friend.handle }],
    [],
  ]);

  await user.follow(friend, false);
  expect(await feed()).toEqual([]);
  expect((await user.follow(user)).error.code).toBe("not_found");
});

test("a friend's bottle shows its own year, and another year's score and price never as its own", async () => {
  const [user, friend] = [await ontarian(), await ontarian()];
  const listed = await shelves.wine("Kept", { vintage: 2022 });
  const older = await shelves.wine("Kept", { vintage: 2018 });
  await shelves.listing(listed, "lcbo");
  await shelves.review(listed, 93);
  await user.follow(friend);
  for (const bottleYear of [2018, 2015])
    await addEntry(friend, { wineId: listed.uuid, bottleYear, shareable: true });
  const { items } = unwrap(await user.call(friendFeedEndpoint, { query }));
  const unknown = { score: null, price: null, otherVintagePrice: { vintage: 2022 } };
  expect(items.map(({ wine }) => wine).sort((a, b) => a.vintage - b.vintage)).toMatchObject([
    { id: listed.uuid, vintage: 2015, ...unknown },
    { id: older.uuid, vintage: 2018, ...unknown },
  ]);
});
