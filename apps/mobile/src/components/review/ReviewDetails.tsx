import type { Wine } from "@wrs/schemas/wine";

export function ReviewDetails(_: { wine: Wine }): null {
  return null;
}
