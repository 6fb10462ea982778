import { Image } from "expo-image";
import { deviceStorage } from "@/platform/storage";
import { SLICE_KEY_PREFIX } from "@/store/persistence";
import { queryClient } from "./query-client";
import { SESSION_KEY } from "./session-token";

/** A stored key that starts with this says nothing about a person, so it outlasts a sign-out. */
const SHARED_KEY_PREFIX = "shared.";

const STAYING = [SHARED_KEY_PREFIX, SLICE_KEY_PREFIX, SESSION_KEY];

/**
 * Clears what a user leaves behind on the phone. Whatever isn't named here goes, so a new store is
 * covered from the start. The Redux store empties its own slices, and `useFreshScreens` the screens.
 */
export async function forgetUser(): Promise<void> {
  void queryClient.resetQueries();
  for (const key of await deviceStorage.keys())
    if (!STAYING.some((prefix) => key.startsWith(prefix))) deviceStorage.remove(key);
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
