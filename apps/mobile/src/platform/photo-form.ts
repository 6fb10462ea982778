import { readPhoto } from "./photo-files";

/** A multipart body with the picture, if any, as `photo`. Empty fields are left out. */
export async function photoForm(
  uri: string | null,
  fields: Record<string, string> = {},
): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value) form.append(name, value);
  if (uri) form.append("photo", await readPhoto(uri));
  return form;
}
