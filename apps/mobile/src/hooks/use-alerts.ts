import { alertsEndpoint } from "@wrs/schemas/alert";
import { useCurrentUser } from "./use-account";
import { usePagedEndpoint } from "./use-endpoint";
import { useProvince } from "./use-province";

type Inbox = ReturnType<typeof usePagedEndpoint<typeof alertsEndpoint>>;

export function useAlerts(options?: { staleTime: number }): Inbox {
  const enabled = useCurrentUser() !== null;
  const query = { province: useProvince() };
  return usePagedEndpoint(alertsEndpoint, { query }, { enabled, ...options });
}

/** Among the newest page. Without push, this count is the only sign of a new alert. */
export function useUnreadAlerts(): number {
  return useAlerts().data?.pages[0]?.items.filter(({ state }) => state === "unread").length ?? 0;
}
