import { expect, expectAccessible, test } from "./helpers/fixtures";

test("a guest chooses a province once and reaches the five tabs", async ({ page, standIn }) => {
  await page.goto(standIn.url);
  await page.getByRole("radio", { name: "Alberta" }).click();
  await page.getByText("I am 18 or older").click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Continue as a guest" }).click();
  await page.reload();
  await page.getByRole("tab", { name: "More" }).click();
  await expect(page.getByRole("button", { name: "Shopping lists" })).toBeVisible();
  await expectAccessible(page);
});
