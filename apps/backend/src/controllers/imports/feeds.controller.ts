import { rm } from "node:fs/promises";
import type { Feed, FeedFields, FeedKey } from "@wrs/schemas/feeds";
import { v7 } from "uuid";
import { startInBackground } from "@/controllers/threads/task-threads";
import { downloadFeed } from "@/imports/feed-source";
import { inboxPath } from "@/imports/inbox";
import { importRetailer } from "@/imports/retailer";
import { toFlag } from "@/schema/columns";
import type { Services } from "@/services";
import { localDay } from "@/utils/local-time";
import { foundOr404, Problem } from "@/utils/problem";
import { importRunsWhere } from "./import-log.controller";

/** Stock needs its stores, and takes effect with its listings. */
const FETCH_ORDER: FeedKey["kind"][] = ["stores", "prices", "stock"];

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
  const values = { ...fields, complete: toFlag(fields.complete), nextFetchAt: now().toISOString() };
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

export async function startFeed(
  services: Services,
  { retailer: slug, kind }: FeedKey,
): Promise<{ runId: string; finished: Promise<unknown> }> {
  const { db, now } = services;
  const retailer = await importRetailer(services, slug);
  const found = await db
    .selectFrom("feeds")
    .selectAll()
    .where("retailerId", "=", retailer.id)
    .where("kind", "=", kind)
    .executeTakeFirst();
  const { url, everyMinutes, complete } = foundOr404(found, "feed");
  const runId = v7();
  const nextFetchAt = new Date(now().getTime() + everyMinutes * 60_000).toISOString();
  await db
    .updateTable("feeds")
    .set({ nextFetchAt, lastRunId: runId })
    .where("retailerId", "=", retailer.id)
    .where("kind", "=", kind)
    .execute();

  // The rest of an address may hold a key, so only its host is logged.
  const request = {
    runId,
    kind,
    origin: "feed" as const,
    fileName: new URL(url).host,
    retailer,
    asOf: localDay(now(), retailer.timeZone),
    complete: complete === 1,
  };
  const { finished } = await startInBackground(services, request, (stopping) =>
    downloadFeed(services, url, runId, stopping),
  );
  return {
    runId,
    finished: finished.then(() => rm(inboxPath(services, runId), { force: true })).catch(() => {}),
  };
}

export async function fetchDueFeeds(services: Services): Promise<void> {
  const now = services.now().toISOString();
  const due = (await listFeeds(services)).filter(({ nextFetchAt }) => nextFetchAt <= now);
  for (const kind of FETCH_ORDER) {
    for (const feed of due)
      if (feed.kind === kind) await (await startFeed(services, feed)).finished;
  }
}
