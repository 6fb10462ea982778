import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { byIdSchema, instantSchema, uuidSchema } from "./fields";
import { packagingSchema } from "./price";
import { provinceQuerySchema } from "./province";

export const NEAREST_RADIUS_KM = 100;
const MAX_NEAREST_WINES = 500;

const LATITUDE = "The latitude must be from -90 to 90.";
const LONGITUDE = "The longitude must be from -180 to 180.";

export const positionSchema = z.object({
  lat: z.number(LATITUDE).min(-90, LATITUDE).max(90, LATITUDE),
  lng: z.number(LONGITUDE).min(-180, LONGITUDE).max(180, LONGITUDE),
});
export type Position = z.infer<typeof positionSchema>;

export const postalCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(
    /^[ABCEGHJ-NPRSTVXY]\d[A-Z]([ -]?\d[A-Z]\d)?$/,
    "Enter a Canadian postal code, such as M5V 2T6, or its first three characters.",
  );

function withinCanada(name: string, least: number, most: number): z.ZodNumber {
  const outside = `That is outside Canada, whose ${name} runs from ${least} to ${most}. Check the minus sign, and that the two are not swapped.`;
  return z.number(`The ${name} must be a number.`).min(least, outside).max(most, outside);
}

/** What an editor or an import gives for a store. */
export const storeFieldsSchema = z.object({
  lat: withinCanada("latitude", 41, 84),
  lng: withinCanada("longitude", -142, -52),
  code: z.string().trim().min(1, "Enter the store's number.").max(60),
  name: z.string().trim().min(1, "Enter the store's name.").max(200),
  address: z.string().trim().max(300),
  postalCode: z
    .string()
    .trim()
    .toUpperCase()
    .overwrite((code) => code.replace(/^(\w{3})[ -]?(\w{3})$/, "$1 $2"))
    .refine(
      (code) => !code || postalCodeSchema.safeParse(code).success,
      "Give a Canadian postal code, such as M5V 2T6, or none.",
    ),
});

export const stockQuantitySchema = z
  .int("The quantity must be a whole number.")
  .min(0, "The quantity can't be below zero.")
  .max(1_000_000, "The quantity is over a million.");

const storeSchema = storeFieldsSchema.omit({ code: true }).extend({
  id: uuidSchema,
  retailer: z.string(),
  sample: z.boolean(),
});
export type Store = z.infer<typeof storeSchema>;

const freshnessSchema = z.object({
  updatedAt: instantSchema.describe("The oldest of the counts"),
  outOfDate: z.boolean().describe("True when that is over 24 hours ago"),
});
export type Freshness = z.infer<typeof freshnessSchema>;

const whereaboutsSchema = z.object({
  position: positionSchema.optional(),
  postalCode: postalCodeSchema.optional().describe("Used when there is no position"),
});
export type Whereabouts = z.infer<typeof whereaboutsSchema>;

const sizeCountSchema = packagingSchema.extend({
  sku: z.string().nullable().describe("Tells apart listings that give no size"),
  quantity: z.int(),
});
export type SizeCount = z.infer<typeof sizeCountSchema>;

const stockSummarySchema = z.object({
  stock: freshnessSchema
    .extend({
      stores: z.int(),
      quantity: z.int().describe("Of all sizes"),
      sizes: z.array(sizeCountSchema.extend({ stores: z.int() })),
    })
    .nullable()
    .describe("Null when no store has reported a count, which is not the same as none in stock"),
});
export type ProvinceStock = z.infer<typeof stockSummarySchema>;

export const stockSummaryEndpoint = defineEndpoint({
  method: "get",
  path: "/wines/{id}/stock",
  summary: "How many stores in a province have a wine",
  params: byIdSchema,
  query: provinceQuerySchema,
  response: stockSummarySchema,
});

const storeStockSchema = z.object({
  origin: positionSchema.nullable(),
  total: z.int(),
  stores: z.array(
    storeSchema.extend({
      ...freshnessSchema.shape,
      distanceKm: z.number().nullable(),
      quantity: z.int().describe("Of all sizes"),
      sizes: z.array(sizeCountSchema),
    }),
  ),
});
export type StoreStock = z.infer<typeof storeStockSchema>;

// These two reads are POSTs so that positions stay out of URLs and logs.
export const storeStockEndpoint = defineEndpoint({
  method: "post",
  path: "/wines/{id}/stores",
  summary:
    "Up to 50 of a province's stores that have a wine: the nearest, or else the best stocked",
  params: byIdSchema,
  body: whereaboutsSchema.extend(provinceQuerySchema.shape),
  response: storeStockSchema,
});

const nearestStoresSchema = z.object({
  origin: positionSchema,
  wines: z.array(z.object({ id: uuidSchema, name: z.string(), vintage: z.int().nullable() })),
  gone: z.array(uuidSchema).describe("Those asked for that have left the catalogue"),
  stores: z.array(
    storeSchema.extend({
      ...freshnessSchema.shape,
      distanceKm: z.number(),
      stocked: z.int(),
      lacks: z.array(z.int()).describe("Places in `wines` of those that it isn't known to have"),
    }),
  ),
});
export type NearestStores = z.infer<typeof nearestStoresSchema>;

export const nearestEndpoint = defineEndpoint({
  method: "post",
  path: "/nearest",
  summary: "The top 20 stores within 100 km, by how many of the wines they have, then by distance",
  body: whereaboutsSchema.extend({
    wineIds: z
      .array(uuidSchema)
      .min(1, "Add a wine to the list first.")
      .max(MAX_NEAREST_WINES, `Look for at most ${MAX_NEAREST_WINES} wines at once.`),
  }),
  response: nearestStoresSchema,
});
