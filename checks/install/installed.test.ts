import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { unwrap } from "@wrs/api-client/outcome";
import { SAMPLE_BOTTLES } from "@wrs/backend/samples/sample-bottles";
import { labelMatchEndpoint, photoScanEndpoint } from "@wrs/schemas/vision";
import { expect, onTestFinished, test } from "vitest";
import { newInstallation } from "../support/built-server";
import { ROOT } from "../support/real-data";
import { clientOf, formOf, query, sampleWine } from "../system/helpers";

// INSTALL_FROM=git takes the last commit and builds it from nothing, which needs minutes.
const { INSTALL_FROM = "pack", INSTALL_GLOBALLY } = process.env;

function installInto(folder: string) {
  // Where SQLite has to be compiled, optimising it takes most of this test's time.
  const env = { ...process.env, CFLAGS: "-O0", CXXFLAGS: "-O0" };
  const npm = (cwd, ...args) => execFileSync("npm", args, { cwd, env, stdio: "pipe" });
  if (INSTALL_FROM === "pack") npm(ROOT, "pack", "--pack-destination", folder);
  const source =
    INSTALL_FROM === "git" ? `git+${pathToFileURL(ROOT)}` : `./${readdirSync(folder)[0]}`;
  writeFileSync(join(folder, "package.json"), "{}");
  const place = INSTALL_GLOBALLY ? ["--global", "--prefix", folder] : [];
  npm(folder, "install", "--no-audit", ...place, source);
  return join(folder, INSTALL_GLOBALLY ? "bin" : "node_modules/.bin", "wine-review-scanner");
}

test(
  `installed from ${INSTALL_FROM}, the product serves the app, the console and a scan`,
  { timeout: 1_200_000 },
  async () => {
    const folder = mkdtempSync(join(tmpdir(), "wrs-installed-"));
    onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
    const installation = newInstallation({}, installInto(folder));
    onTestFinished(installation.remove);
    const server = await installation.serve("--samples");
    const get = (path) => fetch(server.url + path);

    const page = await (await get("/")).text();
    const script = await (await get(/src="([^"]+\.js)"/.exec(page)[1])).text();
    const assets = script.match(/(?<=")\/assets\/[^"]+\.(woff2|wasm)(?=")/g);
    for (const path of [...assets, "/admin/", "/samples"])
      expect((await get(path)).status, path).toBe(200);
    const wine = await sampleWine(server);
    expect(wine).toMatchObject({ name: SAMPLE_BOTTLES.onSale.name, price: { onSale: true } });

    // These load the threads and the wasm that the bundle leaves to installed packages.
    const form = formOf("photo", await (await get(wine.labelImageUrl)).blob());
    const call = clientOf(server);
    expect(unwrap(await call(photoScanEndpoint, { query, form })).result).toBe("unreadable");
    expect(unwrap(await call(labelMatchEndpoint, { form })).candidates[0].wineId).toBe(wine.id);
  },
);
