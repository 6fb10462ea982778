// Checks the import directions. Each app is cruised alone, because "@/" means its own source.
import { createRequire } from "node:module";
import { resolve } from "node:path";
import { cruise } from "dependency-cruiser";

const { forbidden, options } = createRequire(import.meta.url)("../.dependency-cruiser.cjs");

for (const app of ["backend", "mobile", "web"]) {
  const source = `apps/${app}/src`;
  const { output, exitCode } = await cruise(
    app === "backend" ? [source, "packages"] : [source],
    { ...options, validate: true, ruleSet: { forbidden }, outputType: "err" },
    { ...options.enhancedResolveOptions, alias: { "@": resolve(source) }, bustTheCache: true },
  );
  console.log(`${source}: ${output.trim()}`);
  if (exitCode !== 0) process.exitCode = 1;
}
