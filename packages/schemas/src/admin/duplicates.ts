import { z } from "zod";
import { defineEndpoint, doneSchema } from "../endpoint";
import { byIdSchema, queryInt, uuidSchema } from "../fields";
import { packagingSchema } from "../price";
import { familyQuerySchema, ROWS_PER_PAGE, tablePageOf, tableQuerySchema } from "./collection";
import { familyRowSchema } from "./wines";

const LARGEST_ID = 2 ** 31 - 1;

/** A listing or a review, as its source gave it. */
const sightingSchema = packagingSchema.extend({
  source: z.string().describe("The retailer or the reviewer"),
  name: z.string(),
  year: z.string(),
  sku: z.string().nullable(),
  priceCents: z.int().nullable(),
  score: z.int().nullable(),
});
export type Sighting = z.infer<typeof sightingSchema>;

const sightedSchema = z.object({
  sightings: z.array(sightingSchema),
  moreSightings: z.int().describe("How many are left out"),
});

const pairSideSchema = familyRowSchema.extend(sightedSchema.shape);
export type PairSide = z.infer<typeof pairSideSchema>;

const duplicateSchema = z.object({
  id: z.string(),
  one: pairSideSchema,
  other: pairSideSchema,
  confidence: z.int().describe("From 0 to 100"),
  reason: z.string(),
  scans: z.int(),
  reports: z.int().describe('Shoppers who said "Not this wine"'),
  warning: z.string().nullable().describe("Set when their colours or countries differ"),
});
export type Duplicate = z.infer<typeof duplicateSchema>;

export const duplicatesEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/duplicates",
  summary: "Pairs of families that may be one wine",
  query: familyQuerySchema.extend({
    rank: z.enum(["scans", "confidence", "reports"]).default("scans"),
  }),
  response: tablePageOf(duplicateSchema),
});

const confirmedSchema = z
  .boolean()
  .default(false)
  .describe("Confirms a merge across colours or countries");

export const decideDuplicatesEndpoint = defineEndpoint({
  method: "post",
  path: "/admin/duplicates/decisions",
  summary: "Merges suggested pairs, keeps them apart, or dismisses shoppers' reports of them",
  body: z.object({
    decision: z.enum(["merge", "apart", "dismiss"]),
    pairs: z
      .array(z.object({ oneId: uuidSchema, otherId: uuidSchema, confirmed: confirmedSchema }))
      .min(1)
      .max(ROWS_PER_PAGE),
  }),
  response: z.object({
    decided: z.int(),
    skipped: z.array(z.string()).describe("Why each of the others was left"),
  }),
});

export const mergeFamiliesEndpoint = defineEndpoint({
  method: "post",
  path: "/admin/wines/{id}/merge",
  summary: "Moves everything of a wine's family into another family, which keeps its name",
  params: byIdSchema,
  body: z.object({ intoId: uuidSchema, confirmed: confirmedSchema }),
  response: doneSchema,
});

const namingSchema = sightedSchema.extend({
  id: z.int(),
  source: z.string(),
  title: z.string(),
  detail: z.string().describe("Its style, grape and place"),
  reports: z.int(),
});
export type Naming = z.infer<typeof namingSchema>;

export const familyNamingsEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/wines/{id}/namings",
  summary: "The sources' descriptions that a wine's family is made of",
  params: byIdSchema,
  response: z.object({ items: z.array(namingSchema) }),
});

export const splitFamilyEndpoint = defineEndpoint({
  method: "post",
  path: "/admin/wines/{id}/split",
  summary: "Makes some of a family's namings a wine of their own, and answers with its id",
  params: byIdSchema,
  body: z.object({ namingIds: z.array(z.int().min(1).max(LARGEST_ID)).min(1).max(500) }),
  response: byIdSchema,
});

export const reportedJoinsEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/reported-joins",
  summary: 'Joined prices and reviews of which shoppers said "Not this wine", most reported first',
  query: tableQuerySchema.pick({ cursor: true }),
  response: tablePageOf(namingSchema.extend({ wine: pairSideSchema })),
});

export const dismissReportsEndpoint = defineEndpoint({
  method: "delete",
  path: "/admin/reported-joins/{id}",
  summary: "Leaves a reported join as it is",
  params: z.object({ id: queryInt(1, LARGEST_ID) }),
  response: doneSchema,
});
