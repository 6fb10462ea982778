import AxeBuilder from "@axe-core/playwright";
import { test as base, expect, type Page } from "@playwright/test";
import { startStandIn, type StandIn } from "@wrs/stand-in/stand-in";
import { newInstallation, type Installation } from "../../support/built-server";

export { expect };

/** Tests share a worker's `backend`; one that changes the catalogue starts its own with `newInstallation`. */
export const test = base.extend<{ standIn: StandIn }, { backend: Installation & { url: string } }>({
  backend: [
    async ({}, use) => {
      const installation = newInstallation();
      const { url } = await installation.serve("--samples");
      await use({ ...installation, url });
      await installation.remove();
    },
    { scope: "worker", timeout: 120_000 },
  ],
  async standIn({}, use) {
    const standIn = await startStandIn();
    await use(standIn);
    await standIn.stop();
  },
  async page({ page }, use) {
    const faults = watchForFaults(page);
    await use(page);
    expect(faults).toEqual([]);
  },
});

/** Collects uncaught errors and requests to any host but ours. */
function watchForFaults(page: Page) {
  const faults: string[] = [];
  page.on("pageerror", (error) => faults.push(error.stack ?? error.message));
  page.on("request", (request) => {
    if (/^https?:\/\/(?!127\.0\.0\.1[:/])/.test(request.url()))
      faults.push(`Asked for ${request.url()}`);
  });
  return faults;
}

/** Opens the app as a guest who has finished onboarding. */
export async function openApp(page: Page, url: string, province = "BC") {
  await page.addInitScript((chosen) => {
    const state = { province: chosen, onboarded: true };
    if (window === top && origin !== "null")
      localStorage["state.preferences"] ??= JSON.stringify({ format: 1, state });
  }, province);
  await page.goto(url);
}

/** Screens lower in a stack stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).filter({ visible: true }).last();
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
}
