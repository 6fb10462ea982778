import { finished, Readable } from "node:stream";
import type { HttpBindings } from "@hono/node-server";
import type { Context } from "hono";
import { Problem } from "@/utils/problem";

const MAX_UNFINISHED_BYTES = 48 * 2 ** 20;

interface Arrival {
  bytes: number;
  since: number;
  cutOff: (problem: Problem) => void;
}

// Memory belongs to the process, so these do too.
const unfinished = new Set<Arrival>();
let unfinishedBytes = 0;

/** Only bytes that have come count, and those held longest go first, so a stalled upload harms itself alone. */
function makeRoom(): void {
  const now = performance.now();
  const burden = ({ bytes, since }: Arrival): number => bytes * (now - since);
  while (unfinishedBytes > MAX_UNFINISHED_BYTES)
    [...unfinished]
      .reduce((a, b) => (burden(a) > burden(b) ? a : b))
      .cutOff(new Problem("rate_limited", "We're taking too many uploads. Try again in a moment."));
}

function tooLarge(maxBytes: number): Problem {
  const size =
    maxBytes < 2 ** 20
      ? `${Math.floor(maxBytes / 2 ** 10)} KB`
      : `${Math.floor(maxBytes / 2 ** 20)} MB`;
  return new Problem("too_large", `That is over the limit of ${size}. Send something smaller.`);
}

export function receiveBody(c: Context, maxBytes: number): Promise<Buffer<ArrayBuffer>> {
  if (Number(c.req.header("content-length")) > maxBytes) return Promise.reject(tooLarge(maxBytes));
  // Node's own stream spares building a whole Request.
  const stream =
    (c.env as HttpBindings | undefined)?.incoming ?? Readable.from(c.req.raw.body ?? []);
  // Only an editor may send so much, and it would push every other upload out.
  const counted = maxBytes <= MAX_UNFINISHED_BYTES;

  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    const arrival = { bytes: 0, since: performance.now(), cutOff: end };
    function take(chunk: Uint8Array): void {
      chunks.push(chunk);
      arrival.bytes += chunk.length;
      if (counted) unfinishedBytes += chunk.length;
      if (arrival.bytes > maxBytes) end(tooLarge(maxBytes));
      makeRoom();
    }
    function end(problem?: Problem): void {
      stream.off("data", take);
      if (unfinished.delete(arrival)) unfinishedBytes -= arrival.bytes;
      const whole = chunks.splice(0);
      if (problem) reject(problem);
      else resolve(Buffer.concat(whole));
    }
    if (counted) unfinished.add(arrival);
    finished(stream.on("data", take), (error) =>
      end(error ? new Problem("bad_request", "The upload was cut off. Send it again.") : undefined),
    );
  });
}
