import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

export const PHOTO_FOLDER = "photos";

/** Keys are uuids; the bytes are always JPEG. */
export interface PhotoStore {
  put: (key: string, bytes: Uint8Array) => Promise<void>;
  get: (key: string) => Promise<Buffer<ArrayBuffer> | null>;
  remove: (key: string) => Promise<void>;
}

export function folderPhotoStore(folder: string): PhotoStore {
  const pathOf = (key: string): string => join(folder, key.slice(-2), `${key}.jpg`);
  return {
    async put(key, bytes) {
      const draft = `${pathOf(key)}.${randomUUID()}.part`;
      await mkdir(dirname(draft), { recursive: true });
      try {
        await writeFile(draft, bytes, { flush: true });
        await rename(draft, pathOf(key));
      } finally {
        await rm(draft, { force: true });
      }
    },
    get: (key) =>
      readFile(pathOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return null;
        throw error;
      }),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
