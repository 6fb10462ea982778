import { z } from "zod";
import { defineEndpoint } from "../endpoint";
import { instantSchema, uuidSchema } from "../fields";
import { retailerKeySchema } from "../imports";
import { stockQuantitySchema, storeFieldsSchema } from "../store";
import {
  choicesSchema,
  defineCollection,
  familyQuerySchema,
  namedSchema,
  sortSchema,
  storedSchema,
  tableQuerySchema,
} from "./collection";
import { retailerQuerySchema } from "./retailers";

const storeDraftSchema = storeFieldsSchema.extend({ retailer: retailerKeySchema });

export const storeCollection = defineCollection("/admin/stores", "store", {
  row: storedSchema.extend({ ...storeDraftSchema.shape, retailerName: z.string() }),
  query: retailerQuerySchema.extend({ sort: sortSchema("name", "retailer", "code") }),
  draft: storeDraftSchema,
  changes: storeFieldsSchema.omit({ code: true }),
});

export const storeChoicesEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/store-choices",
  summary: "The first stores that match a retailer, name or number",
  query: tableQuerySchema.pick({ q: true }),
  response: choicesSchema,
});

const countSchema = z.object({ quantity: stockQuantitySchema });

/** A count's version is the time it was taken, in milliseconds. */
export const stockCollection = defineCollection("/admin/stock", "stock count", {
  row: storedSchema.extend({
    ...countSchema.shape,
    wine: namedSchema,
    store: namedSchema,
    sku: z.string(),
    updatedAt: instantSchema,
  }),
  query: familyQuerySchema.extend({ sort: sortSchema("wine", "store", "quantity", "seen") }),
  draft: countSchema.extend({ wineId: uuidSchema, storeId: uuidSchema }),
  changes: countSchema,
});
