const TESTS = "(\\.(test|spec)\\.tsx?$|/(tests|__tests__)/|^checks/)";
const BACKEND = "^apps/backend/src";

function forbid(name, from, to) {
  return { name, severity: "error", from: { pathNot: TESTS, ...from }, to };
}

const within = (folder) => ({ path: `^${folder}/` });
const only = (...folders) => ({
  path: "^(apps|packages|checks)/",
  pathNot: `^(${folders.join("|")})/`,
});
const SHARED = ["packages/schemas", "packages/rules", "packages/api-client"];

module.exports = {
  forbidden: [
    forbid("no-cycles", {}, { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } }),
    ...SHARED.map((folder, level) =>
      forbid("packages-import-downwards", within(folder), only(...SHARED.slice(0, level + 1))),
    ),
    forbid("apps-import-only-shared-packages", { path: "^(apps/[^/]+)/" }, only("$1", ...SHARED)),
    forbid(
      "shared-packages-do-no-io",
      { path: `^(${SHARED.join("|")})/` },
      { dependencyTypes: ["core"] },
    ),
    forbid(
      "routes-go-through-controllers",
      { path: `${BACKEND}/routes/` },
      { path: `${BACKEND}/(database|migrations)/|/kysely/` },
    ),
    forbid(
      "only-the-app-mounts-routes",
      { path: BACKEND, pathNot: `${TESTS}|${BACKEND}/(routes/|features/|app\\.ts)` },
      { path: `${BACKEND}/routes/` },
    ),
    forbid("imports-resolve", {}, { couldNotResolve: true, path: "^(@/|@wrs/|\\.)" }),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "default"],
    },
  },
};
