import { join } from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import {
  homeEndpoint,
  tipsEndpoint,
  tipsIndexEndpoint,
  videoEndpoint,
  videosEndpoint,
} from "@wrs/schemas/content";
import { homeOf } from "@/controllers/content/home.controller";
import { retailersWithTips, tipsOf } from "@/controllers/content/tips.controller";
import { findVideo, newestVideos } from "@/controllers/content/videos.controller";
import { SAMPLE_CLIP_PATH } from "@/samples/sample-content";
import { ASSETS_DIR } from "@/utils/paths";
import type { Router } from "./router";

const VIDEOS_PER_PAGE = 30;

export function contentRoutes({ app, on, services }: Router): void {
  const { db } = services;
  on(homeEndpoint, ({ query }) => homeOf(services, query.province));
  on(tipsIndexEndpoint, async () => ({ retailers: await retailersWithTips(db) }));
  on(tipsEndpoint, ({ params }) => tipsOf(db, params.id));
  on(videosEndpoint, ({ query }) => newestVideos(db, VIDEOS_PER_PAGE, query.cursor));
  on(videoEndpoint, ({ params }) => findVideo(db, params.id));
  app.get(SAMPLE_CLIP_PATH, serveStatic({ path: join(ASSETS_DIR, SAMPLE_CLIP_PATH) }));
}
