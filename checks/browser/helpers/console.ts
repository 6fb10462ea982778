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
