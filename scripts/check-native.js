// Proves the phone builds as far as a machine without Apple's or Google's SDK can.
import { execSync } from "node:child_process";
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

process.chdir(join(import.meta.dirname, "../apps/mobile"));
const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
const expo = (args) => execSync(`npx --no -- expo ${args}`, { env, stdio: "inherit" });

const bundles = mkdtempSync(join(tmpdir(), "wrs-native-"));
const generated = ["ios", "android"].filter((folder) => !existsSync(folder));
const manifest = readFileSync("package.json");
try {
  // Hermes's compiler is published for x64 Linux only.
  const bytecode = process.platform === "linux" && process.arch !== "x64" ? "--no-bytecode" : "";
  expo(`export --platform ios --platform android ${bytecode} --output-dir "${bundles}"`);
  expo("prebuild --no-install");
} finally {
  // Prebuild rewrites package.json.
  writeFileSync("package.json", manifest);
  for (const folder of [bundles, ...generated]) rmSync(folder, { recursive: true, force: true });
}
