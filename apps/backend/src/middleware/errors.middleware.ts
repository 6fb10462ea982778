import { ERROR_STATUS } from "@wrs/schemas/errors";
import type { Context, ErrorHandler } from "hono";
import type { Logger } from "pino";
import { asProblem, Problem } from "@/utils/problem";

export function problemResponse(c: Context, { code, message, fields }: Problem): Response {
  return c.json({ error: { code, message, fields } }, ERROR_STATUS[code]);
}

export function answerErrors(log: Logger): ErrorHandler {
  return (error, c) => {
    // Only the stack is logged: a database error's other fields can quote a user's row.
    if (!(error instanceof Problem))
      log.error({ path: c.req.routePath, stack: error.stack }, "request failed");
    return problemResponse(
      c,
      asProblem(error) ?? new Problem("internal", "Something went wrong on our side. Try again."),
    );
  };
}
