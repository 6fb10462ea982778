import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type ReactElement } from "react";
import { ConfirmPrompt } from "./ConfirmPrompt";

/** Asks before a screen with unsaved changes is left by any way back. */
export function LeavePrompt({ unsaved }: { unsaved: boolean }): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmPrompt
      open={leaving !== undefined}
      title="Discard your changes?"
      message="They haven't been saved."
      action="Discard"
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
