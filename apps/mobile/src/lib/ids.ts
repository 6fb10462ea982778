import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

// expo-crypto's own randomUUID is missing from pages served over plain http.
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
