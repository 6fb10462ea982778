import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { searchWines } from "@/controllers/wines/search.controller";
import { currentTable } from "@/search/current-table";
import { finishRefreshes, refreshSearch } from "@/search/refresh";
import { readSnapshot, writeSnapshot } from "@/search/snapshot";
import { openServices } from "@/services";
import { startBackend } from "./helpers/backend";
import { addRandomCatalogue, TODAY } from "./helpers/random-catalogue";
import { startReleased } from "./helpers/released";
import { shelvesOf } from "./helpers/shelves";

const QUERIES = [
  { sort: "price", q: "pin" },
  { sort: "score", onSale: true },
  { sort: "vintage", region: "fern", inStock: true },
  { sort: "match", q: "old fern pinot noire later" },
];

test("a server that starts from a snapshot answers as one that read everything, and passes over a damaged one", async () => {
  const backend = await startBackend({ at: `${TODAY}T18:00:00Z` });
  onTestFinished(backend.stop);
  const { services, db } = backend;
  await addRandomCatalogue(backend, 60);
  const table = await currentTable(services);
  const revisions = await db.selectFrom("searchEntries").select("revision").execute();
  await writeSnapshot(services, {
    table,
    revision: Math.max(...revisions.map((row) => row.revision)),
  });
  expect((await readSnapshot(services)).table.slotCount).toBe(table.slotCount);

  await shelvesOf(backend).wine("Later Pinot");
  await refreshSearch(services);
  backend.setTime("2027-01-18T18:00:00Z");
  const answersOf = (server) =>
    Promise.all(QUERIES.map((query) => searchWines(server, { province: "ON", ...query })));
  async function answersAfterStart() {
    const started = await openServices(services.settings, { now: services.now });
    return answersOf(started).finally(started.close);
  }
  expect(await answersAfterStart()).toEqual(await answersOf(services));

  writeFileSync(join(services.settings.DATA_DIR, "search.snapshot"), "cut short");
  expect(await readSnapshot(services)).toBeUndefined();
  expect(await answersAfterStart()).toEqual(await answersOf(services));
});

test("the first release's entries are searched at once, and after they are read again", async () => {
  const { services } = await startReleased();
  const query = { province: "ON", sort: "match", q: "birch merlott" };
  const before = await searchWines(services, query);
  await finishRefreshes(services);
  for (const { items } of [before, await searchWines(services, query)])
    expect(items[0].name).toBe("Test Birch Merlot");
});
