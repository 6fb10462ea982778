import { meEndpoint } from "@wrs/schemas/account";
import { openCellar, openNewEntry } from "./helpers/cellar";
import { button, expect, expectAccessible, openApp, shown, test } from "./helpers/fixtures";
import { newAccount, newEditor, signIn, signInThrough } from "./helpers/sign-in";

test("acceptance 12: deleting my data signs me out, and my cellar is then empty", async ({
  page,
  backend,
}) => {
  const { account } = await openNewEntry(page, backend.url);
  await button(page, "Back").click();
  await page.getByRole("tab", { name: "More" }).click();
  await button(page, "Settings").click();
  await button(page, "Delete my data").click();
  await button(page, "Delete everything").click();
  await expect(shown(page, "browsing as a guest")).toBeVisible();
  expect(await account.call(meEndpoint, {})).toMatchObject({ error: { code: "unauthenticated" } });

  await openCellar(page);
  await signInThrough(button(page, "Sign in"), account);
  await expect(shown(page, "Your cellar is empty")).toBeVisible();
});

test("settings reach the backend, and signing out ends the session there", async ({
  page,
  backend,
}) => {
  const account = await newAccount(backend.url);
  await openApp(page, backend.url);
  await signIn(page, account);
  await expect(button(page, "Review Queue")).toBeHidden();
  await button(page, "Settings").click();
  await page.getByRole("checkbox", { name: /Sales/ }).click();
  await button(page, /Province/).click();
  await page.getByRole("radio", { name: "Yukon" }).click();
  await expect
    .poll(() => account.call(meEndpoint, {}))
    .toMatchObject({ data: { province: "YT", notifySale: false, notifyVintage: true } });
  await expectAccessible(page);

  const { session, ...slices } = await page.evaluate(() => ({ ...localStorage }));
  const { token } = JSON.parse(session).current;
  expect(JSON.stringify(slices)).not.toContain(token);
  await button(page, "Sign out").click();
  const headers = { authorization: `Bearer ${token}` };
  await expect
    .poll(async () => (await fetch(`${backend.url}/api/v1/me`, { headers })).status)
    .toBe(401);
});

test("an editor's menu has the Review Queue", async ({ page, backend }) => {
  await openApp(page, backend.url);
  await signIn(page, await newEditor(backend, backend.url));
  await expect(button(page, "Review Queue")).toBeVisible();
});
