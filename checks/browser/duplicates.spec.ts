import { writeFileSync } from "node:fs";
import { completeGtin } from "@wrs/rules/barcode/gtin";
import { newInstallation } from "../support/built-server";
import { YESTERDAY } from "../support/days";
import { DESKTOP, goTo, press, signInToConsole } from "./helpers/console";
import { button, expect, expectAccessible, shown, test } from "./helpers/fixtures";
import { newEditor } from "./helpers/sign-in";
import { openBottle, priceCard } from "./helpers/wine-detail";

const [JOINED, LIKELY] = [completeGtin("952900000001"), completeGtin("952900000002")];
const LISTS = {
  bcliquor: `1,Yarrowby Knoll Pinot Noir,red,750,24.99,${JOINED}
2,Thistlewood Merlot,red,750,19.99,${LIKELY}
3,Quillfeather Riesling,white,750,21.99,`,
  lcbo: `41,Yarrowby Knoll Pinot Noir VQA,red,750,25.95,
42,Thistlewood Cellarhand Merlot,red,750,20.95,
43,Quillfeather Lakeside Riesling,white,750,22.95,`,
};

const installation = newInstallation();
test.afterAll(installation.remove);

test("a shopper doubts a join and an editor splits it, then merges a similar wine by keyboard", async ({
  page,
  browser,
}) => {
  for (const [retailer, rows] of Object.entries(LISTS)) {
    const file = `${installation.dataDir}-${retailer}.csv`;
    writeFileSync(file, `sku,name,style,size_ml,price,barcode\n${rows}\n`);
    await installation.run("import", "prices", file, "--retailer", retailer, "--as-of", YESTERDAY);
  }
  const { url } = await installation.serve();

  await openBottle(page, url, JOINED, "ON");
  await expect(priceCard(page)).toContainText(/25\.95.*41.*Yarrowby Knoll Pinot Noir VQA/);
  await button(page, /^Not this wine/).click();
  await button(page, "Tell the editors").click();
  await expect(button(page, /^Reported/)).toBeDisabled();

  await openBottle(page, url, LIKELY, "ON");
  await expect(priceCard(page)).toContainText(
    /Not listed in your province.*LCBO lists a similar wine.*Thistlewood Cellarhand Merlot.*20\.95/,
  );
  await expectAccessible(page);

  const desk = await (await browser.newContext(DESKTOP)).newPage();
  await desk.goto(`${url}/admin/`);
  await signInToConsole(desk, await newEditor(installation, url));
  await goTo(desk, "Duplicates");
  const reports = desk.getByRole("region", { name: "Shoppers said" });
  await expect(reports).toContainText(/1 report.*LCBO 41.*25\.95.*24\.99/);
  await expect(desk.locator("mark", { hasText: "Cellarhand" })).toBeVisible();
  await expectAccessible(desk);
  await press(desk, "Split out");
  await desk.getByRole("dialog").getByRole("button", { name: "Split out" }).click();
  await expect(reports).toBeHidden();
  await openBottle(page, url, JOINED, "ON");
  await expect(priceCard(page)).toContainText("Not listed in your province");
  await expect(priceCard(page)).not.toContainText("25.95");

  await desk.getByRole("checkbox", { name: /Quillfeather/ }).press("d");
  await expect(desk.getByRole("checkbox", { name: /Thistlewood/ })).toBeFocused();
  await expect(shown(desk, "Kept apart")).toBeVisible();
  await desk.keyboard.press("m");
  await expect(shown(desk, "No pairs are waiting.")).toBeVisible();
  await openBottle(page, url, LIKELY, "ON");
  await expect(button(page, /^Not this wine/)).toBeVisible();
  await expect(priceCard(page)).not.toContainText("Not listed");

  await goTo(desk, "Wines");
  await desk.getByRole("link", { name: /Thistlewood/ }).click();
  const names = desk.getByRole("region", { name: "Joined from" });
  await names.getByRole("checkbox", { name: /LCBO/ }).check();
  await press(desk, "Split out");
  await desk.getByRole("dialog").getByRole("button", { name: "Split out" }).click();
  await expect(names).toBeHidden();
  await expect(desk.getByRole("heading", { level: 1 })).toHaveText("Thistlewood Merlot");
  await desk.context().close();
});
