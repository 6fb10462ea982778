import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { byIdSchema, gtinSchema, uuidSchema } from "./fields";
import { bottleQuerySchema, priceSchema } from "./price";
import { pairingSchema, reviewSchema, wineGuideSchema } from "./review";
import { wineStyleSchema } from "./style";

export const vintageSchema = z
  .int("Enter the year as four digits.")
  .min(1800, "Enter a year from 1800 on.")
  .max(2100, "That year is in the future.");

const familyYearSchema = z.object({
  id: uuidSchema,
  vintage: z.int().nullable(),
  nonVintage: z.boolean(),
});

const wineBasicsSchema = familyYearSchema.extend({
  name: z.string(),
  producer: z.string().describe("Empty when not known"),
  style: wineStyleSchema,
  region: z.string(),
  country: z.string(),
  grape: z.string().nullable(),
  labelImageUrl: z.string().nullable(),
  sample: z.boolean(),
  price: priceSchema.nullable(),
});

/** A wine as a row in any list. */
export const wineSummarySchema = wineBasicsSchema
  .extend({ score: z.int().nullable() })
  .meta({ id: "WineSummary" });
export type WineSummary = z.infer<typeof wineSummarySchema>;

export const wineSchema = wineBasicsSchema
  .extend({
    familyKey: z.string(),
    barcodes: z.array(gtinSchema),
    vintages: z.array(familyYearSchema.extend({ score: z.int().nullable() })),
    otherVintagePrice: familyYearSchema
      .extend({ price: priceSchema })
      .nullable()
      .describe("Set when the province lists the wine only under another year"),
    provinceHasPrices: z.boolean().describe("Whether we hold any price for the province"),
    review: reviewSchema.nullable(),
    otherReviews: z.array(reviewSchema),
    otherVintageReview: reviewSchema.nullable(),
    guide: wineGuideSchema.nullable().describe("Set when no year of the wine has a review"),
    pairings: z.array(pairingSchema),
  })
  .meta({ id: "Wine" });
export type Wine = z.infer<typeof wineSchema>;

export const wineEndpoint = defineEndpoint({
  method: "get",
  path: "/wines/{id}",
  summary: "A wine with its review and its price in a province",
  params: byIdSchema,
  query: bottleQuerySchema,
  response: wineSchema,
});
