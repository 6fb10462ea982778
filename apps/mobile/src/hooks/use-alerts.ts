import { alertsEndpoint, type WineAlert } from "@wrs/schemas/alert";
import { usePhoneState } from "@/store/store";
import { useCurrentUser } from "./use-account";
import { usePagedEndpoint } from "./use-endpoint";
import { useProvince } from "./use-province";

type Inbox = ReturnType<typeof usePagedEndpoint<typeof alertsEndpoint>>;

export function useAlerts(options?: { staleTime?: number; refetchInterval?: number }): Inbox {
  const enabled = useCurrentUser() !== null;
  const query = { province: useProvince() };
  return usePagedEndpoint(alertsEndpoint, { query }, { enabled, ...options });
}

/** An alert that was opened offline is read, though the server doesn't know yet. */
export function useIsUnread(): (alert: WineAlert) => boolean {
  const opened = usePhoneState(({ readAlerts }) => readAlerts);
  return ({ id, state }) => state === "unread" && !opened.includes(id);
}

/** Among the newest page. Without push, this count is the only sign of a new alert. */
export function useUnreadAlerts(): number {
  const isUnread = useIsUnread();
  return useAlerts().data?.pages[0]?.items.filter(isUnread).length ?? 0;
}
