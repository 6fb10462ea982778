import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Failure } from "@wrs/api-client/outcome";
import { reportSignOuts } from "@/lib/session";
import { SYNC_KEY, syncNow } from "@/lib/sync";

const RETRY_MS = 10_000;

/** Syncs on reconnect, on return to the app and after a failure. `data` is the last run's failure. */
export function useSync(): UseQueryResult<Failure | null> {
  return useQuery({
    queryKey: SYNC_KEY,
    queryFn: () => {
      void reportSignOuts();
      return syncNow();
    },
    refetchOnReconnect: "always",
    refetchOnWindowFocus: "always",
    refetchInterval: ({ state }) => (state.data || state.error ? RETRY_MS : false),
  });
}
