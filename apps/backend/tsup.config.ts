import { readFileSync } from "node:fs";
import { defineConfig } from "tsup";

// The root package lists what can't be bundled: native code, wasm and packages that load their own files.
const installed = JSON.parse(
  readFileSync(new URL("../../package.json", import.meta.url), "utf8"),
) as {
  dependencies: object;
};
const external = Object.keys(installed.dependencies);

export default defineConfig({
  entry: ["src/cli.ts", "src/workers/*.worker.ts"],
  format: "esm",
  target: "node20",
  clean: true,
  external,
  noExternal: [new RegExp(`^(?!(${external.join("|")})(/|$))`)],
  banner: {
    js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);',
  },
});
