import { randomUUID } from "node:crypto";
import { stockCollection, storeCollection } from "@wrs/schemas/admin/stores";
import { addVintageEndpoint } from "@wrs/schemas/admin/wines";
import { editEntryEndpoint } from "@wrs/schemas/cellar";
import { newInstallation } from "../support/built-server";
import { sampleWine } from "./helpers/cellar";
import { expect, expectAccessible, openApp, shown, test } from "./helpers/fixtures";
import { newAccount, newEditor, signIn, signOut } from "./helpers/sign-in";

test("acceptance 8: a liked wine's new vintage in stock gives one unread alert", async ({
  page,
  context,
}) => {
  const installation = newInstallation();
  try {
    const { url } = await installation.serve("--samples");
    const editor = await newEditor(installation, url);
    const wine = await sampleWine(url, "yearNotStated");
    const addYear = async (vintage) =>
      (
        await editor.call(addVintageEndpoint, {
          params: { id: wine.id },
          body: { vintage, nonVintage: false },
        })
      ).data.id;
    await page.clock.install();
    await openApp(page, url, "ON");
    await signIn(page, await newAccount(url));
    await page.goto(`${url}/wines/${await addYear(2017)}`);
    await page.getByRole("button", { name: "Like this wine" }).click();
    await expect(page.getByRole("button", { name: "Stop liking" })).toBeVisible();

    const stores = await editor.call(storeCollection.list, { query: { retailer: "sample-on" } });
    const count = { wineId: await addYear(2026), storeId: stores.data.items[0].id, quantity: 6 };
    expect((await editor.call(stockCollection.add, { body: count })).ok).toBe(true);
    // The badge comes while the app stays open.
    await page.clock.fastForward("00:31");
    await expect(page.getByRole("tab", { name: "More" })).toContainText("1");
    await page.getByRole("tab", { name: "More" }).click();
    await page.getByRole("button", { name: "Alerts 1 unread" }).click();
    await expect(page.getByText("New vintage in stores")).toHaveCount(1);

    await context.setOffline(true);
    await shown(page, "Unread").click();
    await page.getByRole("button", { name: "Back" }).click();
    await expect(shown(page, "The 2026 has arrived")).toBeVisible();
    await expect(page.getByText("Unread")).toHaveCount(0);
    const told = page.waitForResponse(/alerts\/.*\/read/);
    await context.setOffline(false);
    expect((await told).ok()).toBe(true);
    await shown(page, "New vintage in stores").click();
    await expect(page.getByRole("button", { name: "Like this wine" })).toBeVisible();
    await page.goBack();
    await expect(shown(page, "New vintage in stores")).toBeVisible();
    await expect(page.getByText("Unread")).toHaveCount(0);
  } finally {
    await installation.remove();
  }
});

test("acceptance 11: the feed shows a friend's shareable entry and no other", async ({
  page,
  backend,
}) => {
  const friend = await newAccount(backend.url);
  const [open, hidden] = [
    await sampleWine(backend.url, "onSale"),
    await sampleWine(backend.url, "nonVintage"),
  ];
  await openApp(page, backend.url);
  await signIn(page, friend);
  for (const { id } of [hidden, open]) {
    await page.goto(`${backend.url}/wines/${id}`);
    await page.getByRole("button", { name: "Add to cellar" }).click();
    await page.getByRole("button", { name: "Save to cellar" }).click();
    await expect(shown(page, /to your cellar/)).toBeVisible();
  }
  await page.goto(`${backend.url}/cellar`);
  await shown(page, open.name).click();
  await page.getByRole("checkbox", { name: /Share with friends/ }).click();
  const synced = page.waitForResponse((response) =>
    /"shareable":true/.test(response.request().postData() ?? ""),
  );
  await page.getByRole("button", { name: /^Save/ }).click();
  await synced;
  await page.goto(`${backend.url}/settings`);
  await signOut(page);
  await page.goto(backend.url);

  await signIn(page, await newAccount(backend.url));
  await page.getByRole("button", { name: "Friends" }).click();
  await page.getByRole("radio", { name: "People" }).click();
  await page.getByLabel("Search by handle").fill(friend.handle);
  await page.getByRole("button", { name: "Follow", exact: true }).click();
  await expect(page.getByRole("button", { name: "Unfollow" })).toBeVisible();
  await page.getByRole("radio", { name: "Feed" }).click();
  await expect(page.getByText(`Added by @${friend.handle}`)).toHaveCount(1);
  await expect(
    page.getByRole("button", { name: new RegExp(`Added by.*${open.name}`) }),
  ).toBeVisible();
  await expectAccessible(page);
});

test("the longest handle leaves room for Unfollow, and a year that we lack is named", async ({
  page,
  backend,
}) => {
  const friend = await newAccount(backend.url, "w".repeat(20) + randomUUID().slice(0, 4));
  const wine = await sampleWine(backend.url, "onSale");
  const body = { wineId: wine.id, bottleYear: 1999, shareable: true };
  await friend.call(editEntryEndpoint, { params: { id: randomUUID() }, body });
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, backend.url);
  await signIn(page, await newAccount(backend.url));
  await page.getByRole("button", { name: "Friends" }).click();
  await page.getByRole("radio", { name: "People" }).click();
  await page.getByLabel("Search by handle").fill(friend.handle);
  await page.getByRole("button", { name: "Follow", exact: true }).click();
  await expect(page.getByRole("button", { name: "Unfollow" })).toBeInViewport({ ratio: 1 });

  await page.getByRole("radio", { name: "Feed" }).click();
  await page.getByRole("button", { name: /Added by.*1999/ }).click();
  await expect(shown(page, "Your friend has the 1999. We don't have that year")).toBeVisible();
});
