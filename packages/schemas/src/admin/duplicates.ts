import { z } from "zod";
import { defineEndpoint, doneSchema } from "../endpoint";
import { byIdSchema, uuidSchema } from "../fields";
import { familyRowSchema } from "./wines";
import { familyQuerySchema, tablePageOf } from "./collection";

export const duplicatesEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/duplicates",
  summary: "Pairs of families with nearly the same name, or the same barcode",
  query: familyQuerySchema,
  response: tablePageOf(z.object({ id: uuidSchema, one: familyRowSchema, other: familyRowSchema })),
});

export const dismissDuplicateEndpoint = defineEndpoint({
  method: "delete",
  path: "/admin/duplicates/{id}",
  summary: "Keeps a suggested pair apart",
  params: byIdSchema,
  response: doneSchema,
});

export const mergeFamiliesEndpoint = defineEndpoint({
  method: "post",
  path: "/admin/wines/{id}/merge",
  summary: "Moves everything of a wine's family into another family, year by year",
  params: byIdSchema,
  body: z.object({ intoId: uuidSchema }),
  response: doneSchema,
});
