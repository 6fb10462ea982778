import { alertsEndpoint, pushTokenEndpoint, readAlertEndpoint } from "@wrs/schemas/alert";
import { setLikedEndpoint } from "@wrs/schemas/like";
import { afterAll, expect, test } from "vitest";
import { ensureWine } from "@/catalogue/add-wines";
import { addRows, changeRows } from "@/catalogue/writes";
import { readReceipts, sendPushes } from "@/controllers/social/push.controller";
import { raiseAllAlerts } from "@/controllers/social/raise-alerts.controller";
import { refreshSearch } from "@/search/refresh";
import { startBackend } from "./helpers/backend";
import { startLoopback } from "./helpers/loopback";

const chunks = [];
let busy = true;
const gone = { status: "error", details: { error: "DeviceNotRegistered" } };
const expo = await startLoopback(async (request) => {
  const body = await request.json();
  if (request.url.endsWith("/getReceipts"))
    return Response.json({ data: { "ExpoPushToken[t1]": gone } });
  if (busy) return new Response(null, { status: 429 });
  chunks.push(body.length);
  return Response.json({
    data: body.map(({ to }) => (to.includes("[t0]") ? gone : { status: "ok", id: to })),
  });
});
const backend = await startBackend({
  at: "2027-01-06T18:00:00Z",
  env: { EXPO_PUSH_URL: expo.url },
});
const { db, services } = backend;
afterAll(() => Promise.all([backend.stop(), expo.stop()]));

async function likedWine(name) {
  const user = await backend.signUp();
  await db.updateTable("users").set({ province: "ON" }).execute();
  const facts = {
    name,
    producer: "Test",
    style: "red",
    region: "",
    country: "",
    grape: null,
    vintage: 2019,
    nonVintage: false,
  };
  const wine = await ensureWine(db, facts, services.now());
  await user.call(setLikedEndpoint, { params: { id: wine.uuid }, body: { liked: true } });
  const { id: retailerId } = await db
    .selectFrom("retailers")
    .select("id")
    .where("slug", "=", "lcbo")
    .executeTakeFirst();
  const sale = {
    retailerId,
    sku: name,
    wineId: wine.id,
    priceCents: 2000,
    saleCents: 1500,
    validFrom: "2027-01-06",
    validTo: "2027-01-31",
    seenOn: "2027-01-06",
  };
  await addRows(db, "listings", [sale]);
  await refreshSearch(services);
  return {
    user,
    inbox: async () => (await user.call(alertsEndpoint, { query: { province: "ON" } })).data.items,
  };
}

test("a sale alerts once, even when its dates move, and only its owner can read the alert", async () => {
  const { user, inbox } = await likedWine("Once");
  await Promise.all([raiseAllAlerts(services), raiseAllAlerts(services)]);
  await changeRows(db, "listings", { sku: "Once" }, { validTo: "2027-02-15" });
  await refreshSearch(services);
  const alerts = await inbox();
  expect(alerts).toMatchObject([{ kind: "sale", state: "unread" }]);
  const read = { params: { id: alerts[0].id } };
  expect((await (await backend.signUp()).call(readAlertEndpoint, read)).error.code).toBe(
    "not_found",
  );
  await user.call(readAlertEndpoint, read);
  expect(await inbox()).toMatchObject([{ state: "read" }]);
});

test("pushes wait after a 429, go in chunks of 100 and drop unregistered tokens", async () => {
  const { user, inbox } = await likedWine("Pushed");
  await user.call(pushTokenEndpoint, { body: { token: "ExpoPushToken[t0]" } });
  const first = await db.selectFrom("pushTokens").selectAll().executeTakeFirst();
  await db
    .insertInto("pushTokens")
    .values(
      Array.from({ length: 149 }, (_, n) => ({ ...first, token: `ExpoPushToken[t${n + 1}]` })),
    )
    .execute();
  await inbox();
  await sendPushes(services);
  busy = false;
  backend.setTime("2027-01-06T18:02:00Z");
  await sendPushes(services);
  await sendPushes(services);
  expect(chunks).toEqual([100, 50]);
  backend.setTime("2027-01-06T18:20:00Z");
  await readReceipts(services);
  expect(await db.selectFrom("pushTokens").select("token").execute()).toHaveLength(148);
});
