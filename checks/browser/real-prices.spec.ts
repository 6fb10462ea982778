import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { completeGtin } from "@wrs/rules/barcode/gtin";
import { YESTERDAY } from "../support/days";
import { expect, expectAccessible } from "./helpers/fixtures";
import { test } from "./helpers/real-fixtures";
import { acrossCanada, openBottle, priceCard, switchProvince } from "./helpers/wine-detail";

const YELLOW_TAIL = { bottle: "09322214007400", magnum: "00031259008950", box: "09322214015740" };
const KIM_CRAWFORD = "09419227006275";
const VEUVE_CLICQUOT = "03049614222245";
const OYSTER_BAY = "09415549802601";

test("a BC barcode shows Ontario's and Quebec's prices, each for its own size", async ({
  page,
  realBackend: { url },
}) => {
  await openBottle(page, url, YELLOW_TAIL.bottle, "ON");
  await expect(priceCard(page)).toContainText(/^\$15\.00.*LCBO · 750 mL.*No\. 624544, listed as/);
  await expect(acrossCanada(page)).toContainText(
    "$0.54 more than in British Columbia, at the till",
  );
  await expect(acrossCanada(page)).toContainText(
    /Quebec\$13\.95.*British Columbia\$14\.46.*Ontario/,
  );
  await expectAccessible(page);
  await switchProvince(page, "Quebec");
  await expect(priceCard(page)).toContainText(/^\$13\.95.*SAQ · size not given/);

  await switchProvince(page, "Ontario");
  await openBottle(page, url, YELLOW_TAIL.magnum, "ON");
  await expect(priceCard(page)).toContainText(/^\$26\.05.*LCBO · 1\.5 L/);
  await openBottle(page, url, YELLOW_TAIL.box, "ON");
  await expect(priceCard(page)).toContainText(/^The 750 mL is \$15\.00.*Only another size.*3 L/);
});

test("Quebec's list, which has no sizes, leads with the full bottle", async ({
  page,
  realBackend: { url },
}) => {
  await openBottle(page, url, KIM_CRAWFORD, "QC");
  await expect(priceCard(page)).toContainText(
    /^\$21\.00.*also lists it at \$11\.00.*size not given/,
  );
  await openBottle(page, url, VEUVE_CLICQUOT, "QC");
  await expect(priceCard(page)).toContainText(/^\$69\.00.*lists it at \$39\.75.*size not given/);
  await openBottle(page, url, OYSTER_BAY, "QC");
  await expect(acrossCanada(page)).toContainText(/Quebec.*\$19\.95.*British Columbia/);
});

test("a dated review's barcode still scans at the LCBO's price, listed with no year", async ({
  page,
  realBackend,
}) => {
  // Both are invented, so that no real wine gets a score.
  const gtin = completeGtin("0952900015001");
  const files = {
    prices: "sku,name,style,size_ml,price\ninvented-1,Marrowby Hollow Merlot,red,750,18.95",
    reviews: `name,style,vintage,barcode,score,reviewer,text\nMarrowby Hollow Merlot,red,2024,${gtin},90,Sample Reviewer A,Plum and cedar.`,
  };
  for (const [kind, content] of Object.entries(files)) {
    const path = join(realBackend.dataDir, `${kind}.csv`);
    writeFileSync(path, content);
    const options = kind === "prices" ? ["--retailer", "lcbo", "--as-of", YESTERDAY] : [];
    expect(await realBackend.run("import", kind, path, ...options)).toMatchObject({ status: 0 });
  }
  await openBottle(page, realBackend.url, gtin, "ON");
  await expect(priceCard(page)).toContainText(/^\$18\.95/);
  await expect(page.getByText("The 2024 scored 90")).toBeInViewport();
});
