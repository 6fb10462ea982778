import { File, Paths } from "expo-file-system";

// The system may empty the cache, where the picker leaves its photos.
const keptFile = (id: string): File => new File(Paths.document, `unsent-${id}.jpg`);

export async function readPhoto(uri: string): Promise<Blob> {
  return new File(uri);
}

export async function keepPhotoFile(id: string, uri: string): Promise<void> {
  await new File(uri).copy(keptFile(id));
}

export async function keptPhotoUri(id: string): Promise<string | null> {
  const file = keptFile(id);
  return file.exists ? file.uri : null;
}

export async function dropPhotoFile(id: string): Promise<void> {
  const file = keptFile(id);
  if (file.exists) file.delete();
}
