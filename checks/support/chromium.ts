import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import type { LaunchOptions } from "@playwright/test";

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "en-CA",
  timezoneId: "America/Toronto",
};

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(names: string[]): string {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const candidates = names.flatMap((name) => folders.map((folder) => join(folder, name)));
  const path = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!path) throw new Error("Install Chromium, or set CHROMIUM_PATH.");
  return path;
}

export function chromiumOptions(args: string[] = [], names = NAMES): LaunchOptions {
  return {
    executablePath: findChromium(names),
    args: ["--disable-gpu", "--disable-quic", ...args],
  };
}

/** The headless shell is a quarter quicker, but has no camera, and the app never learns there that it is offline. */
export function lightChromiumOptions(): LaunchOptions {
  return chromiumOptions([], ["chromium-headless-shell", ...NAMES]);
}
