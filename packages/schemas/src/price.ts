import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { byIdSchema, daySchema, instantSchema, uuidSchema } from "./fields";
import { PROVINCES, provinceSchema } from "./province";
import { taxSchema } from "./retailer-rules";

const tillChargesSchema = z.object({ taxes: z.array(taxSchema), depositCents: z.int() });
export type TillCharges = z.infer<typeof tillChargesSchema>;

const nextOfferSchema = z.object({
  startsOn: daySchema,
  startsAt: instantSchema,
  endsOn: daySchema.nullable(),
  endsAt: instantSchema.nullable(),
  shownCents: z.int(),
  bonusPoints: z.int().nullable(),
});

export const packagingSchema = z.object({ sizeMl: z.int().nullable(), pack: z.int() });

export const priceSchema = z
  .object({
    retailer: z.string(),
    sku: z.string().describe("The retailer's product number"),
    listedAs: z.string().nullable().describe("What the retailer's file calls the wine"),
    province: z.enum(PROVINCES),
    shownCents: z.int(),
    regularCents: z.int(),
    onSale: z.boolean(),
    bonusPoints: z.int().nullable(),
    programme: z.string().nullable().describe("The loyalty programme, where it is known"),
    offerEndsOn: daySchema.nullable().describe("The last day of the sale and the points"),
    offerEndsAt: instantSchema.nullable().describe("The retailer's midnight after that day"),
    nextOffer: nextOfferSchema.nullable().describe("A sale or points that have yet to start"),
    includesTax: z.boolean().nullable(),
    tillCents: z.int().nullable(),
    tillCharges: tillChargesSchema.nullable().describe("What the till adds to the shelf price"),
    ...packagingSchema.shape,
    asOf: daySchema,
    staleAt: instantSchema.describe("From then on, say that the price may have changed"),
  })
  .meta({ id: "Price" });
export type Price = z.infer<typeof priceSchema>;

/** A price that may be another year's. */
export const yearPriceSchema = priceSchema
  .extend({ wineId: uuidSchema, vintage: z.int().nullable(), nonVintage: z.boolean() })
  .meta({ id: "YearPrice" });
export type YearPrice = z.infer<typeof yearPriceSchema>;

export const bottleQuerySchema = z.object({
  province: provinceSchema,
  gtin: z.string().max(40).optional().describe("Picks that bottle's price"),
});

const pricePointSchema = z.object({ day: daySchema, cents: z.int(), sale: z.boolean() });
export type PricePoint = z.infer<typeof pricePointSchema>;

const priceVerdictSchema = z.object({
  kind: z.enum(["low", "usual", "high"]),
  text: z.string(),
  cents: z.int().describe("The price that it judges"),
});
export type PriceVerdict = z.infer<typeof priceVerdictSchema>;

export const priceComparisonSchema = z.object({
  others: z.array(yearPriceSchema).describe("Other sizes, retailers and years in the province"),
  acrossCanada: z.array(yearPriceSchema).describe("Each province's nearest to the same bottle"),
  history: z.array(pricePointSchema).describe("Of the listing shown, oldest first"),
  verdict: priceVerdictSchema.nullable().describe("On the price shown, given enough history"),
});
export type PriceComparison = z.infer<typeof priceComparisonSchema>;

export const priceComparisonEndpoint = defineEndpoint({
  method: "get",
  path: "/wines/{id}/prices",
  summary: "A wine's other sizes and retailers, its price across Canada and its price history",
  params: byIdSchema,
  query: bottleQuerySchema,
  response: priceComparisonSchema,
});
