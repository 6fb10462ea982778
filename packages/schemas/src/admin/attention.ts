import { z } from "zod";
import { defineEndpoint } from "../endpoint";
import { daySchema, gtinSchema } from "../fields";
import { PROVINCES } from "../province";
import { namedSchema } from "./collection";

/** Counts stop here, so that the page costs the same at any size. */
export const MOST_COUNTED = 1000;

const attentionSchema = z.object({
  waiting: z.object({
    submissions: z.int(),
    drafts: z.int(),
    duplicates: z.int(),
    reportedJoins: z.int(),
    reportedPairs: z.int(),
    heldPrices: z.int(),
    newWines: z.int(),
    failedFeeds: z.int(),
  }),
  stalePrices: z.array(
    z.object({ retailer: z.string(), name: z.string(), prices: z.int(), oldest: daySchema }),
  ),
  unknownCodes: z.array(z.object({ id: gtinSchema, scans: z.int() })),
  unreviewed: z.array(namedSchema.extend({ scans: z.int() })),
});
export type Attention = z.infer<typeof attentionSchema>;

export const attentionEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/attention",
  summary: "What waits for an editor, stale prices, and what shoppers scan but we lack",
  response: attentionSchema,
});

const provinceCoverageSchema = z.object({
  province: z.enum(PROVINCES),
  priced: z.int().describe("Wines with a price there, counting all of a wine's years as one"),
  scannable: z.int().describe("Those of them that have a barcode"),
  reviewed: z.int().describe("Those of them that have a published review of any year"),
});
export type ProvinceCoverage = z.infer<typeof provinceCoverageSchema>;

const coverageSchema = z.object({
  provinces: z.array(provinceCoverageSchema).describe("As last counted, without samples"),
  counting: z.boolean().describe("A newer count is under way: ask again"),
});
export type Coverage = z.infer<typeof coverageSchema>;

export const coverageEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/coverage",
  summary: "How many of each province's priced wines a scan can reach, and how many have a review",
  response: coverageSchema,
});
