import { DONE } from "@wrs/schemas/endpoint";
import {
  feedsEndpoint,
  fetchFeedEndpoint,
  removeFeedEndpoint,
  saveFeedEndpoint,
} from "@wrs/schemas/feeds";
import { startFeed } from "@/controllers/imports/feeds.controller";
import { listFeeds, removeFeed, saveFeed } from "@/controllers/imports/feed-settings.controller";
import { importRunById } from "@/controllers/imports/import-log.controller";
import type { Router } from "./router";

export function feedRoutes({ on, services }: Router): void {
  on(feedsEndpoint, async () => ({ items: await listFeeds(services) }));
  on(saveFeedEndpoint, ({ params, body }) => saveFeed(services, params, body).then(() => DONE));
  on(removeFeedEndpoint, ({ params }) => removeFeed(services, params).then(() => DONE));
  on(fetchFeedEndpoint, async ({ params, query }) =>
    importRunById(services, (await startFeed(services, params, query)).runId),
  );
}
