import { randomUUID } from "node:crypto";
import { expect, type Locator, type Page } from "@playwright/test";
import { connectApi } from "@wrs/api-client/connect";
import type { Installation } from "../../support/built-server";

function newCredentials(handle = `u${randomUUID().slice(0, 8)}`) {
  return { handle, email: `${handle}@example.com`, password: "a long test password" };
}

async function openSession(url: string, path: string, credentials = newCredentials()) {
  const response = await fetch(`${url}/api/auth/${path}/email`, {
    method: "POST",
    body: JSON.stringify({ ...credentials, name: credentials.handle }),
  });
  expect(response.status).toBe(200);
  const { token, user } = await response.json();
  const call = connectApi({ baseUrl: url, fetch, token: () => token });
  return { ...credentials, id: user.id as string, token: token as string, call };
}

/** A user made through the API. `call` acts as them. */
export function newAccount(url: string, handle?: string) {
  return openSession(url, "sign-up", newCredentials(handle));
}

/** An editor made as an operator would: by the command, then its link. */
export async function newEditor(installation: Installation, url: string) {
  const credentials = newCredentials();
  const { stdout } = await installation.run("editor", "add", credentials.email);
  await fetch(url + /\/api\/auth\/\S+/.exec(stdout)![0], {
    method: "POST",
    body: new URLSearchParams({ password: credentials.password }),
  });
  return openSession(url, "sign-in", credentials);
}

/** Presses a control that asks for sign-in, and fills in the window that opens. */
export async function signInThrough(
  control: Locator,
  { email, password }: { email: string; password: string },
) {
  const opened = control.page().waitForEvent("popup");
  await control.click();
  const popup = await opened;
  await popup.getByLabel("Email").fill(email);
  await popup.getByLabel("Password").fill(password);
  const closed = popup.waitForEvent("close");
  await popup.getByRole("button", { name: "Sign in" }).click({ noWaitAfter: true });
  await closed;
}

/** Signs in from the More tab of the open app, and stays there. */
export async function signIn(page: Page, account: { email: string; password: string }) {
  await page.getByRole("tab", { name: "More" }).click();
  await signInThrough(page.getByRole("button", { name: "Sign in", exact: true }), account);
  await expect(page.getByText(account.email).filter({ visible: true })).toBeVisible();
}

/** Signs out from Settings. If the last edit's answer is still on its way, the app asks first. */
export async function signOut(page: Page) {
  await page.getByRole("button", { name: "Sign out", exact: true }).click();
  const anyway = page.getByRole("button", { name: "Sign out anyway" });
  const guest = page.getByText("browsing as a guest").filter({ visible: true });
  await expect(anyway.or(guest)).toBeVisible();
  if (await anyway.isVisible()) await anyway.click();
  await expect(guest).toBeVisible();
}
