import type { ErrorCode, ErrorDetail } from "@wrs/schemas/errors";

export interface Failure extends Omit<ErrorDetail, "code"> {
  code: ErrorCode | "offline" | "timeout";
}

export type Outcome<T> = { ok: true; data: T } | { ok: false; error: Failure };

/** A failure as an exception, for libraries that expect one. */
export class FailureError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.message);
  }
}

export function unwrap<T>(outcome: Outcome<T>): T {
  if (!outcome.ok) throw new FailureError(outcome.error);
  return outcome.data;
}

/** A stalled connection counts as none. */
export function isConnectionFailure({ code }: Failure): boolean {
  return code === "offline" || code === "timeout";
}

/** Whether the same request could succeed later. */
export function isRetryable(failure: Failure): boolean {
  return (
    isConnectionFailure(failure) ||
    ["internal", "unavailable", "storage_full", "rate_limited"].includes(failure.code)
  );
}
