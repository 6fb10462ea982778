import type { MiddlewareHandler } from "hono";
import type { Logger } from "pino";

/** Logs the route's pattern, never the URL, which can hold a token or a position. */
export function logRequests(log: Logger): MiddlewareHandler {
  return async (c, next) => {
    const started = performance.now();
    await next();
    log.info({
      method: c.req.method,
      route: c.req.routePath,
      status: c.res.status,
      ms: Math.round(performance.now() - started),
    });
  };
}
