import { randomUUID } from "node:crypto";
import { unwrap } from "@wrs/api-client/outcome";
import {
  changeMeEndpoint,
  deleteMeEndpoint,
  meEndpoint,
  userDeletedEndpoint,
} from "@wrs/schemas/account";
import { addEntryPhotoEndpoint, editEntryEndpoint, entryPhotosEndpoint } from "@wrs/schemas/cellar";
import { editListEndpoint, editListItemEndpoint } from "@wrs/schemas/shopping-list";
import sharp from "sharp";
import { afterAll, beforeEach, expect, test } from "vitest";
import { moveKeptWine, resendKeptWines } from "@/catalogue/wine-references";
import { removeDeletedUsers } from "@/controllers/accounts/deletion.controller";
import { emptyDeletedEntries } from "@/controllers/cellar/cellar.controller";
import { startBackend } from "./helpers/backend";
import { addEntry, addWine, changesOf, sidewaysPhotoForm } from "./helpers/cellar";

const backend = await startBackend();
afterAll(backend.stop);
beforeEach(() => backend.setTime("2027-01-06T12:00:00Z"));
const wineId = (await addWine(backend)).uuid;

const fromPhone = (baseRevision, minutesAgo) => ({
  id: randomUUID(),
  device: randomUUID(),
  baseRevision,
  ageMs: minutesAgo * 60_000,
});
async function addPhoto(user, params, editId?) {
  return user.call(addEntryPhotoEndpoint, { params, form: await sidewaysPhotoForm(editId) });
}

test.each([
  ["quantity", 1000],
  ["quantity", 1.5],
  ["myRating", 0],
  ["notes", "x".repeat(2001)],
  ["purchasedOn", "2027-02-30"],
  ["purchasedOn", "2027-01-08"],
  ["bottleYear", 2099],
  ["pricePaidCents", -1],
  ["source", "gift"],
])("a bad %s is named", async (field, value) => {
  const user = await backend.signUp();
  const body = { wineId, [field]: value };
  const { error } = await user.call(editEntryEndpoint, { params: { id: randomUUID() }, body });
  expect(Object.keys(error.fields)).toEqual([field]);
});

test("the later edit wins each field, and the earlier note is kept", async () => {
  const user = await backend.signUp();
  const params = await addEntry(user, { wineId, origin: fromPhone(0, 60) });
  const edit = (body) => user.call(editEntryEndpoint, { params, body });
  await edit({ notes: "later", origin: fromPhone(1, 5) });
  await edit({ notes: "earlier", quantity: 4, origin: fromPhone(1, 10) });
  expect((await changesOf(user)).entries).toMatchObject([
    { notes: "later", quantity: 4, lostNotes: ["earlier"], updatedAt: "2027-01-06T11:55:00.000Z" },
  ]);
});

test("a deletion beats an earlier edit but keeps its note, and loses to a later one", async () => {
  const user = await backend.signUp();
  const params = await addEntry(user, { wineId, origin: fromPhone(0, 60) });
  const edit = (body) => user.call(editEntryEndpoint, { params, body });
  await edit({ deleted: true, origin: fromPhone(1, 5) });
  await edit({ notes: "earlier", origin: fromPhone(1, 10) });
  expect((await changesOf(user)).entries).toMatchObject([
    { deleted: true, lostNotes: ["earlier"] },
  ]);
  await edit({ quantity: 3, origin: fromPhone(1, 1) });
  expect((await changesOf(user)).entries).toMatchObject([
    { deleted: false, notes: "earlier", lostNotes: [] },
  ]);
});

test("changes come in pages that miss nothing, and then only what changed", async () => {
  const user = await backend.signUp();
  await user.call(editListEndpoint, { params: { id: randomUUID() }, body: { name: "First" } });
  for (let count = 0; count < 260; count++) await addEntry(user, { wineId });
  await user.call(editListEndpoint, { params: { id: randomUUID() }, body: { name: "Last" } });
  const first = await changesOf(user);
  const second = await changesOf(user, first.revision);
  expect(
    [first, second].map((page) => [page.entries.length, page.lists.length, page.more]),
  ).toEqual([
    [250, 1, true],
    [10, 1, false],
  ]);
  const { id } = first.entries[7];
  await user.call(editEntryEndpoint, { params: { id }, body: { quantity: 0 } });
  expect(await changesOf(user, second.revision)).toMatchObject({ entries: [{ id }], lists: [] });
  expect((await changesOf(user, 1_000_000)).fromStart).toBe(true);
});

