import { DONE } from "@wrs/schemas/endpoint";
import {
  friendFeedEndpoint,
  friendsWithWineEndpoint,
  peopleEndpoint,
  setFollowingEndpoint,
} from "@wrs/schemas/friend";
import {
  findPeople,
  friendFeed,
  friendsWithWine,
  setFollowing,
} from "@/controllers/social/friends.controller";
import type { Router } from "./router";

export function friendRoutes({ on, services }: Router): void {
  const { db } = services;
  on(
    peopleEndpoint,
    async ({ user, query }) => ({ items: await findPeople(db, user.id, query.handle) }),
    { rate: { name: "people", count: 120, seconds: 60 } },
  );
  on(setFollowingEndpoint, ({ user, params, body }) =>
    setFollowing(db, user.id, params.id, body.following).then(() => DONE),
  );
  on(friendFeedEndpoint, ({ user, query }) =>
    friendFeed(services, user.id, query.province, query.cursor),
  );
  on(friendsWithWineEndpoint, async ({ user, params }) => ({
    items: await friendsWithWine(db, user.id, params.id),
  }));
}
