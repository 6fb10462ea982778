import { fileURLToPath } from "node:url";

const BACKEND = import.meta.url.replace(/(src|dist)\/(\w+\/)?[^/]+$/, "");

function fromBackend(path: string): string {
  return fileURLToPath(new URL(path, BACKEND));
}

export const BROWSER_APP_DIR = fromBackend("../mobile/dist");
export const CONSOLE_DIR = fromBackend("../web/out");
export const ASSETS_DIR = fromBackend("assets");

/** The built file of src/workers/<name>.worker.ts. Threads always run built code, in tests too. */
export function workerFile(name: string): string {
  return fromBackend(`dist/workers/${name}.worker.js`);
}
