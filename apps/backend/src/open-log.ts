import pino, { type Logger } from "pino";
import type { Settings } from "@/settings";

/** JSON lines on stderr, written in batches, since a write for each would slow every request. */
export function openLog({ LOG_LEVEL }: Settings): Logger {
  const lines = pino.destination({
    dest: process.stderr.fd,
    sync: false,
    minLength: 4096,
    maxLength: 2 ** 20,
    periodicFlush: 100,
  });
  // On a full disk, lines wait for the next flush, and those past maxLength are dropped.
  lines.on("error", () => {});
  return pino({ level: LOG_LEVEL }, lines);
}
