import { z } from "zod";
import { daySchema, uuidSchema } from "./fields";

export const scoreSchema = z
  .int("The score must be a whole number from 80 to 100.")
  .min(80, "The score must be from 80 to 100.")
  .max(100, "The score must be from 80 to 100.");

export const reviewTextSchema = z
  .string()
  .trim()
  .min(1, "The review's text is empty.")
  .max(10_000, "The review's text is over 10,000 characters.");

const SWEETNESS_STEPS = ["dry", "a little sweet", "sweet"] as const;
const BODY_STEPS = ["light", "medium", "full"] as const;

export const TASTE_SCALES = ["sweetness", "body", "tannin", "acidity", "oak"] as const;
export type TasteScale = (typeof TASTE_SCALES)[number];

const spanSchema = z.tuple([z.int(), z.int()]).describe("Start and end offsets in the text");
export type Span = z.infer<typeof spanSchema>;

export const plainWordsSchema = z.object({
  summary: z.string().nullable(),
  automatic: z.boolean().describe("False when an editor wrote the summary"),
  flavours: z.array(z.string()),
  sweetness: z.enum(SWEETNESS_STEPS).nullable(),
  body: z.enum(BODY_STEPS).nullable(),
  tannin: z.enum(["soft", "firm"]).nullable(),
  acidity: z.enum(["low", "high"]).nullable(),
  oak: z.enum(["unoaked", "oaky"]).nullable(),
  keep: z
    .boolean()
    .nullable()
    .describe("True when the critic says to wait or that it will age; false for only now or soon"),
  proof: z
    .record(z.string(), z.array(spanSchema))
    .describe("The words behind each scale, `keep` and each `flavour:<name>`"),
  drinkWindow: z
    .object({
      from: z.int().nullable(),
      until: z.int().nullable(),
      about: z.boolean().optional().describe("Counted from the vintage, as the review has no date"),
    })
    .nullable()
    .describe("The years that the critic gives; both null for a plain 'drink now'"),
});
export type PlainWords = z.infer<typeof plainWordsSchema>;

export const reviewTermSchema = z.object({
  term: z.string(),
  meaning: z.string(),
  spans: z.array(spanSchema),
});
export type ReviewTerm = z.infer<typeof reviewTermSchema>;

export const reviewSchema = z
  .object({
    id: uuidSchema,
    score: scoreSchema,
    scoreAsWritten: z.string().describe("Such as 90+ or 92-94"),
    text: z.string(),
    reviewer: z.string(),
    vintage: z.int().nullable(),
    nonVintage: z.boolean(),
    publishedAt: daySchema.nullable(),
    monthOnly: z.boolean().describe("The note gives a month, and `publishedAt` is its first day"),
    terms: z.array(reviewTermSchema),
    plain: plainWordsSchema,
  })
  .meta({ id: "Review" });
export type Review = z.infer<typeof reviewSchema>;

export const retailerNoteSchema = z.object({
  retailer: z.string(),
  text: z.string(),
  terms: z.array(reviewTermSchema),
  plain: plainWordsSchema,
});
export type RetailerNote = z.infer<typeof retailerNoteSchema>;

export const retailerSweetnessSchema = z.object({
  retailer: z.string(),
  meaning: z.string(),
  level: z.enum(SWEETNESS_STEPS),
  code: z.string().nullable(),
  sugarGl: z.string().nullable().describe("Grams a litre, such as 2.4, <1.2 or >60"),
});
export type RetailerSweetness = z.infer<typeof retailerSweetnessSchema>;

export const wineGuideSchema = z.object({
  subject: z.string().describe("The grape, appellation or style that the guide is about"),
  basis: z.enum(["grape", "appellation", "style"]),
  text: z.string(),
  retailerSweetness: retailerSweetnessSchema.nullable(),
});
export type WineGuide = z.infer<typeof wineGuideSchema>;

export const pairingSchema = z.object({
  dish: z.string(),
  note: z.string(),
  vegetarian: z.boolean(),
});
export type Pairing = z.infer<typeof pairingSchema>;

export const plainLanguageProblemSchema = z.object({
  kind: z.enum(["jargon", "long-sentence"]),
  excerpt: z.string().describe("The term or the sentence, as written"),
  start: z.int(),
  end: z.int(),
  suggestion: z.string().describe("Plainer words for a term, or advice for a sentence"),
  message: z.string().describe("The problem and the suggestion, fit to show"),
});
export type PlainLanguageProblem = z.infer<typeof plainLanguageProblemSchema>;
