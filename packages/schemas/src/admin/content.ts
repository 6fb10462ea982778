import { z } from "zod";
import { curatedListFieldsSchema, videoFieldsSchema } from "../content";
import { defineEndpoint } from "../endpoint";
import { wineStyleSchema } from "../style";
import {
  defineCollection,
  namedSchema,
  optionalText,
  requiredText,
  sortSchema,
  storedSchema,
  tableQuerySchema,
} from "./collection";

export const PAIRINGS_PER_WINE = 4;

const PLACE = "Enter a whole number from 1 on.";
const placeAskedSchema = z.object({
  place: z
    .int(PLACE)
    .min(1, PLACE)
    .nullish()
    .describe("Its place in the order. Without it, a new one goes first and others stay"),
});

const placingSchema = z.object({
  place: z.int(),
  places: z.int().describe("How many it is ordered among"),
  shown: z.boolean().describe("Whether its place is one that shoppers see"),
});
export type Placing = z.infer<typeof placingSchema>;

const linedUpSchema = z.object({ id: z.string(), title: z.string() });
const lineupSchema = z.object({
  items: z.array(linedUpSchema),
  followedBy: z.array(linedUpSchema).describe("What fills the places that the items leave"),
});
export type Lineup = z.infer<typeof lineupSchema>;

const pairingFieldsSchema = z.object({
  style: wineStyleSchema,
  grape: optionalText(100).nullable().default(null),
  dish: requiredText("a dish", 120),
  note: requiredText("a line on why it works", 300),
  vegetarian: z.boolean().default(false),
});

export const pairingCollection = defineCollection("/admin/pairings", "pairing", {
  row: storedSchema.extend({ ...pairingFieldsSchema.shape, ...placingSchema.shape }),
  query: tableQuerySchema.extend({
    style: wineStyleSchema.optional(),
    sort: sortSchema("dish", "style", "grape", "place"),
  }),
  draft: pairingFieldsSchema.extend(placeAskedSchema.shape),
});

export const pairingLineupEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/pairing-lineup",
  summary: "The dishes for a style, or for one grape of it, in order",
  query: z.object({ style: wineStyleSchema, grape: optionalText(100).optional() }),
  response: lineupSchema,
});

export const curatedCollection = defineCollection("/admin/curated-lists", "list", {
  row: storedSchema.extend({
    ...curatedListFieldsSchema.omit({ wineIds: true }).shape,
    ...placingSchema.shape,
    wines: z.array(namedSchema),
    sample: z.boolean(),
  }),
  query: tableQuerySchema.extend({ sort: sortSchema("title", "kind", "place") }),
  draft: curatedListFieldsSchema.extend(placeAskedSchema.shape),
});

export const curatedLineupEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/curated-lineup",
  summary: "The curated lists of one kind, in order",
  query: curatedListFieldsSchema.pick({ kind: true }),
  response: lineupSchema,
});

export const videoCollection = defineCollection("/admin/videos", "video", {
  row: storedSchema.extend({ ...videoFieldsSchema.shape, url: z.string(), sample: z.boolean() }),
  query: tableQuerySchema.extend({ sort: sortSchema("title", "durationSec") }),
  draft: videoFieldsSchema,
});
