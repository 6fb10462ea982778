import { MAX_FILE_BYTES, TOO_LARGE } from "@/imports/reading/sheet";
import type { Services } from "@/services";
import { asProblem, Problem } from "@/utils/problem";
import { receiveFile } from "./inbox";

const TIMEOUT_MS = 5 * 60_000;

/** Fetches a feed's file into the inbox, and resolves to its path. */
export async function downloadFeed(
  services: Services,
  address: string,
  fileId: string,
  stopping: AbortSignal,
  timeoutMs = TIMEOUT_MS,
): Promise<string> {
  // fetch refuses an address with a password in it.
  const url = new URL(address);
  const login = Buffer.from(unescape(`${url.username}:${url.password}`), "latin1").toString(
    "base64",
  );
  const headers: Record<string, string> = url.username ? { authorization: `Basic ${login}` } : {};
  url.username = url.password = "";

  const timeout = AbortSignal.timeout(timeoutMs);
  const done = new AbortController();
  try {
    const response = await fetch(url, {
      headers,
      signal: AbortSignal.any([timeout, stopping, done.signal]),
    });
    if (!response.ok || !response.body)
      throw new Problem("unavailable", `The feed answered with status ${response.status}.`);
    if (Number(response.headers.get("content-length")) > MAX_FILE_BYTES)
      throw new Problem("too_large", TOO_LARGE);
    return await receiveFile(services, fileId, response.body);
  } catch (error) {
    if (error instanceof Problem || asProblem(error)?.code === "storage_full") throw error;
    throw new Problem(
      "unavailable",
      timeout.aborted
        ? "The feed took too long to answer."
        : "The feed couldn't be reached, or its answer was cut off.",
    );
  } finally {
    done.abort();
  }
}
