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

function findChromium(): string {
  const candidates = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const path = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!path) throw new Error("Install Chromium, or set CHROMIUM_PATH.");
  return path;
}

export function chromiumOptions(args: string[] = []): LaunchOptions {
  return { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic", ...args] };
}
