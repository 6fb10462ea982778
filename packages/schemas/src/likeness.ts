import { z } from "zod";
import { defineEndpoint, doneSchema } from "./endpoint";
import { byIdSchema, uuidSchema } from "./fields";
import { priceSchema } from "./price";

const similarWineSchema = z.object({
  wineId: uuidSchema,
  name: z.string(),
  vintage: z.int().nullable(),
  nonVintage: z.boolean(),
});

/** What a wine has from the lists that were joined to it, and from wines that may be the same. */
export const likenessSchema = z.object({
  priceJoined: z.boolean().describe("The price shown was matched by name, not by the barcode"),
  reviewedAs: z
    .string()
    .nullable()
    .describe("What the review shown calls the wine, when several lists were joined"),
  similarListings: z
    .array(similarWineSchema.extend({ price: priceSchema }))
    .describe("Up to three likely matches, when the province lists no year of the wine"),
  similarReview: similarWineSchema
    .extend({ score: z.int(), reviewer: z.string() })
    .nullable()
    .describe("The likeliest match with a review, when no year of the wine has one"),
});
export type Likeness = z.infer<typeof likenessSchema>;

const mismatchSchema = z.discriminatedUnion("about", [
  z.object({ about: z.literal("price"), retailer: z.string().max(200), sku: z.string().max(200) }),
  z.object({ about: z.literal("review"), reviewId: uuidSchema }),
  z.object({ about: z.literal("similar"), wineId: uuidSchema }),
]);
export type Mismatch = z.infer<typeof mismatchSchema>;

export const reportMismatchEndpoint = defineEndpoint({
  method: "post",
  path: "/wines/{id}/not-this-wine",
  summary: "Tells the editors that a joined price or review, or a similar wine, is another wine",
  params: byIdSchema,
  body: mismatchSchema,
  response: doneSchema,
});
