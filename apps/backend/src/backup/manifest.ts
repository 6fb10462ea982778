import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { z } from "zod";
import { knowsSteps } from "@/migrations";
import { PHOTO_FOLDER } from "@/outside/photo-store";
import type { Settings } from "@/settings";
import { Problem } from "@/utils/problem";
import { SECRET_FILE } from "@/utils/secret";
import type { Snapshots } from "./snapshot";

const MANIFEST_FILE = "backup.json";
const FROM_NEWER_RELEASE = "This backup was written by a newer release.";

const manifestSchema = z.object({
  format: z.literal(1),
  database: z.string(),
  bytes: z.int(),
  /** The first release wrote none. */
  photoBytes: z.int().optional(),
});

const sizeOf = (path: string): number => statSync(path, { throwIfNoEntry: false })?.size ?? 0;

export function photoFilesIn(folder: string): string[] {
  if (!existsSync(folder)) return [];
  const names = readdirSync(folder, { recursive: true, encoding: "utf8" });
  // A Mac leaves "._" twins of files on some disks.
  return names.filter((name) => /(^|[\\/])[\w-]+\.jpg$/.test(name));
}

function photoBytesIn(backup: string): number {
  const folder = join(backup, PHOTO_FOLDER);
  return photoFilesIn(folder).reduce((sum, name) => sum + sizeOf(join(folder, name)), 0);
}

/** Written last, so that it marks a finished backup. */
export function writeManifest(folder: string, database: string): void {
  const sizes = { bytes: sizeOf(join(folder, database)), photoBytes: photoBytesIn(folder) };
  const manifest = JSON.stringify({ format: 1, database, ...sizes });
  writeFileSync(join(folder, MANIFEST_FILE), manifest, { flush: true });
}

function readManifest(folder: string): z.infer<typeof manifestSchema> {
  let written: unknown;
  try {
    written = JSON.parse(readFileSync(join(folder, MANIFEST_FILE), "utf8"));
  } catch {
    throw new Problem("not_found", `${folder} holds no finished backup.`);
  }
  const { data } = manifestSchema.safeParse(written);
  if (!data) throw new Problem("invalid", FROM_NEWER_RELEASE);
  return data;
}

/** Refuses a backup that isn't whole, or that this release couldn't open. */
export async function checkBackup(
  settings: Settings,
  folder: string,
  { file, rows }: Snapshots,
): Promise<void> {
  const { database, bytes, photoBytes } = readManifest(folder);
  if (database !== file)
    throw new Problem(
      "conflict",
      "This backup is of the other database engine. Set or clear DATABASE_URL.",
    );
  const path = resolve(folder, file);
  if (sizeOf(path) !== bytes) throw new Problem("invalid", "The backup's database is damaged.");
  const steps = await rows(settings, path, "kysely_migration", ["name"]);
  if (steps.length === 0)
    throw new Problem("invalid", "The backup's database is damaged, or is of another schema.");
  if (!knowsSteps(steps.map(({ name }) => name!))) throw new Problem("invalid", FROM_NEWER_RELEASE);
  if (sizeOf(join(folder, SECRET_FILE)) === 0)
    throw new Problem("invalid", `The backup lacks its file "${SECRET_FILE}".`);

  const found = photoBytesIn(folder);
  const hasPhotos =
    photoBytes === undefined
      ? found > 0 || (await rows(settings, path, "photos", ["key"])).length === 0
      : found === photoBytes;
  if (!hasPhotos)
    throw new Problem("invalid", `The backup's ${PHOTO_FOLDER}/ folder is missing or incomplete.`);
}
