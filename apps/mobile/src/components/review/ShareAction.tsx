import type { Wine } from "@wrs/schemas/wine";

export function ShareAction(_: { wine: Wine }): null {
  return null;
}
