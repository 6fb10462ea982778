import { z } from "zod";
import { defineEndpoint, doneSchema } from "./endpoint";
import { byIdSchema, daySchema, MAX_CENTS, photoFormSchema, queryInt, uuidSchema } from "./fields";
import {
  editSchema,
  keptWineSchema,
  MAX_EDIT_AGE_MS,
  MAX_REVISION,
  steppedFromSchema,
  syncedSchema,
  typedTextSchema,
} from "./synced";
import { vintageSchema } from "./wine";

export const MAX_BOTTLES = 999;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_ENTRY_PHOTOS = 5;
export const CELLAR_SOURCES = ["store", "wine_club", "other"] as const;
export type CellarSource = (typeof CELLAR_SOURCES)[number];

const BAD_QUANTITY = `Enter a quantity from 0 to ${MAX_BOTTLES}.`;
const BAD_RATING = "Choose from 1 to 5 stars.";
const BAD_PRICE = "Enter a price such as 19.95, up to $1,000,000.";

export const BOUGHT_IN_FUTURE = "Choose today or an earlier date.";

const noteSchema = typedTextSchema.max(MAX_NOTE_LENGTH, "Notes can hold 2,000 characters.");

export const entryFieldsSchema = z.object({
  quantity: z.int(BAD_QUANTITY).min(0, BAD_QUANTITY).max(MAX_BOTTLES, BAD_QUANTITY),
  bottleYear: vintageSchema.nullable().describe("Set when the catalogue lacks the bottle's year"),
  pricePaidCents: z.int(BAD_PRICE).min(0, BAD_PRICE).max(MAX_CENTS, BAD_PRICE).nullable(),
  purchasedOn: daySchema.nullable(),
  source: z.enum(CELLAR_SOURCES, "Choose store, wine_club or other."),
  notes: noteSchema,
  myRating: z.int(BAD_RATING).min(1, BAD_RATING).max(5, BAD_RATING).nullable(),
  shareable: z.boolean(),
});
export type EntryFields = z.infer<typeof entryFieldsSchema>;

export const NEW_ENTRY: EntryFields = {
  quantity: 1,
  bottleYear: null,
  pricePaidCents: null,
  purchasedOn: null,
  source: "store",
  notes: "",
  myRating: null,
  shareable: false,
};

export const cellarEntrySchema = syncedSchema
  .extend(entryFieldsSchema.shape)
  .extend({
    wine: keptWineSchema,
    photoKeys: z.array(uuidSchema),
    lostNotes: z.array(z.string()).describe("Replaced or deleted by someone who hadn't seen them"),
  })
  .meta({ id: "CellarEntry" });
export type CellarEntry = z.infer<typeof cellarEntrySchema>;

const entryEditSchema = editSchema.extend(entryFieldsSchema.partial().shape).extend({
  wineId: uuidSchema.optional().describe("Needed to create the entry"),
  wine: keptWineSchema.optional().describe("Used if the catalogue has since removed the wine"),
  steppedFrom: steppedFromSchema,
  removePhoto: uuidSchema.optional().describe("Its key, or the editId of its upload"),
  forgetNote: noteSchema.optional().describe("Leaves lostNotes"),
  keepNote: noteSchema.optional().describe("Joins lostNotes"),
});
export type EntryEdit = z.infer<typeof entryEditSchema>;

export const editEntryEndpoint = defineEndpoint({
  method: "put",
  path: "/me/cellar/{id}",
  summary: "Creates, changes or deletes a cellar entry. Fields that are left out stay as they are",
  params: byIdSchema,
  body: entryEditSchema,
  response: doneSchema,
});

export const addEntryPhotoEndpoint = defineEndpoint({
  method: "post",
  path: "/me/cellar/{id}/photos",
  summary: "Adds a photo to a cellar entry",
  params: byIdSchema,
  form: photoFormSchema.extend({
    editId: uuidSchema.optional().describe("A photo is added once, however often it is sent"),
    device: uuidSchema.optional(),
    baseRevision: queryInt(0, MAX_REVISION).optional(),
    ageMs: queryInt(0, MAX_EDIT_AGE_MS).optional().describe("These three are as in EditOrigin"),
  }),
  response: z.object({ key: uuidSchema }),
});

export const entryPhotosEndpoint = defineEndpoint({
  method: "get",
  path: "/me/cellar/{id}/photos",
  summary: "Signed links to a cellar entry's photos",
  params: byIdSchema,
  response: z.object({ photos: z.array(z.object({ key: uuidSchema, url: z.string() })) }),
});
