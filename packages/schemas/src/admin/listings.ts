import { z } from "zod";
import { centsSchema, daySchema, uuidSchema } from "../fields";
import { retailerKeySchema } from "../imports";
import {
  defineCollection,
  familyQuerySchema,
  namedSchema,
  requiredText,
  sortSchema,
  storedSchema,
} from "./collection";
import { packagingSchema, typedBarcodeSchema } from "./wines";

const POINTS = "Enter from 1 to 1,000,000 points.";
const amountSchema = centsSchema.min(1, "Enter an amount above zero.");
const optionalDay = daySchema.nullable().default(null);

const termsSchema = packagingSchema.extend({
  barcode: typedBarcodeSchema.default(""),
  priceCents: amountSchema,
  saleCents: amountSchema.nullable().default(null),
  bonusPoints: z.int(POINTS).min(1, POINTS).max(1_000_000, POINTS).nullable().default(null),
  validFrom: optionalDay,
  validTo: optionalDay,
  priceEndsOn: optionalDay,
  delisted: z.boolean().default(false),
});

const listingChangesSchema = termsSchema
  .extend({
    wineId: uuidSchema,
    seenOn: optionalDay.describe("Null for today if an amount changed, else the day it had"),
  })
  .refine(({ priceCents, saleCents }) => saleCents === null || saleCents < priceCents, {
    path: ["saleCents"],
    error: "A sale price must be below the regular price.",
  })
  .refine(({ validFrom, validTo }) => !validFrom || !validTo || validFrom <= validTo, {
    path: ["validTo"],
    error: "The last day can't come before the first.",
  });
export type ListingChanges = z.infer<typeof listingChangesSchema>;

const listingRowSchema = storedSchema.extend({
  ...termsSchema.shape,
  retailer: retailerKeySchema,
  retailerName: z.string(),
  sku: z.string(),
  wine: namedSchema,
  lastSeenOn: daySchema,
  today: daySchema.describe("In the retailer's province"),
});
export type ListingRow = z.infer<typeof listingRowSchema>;

export const listingCollection = defineCollection("/admin/listings", "price", {
  row: listingRowSchema,
  query: familyQuerySchema.extend({
    retailer: retailerKeySchema.optional(),
    show: z.enum(["offers", "stale", "delisted"]).optional(),
    sort: sortSchema("wine", "retailer", "price", "offer", "seen"),
  }),
  draft: listingChangesSchema.safeExtend({
    retailer: retailerKeySchema,
    sku: requiredText("the retailer's SKU", 80),
  }),
  changes: listingChangesSchema,
});