test("a photo is turned upright, loses its location, and its link expires", async () => {
  const user = await backend.signUp();
  const params = await addEntry(user, { wineId });
  await addPhoto(user, params);
  const [{ url }] = unwrap(await user.call(entryPhotosEndpoint, { params })).photos;
  const stored = await sharp(await (await backend.app.request(url)).arrayBuffer()).metadata();
  expect([stored.width, stored.height, stored.exif]).toEqual([40, 60, undefined]);
  backend.setTime("2027-01-06T14:00:01Z");
  expect((await backend.app.request(url)).status).toBe(404);
});

test("an entry takes five photos, each once, and a removed one leaves the disk", async () => {
  const user = await backend.signUp();
  const params = await addEntry(user, { wineId });
  const editId = randomUUID();
  const first = await addPhoto(user, params, editId);
  expect(await addPhoto(user, params, editId)).toEqual(first);
  const others = await Promise.all([2, 3, 4, 5, 6].map(() => addPhoto(user, params)));
  expect(others.filter(({ ok }) => !ok)).toMatchObject([{ error: { code: "invalid" } }]);

  await user.call(editEntryEndpoint, { params, body: { removePhoto: first.data.key } });
  expect(await backend.services.photos.get(first.data.key)).toBeNull();
  const rows = backend.db.selectFrom("photos").select("key").where("userId", "=", user.id);
  expect(await rows.execute()).toHaveLength(4);

  await user.call(editEntryEndpoint, { params, body: { deleted: true } });
  backend.setTime("2027-02-06T12:00:00Z");
  await emptyDeletedEntries(backend.services);
  expect(await rows.execute()).toEqual([]);
});

test("a step applies to the newest quantity, and a typed count replaces it", async () => {
  const user = await backend.signUp();
  const params = await addEntry(user, { wineId, quantity: 24 });
  const item = { ...params, wineId };
  await user.call(editListEndpoint, { params, body: { name: "Dinner" } });
  await user.call(editListItemEndpoint, { params: item, body: { quantity: 24 } });
  for (const [body, quantity] of [
    [{ quantity: 11, steppedFrom: 12 }, 23],
    [{ quantity: 11 }, 11],
  ]) {
    await user.call(editEntryEndpoint, { params, body });
    await user.call(editListItemEndpoint, { params: item, body });
    expect(await changesOf(user)).toMatchObject({ entries: [{ quantity }], items: [{ quantity }] });
  }
});

test("bottles taken on two phones both count, unless the cellar was counted since", async () => {
  const user = await backend.signUp();
  const params = await addEntry(user, { wineId, quantity: 12, origin: fromPhone(0, 60) });
  const drink = { quantity: 11, steppedFrom: 12 };
  for (const [edit, minutesAgo, quantity] of [
    [drink, 10, 11],
    [drink, 20, 10],
    [{ quantity: 24 }, 5, 24],
    [drink, 30, 24],
  ]) {
    const body = { ...edit, origin: fromPhone(1, minutesAgo) };
    await user.call(editEntryEndpoint, { params, body });
    expect((await changesOf(user)).entries).toMatchObject([{ quantity }]);
  }
});

test.each([
  [1, false],
  [10, true],
])("a photo added %i minutes ago leaves an entry deleted 5 ago: %s", async (minutes, deleted) => {
  const user = await backend.signUp();
  const params = await addEntry(user, { wineId, origin: fromPhone(0, 60) });
  await user.call(editEntryEndpoint, { params, body: { deleted: true, origin: fromPhone(1, 5) } });
  const { id, ...origin } = fromPhone(1, minutes);
  const form = await sidewaysPhotoForm(id);
  for (const [name, value] of Object.entries(origin)) form.append(name, String(value));
  const { key } = unwrap(await user.call(addEntryPhotoEndpoint, { params, form }));
  expect((await changesOf(user)).entries).toMatchObject([{ deleted, photoKeys: [key] }]);
});

test("a photo that is removed while it uploads stays removed, whichever arrives first", async () => {
  const user = await backend.signUp();
  const params = await addEntry(user, { wineId });
  const upload = (editId) => addPhoto(user, params, editId);
  const remove = (removePhoto) => user.call(editEntryEndpoint, { params, body: { removePhoto } });
  for (const steps of [
    [upload, remove],
    [remove, upload],
  ]) {
    const editId = randomUUID();
    for (const step of steps) unwrap(await step(editId));
  }
  expect((await changesOf(user)).entries).toMatchObject([{ photoKeys: [] }]);
  expect(
    await backend.db.selectFrom("photos").select("key").where("userId", "=", user.id).execute(),
  ).toEqual([]);
});

