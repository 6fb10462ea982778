import { alertsEndpoint, pushDataSchema } from "@wrs/schemas/alert";
import { useEffect } from "react";
import { useCurrentUser } from "@/hooks/use-account";
import { useAlerts } from "@/hooks/use-alerts";
import { refreshEndpoints } from "@/hooks/use-endpoint";
import { openAlert, registerForPush, sendAlertReads } from "@/lib/alerts";
import { onPushArrived, onPushTapped } from "@/platform/push";

/** A browser has no push, and a phone may refuse it, so the open app asks. */
const ASK_EVERY_MS = 30_000;

export function AlertEffects(): null {
  const userId = useCurrentUser()?.id;
  const { dataUpdatedAt } = useAlerts({ refetchInterval: ASK_EVERY_MS });
  // Each answer shows that the server can be reached.
  useEffect(() => void (dataUpdatedAt > 0 && sendAlertReads()), [dataUpdatedAt]);
  useEffect(() => onPushArrived(() => void refreshEndpoints([alertsEndpoint])), []);
  useEffect(() => {
    if (!userId) return;
    void registerForPush({ ask: false });
    return onPushTapped((data) => {
      const push = pushDataSchema.safeParse(data);
      if (push.success) void openAlert(push.data);
    });
  }, [userId]);
  return null;
}
