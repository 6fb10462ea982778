import { connectApi } from "@wrs/api-client/connect";
import { unwrap } from "@wrs/api-client/outcome";
import { signOutEndpoint } from "@wrs/schemas/account";

import { listingCollection } from "@wrs/schemas/admin/listings";
import { submitWineEndpoint } from "@wrs/schemas/submission";
import { newInstallation } from "../support/built-server";
import { PHONE } from "../support/chromium";
import { DESKTOP, fillIn, goTo, pick, press, signInToConsole } from "./helpers/console";
import { expect, expectAccessible, shown, test } from "./helpers/fixtures";
import { newAccount, newEditor } from "./helpers/sign-in";

const installation = newInstallation();
let url: string;
let editor: Awaited<ReturnType<typeof newEditor>>;

test.use(DESKTOP);
test.beforeAll(async () => {
  ({ url } = await installation.serve("--samples"));
  editor = await newEditor(installation, url);
});
test.afterAll(installation.remove);

test("every page opens and is accessible, and fits a narrow window in the dark", async ({
  page,
}) => {
  test.slow();
  await page.goto(`${url}/admin`);
  await signInToConsole(page, await newAccount(url));
  await expect(shown(page, "not an editor's")).toBeVisible();
  await signInToConsole(page, editor);

  async function inspect(title: string | RegExp) {
    await expect(page.getByRole("heading", { level: 1 })).toHaveText(title);
    await expect(page.getByText(/^(Loading…|Try again)$/)).toHaveCount(0);
    await expectAccessible(page);
    await page.setViewportSize(PHONE.viewport);
    expect(await page.evaluate("document.documentElement.scrollWidth")).toBe(PHONE.viewport.width);
    await page.setViewportSize(DESKTOP.viewport);
  }
  const links = page.getByRole("navigation").getByRole("link");
  await expect(links).toHaveCount(16);
  for (const [index, title] of (await links.allInnerTexts()).entries()) {
    await page.emulateMedia({ colorScheme: index % 2 ? "dark" : "light" });
    await goTo(page, title);
    await inspect(title);
  }
  await goTo(page, "Retailers");
  await page.getByRole("link", { name: "Tax and deposit" }).first().click();
  await inspect("Tax and deposit");

  await goTo(page, "Wines");
  await page.getByRole("searchbox").fill("old orchard");
  await expect(page).toHaveURL(/q=old/);
  await page.reload();
  await expect(page.getByRole("row")).toHaveCount(2);
  await page.getByRole("link", { name: "Old Orchard" }).click();
  await inspect(/Old Orchard/);
});

test("a form outlives an ended session and another editor's save", async ({ page }) => {
  await page.goto(`${url}/admin/prices/?retailer=sample-bc`);
  await signInToConsole(page, editor);
  await press(page, "Edit");
  await fillIn(page, { "Regular price ($)": "31,50 $" });
  await page.keyboard.press("Escape");
  await press(page, "Go back");

  const token = await page.evaluate<string>('localStorage["console.token"]');
  await connectApi({ baseUrl: url, fetch, token: () => token })(signOutEndpoint, {});
  const stored = async () =>
    unwrap(await editor.call(listingCollection.list, { query: { retailer: "sample-bc" } }))
      .items[0];
  const { id, version, wine, ...terms } = await stored();
  const body = { ...terms, wineId: wine.id, bonusPoints: 75 };
  unwrap(await editor.call(listingCollection.save, { params: { id }, query: { version }, body }));

  await press(page, "Save");
  await signInToConsole(page, editor);
  await expect(shown(page, "Bonus points is now: 75")).toBeVisible();
  await expect(page.getByLabel("Regular price ($)")).toHaveValue("31,50 $");
  await press(page, "Go on with my changes");
  await press(page, "Save");
  await expect(shown(page, "Price saved")).toBeVisible();
  expect(await stored()).toMatchObject({ priceCents: 3150, bonusPoints: 75 });
});

