import type { Page } from "@playwright/test";
import { refreshSearch } from "@wrs/backend/search/refresh";
import { shelvesOf } from "@wrs/backend/tests/helpers/shelves";
import { localDay } from "@wrs/backend/utils/local-time";
import { addDays } from "@wrs/rules/days";
import type { StandIn } from "@wrs/stand-in/stand-in";
import { button, expect, expectAccessible, openApp, shown, test } from "./helpers/fixtures";
import { acrossCanada, priceCard, switchProvince } from "./helpers/wine-detail";

const DAY_MS = 86_400_000;

async function inventWine({ services }: StandIn) {
  const add = shelvesOf({ db: services.db, services } as never);
  const wine = await add.wine("Pellam Gamay", { vintage: 2022 });
  const today = localDay(new Date(), "America/Toronto");
  const list = (slug: string, terms: object) =>
    add.listing(wine, slug, { seenOn: today, ...terms });
  return { wine, today, list, db: services.db };
}

const setVisibility = (page: Page, value: string) =>
  page.evaluate((state) => {
    Object.defineProperty(document, "visibilityState", { value: state, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, value);

test("an open wine turns with the day, reloads on return, and names a server's failure", async ({
  page,
  standIn,
}) => {
  const { wine, today, list, db } = await inventWine(standIn);
  const tomorrow = addDays(today, 1);
  await list("lcbo", { priceCents: 2000, saleCents: 1500, validTo: tomorrow });
  await list("saq", { priceCents: 1900, saleCents: 1700, validFrom: addDays(today, 2) });
  await page.clock.install();
  await openApp(page, `${standIn.url}/wines/${wine.uuid}`, "QC");
  await expect(priceCard(page)).toContainText(/\$19\.00.*On sale at \$17\.00 from/);
  await expect(acrossCanada(page)).toContainText("$4.00 more than in Ontario, at the till");

  await test.step("midnight starts one sale, ends another and brings a new list", async () => {
    await list("bcliquor", { priceCents: 3000 });
    await page.clock.fastForward(2 * DAY_MS + 3_600_000);
    await expect(priceCard(page)).toContainText("Sale: save $2.00");
    await expect(acrossCanada(page)).toContainText("$3.00 less than in Ontario, at the till");
    await expect(acrossCanada(page)).toContainText("British Columbia");
  });

  await test.step("a return from the background brings a changed price", async () => {
    await setVisibility(page, "hidden");
    await db
      .updateTable("listings")
      .set({ saleCents: 1600 })
      .where("saleCents", "=", 1700)
      .execute();
    await page.clock.fastForward(60_000);
    await setVisibility(page, "visible");
    await expect(priceCard(page)).toContainText("Sale: save $3.00");
    await expect(acrossCanada(page)).toContainText("$4.00 less than in Ontario");
  });

  await test.step("a failure after a change of province gives its cause and a retry", async () => {
    standIn.switches.refusing = 500;
    await switchProvince(page, "Ontario");
    await expect(priceCard(page)).toContainText("Something went wrong on our side");
    standIn.switches.refusing = false;
    await priceCard(page).getByRole("button", { name: "Try again" }).click();
    await expect(priceCard(page)).toContainText("$20.00");
    await expect(acrossCanada(page)).toContainText("$4.00 more than in Quebec");
  });
});

test("a magnum's sale and stock are never taken for the 750 mL's", async ({ page, standIn }) => {
  const { wine, list, db } = await inventWine(standIn);
  await list("sample-on", { sku: "bottle", priceCents: 2000 });
  await list("sample-on", { sku: "magnum", sizeMl: 1500, priceCents: 3800, saleCents: 2000 });
  const store = await db
    .selectFrom("stores")
    .innerJoin("retailers", "retailers.id", "retailerId")
    .select("stores.id")
    .where("slug", "=", "sample-on")
    .executeTakeFirstOrThrow();
  const count = { wineId: wine.id, storeId: store.id, updatedAt: new Date().toISOString() };
  await db
    .insertInto("stock")
    .values([
      { ...count, sku: "bottle", quantity: 0 },
      { ...count, sku: "magnum", quantity: 3 },
    ])
    .execute();
  await refreshSearch(standIn.services);

  await openApp(page, standIn.url, "ON");
  await shown(page, "Sale: 1.5 L for $20.00").click();
  await expect(priceCard(page).getByText("Sale: 1.5 L for $20.00")).toBeInViewport();
  await expect(page.locator("#root")).toContainText("750 mLOut of stock1.5 LIn stock at 1 store");
  await expect(acrossCanada(page)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, "See stores").click();
  await expect(page.getByRole("listitem")).toContainText("750 mL: none1.5 L: 3 in stock");
});
