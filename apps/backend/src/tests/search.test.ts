import { unwrap } from "@wrs/api-client/outcome";
import { searchEndpoint } from "@wrs/schemas/search";
import { afterAll, beforeAll, expect, test } from "vitest";
import { addBarcode, ensureWine } from "@/catalogue/add-wines";
import { markFamiliesStale } from "@/catalogue/stale";
import { familyIdsMatching } from "@/controllers/wines/search.controller";
import { finishRefreshes, refreshSearch } from "@/search/refresh";
import { openServices } from "@/services";
import { startBackend, type Backend } from "./helpers/backend";

let backend: Backend;

function addWine(name: string, more = {}, db = backend.db) {
  const facts = { name, producer: "", style: "rosé", vintage: 2021, nonVintage: false } as const;
  return ensureWine(db, { ...facts, ...more }, new Date());
}

async function namesFor(q: string) {
  const page = unwrap(await backend.call(searchEndpoint, { query: { q, province: "ON" } }));
  return page.items.map(({ name }) => name);
}

beforeAll(async () => {
  backend = await startBackend();
  const wine = await addWine("Cœur d'Été", {
    producer: "Château Exemple",
    grape: "Gamay",
    country: "France",
  });
  await addBarcode(backend.db, wine, { gtin: "00042100005264" });
  await addWine("Near And Not Far");
  await refreshSearch(backend.services);
});
afterAll(() => backend.stop());

test.each([
  "coeur",
  "CHATEAU ex",
  "d’été",
  "ete",
  "gamay 2021 fra",
  '"exemple" 🍷',
  "042100005264",
  "42100005264",
  "04252614",
])("%s finds the wine", async (q) => expect(await namesFor(q)).toEqual(["Cœur d'Été"]));

test.each(["🍷", "*", "%", "coeur OR near", "' or 1=1 --", "name:coeur", "xemple", "coeur 2020"])(
  "%s is only text, and finds nothing",
  async (q) => expect(await namesFor(q)).toEqual([]),
);

test("operators are words like any other", async () => {
  expect(await namesFor("near AND NOT far")).toEqual(["Near And Not Far"]);
});

test("blank values are ignored, and a style needs no accent", async () => {
  const response = await backend.app.request(
    "/api/v1/wines?q=&province=on&sort=&cursor=&maxCents=&onSale=&style=Rose",
  );
  expect((await response.json()).items).toHaveLength(2);
});

test.each(["forged", "price-1-1", "score--1-1", `score-${"9".repeat(30)}-1`])(
  "the cursor %s is refused",
  async (cursor) => {
    expect(await backend.call(searchEndpoint, { query: { province: "ON", cursor } })).toMatchObject(
      {
        error: { code: "invalid", message: "That cursor isn't from this search. Search again." },
      },
    );
  },
);

test("a wine that another process adds, renames and removes is followed at once", async () => {
  const other = await openServices(backend.services.settings);
  const { familyId } = await addWine("Passing Cloud", {}, other.db);
  await refreshSearch(other);
  expect(await namesFor("passing")).toEqual(["Passing Cloud"]);
  expect(await familyIdsMatching(backend.services, "passing cl", 5)).toEqual([familyId]);

  await other.db
    .updateTable("families")
    .set({ name: "Settled Cloud" })
    .where("id", "=", familyId)
    .execute();
  await other.db.deleteFrom("namings").where("familyId", "=", familyId).execute();
  await markFamiliesStale(other.db, [familyId, familyId]);
  await refreshSearch(other);
  expect([await namesFor("passing"), await namesFor("cloud")]).toEqual([[], ["Settled Cloud"]]);

  await other.db.deleteFrom("families").where("id", "=", familyId).execute();
  await markFamiliesStale(other.db, [familyId]);
  await refreshSearch(other);
  expect(await familyIdsMatching(backend.services, "", 5)).toHaveLength(2);
  await other.close();
});

test("a refresh during an uncommitted change does not lose that change", async () => {
  const { familyId } = await addWine("First Name");
  let refreshing;
  await backend.db.transaction().execute(async (trx) => {
    await trx
      .updateTable("families")
      .set({ name: "Second Name" })
      .where("id", "=", familyId)
      .execute();
    await markFamiliesStale(trx, [familyId]);
    refreshing = refreshSearch(backend.services);
    // SQLite makes the refresh wait for this transaction; PostgreSQL lets it run.
    if (backend.services.engine === "postgres") await refreshing;
  });
  await refreshing;
  await finishRefreshes(backend.services);
  expect(await namesFor("name")).toEqual(["Second Name"]);
});
