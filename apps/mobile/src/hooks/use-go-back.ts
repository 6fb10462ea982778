import { useRouter, type Href } from "expo-router";

/** Goes back, or to `home` from a screen that was opened by its link. */
export function useGoBack(home: Href): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(home));
}
