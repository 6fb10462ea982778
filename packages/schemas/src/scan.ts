import { z } from "zod";
import { defineEndpoint, doneSchema } from "./endpoint";
import { byIdSchema, gtinSchema, uuidSchema } from "./fields";
import { provinceSchema } from "./province";
import { wineSchema } from "./wine";

export const MAX_SUGGESTIONS = 5;

const codeKindSchema = z.enum(["product", "case", "in_store", "book", "coupon"]);
export type CodeKind = z.infer<typeof codeKindSchema>;

export const scanAnswerSchema = z.discriminatedUnion("result", [
  z.object({ result: z.literal("found"), gtin: gtinSchema, wine: wineSchema }),
  z.object({ result: z.literal("choose"), gtin: gtinSchema, wines: z.array(wineSchema) }),
  z.object({
    result: z.literal("unknown"),
    gtin: gtinSchema,
    kind: codeKindSchema,
    outsideTitle: z.string().nullable().describe("From Open Food Facts, under the ODbL"),
    outsideBrand: z.string().nullable(),
    suggestions: z
      .array(wineSchema)
      .max(MAX_SUGGESTIONS)
      .describe("Guesses, likeliest first. For a case, the bottle that it probably holds"),
  }),
]);
export type ScanAnswer = z.infer<typeof scanAnswerSchema>;

export const scanEndpoint = defineEndpoint({
  method: "get",
  path: "/scan",
  summary: "Looks up a scanned or typed barcode",
  query: z.object({
    code: z.string("Scan or type a barcode.").max(2048, "That is too long for a barcode."),
    province: provinceSchema,
    format: z.string().max(20).optional().describe("The symbol, such as ean-8 or upc-e"),
  }),
  response: scanAnswerSchema,
});

export const reportChoiceEndpoint = defineEndpoint({
  method: "put",
  path: "/scan/choices/{id}",
  summary: "Tells editors which wine a shopper chose for an unknown code. It changes no wine",
  params: byIdSchema,
  body: z.object({
    gtin: gtinSchema,
    wineId: uuidSchema.nullable().describe("Null takes it back"),
  }),
  response: doneSchema,
});
