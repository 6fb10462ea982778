import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { newInstallation } from "../support/built-server";
import { DESKTOP, fillIn, goTo, press, signInToConsole, upload } from "./helpers/console";
import { expect, expectAccessible, shown, test } from "./helpers/fixtures";
import { newEditor } from "./helpers/sign-in";

const HEADER = "Lien;Libellé;Rayon;Tarif\n";
const BEER = "/p/7;Test Hill Lager;bière;3,00 $\n";
const FIRST_FILE = `${HEADER}/p/1;Test Hill Merlot;A;19,95 $\n/p/2;Test Hill Free Red;A;0\n${BEER}`;
const FEED_FILE = `${HEADER}/p/1;Test Hill Merlot;A;1995,00 $\n/p/3;Test Hill Riesling;B;14,00 $\n${BEER}`;

function openRule(page, column: string) {
  const field = page.getByRole("group").filter({ has: page.getByLabel(column) });
  return field.getByRole("button", { name: "Rule" }).click();
}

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
  for (const [column, header] of Object.entries({ SKU: "Lien", Name: "Libellé", Price: "Tarif" }))
    await page.getByLabel(`${column} (required)`).selectOption(header);
  await openRule(page, "SKU");
  await fillIn(page, { "Keep the part that matches": "(\\d+" });
  await press(page, "Apply");
  await expect(shown(page, "That is not a regular expression.")).toBeVisible();
  await fillIn(page, { "Keep the part that matches": "(\\d+)$" });
  await press(page, "Apply");
  await openRule(page, "Style");
  await page.getByLabel("Read from").selectOption("Rayon");
  for (const [inFile, style] of Object.entries({ A: "red", B: "white" })) {
    await press(page, "Replace whole values: add a line");
    await page.getByLabel("The file says").last().fill(inFile);
    await page.getByLabel("Read it as").last().fill(style);
  }
  await expectAccessible(page);
  await press(page, "Apply");
  await press(page, "Add a filter");
  await page.getByLabel("Action").selectOption("skip");
  await page.getByLabel("Column", { exact: true }).selectOption("Rayon");
  await fillIn(page, { Values: "Biere\ncidre" });
  await press(page, "Apply");
  await expect(shown(page, "Leave out rows where Rayon is one of Biere, cidre")).toBeVisible();
  await press(page, "Preview");
  await expect(page.getByRole("row", { name: "Line 3" })).toBeVisible();
  await expect(page.getByRole("row", { name: "Line 4" })).toBeHidden();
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
  await expect(page.getByText("New wines to confirm")).toBeHidden();
  await goTo(page, "Prices");
  await expect(page.getByRole("cell", { name: /^\$/ })).toHaveText(["$19.95", "$14.00"]);
  await expect(page.getByRole("row", { name: /Riesling .*white.* SKU 3 / })).toBeVisible();

  await goTo(page, "Imports");
  await press(page, "Import a file");
  await page.getByLabel("It holds").selectOption("barcodes");
  await page.getByLabel("Retailer", { exact: true }).selectOption("saq");
  const buffer = Buffer.from("sku,barcode\n3,9521000999008\n");
  await page
    .getByLabel(/^File$/)
    .setInputFiles({ name: "codes.csv", mimeType: "text/csv", buffer });
  for (const step of ["Upload", "Preview"]) await press(page, step);
  await expect(page.getByRole("row", { name: /Riesling.*9521000999008/ })).toBeVisible();
  await press(page, "Import these rows");
  await expect(shown(page, "The import is done")).toBeVisible();

  const mapping = { columns: { sku: "no", price: { from: "price", cents: true } } };
  await upload(page, "lcbo", "no,name,style,price\n9,Test Hill Gamay,red,2200\n", mapping);
  await press(page, "Preview");
  await expect(page.getByRole("row", { name: /Test Hill Gamay.*22\.00/ })).toBeVisible();
  await press(page, "Import these rows");
  await press(page, "Undo import");
  await page.getByRole("dialog").getByRole("button", { name: "Undo import" }).click();
  await expect(shown(page, "This import was undone")).toBeVisible();
});
