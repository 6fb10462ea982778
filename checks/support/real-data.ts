import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));
const FOLDER = resolve(ROOT, process.env.REAL_DATA_DIR ?? "../shared/data");

export const hasRealData = existsSync(FOLDER);
if (!hasRealData)
  console.warn(`Real-data checks are skipped: REAL_DATA_DIR (${FOLDER}) is absent.`);

export function realFile(path: string): string {
  return resolve(FOLDER, path);
}
