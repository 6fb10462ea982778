import type { Page } from "@playwright/test";

export const DESKTOP = { viewport: { width: 1280, height: 900 }, hasTouch: false };

export function press(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true }).first().click();
}

export async function fillIn(page: Page, entries: Record<string, string>) {
  for (const [label, text] of Object.entries(entries))
    await page.getByRole("textbox", { name: label }).fill(text);
}

export async function signInToConsole(page: Page, editor: { email: string; password: string }) {
  await fillIn(page, { Email: editor.email, Password: editor.password });
  await press(page, "Sign in");
}

export function goTo(page: Page, name: string) {
  return page.getByRole("navigation").getByRole("link", { name }).click();
}

/** Searches in a wine or store field and takes the first match. */
export async function pick(page: Page, label: string, text: string) {
  await fillIn(page, { [label]: text });
  await page.getByRole("group", { name: "Matches" }).getByRole("button").first().click();
}

/** Uploads a price list and dates it, ready for its columns to be checked. */
export async function upload(page: Page, retailer: string, text: string, mapping?: object) {
  await goTo(page, "Imports");
  await press(page, "Import a file");
  await page.getByLabel("Retailer", { exact: true }).selectOption(retailer);
  const attach = (label: RegExp, name: string, content: string) =>
    page
      .getByLabel(label)
      .setInputFiles({ name, mimeType: "text/plain", buffer: Buffer.from(content) });
  await attach(/^File$/, "prices.csv", text);
  if (mapping) await attach(/^Mapping/, "mapping.json", JSON.stringify(mapping));
  await press(page, "Upload");
  await page.getByLabel("Prices seen on").fill("2026-01-05");
}
