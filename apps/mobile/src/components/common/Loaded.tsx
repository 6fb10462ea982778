import {
  isConnectionFailure,
  isRetryable,
  type Failure,
  type FailureError,
} from "@wrs/api-client/outcome";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { ActionButton } from "./ActionButton";
import { Notice, Waiting } from "./Notice";

export function FailureNotice({
  failure,
  onRetry,
}: {
  failure: Failure;
  onRetry: () => void;
}): ReactElement {
  const retry = isRetryable(failure) && (
    <ActionButton mode="outlined" onPress={onRetry}>
      Try again
    </ActionButton>
  );
  return isConnectionFailure(failure) ? (
    <Notice
      icon="wifi-off"
      title="You're offline"
      message="Your cellar, lists and recent wines still open."
    >
      {retry}
      <ActionButton mode="text" onPress={() => router.push("/viewed")}>
        Recently viewed
      </ActionButton>
    </Notice>
  ) : (
    <Notice icon="alert-circle-outline" title={failure.message}>
      {retry}
    </Notice>
  );
}

interface Props<T> {
  query: { data: T | undefined; error: FailureError | null; refetch: () => unknown };
  children: (data: T) => ReactNode;
}

/** Shows a query's data, or its loading or error state. */
export function Loaded<T>({ query, children }: Props<T>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <FailureNotice failure={query.error.failure} onRetry={() => query.refetch()} />
  ) : (
    <Waiting />
  );
}
