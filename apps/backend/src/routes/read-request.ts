import type { Context } from "hono";
import { Problem } from "@/utils/problem";
import { receiveBody } from "./receive-body";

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

export async function readJson(c: Context, maxBytes: number): Promise<unknown> {
  const text = new TextDecoder().decode(await receiveBody(c, maxBytes));
  try {
    return JSON.parse(text, (_, value: unknown) => refuseNul(value));
  } catch (error) {
    throw error instanceof Problem
      ? error
      : new Problem("bad_request", "The request's body isn't valid JSON.");
  }
}

export async function readForm(c: Context, maxBytes: number): Promise<object> {
  const body = await receiveBody(c, maxBytes);
  const type = c.req.header("content-type") ?? "";
  if (!/^(multipart\/form-data|application\/x-www-form-urlencoded)/i.test(type)) return {};
  const fields = await new Response(body, { headers: { "content-type": type } })
    .formData()
    .catch(() => {
      throw new Problem(
        "bad_request",
        "The upload was cut off or isn't a multipart form. Send it again.",
      );
    });
  return plainValues(Object.fromEntries(fields));
}
