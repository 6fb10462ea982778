import { deleteItemAsync, getItem, setItem } from "expo-secure-store";
import type { KeyedStorage } from "./storage.types";

/** The keychain on iOS and the keystore on Android. */
export const secretStorage: KeyedStorage = {
  read: getItem,
  write: setItem,
  remove: (key) => void deleteItemAsync(key),
};
