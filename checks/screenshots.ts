// Redraws the manual's pictures, from the samples and from invented lists.
import { chromium, type Page } from "@playwright/test";
import { SAMPLE_BOTTLES, sampleGtin } from "@wrs/backend/samples/sample-bottles";
import sharp from "sharp";
import { importCommand, succeed } from "./bench/parts/catalogue";
import { priceLines, reviewLines } from "./bench/parts/invented-files";
import { typeDigits } from "./browser/helpers/camera";
import { DESKTOP, goTo, signInToConsole } from "./browser/helpers/console";
import { openApp, shown } from "./browser/helpers/fixtures";
import { newEditor } from "./browser/helpers/sign-in";
import { openBottle } from "./browser/helpers/wine-detail";
import { newInstallation } from "./support/built-server";
import { chromiumOptions, PHONE } from "./support/chromium";

const installation = newInstallation();
const browser = await chromium.launch(chromiumOptions());

async function draw(page: Page, name: string, awaited: string | RegExp): Promise<void> {
  await shown(page, awaited).waitFor();
  // Cards that load after the first screen have no one sign of being done.
  await page.waitForTimeout(2000);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(`docs/screenshots/${name}.png`);
}

async function drawApp(url: string): Promise<void> {
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5 });
  for (const [name, path] of Object.entries({ home: "/", search: "/search" })) {
    await openApp(page, url + path);
    await draw(page, name, /^Sample$/);
  }
  await openBottle(page, url, SAMPLE_BOTTLES.onSale.gtin);
  await draw(page, "wine", /^Sample$/);
  for (const [name, heading] of Object.entries({
    taste: "How it tastes",
    prices: "Across Canada",
  })) {
    await shown(page, heading).evaluate((title) => title.parentElement!.scrollIntoView());
    await draw(page, name, heading);
  }
  await openApp(page, `${url}/scan`);
  await typeDigits(page, sampleGtin(1, 2));
  await draw(page, "unknown", "Is it one of these?");
}

async function drawConsole(url: string): Promise<void> {
  for (const [kind, lines, retailer] of [
    ["reviews", reviewLines(1500), undefined],
    ["prices", priceLines(3000, 1, "shouted"), "bcliquor"],
    ["prices", priceLines(8000, 3, "french"), "saq"],
    ["prices", priceLines(4000, 2), "lcbo"],
  ] as const)
    await succeed(installation, ...(await importCommand(installation, kind, lines, retailer)));
  const page = await browser.newPage(DESKTOP);
  await page.goto(`${url}/admin`);
  await signInToConsole(page, await newEditor(installation, url));
  await draw(page, "console", "Quebec");
  await goTo(page, "Duplicates");
  await draw(page, "duplicates", /% likely/);
}

try {
  const { url } = await installation.serve("--samples");
  await drawApp(url);
  await drawConsole(url);
} finally {
  await Promise.all([browser.close(), installation.remove()]);
}
