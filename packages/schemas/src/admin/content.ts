import { z } from "zod";
import { curatedListFieldsSchema, videoFieldsSchema } from "../content";
import { wineStyleSchema } from "../style";
import {
  defineCollection,
  namedSchema,
  optionalText,
  requiredText,
  storedSchema,
  tableQuerySchema,
} from "./collection";

const pairingFieldsSchema = z.object({
  style: wineStyleSchema,
  grape: optionalText(100).nullable().default(null),
  dish: requiredText("a dish", 120),
  note: requiredText("a line on why it works", 300),
  vegetarian: z.boolean().default(false),
});

export const pairingCollection = defineCollection("/admin/pairings", "pairing", {
  row: storedSchema.extend(pairingFieldsSchema.shape),
  query: tableQuerySchema.extend({ style: wineStyleSchema.optional() }),
  draft: pairingFieldsSchema,
});

export const curatedCollection = defineCollection("/admin/curated-lists", "list", {
  row: storedSchema.extend({
    ...curatedListFieldsSchema.omit({ wineIds: true }).shape,
    wines: z.array(namedSchema),
    sample: z.boolean(),
  }),
  query: tableQuerySchema,
  draft: curatedListFieldsSchema,
});

export const videoCollection = defineCollection("/admin/videos", "video", {
  row: storedSchema.extend({ ...videoFieldsSchema.shape, url: z.string(), sample: z.boolean() }),
  query: tableQuerySchema,
  draft: videoFieldsSchema,
});
