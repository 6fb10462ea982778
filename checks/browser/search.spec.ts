import { writeFileSync } from "node:fs";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { newInstallation } from "../support/built-server";
import { YESTERDAY } from "../support/days";
import { expect, expectAccessible, openApp, shown, test } from "./helpers/fixtures";
import { newAccount, signIn } from "./helpers/sign-in";

const PINOTS = Array.from({ length: 45 }, (_, n) => ({
  name: `Invented Pinot Lot ${n + 1}`,
  score: 80 + ((n * 8) % 21),
}));
const LIST = ["Alder", "Birch", "Cedar"].map((tree) => `${tree} Test Merlot`);
const SHOPPER = { latitude: 43.65, longitude: -79.38 };

const installation = newInstallation();
let url: string;

async function load(kind: string, lines: string[], ...options: string[]) {
  const file = join(installation.dataDir, `${kind}.csv`);
  writeFileSync(file, lines.join("\n"));
  expect(await installation.run("import", kind, file, ...options)).toMatchObject({ status: 0 });
}

test.beforeAll(async () => {
  ({ url } = await installation.serve());
  const lcbo = ["--retailer", "lcbo"];
  await load("reviews", [
    "name,style,region,vintage,score,text,reviewer",
    ...PINOTS.map(
      ({ name, score }) =>
        `${name},red,Pommard,2021,${score},Invented for a test.,Sample Reviewer A`,
    ),
  ]);
  await load(
    "prices",
    [
      "sku,name,style,price",
      ...LIST.map((name, sku) => `${sku + 1},${name},red,${30 - sku * 10}.00`),
    ],
    ...lcbo,
    "--as-of",
    YESTERDAY,
  );
  await load(
    "stores",
    ["store,name,lat,lng", "1,Round the Corner,43.651,-79.381", "2,Across Town,43.75,-79.3"],
    ...lcbo,
  );
  await load(
    "stock",
    ["store,sku,quantity,updated", "1,1,5,2020-01-01", "1,2,0,", "2,1,1,", "2,2,2,", "2,3,3,"],
    ...lcbo,
  );
});
test.afterAll(() => installation.remove());

function rows(page: Page, text: string) {
  return page.getByRole("button", { name: text }).filter({ visible: true });
}

test("acceptance 10: a search for pinot, by score, comes in descending order, 30 to a page", async ({
  page,
}) => {
  const pageSizes: number[] = [];
  page.on("response", async (response) => {
    if (/q=pinot.*sort=score/.test(response.url()))
      pageSizes.push((await response.json()).items.length);
  });
  await openApp(page, `${url}/search`, "ON");
  await page.getByRole("button", { name: /^Sort/ }).click();
  await page.getByRole("radio", { name: "Lowest price" }).click();
  await page.getByLabel("Search wines").fill("pinot");
  await expect(rows(page, "Merlot")).toHaveCount(0);
  await page.getByRole("button", { name: /^Sort/ }).click();
  await page.getByRole("radio", { name: "Highest score" }).click();
  await expect(rows(page, "Pinot")).toHaveCount(30);
  await expectAccessible(page);

  await expect(async () => {
    await rows(page, "Pinot").last().scrollIntoViewIfNeeded();
    await expect(rows(page, "Pinot")).toHaveCount(45, { timeout: 500 });
  }).toPass();
  const scores = await page
    .getByRole("img", { name: /^Score/ })
    .filter({ visible: true })
    .allTextContents();
  expect(scores.map(Number)).toEqual(PINOTS.map(({ score }) => score).sort((a, b) => b - a));
  expect(pageSizes).toEqual([30, 15]);

  await rows(page, "Pinot").nth(40).click();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(rows(page, "Pinot").nth(40)).toBeInViewport();
});

