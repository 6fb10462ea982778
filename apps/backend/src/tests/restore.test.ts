import { execFileSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { deleteMeEndpoint, meEndpoint, userDeletedEndpoint } from "@wrs/schemas/account";
import { addEntryPhotoEndpoint } from "@wrs/schemas/cellar";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { photoFilesIn, writeManifest } from "@/backup/manifest";
import { removeDeletedUsers } from "@/controllers/accounts/deletion.controller";
import { addEntry, addWine, changesOf, sidewaysPhotoForm } from "./helpers/cellar";
import { RELEASED_BACKUP } from "./helpers/released";
import { startRestorable } from "./helpers/restorable";

const SIGNED_OUT = { error: { code: "unauthenticated" } };

async function start() {
  const backend = await startRestorable();
  onTestFinished(() => backend.stop());
  return Object.assign(backend, { wineId: (await addWine(backend)).uuid });
}

function copyOf(folder) {
  const copy = mkdtempSync(join(tmpdir(), "wrs-test-"));
  onTestFinished(() => rmSync(copy, { recursive: true }));
  cpSync(folder, copy, { recursive: true });
  return copy;
}

test("a restore ends every session, and brings back nobody who has since left", async () => {
  const backend = await start();
  const users = [await backend.signUp(), await backend.signUp(), await backend.signUp()];
  const [stays, removed, leaving] = users;
  for (const user of users) await addEntry(user, { wineId: backend.wineId, notes: user.handle });
  const folder = await backend.backUp();
  await removed.call(deleteMeEndpoint, {});
  backend.setTime("2099-01-01");
  await removeDeletedUsers(backend.services);
  await leaving.call(deleteMeEndpoint, {});

  // The second time, only the first restore's own records tell of them.
  for (let times = 0; times < 2; times++) await backend.restore(folder);
  for (const user of users) {
    expect(await backend.clientFor(user.token)(meEndpoint, {})).toMatchObject(SIGNED_OUT);
    const { data } = await backend.call(userDeletedEndpoint, { params: user });
    expect(data.deleted).toBe(user !== stays);
  }
  backend.setTime("2099-01-01");
  await removeDeletedUsers(backend.services);
  const notes = await backend.db.selectFrom("cellarEntries").select("notes").execute();
  expect(notes).toEqual([{ notes: stays.handle }]);
});

test("a revision that a restore lost is noticed, however much is added afterwards", async () => {
  const backend = await start();
  const { wineId } = backend;
  let user = await backend.signUp();
  await addEntry(user, { wineId, notes: "A" });
  const folder = await backend.backUp();
  await addEntry(user, { wineId, notes: "B" });
  const { revision } = await changesOf(user);
  await backend.restore(folder);
  user = await backend.signInAgain(user);
  for (const notes of ["C", "D"]) await addEntry(user, { wineId, notes });
  expect((await changesOf(user, revision)).fromStart).toBe(true);
  expect(await changesOf(user, revision - 1)).toMatchObject({
    fromStart: false,
    entries: [{ notes: "C" }, { notes: "D" }],
  });
});

test("a backup that isn't whole is refused before anything is replaced", async () => {
  const backend = await start();
  const user = await backend.signUp();
  const params = await addEntry(user, { wineId: backend.wineId });
  for (let times = 0; times < 2; times++)
    await user.call(addEntryPhotoEndpoint, { params, form: await sidewaysPhotoForm() });
  const whole = await backend.backUp();
  const onePhoto = join("photos", photoFilesIn(join(whole, "photos"))[0]);
  await sql`insert into kysely_migration values ('999_later', '')`.execute(backend.db);
  const newer = await backend.backUp();
  await sql`delete from kysely_migration where name = '999_later'`.execute(backend.db);

  const remove = (path) => rmSync(path, { recursive: true });
  for (const [folder, name, spoil, message] of [
    [whole, "photos", remove, "photos/ folder is missing"],
    [whole, onePhoto, remove, "or incomplete"],
    [whole, onePhoto, truncateSync, "or incomplete"],
    [whole, "secret", remove, "lacks its file"],
    [whole, "backup.json", (path) => writeFileSync(path, "{"), "no finished backup"],
    [newer, "", () => {}, "newer release"],
    [RELEASED_BACKUP, "photos", remove, "photos/ folder is missing"],
  ]) {
    const copy = copyOf(folder);
    spoil(join(copy, name));
    await expect(backend.restore(copy)).rejects.toThrow(message);
  }
  expect((await backend.clientFor(user.token)(meEndpoint, {})).ok).toBe(true);
  expect(readdirSync(backend.environment.DATA_DIR).join()).not.toContain("before-restore");
});

test.runIf(process.env.TEST_DATABASE_URL)(
  "another schema is neither saved nor touched",
  async () => {
    const backend = await start();
    await backend.signUp();
    const run = async (text) => (await sql.raw(text).execute(backend.db)).rows;
    await run("create schema other; create table other.users as select 'before' as id");
    const folder = await backend.backUp();
    expect(readFileSync(join(folder, "catalogue.sql"), "utf8")).not.toContain("other.users");
    // As the first release dumped it.
    const everySchema = copyOf(folder);
    const dump = `--file=${join(everySchema, "catalogue.sql")}`;
    execFileSync("pg_dump", ["--no-owner", dump, backend.environment.DATABASE_URL]);
    writeManifest(everySchema, "catalogue.sql");

    await run("update other.users set id = 'after'");
    for (const backup of [folder, everySchema]) await backend.restore(backup);
    expect(await run("select id from other.users")).toEqual([{ id: "after" }]);
    expect(await run("select id from users")).toHaveLength(1);
  },
);
