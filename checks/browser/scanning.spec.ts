import { SAMPLE_BOTTLES } from "@wrs/backend/samples/sample-bottles";
import { newInstallation } from "../support/built-server";
import { hasRealData, realFile } from "../support/real-data";
import { barcodePicture, openScanner, test, typeDigits } from "./helpers/camera";
import { button, expect, expectAccessible, openApp, shown } from "./helpers/fixtures";

const { onSale, magnum, bonusPoints, twoWines } = SAMPLE_BOTTLES;

function lookupsOf(page) {
  const paths: string[] = [];
  page.on("request", (request) => {
    const { pathname } = new URL(request.url());
    if (/^\/api\/v1\/(scan|wines\/[^/]+)$/.test(pathname)) paths.push(pathname);
  });
  return paths;
}

const goBack = (page) => button(page, "Back").click();

test("scan, back, scan again: one request each, and no bottle reopens by itself", async ({
  page,
  backend,
  camera,
}) => {
  const lookups = lookupsOf(page);
  await camera.show(onSale.gtin);
  await openApp(page, backend.url);
  await openScanner(page);
  await expect(shown(page, "$23.99")).toBeVisible();
  await expect(page.getByRole("img", { name: "Score 92" }).first()).toBeVisible();
  expect(
    await page
      .locator("video")
      .evaluate((video: HTMLVideoElement) => (video.srcObject as MediaStream).active),
  ).toBe(false);

  await goBack(page);
  await expect(shown(page, "You just scanned this one")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Recent scans" }).click();
  await expect(shown(page, "$23.99")).toBeVisible();

  await camera.show(await barcodePicture(bonusPoints.gtin, { turn: 90 }));
  await goBack(page);
  await expect(page).toHaveURL(new RegExp(bonusPoints.gtin));
  await expect(shown(page, bonusPoints.name)).toBeVisible();
  expect(lookups).toEqual(["/api/v1/scan", "/api/v1/scan"]);
});

test("Home's scan button returns to the one scanner, not to the last wine", async ({
  page,
  backend,
  camera,
}) => {
  await camera.show(onSale.gtin);
  await openApp(page, `${backend.url}/scan`);
  await expect(shown(page, "$23.99")).toBeVisible();
  await page.getByRole("tab", { name: "Home" }).click();
  await button(page, "Scan a bottle").click();
  await expect(shown(page, "You just scanned this one")).toBeVisible();
  await expect(page.locator("video")).toHaveCount(1);
});

test("a light-on-dark code on two wines asks which", async ({ page, backend, camera }) => {
  await camera.show(await barcodePicture(twoWines.gtin, { inverted: true }));
  await openApp(page, `${backend.url}/scan`);
  await expect(shown(page, "Which one is it?")).toBeVisible();
  await page.getByRole("button", { name: twoWines.name }).last().click();
  await expect(page).toHaveURL(new RegExp(`/wines/.*${twoWines.gtin}`));
});

test("acceptance 5: a denied camera is explained, and Search is reachable", async ({
  page,
  backend,
}) => {
  await openApp(page, `${backend.url}/scan`);
  await expect(shown(page, "Scanning needs the camera")).toBeVisible();
  await typeDigits(page, "12345");
  await expect(shown(page, "A barcode has 8, 12 or 13 digits")).toBeVisible();
  await page.getByLabel("Barcode digits").fill("978-0-306-40615-7");
  await page.getByRole("button", { name: "Look up" }).click();
  await expect(shown(page, "That's a book or a magazine")).toBeVisible();
  await page.getByRole("button", { name: "Keep scanning" }).click();
  await page.getByRole("button", { name: "Search by name" }).click();
  await expect(page).toHaveURL(/\/search/);
  await expect(page.getByRole("searchbox").filter({ visible: true })).toBeVisible();
});

test("with no signal the shelf opens any bottle at its own price, and other codes wait", async ({
  page,
  context,
  standIn,
}) => {
  await openApp(page, `${standIn.url}/settings`);
  await expect(shown(page, /\d+ barcodes · \d+ KB · Updated/)).toBeVisible();

  standIn.switches.slow = 60_000;
  await page.goto(`${standIn.url}/scan`);
  await typeDigits(page, bonusPoints.gtin);
  await expect(shown(page, bonusPoints.name)).toBeVisible();
  await goBack(page);
  standIn.switches.slow = 0;

  await context.setOffline(true);
  for (const [gtin, price] of [
    [onSale.gtin, "$23.99"],
    [magnum.gtin, "$51.99"],
    [onSale.gtin, "$23.99"],
  ]) {
    await typeDigits(page, gtin);
    await expect(page.getByRole("region", { name: "Price", exact: true })).toContainText(price);
    await expect(page.getByRole("img", { name: "Score 92" }).first()).toBeVisible();
    await expect(shown(page, "You're offline")).toBeVisible();
    await goBack(page);
  }
  await typeDigits(page, twoWines.gtin);
  await expect(shown(page, "Which one is it?")).toBeVisible();
  await page.getByRole("button", { name: twoWines.name }).last().click();
  await goBack(page);

  await page.clock.setSystemTime(Date.now() + 40 * 86_400_000);
  await typeDigits(page, onSale.gtin);
  await expect(page.getByRole("region", { name: "Price", exact: true })).toContainText("$27.99");
  await expect(shown(page, "$23.99")).toBeHidden();
  await goBack(page);

  await typeDigits(page, SAMPLE_BOTTLES.unknown.gtin);
  await page.getByRole("button", { name: "Keep scanning" }).click();
  await page.getByRole("button", { name: "Recent scans" }).click();
  await expect(shown(page, "Saved until you reconnect")).toBeVisible();
  for (const price of ["$27.99", "$51.99"]) await expect(shown(page, price)).toBeVisible();
  await context.setOffline(false);
  await expect(shown(page, "We don't know the barcode you saved")).toBeVisible();
});

test("a failed lookup offers a retry, and is never a miss", async ({ page, standIn }) => {
  await openApp(page, `${standIn.url}/scan`);
  standIn.switches.refusing = 500;
  await typeDigits(page, onSale.gtin);
  const retry = page.getByRole("button", { name: "Retry" });
  await retry.waitFor();
  await expect(page.getByLabel("Barcode digits")).toHaveValue(onSale.gtin);
  standIn.switches.refusing = false;
  await retry.click();
  await expect(shown(page, "$23.99")).toBeVisible();
});

test("a real bottle has its BC price, and none in Ontario", async ({ page, camera }) => {
  test.skip(!hasRealData, "Needs BC's price list");
  const installation = newInstallation();
  try {
    const list = realFile("bc-price-list/2026-01.csv");
    const imported = await installation.run(
      "import",
      "prices",
      list,
      "--retailer",
      "bcliquor",
      "--as-of",
      "2026-01-01",
    );
    expect(imported.status, imported.stderr).toBe(0);
    const { url } = await installation.serve();
    await camera.show("9415549809679");
    await openApp(page, `${url}/scan`);
    await expect(shown(page, /Oyster Bay/i)).toBeVisible();
    await expect(shown(page, "$20.99")).toBeVisible();

    await page.evaluate(() =>
      localStorage.setItem(
        "state.preferences",
        localStorage["state.preferences"].replace("BC", "ON"),
      ),
    );
    await page.goto(`${url}/scan`);
    await expect(shown(page, "Not listed in your province")).toBeVisible();
    await expect(page.getByRole("heading", { name: /Pinot Noir/i }).first()).toBeVisible();
  } finally {
    await installation.remove();
  }
});

test("a chosen photo opens its wine, and digits that no wine has are shown for confirming", async ({
  page,
  backend,
}) => {
  async function choosePhotoOf(gtin: string) {
    const chooser = page.waitForEvent("filechooser");
    await page.getByRole("button", { name: "Choose a photo of the barcode" }).click();
    const buffer = await barcodePicture(gtin, { turn: 15 });
    await (await chooser).setFiles({ name: "bottle.png", mimeType: "image/png", buffer });
  }
  await openApp(page, `${backend.url}/scan`);
  await expect(shown(page, "Without the camera")).toBeVisible();
  await choosePhotoOf(onSale.gtin);
  await expect(shown(page, "$23.99")).toBeVisible();
  await goBack(page);
  await choosePhotoOf(SAMPLE_BOTTLES.unknown.gtin);
  await expect(page.getByLabel("Barcode digits")).toHaveValue(SAMPLE_BOTTLES.unknown.gtin.slice(1));
});
