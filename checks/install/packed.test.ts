import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { SAMPLE_BOTTLES } from "@wrs/backend/seeds/sample-bottles";
import { afterAll, expect, test } from "vitest";
import { newInstallation } from "../support/built-server";
import { ROOT } from "../support/real-data";

const folder = mkdtempSync(join(tmpdir(), "wrs-packed-"));
const installation = newInstallation({}, join(folder, "node_modules/.bin/wine-review-scanner"));
afterAll(async () => {
  await installation.remove();
  rmSync(folder, { recursive: true, force: true });
});

test(
  "the packed product serves the app, the console and a scan",
  { timeout: 600_000 },
  async () => {
    execFileSync("npm", ["pack", "--pack-destination", folder], { cwd: ROOT, stdio: "pipe" });
    const [tarball] = readdirSync(folder);
    writeFileSync(join(folder, "package.json"), "{}");
    execFileSync("npm", ["install", "--no-audit", `./${tarball}`], { cwd: folder, stdio: "pipe" });
    const { url } = await installation.serve("--samples");

    const page = await (await fetch(url)).text();
    const script = await (await fetch(url + /src="([^"]+\.js)"/.exec(page)[1])).text();
    const font = /"(\/assets\/[^"]+Inter_400Regular[^"]+\.ttf)"/.exec(script)[1];
    for (const path of [font, "/zxing_reader.wasm", "/admin/"]) {
      expect((await fetch(url + path)).status, path).toBe(200);
    }
    const scan = await fetch(`${url}/api/v1/scan?province=BC&code=${SAMPLE_BOTTLES.onSale.gtin}`);
    expect(await scan.json()).toMatchObject({ result: "found", wine: { price: { onSale: true } } });
  },
);
