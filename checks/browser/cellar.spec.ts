import { randomUUID } from "node:crypto";
import type { Route } from "@playwright/test";
import { SAMPLE_BOTTLES } from "@wrs/backend/samples/sample-bottles";
import { sidewaysPhotoForm } from "@wrs/backend/tests/helpers/cellar";
import { addEntryPhotoEndpoint, editEntryEndpoint } from "@wrs/schemas/cellar";
import { editListEndpoint, editListItemEndpoint } from "@wrs/schemas/shopping-list";
import { barcodePicture, openScanner, test } from "./helpers/camera";
import { onServer, openCellar, openNewEntry, sampleWine } from "./helpers/cellar";
import { button, expect, expectAccessible, openApp, shown } from "./helpers/fixtures";
import { newAccount, signIn, signInThrough } from "./helpers/sign-in";

async function choosePhoto(page) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a photo").click();
  const buffer = await barcodePicture(SAMPLE_BOTTLES.onSale.gtin);
  await (await chooser).setFiles({ name: "label.png", mimeType: "image/png", buffer });
}

test("acceptance 1: a scanned wine added with quantity 2 is 1 entry with a total of 2", async ({
  page,
  backend,
  camera,
}) => {
  await camera.show(SAMPLE_BOTTLES.onSale.gtin);
  await openApp(page, backend.url);
  await signIn(page, await newAccount(backend.url));
  await openCellar(page);
  await expect(shown(page, "Your cellar is empty")).toBeVisible();

  await openScanner(page);
  await expect(page.getByRole("img", { name: "Score 92 out of 100" }).first()).toBeVisible();
  await expect(shown(page, /cherry/i)).toBeVisible();
  await button(page, "Add to cellar").click();
  await expect(page.getByRole("dialog").getByRole("radio", { name: "2023" })).toBeChecked();
  await button(page, "Increase Quantity").click();
  await button(page, "Save to cellar").click();
  await expect(button(page, /^2023 · 2 bottles/)).toBeVisible();

  await openCellar(page);
  await expect(shown(page, /^2 bottles\s*in 1 entry$/)).toBeVisible();
  await expectAccessible(page);
});

test("acceptance 9: notes edited offline are saved on reconnect", async ({
  page,
  context,
  backend,
}) => {
  const { account } = await openNewEntry(page, backend.url);
  await context.setOffline(true);
  await page.getByLabel("Notes").fill("Opened at the cabin");
  await button(page, "Save").click();
  await expect(shown(page, "You're offline · 1 change waiting")).toBeVisible();
  expect((await onServer(account)).entries[0].notes).toBe("");

  await context.setOffline(false);
  await expect
    .poll(async () => (await onServer(account)).entries[0].notes)
    .toBe("Opened at the cabin");
});

test("edits and a photo made offline survive a restart and arrive once", async ({
  page,
  standIn,
}) => {
  const { account, wine } = await openNewEntry(page, standIn.url);
  standIn.switches.unreachable = true;
  await choosePhoto(page);
  await expect(shown(page, "Photos (1 of 5)")).toBeVisible();
  await page.getByLabel("Notes").fill("Decant it");
  await button(page, "Save").click();
  await shown(page, "1 bottle").waitFor();
  await button(page, new RegExp(wine.name)).click();
  await page.getByRole("textbox", { name: "Quantity" }).fill("6");
  await button(page, "Save").click();
  await expect(shown(page, "3 changes waiting")).toBeVisible();
  // The address changes a moment after the screen.
  await expect(page).toHaveURL(/\/cellar$/);

  await page.reload();
  await expect(shown(page, "6 bottles")).toBeVisible();
  standIn.switches.unreachable = false;
  await page.reload();
  await expect
    .poll(async () => (await onServer(account)).entries)
    .toMatchObject([{ notes: "Decant it", quantity: 6, photoKeys: [expect.any(String)] }]);
  await button(page, new RegExp(wine.name)).click();
  await expect(page.locator("img[src*='signature=']").last()).toHaveJSProperty("naturalWidth", 720);
});

test("two tabs that edit offline keep each other's changes, and sign out together", async ({
  page,
  context,
  backend,
}) => {
  const { account } = await openNewEntry(page, backend.url);
  const other = await context.newPage();
  await other.goto(`${backend.url}/lists`);
  await button(other, "New list").click();
  await context.setOffline(true);
  await page.getByLabel("Notes").fill("From the first tab");
  await button(page, "Save").click();
  await other.getByLabel("List name").fill("From the second tab");
  await button(other, "Create list").click();
  for (const tab of [page, other]) await expect(shown(tab, "2 changes waiting")).toBeVisible();

  await Promise.all([page.goto("about:blank"), other.goto("about:blank")]);
  await context.setOffline(false);
  await Promise.all([page.goto(`${backend.url}/settings`), other.goto(`${backend.url}/lists`)]);
  await expect
    .poll(() => onServer(account))
    .toMatchObject({
      entries: [{ notes: "From the first tab" }],
      lists: [{ name: "From the second tab" }],
    });
  await expect.poll(() => page.evaluate(() => localStorage["state.outbox"])).toContain("[]");
  await button(page, "Sign out").click();
  await expect(shown(other, "browsing as a guest")).toBeVisible();
});

