import { createWriteStream } from "node:fs";
import { mkdir, readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import type { Services } from "@/services";
import { Problem } from "@/utils/problem";
import { MAX_FILE_BYTES, TOO_LARGE } from "./reading/sheet";

const KEPT_MS = 24 * 3_600_000;

/** Uploaded and fetched files wait in the data folder, where any server can read them. */
export function inboxPath({ settings }: Services, fileId = ""): string {
  return join(settings.DATA_DIR, "imports", fileId);
}

export async function receiveFile(
  services: Services,
  fileId: string,
  bytes: AsyncIterable<Uint8Array>,
): Promise<string> {
  await mkdir(inboxPath(services), { recursive: true });
  async function* capped(): AsyncIterable<Uint8Array> {
    let size = 0;
    for await (const chunk of bytes) {
      size += chunk.length;
      if (size > MAX_FILE_BYTES) throw new Problem("too_large", TOO_LARGE);
      yield chunk;
    }
  }
  await pipeline(capped(), createWriteStream(inboxPath(services, fileId)));
  return inboxPath(services, fileId);
}

export async function sweepInbox(services: Services): Promise<void> {
  for (const name of await readdir(inboxPath(services)).catch(() => [])) {
    const path = inboxPath(services, name);
    const facts = await stat(path).catch(() => undefined);
    if (facts && services.now().getTime() - facts.mtimeMs > KEPT_MS)
      await rm(path, { force: true });
  }
}
