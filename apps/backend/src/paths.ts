import { fileURLToPath } from "node:url";

// This file sits one level below the package both as source and as built.
function fromBackend(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}

export const BROWSER_APP_DIR = fromBackend("../mobile/dist");
export const CONSOLE_DIR = fromBackend("../web/out");
export const ASSETS_DIR = fromBackend("assets");

/** The built file of src/<name>.worker.ts. Threads always run built code, in tests too. */
export function workerFile(name: string): string {
  return fromBackend(`dist/${name}.worker.js`);
}
