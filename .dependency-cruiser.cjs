const TESTS = "^(apps|packages)/[^/]+/src/(.*\\.test\\.tsx?$|(tests|__tests__)/)";
const BACKEND = "^apps/backend/src";

function forbid(name, from, to) {
  return { name, severity: "error", from, to };
}

const within = (folder) => ({ path: `^${folder}/` });
const only = (...folders) => ({
  path: "^(apps|packages|checks)/",
  pathNot: `^(${folders.join("|")})/`,
});
const SHARED = ["packages/schemas", "packages/rules", "packages/api-client"];

/** The backend's folders, from the top. Each imports only from those after it, and from the loose files. */
const BACKEND_FOLDERS = [
  ...["commands", "routes", "jobs", "workers", "pages", "middleware", "samples", "controllers"],
  ...["backup", "auth", "imports", "search", "catalogue", "outside", "vision"],
  ...["migrations", "database", "schema", "utils"],
];
const backend = (...folders) => `${BACKEND}/(${folders.join("|")})/`;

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
    ...BACKEND_FOLDERS.map((folder, level) =>
      forbid(
        "backend-folders-import-downwards",
        { path: backend(folder) },
        { path: `${BACKEND}/[^/]+/`, pathNot: backend(...BACKEND_FOLDERS.slice(level)) },
      ),
    ),
    forbid(
      "backend-files-have-a-known-folder",
      {
        path: BACKEND,
        pathNot: `${backend(...BACKEND_FOLDERS)}|${BACKEND}/(cli|app|services|settings)\\.ts`,
      },
      {},
    ),
    forbid(
      "migrations-import-no-live-code",
      { path: `${BACKEND}/migrations/`, pathNot: "/index\\.ts$" },
      { path: "^(apps|packages)/", pathNot: `${BACKEND}/migrations/|/node_modules/` },
    ),
    {
      ...forbid(
        "no-folder-cycles",
        { path: `${BACKEND}/|^packages/[^/]+/src/` },
        { circular: true },
      ),
      scope: "folder",
    },
    forbid("imports-resolve", {}, { couldNotResolve: true, path: "^(@/|@wrs/|\\.)" }),
  ],
  options: {
    // Tests may import from anywhere, and would join every folder to every other.
    exclude: { path: TESTS },
    doNotFollow: { path: "node_modules" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "default"],
    },
  },
};
