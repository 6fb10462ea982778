import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { gtinSchema } from "./fields";
import { provinceSchema } from "./province";

const packedShelfSchema = z.object({
  shared: z.string().describe("JSON: the values that many bottles have"),
  pages: z.array(z.object({ from: gtinSchema, text: z.string().describe("JSON, by column") })),
});
export type PackedShelf = z.infer<typeof packedShelfSchema>;

export const shelfEndpoint = defineEndpoint({
  method: "get",
  path: "/shelf",
  summary: "What every barcode of a province's wines opens, for scanning with no signal",
  query: z.object({
    province: provinceSchema,
    edition: z.string().max(100).optional().describe("The one that the phone has"),
  }),
  response: z.object({
    edition: z.string(),
    codes: z.int(),
    shelf: packedShelfSchema.nullable().describe("Null when the phone has this edition"),
  }),
});
