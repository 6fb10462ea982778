import { z } from "zod";
import { defineEndpoint } from "../endpoint";
import { gtinSchema } from "../fields";
import { namedSchema, tablePageOf, tableQuerySchema } from "./collection";

const unknownCodeSchema = z.object({
  id: gtinSchema,
  scans: z.int(),
  choices: z.array(z.object({ wine: namedSchema, times: z.int() })).describe("Most chosen first"),
});
export type UnknownCode = z.infer<typeof unknownCodeSchema>;

export const unknownCodesEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/unknown-codes",
  summary: "Scanned codes that open nothing, with the wines that shoppers chose for them",
  query: tableQuerySchema.omit({ q: true }).extend({
    show: z.enum(["chosen", "all"]).default("all"),
  }),
  response: tablePageOf(unknownCodeSchema),
});
