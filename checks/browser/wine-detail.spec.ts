import type { Page } from "@playwright/test";
import { SAMPLE_BOTTLES } from "@wrs/backend/samples/sample-bottles";
import { chromiumOptions } from "../support/chromium";
import { button, expect, expectAccessible, shown, test } from "./helpers/fixtures";
import { doubleText, openBottle, priceCard, switchProvince } from "./helpers/wine-detail";

const { onSale, otherYear, onlyInBc, oldPrice } = SAMPLE_BOTTLES;
/** The status bar and home bar of a 390 by 844 phone, which a browser lacks. */
const SYSTEM_BARS = 47 + 34;

async function expectPriceOnFirstScreen(page: Page) {
  const card = (await priceCard(page).boundingBox())!;
  const tabs = (await page.getByRole("tablist").boundingBox())!;
  expect(card.y + card.height).toBeLessThanOrEqual(tabs.y - SYSTEM_BARS);
}

async function expectReadableAtDoubleSize(page: Page) {
  await doubleText(page);
  const spilling = await page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>("#root [dir=auto]")]
      .filter((text) => text.checkVisibility() && !text.closest("[role=radiogroup]"))
      .filter((text) => text.getBoundingClientRect().right > innerWidth)
      .map((text) => text.textContent),
  );
  expect(spilling).toEqual([]);
  await expectAccessible(page);
}

test.use({ launchOptions: chromiumOptions() });

test("acceptance 7: a sale valid today in ON shows its price and badge", async ({
  page,
  backend,
}) => {
  await openBottle(page, backend.url, onSale.gtin, "ON");
  for (const text of [
    "$25.95",
    "was $29.95",
    "Sale: save $4.00",
    "200 Sample Rewards points",
    "Last day",
    "Sample Cellars ON · 750 mL · seen",
  ])
    await expect(priceCard(page).getByText(text)).toBeInViewport();
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`the first screen holds the wine, score, verdict and price, in ${colorScheme}`, async ({
    page,
    backend,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openBottle(page, backend.url, onSale.gtin);
    await expect(page.getByRole("tab", { selected: true })).toHaveText("Home");
    await expect(page.getByRole("heading", { name: onSale.name })).toBeInViewport();
    await expect(page.getByRole("radio", { name: "2023" })).toBeChecked();
    await expect(page.getByRole("img", { name: "Score 92 out of 100" }).first()).toBeInViewport();
    await expect(shown(page, /cherry/)).toBeInViewport();
    await expect(priceCard(page)).toContainText("$23.99");
    await expectPriceOnFirstScreen(page);
    await expect(shown(page, "Across Canada")).toBeVisible();
    await expectAccessible(page);
    await expectReadableAtDoubleSize(page);
  });
}

test("a small phone shows the score and the price without scrolling", async ({ page, backend }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openBottle(page, backend.url, onSale.gtin);
  await expect(shown(page, "a review by Sample Reviewer A")).toBeInViewport();
  await expect(priceCard(page).getByText("$23.99")).toBeInViewport({ ratio: 1 });
});

test("another year is one tap away, and borrows neither score nor price", async ({
  page,
  backend,
}) => {
  await openBottle(page, backend.url, otherYear.gtin);
  await expect(shown(page, "The 2019 scored 93")).toBeInViewport();
  await expectPriceOnFirstScreen(page);
  await page.getByRole("radio", { name: "2019" }).click();
  await expect(priceCard(page)).toContainText("The 2022 is $26.99");
  await expect(page.getByText("The 2019 scored 93")).toHaveCount(0);
});

test("the till estimate opens its breakdown, and other bottles can be compared", async ({
  page,
  backend,
}) => {
  await openBottle(page, backend.url, onSale.gtin);
  await expect(shown(page, "$26.00 per 750 mL")).toBeVisible();
  await expect(page.getByRole("img", { name: /^\$25\.99 on .*\$23\.99 on sale/ })).toBeVisible();
  await page.getByRole("button", { name: "About $27.69 at the till" }).click();
  await expect(page.getByRole("dialog")).toContainText(
    /GST 5%\$1\.20Liquor PST 10%\$2\.40Bottle deposit\$0\.10/,
  );
});

test("an old price says that it may have changed", async ({ page, backend }) => {
  await openBottle(page, backend.url, oldPrice.gtin);
  await expect(priceCard(page)).toContainText("may have changed");
});

test("switching province never shows the last one's price, slow or offline", async ({
  page,
  backend,
}) => {
  await openBottle(page, backend.url, onlyInBc.gtin);
  await expect(priceCard(page)).toContainText("$44.99");
  let answer!: () => void;
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route(/province=ON/, (route) => answered.then(() => route.continue()));
  await switchProvince(page, "Ontario");
  await expect(priceCard(page)).toContainText("Finding the price");
  await expect(page.getByText("$44.99")).toHaveCount(0);
  answer();
  await expect(priceCard(page)).toContainText("Not listed in your province");

  await page.context().setOffline(true);
  await switchProvince(page, "Quebec");
  await expect(priceCard(page)).toContainText("Reconnect to see the price in Quebec");
});

test("offline, Search leads to the wines viewed lately", async ({ page, backend }) => {
  await openBottle(page, backend.url, onSale.gtin);
  await page.context().setOffline(true);
  await page.getByRole("tab", { name: "Search" }).click();
  await button(page, "Recently viewed").click();
  await button(page, new RegExp(onSale.name)).click();
  await expect(priceCard(page).last()).toContainText("$23.99");
});

test("a sale ends on time with no network", async ({ page, backend }) => {
  await page.clock.install();
  await openBottle(page, backend.url, onSale.gtin);
  await expect(priceCard(page)).toContainText("Sale");
  await page.context().setOffline(true);
  for (let week = 0; week < 4; week++) await page.clock.fastForward(7 * 86_400_000);
  await expect(priceCard(page)).toContainText("About $32.29 at the till");
  await expect(priceCard(page)).not.toContainText("Sale");
});

test("the printed sample barcodes can be read", async ({ page, backend }) => {
  await page.goto(`${backend.url}/samples`);
  const photo = await page.getByRole("img").first().screenshot();
  const body = new FormData();
  body.set("photo", new File([new Uint8Array(photo)], "barcode.png"));
  const answer = await fetch(`${backend.url}/api/v1/scan/photo?province=BC`, {
    method: "POST",
    body,
  });
  expect(await answer.json()).toMatchObject({ result: "found", wine: { name: onSale.name } });
});
