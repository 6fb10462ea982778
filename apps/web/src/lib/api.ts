import { QueryClient } from "@tanstack/react-query";
import { connectApi, type CallApi } from "@wrs/api-client/connect";
import { isRetryable, type FailureError } from "@wrs/api-client/outcome";
import { storedToken, storeToken } from "./session";

/** Longer than the server waits for an import's lock, so a save is never reported lost and then made. */
const WRITE_TIMEOUT_MS = 150_000;

/** How long typing must pause before it is sent as a search. */
export const TYPING_PAUSE_MS = 250;

export function connectAs(token: () => string | null): CallApi {
  return connectApi({
    baseUrl: "",
    fetch: (url, init) => fetch(url, init),
    token,
    onUnauthenticated(refused) {
      if (refused === storedToken()) storeToken(null);
    },
  });
}

const call = connectAs(storedToken);

export const callApi: CallApi = (endpoint, input, options) =>
  call(
    endpoint,
    input,
    options ?? (endpoint.method === "get" ? {} : { timeoutMs: WRITE_TIMEOUT_MS }),
  );

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      retry: (failures, error) => failures < 1 && isRetryable((error as FailureError).failure),
    },
    mutations: { networkMode: "always" },
  },
});

/** A page shows few queries and one change can touch any of them, so all are read again. */
export function reloadShownData(): Promise<void> {
  return queryClient.invalidateQueries();
}
