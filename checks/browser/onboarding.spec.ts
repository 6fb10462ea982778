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

test("a newcomer confirms their age, then creates an account", async ({ page, standIn }) => {
  await page.goto(standIn.url);
  await page.getByRole("radio", { name: "Nova Scotia" }).click();
  const join = page.getByRole("button", { name: "Sign in or create an account" });
  await join.click();
  await expect(page.getByText("Confirm your age to continue.")).toBeVisible();
  await page.getByText("I am 19 or older").click();

  const [popup] = await Promise.all([page.waitForEvent("popup"), join.click()]);
  await popup.getByRole("link", { name: "Create an account" }).click();
  await popup.getByLabel("Handle").fill("no spaces");
  await popup.getByLabel("Email").fill("new@example.com");
  await popup.getByLabel("Password").fill("a long test password");
  await popup.getByRole("button", { name: "Create account" }).click();
  await expect(popup.getByRole("alert")).toHaveText("Use 3 to 24 letters, digits or underscores.");
  await expectAccessible(popup);
  await popup.getByLabel("Handle").fill("Newcomer");
  await popup.getByLabel("Password").fill("a long test password");
  await popup.getByRole("button", { name: "Create account" }).click({ noWaitAfter: true });

  await page.getByRole("tab", { name: "More" }).click();
  await expect(page.getByText("@newcomer")).toBeVisible();
});
