import { unwrap } from "@wrs/api-client/outcome";
import { drawSampleLabel } from "@wrs/backend/samples/label-art";
import { SAMPLE_BOTTLES, sampleGtin } from "@wrs/backend/samples/sample-bottles";
import { startLoopback } from "@wrs/backend/tests/helpers/loopback";
import { scanEndpoint } from "@wrs/schemas/scan";
import { ownSubmissionsEndpoint } from "@wrs/schemas/submission";
import { newInstallation, type Installation } from "../support/built-server";
import { barcodePicture, openScanner, test as cameraTest, typeDigits } from "./helpers/camera";
import { DESKTOP, goTo, signInToConsole } from "./helpers/console";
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

test("a guest chooses a wine for an unknown code, can undo it, and an editor confirms it", async ({
  page,
  shop,
}) => {
  const { name } = SAMPLE_BOTTLES.onSale;
  const gtin = sampleGtin(1, 2);
  await openApp(page, `${shop.url}/scan`);
  await typeDigits(page, gtin);
  await expect(shown(page, "Is it one of these?")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("searchbox", { name: "Search by name" }).fill("bench road ries");
  await expect(button(page, new RegExp(name))).toBeHidden();
  await button(page, /Bench Road Riesling/).click();
  await button(page, "Undo").click();
  await page.getByRole("searchbox", { name: "Search by name" }).fill("");
  await button(page, new RegExp(name)).click();
  await expect(shown(page, "$23.99")).toBeVisible();

  await page.goto(`${shop.url}/scan`);
  await typeDigits(page, gtin);
  await expect(shown(page, "Your choice for this barcode")).toBeVisible();
  await expect(shown(page, "$23.99")).toBeVisible();

  await page.setViewportSize(DESKTOP.viewport);
  await page.goto(`${shop.url}/admin/`);
  await signInToConsole(page, await newEditor(shop, shop.url));
  await goTo(page, "Unknown codes");
  await page.waitForURL(/unknown-codes/);
  const confirm = page.getByRole("button", { name: /^Confirm / });
  // Scans are counted every few seconds.
  await expect(async () => {
    await page.reload();
    await expect(confirm).toHaveAccessibleName(new RegExp(name), { timeout: 3000 });
  }).toPass();
  await confirm.click();
  await expect(confirm).toBeHidden();
  await page.goto(`${shop.url}/scan`);
  await typeDigits(page, gtin);
  await expect(shown(page, "$23.99")).toBeVisible();
  await expect(shown(page, "Your choice for this barcode")).toBeHidden();
});

test("what is on screen is stored once, through a lost reply and an ended session", async ({
  page,
  shop,
}) => {
  const gtin = sampleGtin(998);
  const shopper = await newAccount(shop.url);
  const onNextSubmit = (answer) => page.route("**/me/submissions", answer, { times: 1 });
  await openApp(page, shop.url);
  await signIn(page, shopper);
  await openScanner(page);
  await typeDigits(page, gtin);
  await expect(field(page, "Name")).toHaveValue("");
  await page.getByRole("checkbox", { name: "Non-vintage" }).click();
  await expect(field(page, "Vintage")).toHaveValue("NV");
  await field(page, "Vintage").fill("1021");
  await field(page, "Name").fill("bench road ries");
  await button(page, "Submit").click();
  await expect(shown(page, "Enter a year from 1800 on")).toBeVisible();
  await field(page, "Vintage").fill("2012");
  await button(page, /Bench Road Riesling/).click();
  await expect(field(page, "Name")).toHaveValue("Bench Road Riesling");
  await expect(field(page, "Vintage")).toHaveValue("2012");
  await field(page, "Barcode").fill("");
  await button(page, "Submit").click();
  await expect(shown(page, "Type the barcode, or add a photo of the label")).toBeVisible();
  await field(page, "Barcode").fill(gtin);

  await onNextSubmit((route) => route.fetch().then(() => route.abort()));
  await button(page, "Submit").click();
  await button(page, "Retry").waitFor();
  await field(page, "Vintage").fill("2013");
  const error = { code: "unauthenticated", message: "Sign in to continue." };
  await onNextSubmit((route) => route.fulfill({ status: 401, json: { error } }));
  await button(page, "Retry").click();
  await signInThrough(button(page, "Sign in"), shopper);
  await expect(shown(page, "Thank you")).toBeVisible();
  expect(await shopper.call(ownSubmissionsEndpoint, {})).toMatchObject({
    data: { items: [{ name: "Bench Road Riesling", vintage: 2013 }] },
  });

  await button(page, "Scan another bottle").click();
  await typeDigits(page, gtin);
  await expect(shown(page, "Waiting for an editor")).toBeVisible();
  await expect(field(page, "Vintage")).toBeHidden();
});

test("each label has a draft of its own, with no camera too, and one can be discarded", async ({
  page,
  shop,
}) => {
  async function submitLabel(code: number) {
    const chooser = page.waitForEvent("filechooser");
    await page.getByRole("button", { name: "Choose a photo of the label" }).click();
    const buffer = await barcodePicture(sampleGtin(code));
    await (await chooser).setFiles({ name: "label.png", mimeType: "image/png", buffer });
    await button(page, /^(Submit this wine|Not found)$/).click({ timeout: 60_000 });
    await expect(field(page, "Name")).toHaveValue("");
  }
  await openApp(page, `${shop.url}/scan`);
  await submitLabel(990);
  await field(page, "Name").fill("First Label");
  await button(page, "Scan again").click();
  await submitLabel(991);
  await button(page, /Discard this draft/).click();
  await button(page, "Discard").click();
  await page.getByRole("button", { name: "Recent scans" }).click();
  await expect(shown(page, "First Label")).toBeVisible();
  await expect(shown(page, "No name yet")).toBeHidden();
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
  await button(page, "Back").click();
  await button(page, "Approve").click();
  await page.getByRole("radio", { name: "Red" }).click();
  await field(page, "Vintage").fill("1021");
  await button(page, "Create and approve").click();
  await expect(shown(page, "Enter a year from 1800 on")).toBeVisible();
  await field(page, "Vintage").fill(wording.year);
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
  await page.goto(`${shop.url}/recent-scans`);
  await expect(page.getByRole("button", { name: wording.name })).toHaveCount(2);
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
