import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager, QueryCache, QueryClient } from "@tanstack/react-query";
import { FailureError, isConnectionFailure, isRetryable } from "@wrs/api-client/outcome";
import { AppState } from "react-native";
import { showProblem } from "./toasts";

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);
AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    // A screen with nothing to show says so itself. One that keeps its old data needs the toast.
    onError(error, { state, queryKey }) {
      if (state.data === undefined || !(error instanceof FailureError)) return;
      if (isRetryable(error.failure) && !isConnectionFailure(error.failure))
        showProblem(error.message, () => void queryClient.refetchQueries({ queryKey }));
    },
  }),
  defaultOptions: {
    // Failing at once lets a screen say "You're offline" in place of waiting.
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false, staleTime: 30_000 },
    mutations: { networkMode: "always" },
  },
});
