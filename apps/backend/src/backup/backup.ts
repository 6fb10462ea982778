import {
  copyFileSync,
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmdirSync,
  rmSync,
} from "node:fs";
import { dirname, join, resolve } from "node:path";
import { PHOTO_FOLDER } from "@/outside/photo-store";
import type { Settings } from "@/settings";
import { Problem } from "@/utils/problem";
import { SECRET_FILE } from "@/utils/secret";
import { settleRestored } from "./after-restore";
import { checkBackup, photoFilesIn, writeManifest } from "./manifest";
import { postgresSnapshots } from "./postgres-snapshots";
import type { Snapshots } from "./snapshot";
import { sqliteSnapshots } from "./sqlite-snapshots";

function snapshotsFor({ DATABASE_URL }: Settings): Snapshots {
  return DATABASE_URL ? postgresSnapshots : sqliteSnapshots;
}

/** A photo never changes once stored, but a user can delete one while we copy. */
function copyPhotos(from: string, to: string): void {
  for (const name of photoFilesIn(from)) {
    mkdirSync(dirname(join(to, name)), { recursive: true });
    try {
      copyFileSync(join(from, name), join(to, name));
    } catch (error) {
      if (existsSync(join(from, name))) throw error;
    }
  }
}

export async function writeBackup(settings: Settings, folder: string): Promise<void> {
  const existed = existsSync(folder);
  if (existed && readdirSync(folder).length > 0)
    throw new Problem("conflict", `${folder} isn't empty. Back up to a new folder.`);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  try {
    const { file, save } = snapshotsFor(settings);
    // The database goes first, so every photo that it names is already on disk.
    await save(settings, resolve(folder, file));
    copyPhotos(join(settings.DATA_DIR, PHOTO_FOLDER), join(folder, PHOTO_FOLDER));
    copyFileSync(join(settings.DATA_DIR, SECRET_FILE), join(folder, SECRET_FILE));
    writeManifest(folder, file);
  } catch (error) {
    for (const name of readdirSync(folder)) rmSync(join(folder, name), { recursive: true });
    if (!existed) rmdirSync(folder);
    throw error;
  }
}

/** Returns the folder that now holds what was replaced, or null when there was nothing. */
export async function restoreBackup(settings: Settings, folder: string): Promise<string | null> {
  const snapshots = snapshotsFor(settings);
  await checkBackup(settings, folder, snapshots);
  const { DATA_DIR } = settings;
  const aside = join(DATA_DIR, `before-restore-${new Date().toISOString().replaceAll(":", "")}`);
  const staged = `${aside}.incoming`;
  const files = [PHOTO_FOLDER, SECRET_FILE];
  mkdirSync(aside, { recursive: true, mode: 0o700 });
  try {
    // Copying can fill the disk, so it ends before anything is replaced.
    for (const name of files) {
      if (existsSync(join(folder, name)))
        cpSync(join(folder, name), join(staged, name), { recursive: true });
    }
    await snapshots.load(settings, resolve(folder, snapshots.file), join(aside, snapshots.file));
    for (const name of files) {
      if (existsSync(join(DATA_DIR, name))) renameSync(join(DATA_DIR, name), join(aside, name));
      if (existsSync(join(staged, name))) renameSync(join(staged, name), join(DATA_DIR, name));
    }
    await settleRestored(settings, snapshots, join(aside, snapshots.file));
  } finally {
    rmSync(staged, { recursive: true, force: true });
    if (readdirSync(aside).length === 0) rmdirSync(aside);
  }
  return existsSync(aside) ? aside : null;
}
