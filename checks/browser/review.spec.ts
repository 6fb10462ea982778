import { SAMPLE_BOTTLES } from "@wrs/backend/samples/sample-bottles";
import { expect, expectAccessible, shown, test } from "./helpers/fixtures";
import { doubleText, openBottle } from "./helpers/wine-detail";

const { onSale, otherYear, unreviewed } = SAMPLE_BOTTLES;

for (const colorScheme of ["light", "dark"] as const)
  test.describe(`in ${colorScheme}`, () => {
    test.use({ colorScheme });

    test("a tap on a wine term explains it", async ({ page, backend }) => {
      await openBottle(page, backend.url, onSale.gtin);
      await page.getByRole("button", { name: "tannins", exact: true }).first().click();
      const meaning = page.getByRole("dialog").getByText(/dries your mouth/);
      await expect(meaning).toBeInViewport();
      await expectAccessible(page);
      await page.getByRole("button", { name: "Close" }).click();

      await doubleText(page);
      await page.getByRole("button", { name: "Explain the wine words" }).first().click();
      await expect(meaning).toBeVisible();
      await expectAccessible(page);
    });

    test("an unreviewed wine says so, with a general guide", async ({ page, backend }) => {
      await openBottle(page, backend.url, unreviewed.gtin);
      for (const text of [
        "No expert review yet",
        "What to expect",
        "General guide",
        /is usually dry/,
      ])
        await expect(shown(page, text)).toBeInViewport();
      await expect(shown(page, "Goat cheese salad")).toBeVisible();
      await expectAccessible(page);
      await doubleText(page);
      await expectAccessible(page);
    });

    test("another year's review stays under its own year", async ({ page, backend }) => {
      await openBottle(page, backend.url, otherYear.gtin);
      await expect(shown(page, "The 2019 scored 93")).toBeInViewport();
      await expect(shown(page, "No review of the 2022 yet")).toBeInViewport();
      await expect(shown(page, "The critic's own words: the 2019")).toBeVisible();
      const score = page.getByRole("img", { name: "Score 93 out of 100, not for this year" });
      await expect(score.first()).toHaveCSS("border-top-style", "dashed");
      await expectAccessible(page);
      await doubleText(page);
      await expectAccessible(page);
    });
  });

test("sharing sends the name, the score and the summary", async ({ page, backend }) => {
  await page.addInitScript(() => {
    navigator.share = async (data) => sessionStorage.setItem("shared", data!.text!);
  });
  await openBottle(page, backend.url, onSale.gtin);
  await page.getByRole("button", { name: "Share" }).click();
  await expect
    .poll(() => page.evaluate(() => sessionStorage.getItem("shared")))
    .toMatch(/Pinot Noir 2023 \(sample\)\nScored 92 out of 100: excellent\.\n.*cherry/);
});
