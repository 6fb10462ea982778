import { spawn } from "node:child_process";
import { once } from "node:events";
import { statSync, truncateSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { openDatabase } from "@wrs/backend/database/open";
import { readSettings } from "@wrs/backend/settings";
import { createScratchDatabase } from "@wrs/backend/tests/helpers/postgres";
import sharp from "sharp";
import { beforeEach, expect, it, onTestFinished, vi } from "vitest";
import { CLI, newInstallation, type Installation } from "../support/built-server";
import { seededRandom } from "../support/random";

const BARCODE = "9520000000004";
const OPTIONS = ["--retailer", "bcliquor", "--as-of", "2026-01-01", "--json"];

let installation: Installation;
beforeEach(async () => {
  const database = await createScratchDatabase();
  installation = newInstallation({ DATABASE_URL: database?.url });
  return () => installation.remove().then(database?.drop);
});

function file(name: string, content: string | Buffer) {
  const path = join(dirname(installation.dataDir), name);
  writeFileSync(path, content);
  return path;
}

const list = (price: number) =>
  `sku,name,style,price,barcode\n1,Test Wine,red,${price},${BARCODE}\n`;

/** Tells when an import has written rows to the catalogue that it has not committed. */
function watchSaving() {
  const { db, pool } = openDatabase(readSettings(installation.env));
  onTestFinished(() => db.destroy());
  return async () =>
    pool
      ? (await pool.query("select pg_relation_size('listings') as size")).rows[0].size > 2 ** 16
      : statSync(join(installation.dataDir, "catalogue.sqlite-wal")).size > 2 ** 22;
}

it(
  "answers scans during an import, and keeps the old prices when it is killed while saving",
  { timeout: 180_000 },
  async () => {
    const first = await installation.run("import", "prices", file("old.csv", list(10)), ...OPTIONS);
    expect(JSON.parse(first.stdout)).toEqual({
      created: 1,
      updated: 0,
      unchanged: 0,
      skipped: 0,
      joined: 0,
      toCheck: 0,
      added: 1,
      rejected: [],
      warnings: [],
    });
    const { url } = await installation.serve();
    async function scanned() {
      const response = await fetch(`${url}/api/v1/scan?code=${BARCODE}&province=BC`);
      expect(await response.json()).toMatchObject({ wine: { price: { shownCents: 1000 } } });
    }

    // Long names overflow SQLite's page cache, so unsaved rows reach the disk well before the end.
    const more = Array.from(
      { length: installation.env.DATABASE_URL ? 10_000 : 35_000 },
      (_, row) => `${row + 2},${"Long name ".repeat(18)}no ${row},red,9,\n`,
    );
    const path = file("new.csv", list(12) + more.join(""));
    const child = spawn(process.execPath, [CLI, "import", "prices", path, ...OPTIONS], {
      env: installation.env,
      stdio: "ignore",
    });
    const exited = once(child, "exit");
    await vi.waitUntil(watchSaving(), { timeout: 150_000, interval: 5 });
    child.kill("SIGSTOP");
    await scanned().finally(() => child.kill("SIGKILL"));
    await exited;
    await scanned();
    const again = await installation.run("import", "prices", file("old.csv", list(10)), ...OPTIONS);
    expect(JSON.parse(again.stdout)).toMatchObject({ unchanged: 1 });
  },
);

it("refuses an oversized or unrelated file in one line", async () => {
  const huge = file("huge.csv", "");
  truncateSync(huge, 501 * 2 ** 20);
  for (const [path, cause] of [
    [huge, "500 MB"],
    [file("other.csv", "a,b\n1,2\n"), "no column for sku"],
  ] as const) {
    const { status, stderr } = await installation.run("import", "prices", path, ...OPTIONS);
    expect([status, stderr.trim().split("\n")]).toEqual([1, [expect.stringContaining(cause)]]);
  }
});

it("names what it undoes, and takes an earlier import only by its id", async () => {
  await installation.run("import", "prices", file("first.csv", list(10)), ...OPTIONS);
  await installation.run("import", "prices", file("second.csv", list(12)), ...OPTIONS);
  const [first] = /\S+(?=\s*$)/.exec((await installation.run("import", "log")).stdout)!;
  const tooSoon = await installation.run("import", "undo", first);
  expect([tooSoon.status, tooSoon.stderr]).toEqual([1, expect.stringContaining("second.csv")]);
  expect((await installation.run("import", "undo")).stdout).toMatch(/^To undo: .*second\.csv/);
  expect((await installation.run("import", "undo")).status).toBe(1);
  expect((await installation.run("import", "undo", first)).stdout).toContain("from first.csv");
});

it("adds a label once, rejects what is no picture, and undoes it", async () => {
  const { int } = seededRandom(1);
  const shapes = Array.from(
    { length: 300 },
    () =>
      `<rect x="${int(0, 560)}" y="${int(0, 760)}" width="${int(5, 40)}" height="${int(5, 40)}" fill="#${int(100, 999)}"/>`,
  );
  const svg = `<svg width="600" height="800"><rect width="600" height="800" fill="white"/>${shapes.join("")}</svg>`;
  file("label.png", await sharp(Buffer.from(svg)).png().toBuffer());
  const path = file(
    "labels.csv",
    "name,style,image\nTest,red,label.png\nTest,red,label.png\nNone,red,gone.png\nText,red,labels.csv\n",
  );
  const { stdout } = await installation.run("import", "labels", path, "--json");
  expect(JSON.parse(stdout)).toMatchObject({
    created: 1,
    unchanged: 1,
    rejected: [{ line: 4 }, { line: 5 }],
  });
  await installation.run("import", "undo");
  expect(
    JSON.parse((await installation.run("import", "labels", path, "--json", "--dry-run")).stdout)
      .unchanged,
  ).toBe(0);
});
