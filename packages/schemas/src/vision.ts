import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { photoFormSchema, uuidSchema } from "./fields";
import { provinceSchema } from "./province";
import { scanAnswerSchema } from "./scan";
import { wineSummarySchema } from "./wine";

const [found, choose, unknown] = scanAnswerSchema.options;

export const photoScanAnswerSchema = z.discriminatedUnion("result", [
  found,
  choose,
  unknown.extend({
    confirmDigits: z
      .literal(true)
      .describe("No wine vouches for these digits, so ask the shopper to check them"),
  }),
  z.object({ result: z.literal("unreadable") }),
]);
export type PhotoScanAnswer = z.infer<typeof photoScanAnswerSchema>;

export const photoScanEndpoint = defineEndpoint({
  method: "post",
  path: "/scan/photo",
  summary: "Reads a barcode from a photo and looks it up",
  query: z.object({ province: provinceSchema }),
  form: photoFormSchema,
  response: photoScanAnswerSchema,
});

/** A weaker match is not offered. */
export const LABEL_FOUND_CONFIDENCE = 0.6;
/** A match this strong opens its wine without asking. */
export const LABEL_OPEN_CONFIDENCE = 0.85;
export const MAX_LABEL_CANDIDATES = 5;

export const labelCandidateSchema = z.object({
  wineId: uuidSchema,
  confidence: z.number().min(LABEL_FOUND_CONFIDENCE).max(1),
  wine: wineSummarySchema,
});
export type LabelCandidate = z.infer<typeof labelCandidateSchema>;

export const labelMatchEndpoint = defineEndpoint({
  method: "post",
  path: "/labels/match",
  summary: "The wines whose labels look like a photo, likeliest first",
  query: z.object({ province: provinceSchema.optional().describe("For each wine's price") }),
  form: photoFormSchema,
  response: z.object({ candidates: z.array(labelCandidateSchema).max(MAX_LABEL_CANDIDATES) }),
});
