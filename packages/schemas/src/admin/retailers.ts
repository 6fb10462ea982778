import { z } from "zod";
import { tipsMarkdownSchema } from "../content";
import { defineEndpoint, doneSchema } from "../endpoint";
import { daySchema } from "../fields";
import { retailerKeySchema } from "../imports";
import { PROVINCES } from "../province";
import { newRetailerSchema } from "../retailer";
import { retailerRulesSchema } from "../retailer-rules";
import {
  defineCollection,
  recordKeySchema,
  sortSchema,
  storedSchema,
  tableQuerySchema,
  versionQuerySchema,
} from "./collection";

export const retailerQuerySchema = tableQuerySchema.extend({
  retailer: retailerKeySchema.optional(),
});

const retailerChoiceSchema = z.object({
  slug: z.string(),
  name: z.string(),
  province: z.enum(PROVINCES),
});

export const retailerChoicesEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/retailer-choices",
  summary: "The retailers' names, for a menu",
  response: z.object({ items: z.array(retailerChoiceSchema) }),
});

export const retailerCollection = defineCollection("/admin/retailers", "retailer", {
  row: storedSchema.extend({
    ...retailerChoiceSchema.shape,
    board: z.boolean(),
    sample: z.boolean(),
    tipsMarkdown: z.string(),
  }),
  query: tableQuerySchema.extend({ sort: sortSchema("name", "province", "board") }),
  draft: newRetailerSchema,
  changes: newRetailerSchema.pick({ name: true }),
});

export const saveTipsEndpoint = defineEndpoint({
  method: "put",
  path: "/admin/retailers/{id}/tips",
  summary: "Changes a retailer's buying tips",
  params: recordKeySchema,
  query: versionQuerySchema,
  body: z.object({ tipsMarkdown: tipsMarkdownSchema }),
  response: doneSchema,
});

const datedRulesSchema = z.object({
  ...retailerRulesSchema.shape,
  retailer: retailerKeySchema,
  effectiveFrom: daySchema,
});

/** Each set carries its retailer's version. */
export const rulesCollection = defineCollection("/admin/retailer-rules", "rule set", {
  row: storedSchema.extend({ ...datedRulesSchema.shape, inForce: z.boolean(), today: daySchema }),
  query: retailerQuerySchema.required({ retailer: true }),
  draft: datedRulesSchema,
  changes: retailerRulesSchema,
});