test("typed words are forgiven, places are suggested, and a search from Home starts afresh", async ({
  page,
}) => {
  await openApp(page, `${url}/search`, "ON");
  await page.getByLabel("Search wines").fill("Birtch Merlot 2023 VQA");
  await expect(rows(page, "Merlot").first()).toContainText("Birch");
  await page.getByRole("button", { name: "Sort: Best match" }).click();
  await page.getByRole("radio", { name: "Lowest price" }).click();
  await expect(shown(page, "These are the nearest matches")).toBeVisible();
  await rows(page, "Birch").click();
  await expect(page.getByRole("button", { name: "Add to list" })).toBeVisible();

  await page.getByRole("tab", { name: "Home" }).click();
  await page.getByLabel("Find a wine").fill("pinot");
  await page.keyboard.press("Enter");
  await expect(page.getByLabel("Search wines")).toHaveValue("pinot");
  await expect(page.getByRole("button", { name: "Sort: Best match" })).toBeVisible();
  await expect(page.getByText("Add to list")).toHaveCount(0);

  await page.getByRole("button", { name: "Filters" }).click();
  await page.getByLabel("Region or country").fill("bourg");
  await page.getByRole("radio", { name: "Burgundy, France" }).click();
  await page.getByRole("checkbox", { name: /In stock/ }).click();
  await page.getByRole("button", { name: "Show wines" }).click();
  await expect(shown(page, "Stock is unknown")).toBeVisible();
  await page.getByRole("button", { name: "Show them anyway" }).click();
  await expect(rows(page, "Pinot")).toHaveCount(30);
});

test("acceptance 6: a store with all three wines on a list ranks above a closer one with one", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation(SHOPPER);
  await openApp(page, url, "ON");
  await signIn(page, await newAccount(url));
  await page.getByRole("tab", { name: "Search" }).click();
  await page.getByLabel("Search wines").fill("merlot");
  for (const name of LIST) {
    await rows(page, name).click();
    await page.getByRole("button", { name: "Add to list" }).click();
    if (name === LIST[0]) {
      await page.getByLabel("List name").fill("Party");
      await page.getByRole("button", { name: "Add to a new list" }).click();
    } else await rows(page, "Party").click();
    await page.getByRole("button", { name: "Back" }).click();
  }
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Shopping lists" }).click();
  await rows(page, "Party").click();
  await page.getByRole("button", { name: "Find nearest store" }).click();

  await expect(page.getByRole("listitem").filter({ hasText: "Has" })).toHaveText([
    /Across Town · 13 km.*Has 3 of 3 wines/,
    /Round the Corner · 0\.1 km.*Has 1 of 3 wines.*Lacks (?=.*Birch)(?=.*Cedar).*out of date/,
  ]);
  await expectAccessible(page);
});

test("without location, store stock asks for a postal code", async ({ page }) => {
  await openApp(page, url, "ON");
  await page.getByLabel("Find a wine").fill("alder");
  await page.keyboard.press("Enter");
  await expect(page.getByLabel("Search wines")).toHaveValue("alder");
  await rows(page, "Alder").click();
  await expect(shown(page, "In stock at 2 stores in Ontario")).toBeVisible();
  await page.getByRole("button", { name: "See stores" }).click();
  for (const [typed, answer] of [
    ["12345", "Enter a Canadian postal code"],
    ["M0A 1A1", "We can't place M0A"],
    ["m1p 4p5", "From the centre of M1P"],
  ]) {
    await page.getByLabel("Postal code").fill(typed);
    await page.getByRole("button", { name: "Find stores" }).click();
    await expect(shown(page, answer)).toBeVisible();
    await expect(shown(page, /^2 stores, /)).toBeVisible();
  }
  await expect(page.getByRole("listitem").filter({ hasText: "in stock" })).toHaveText([
    /Across Town.*1 in stock/,
    /Round the Corner.*5 in stock/,
  ]);
});

test("the nearest store says when none is within 100 km", async ({ page, context }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ ...SHOPPER, latitude: 46 });
  const { items } = await (await fetch(`${url}/api/v1/wines?q=merlot&province=ON`)).json();
  await openApp(page, `${url}/nearest?wines=${items[0].id}`, "ON");
  await expect(shown(page, "No store within 100 km has these wines")).toBeVisible();
});
