import type { Wine } from "@wrs/schemas/wine";

export function LikeAction(_: { wine: Wine }): null {
  return null;
}
