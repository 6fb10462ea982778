import { createHmac, randomUUID, timingSafeEqual } from "node:crypto";
import { countOf } from "@wrs/rules/text";
import { API_PREFIX } from "@wrs/schemas/endpoint";
import type { Services } from "@/services";
import { foundOr404, Problem } from "@/utils/problem";
import { decodePhoto } from "@/vision/open-photo";

const STORED_EDGE = 1600;
const HOUR_SECONDS = 3600;
const LINK_SECONDS = { private: HOUR_SECONDS, label: 30 * 24 * HOUR_SECONDS };

export const PHOTO_QUOTA = { inAll: 5000, inADay: 500 };

async function checkQuota({ db, now }: Services, userId: string): Promise<void> {
  const dayAgo = new Date(now().getTime() - 24 * HOUR_SECONDS * 1000).toISOString();
  const { inAll, inADay } = await db
    .selectFrom("photos")
    .select(({ fn }) => [
      fn.countAll<number>().as("inAll"),
      fn.countAll<number>().filterWhere("createdAt", ">", dayAgo).as("inADay"),
    ])
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow();
  if (inAll >= PHOTO_QUOTA.inAll)
    throw new Problem(
      "conflict",
      `An account can hold ${countOf(PHOTO_QUOTA.inAll, "photo")}. Remove some first.`,
    );
  if (inADay >= PHOTO_QUOTA.inADay)
    throw new Problem(
      "conflict",
      `An account can add ${PHOTO_QUOTA.inADay} photos a day. Try again tomorrow.`,
    );
}

/** Stores an upright JPEG with no tags and returns its key. A null user makes it the catalogue's. */
export async function keepPhoto(
  services: Services,
  upload: Uint8Array,
  userId: string | null,
): Promise<string> {
  if (userId) await checkQuota(services, userId);
  const jpeg = await decodePhoto(upload, (photo) =>
    photo
      .resize(STORED_EDGE, STORED_EDGE, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 85 })
      .toBuffer(),
  );
  const key = randomUUID();
  // The row comes first, so that no file can outlive its owner unrecorded.
  await services.db
    .insertInto("photos")
    .values({ key, userId, createdAt: services.now().toISOString() })
    .execute();
  await services.photos.put(key, jpeg);
  return key;
}

export async function discardPhotos({ db, photos }: Services, keys: string[]): Promise<void> {
  for (const key of keys) {
    await photos.remove(key);
    await db.deleteFrom("photos").where("key", "=", key).execute();
  }
}

function signatureOf(secret: string, key: string, expires: number): string {
  return createHmac("sha256", secret).update(`photo:${key}:${expires}`).digest("base64url");
}

/** A path that lasts one to two periods, and stays the same within one so that clients can cache it. */
export function signedPhotoPath(
  { secret, now, settings }: Services,
  key: string,
  use: keyof typeof LINK_SECONDS,
): string {
  const period = LINK_SECONDS[use];
  const expires = (Math.floor(now().getTime() / 1000 / period) + 2) * period;
  return `${settings.PUBLIC_URL ?? ""}${API_PREFIX}/photos/${key}?expires=${expires}&signature=${signatureOf(secret, key, expires)}`;
}

export async function readSignedPhoto(
  services: Services,
  key: string,
  expires: number,
  signature: string,
): Promise<Buffer<ArrayBuffer>> {
  const expected = Buffer.from(signatureOf(services.secret, key, expires));
  const given = Buffer.from(signature);
  const valid = given.length === expected.length && timingSafeEqual(given, expected);
  const current = expires * 1000 > services.now().getTime();
  return foundOr404(valid && current ? await services.photos.get(key) : null, "photo");
}
