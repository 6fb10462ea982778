// Redraws the README's pictures from the samples.
import { chromium } from "@playwright/test";
import { SAMPLE_BOTTLES } from "@wrs/backend/samples/sample-bottles";
import { openApp, shown } from "./browser/helpers/fixtures";
import { newInstallation } from "./support/built-server";
import { chromiumOptions, PHONE } from "./support/chromium";

const installation = newInstallation();
const browser = await chromium.launch(chromiumOptions());
try {
  const { url } = await installation.serve("--samples");
  const scan = await fetch(`${url}/api/v1/scan?province=BC&code=${SAMPLE_BOTTLES.onSale.gtin}`);
  const { wine } = (await scan.json()) as { wine: { id: string } };
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5 });
  for (const [name, path] of Object.entries({
    home: "/",
    wine: `/wines/${wine.id}`,
    search: "/search",
  })) {
    await openApp(page, url + path);
    await shown(page, /^Sample$/).waitFor();
    await page.waitForLoadState("networkidle");
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }
} finally {
  await Promise.all([browser.close(), installation.remove()]);
}
