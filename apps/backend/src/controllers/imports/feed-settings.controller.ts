import type { Feed, FeedFields, FeedKey } from "@wrs/schemas/feeds";
import { maskedAddress, unmaskedAddress } from "@/imports/feed-address";
import { importRetailer } from "@/imports/retailer";
import { toFlag } from "@/schema/columns";
import type { Services } from "@/services";
import { Problem } from "@/utils/problem";
import { importRunsWhere } from "./import-log.controller";

export async function listFeeds(services: Services): Promise<Feed[]> {
  const feeds = await services.db
    .selectFrom("feeds")
    .innerJoin("retailers", "id", "retailerId")
    .select(["slug as retailer", "name as retailerName", "kind", "url", "everyMinutes", "complete"])
    .select(["feeds.version", "nextFetchAt", "lastRunId"])
    .orderBy("name")
    .orderBy("kind")
    .execute();
  const runs = await importRunsWhere(
    services,
    (eb) =>
      eb("uuid", "in", eb.selectFrom("feeds").select("lastRunId").$castTo<{ lastRunId: string }>()),
    feeds.length,
  );
  return feeds.map(({ lastRunId, complete, ...feed }) => ({
    ...feed,
    url: maskedAddress(feed.url),
    complete: complete === 1,
    lastRun: runs.find(({ id }) => id === lastRunId) ?? null,
  }));
}

export async function saveFeed(
  services: Services,
  { retailer, kind }: FeedKey,
  { version, ...fields }: FeedFields & { version?: number },
): Promise<void> {
  const { db, now } = services;
  const retailerId = (await importRetailer(services, retailer)).id;
  const stored = await db
    .selectFrom("feeds")
    .select("url")
    .where((eb) => eb.and({ retailerId, kind }))
    .executeTakeFirst();
  const values = {
    ...fields,
    url: unmaskedAddress(fields.url, stored?.url),
    complete: toFlag(fields.complete),
    failures: 0,
    nextFetchAt: now().toISOString(),
  };
  const saved = await db
    .insertInto("feeds")
    .values({ retailerId, kind, ...values })
    .onConflict((conflict) =>
      conflict
        .columns(["retailerId", "kind"])
        .doUpdateSet((eb) => ({ ...values, version: eb("feeds.version", "+", 1) }))
        .where("feeds.version", "=", version ?? 0),
    )
    .returning("kind")
    .executeTakeFirst();
  if (!saved)
    throw new Problem("conflict", "Someone else has added or changed this feed. Reload to see it.");
}

export async function removeFeed(services: Services, { retailer, kind }: FeedKey): Promise<void> {
  const { id } = await importRetailer(services, retailer);
  await services.db
    .deleteFrom("feeds")
    .where("retailerId", "=", id)
    .where("kind", "=", kind)
    .execute();
}
