import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { MAX_CENTS, queryFlag, queryInt } from "./fields";
import { provinceSchema } from "./province";
import { wineStyleSchema } from "./style";
import { wineSummarySchema } from "./wine";

export const SEARCH_PAGE_SIZE = 30;
export const MAX_SEARCH_LENGTH = 200;
export const SEARCH_SORTS = ["match", "score", "price", "vintage"] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

/** A blank value, as in `?sort=&cursor=`, is one that was not given. */
function unlessBlank<S extends z.ZodType>(
  schema: S,
): z.ZodOptional<z.ZodType<z.output<S> | undefined, z.input<S>>> {
  return z
    .preprocess((value: z.input<S>) => (value === "" ? undefined : value), schema.optional())
    .optional();
}

const wordsSchema = z
  .string()
  .max(MAX_SEARCH_LENGTH, `Search for at most ${MAX_SEARCH_LENGTH} characters.`);

const searchQuerySchema = z.object({
  q: wordsSchema
    .optional()
    .describe("Words, the starts of words, a barcode or a retailer's product number"),
  province: provinceSchema,
  sort: unlessBlank(z.enum(SEARCH_SORTS, "Sort by score, price, vintage or match.")),
  cursor: z.string().max(100, "That cursor isn't one of ours. Search again.").optional(),
  style: unlessBlank(
    z.preprocess(
      (name: string) => String(name).toLowerCase().replace("rose", "rosé"),
      wineStyleSchema,
    ),
  ),
  region: wordsSchema
    .optional()
    .describe("A region or country, which includes the places within it"),
  minCents: unlessBlank(queryInt(0, MAX_CENTS)),
  maxCents: unlessBlank(queryInt(0, MAX_CENTS)),
  minScore: unlessBlank(queryInt(0, 100)),
  onSale: unlessBlank(queryFlag),
  inStock: unlessBlank(queryFlag),
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

const searchPageSchema = z.object({
  items: z.array(wineSummarySchema),
  nextCursor: z.string().nullable(),
  nearest: z
    .array(wineSummarySchema)
    .optional()
    .describe("The closest matches, when a sort that wants every word finds nothing"),
  stockUnknown: z
    .boolean()
    .optional()
    .describe(
      "Nothing is in stock because no store in the province has given a count for these wines",
    ),
});
export type SearchPage = z.infer<typeof searchPageSchema>;

export const searchEndpoint = defineEndpoint({
  method: "get",
  path: "/wines",
  summary: "Searches the catalogue, 30 wines at a time, by score unless another sort is given",
  query: searchQuerySchema,
  response: searchPageSchema,
});

const regionSchema = z.object({
  name: z.string(),
  within: z.string().nullable().describe("The country that it lies in"),
});
export type Region = z.infer<typeof regionSchema>;

export const regionsEndpoint = defineEndpoint({
  method: "get",
  path: "/regions",
  summary: "Names for the region filter that fit what was typed, those with most wines first",
  query: z.object({ q: wordsSchema.optional() }),
  response: z.object({ items: z.array(regionSchema) }),
});
