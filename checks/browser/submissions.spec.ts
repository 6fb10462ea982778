import { unwrap } from "@wrs/api-client/outcome";
import { drawSampleLabel } from "@wrs/backend/samples/label-art";
import { SAMPLE_BOTTLES, sampleGtin } from "@wrs/backend/samples/sample-bottles";
import { startLoopback } from "@wrs/backend/tests/helpers/loopback";
import { scanEndpoint } from "@wrs/schemas/scan";
import { ownSubmissionsEndpoint } from "@wrs/schemas/submission";
import { newInstallation, type Installation } from "../support/built-server";
import { openScanner, test as cameraTest } from "./helpers/camera";
import { button, expect, expectAccessible, openApp, shown } from "./helpers/fixtures";
import { newAccount, newEditor, signIn, signInThrough } from "./helpers/sign-in";

const KNOWN_OUTSIDE = SAMPLE_BOTTLES.unknown.gtin;

/** A server that these tests may change, with an outside source that knows one code. */
const test = cameraTest.extend<object, { shop: Installation & { url: string } }>({
  shop: [
    async ({}, use) => {
      const source = await startLoopback(({ url }) =>
        url.includes(KNOWN_OUTSIDE.slice(1))
          ? Response.json({ product: { product_name_fr: "Château Exemple" } })
          : new Response(null, { status: 404 }),
      );
      const installation = newInstallation({ BARCODE_SOURCE_URL: source.url });
      await use({ ...installation, url: (await installation.serve("--samples")).url });
      await Promise.all([installation.remove(), source.stop()]);
    },
    { scope: "worker", timeout: 120_000 },
  ],
});

const field = (page, name: string) => page.getByRole("textbox", { name });

async function photographLabel(page) {
  await page.getByRole("radio", { name: "Label" }).click();
  // The first match waits for the samples to be indexed.
  const matched = page.waitForResponse(/labels\/match/, { timeout: 60_000 });
  await button(page, "Take a photo").click();
  await matched;
}

test("acceptance 2: an unknown barcode opens Submit Wine prefilled, and the submission is pending", async ({
  page,
  shop,
  camera,
}) => {
  const shopper = await newAccount(shop.url);
  await camera.show(KNOWN_OUTSIDE);
  await openApp(page, `${shop.url}/scan`);
  await expect(field(page, "Name")).toHaveValue("Château Exemple");
  await expect(shown(page, "Open Food Facts")).toBeVisible();
  await field(page, "Vintage").fill("21");
  await button(page, "Sign in and submit").click();
  await expect(shown(page, "Enter the year as four digits")).toBeVisible();
  await field(page, "Vintage").fill("2021");
  await expectAccessible(page);
  await page.reload();
  await signInThrough(button(page, "Sign in and submit"), shopper);
  await expect(shown(page, "Your submission is pending")).toBeVisible();
  expect(await shopper.call(ownSubmissionsEndpoint, {})).toMatchObject({
    data: {
      items: [{ state: "pending", name: "Château Exemple", vintage: 2021, barcode: KNOWN_OUTSIDE }],
    },
  });
});

test("a miss with no outside title opens empty, and offers listed wines by name", async ({
  page,
  shop,
  camera,
}) => {
  await camera.show(sampleGtin(998));
  await openApp(page, `${shop.url}/scan`);
  await expect(field(page, "Name")).toHaveValue("");
  await field(page, "Name").fill("bench road ries");
  await button(page, /Bench Road Riesling/).click();
  await expect(field(page, "Name")).toHaveValue("Bench Road Riesling");
  await button(page, "Scan again").click();
  await expect(shown(page, "You just scanned this one")).toBeVisible();
});

test("acceptance 3: an approved submission matches by barcode and by label", async ({
  page,
  shop,
  camera,
}) => {
  const gtin = sampleGtin(997);
  const wording = {
    producer: "Sample Heron Point",
    name: "Foghorn Gamay",
    year: "2024",
    region: "Sample Valley",
  };
  const label = await drawSampleLabel(wording);
  await camera.show(label);
  await openApp(page, shop.url);
  await signIn(page, await newEditor(shop, shop.url));
  await openScanner(page);
  await photographLabel(page);
  await button(page, /^(Submit this wine|Not found)$/).click();
  await expect(page.getByRole("img", { name: "Photo of the label" })).toBeVisible();
  await field(page, "Name").fill(wording.name);
  await field(page, "Barcode").fill(gtin);
  await button(page, "Submit").click();
  await expect(shown(page, "Your submission is pending")).toBeVisible();

  await page.goto(`${shop.url}/review-queue`);
  await expect(shown(page, wording.name)).toBeVisible();
  await button(page, "Approve").click();
  await page.getByRole("radio", { name: "Red" }).click();
  await button(page, "Create and approve").click();
  await expect(shown(page, "Approved")).toBeVisible();

  await camera.show(gtin);
  await openScanner(page);
  await expect(page).toHaveURL(/\/wines\//);
  await expect(shown(page, wording.name)).toBeVisible();
  const opened = new URL(page.url()).pathname;

  await camera.show(label);
  await page.goto(`${shop.url}/scan`);
  await photographLabel(page);
  await expect(page).toHaveURL(shop.url + opened);
});

test("acceptance 4: a label match under 0.85 shows candidates and opens nothing", async ({
  page,
  shop,
  camera,
}) => {
  const { call } = await newAccount(shop.url);
  const answer = unwrap(
    await call(scanEndpoint, { query: { code: SAMPLE_BOTTLES.onSale.gtin, province: "BC" } }),
  );
  if (answer.result !== "found") throw new Error("The sample bottle is missing.");
  // A year that the catalogue lacks looks like the years that it has.
  await camera.show(await drawSampleLabel({ ...answer.wine, year: "2016" }));
  await openApp(page, `${shop.url}/scan`);
  await photographLabel(page);
  await expect(shown(page, "Is it one of these?")).toBeVisible();
  await expect(shown(page, /^(6\d|7\d|8[0-4])% match$/)).toBeVisible();
  await expect(page).toHaveURL(/\/scan$/);
  await button(page, new RegExp(answer.wine.name)).click();
  await expect(page).toHaveURL(/\/wines\//);
});
