import { readFileSync } from "node:fs";
import { newInstallation } from "../support/built-server";
import { PHONE } from "../support/chromium";
import { hasRealData, realFile } from "../support/real-data";
import { openScanner, test } from "./helpers/camera";
import { DESKTOP, fillIn, goTo, pick, press, signInToConsole, upload } from "./helpers/console";
import { expect, expectAccessible, openApp, shown } from "./helpers/fixtures";
import { newEditor } from "./helpers/sign-in";

const INVENTED_LIST = `ITEM_CATEGORY_NAME,ITEM_SUBCATEGORY_NAME,ITEM_CLASS_NAME,PRODUCT_COUNTRY_ORIGIN_NAME,PRODUCT_SKU_NO,PRODUCT_LONG_NAME,PRODUCT_BASE_UPC_NO,PRODUCT_LITRES_PER_CONTAINER,PRD_CONTAINER_PER_SELL_UNIT,PRODUCT_ALCOHOL_PERCENT,PRODUCT_PRICE,SWEETNESS_CODE
Wine,Chile Wine,Chile Red Wine,CHILE,1001,MERLOT - SAMPLE RIDGE 2023,9520000000042,0.75,1,13,18.49,0
`;
const LIST = hasRealData
  ? readFileSync(realFile("bc-price-list/2026-01.csv"), "utf8")
  : INVENTED_LIST;
const [, BARCODE, PRICE] = /^Wine,.*Red Wine,.*,(\d{13}),0\.75,1,[\d.]+,(\d+\.\d\d),/m.exec(LIST)!;
const PLAIN = "A test note. It tastes of cherry and plum, and it is smooth.";

const installation = newInstallation();
test.afterAll(installation.remove);
test.use(DESKTOP);

test("an editor imports BC's list and publishes a plain review, which a scan then opens", async ({
  page,
  camera,
}) => {
  const { url } = await installation.serve();
  await page.goto(`${url}/admin/`);
  await signInToConsole(page, await newEditor(installation, url));
  const scanned = async () =>
    await (await fetch(`${url}/api/v1/scan?code=${BARCODE}&province=BC`)).json();

  await upload(page, "bcliquor", LIST);
  await expectAccessible(page);
  await press(page, "Preview");
  await expect(shown(page, "Nothing has changed yet")).toBeVisible();
  expect((await scanned()).result).toBe("unknown");
  await press(page, "Import these rows");
  await expect(shown(page, "The import is done")).toBeVisible();
  await expectAccessible(page);

  await goTo(page, "Reviews");
  await press(page, "Add review");
  await pick(page, "Wine", BARCODE);
  await fillIn(page, { Reviewer: "Test Reviewer", Score: "90", "Review text": "Taut and tannic." });
  await expect(shown(page, "Not plain enough to publish")).toBeVisible();
  await press(page, "Publish");
  await expect(shown(page, "Not published.")).toBeVisible();
  expect((await scanned()).wine.review).toBeNull();
  await expectAccessible(page);

  await fillIn(page, { "Review text": PLAIN });
  await press(page, "Start from the automatic summary");
  const summary = await page.getByLabel("Summary in plain words").inputValue();
  await expect(page.getByRole("region", { name: "Preview on a phone" })).toContainText(summary);
  expect(summary).toContain("cherry");
  await press(page, "Publish");
  await expect(shown(page, "Review saved")).toBeVisible();

  await page.setViewportSize(PHONE.viewport);
  await camera.show(BARCODE);
  await openApp(page, url);
  await openScanner(page);
  await expect(shown(page, summary)).toBeVisible();
  await expect(shown(page, `$${PRICE}`)).toBeVisible();
});
