import pino, { type DestinationStream, type Logger } from "pino";
import type { Settings } from "@/settings";

let stderr: DestinationStream | undefined;

/**
 * Writes in batches, since a write for each line would slow every request. On a full disk or
 * an unread pipe, lines wait for the next flush, and those past `maxLength` are dropped.
 */
function openStderr(): DestinationStream {
  const lines = pino.destination({
    dest: process.stderr.fd,
    // Otherwise pino flushes at exit, and on a full disk tries for ever.
    sync: true,
    minLength: 4096,
    maxLength: 2 ** 20,
    periodicFlush: 100,
    retryEAGAIN: () => false,
  });
  process.once("exit", () => lines.flush());
  return lines.on("error", () => {});
}

export function openLog({ LOG_LEVEL }: Settings): Logger {
  return pino({ level: LOG_LEVEL }, (stderr ??= openStderr()));
}
