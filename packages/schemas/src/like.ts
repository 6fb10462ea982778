import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { byIdSchema } from "./fields";
import { provinceQuerySchema } from "./province";
import { wineSummarySchema } from "./wine";

export const MAX_LIKES = 500;

const likedSchema = z.object({ liked: z.boolean() });

export const likesEndpoint = defineEndpoint({
  method: "get",
  path: "/me/likes",
  summary: "Liked wines with today's prices, newest first",
  query: provinceQuerySchema,
  response: z.object({ items: z.array(wineSummarySchema) }),
});

export const likedEndpoint = defineEndpoint({
  method: "get",
  path: "/me/likes/{id}",
  summary: "Whether the user likes a wine",
  params: byIdSchema,
  response: likedSchema,
});

export const setLikedEndpoint = defineEndpoint({
  method: "put",
  path: "/me/likes/{id}",
  summary: "Likes a wine, which sets up its alerts, or stops liking it",
  params: byIdSchema,
  body: likedSchema,
  response: likedSchema,
});
