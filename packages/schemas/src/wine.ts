import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { byIdSchema, gtinSchema, instantSchema, uuidSchema } from "./fields";
import { likenessSchema } from "./likeness";
import { bottleQuerySchema, packagingSchema, priceSchema, yearPriceSchema } from "./price";
import {
  pairingSchema,
  retailerNoteSchema,
  retailerSweetnessSchema,
  reviewSchema,
  wineGuideSchema,
} from "./review";
import { wineStyleSchema } from "./style";

const OLDEST_VINTAGE = 1800;

/** Next year is allowed, as lists and labels can run ahead of the calendar. */
function latestVintage(): number {
  return new Date().getFullYear() + 1;
}

export const vintageSchema = z
  .int("Enter the year as four digits.")
  .min(OLDEST_VINTAGE, `Enter a year from ${OLDEST_VINTAGE} on.`)
  .refine((year) => year <= latestVintage(), "That year is in the future.");

const familyYearSchema = z.object({
  id: uuidSchema,
  vintage: z.int().nullable(),
  nonVintage: z.boolean(),
});

/** What a wine costs in a province, or what there is to say in place of that. */
export const pricingSchema = z.object({
  price: priceSchema.nullable(),
  otherVintagePrice: familyYearSchema
    .extend({ price: priceSchema })
    .nullable()
    .describe("Set when the province lists the wine only under another year"),
  otherSale: yearPriceSchema
    .nullable()
    .describe("A sale of another size or at another retailer, when the price shown is no sale"),
  provinceHasPrices: z.boolean().describe("Whether we hold any price for the province"),
});
export type Pricing = z.infer<typeof pricingSchema>;

const wineBasicsSchema = familyYearSchema.extend({
  name: z.string(),
  producer: z.string().describe("Empty when not known"),
  style: wineStyleSchema,
  region: z.string(),
  country: z.string(),
  grape: z.string().nullable(),
  labelImageUrl: z.string().nullable(),
  sample: z.boolean(),
  ...pricingSchema.shape,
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
    scannedSize: packagingSchema.nullable().describe("What the barcode stands for, if known"),
    unsizedOthers: z
      .array(priceSchema)
      .describe("When `price` gives no size, its retailer's others that give none"),
    dayEndsAt: instantSchema.describe("The province's next midnight, when prices may change"),
    review: reviewSchema.nullable(),
    otherReviews: z.array(reviewSchema),
    otherVintageReview: reviewSchema
      .nullable()
      .describe("Another year's, or one that names no year"),
    retailerNote: retailerNoteSchema.nullable().describe("Set only when no year has a review"),
    retailerSweetness: retailerSweetnessSchema.nullable(),
    guide: wineGuideSchema.nullable().describe("Set when no year of the wine has a review"),
    pairings: z.array(pairingSchema),
    ...likenessSchema.shape,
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
