import { z } from "zod";
import { defineEndpoint, doneSchema } from "./endpoint";
import { instantSchema, uuidSchema } from "./fields";
import { retailerKindSchema } from "./import-mapping";
import { importRunSchema, retailerKeySchema } from "./imports";

const EVERY = "Choose from 15 minutes to 31 days.";

export const feedFieldsSchema = z.object({
  url: z.url({ protocol: /^https?$/, error: "Enter an http or https address." }).max(2000),
  everyMinutes: z.int(EVERY).min(15, EVERY).max(44_640, EVERY),
  complete: z.boolean().describe("What the file leaves out is no longer sold"),
});
export type FeedFields = z.infer<typeof feedFieldsSchema>;

const feedKeySchema = z.object({ retailer: retailerKeySchema, kind: retailerKindSchema });
export type FeedKey = z.infer<typeof feedKeySchema>;

const feedSchema = feedFieldsSchema
  .extend({
    ...feedKeySchema.shape,
    retailerName: z.string(),
    version: z.int(),
    nextFetchAt: instantSchema,
    lastRun: importRunSchema.nullable(),
  })
  .meta({ id: "Feed" });
export type Feed = z.infer<typeof feedSchema>;

export const feedsEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/feeds",
  summary: "The feeds, each with its last result. Passwords and keys are masked",
  response: z.object({ items: z.array(feedSchema) }),
});

export const saveFeedEndpoint = defineEndpoint({
  method: "put",
  path: "/admin/feeds/{retailer}/{kind}",
  summary: "Adds or changes a feed, which uses the retailer's saved mapping",
  params: feedKeySchema,
  body: feedFieldsSchema.extend({ version: z.int32().optional().describe("Absent when adding") }),
  response: doneSchema,
});

export const removeFeedEndpoint = defineEndpoint({
  method: "delete",
  path: "/admin/feeds/{retailer}/{kind}",
  summary: "Removes a feed and keeps what it loaded",
  params: feedKeySchema,
  response: doneSchema,
});

export const fetchFeedEndpoint = defineEndpoint({
  method: "post",
  path: "/admin/feeds/{retailer}/{kind}/fetch",
  summary: "Starts a feed's fetch now, or takes the file that it held for delisting too much",
  params: feedKeySchema,
  query: z.object({ heldRunId: uuidSchema.optional() }),
  response: importRunSchema,
});
