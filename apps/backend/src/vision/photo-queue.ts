import { perServices, type Services } from "@/services";
import { Problem } from "@/utils/problem";
import { MAX_PHOTO_BYTES } from "./open-photo";

const AT_ONCE = 3;
const MAX_WAITING_PHOTOS = 48;
const MAX_WAITING_BYTES = 3 * MAX_PHOTO_BYTES;

interface Waiting {
  bytes: number;
  start: () => void;
  refuse: (problem: Problem) => void;
}

interface PhotoQueue {
  working: number;
  /** Each visitor's photos, with the visitor whose turn is next first. */
  lines: Map<string, Waiting[]>;
}

const queueOf = perServices((): PhotoQueue => ({ working: 0, lines: new Map() }));

/** 1 is as much as the whole queue holds. */
function shareOf(photos: Waiting[]): number {
  const bytes = photos.reduce((sum, photo) => sum + photo.bytes, 0);
  return Math.max(photos.length / MAX_WAITING_PHOTOS, bytes / MAX_WAITING_BYTES);
}

/** Whoever holds most of a full queue gives up their newest photo. */
function makeRoom({ lines }: PhotoQueue): void {
  while (shareOf([...lines.values()].flat()) > 1) {
    const [visitor, line] = [...lines].reduce((a, b) => (shareOf(a[1]) > shareOf(b[1]) ? a : b));
    line
      .pop()!
      .refuse(new Problem("rate_limited", "We're reading too many photos. Try again in a moment."));
    if (line.length === 0) lines.delete(visitor);
  }
}

function startNext(queue: PhotoQueue): void {
  const [next] = queue.lines;
  if (!next || queue.working >= AT_ONCE) return;
  const [visitor, [photo, ...rest]] = next;
  queue.lines.delete(visitor);
  if (rest.length > 0) queue.lines.set(visitor, rest);
  queue.working++;
  photo!.start();
}

/** Runs `work` in its turn. Every uploaded photo passes here, and visitors take turns. */
export async function queuePhoto<T>(
  services: Services,
  visitor: string,
  photo: File | undefined,
  work: () => Promise<T>,
): Promise<T> {
  if (!photo) return work();
  const queue = queueOf(services);
  await new Promise<void>((start, refuse) => {
    const line = queue.lines.get(visitor) ?? [];
    queue.lines.set(visitor, [...line, { bytes: photo.size, start, refuse }]);
    startNext(queue);
    makeRoom(queue);
  });
  try {
    return await work();
  } finally {
    queue.working--;
    startNext(queue);
  }
}
