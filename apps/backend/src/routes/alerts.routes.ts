import { alertsEndpoint, pushTokenEndpoint, readAlertEndpoint } from "@wrs/schemas/alert";
import { DONE } from "@wrs/schemas/endpoint";
import { likedEndpoint, likesEndpoint, setLikedEndpoint } from "@wrs/schemas/like";
import { alertInbox, markAlertRead, setPushToken } from "@/controllers/social/alerts.controller";
import { isLiked, likedWineIds, setLiked } from "@/controllers/social/likes.controller";
import { wineSummaries } from "@/controllers/wines/wines.controller";
import type { Router } from "./router";

export function alertRoutes({ on, services }: Router): void {
  const { db } = services;
  on(likesEndpoint, async ({ user, query }) => ({
    items: await wineSummaries(services, await likedWineIds(db, user.id), query.province),
  }));
  on(likedEndpoint, async ({ user, params }) => ({ liked: await isLiked(db, user.id, params.id) }));
  on(setLikedEndpoint, ({ user, params, body }) =>
    setLiked(services, user, params.id, body.liked).then(() => body),
  );
  on(
    alertsEndpoint,
    ({ user, query }) => alertInbox(services, user, query.province, query.cursor),
    { rate: { name: "inbox", count: 60, seconds: 60 } },
  );
  on(readAlertEndpoint, ({ user, params }) =>
    markAlertRead(db, user.id, params.id).then(() => DONE),
  );
  on(pushTokenEndpoint, ({ user, body }) => setPushToken(db, user, body.token).then(() => DONE));
}
