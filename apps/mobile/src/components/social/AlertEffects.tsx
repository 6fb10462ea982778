import { pushDataSchema } from "@wrs/schemas/alert";
import { useEffect } from "react";
import { useCurrentUser } from "@/hooks/use-account";
import { openAlert, registerForPush } from "@/lib/alerts";
import { onPushTapped } from "@/platform/push";

export function AlertEffects(): null {
  const userId = useCurrentUser()?.id;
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
