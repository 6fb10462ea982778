import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const alias = { "@": fileURLToPath(new URL("apps/backend/src", import.meta.url)) };

function project(name: string, include: string[], options = {}) {
  return {
    resolve: { alias },
    test: { name, include, testTimeout: 120_000, hookTimeout: 120_000, ...options },
  };
}

export default defineConfig({
  test: {
    // Left alone, Vitest uses only one of two cores.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    coverage: {
      include: ["{packages/*,apps/backend}/src/**/*.ts"],
      exclude: ["**/tests/**"],
      reporter: ["text-summary", "html"],
    },
    projects: [
      // Each test assembles its own app, so files can share loaded modules, which take seconds.
      project("packages", ["packages/*/src/**/*.test.ts"], { isolate: false }),
      project("backend", ["apps/backend/src/**/*.test.ts"], {
        isolate: false,
        globalSetup: "apps/backend/src/tests/helpers/prepare-postgres.ts",
      }),
      project("system", ["checks/system/**/*.test.ts"], { isolate: false }),
      project("real-data", ["checks/real-data/**/*.test.ts"]),
      project("native", ["checks/native/**/*.test.ts"]),
      project("install", ["checks/install/**/*.test.ts"]),
    ],
  },
});
