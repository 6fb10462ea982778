import type { Wine } from "@wrs/schemas/wine";

export function Verdict(_: { wine: Wine }): null {
  return null;
}
