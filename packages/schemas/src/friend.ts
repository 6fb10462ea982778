import { z } from "zod";
import { defineEndpoint, doneSchema } from "./endpoint";
import { byIdSchema, instantSchema, uuidSchema } from "./fields";
import { provinceQuerySchema } from "./province";
import { wineSummarySchema } from "./wine";

export const MAX_FOLLOWS = 500;

const personSchema = z.object({ id: uuidSchema, handle: z.string(), following: z.boolean() });
export type Person = z.infer<typeof personSchema>;

const additionSchema = z.object({
  id: uuidSchema,
  handle: z.string(),
  addedAt: instantSchema,
  wine: wineSummarySchema,
});
export type FriendAddition = z.infer<typeof additionSchema>;

export const peopleEndpoint = defineEndpoint({
  method: "get",
  path: "/me/people",
  summary: "Users whose handle starts with some text; with none, those whom the user follows",
  query: z.object({ handle: z.string().max(100).optional() }),
  response: z.object({ items: z.array(personSchema) }),
});

export const setFollowingEndpoint = defineEndpoint({
  method: "put",
  path: "/me/follows/{id}",
  summary: "Follows or unfollows a user",
  params: byIdSchema,
  body: z.object({ following: z.boolean() }),
  response: doneSchema,
});

export const friendFeedEndpoint = defineEndpoint({
  method: "get",
  path: "/me/feed",
  summary: "Friends' shareable cellar additions, newest first",
  query: provinceQuerySchema.extend({
    cursor: z
      .string()
      .regex(
        /^[\dT:.Z-]{24}_[\w-]{36}$/,
        "That page marker isn't one of ours. Start from the first page.",
      )
      .optional(),
  }),
  response: z.object({ items: z.array(additionSchema), nextCursor: z.string().nullable() }),
});

export const friendsWithWineEndpoint = defineEndpoint({
  method: "get",
  path: "/me/friends-with/{id}",
  summary: "Friends who have shared any year of a wine that they still hold",
  params: byIdSchema,
  response: z.object({
    items: z.array(
      z.object({ handle: z.string(), vintage: z.int().nullable(), nonVintage: z.boolean() }),
    ),
  }),
});
