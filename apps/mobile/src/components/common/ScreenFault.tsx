import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { reportFault } from "@/platform/crash-reports";
import { ActionButton } from "./ActionButton";
import { Notice } from "./Notice";

/** Takes the place of a screen that threw. The other tabs keep working. */
export function ScreenFault({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportFault(error), [error]);
  return (
    <Notice
      icon="alert-circle-outline"
      title="Something went wrong"
      message="What you saved is safe."
    >
      <ActionButton onPress={retry}>Try again</ActionButton>
    </Notice>
  );
}
