import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { byIdSchema, uuidSchema } from "./fields";
import { PROVINCES, provinceQuerySchema } from "./province";
import { wineSummarySchema } from "./wine";

export const MAX_CURATED_WINES = 10;
/** How many lists of one kind Home shows. */
export const LISTS_PER_KIND = 6;
export const CURATED_KINDS = ["top_price", "top_score", "top_style", "occasion"] as const;
export type CuratedKind = (typeof CURATED_KINDS)[number];

const titleSchema = z
  .string()
  .trim()
  .min(1, "Enter a title.")
  .max(120, "The title is over 120 characters.");

export const curatedListFieldsSchema = z.object({
  kind: z.enum(CURATED_KINDS, "Choose a kind of list."),
  title: titleSchema,
  wineIds: z
    .array(uuidSchema)
    .max(MAX_CURATED_WINES, `A curated list holds at most ${MAX_CURATED_WINES} wines.`)
    .refine((ids) => new Set(ids).size === ids.length, "A wine is in the list twice."),
});

export const videoFieldsSchema = z.object({
  title: titleSchema,
  url: z
    .url({ protocol: /^https?$/, error: "Enter a link that starts with http:// or https://." })
    .max(2000, "The link is over 2,000 characters."),
  durationSec: z
    .int("Enter the length in whole seconds.")
    .min(1, "Enter the length in whole seconds.")
    .max(86_400, "A video lasts at most 24 hours."),
});

export const tipsMarkdownSchema = z.string().max(20_000, "The tips are over 20,000 characters.");

const videoSchema = videoFieldsSchema
  .extend({
    id: uuidSchema,
    url: z.string().describe("An http or https link, or a path on this server"),
    sample: z.boolean(),
  })
  .meta({ id: "Video" });
export type Video = z.infer<typeof videoSchema>;

const videoPageSchema = z.object({
  items: z.array(videoSchema),
  nextCursor: z.string().nullable(),
});
export type VideoPage = z.infer<typeof videoPageSchema>;

export const videosEndpoint = defineEndpoint({
  method: "get",
  path: "/videos",
  summary: "Videos, newest first",
  query: z.object({ cursor: uuidSchema.optional() }),
  response: videoPageSchema,
});

export const videoEndpoint = defineEndpoint({
  method: "get",
  path: "/videos/{id}",
  summary: "One video",
  params: byIdSchema,
  response: videoSchema,
});

const tippedRetailerSchema = z.object({
  id: uuidSchema,
  name: z.string(),
  province: z.enum(PROVINCES),
  board: z.boolean(),
});
export type TippedRetailer = z.infer<typeof tippedRetailerSchema>;

export const tipsIndexEndpoint = defineEndpoint({
  method: "get",
  path: "/tips",
  summary: "The retailers that have buying tips",
  response: z.object({ retailers: z.array(tippedRetailerSchema) }),
});

const tipsSchema = z.object({ name: z.string(), html: z.string() });
export type Tips = z.infer<typeof tipsSchema>;

export const tipsEndpoint = defineEndpoint({
  method: "get",
  path: "/tips/{id}",
  summary: "A retailer's buying tips, as HTML with no script and only http or https links",
  params: byIdSchema,
  response: tipsSchema,
});

const homeListSchema = curatedListFieldsSchema.omit({ wineIds: true }).extend({
  chosenBy: z
    .enum(["editor", "rule", "sample"])
    .describe("An editor's lists come before those picked by rule"),
  wines: z.array(wineSummarySchema),
});
export type HomeList = z.infer<typeof homeListSchema>;

const homeSchema = z.object({
  sales: z.array(wineSummarySchema),
  bonusPoints: z.array(wineSummarySchema),
  lists: z.array(homeListSchema),
  videos: z.array(videoSchema),
});
export type Home = z.infer<typeof homeSchema>;

export const homeEndpoint = defineEndpoint({
  method: "get",
  path: "/home",
  summary: "Everything on the Home screen, for a province",
  query: provinceQuerySchema,
  response: homeSchema,
});
