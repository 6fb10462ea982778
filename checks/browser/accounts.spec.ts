import { join } from "node:path";
import { changeMeEndpoint, deleteMeEndpoint, meEndpoint } from "@wrs/schemas/account";
import { newInstallation } from "../support/built-server";
import { onServer, openCellar, openNewEntry } from "./helpers/cellar";
import { button, expect, expectAccessible, openApp, shown, test } from "./helpers/fixtures";
import { newAccount, newEditor, signIn, signInThrough, signOut } from "./helpers/sign-in";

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
  await signOut(page);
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

test("a second phone takes the account's province, and clears itself when the data is deleted", async ({
  page,
  backend,
}) => {
  const account = await newAccount(backend.url);
  await account.call(changeMeEndpoint, { body: { province: "BC" } });
  await openApp(page, `${backend.url}/search`, "ON");
  await page.getByLabel("Search wines").fill("my own words");
  await signIn(page, account);
  const stored = () => page.evaluate(() => Object.values(localStorage).join());
  await expect.poll(stored).not.toContain('"province":"ON"');
  expect(await account.call(meEndpoint, {})).toMatchObject({ data: { province: "BC" } });

  await account.call(deleteMeEndpoint, {});
  await openCellar(page);
  await expect(shown(page, "Your data was deleted")).toBeVisible();
  await button(page, "Close").click();
  expect(await stored()).not.toContain(account.id);
  await page.getByRole("tab", { name: "Search" }).click();
  await expect(page.getByLabel("Search wines")).toHaveValue("");
});

test("a phone gives back a cellar whose whole account a restore lost", async ({ page }) => {
  const first = newInstallation();
  const server = await first.serve("--samples");
  const second = newInstallation({ DATA_DIR: first.dataDir, PORT: new URL(server.url).port });
  try {
    const backup = join(first.dataDir, "backup");
    await first.run("backup", backup);
    const { account } = await openNewEntry(page, server.url);
    await server.stop();
    await page.getByLabel("Notes").fill("Written while it was down");
    await button(page, "Increase Quantity").click();
    expect((await first.run("restore", backup)).status).toBe(0);
    await second.serve();
    await button(page, "Save").click();

    await expect(shown(page, "Sign in again")).toBeVisible();
    const remade = await newAccount(server.url, account.handle);
    await signInThrough(button(page, "Sign in"), remade);
    await expect
      .poll(async () => (await onServer(remade)).entries)
      .toMatchObject([{ notes: "Written while it was down", quantity: 2 }]);
  } finally {
    await second.remove();
    await first.remove();
  }
});
