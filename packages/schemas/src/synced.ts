import { z } from "zod";
import { instantSchema, uuidSchema } from "./fields";
import { wineSummarySchema } from "./wine";

export const MAX_REVISION = 2 ** 31 - 1;
export const MAX_EDIT_AGE_MS = 10 * 365 * 86_400_000;

/** Lets a queued edit be sent again safely, and be ordered against another phone's. */
export const editOriginSchema = z
  .object({
    id: uuidSchema.describe("An edit is applied once, however often it is sent"),
    device: uuidSchema,
    baseRevision: z.int().min(0).max(MAX_REVISION).describe("The latest that its author had seen"),
    ageMs: z.int().min(0).max(MAX_EDIT_AGE_MS).describe("How long ago, by the phone's own clock"),
  })
  .meta({ id: "EditOrigin" });
export type EditOrigin = z.infer<typeof editOriginSchema>;

/** What every edit may carry. Without an origin it counts as made now, in full knowledge. */
export const editSchema = z.object({
  origin: editOriginSchema.optional(),
  deleted: z.boolean().optional(),
});

export const steppedFromSchema = z
  .int()
  .min(0)
  .max(10_000)
  .optional()
  .describe("The quantity before it was stepped up or down. The step applies to the newest one");

export const syncedSchema = z.object({
  id: z.string(),
  revision: z.int(),
  setAt: z
    .record(z.string(), z.number())
    .optional()
    .describe("When each field was last set, in milliseconds since 1970"),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
});

const wordsSchema = z.string().max(2000);

/** A cellar's or list's own copy of a wine, which outlasts the catalogue's. */
export const keptWineSchema = wineSummarySchema
  .pick({ id: true, vintage: true, nonVintage: true, style: true, sample: true, score: true })
  .extend({
    name: wordsSchema,
    producer: wordsSchema,
    region: wordsSchema,
    country: wordsSchema,
    grape: wordsSchema.nullable(),
    removed: z.boolean().optional().describe("The catalogue no longer has it"),
  })
  .meta({ id: "KeptWine" });
export type KeptWine = z.infer<typeof keptWineSchema>;

/** PostgreSQL can't store a NUL, which can arrive by pasting. */
export const typedTextSchema = z.string().overwrite((text) => text.replaceAll("\0", ""));
