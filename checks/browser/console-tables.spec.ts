import { newInstallation } from "../support/built-server";
import { hasRealData, realFile } from "../support/real-data";
import { DESKTOP, fillIn, goTo, press, signInToConsole } from "./helpers/console";
import { expect, expectAccessible, shown, test } from "./helpers/fixtures";
import { newEditor } from "./helpers/sign-in";

const installation = newInstallation();
let url: string;
let editor;

test.use(DESKTOP);
test.beforeAll(async () => {
  ({ url } = await installation.serve());
  editor = await newEditor(installation, url);
});
test.beforeEach(async ({ page }) => {
  await page.goto(`${url}/admin/`);
  await signInToConsole(page, editor);
});
test.afterAll(() => installation.remove());

test("an editor maps the real LCBO file by hand, leaves, comes back and imports it", async ({
  page,
}) => {
  test.skip(!hasRealData, "REAL_DATA_DIR is absent");
  await goTo(page, "Imports");
  await press(page, "Import a file");
  await page.getByLabel("Retailer", { exact: true }).selectOption("lcbo");
  await page.getByLabel(/^File$/).setInputFiles(realFile("other-retailers/lcbo-2025.csv"));
  await press(page, "Upload");

  const name = page.getByLabel("Name (required)");
  await expect(name).toHaveValue("title");
  await expect(page.getByLabel("Price (required)")).toHaveValue("raw_ec_price");
  await page.getByLabel("The header is on").selectOption({ index: 1 });
  await expect(name).toHaveValue("Not in the file");
  await page.getByLabel("The header is on").selectOption("1");
  await expect(name).toHaveValue("title");

  const rules = { SKU: ["uri", "(\\d+)$"], Style: ["raw_ec_category_filter", "Wine\\|([^'|]+)"] };
  for (const [column, [header, pattern]] of Object.entries(rules)) {
    const field = page.getByRole("group").filter({ has: page.getByLabel(column) });
    await field.getByRole("button", { name: "Rule" }).click();
    await page.getByLabel("Read from").selectOption(header);
    await fillIn(page, { "Keep the part that matches": pattern });
    await press(page, "Apply");
  }

  await goTo(page, "Stores");
  await expect(shown(page, "No stores here")).toBeVisible();
  await page.goto(`${url}/admin/imports/`);
  await press(page, "Continue");
  await expect(page.getByLabel("SKU (required)")).toHaveValue("Rule: uri");
  await press(page, "Preview");
  await expect(shown(page, "Choose the day that its prices were seen")).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel("Prices seen on").fill("2026-01-05");
  await press(page, "Preview");
  await page.getByLabel("Show", { exact: true }).selectOption("warning");
  await expect(shown(page, /were ignored: raw_ec_thumbnails/)).toBeVisible();
  await press(page, "Import these rows");
  await expect(shown(page, "The import is done")).toBeVisible({ timeout: 30_000 });

  await goTo(page, "Needs attention");
  await expect(page.getByRole("row", { name: /^Ontario 1,\d{3} 0%/ })).toBeVisible({
    timeout: 30_000,
  });
});

test("an editor sorts a table, places a pairing and deletes a wine's first vintage", async ({
  page,
}) => {
  await goTo(page, "Retailers");
  const header = page.getByRole("columnheader", { name: "Province" });
  await header.getByRole("button").click();
  await expect(page.getByRole("row").nth(1)).toContainText("Alberta");
  await header.getByRole("button").click();
  await expect(header).toHaveAttribute("aria-sort", "descending");
  await expect(page.getByRole("row").nth(1)).toContainText("Yukon");

  await goTo(page, "Pairings");
  await press(page, "Add pairing");
  await fillIn(page, { Dish: "Test stew", "Why it works": "Rich." });
  const preview = page.getByRole("region", { name: "What shoppers will see" });
  await expect(preview.getByRole("listitem")).toHaveCount(4);
  await expect(preview.getByRole("listitem").first()).toHaveText("Test stew");
  await fillIn(page, { Place: "5" });
  await expect(preview).toContainText("No room for: Test stew");
  await expectAccessible(page);
  await press(page, "Save");
  const toast = page.getByText("Pairing saved");
  await expect(toast).toBeVisible();
  expect((await toast.boundingBox())!.y).toBeLessThan(100);
  await page.getByRole("searchbox").fill("test stew");
  await expect(page.getByRole("row", { name: /Test stew.*5 of \d+ Not shown/ })).toBeVisible();

  await goTo(page, "Wines");
  await press(page, "Add wine");
  await fillIn(page, { Name: "Test Hill Gamay", Year: "2020" });
  await page.getByLabel("Style").selectOption("red");
  await press(page, "Save");
  await press(page, "Add vintage");
  await fillIn(page, { Year: "2021" });
  await press(page, "Save");
  const years = page.getByRole("region", { name: "Vintages" });
  await years.getByRole("row", { name: "2020" }).getByRole("button", { name: "Delete" }).click();
  await expect(shown(page, "No cellar or shopping list holds it")).toBeVisible();
  const address = page.url();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(page).not.toHaveURL(address);
  await expect(years.getByRole("cell", { name: /^20/ })).toHaveText(["2021"]);
});
