import { z } from "zod";
import { cellarEntrySchema } from "./cellar";
import { defineEndpoint } from "./endpoint";
import { instantSchema, queryInt } from "./fields";
import { listItemSchema, shoppingListSchema } from "./shopping-list";
import { MAX_REVISION } from "./synced";

const changesSchema = z.object({
  entries: z.array(cellarEntrySchema),
  lists: z.array(shoppingListSchema),
  items: z.array(listItemSchema),
  revision: z.int().describe("The next request's `since`"),
  more: z.boolean(),
  fromStart: z
    .boolean()
    .describe(
      "This answer starts from nothing. With a `since` above 0, the server has lost changes that you hold",
    ),
  readAt: instantSchema,
});
export type Changes = z.infer<typeof changesSchema>;

export const changesEndpoint = defineEndpoint({
  method: "get",
  path: "/me/changes",
  summary: "The cellar entries, lists and list items that changed after a revision, in pages",
  query: z.object({ since: queryInt(0, MAX_REVISION).default(0) }),
  response: changesSchema,
});
