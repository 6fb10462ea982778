import type { HttpBindings } from "@hono/node-server";
import type { Context } from "hono";
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from "rate-limiter-flexible";
import { Problem } from "@/problem";
import { perServices, type Services } from "@/services";

export interface Allowance {
  name: string;
  count: number;
  seconds: number;
}

const limitersOf = perServices(() => new Map<string, RateLimiterAbstract>());

function limiterFor(services: Services, { name, count, seconds }: Allowance): RateLimiterAbstract {
  const limiters = limitersOf(services);
  const options = { keyPrefix: name, points: count, duration: seconds };
  // Servers that share a PostgreSQL share their counts; SQLite has one server.
  const limiter =
    limiters.get(name) ??
    (services.pool
      ? new RateLimiterPostgres({
          ...options,
          storeClient: services.pool,
          storeType: "pool",
          tableName: "rateLimits",
          tableCreated: true,
        })
      : new RateLimiterMemory(options));
  limiters.set(name, limiter);
  return limiter;
}

/** Spends one of `key`'s allowance. False when none is left. */
export async function spendAllowance(
  services: Services,
  allowance: Allowance,
  key: string,
): Promise<boolean> {
  try {
    await limiterFor(services, allowance).consume(key.slice(0, 200));
    return true;
  } catch (refusal) {
    if (refusal instanceof RateLimiterRes) return false;
    throw refusal;
  }
}

export async function enforceAllowance(
  services: Services,
  allowance: Allowance,
  key: string,
): Promise<void> {
  if (services.settings.RATE_LIMIT === "off" || (await spendAllowance(services, allowance, key)))
    return;
  throw new Problem("rate_limited", "That's too many tries. Wait a minute and try again.");
}

/** The socket's address, or the one that the outermost trusted proxy saw. A client can forge neither. */
export function clientAddress(c: Context, { settings }: Services): string {
  const socket = (c.env as HttpBindings | undefined)?.incoming.socket.remoteAddress ?? "local";
  if (settings.TRUSTED_PROXIES === 0) return socket;
  return (
    c.req.header("x-forwarded-for")?.split(",").at(-settings.TRUSTED_PROXIES)?.trim() ?? socket
  );
}
