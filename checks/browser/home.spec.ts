import { expect, expectAccessible, openApp, shown, test } from "./helpers/fixtures";

test("Home follows the province, and leads to all of its sales", async ({ page, backend }) => {
  await openApp(page, backend.url, "ON");
  await expect(shown(page, "Sample Cellars ON")).toBeVisible();
  await page.getByRole("tab", { name: "Style" }).click();
  await page.getByRole("radio", { name: "White" }).click();
  await expectAccessible(page);

  await page.getByRole("button", { name: /Change province/ }).click();
  await page.getByRole("radio", { name: "British Columbia" }).click();
  await expect(shown(page, "Sample Cellars BC")).toBeVisible();
  await expect(page.getByText("Sample Cellars ON")).toHaveCount(0);

  await page.getByRole("button", { name: "See all: On sale now" }).click();
  await page.getByRole("button", { name: "Filters (1)" }).click();
  await expect(page.getByRole("checkbox", { name: "On sale" })).toBeChecked();
  await page.getByLabel("Region or country").fill("Atlantis");
  await page.getByRole("button", { name: "Show wines" }).click();
  await page.getByRole("button", { name: "Clear filters" }).click();
  await expect(
    page
      .getByRole("button", { name: /Barolo/ })
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

test("a link to no screen leads back to Home", async ({ page, backend }) => {
  await openApp(page, `${backend.url}/no/such/screen`);
  await page.getByRole("button", { name: "Go to Home" }).click();
  await expect(shown(page, "Is it any good?")).toBeVisible();
});

test("a screen that throws offers another try, and the other tabs still open", async ({
  page,
  backend,
}) => {
  await page.route(/v1\/home/, (route) => route.fulfill({ json: {} }));
  await openApp(page, backend.url);
  await expect(shown(page, "What you saved is safe")).toBeVisible();
  await page.getByRole("tab", { name: "More" }).click();
  await expect(shown(page, "browsing as a guest")).toBeVisible();
});

test("a retailer's tips open, the sample video plays, and one that is gone says so", async ({
  page,
  backend,
}) => {
  await openApp(page, `${backend.url}/tips`, "BC");
  await page.getByRole("button", { name: "BCLIQUOR" }).click();
  await expect(page.frameLocator("iframe").getByText("$23.09")).toBeVisible();

  await page.getByRole("tab", { name: "Home" }).click();
  await page.getByRole("button", { name: "How much to pour" }).click();
  const video = page.locator("video");
  await expect.poll(() => video.evaluate((player: HTMLVideoElement) => player.duration)).toBe(6);
  await video.press("Space");
  await expect
    .poll(() => video.evaluate((player: HTMLVideoElement) => player.currentTime))
    .toBeGreaterThan(0);

  await page.route(/\.mp4/, (route) => route.fulfill({ status: 404 }));
  await page.reload();
  await expect(shown(page, "This video won't play")).toBeVisible();
});

test("Home asks again when it shows again", async ({ page, backend }) => {
  await openApp(page, backend.url, "ON");
  await expect(shown(page, "Sample Cellars ON")).toBeVisible();
  await page.getByRole("tab", { name: "More" }).click();
  const empty = { sales: [], bonusPoints: [], lists: [], videos: [] };
  await page.route(/v1\/home/, (route) => route.fulfill({ json: empty }));
  await page.getByRole("tab", { name: "Home" }).click();
  await expect(shown(page, "We know of no sales in Ontario")).toBeVisible();
});
