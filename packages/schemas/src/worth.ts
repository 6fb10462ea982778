import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { byIdSchema } from "./fields";
import { bottleQuerySchema } from "./price";
import { reviewSchema } from "./review";
import { wineSummarySchema } from "./wine";

const standingSchema = z.object({
  score: z.int(),
  minCents: z.int(),
  maxCents: z.int(),
  compared: z
    .int()
    .describe("Other wines of its style in that range, each with a score of its own"),
  lower: z.int(),
  higher: z.int(),
});
export type ScoreStanding = z.infer<typeof standingSchema>;

const suggestionSchema = wineSummarySchema.extend({
  otherYear: reviewSchema
    .pick({ vintage: true, nonVintage: true, score: true })
    .nullable()
    .describe("The year that was reviewed, when the listed one was not"),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

const worthSchema = z.object({
  standing: standingSchema.nullable().describe("Needs its own score, a price and 20 to compare"),
  alsoTry: z.array(suggestionSchema).describe("Up to three, better reviewed and no dearer"),
  maxCents: z.int().describe("The most that those may cost"),
});
export type Worth = z.infer<typeof worthSchema>;

export const worthEndpoint = defineEndpoint({
  method: "get",
  path: "/wines/{id}/worth",
  summary: "How a wine's score stands among its peers in a province, and others to try",
  params: byIdSchema,
  query: bottleQuerySchema,
  response: worthSchema,
});
