import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { byIdSchema, daySchema, instantSchema } from "./fields";
import { PROVINCES, provinceSchema } from "./province";
import { taxSchema } from "./retailer-rules";

const tillChargesSchema = z.object({ taxes: z.array(taxSchema), depositCents: z.int() });
export type TillCharges = z.infer<typeof tillChargesSchema>;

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
    includesTax: z.boolean().nullable(),
    tillCents: z.int().nullable(),
    tillCharges: tillChargesSchema.nullable().describe("What the till adds to the shelf price"),
    sizeMl: z.int().nullable(),
    pack: z.int(),
    asOf: daySchema,
    staleAt: instantSchema.describe("From then on, say that the price may have changed"),
  })
  .meta({ id: "Price" });
export type Price = z.infer<typeof priceSchema>;

export const bottleQuerySchema = z.object({
  province: provinceSchema,
  gtin: z.string().max(40).optional().describe("Picks that bottle's price"),
});

const pricePointSchema = z.object({ day: daySchema, cents: z.int(), sale: z.boolean() });
export type PricePoint = z.infer<typeof pricePointSchema>;

export const priceComparisonSchema = z.object({
  others: z.array(priceSchema).describe("Other sizes and retailers in the province"),
  acrossCanada: z.array(priceSchema).describe("The same bottle, once for each province"),
  history: z.array(pricePointSchema).describe("Of the listing shown, oldest first"),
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
