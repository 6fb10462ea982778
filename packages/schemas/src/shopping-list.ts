import { z } from "zod";
import { defineEndpoint, doneSchema } from "./endpoint";
import { byIdSchema, uuidSchema } from "./fields";
import { priceSchema } from "./price";
import { provinceQuerySchema } from "./province";
import {
  editSchema,
  keptWineSchema,
  steppedFromSchema,
  syncedSchema,
  typedTextSchema,
} from "./synced";
import { pricingSchema } from "./wine";

export const MAX_ITEM_QUANTITY = 99;
export const MAX_LIST_WINES = 100;
export const LIST_IS_FULL = `A list can hold ${MAX_LIST_WINES} wines. Start another.`;

export const listNameSchema = typedTextSchema
  .trim()
  .min(1, "Give the list a name.")
  .max(60, "Use at most 60 characters.");

const BAD_QUANTITY = `Enter a quantity from 1 to ${MAX_ITEM_QUANTITY}.`;
const quantitySchema = z
  .int(BAD_QUANTITY)
  .min(1, BAD_QUANTITY)
  .max(MAX_ITEM_QUANTITY, BAD_QUANTITY);

export const shoppingListSchema = syncedSchema
  .extend({ name: listNameSchema })
  .meta({ id: "ShoppingList" });
export type ShoppingList = z.infer<typeof shoppingListSchema>;

export const listItemSchema = syncedSchema
  .extend({ listId: uuidSchema, wine: keptWineSchema, quantity: quantitySchema })
  .meta({ id: "ListItem" });
export type ListItem = z.infer<typeof listItemSchema>;

/** Two phones that add one wine to one list make the same item. */
export function listItemId(listId: string, wineId: string): string {
  return `${listId}:${wineId}`;
}

const listEditSchema = editSchema.extend({ name: listNameSchema.optional() });
export type ListEdit = z.infer<typeof listEditSchema>;

const itemEditSchema = editSchema.extend({
  quantity: quantitySchema.optional(),
  steppedFrom: steppedFromSchema,
  wine: keptWineSchema.optional().describe("Used if the catalogue has since removed the wine"),
});
export type ItemEdit = z.infer<typeof itemEditSchema>;

export const editListEndpoint = defineEndpoint({
  method: "put",
  path: "/me/lists/{id}",
  summary: "Creates, renames or deletes a shopping list",
  params: byIdSchema,
  body: listEditSchema,
  response: doneSchema,
});

export const editListItemEndpoint = defineEndpoint({
  method: "put",
  path: "/me/lists/{id}/wines/{wineId}",
  summary: "Adds a wine to a shopping list, changes its quantity or removes it",
  params: byIdSchema.extend({ wineId: uuidSchema }),
  body: itemEditSchema,
  response: doneSchema,
});

export const listPricesEndpoint = defineEndpoint({
  method: "get",
  path: "/me/lists/{id}/prices",
  summary: "Today's prices of a shopping list's wines, by wine id",
  params: byIdSchema,
  query: provinceQuerySchema,
  response: z.record(z.string(), priceSchema.nullable()),
});

export const listPricingEndpoint = defineEndpoint({
  ...listPricesEndpoint,
  path: "/me/lists/{id}/pricing",
  summary: "The same with another year's price, or why there is none",
  response: z.record(z.string(), pricingSchema),
});
