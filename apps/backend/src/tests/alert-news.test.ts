import { unwrap } from "@wrs/api-client/outcome";
import { alertsEndpoint } from "@wrs/schemas/alert";
import { likesEndpoint, setLikedEndpoint } from "@wrs/schemas/like";
import { afterAll, expect, test } from "vitest";
import { changeRows } from "@/catalogue/writes";
import { raiseAllAlerts } from "@/controllers/social/raise-alerts.controller";
import { refreshSearch } from "@/search/refresh";
import { startBackend } from "./helpers/backend";
import { shelvesOf } from "./helpers/shelves";

const backend = await startBackend({ at: "2027-01-06T18:00:00Z" });
const { db, services } = backend;
const shelves = shelvesOf(backend);
const query = { province: "ON" };
afterAll(backend.stop);

async function runJobs() {
  await refreshSearch(services);
  await raiseAllAlerts(services);
}

async function change({ id }, terms) {
  await changeRows(db, "listings", { id }, terms);
  await runJobs();
}

async function fanOf(...wines) {
  const user = await backend.signUp();
  const moveTo = (province) =>
    db.updateTable("users").set({ province }).where("id", "=", user.id).execute();
  await moveTo("ON");
  for (const { uuid } of wines)
    await user.call(setLikedEndpoint, { params: { id: uuid }, body: { liked: true } });
  await runJobs();
  const inbox = async () => unwrap(await user.call(alertsEndpoint, { query })).items.reverse();
  const news = async () => (await inbox()).map(({ headline, detail }) => `${headline}. ${detail}`);
  return { ...user, moveTo, inbox, news };
}

test("a newer year alerts once, when a store in the user's province has it", async () => {
  const [older, liked, known] = await Promise.all(
    [2018, 2019, 2020].map((vintage) => shelves.wine("Years", { vintage })),
  );
  await shelves.stock(known, "lcbo");
  const fan = await fanOf(liked);
  const newer = await shelves.wine("Years", { vintage: 2021 });
  await shelves.stock(older, "lcbo");
  await shelves.stock(newer, "saq");
  await runJobs();
  expect(await fan.inbox()).toEqual([]);

  await shelves.stock(newer, "lcbo");
  await runJobs();
  expect(await fan.inbox()).toMatchObject([{ kind: "new_vintage", wine: { id: newer.uuid } }]);
});

test("a year's arrival alerts once for a wine with no stated year, and never for a non-vintage one", async () => {
  const fan = await fanOf(
    await shelves.wine("Undated"),
    await shelves.wine("Fizz", { nonVintage: true }),
  );
  for (const name of ["Undated", "Fizz", "Undated"]) {
    await shelves.stock(await shelves.wine(name, { vintage: 2024 }), "lcbo");
    await runJobs();
  }
  expect(await fan.news()).toEqual(["New vintage in stores. The 2024 has arrived."]);
});

test("a sale of the year that took over a liked year's listing names that year, once", async () => {
  const [older, liked, next] = await Promise.all(
    [2019, 2020, 2022].map((vintage) => shelves.wine("Moved", { vintage })),
  );
  const listing = await shelves.listing(liked, "lcbo");
  const fan = await fanOf(older, liked);
  await change(listing, { wineId: next.id, saleCents: 1500 });
  expect(await fan.news()).toEqual(["Went on sale. The 2022: $15.00 at LCBO, usually $19.99."]);
  expect(await fan.inbox()).toMatchObject([{ wine: { id: next.uuid } }]);
  expect(unwrap(await fan.call(likesEndpoint, { query })).items[0].otherVintagePrice).toMatchObject(
    {
      vintage: 2022,
      price: { shownCents: 1500 },
    },
  );
});

test("moving to another province and back makes no running sale news", async () => {
  const wine = await shelves.wine("Traveller");
  const listings = [await shelves.listing(wine, "lcbo"), await shelves.listing(wine, "saq")];
  const fan = await fanOf(wine);
  for (const listing of listings) await change(listing, { saleCents: 1500 });
  for (const province of ["QC", "ON"]) {
    await fan.moveTo(province);
    await change(listings[0], { seenOn: "2027-01-02" });
  }
  expect(await fan.inbox()).toHaveLength(1);
});

test("each new sale price says what happened, and to which size", async () => {
  const wine = await shelves.wine("Sizes");
  await shelves.listing(wine, "lcbo");
  const magnum = await shelves.listing(wine, "lcbo", { sizeMl: 1500, priceCents: 4000 });
  const fan = await fanOf(wine);
  for (const saleCents of [3000, 3500, 3200, null, 3200]) await change(magnum, { saleCents });
  expect(await fan.news()).toEqual([
    "Went on sale. 1.5 L: $30.00 at LCBO, usually $40.00.",
    "Sale price went up. 1.5 L: $35.00 at LCBO, up from $30.00 and usually $40.00.",
    "Sale price went down. 1.5 L: $32.00 at LCBO, down from $35.00 and usually $40.00.",
    "Went on sale. 1.5 L: $32.00 at LCBO, usually $40.00.",
  ]);
});

test("the job has no like to read until a wine changes or its sale's day comes", async () => {
  const wine = await shelves.wine("Later");
  const listing = await shelves.listing(wine, "lcbo");
  const fan = await fanOf(wine);
  await change(listing, { saleCents: 1500, validFrom: "2027-01-10", validTo: "2027-01-20" });
  const waiting = db.selectFrom("likes").select("checkAt").where("checkAt", "is not", null);
  expect(await waiting.execute()).toEqual([{ checkAt: "2027-01-10T05:00:00.000Z" }]);
  expect(await fan.inbox()).toEqual([]);

  backend.setTime("2027-01-10T05:00:00Z");
  await raiseAllAlerts(services);
  expect(await fan.inbox()).toMatchObject([{ headline: "Went on sale" }]);
});
