import { readPhoto } from "./photo-files";

/** A multipart body with the picture as `photo`. Fields without a value are left out. */
export async function photoForm(
  uri: string,
  fields: Record<string, string | number | null | undefined> = {},
): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    if (value !== null && value !== undefined) form.append(name, String(value));
  form.append("photo", await readPhoto(uri));
  return form;
}
