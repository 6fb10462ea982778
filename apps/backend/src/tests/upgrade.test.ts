import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { unwrap } from "@wrs/api-client/outcome";
import { alertsEndpoint } from "@wrs/schemas/alert";
import { entryPhotosEndpoint } from "@wrs/schemas/cellar";
import { likesEndpoint } from "@wrs/schemas/like";
import { scanEndpoint } from "@wrs/schemas/scan";
import { ownSubmissionsEndpoint } from "@wrs/schemas/submission";
import { wineEndpoint } from "@wrs/schemas/wine";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { restoreBackup } from "@/backup/backup";
import { openDatabase } from "@/database/open";
import { migrate } from "@/migrations";
import { readSettings } from "@/settings";
import { unpackBackup } from "./helpers/backend";
import { changesOf } from "./helpers/cellar";
import { createScratchDatabase } from "./helpers/postgres";
import { RELEASED_BACKUP, startReleased } from "./helpers/released";

const LAST_RELEASED_STEP = "015_narrower_reads";
const query = { province: "ON" } as const;

async function openUnmigrated(fill?: (settings) => Promise<unknown>) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "wrs-test-"));
  const scratch = await createScratchDatabase();
  const settings = readSettings({ DATA_DIR, DATABASE_URL: scratch?.url });
  await fill?.(settings);
  const storage = openDatabase(settings);
  onTestFinished(async () => {
    await storage.db.destroy();
    await scratch?.drop();
    rmSync(DATA_DIR, { recursive: true });
  });
  return { ...storage, settings };
}

/** The tables and indexes, and the rows that the migrations themselves put there. */
async function shapeOf({ db, engine }) {
  const read = async (text) => (await sql.raw(text).execute(db)).rows;
  return {
    tables: await db.introspection.getTables(),
    definitions: await read(
      engine === "sqlite"
        ? "select sql from sqlite_master order by name"
        : `select indexdef as sql from pg_indexes where schemaname = 'public' union all
           select conname || pg_get_constraintdef(oid) from pg_constraint
           where connamespace = 'public'::regnamespace order by 1`,
    ),
    pairings: await read("select style, grape, dish, note, vegetarian from pairings order by id"),
    retailers:
      await read(`select slug, name, province, board, "tipsMarkdown", "effectiveFrom", rules
      from retailers join "retailerRules" on id = "retailerId" order by id, "effectiveFrom"`),
  };
}

test("the released migrations still make what they made then", async () => {
  const released = await openUnmigrated((settings) => unpackBackup(RELEASED_BACKUP, settings));
  for (const { name } of await released.db.introspection.getTables())
    expect(await released.db.selectFrom(name).selectAll().execute(), name).not.toEqual([]);
  const fresh = await openUnmigrated();
  await migrate(fresh, LAST_RELEASED_STEP);
  expect(await shapeOf(fresh)).toEqual(await shapeOf(released));
});

test("the first release's backup restores", async () => {
  const restored = await openUnmigrated((settings) => restoreBackup(settings, RELEASED_BACKUP));
  await migrate(restored);
  expect(await restored.db.selectFrom("cellarEntries").select("notes").execute()).toEqual([
    { notes: "For the anniversary." },
  ]);
  expect(readFileSync(join(restored.settings.DATA_DIR, "secret"), "utf8")).not.toBe("");
});

test("the first release's catalogue opens whole", async () => {
  const { call, known } = await startReleased();
  const scan = async (code, province) =>
    unwrap(await call(scanEndpoint, { query: { code, province } })).wine;
  expect(await scan(known.barcodes.birch, "ON")).toMatchObject({
    name: "Test Birch Merlot",
    vintage: 2020,
    review: { score: 91, plain: { sweetness: "dry", body: "full" } },
    price: { retailer: "LCBO", shownCents: 1595 },
    labelImageUrl: expect.any(String),
  });
  expect(await scan(known.barcodes.larch, "BC")).toMatchObject({ price: { shownCents: 2499 } });
  const merged = await call(wineEndpoint, { params: { id: known.mergedAwayWineId }, query });
  expect(unwrap(merged)).toMatchObject({ producer: "Test Cedar", price: { shownCents: 3195 } });
});

test("a SKU that the console stored with leading zeros is one listing, with both histories", async () => {
  const { db } = await startReleased();
  const prices = await db
    .selectFrom("listings")
    .innerJoin("priceHistory", "listingId", "id")
    .select(["sku", "listings.priceCents as now", "priceHistory.priceCents as then"])
    .where((eb) => eb("sku", "like", "%777").or("sku", "like", "%888"))
    .orderBy("sku")
    .orderBy("priceHistory.seenOn")
    .execute();
  expect(prices.map(Object.values)).toEqual([
    ["777", 1595, 1595],
    ["777", 1595, 1695],
    ["888", 3195, 3195],
  ]);
});

test("the first release's user keeps their session and all that they stored", async () => {
  const { app, collector } = await startReleased();
  const { entries, lists, items } = await changesOf({ call: collector });
  expect({ entries, lists, items }).toMatchObject({
    entries: [{ quantity: 6, notes: "For the anniversary.", wine: { vintage: 2021 } }],
    lists: [{ name: "Weekend" }],
    items: [{ quantity: 2 }],
  });
  const { photos } = unwrap(await collector(entryPhotosEndpoint, { params: entries[0] }));
  expect((await app.request(photos[0].url)).headers.get("content-type")).toBe("image/jpeg");
  expect(unwrap(await collector(likesEndpoint, { query })).items).toMatchObject([
    { price: { shownCents: 2395, onSale: true } },
  ]);
  expect(unwrap(await collector(alertsEndpoint, { query })).items).toMatchObject([
    { kind: "sale", state: "unread" },
  ]);
  expect(unwrap(await collector(ownSubmissionsEndpoint, {})).items).toMatchObject([
    { name: "Test Hazel Gamay", state: "pending" },
  ]);
});
