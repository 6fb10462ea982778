import { z } from "zod";
import { daySchema, uuidSchema } from "../fields";
import { reviewTextSchema, scoreSchema } from "../review";
import {
  defineCollection,
  familyQuerySchema,
  namedSchema,
  optionalText,
  requiredText,
  sortSchema,
  storedSchema,
} from "./collection";

const stateSchema = z.enum(["draft", "published"]);

const reviewFieldsSchema = z.object({
  score: scoreSchema,
  text: reviewTextSchema,
  reviewer: requiredText("the reviewer's name", 200),
  rights: optionalText(500).default("").describe("A note of our right to show it"),
  state: stateSchema,
  publishedAt: daySchema.nullable().default(null).describe("Null for the day it is published"),
  editorSummary: optionalText(1000).nullable().default(null),
  overrideReason: optionalText(500)
    .nullable()
    .default(null)
    .describe("Publishes past the plain-language check"),
});

const reviewDraftSchema = reviewFieldsSchema.extend({ wineId: uuidSchema });
export type ReviewDraft = z.infer<typeof reviewDraftSchema>;

export const reviewCollection = defineCollection("/admin/reviews", "review", {
  row: storedSchema.extend({
    ...reviewFieldsSchema.shape,
    wine: namedSchema,
    imported: z.boolean().describe("A critic's words, which can't be changed"),
  }),
  query: familyQuerySchema.extend({
    state: stateSchema.optional(),
    sort: sortSchema("wine", "score", "reviewer", "state"),
  }),
  draft: reviewDraftSchema,
});
