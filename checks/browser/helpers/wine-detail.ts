import type { Page } from "@playwright/test";
import { expect, openApp } from "./fixtures";

export const priceCard = (page: Page) => page.getByRole("region", { name: "Price" });
export const acrossCanada = (page: Page) => page.getByRole("region", { name: "Across Canada" });

export async function switchProvince(page: Page, name: string) {
  await priceCard(page).getByRole("button", { name: "Change province" }).click();
  await page.getByRole("radio", { name }).click();
}

/** Opens Wine Detail as a scan of the code would, with no camera. */
export async function openBottle(page: Page, url: string, gtin: string, province = "BC") {
  const answer = await fetch(`${url}/api/v1/scan?code=${gtin}&province=${province}`);
  const { wine } = (await answer.json()) as { wine: { id: string } };
  await openApp(page, `${url}/wines/${wine.id}?gtin=${gtin}`, province);
  await expect(priceCard(page)).toBeVisible();
}

/** Doubles the words now on the page and nothing else, as a phone's largest text setting does. */
export async function doubleText(page: Page) {
  await page.evaluate(() => {
    const sizes = [...document.querySelectorAll<HTMLElement>("body *")]
      .filter((element) => element.firstChild instanceof Text && !element.closest("[role=tablist]"))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of sizes) {
      element.style.fontSize = `calc(2 * ${fontSize})`;
      element.style.lineHeight = `calc(2 * ${lineHeight})`;
    }
  });
}
