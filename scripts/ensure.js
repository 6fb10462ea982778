// Installs what is missing and builds what is stale. Plain JavaScript, as it runs before any install.
// Usage: node scripts/ensure.js [backend] [app] [console]
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";

const PNPM = "pnpm@12.31.0";
const STAMPS = "node_modules/.cache/ensure";
const NOT_SOURCE =
  /^(node_modules|dist|out|coverage|android|ios|tests|__tests__|\..*)$|\.(test\.tsx?|tsbuildinfo)$|-env\.d\.ts$/;
const SHARED = ["pnpm-lock.yaml", "packages/schemas", "packages/rules", "packages/api-client"];

process.chdir(fileURLToPath(new URL("..", import.meta.url)));

function run(folder, command, env = {}) {
  const { status } = spawnSync(command, {
    cwd: folder,
    shell: true,
    // Progress goes to stderr, so that stdout holds only what the command line prints.
    stdio: ["ignore", 2, 2],
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      NEXT_TELEMETRY_DISABLED: "1",
      ...env,
    },
  });
  if (status === 0) return;
  console.error(`"${command}" failed in ${folder}.`);
  process.exit(1);
}

function sourceFiles(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourceFiles(join(path, name)));
}

function compressSite(folder, quality) {
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  for (const name of readdirSync(folder, { recursive: true })) {
    const path = join(folder, name);
    if (!/\.(js|css|wasm)$/.test(name) || !statSync(path).isFile()) continue;
    const bytes = readFileSync(path);
    writeFileSync(`${path}.gz`, gzipSync(bytes));
    writeFileSync(`${path}.br`, brotliCompressSync(bytes, { params }));
  }
}

const STEPS = {
  install: {
    doing: "Installing packages (about two minutes the first time)",
    inputs: ["pnpm-lock.yaml", "pnpm-workspace.yaml"],
    output: "apps/backend/node_modules",
    make: () =>
      run(".", `npx -y ${PNPM} install --frozen-lockfile --config.confirm-modules-purge=false`),
  },
  backend: {
    doing: "Building the server",
    inputs: [...SHARED, "apps/backend"],
    output: "apps/backend/dist/cli.js",
    make: () => run("apps/backend", "npx --no -- tsup --silent"),
  },
  app: {
    doing: "Building the browser version",
    inputs: [...SHARED, "apps/mobile"],
    output: "apps/mobile/dist/index.html",
    make() {
      run("apps/mobile", "npx --no -- expo export --platform web");
      compressSite("apps/mobile/dist", constants.BROTLI_MAX_QUALITY);
    },
  },
  console: {
    doing: "Building the editor's console",
    inputs: [...SHARED, "apps/web"],
    output: "apps/web/out/index.html",
    make() {
      run("apps/web", "npx --no -- next build");
      compressSite("apps/web/out", 9);
    },
  },
};

for (const name of ["install", ...process.argv.slice(2)]) {
  const { doing, inputs, output, make } = STEPS[name];
  const hash = createHash("sha256").update(process.versions.modules);
  for (const file of inputs.flatMap(sourceFiles)) hash.update(file).update(readFileSync(file));
  const digest = hash.digest("hex");
  const stamp = join(STAMPS, name);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, "utf8") === digest) continue;

  console.error(`${doing}...`);
  rmSync(stamp, { force: true });
  make();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, digest);
}
