import type { ErrorCode } from "@wrs/schemas/errors";

/** An expected refusal. Its message is shown as it is: in an API error, or as a command's one line. */
export class Problem extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export function foundOr404<T>(value: T | null | undefined, what: string): T {
  if (value === null || value === undefined)
    throw new Problem("not_found", `We couldn't find that ${what}.`);
  return value;
}

// SQLite reports a quota or a size limit as a failed write.
const DISK_FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_(FULL|IOERR_WRITE|IOERR_SHMSIZE)|53100)$/;
const DATABASE_BUSY = /^(SQLITE_BUSY.*|40001|40P01|55P03)$/;
/** On PostgreSQL a write can name a wine just as it is merged away, and a retry finds the one kept. */
const MERGED_MEANWHILE = /_(wine|family)Id_fkey$/;
const DATABASE_LOST =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|08...|53300|57P0.|SQLITE_(IOERR|CANTOPEN).*)$/;
const POOL_LOST =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection)/;

/** Names the faults that an operator can mend; undefined for a bug. */
export function asProblem(error: unknown): Problem | undefined {
  if (error instanceof Problem) return error;
  if (!(error instanceof Error)) return undefined;
  const code = "code" in error ? String(error.code) : "";
  const constraint = "constraint" in error ? String(error.constraint) : "";
  if (DISK_FULL.test(code))
    return new Problem("storage_full", "The server's disk is full, so nothing was saved.");
  if (DATABASE_BUSY.test(code) || MERGED_MEANWHILE.test(constraint))
    return new Problem("unavailable", "The database is busy. Try again in a moment.");
  if (DATABASE_LOST.test(code) || POOL_LOST.test(error.message)) {
    return new Problem("unavailable", "The database can't be reached. Try again in a moment.");
  }
  return undefined;
}

/** A refusal that the form shows beside one field. */
export function fieldProblem(
  code: "invalid" | "conflict",
  field: string,
  message: string,
): Problem {
  return new Problem(code, message, { [field]: message });
}
