import type { Wine } from "@wrs/schemas/wine";

export function AddToCellar(_: { wine: Wine }): null {
  return null;
}
