import type { Wine } from "@wrs/schemas/wine";

export function AddToList(_: { wine: Wine }): null {
  return null;
}
