import { useState } from "react";

/** Props for a list or a RefreshControl, whose spinner stays until the reload ends. */
export function usePullToRefresh(reload?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void reload?.().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
