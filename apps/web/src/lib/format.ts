import type { Named } from "@wrs/schemas/admin/collection";

export function inFull({ title, detail }: Named): string {
  return dotted(title, detail);
}

export function formatInstant(instant: string): string {
  return new Date(instant).toLocaleString("en-CA", { dateStyle: "medium", timeStyle: "short" });
}

/** The parts that have a value, on one line. */
export function dotted(...parts: unknown[]): string {
  return parts.filter(Boolean).join(" · ");
}
