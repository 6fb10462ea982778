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
        <Muted>This device doesn’t show notifications, so look for them under Alerts.</Muted>
      )}
      {(permission === "askable" || permission === "refused") && (
        <ActionButton mode="outlined" icon="bell-outline" onPress={turnOn}>
          {permission === "refused" ? "Allow them in Settings" : "Turn on notifications"}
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
