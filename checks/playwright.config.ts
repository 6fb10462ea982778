import { defineConfig } from "@playwright/test";
import { lightChromiumOptions, PHONE } from "./support/chromium";

export default defineConfig({
  testDir: "browser",
  globalSetup: "./browser/helpers/prepare-samples.ts",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: Number(process.env.BROWSER_WORKERS ?? 2),
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    ...PHONE,
    actionTimeout: 30_000,
    launchOptions: lightChromiumOptions(),
    screenshot: "only-on-failure",
  },
});
