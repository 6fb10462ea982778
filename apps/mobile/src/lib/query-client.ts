import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);
AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));

export const queryClient = new QueryClient({
  defaultOptions: {
    // Failing at once lets a screen say "You're offline" in place of waiting.
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false, staleTime: 30_000 },
    mutations: { networkMode: "always" },
  },
});
