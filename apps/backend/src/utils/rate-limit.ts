import { hash } from "node:crypto";
import type { HttpBindings } from "@hono/node-server";
import type { Context } from "hono";
import ipaddr from "ipaddr.js";
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from "rate-limiter-flexible";
import { perServices, type Services } from "@/services";
import { Problem } from "./problem";

export interface Allowance {
  name: string;
  count: number;
  seconds: number;
}

/** Everyone on a shop's Wi-Fi, or behind a carrier's gateway, has one address. */
const CROWD = 10;

export function forCrowd({ name, count, seconds }: Allowance): Allowance {
  return { name: `${name}-crowd`, count: count * CROWD, seconds };
}

const limitersOf = perServices(() => new Map<string, RateLimiterAbstract>());

function newLimiter({ pool }: Services, { name, count, seconds }: Allowance): RateLimiterAbstract {
  const options = { keyPrefix: name, points: count, duration: seconds };
  const inMemory = new RateLimiterMemory(options);
  // Servers that share a PostgreSQL share their counts; SQLite has one server.
  if (!pool) return inMemory;
  return new RateLimiterPostgres({
    ...options,
    storeClient: pool,
    storeType: "pool",
    tableName: "rateLimits",
    tableCreated: true,
    // A refused flood costs the database nothing, and one that can't be written still serves reads.
    inMemoryBlockOnConsumed: count + 1,
    insuranceLimiter: inMemory,
  });
}

function limiterFor(services: Services, allowance: Allowance): RateLimiterAbstract {
  const limiters = limitersOf(services);
  if (!limiters.has(allowance.name)) limiters.set(allowance.name, newLimiter(services, allowance));
  return limiters.get(allowance.name)!;
}

/** Spends one of `key`'s allowance. False when none is left. */
export async function spendAllowance(
  services: Services,
  allowance: Allowance,
  key: string,
): Promise<boolean> {
  try {
    // Keys hold emails and addresses, which must not outlast a deletion in the database.
    await limiterFor(services, allowance).consume(hash("sha256", key, "base64url"));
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

/** A subscriber holds a whole IPv6 /64, and some proxies add the port. */
function subscriberAt(address: string): string | undefined {
  const host = address.trim().replace(/^\[(.+)\](:\d+)?$|^([\d.]+):\d+$/, "$1$3");
  if (!ipaddr.isValid(host)) return undefined;
  return ipaddr.process(host).toByteArray().slice(0, 8).join(".");
}

/** From the socket's address, or the one that the outermost trusted proxy saw. A client can forge neither. */
export function clientAddress(c: Context, { settings }: Services): string {
  const socket = (c.env as HttpBindings | undefined)?.incoming.socket.remoteAddress ?? "";
  const forwarded =
    settings.TRUSTED_PROXIES > 0 &&
    c.req.header("x-forwarded-for")?.split(",").at(-settings.TRUSTED_PROXIES);
  return subscriberAt(forwarded || socket) ?? "unknown";
}
