import { z } from "zod";
import { defineEndpoint, doneSchema } from "../endpoint";
import { byIdSchema, gtinSchema, photoFormSchema, uuidSchema } from "../fields";
import { wineStyleSchema } from "../style";
import { vintageSchema } from "../wine";
import {
  choicesSchema,
  defineCollection,
  namedSchema,
  optionalText,
  storedSchema,
  tableQuerySchema,
} from "./collection";

const SIZE = "Enter a size from 1 to 30,000 mL.";
const PACK = "Enter from 1 to 100 bottles.";

export const packagingSchema = z.object({
  sizeMl: z.int(SIZE).min(1, SIZE).max(30_000, SIZE).nullable().default(null),
  pack: z.int(PACK).min(1, PACK).max(100, PACK).default(1),
});

/** In any spelling; the server reads it. */
export const typedBarcodeSchema = optionalText(200);

const familyFieldsSchema = z.object({
  name: optionalText(200).regex(/[\p{L}\p{N}]/u, "Enter the wine's name."),
  producer: optionalText(200).default(""),
  style: wineStyleSchema,
  region: optionalText(200).default(""),
  country: optionalText(200).default(""),
  grape: optionalText(200).nullable().default(null),
});

const yearSchema = z
  .object({
    vintage: vintageSchema.nullable().default(null),
    nonVintage: z.boolean().default(false),
  })
  .refine(({ vintage, nonVintage }) => vintage === null || !nonVintage, {
    path: ["vintage"],
    error: "A non-vintage wine has no year.",
  });

export const familyRowSchema = storedSchema.extend({
  ...familyFieldsSchema.shape,
  title: z.string(),
  sample: z.boolean(),
  years: z.array(z.string()).describe("Newest first"),
});
export type FamilyRow = z.infer<typeof familyRowSchema>;

/** A family is addressed by the id of any of its wines. */
export const familyCollection = defineCollection("/admin/wines", "wine", {
  row: familyRowSchema,
  query: tableQuerySchema.extend({
    sort: z.enum(["name", "-name", "producer", "-producer", "newest"]).default("name"),
  }),
  draft: yearSchema.safeExtend({
    ...familyFieldsSchema.shape,
    barcode: typedBarcodeSchema.default(""),
  }),
  changes: familyFieldsSchema,
});

const barcodeRowSchema = packagingSchema.extend({
  gtin: gtinSchema,
  wine: namedSchema,
  year: z.string(),
  alsoOn: z.array(namedSchema).describe("Other families that carry it"),
});

const keptBySchema = z.object({
  cellars: z.int(),
  shoppingLists: z.int(),
  curatedLists: z.array(z.string()).describe("Their titles"),
});
export type KeptBy = z.infer<typeof keptBySchema>;

export const keptByEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/wines/{id}/kept-by",
  summary: "The cellars and lists that hold a wine, to weigh before deleting it",
  params: byIdSchema,
  query: z.object({ years: z.enum(["all", "this"]).default("all") }),
  response: keptBySchema,
});

const familySheetSchema = familyRowSchema.extend({
  vintages: z.array(namedSchema.extend({ year: z.string(), score: z.int().nullable() })),
  barcodes: z.array(barcodeRowSchema),
  labels: z.array(z.object({ id: uuidSchema, year: z.string(), url: z.string() })),
});
export type FamilySheet = z.infer<typeof familySheetSchema>;

export const familySheetEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/wines/{id}",
  summary: "A wine's family, with its vintages, barcodes and label pictures",
  params: byIdSchema,
  response: familySheetSchema,
});

export const wineChoicesEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/wine-choices",
  summary: "The first wines that match a name or a barcode",
  query: tableQuerySchema.pick({ q: true }),
  response: choicesSchema,
});

export const addVintageEndpoint = defineEndpoint({
  method: "post",
  path: "/admin/wines/{id}/vintages",
  summary: "Adds a vintage to a wine's family",
  params: byIdSchema,
  body: yearSchema,
  response: byIdSchema,
});

export const removeVintageEndpoint = defineEndpoint({
  method: "delete",
  path: "/admin/vintages/{id}",
  summary: "Deletes a vintage that has no review, price or like",
  params: byIdSchema,
  response: doneSchema,
});

export const linkBarcodeEndpoint = defineEndpoint({
  method: "post",
  path: "/admin/barcodes",
  summary: "Gives a wine a barcode",
  body: packagingSchema.extend({
    wineId: uuidSchema,
    barcode: typedBarcodeSchema.min(1, "Enter the digits under the stripes."),
    share: z.boolean().default(false).describe("Confirms a code that another family carries"),
  }),
  response: doneSchema,
});

export const unlinkBarcodeEndpoint = defineEndpoint({
  method: "delete",
  path: "/admin/wines/{id}/barcodes/{gtin}",
  summary: "Takes a barcode from a wine",
  params: byIdSchema.extend({ gtin: gtinSchema }),
  response: doneSchema,
});

export const uploadLabelEndpoint = defineEndpoint({
  method: "post",
  path: "/admin/wines/{id}/labels",
  summary: "Adds a picture of a wine's label, which label scans then match",
  params: byIdSchema,
  form: photoFormSchema,
  response: doneSchema,
});

export const removeLabelEndpoint = defineEndpoint({
  method: "delete",
  path: "/admin/labels/{id}",
  summary: "Deletes a label picture",
  params: byIdSchema,
  response: doneSchema,
});
