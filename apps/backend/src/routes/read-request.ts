import type { Context } from "hono";
import { Problem } from "@/utils/problem";

/** Neither engine can store a NUL in text. */
function refuseNul<T>(value: T): T {
  if (typeof value === "string" && value.includes("\0"))
    throw new Problem("invalid", "Text can't hold a NUL character.");
  return value;
}

export function plainValues<T>(values: Record<string, T>): Record<string, T> {
  for (const name in values) refuseNul(values[name]);
  return values;
}

export async function readJson(c: Context): Promise<unknown> {
  const text = await c.req.text();
  try {
    return JSON.parse(text, (_, value: unknown) => refuseNul(value));
  } catch (error) {
    throw error instanceof Problem
      ? error
      : new Problem("bad_request", "The request's body isn't valid JSON.");
  }
}

export async function readForm(c: Context): Promise<unknown> {
  const fields = await c.req.parseBody().catch(() => {
    throw new Problem(
      "bad_request",
      "The upload was cut off or isn't a multipart form. Send it again.",
    );
  });
  return plainValues(fields);
}
