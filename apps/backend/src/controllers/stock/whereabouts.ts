// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- other packages compile this file too
/// <reference path="./zipcodes.d.ts" />
import type { Position, Whereabouts } from "@wrs/schemas/store";
import prefixes from "zipcodes/lib/codesCanada.js";
import { Problem } from "@/utils/problem";

/** The given position, or the centre of the postal code's first three characters. */
export function originOf({ position, postalCode }: Whereabouts): Position | null {
  if (position || !postalCode) return position ?? null;
  const prefix = postalCode.slice(0, 3);
  const { latitude, longitude } = prefixes.codes[prefix] ?? {};
  // A few rows of the table have no coordinates.
  if (latitude && longitude) return { lat: latitude, lng: longitude };
  const message = `We can't place ${prefix}. Check it, or try a postal code nearby.`;
  throw new Problem("invalid", message, { postalCode: message });
}
