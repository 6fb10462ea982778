import { setTimeout as pause } from "node:timers/promises";
import type { MiddlewareHandler } from "hono";
import pLimit from "p-limit";
import { Problem } from "@/utils/problem";
import { MAX_PHOTO_BYTES } from "@/vision/open-photo";

const MAX_WAITING_PHOTOS = 16;
const MAX_HELD_BYTES = 4 * MAX_PHOTO_BYTES;
/** After this an upload stops counting as arriving, so that stalled ones lock nobody out. */
const ARRIVAL_MS = 5000;

export interface PhotoQueue {
  /** Refuses a flood before its uploads are read. */
  admit: MiddlewareHandler;
  run: <T>(photo: File, work: (bytes: Uint8Array) => Promise<T>) => Promise<T>;
}

function refuse(): never {
  throw new Problem("rate_limited", "We're reading too many photos. Try again in a moment.");
}

/** Bounds the photos that one route holds in memory, and works on `atOnce` of them at a time. */
export function createPhotoQueue(atOnce: number): PhotoQueue {
  let [waiting, waitingBytes, arrivingBytes] = [0, 0, 0];
  const limit = pLimit(atOnce);
  const isFull = (): boolean => waiting >= MAX_WAITING_PHOTOS || waitingBytes >= MAX_HELD_BYTES;
  return {
    async admit(c, next) {
      if (isFull() || arrivingBytes >= MAX_HELD_BYTES) refuse();
      const size = Math.min(Number(c.req.header("content-length")) || 0, MAX_PHOTO_BYTES);
      arrivingBytes += size;
      const answered = next();
      await Promise.race([answered, pause(ARRIVAL_MS, undefined, { ref: false })]).finally(
        () => (arrivingBytes -= size),
      );
      await answered;
    },
    async run(photo, work) {
      if (isFull()) refuse();
      waiting++;
      waitingBytes += photo.size;
      try {
        return await limit(async () => work(new Uint8Array(await photo.arrayBuffer())));
      } finally {
        waiting--;
        waitingBytes -= photo.size;
      }
    },
  };
}
