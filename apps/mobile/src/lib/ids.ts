import { bytesToHex } from "@noble/hashes/utils.js";
import { getRandomValues } from "expo-crypto";

/** A version 4 uuid. expo-crypto's own randomUUID is missing from pages served over plain http. */
export function newId(): string {
  const hex = bytesToHex(getRandomValues(new Uint8Array(15)));
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})/, "$1-$2-4$3-8$4-");
}
