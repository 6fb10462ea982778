import { mkdirSync } from "node:fs";
import { join } from "node:path";
import type { Logger } from "pino";
import { openDatabase, type Storage } from "@/database/open";
import { migrate } from "@/migrations";
import { folderPhotoStore, PHOTO_FOLDER, type PhotoStore } from "@/outside/photo-store";
import type { Settings } from "@/settings";
import { openLog } from "@/utils/open-log";
import { loadSecret } from "@/utils/secret";

export type Clock = () => Date;

/** Everything that the app, its jobs and the commands depend on. */
export interface Services extends Storage {
  settings: Settings;
  now: Clock;
  log: Logger;
  secret: string;
  photos: PhotoStore;
  /** Signals as shutdown begins, so that long work can end at its next step. */
  stopping: AbortSignal;
  /** Runs at shutdown, newest first, while the database is still open. */
  onClose: (release: () => unknown) => void;
  close: () => Promise<void>;
}

export interface ServiceOverrides {
  now?: Clock;
  log?: Logger;
  inMemory?: boolean;
}

export async function openServices(
  settings: Settings,
  overrides: ServiceOverrides = {},
): Promise<Services> {
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const storage = openDatabase(settings, overrides.inMemory);
  try {
    await migrate(storage);
  } catch (error) {
    await storage.db.destroy();
    throw error;
  }
  const releases: (() => unknown)[] = [() => storage.db.destroy()];
  const stopper = new AbortController();
  return {
    ...storage,
    stopping: stopper.signal,
    settings,
    now: overrides.now ?? (() => new Date()),
    log: overrides.log ?? openLog(settings),
    secret: loadSecret(settings.DATA_DIR),
    photos: folderPhotoStore(join(settings.DATA_DIR, PHOTO_FOLDER)),
    onClose: (release) => releases.unshift(release),
    async close() {
      stopper.abort();
      for (const release of releases.splice(0)) await release();
    },
  };
}

/** State made on first use and kept for one set of services: a worker pool, a cache, compiled queries. */
export function perServices<T>(make: (services: Services) => T): (services: Services) => T {
  const made = new WeakMap<Services, T>();
  return (services) => {
    if (!made.has(services)) made.set(services, make(services));
    return made.get(services) as T;
  };
}
