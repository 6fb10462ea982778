import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { newInstallation } from "../support/built-server";
import { DESKTOP, fillIn, goTo, press, signInToConsole, upload } from "./helpers/console";
import { expect, shown, test } from "./helpers/fixtures";
import { newEditor } from "./helpers/sign-in";

const HEADER = "Ref;Libellé;Style;Tarif\n";
const FIRST_FILE = `${HEADER}1;Test Hill Merlot;red;19,95 $\n2;Test Hill Free Red;red;0\n`;
const FEED_FILE = `${HEADER}1;Test Hill Merlot;red;1995,00 $\n3;Test Hill Riesling;white;14,00 $\n`;

const installation = newInstallation();
const shop = createServer((_, response) => response.end(FEED_FILE));
test.use(DESKTOP);
test.afterAll(async () => {
  await installation.remove();
  shop.close();
});

test("an editor maps a file's columns, follows a feed that uses them, and undoes an import", async ({
  page,
}) => {
  const { url } = await installation.serve();
  await once(shop.listen(0, "127.0.0.1"), "listening");
  await page.goto(`${url}/admin/`);
  await signInToConsole(page, await newEditor(installation, url));

  await upload(page, "saq", FIRST_FILE);
  for (const [column, header] of Object.entries({ SKU: "Ref", Name: "Libellé", Price: "Tarif" }))
    await page.getByLabel(`${column} (required)`).selectOption(header);
  await press(page, "Preview");
  await expect(page.getByRole("row", { name: "Line 3" })).toBeVisible();
  const downloading = page.waitForEvent("download");
  await press(page, "Download CSV");
  expect((await downloading).suggestedFilename()).toMatch(/\.csv$/);
  await press(page, "Import these rows");
  await expect(shown(page, "The import is done")).toBeVisible();

  await goTo(page, "Feeds");
  await press(page, "Add feed");
  await page.getByLabel("Retailer", { exact: true }).selectOption("saq");
  await fillIn(page, {
    Address: `http://127.0.0.1:${(shop.address() as AddressInfo).port}/list.csv`,
  });
  await press(page, "Save");
  await press(page, "Fetch now");
  await expect(shown(page, "Test Hill Riesling")).toBeVisible();
  await goTo(page, "Imports");
  await expect(page.getByRole("row", { name: /\$1,995\.00 Now \$19\.95/ })).toBeVisible();
  await press(page, "Dismiss");
  await goTo(page, "Feeds");
  await press(page, "Accept");
  await expect(shown(page, "A feed's new wines wait here")).toBeVisible();
  await goTo(page, "Prices");
  await expect(page.getByRole("cell", { name: /^\$/ })).toHaveText(["$19.95", "$14.00"]);

  await upload(page, "lcbo", "sku,name,style,price\n9,Test Hill Gamay,red,22.00\n");
  await press(page, "Preview");
  await press(page, "Import these rows");
  await press(page, "Undo import");
  await page.getByRole("dialog").getByRole("button", { name: "Undo import" }).click();
  await expect(shown(page, "This import was undone")).toBeVisible();
});
