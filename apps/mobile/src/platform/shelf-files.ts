import { Directory, File, Paths } from "expo-file-system";

// MMKV loads all that it holds as the app starts, so the shelf is kept apart.
const folder = (): Directory => new Directory(Paths.document, "shelf");

export async function readShelfFile(name: string): Promise<string | undefined> {
  const file = new File(folder(), name);
  return file.exists ? file.text() : undefined;
}

/** Writes them in order and without a pause, so a scan never sees half a shelf. */
export async function replaceShelfFiles(files: [name: string, text: string][]): Promise<void> {
  if (folder().exists) folder().delete();
  folder().create();
  for (const [name, text] of files) new File(folder(), name).write(text);
}