test("a deleted entry's unseen note is erased after 30 days, on phones too", async () => {
  const user = await backend.signUp();
  const params = await addEntry(user, { wineId, notes: "unseen", origin: fromPhone(0, 60) });
  await user.call(editEntryEndpoint, { params, body: { deleted: true, origin: fromPhone(0, 0) } });
  const { revision, entries } = await changesOf(user);
  expect(entries).toMatchObject([{ lostNotes: ["unseen"] }]);
  backend.setTime("2027-02-06T12:00:00Z");
  await emptyDeletedEntries(backend.services);
  expect((await changesOf(user, revision)).entries).toMatchObject([{ notes: "", lostNotes: [] }]);
});

test("a new account has no province of its own until one is chosen", async () => {
  const { call } = await backend.signUp();
  expect((await call(changeMeEndpoint, { body: { notifySale: false } })).data.provinceChosen).toBe(
    false,
  );
  await call(changeMeEndpoint, { body: { province: "ON" } });
  expect((await call(meEndpoint, {})).data.provinceChosen).toBe(true);
});

test("merging and removing wines loses no entry, and reaches the phone", async () => {
  const user = await backend.signUp();
  const [from, to] = [await addWine(backend), await addWine(backend, "Kept Name")];
  const id = randomUUID();
  await addEntry(user, { wineId: from.uuid, notes: "mine" });
  await user.call(editListEndpoint, { params: { id }, body: { name: "Both" } });
  for (const { uuid } of [from, to])
    await user.call(editListItemEndpoint, { params: { id, wineId: uuid }, body: { quantity: 2 } });

  const before = await changesOf(user);
  await moveKeptWine(backend.db, from.id, to.id);
  const merged = await changesOf(user, before.revision);
  expect(merged).toMatchObject({
    entries: [{ wine: { id: to.uuid } }],
    items: [{ deleted: true }, { deleted: false, quantity: 4, wine: { id: to.uuid } }],
  });

  await resendKeptWines(backend.db, [to.id]);
  await backend.db.deleteFrom("wines").where("id", "=", to.id).execute();
  await addEntry(user, { wineId: to.uuid, wine: merged.entries[0].wine, notes: "queued" });
  const wine = { name: "Kept Name", removed: true };
  expect((await changesOf(user, merged.revision)).entries).toMatchObject([
    { notes: "mine", wine },
    { notes: "queued", wine },
  ]);
});

test("deletion removes every row and file of the user's, and spares a new start", async () => {
  const [gone, returning] = [await backend.signUp(), await backend.signUp()];
  const params = await addEntry(gone, { wineId, notes: "private" });
  const { key } = unwrap(await addPhoto(gone, params));
  await gone.call(editListEndpoint, { params, body: { name: "Private" } });
  const form = await sidewaysPhotoForm();
  for (const name of ["name", "producer"]) form.append(name, "Submitted");
  const headers = { authorization: `Bearer ${gone.token}` };
  const submitted = { method: "POST", headers, body: form };
  expect((await backend.app.request("/api/v1/me/submissions", submitted)).status).toBe(200);

  const byWebPage = { method: "POST", body: new URLSearchParams({ ...gone }) };
  expect((await backend.app.request("/delete-account", byWebPage)).status).toBe(200);
  const late = await gone.call(editEntryEndpoint, { params, body: { quantity: 2 } });
  expect(late).toMatchObject({ error: { code: "unauthenticated" } });
  await returning.call(deleteMeEndpoint, {});
  const again = { method: "POST", body: JSON.stringify(returning) };
  const { token } = await (await backend.app.request("/api/auth/sign-in/email", again)).json();

  backend.setTime("2027-01-07T12:00:00Z");
  await removeDeletedUsers(backend.services);
  expect(await backend.services.photos.get(key)).toBeNull();
  for (const { name } of await backend.db.introspection.getTables()) {
    const rows = JSON.stringify(
      await backend.db
        .selectFrom(name as never)
        .selectAll()
        .execute(),
    );
    for (const trace of [gone.id, gone.email, returning.id]) expect(rows).not.toContain(trace);
  }
  expect(await backend.call(userDeletedEndpoint, { params: gone })).toMatchObject({
    data: { deleted: true },
  });
  const fresh = await backend.clientFor(token)(meEndpoint, {});
  expect(fresh).toMatchObject({ data: { handle: returning.handle } });
});
