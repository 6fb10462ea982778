import { z } from "zod";

export const IMPORT_KINDS = ["prices", "reviews", "barcodes", "stores", "stock", "labels"] as const;
export const importKindSchema = z.enum(IMPORT_KINDS, `Choose from ${IMPORT_KINDS.join(", ")}.`);
export type ImportKind = z.infer<typeof importKindSchema>;

export const RETAILER_KINDS = ["prices", "barcodes", "stores", "stock"] as const;
export const retailerKindSchema = z.enum(RETAILER_KINDS);

const WINE_COLUMNS = [
  "barcode",
  "producer",
  "vintage",
  "style",
  "country",
  "region",
  "grape",
] as const;

export const IMPORT_COLUMNS = {
  prices: {
    required: ["sku", "name", "price"],
    optional: [
      ...WINE_COLUMNS,
      ...(["size_ml", "pack", "sale_price", "sale_starts", "sale_ends", "bonus_points"] as const),
      ...(["price_starts", "price_ends", "sweetness_code", "sugar_g_l", "note"] as const),
    ],
  },
  reviews: {
    required: ["name", "score", "text", "reviewer"],
    optional: [...WINE_COLUMNS, "published", "plain_summary", "rights", "sku"],
  },
  barcodes: { required: ["sku", "barcode"], optional: [] },
  stores: { required: ["store", "name", "lat", "lng"], optional: ["address", "postal_code"] },
  stock: { required: ["store", "sku", "quantity"], optional: ["updated"] },
  labels: { required: ["name", "image"], optional: ["producer", "vintage", "style"] },
} as const;

export type ImportColumn = (typeof IMPORT_COLUMNS)[ImportKind]["required" | "optional"][number];

export function columnsOf(kind: ImportKind): ImportColumn[] {
  return [...IMPORT_COLUMNS[kind].required, ...IMPORT_COLUMNS[kind].optional];
}

function compiles(pattern: string): boolean {
  try {
    return Boolean(new RegExp(pattern));
  } catch {
    return false;
  }
}

export const wordSchema = z.string().max(200);
export const patternSchema = z
  .string()
  .max(2000)
  .refine(compiles, "That is not a regular expression.");

const columnSourceSchema = z.strictObject({
  from: z
    .union([wordSchema, z.array(wordSchema).max(10)])
    .optional()
    .describe("A header, or several, of which the first with a value is used"),
  pattern: patternSchema.optional().describe("Keeps the first group, or else the whole match"),
  values: z.record(wordSchema, wordSchema).optional().describe("Replaces whole values"),
  default: wordSchema.optional().describe("For a blank cell"),
  cents: z.boolean().optional().describe("The amount is in cents"),
});
export type ColumnSource = z.infer<typeof columnSourceSchema>;

const rowFilterSchema = z.strictObject({
  from: wordSchema,
  is: z.array(wordSchema).max(500).optional(),
  matches: patternSchema.optional(),
});
export type RowFilter = z.infer<typeof rowFilterSchema>;

export const dateOrderSchema = z.enum(["dmy", "mdy"], 'The date order is "dmy" or "mdy".');
export type DateOrder = z.infer<typeof dateOrderSchema>;

export const SEPARATORS = [",", ";", "\t", "|"] as const;

export const headerPlaceSchema = z.strictObject({
  line: z.int().min(1).optional(),
  separator: z.enum(SEPARATORS).optional().describe("Of a text file"),
  sheet: wordSchema.optional().describe("Of a workbook"),
});
export type HeaderPlace = z.infer<typeof headerPlaceSchema>;

export const mappingSchema = z
  .strictObject({
    columns: z.record(wordSchema, z.union([wordSchema, columnSourceSchema])).default({}),
    keep: z.array(rowFilterSchema).max(20).optional().describe("A row must pass every one"),
    skip: z.array(rowFilterSchema).max(20).optional().describe("A row must pass none"),
    dateOrder: dateOrderSchema.optional(),
    header: headerPlaceSchema.optional().describe("Where the header is; what is left out is found"),
  })
  .meta({ id: "ImportMapping" });
export type Mapping = z.infer<typeof mappingSchema>;
