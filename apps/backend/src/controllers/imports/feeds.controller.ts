import { rename, rm } from "node:fs/promises";
import { setTimeout as pause } from "node:timers/promises";
import type { FeedKey } from "@wrs/schemas/feeds";
import type { Selectable, Updateable } from "kysely";
import { v7 } from "uuid";
import { startInBackground } from "@/controllers/threads/task-threads";
import { downloadFeed } from "@/imports/feed-source";
import { inboxPath } from "@/imports/inbox";
import { importRetailer } from "@/imports/retailer";
import type { Tables } from "@/schema/tables";
import type { Services } from "@/services";
import { foundOr404, Problem } from "@/utils/problem";
import { listFeeds } from "./feed-settings.controller";
import { importRunById } from "./import-log.controller";

const RETRY_MINUTES = { first: 2, longest: 6 * 60 };
/** Stock needs its stores, but does not wait long for them. */
const STORES_WAIT_MS = 30_000;

type StoredFeed = Selectable<Tables["feeds"]>;

interface Fetching {
  runId: string;
  /** Never rejects: the result is in the log. */
  finished: Promise<unknown>;
}

function retryMinutes({ failures, everyMinutes }: StoredFeed): number {
  return Math.min(RETRY_MINUTES.first * 2 ** failures, RETRY_MINUTES.longest, everyMinutes);
}

interface FetchOptions {
  /** Takes the file of this run, which was held for delisting too much, in place of a new one. */
  heldRunId?: string;
  /** What should end before the file is imported. */
  waitFor?: Promise<unknown>;
}

export async function startFeed(
  services: Services,
  { retailer: slug, kind }: FeedKey,
  { heldRunId, waitFor }: FetchOptions = {},
): Promise<Fetching> {
  const { db, now } = services;
  const retailer = await importRetailer(services, slug);
  const key = { retailerId: retailer.id, kind };
  const found = db
    .selectFrom("feeds")
    .selectAll()
    .where((eb) => eb.and(key));
  const feed = foundOr404(await found.executeTakeFirst(), "feed");
  const runId = v7();
  const path = inboxPath(services, runId);
  if (heldRunId) await claimHeldFile(services, feed, heldRunId, path);
  else if (feed.lastRunId) await rm(inboxPath(services, feed.lastRunId), { force: true });

  const startedAt = now().getTime();
  const after = (minutes: number): string => new Date(startedAt + minutes * 60_000).toISOString();
  // A feed that an editor has changed meanwhile is due at once.
  const update = (values: Updateable<Tables["feeds"]>): Promise<unknown> =>
    db
      .updateTable("feeds")
      .set(values)
      .where((eb) => eb.and({ ...key, version: feed.version }))
      .execute();
  // It counts as failed until it succeeds, so that a server that dies leaves it due soon.
  await update({
    lastRunId: runId,
    failures: feed.failures + 1,
    nextFetchAt: after(retryMinutes(feed)),
  });

  const request = {
    runId,
    kind,
    origin: "feed" as const,
    // The rest of an address may hold a key, so only its host is logged.
    fileName: new URL(feed.url).host,
    retailer,
    complete: feed.complete === 1,
    confirmDelisting: Boolean(heldRunId),
  };
  const { finished } = await startInBackground(services, request, async (stopping) => {
    if (!heldRunId) await downloadFeed(services, feed.url, runId, stopping);
    if (waitFor) await Promise.race([waitFor, pause(STORES_WAIT_MS, undefined, { ref: false })]);
    return path;
  });
  async function settle(): Promise<void> {
    const { state, needsConfirmation } = await importRunById(services, runId);
    if (state === "done") await update({ failures: 0, nextFetchAt: after(feed.everyMinutes) });
    if (!needsConfirmation) await rm(path, { force: true });
  }
  return { runId, finished: finished.then(settle).catch(() => {}) };
}

async function claimHeldFile(
  services: Services,
  feed: StoredFeed,
  heldRunId: string,
  path: string,
): Promise<void> {
  const outdated = new Problem(
    "conflict",
    "That file is no longer held. See the feed's last fetch, or fetch it now.",
  );
  if (feed.lastRunId !== heldRunId || !(await importRunById(services, heldRunId)).needsConfirmation)
    throw outdated;
  await rename(inboxPath(services, heldRunId), path).catch(() => {
    throw outdated;
  });
}

/** Starts every feed that is due and not under way. None waits for another's server. */
export async function startDueFeeds(services: Services): Promise<Fetching[]> {
  const now = services.now().toISOString();
  const due = (await listFeeds(services)).filter(
    ({ nextFetchAt, lastRun }) =>
      nextFetchAt <= now && lastRun?.state !== "reading" && lastRun?.state !== "saving",
  );
  const started: Fetching[] = [];
  const stores = new Map<string, Promise<unknown>>();
  for (const feed of due.filter(({ kind }) => kind === "stores")) {
    started.push(await startFeed(services, feed));
    stores.set(feed.retailer, started.at(-1)!.finished);
  }
  for (const feed of due.filter(({ kind }) => kind !== "stores"))
    started.push(
      await startFeed(services, feed, {
        waitFor: feed.kind === "stock" ? stores.get(feed.retailer) : undefined,
      }),
    );
  return started;
}

/** The job ends before its fetches do, or one that hangs would hold up the next round. */
export async function fetchDueFeeds(services: Services): Promise<void> {
  await startDueFeeds(services);
}