test("the form names a bad price, reads a French one and keeps the evening's date", async ({
  page,
  standIn,
}) => {
  const { account } = await openNewEntry(page, standIn.url);
  await page.clock.setFixedTime("2027-01-06T21:00:00-05:00");
  await expectAccessible(page);
  await page.getByLabel("Price paid per bottle").fill("twenty");
  await button(page, "Save").click();
  await expect(shown(page, "Enter a price such as 19.95")).toBeVisible();

  await button(page, "Back").click();
  await expect(shown(page, "Discard your changes?")).toBeVisible();
  await button(page, "Cancel").click();

  await page.getByLabel("Price paid per bottle").fill("19,95 $");
  await button(page, "Choose a date").click();
  await shown(page, "Use this date").click();
  await button(page, "Save").click();
  await expect(shown(page, "$19.95")).toBeVisible();
  expect((await onServer(account)).entries).toMatchObject([
    { pricePaidCents: 1995, purchasedOn: "2027-01-06" },
  ]);
});

test("a 500 or a timeout shows the retry toast and keeps the form", async ({ page, standIn }) => {
  await page.clock.install();
  const { account } = await openNewEntry(page, standIn.url);
  standIn.switches.refusing = 500;
  await page.getByLabel("Notes").fill("Still here");
  await button(page, "Save").click();
  await expect(shown(page, "Something went wrong on our side")).toBeVisible();

  standIn.switches.slow = 3000;
  const asked = page.waitForRequest(/me\/cellar/);
  await button(page, "Retry").click();
  await asked;
  await page.clock.fastForward(10_500);
  await expect(shown(page, "The connection is too slow")).toBeVisible();
  await expect(page.getByLabel("Notes")).toHaveValue("Still here");

  Object.assign(standIn.switches, { slow: 0, refusing: false });
  await button(page, "Retry").click();
  await expect.poll(async () => (await onServer(account)).entries[0].notes).toBe("Still here");
});

test("after a 401 the edits wait for their own account", async ({ page, standIn }) => {
  const { account } = await openNewEntry(page, standIn.url);
  const stranger = await newAccount(standIn.url);
  standIn.switches.refusing = 401;
  await page.getByLabel("Notes").fill("Mine alone");
  await button(page, "Save").click();
  await expect(shown(page, "Sign in again")).toBeVisible();

  standIn.switches.refusing = false;
  await signInThrough(button(page, "Sign in"), stranger);
  await expect(shown(page, stranger.email)).toBeVisible();
  await openCellar(page);
  await expect(shown(page, "Your cellar is empty")).toBeVisible();
  await page.getByRole("tab", { name: "More" }).click();
  await button(page, "Settings").click();
  await button(page, "Sign out").click();
  expect((await onServer(stranger)).entries).toEqual([]);
  expect((await onServer(account)).entries[0].notes).toBe("");

  await signInThrough(button(page, "Sign in"), account);
  await expect.poll(async () => (await onServer(account)).entries[0].notes).toBe("Mine alone");
});

test("a note that lost to another phone can be restored", async ({ page, standIn }) => {
  const { account, params } = await openNewEntry(page, standIn.url);
  await account.call(editEntryEndpoint, { params, body: { notes: "From the other phone" } });
  await page.getByLabel("Notes").fill("From this phone");
  await button(page, "Save").click();
  await expect(shown(page, "From the other phone")).toBeVisible();
  await button(page, "Restore note").click();
  await expect
    .poll(async () => (await onServer(account)).entries)
    .toMatchObject([{ notes: "From the other phone", lostNotes: ["From this phone"] }]);
});

test("a form left open takes up what other screens and phones save", async ({ page, backend }) => {
  const { account, params, wine } = await openNewEntry(page, backend.url);
  const field = (name) => page.getByRole("textbox", { name });
  await account.call(editEntryEndpoint, { params, body: { quantity: 12 } });
  await page.getByRole("tab", { name: "Search" }).click();
  await page.getByLabel("Search wines").fill(wine.name);
  await button(page, new RegExp(wine.name)).click();
  await button(page, /^2023 · \d+ bottle/).click();
  await field("Notes").fill("Newer");
  await button(page, "Save").click();

  await button(page, "Add to cellar").click();
  await field("Quantity").fill("1.5");
  await button(page, "Save to cellar").click();
  await expect(shown(page, "Enter a whole number from 0 to 999.")).toBeVisible();
  await field("Quantity").fill("0");
  // The Scan tab lies under the button.
  await button(page, "Save to cellar").dblclick({ delay: 20 });
  await expect(shown(page, "Added a past purchase")).toBeVisible();
  await expect(button(page, /Past purchase/)).toBeVisible();

  await openCellar(page);
  await expect(field("Notes")).toHaveValue("Newer");
  await expect(field("Quantity")).toHaveValue("12");
  await account.call(editEntryEndpoint, { params, body: { quantity: 24 } });
  await field("Notes").fill("Newer still");
  await button(page, "Decrease Quantity").click();
  await button(page, "Save").dblclick({ delay: 20 });
  await expect(shown(page, /^23 bottles\s*in 2 entries$/)).toBeVisible();
  expect((await onServer(account)).entries.at(-1)).toMatchObject({
    notes: "Newer still",
    lostNotes: [],
  });
});

