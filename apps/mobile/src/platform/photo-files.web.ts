import { del, get, set } from "idb-keyval";

export async function readPhoto(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function keepPhotoFile(id: string, uri: string): Promise<void> {
  await set(id, await readPhoto(uri));
}

export async function keptPhotoUri(id: string): Promise<string | null> {
  const photo = await get<Blob>(id);
  return photo ? URL.createObjectURL(photo) : null;
}

export function dropPhotoFile(id: string): Promise<void> {
  return del(id);
}
