import { writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import type { Page } from "@playwright/test";
import { completeGtin } from "@wrs/rules/barcode/gtin";
import { newInstallation } from "../support/built-server";
import { YESTERDAY } from "../support/days";
import { button, expect, expectAccessible, shown, test } from "./helpers/fixtures";
import { doubleText, openBottle, priceCard } from "./helpers/wine-detail";

const code = (number: number) => completeGtin(`9528${String(number).padStart(8, "0")}`);
const [ALDER, BIRCH, NOTED, ELM] = [0, 1, 2, 3];
const REVIEW =
  "Full-bodied and dry, with cassis, plum and graphite over firm, dusty tannins. Bright acidity lifts the new oak. Drink 2030-2045. (May 2024)";
const PEERS = Array.from({ length: 20 }, (_, at) => at + 10);

const installation = newInstallation();
let url: string;

async function load(kind: string, lines: string[], ...options: string[]) {
  const path = join(dirname(installation.dataDir), "rows.csv");
  writeFileSync(path, lines.join("\n"));
  expect((await installation.run("import", kind, path, ...options)).status).toBe(0);
}

test.describe.configure({ mode: "default" });
test.beforeAll(async () => {
  await load(
    "prices",
    [
      "sku,name,style,barcode,vintage,price,size_ml,sugar_g_l,note",
      `1,Test Alder Malbec,red,${code(ALDER)},2021,24,750,3,`,
      `2,Test Birch Malbec,red,${code(BIRCH)},2021,22,750,,`,
      `3,Test Cedar Malbec,red,${code(NOTED)},2021,25,750,4,"Medium-bodied and smooth, with cherry and vanilla."`,
      `4,Test Elm Malbec,red,${code(ELM)},2021,23,750,,`,
      ...PEERS.map((peer) => `${peer},Test Bin ${peer} Merlot,red,${code(peer)},2021,24,750,,`),
    ],
    ...["--retailer", "bcliquor", "--as-of", YESTERDAY],
  );
  await load("reviews", [
    "name,style,barcode,vintage,score,reviewer,text",
    `Test Alder Malbec,red,${code(ALDER)},2021,90+,Test Reviewer,"${REVIEW}"`,
    `Test Birch Malbec,red,${code(BIRCH)},2021,92,Test Reviewer,Plum.`,
    `Test Elm Malbec,red,${code(ELM)},2017,94,Test Reviewer,Plum.`,
    ...PEERS.map((peer) => `Test Bin ${peer} Merlot,red,${code(peer)},2021,86,Test Reviewer,Plum.`),
  ]);
  ({ url } = await installation.serve());
});
test.afterAll(() => installation.remove());

async function expectSoundAtDoubleSize(page: Page) {
  await doubleText(page);
  await expectAccessible(page);
  const spilling = await page.evaluate(() =>
    [...document.querySelectorAll("[role=button], [role=note]")]
      .filter((element) => element.getBoundingClientRect().right > innerWidth)
      .map(({ textContent }) => textContent),
  );
  expect(spilling).toEqual([]);
}

for (const colorScheme of ["light", "dark"] as const)
  test.describe(`in ${colorScheme}`, () => {
    test.use({ colorScheme });

    test("a review shows its proof, its worth and what else to try", async ({ page }) => {
      await openBottle(page, url, code(ALDER));
      await expect(
        page.getByRole("img", { name: "Score 90+ out of 100" }).first(),
      ).toBeInViewport();
      await expect(shown(page, /said to drink it from 2030 to 2045/)).toBeInViewport({ ratio: 1 });
      await expect(priceCard(page).getByText("$24.00").first()).toBeInViewport();
      await expect(shown(page, /3 g of sugar a litre/)).toBeVisible();

      const highlights = page.getByTestId("highlight");
      await button(page, "Black currant").click();
      await expect(highlights).toHaveText(["cassis", "cassis"]);
      await button(page, "Feel: Mouth-drying").click();
      await expect(page.getByRole("note").getByTestId("highlight")).toHaveText(
        "firm, dusty tannins",
      );

      await expect(shown(page, /Its 90 beats 20 of the 21 reviewed reds/)).toBeVisible();
      const others = page.getByRole("region", { name: "Also try" }).getByRole("button");
      await expect(others).toHaveText([/Test Birch Malbec/, /Test Elm Malbec.*The 2017 scored 94/]);
      await expect(others.getByRole("img", { name: "not for this year" })).toHaveText("94");
      await expectSoundAtDoubleSize(page);
      await others.first().click();
      await expect(page.getByRole("heading", { name: "Test Birch Malbec" })).toBeVisible();
    });

    test("a retailer's note stands in for a review, unscored", async ({ page }) => {
      await openBottle(page, url, code(NOTED));
      for (const text of [
        "No expert review yet",
        "From the retailer",
        /tastes of cherry and vanilla/,
      ])
        await expect(shown(page, text)).toBeInViewport();
      await button(page, "Cherry").click();
      await expect(page.getByRole("note")).toContainText("The store wrote");
      await expect(page.getByRole("region", { name: "Also try" }).getByRole("button")).toHaveCount(
        3,
      );
      await expect(page.getByRole("img", { name: /^Score/ })).toHaveCount(3);
      await expectSoundAtDoubleSize(page);
    });
  });
