import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { byIdSchema, gtinSchema, instantSchema, photoFormSchema, uuidSchema } from "./fields";
import { wineStyleSchema } from "./style";
import { vintageSchema, wineSummarySchema } from "./wine";

const shortLine = z.string().trim().max(200, "Keep this under 200 characters.");

const typedVintageSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^(\d{4}|NV|)$/, "Enter the year as four digits, or leave it blank.")
  .superRefine((typed, context) => {
    const [issue] = vintageSchema.safeParse(Number(typed)).error?.issues ?? [];
    if (/^\d{4}$/.test(typed) && issue) context.addIssue(issue.message);
  })
  .transform((typed) => ({
    vintage: typed.length === 4 ? Number(typed) : null,
    nonVintage: typed === "NV",
  }));

export function typedVintageOf(year: z.output<typeof typedVintageSchema>): string {
  return year.nonVintage ? "NV" : (year.vintage?.toString() ?? "");
}

/** What a label says, as typed. `vintage` is a year, NV, or blank for not stated. */
export const labelWordsSchema = z.object({
  name: shortLine.regex(/[\p{L}\p{N}]/u, "Enter the wine's name."),
  producer: shortLine.default(""),
  vintage: typedVintageSchema.prefault(""),
});

export const submissionStateSchema = z.enum(["pending", "approved", "rejected"]);
export type SubmissionState = z.infer<typeof submissionStateSchema>;

export const submissionSchema = z
  .object({
    id: uuidSchema,
    state: submissionStateSchema,
    name: z.string(),
    producer: z.string(),
    vintage: z.int().nullable(),
    nonVintage: z.boolean(),
    barcode: gtinSchema.nullable(),
    photoUrl: z.string().nullable(),
    wineId: uuidSchema.nullable().describe("The wine proposed or, once approved, linked"),
    createdAt: instantSchema,
  })
  .meta({ id: "Submission" });
export type Submission = z.infer<typeof submissionSchema>;

const queuedSubmissionSchema = submissionSchema.extend({
  wine: wineSummarySchema.nullable(),
  barcodeUsedBy: z.array(wineSummarySchema).describe("Wines that already carry the barcode"),
});
export type QueuedSubmission = z.infer<typeof queuedSubmissionSchema>;

export const submitWineEndpoint = defineEndpoint({
  method: "post",
  path: "/me/submissions",
  summary: "Proposes a wine, or a barcode or label for one. Needs a photo or a barcode",
  form: labelWordsSchema.extend({
    id: uuidSchema
      .optional()
      .describe("Chosen by the client. Sending it again corrects a pending one"),
    photo: photoFormSchema.shape.photo.optional(),
    barcode: z.string().trim().max(200, "That is too long for a barcode.").default(""),
    wineId: uuidSchema.optional(),
  }),
  response: submissionSchema,
});

export const ownSubmissionsEndpoint = defineEndpoint({
  method: "get",
  path: "/me/submissions",
  summary: "The user's latest submissions",
  response: z.object({ items: z.array(submissionSchema) }),
});

export const submissionQueueEndpoint = defineEndpoint({
  method: "get",
  path: "/admin/submissions",
  summary: "Submissions in one state: pending ones oldest first, others newest first",
  query: z.object({
    state: submissionStateSchema.default("pending"),
    cursor: uuidSchema.optional(),
  }),
  response: z.object({ items: z.array(queuedSubmissionSchema), nextCursor: uuidSchema.nullable() }),
});

export const approvedWineSchema = labelWordsSchema.extend({
  style: wineStyleSchema,
  region: shortLine.default(""),
  country: shortLine.default(""),
});

const linkedWineSchema = byIdSchema.extend({
  vintage: typedVintageSchema
    .optional()
    .describe(
      "The year to file it under: by default the submission's, and if blank the wine's own",
    ),
});

const approvalSchema = z.object({
  wine: z
    .union([linkedWineSchema, approvedWineSchema], "Choose a wine, or give its name and style.")
    .describe("The wine to link, or the one to create"),
  sizeMl: z.int().min(1).max(30_000).nullable().default(null),
  shareBarcode: z
    .boolean()
    .default(false)
    .describe("Confirms a barcode that another family carries, which is otherwise a 409"),
});
export type Approval = z.output<typeof approvalSchema>;

export const approveSubmissionEndpoint = defineEndpoint({
  method: "post",
  path: "/admin/submissions/{id}/approve",
  summary: "Gives a submission's barcode and label to a wine. Approving again changes nothing",
  params: byIdSchema,
  body: approvalSchema,
  response: submissionSchema,
});

export const rejectSubmissionEndpoint = defineEndpoint({
  method: "post",
  path: "/admin/submissions/{id}/reject",
  summary: "Rejects a pending submission and deletes its photo",
  params: byIdSchema,
  response: submissionSchema,
});
