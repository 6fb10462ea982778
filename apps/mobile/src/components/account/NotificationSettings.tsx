import { useQuery } from "@tanstack/react-query";
import type { Account } from "@wrs/schemas/account";
import { openSettings } from "expo-linking";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { Muted } from "@/components/common/Muted";
import { Section } from "@/components/common/Section";
import { ToggleRow } from "@/components/common/ToggleRow";
import { registerForPush } from "@/lib/alerts";
import { choicesMade } from "@/store/account";
import { usePhoneDispatch } from "@/store/store";

const REMEDIES: Record<string, string> = {
  askable: "Turn on notifications",
  refused: "Allow them in Settings",
  failed: "Try again",
};

export function NotificationSettings({ user }: { user: Account }): ReactElement {
  const dispatch = usePhoneDispatch();
  // Read again on return to the app, as the user may be back from the system's Settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ["push permission"],
    queryFn: () => registerForPush({ ask: false }),
    staleTime: 0,
  });
  const turnOn = (): Promise<unknown> =>
    permission === "refused"
      ? openSettings()
      : registerForPush({ ask: true }).then(() => refetch());
  return (
    <Section title="Notifications">
      {permission && permission !== "granted" && (
        <Muted>
          {permission === "failed"
            ? "We couldn’t set up notifications on this device"
            : "This device doesn’t show notifications"}
          , so look for them under Alerts.
        </Muted>
      )}
      {permission && REMEDIES[permission] && (
        <ActionButton mode="outlined" icon="bell-outline" onPress={turnOn}>
          {REMEDIES[permission]}
        </ActionButton>
      )}
      <ToggleRow
        title="New vintages"
        detail="When a wine you like returns in a new year"
        value={user.notifyVintage}
        onChange={(notifyVintage) => dispatch(choicesMade({ notifyVintage }))}
      />
      <ToggleRow
        title="Sales"
        detail="When a wine you like goes on sale"
        value={user.notifySale}
        onChange={(notifySale) => dispatch(choicesMade({ notifySale }))}
      />
    </Section>
  );
}
