import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { loadShelf } from "@/lib/load-shelf";
import { usePhoneState } from "@/store/store";
import { useOnline } from "./use-online";
import { useProvince } from "./use-province";

const CHECK_EVERY_MS = 3_600_000;
const RETRY_MS = 60_000;

/** Checks the shelf now, and hourly while the app is in use. Its data says whether that worked. */
export function useShelfUpdates(ready = true): UseQueryResult<boolean> {
  const province = useProvince();
  const online = useOnline();
  const wanted = usePhoneState(({ shelf }) => shelf.wanted);
  const waitAfter = ({ state }: { state: { data?: boolean } }): number =>
    state.data ? CHECK_EVERY_MS : RETRY_MS;
  return useQuery({
    queryKey: ["shelf", province, wanted],
    queryFn: async () => (await loadShelf()).updateShelf(province),
    enabled: ready && wanted && online,
    staleTime: waitAfter,
    refetchInterval: waitAfter,
    // The phone holds one shelf, so going back to a province must fetch it again.
    gcTime: 0,
  });
}
