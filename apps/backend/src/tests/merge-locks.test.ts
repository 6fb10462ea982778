import { mergeFamiliesEndpoint } from "@wrs/schemas/admin/duplicates";
import { healthEndpoint } from "@wrs/schemas/endpoint";
import { setLikedEndpoint } from "@wrs/schemas/like";
import { sql } from "kysely";
import { expect, test, vi } from "vitest";
import { mergeFamilies } from "@/catalogue/merge";
import { Workspace } from "@/imports/saving/workspace";
import { asProblem } from "@/utils/problem";
import { addEntry, changesOf } from "./helpers/cellar";
import { refusalOf, startEditing } from "./helpers/editing";
import { shelvesOf } from "./helpers/shelves";

const { backend, shelves, call, shopperSees } = await startEditing();
const { db, services } = backend;
const onPostgres = test.runIf(services.engine === "postgres");

async function untilOneWaits() {
  const waiting = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await waiting.execute(db)).rows.length > 0, 4000);
}

onPostgres(
  "a merge that waits for an import holds up no cellar edit, scan or health check",
  async () => {
    const [kept, gone] = [await shelves.wine("Kept"), await shelves.wine("Gone")];
    const shopper = await backend.signUp();
    let finishImport;
    const run = Workspace.open(services, (space) =>
      space.transaction(true, async () => {
        await shelvesOf({ ...backend, db: space.db }).listing(gone, "bcliquor");
        await new Promise((resolve) => (finishImport = resolve));
      }),
    );
    await vi.waitUntil(() => finishImport, 4000);
    const merged = refusalOf(
      call(mergeFamiliesEndpoint, { params: { id: gone.uuid }, body: { intoId: kept.uuid } }),
    );
    await untilOneWaits();

    // More edits than the pool has connections. Were they to wait for the merge, nothing here would end.
    await Promise.all(Array.from({ length: 15 }, () => addEntry(shopper, { wineId: gone.uuid })));
    expect((await shopperSees(gone.uuid)).name).toBe("Gone");
    expect((await backend.call(healthEndpoint, {})).ok).toBe(true);

    finishImport();
    await run;
    expect(await merged).toBe("accepted");
    expect((await shopperSees(kept.uuid)).price).not.toBeNull();
    expect((await changesOf(shopper)).entries.map(({ wine }) => wine.id)).toEqual(
      Array(15).fill(kept.uuid),
    );
  },
);

onPostgres(
  "an edit that meets a merge is told to try again, and other wines don't wait",
  async () => {
    const [kept, gone, other] = [
      await shelves.wine("Stays"),
      await shelves.wine("Goes"),
      await shelves.wine("Other"),
    ];
    const [late, bystander] = [await backend.signUp(), await backend.signUp()];
    const like = () =>
      refusalOf(late.call(setLikedEndpoint, { params: { id: gone.uuid }, body: { liked: true } }));
    let raced;
    await db.transaction().execute(async (trx) => {
      await mergeFamilies(
        { trx, engine: "postgres", now: services.now() },
        gone.familyId,
        kept.familyId,
      );
      raced = like();
      await untilOneWaits();
      await addEntry(bystander, { wineId: other.uuid });
      expect((await shopperSees(gone.uuid)).name).toBe("Goes");
    });
    expect([await raced, await like()]).toEqual(["unavailable", "accepted"]);
  },
);

test("any other broken reference is a bug, which no retry mends", async () => {
  const wine = await shelves.wine("Unshelved");
  const count = { wineId: wine.id, storeId: 404, quantity: 1, updatedAt: "2027-01-05" };
  const error = await db
    .insertInto("stock")
    .values(count)
    .execute()
    .catch((thrown) => thrown);
  expect([error.message, asProblem(error)]).toEqual([
    expect.stringMatching(/foreign key/i),
    undefined,
  ]);
});
