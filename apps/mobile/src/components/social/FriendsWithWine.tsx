import type { Wine } from "@wrs/schemas/wine";

export function FriendsWithWine(_: { wine: Wine }): null {
  return null;
}
