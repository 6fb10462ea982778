import { randomUUID } from "node:crypto";
import { unwrap } from "@wrs/api-client/outcome";
import { editEntryEndpoint } from "@wrs/schemas/cellar";
import { changesEndpoint, type Changes } from "@wrs/schemas/changes";
import sharp from "sharp";
import { ensureWine } from "@/catalogue/add-wines";
import type { Backend } from "./backend";

export function addWine(backend: Backend, name = `Test ${randomUUID()}`) {
  const facts = { name, producer: "Test Estate", style: "red", vintage: 2020, nonVintage: false };
  return ensureWine(backend.db, facts as never, backend.services.now());
}

export async function addEntry(user, body) {
  const params = { id: randomUUID() };
  unwrap(await user.call(editEntryEndpoint, { params, body }));
  return params;
}

export async function changesOf(user, since = 0) {
  return unwrap<Changes>(await user.call(changesEndpoint, { query: { since } }));
}

/** Stored 60 by 40, with EXIF that turns it upright and says where it was taken. */
export async function sidewaysPhotoForm(editId = randomUUID()) {
  const jpeg = await sharp({ create: { width: 60, height: 40, channels: 3, background: "red" } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "49/1 16/1 0/1" } })
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.append("photo", new Blob([new Uint8Array(jpeg)]));
  form.append("editId", editId);
  return form;
}
