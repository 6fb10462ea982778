import {
  copyFileSync,
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { dirname, join, resolve } from "node:path";
import { z } from "zod";
import { PHOTO_FOLDER } from "@/outside/photo-store";
import type { Settings } from "@/settings";
import { Problem } from "@/utils/problem";
import { SECRET_FILE } from "@/utils/secret";
import { postgresSnapshots } from "./postgres-snapshots";
import type { Snapshots } from "./snapshot";
import { sqliteSnapshots } from "./sqlite-snapshots";

const MANIFEST_FILE = "backup.json";
const manifestSchema = z.object({ format: z.literal(1), database: z.string(), bytes: z.int() });

function snapshotsFor({ DATABASE_URL }: Settings): Snapshots {
  return DATABASE_URL ? postgresSnapshots : sqliteSnapshots;
}

/** A photo never changes once stored, but a user can delete one while we copy. */
function copyPhotos(from: string, to: string): void {
  if (!existsSync(from)) return;
  for (const name of readdirSync(from, { recursive: true, encoding: "utf8" })) {
    if (!name.endsWith(".jpg")) continue;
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
    const manifest = { format: 1, database: file, bytes: statSync(join(folder, file)).size };
    writeFileSync(join(folder, MANIFEST_FILE), JSON.stringify(manifest), { flush: true });
  } catch (error) {
    for (const name of readdirSync(folder)) rmSync(join(folder, name), { recursive: true });
    if (!existed) rmdirSync(folder);
    throw error;
  }
}

function checkBackup(folder: string, { file }: Snapshots): void {
  const path = join(folder, MANIFEST_FILE);
  if (!existsSync(path)) throw new Problem("not_found", `${folder} holds no finished backup.`);
  const manifest = manifestSchema.safeParse(JSON.parse(readFileSync(path, "utf8"))).data;
  if (!manifest) throw new Problem("invalid", "This backup was written by a newer release.");
  if (manifest.database !== file) {
    throw new Problem(
      "conflict",
      "This backup is of the other database engine. Set or clear DATABASE_URL.",
    );
  }
  if (statSync(join(folder, file), { throwIfNoEntry: false })?.size !== manifest.bytes) {
    throw new Problem("invalid", "The backup's database is damaged.");
  }
}

/** Returns the folder that now holds what was replaced, or null when there was nothing. */
export async function restoreBackup(settings: Settings, folder: string): Promise<string | null> {
  const snapshots = snapshotsFor(settings);
  checkBackup(folder, snapshots);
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
  } finally {
    rmSync(staged, { recursive: true, force: true });
    if (readdirSync(aside).length === 0) rmdirSync(aside);
  }
  return existsSync(aside) ? aside : null;
}
