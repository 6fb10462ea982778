import { Directory, File, Paths } from "expo-file-system";

// MMKV loads all that it holds as the app starts, so the shelf is kept apart.
const folder = (name = "shelf"): Directory => new Directory(Paths.document, name);

export async function readShelfFile(name: string): Promise<string | undefined> {
  const file = new File(folder(), name);
  return file.exists ? file.text() : undefined;
}

/** The old shelf stays until the new one is whole. */
export async function replaceShelfFiles(files: [name: string, text: string][]): Promise<void> {
  const next = folder("shelf-next");
  if (next.exists) next.delete();
  next.create();
  for (const [name, text] of files) await new File(next, name).write(text);
  if (folder().exists) folder().delete();
  next.rename("shelf");
}
