import { randomUUID } from "node:crypto";
import { addEntryPhotoEndpoint } from "@wrs/schemas/cellar";
import { sql } from "kysely";
import { afterAll, expect, test } from "vitest";
import {
  countScan,
  flushScanCounts,
  MAX_COUNTED_CODES,
} from "@/controllers/scan/scan-counts.controller";
import { PHOTO_QUOTA } from "@/outside/photos";
import { queuePhoto } from "@/vision/photo-queue";
import { startBackend } from "./helpers/backend";
import { addEntry, addWine, sidewaysPhotoForm } from "./helpers/cellar";

const backend = await startBackend({ env: { RATE_LIMIT: "on", TRUSTED_PROXIES: "1" } });
afterAll(backend.stop);

async function statusFrom(address, path, { body = "", token = "" }) {
  const headers = { "x-forwarded-for": address, authorization: `Bearer ${token}` };
  return (await backend.app.request(path, { method: "POST", body, headers })).status;
}

async function statusesOf(count, send) {
  const statuses = [];
  while (statuses.length < count) statuses.push(await send());
  return statuses;
}

test("strangers' guesses are limited, and don't lock the owner out", async () => {
  const { email, password } = await backend.signUp();
  const signIn = (address, password) =>
    statusFrom(address, "/api/auth/sign-in/email", { body: JSON.stringify({ email, password }) });
  const guesses = (count, address) => statusesOf(count, () => signIn(address, "a guess"));
  expect(await guesses(11, "192.0.2.1")).toEqual([...Array(10).fill(401), 429]);
  expect(await guesses(7, "192.0.2.2")).toEqual([...Array(6).fill(401), 429]);
  expect(await signIn("192.0.2.3", password)).toBe(200);
});

test("on one Wi-Fi, each account has its own allowance and guests share a crowd's", async () => {
  const match = (token) => () => statusFrom("192.0.2.9", "/api/v1/labels/match", { token });
  const [first, second] = [await backend.signUp(), await backend.signUp()];
  expect((await statusesOf(31, match(first.token))).indexOf(429)).toBe(30);
  expect((await statusesOf(301, match(""))).indexOf(429)).toBe(300);
  expect(await match(second.token)()).not.toBe(429);
});

test("whoever floods the photo queue is refused, and another's photo goes next", async () => {
  const done = [];
  const send = (visitor) =>
    queuePhoto(backend.services, visitor, new File(["."], ""), async () => done.push(visitor));
  const flood = Promise.allSettled(Array.from({ length: 100 }, () => send("flooder")));
  await send("shopper");
  expect((await flood).filter(({ reason }) => reason?.code === "rate_limited")).toHaveLength(50);
  expect(done.indexOf("shopper")).toBeLessThan(5);
});

test.each([
  ["a day", PHOTO_QUOTA.inADay, new Date().toISOString()],
  ["Remove some", PHOTO_QUOTA.inAll, "2020-01-01T00:00:00.000Z"],
])("an account's photos have a quota: %s", async (words, quota, createdAt) => {
  const user = await backend.signUp();
  const params = await addEntry(user, { wineId: (await addWine(backend)).uuid });
  const row = () => ({ key: randomUUID(), userId: user.id, createdAt });
  await backend.db
    .insertInto("photos")
    .values(Array.from({ length: quota - 1 }, row))
    .execute();
  const add = async () =>
    user.call(addEntryPhotoEndpoint, { params, form: await sidewaysPhotoForm() });
  expect((await add()).ok).toBe(true);
  expect((await add()).error.message).toContain(words);
});

test("past their quota, the least scanned codes give way", async () => {
  await sql`with recursive codes(n) as (select 1 union all select n + 1 from codes where n < ${MAX_COUNTED_CODES})
    insert into "scanCounts" (gtin, scans, "lastScannedAt") select cast(n as text), 1, '' from codes`.execute(
    backend.db,
  );
  countScan(backend.services, "09520000000004", 2);
  await flushScanCounts(backend.services);
  const { rows } =
    await sql`select count(*) as codes, max(scans) as most from "scanCounts"`.execute(backend.db);
  expect(rows).toEqual([{ codes: MAX_COUNTED_CODES, most: 2 }]);
});