test("a photo removed while it uploads stays removed, and a sixth names its wine", async ({
  page,
  backend,
}) => {
  const { account, params, wine } = await openNewEntry(page, backend.url);
  const upload = new Promise<Route>((hold) => void page.route(/\/photos$/, hold, { times: 1 }));
  await choosePhoto(page);
  await button(page, "Photo 1").click();
  await button(page, "Remove photo").click();
  await (await upload).continue();
  await expect.poll(() => page.evaluate(() => localStorage["state.outbox"])).toContain("[]");
  expect((await onServer(account)).entries).toMatchObject([{ revision: 3, photoKeys: [] }]);

  for (let count = 0; count < 5; count++)
    await account.call(addEntryPhotoEndpoint, { params, form: await sidewaysPhotoForm() });
  await choosePhoto(page);
  await expect(shown(page, "Photos (5 of 5)")).toBeVisible();
  await button(page, "Back").click();
  await expect(shown(page, `A photo of ${wine.name} is only on this device`)).toBeVisible();
});

test("a list says which prices it doesn't know, and which wine has gone", async ({
  page,
  context,
  backend: { url },
}) => {
  const { account, wine } = await openNewEntry(page, url);
  const [id, gone] = [randomUUID(), randomUUID()];
  const kept = { ...(await onServer(account)).entries[0].wine, id: gone, name: "Test Gone Gamay" };
  await account.call(editListEndpoint, { params: { id }, body: { name: "Dinner" } });
  await account.call(editListItemEndpoint, { params: { id, wineId: wine.id }, body: {} });
  await account.call(editListItemEndpoint, { params: { id, wineId: gone }, body: { wine: kept } });
  await page.goto(`${url}/lists`);
  await button(page, /Dinner/).waitFor();
  await context.setOffline(true);
  await button(page, /Dinner/).click();
  await expect(shown(page, "Price not known yet")).toBeVisible();
  await expect(shown(page, /\$0\.00|Not listed/)).toBeHidden();
  await context.setOffline(false);
  await expect(shown(page, /^2 bottles · \$[1-9]/)).toBeVisible();

  await button(page, "Find nearest store").click();
  await page.getByLabel("Postal code").fill("V3Z");
  await button(page, "Find stores").click();
  await expect(shown(page, "Test Gone Gamay 2023 is no longer in the catalogue")).toBeVisible();
  await expect(shown(page, "Most of your wines first")).toBeVisible();
});

test("a guest signs in, carries on, and sorts a list with unpriced wines last", async ({
  page,
  standIn: { url },
}) => {
  const account = await newAccount(url);
  const [unpriced, dear, cheap] = await Promise.all(
    (["onlyInBc", "nonVintage", "unreviewed"] as const).map((bottle) => sampleWine(url, bottle)),
  );
  await openApp(page, `${url}/wines/${unpriced.id}`, "ON");
  await signInThrough(button(page, "Add to list"), account);
  await button(page, "Add to a new list").click();
  await expect(shown(page, "Give the list a name.")).toBeVisible();
  await page.getByLabel("List name").fill("Dinner");
  await button(page, "Add to a new list").click();
  for (const { id } of [dear, cheap]) {
    await page.goto(`${url}/wines/${id}`);
    await button(page, "Add to list").click();
    await button(page, /Dinner/).click();
  }

  await page.goto(`${url}/lists`);
  await button(page, /Dinner/).click();
  await page.getByRole("radio", { name: "Price" }).click();
  await button(page, `Increase Bottles of ${dear.name}`).click();
  await expect(page.getByText(/Sauvignon Blanc|Brut|Syrah/).filter({ visible: true })).toHaveText(
    [cheap, dear, unpriced].map(({ name }) => name),
  );
  await expectAccessible(page);
  await button(page, "Rename list").click();
  await page.getByLabel("List name").fill("Party");
  await button(page, "Save name").click();
  await expect.poll(async () => (await onServer(account)).lists[0].name).toBe("Party");
  await expect(shown(page, /^4 bottles/)).toBeVisible();

  await button(page, "Find nearest store").click();
  await expect(page).toHaveURL(new RegExp(`/nearest\\?wines=${cheap.id}`));
  await button(page, "Back").click();
  await button(page, "Delete list").click();
  await button(page, "Delete").click();
  await expect(shown(page, "No lists yet")).toBeVisible();
});
