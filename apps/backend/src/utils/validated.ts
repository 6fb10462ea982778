import type { z } from "zod";
import { Problem } from "./problem";

export function validated<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues.slice(0, 50))
    fields[path.join(".")] ??= message;
  throw new Problem("invalid", Object.values(fields)[0] ?? "That request isn't valid.", fields);
}
