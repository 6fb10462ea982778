import { attentionEndpoint } from "@wrs/schemas/admin/attention";
import { decideDuplicatesEndpoint, duplicatesEndpoint } from "@wrs/schemas/admin/duplicates";
import { sql } from "kysely";
import { beforeEach, expect, test } from "vitest";
import type { EnsuredWine } from "@/catalogue/add-wines";
import { openDatabase } from "@/database/open";
import { migrate } from "@/migrations";
import { startEditing } from "./helpers/editing";
import { joinsOf } from "./helpers/joins";

const { backend, shelves, must, shopperSees } = await startEditing();
const { db } = backend;
const joins = joinsOf(backend);
beforeEach(() => db.deleteFrom("likelyPairs").execute());

const wine = (name: string, facts = {}, ...gtins: string[]) =>
  shelves.wine(name, { producer: "", ...facts }, ...gtins);
const waiting = async (query = {}) =>
  (await must(duplicatesEndpoint, { query })).items.map(
    ({ one, other }) => `${one.name} / ${other.name}`,
  );
const decide = (decision, pairs: EnsuredWine[][], confirmed = false) =>
  must(decideDuplicatesEndpoint, {
    body: {
      decision,
      pairs: pairs.map(([one, other]) => ({ oneId: one.uuid, otherId: other.uuid, confirmed })),
    },
  });

test("pairs are ranked by scans and by confidence, and show both sides", async () => {
  const gtin = "09520000000080";
  const [owl, nightOwl] = [await wine("Owl"), await wine("Night Owl", {}, gtin)];
  await shelves.listing(owl, "lcbo", { sku: "77", listedAs: "OWL RED", priceCents: 1250 });
  await joins.pair(owl, nightOwl, 55);
  await joins.pair(await wine("Lark"), await wine("Larks"), 70);
  await joins.pair(await wine("Wren"), await wine("Wrens"), 90);
  await db
    .insertInto("scanCounts")
    .values({ gtin, scans: 12, lastScannedAt: "2027-01-06" })
    .execute();

  expect(await waiting()).toEqual(["Owl / Night Owl", "Wren / Wrens", "Lark / Larks"]);
  expect(await waiting({ rank: "confidence" })).toEqual([
    "Wren / Wrens",
    "Lark / Larks",
    "Owl / Night Owl",
  ]);
  expect(
    (await must(duplicatesEndpoint, { query: { wineId: nightOwl.uuid } })).items,
  ).toMatchObject([
    {
      scans: 12,
      one: {
        sightings: [{ source: "LCBO", sku: "77", name: "OWL RED", sizeMl: 750, priceCents: 1250 }],
      },
    },
  ]);
  expect((await must(attentionEndpoint, {})).waiting.duplicates).toBe(3);
});

test("every pair is on exactly one page", async () => {
  const wines = [];
  for (const name of "abcdefghi")
    wines.push(await wine(`Page ${name}`, {}, ...(name === "h" ? ["09520000000080"] : [])));
  for (const [index, one] of wines.entries())
    for (const other of wines.slice(index + 1)) await joins.pair(one, other, 50 + (other.id % 3));
  const all = [...(await waiting()), ...(await waiting({ cursor: 25 }))];
  expect([all.length, new Set(all).size]).toEqual([36, 36]);
});

test("many are decided at once, and no chain of merges joins what was kept apart", async () => {
  const [ash, ashes, ashen, white, far] = [
    await wine("Ash"),
    await wine("Ashes"),
    await wine("Ashen"),
    await wine("Ash", { style: "white" }),
    await wine("Ashford"),
  ];
  for (const other of [ashes, ashen, white]) await joins.pair(ash, other);
  await joins.pair(ashes, ashen);
  await joins.pair(ashes, far, 60);
  await decide("apart", [[ashes, ashen]]);

  const { decided, skipped } = await decide("merge", [
    [ash, ashes],
    [ash, ashen],
    [ash, white],
  ]);
  expect([decided, skipped]).toEqual([
    1,
    [expect.stringMatching(/kept them apart/), expect.stringMatching(/red and the other white/)],
  ]);
  expect((await shopperSees(ashes.uuid)).id).toBe(ash.uuid);
  expect(await waiting()).toEqual(["Ash / Ash", "Ash / Ashford"]);
  expect((await decide("merge", [[ash, white]], true)).decided).toBe(1);
  expect((await decide("apart", [[ash, ashes]])).skipped).toEqual([
    expect.stringMatching(/merged meanwhile/),
  ]);
});

test("a pair that an editor dismissed in the first release stays apart", async () => {
  const storage = openDatabase(backend.services.settings, true);
  await migrate(storage, "015_narrower_reads");
  for (const [id, fingerprint, likeId] of [
    [1, "elm", null],
    [2, "elm", null],
    [3, "elm", 1],
    [4, "oak", null],
  ]) {
    await sql`insert into families (id, "familyKey", name, style) values (${id}, ${id}, 'Elm', 'red')`.execute(
      storage.db,
    );
    await sql`insert into "lookAlikes" values (${id}, ${fingerprint}, ${likeId})`.execute(
      storage.db,
    );
  }
  await migrate(storage);
  const pairs = await storage.db.selectFrom("likelyPairs").selectAll().execute();
  await storage.db.destroy();
  expect(pairs).toMatchObject([{ familyId: 1, otherId: 2, apart: 1 }]);
});