test("a submission's markup stays text, and approving it makes a wine that can be merged", async ({
  page,
}) => {
  const name = "<img src=x onerror=alert(1)> Owl";
  for (const [producer, barcode] of [
    ["Test Hill", "9520000000042"],
    ["Test Hills Winery", "9520000000059"],
  ]) {
    const form = new FormData();
    for (const [field, value] of Object.entries({ name, producer, barcode }))
      form.set(field, value);
    unwrap(await editor.call(submitWineEndpoint, { form }));
  }
  await page.goto(`${url}/admin/submissions/`);
  await signInToConsole(page, editor);
  for (const waiting of [2, 1]) {
    await expect(page.getByText(name, { exact: true })).toHaveCount(waiting);
    await press(page, "Create wine");
    await page.getByLabel("Style").selectOption("red");
    await press(page, "Approve");
  }
  await expect(shown(page, "No submissions here")).toBeVisible();

  await goTo(page, "Wines");
  await page.getByRole("searchbox").fill("9520000000059");
  await page.getByRole("link", { name: "Test Hills Winery" }).click();
  await press(page, "Merge…");
  await pick(page, "The wine to keep", "9520000000042");
  await press(page, "Merge");
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(`Test Hill ${name}`);
  await expect(page.getByRole("region", { name: "Barcodes" }).getByRole("row")).toHaveCount(3);
});

test("an editor sets up a retailer with its rules, a store, a wine and its stock", async ({
  page,
}) => {
  async function save(row: string | RegExp) {
    await press(page, "Save");
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await expect(page.getByRole("row", { name: row }).first()).toBeVisible();
  }
  await page.goto(`${url}/admin/retailers/?q=tiny`);
  await signInToConsole(page, editor);
  await press(page, "Add retailer");
  await fillIn(page, { Name: "Tiny Shop", Slug: "tiny" });
  await save("Tiny Shop");
  await page.getByRole("link", { name: "Tax and deposit" }).click();
  await press(page, "Edit");
  await page.getByLabel("Shelf price includes tax").selectOption("No");
  await page.getByLabel("Shelf price includes deposit").selectOption("No");
  await page.getByLabel("Confirmed").check();
  await expect(shown(page, "$23.09")).toBeVisible();
  await save("Added at the till");

  await goTo(page, "Stores");
  await page.getByLabel("Retailer", { exact: true }).selectOption("tiny");
  await press(page, "Add store");
  await fillIn(page, { "Store number": "1", Name: "Harbour", Latitude: "49.2", Longitude: "west" });
  await press(page, "Save");
  await expect(page.getByLabel("Longitude")).toBeFocused();
  await fillIn(page, { Longitude: "-123.1" });
  await save("Harbour");

  await goTo(page, "Wines");
  await press(page, "Add wine");
  await fillIn(page, { Name: "Tiny Red", Year: "2022" });
  await page.getByLabel("Style").selectOption("red");
  await save("2022");
  await page.getByRole("tab", { name: "Prices" }).click();
  await press(page, "Add price");
  await page.getByLabel("Retailer", { exact: true }).selectOption("tiny");
  await fillIn(page, { SKU: "7", "Regular price ($)": "25", "Sale price": "19.99" });
  await expect(shown(page, "$23.09")).toBeVisible();
  await save("$25.00");
  await page.getByRole("tab", { name: "Stock" }).click();
  await press(page, "Add stock count");
  await pick(page, "Store", "tiny harbour");
  await fillIn(page, { Bottles: "12" });
  await save(/Harbour.* 12 /);

  await goTo(page, "Curated lists");
  await press(page, "Add list");
  await fillIn(page, { Title: "Small gifts" });
  await pick(page, "Wines", "tiny red");
  await save(/Small gifts.* 1 of 10/);
  await page
    .getByRole("row", { name: "Small gifts" })
    .getByRole("button", { name: "Delete" })
    .click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText("Small gifts")).toHaveCount(0);
});
